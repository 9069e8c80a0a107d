import type { ColumnRole } from '../reader';
import { filledCells, isFineValue, isNoHeight, isValue, median, shareOf, sizesOf } from './cells';
import type { ColumnChoice } from './namedColumns';
import { listProblem } from './problems';
import { SPACES } from './row';
import { looksLikeZones } from './zones';

interface Column {
  cells: string[];
  numeric: boolean;
  fine: boolean;
  large: boolean;
}

const firstFinePair = (cells: string[]): number =>
  cells.findIndex((cell, i) => isFineValue(cell) && isFineValue(cells[i + 1]));

/** Leaves out stray lines that happen to hold numbers, and rows that a longer name has moved. */
function typicalRows(rows: string[][]): string[][] {
  const places = rows.map(firstFinePair);
  if (shareOf(places, (place) => place >= 0) < 0.4) return rows;
  const fine = rows.filter((_, i) => places[i] >= 0);
  const common = [...new Set(places)].filter(
    (place) => place >= 0 && shareOf(places, (other) => other === place) >= 0.25,
  );
  const named = common.filter((place) => place > 0);
  const usual = Math.min(...(named.length > 0 ? named : common));
  return common.length > 0 ? rows.filter((_, i) => places[i] === usual) : fine;
}

function describe(rows: string[][], index: number): Column {
  const cells = filledCells(rows, index);
  const values = cells.filter(isValue);
  return {
    cells,
    numeric: values.length > 0 && values.length >= cells.filter((c) => !isNoHeight(c)).length / 2,
    // Some programs write the IDs 1, 2, 3 as 1.0, 2.0, 3.0.
    fine:
      shareOf(values, isFineValue) >= 0.3 && (index > 0 || !values.every((v) => /[.,]0$/.test(v))),
    large: median(sizesOf(values)) >= 10_000,
  };
}

/** Where the two coordinates start: the first neighbours that look most like them. */
function findPair(columns: Column[]): number | undefined {
  const scores = columns.slice(1).map((second, i) => {
    const first = columns[i];
    if (!first.numeric || !second.numeric) return -Infinity;
    const likelyId = i === 0 && !first.fine;
    return (
      4 * Number(first.large && second.large) +
      2 * Number(first.fine && second.fine) -
      3 * Number(likelyId)
    );
  });
  const best = Math.max(...scores);
  return best === -Infinity ? undefined : scores.indexOf(best);
}

/** Tells the columns by their values alone. The first coordinate is given as east. */
export function guessColumns(dataRows: string[][], separator: string): ColumnChoice {
  const rows = typicalRows(dataRows);
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  const columns = Array.from({ length: width }, (_, index) => describe(rows, index));
  const at = findPair(columns);
  if (at === undefined) throw listProblem('noPoints');
  const wholeNumbers = columns.filter(({ numeric, fine }) => numeric && !fine).length;
  if (separator === ',' && wholeNumbers >= 6 && !columns.some(({ fine }) => fine)) {
    throw listProblem('splitDecimals');
  }

  const [first, second, third] = columns.slice(at);
  const roles = columns.map((): ColumnRole => 'skip');
  roles.splice(at, 2, 'e', 'n');
  let sure = (first.fine && second.fine) || (first.large && second.large);

  for (let i = 0; i < at; i++) {
    const { cells, fine, numeric } = columns[i];
    if (cells.length === 0) continue;
    if (!roles.includes('id')) roles[i] = 'id';
    else if (looksLikeZones(cells, first.cells, second.cells)) roles[i] = 'zone';
    else if (!fine || !numeric) roles[i] = roles.includes('code') ? 'description' : 'code';
    if (numeric && (fine || roles[i] !== 'id')) sure = false;
  }

  let next = at + 2;
  if (third && (third.numeric || third.cells.every(isNoHeight))) {
    roles[next++] = 'h';
    // Whole numbers at the end of the row may as well be codes.
    const isLast = columns.slice(next).every(({ cells }) => cells.length === 0);
    if (third.numeric && !third.fine && first.fine && isLast) sure = false;
  }
  for (let i = next; i < width; i++) {
    const { cells, fine, numeric } = columns[i];
    const inText = i > next && (roles[i - 1] === 'code' || roles[i - 1] === 'description');
    if (numeric && fine && (!inText || cells.length > rows.length / 2)) sure = false;
    else if (separator === SPACES && inText) roles[i] = roles[i - 1];
    else roles[i] = roles.includes('code') ? 'description' : 'code';
  }
  return { roles, sure, axesNamed: false };
}
