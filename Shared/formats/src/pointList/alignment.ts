import { filledCells, isFineValue, isNoHeight, isValue, median, shareOf, sizesOf } from './cells';
import type { Layout } from './layout';
import { glanceAtNumber } from './numbers';
import type { RowFault } from './problems';
import { SPACES } from './row';

const MOST_EXTRA_WORDS = 6;
const MEASURED_ROWS = 50;

const hasMark = (cell: string | undefined): boolean =>
  cell !== undefined && (cell.includes('.') || cell.includes(','));

/** How many cells in a row, from `index` on, pass the test. */
function runAt(cells: string[], index: number, passes: (cell: string) => boolean): number {
  let end = index;
  while (end < cells.length && passes(cells[end])) end++;
  return end - index;
}

/**
 * A missing ID or a name of two words moves a row's values into the wrong columns, where they
 * would still read as numbers. This gives a function that puts them back where spaces part the
 * cells, and that refuses the row where a separator has said otherwise.
 */
export function alignerFor(layout: Layout): (cells: string[]) => string[] | RowFault {
  const { roles, rows, separator } = layout;
  const spaced = separator === SPACES;
  const at = Math.min(roles.indexOf('e'), roles.indexOf('n'));
  const h = roles.indexOf('h');
  const fineRows = rows.filter((cells) => isFineValue(cells[at]) && isFineValue(cells[at + 1]));
  const usuallyFine = fineRows.length > rows.length / 3;
  const [usualRun, usualValues] = [isFineValue, isValue].map((passes) =>
    median(fineRows.slice(0, MEASURED_ROWS).map((cells) => runAt(cells, at, passes))),
  );
  const [first, second] = [at, at + 1].map((i) => median(sizesOf(filledCells(fineRows, i))));
  const codesAreNumbers = h >= 0 && shareOf(filledCells(rows, h + 1), isValue) > 0.8;

  /** How far from the sample's points the cells at `index` would lie. */
  function distanceAt(cells: string[], index: number): number {
    const sizeAt = (i: number): number => glanceAtNumber(cells[i] ?? '')?.size ?? Infinity;
    return Math.abs(sizeAt(index) - first) + Math.abs(sizeAt(index + 1) - second);
  }

  function shiftOf(cells: string[]): number {
    const early = hasMark(cells[at - 1]);
    if (!early && hasMark(cells[at])) return 0;
    for (let shift = early ? -1 : 1; shift <= MOST_EXTRA_WORDS; shift++) {
      const run = runAt(cells, at + shift, isFineValue);
      if (shift === 0 || run < 2) continue;
      const [own, moved] = [distanceAt(cells, at), distanceAt(cells, at + shift)];
      const near = moved < Math.min(own, first + second) / 4;
      if (shift < 0) return near || (run === usualRun && moved < own) ? shift : 0;
      // After a round easting, the northing and the height could pass for the pair.
      const whole = runAt(cells, at + shift, isValue) >= usualRun;
      const afterWord = !isValue(cells[at + shift - 1]);
      return (whole && moved < own) || (afterWord && near) ? shift : 0;
    }
    return 0;
  }

  /** Whole numbers far from the other points are pieces of split numbers, or part of a title. */
  function strayFault(cells: string[]): RowFault | undefined {
    if (hasMark(cells[at]) && hasMark(cells[at + 1])) return undefined;
    const distance = distanceAt(cells, at);
    if (distance === Infinity || distance < (first + second) / 4) return undefined;
    const values = runAt(cells, at, isValue);
    if (values > usualValues + 1) return 'surplus';
    const isTitle = spaced && values === 2 && !hasMark(cells[at]) && !hasMark(cells[at + 1]);
    return isTitle && (usualValues > 2 || first + second > 100_000) ? 'shifted' : undefined;
  }

  /** Spaces leave no gap for a missing height. */
  function withHeightCell(cells: string[]): string[] | RowFault {
    const height = cells[h];
    if (h < at || height === undefined || (hasMark(height) && height[0] <= '9')) return cells;
    if (isValue(height)) {
      return usualRun > 2 && codesAreNumbers && cells.length === h + 1 ? 'heightOrCode' : cells;
    }
    const isWord = height[0] > '9' && !isNoHeight(height) && !/[.,]\d/.test(height);
    return isWord ? [...cells.slice(0, h), '', ...cells.slice(h)] : cells;
  }

  return (cells) => {
    const shift = usuallyFine ? shiftOf(cells) : 0;
    if (shift === 0) {
      const fault = usuallyFine ? strayFault(cells) : undefined;
      return fault ?? (spaced ? withHeightCell(cells) : cells);
    }
    if (!spaced || at === 0) return 'shifted';
    return withHeightCell(
      shift < 0
        ? [...cells.slice(0, at - 1), '', ...cells.slice(at - 1)]
        : [cells.slice(0, shift + 1).join(' '), ...cells.slice(shift + 1)],
    );
  };
}
