import { isFineValue, shareOf } from './cells';
import { isDataRow } from './header';
import { SPACES, type Row } from './row';

const LAST_GROUP = /^\d{3}[.,]\d+$/;
const LEADING_GROUPS = /^-?[1-9]\d{0,2}( \d{3})?$/;

const lastGroupAfter = (cells: string[], start: number): number =>
  cells.findIndex((cell, i) => i > start && LAST_GROUP.test(cell));

/** Where the two coordinates end, if nothing but the second one's thousands lies between. */
function endsOf(cells: string[]): [number, number] | undefined {
  const first = lastGroupAfter(cells, 0);
  if (cells.findIndex(isFineValue) !== first) return undefined;
  const second = lastGroupAfter(cells, first);
  const between = cells.slice(first + 1, second).join(' ');
  return first > 0 && second > 0 && LEADING_GROUPS.test(between) ? [first, second] : undefined;
}

/**
 * In `101 412 395.563 5 318 632.339` the separator also parts thousands. Where the sample is
 * written so, this gives a function that makes each number one cell.
 */
export function numberJoinerFor(sample: Row[], separator: string): ((row: Row) => Row) | undefined {
  if (separator !== SPACES && separator !== ',') return undefined;
  const data = sample.filter(isDataRow).map(({ cells }) => cells);
  if (shareOf(data, (cells) => endsOf(cells) !== undefined) < 0.7) return undefined;
  // IDs differ from row to row, and the thousands of one site hardly do.
  const idCells = Number(
    new Set(data.map(([cell]) => cell)).size > (data.length + 1) / 2 || data.length === 1,
  );

  return (row) => {
    const { cells } = row;
    const ends = endsOf(cells);
    if (!ends) return row;
    const [first, second] = ends;
    const start = [first - 2, first - 1].find(
      (from) => from >= idCells && LEADING_GROUPS.test(cells.slice(from, first).join(' ')),
    );
    const [thousands = '', hundreds = '', ...rest] = cells.slice(second + 1);
    const isHigh = /^[1-8]$/.test(thousands) && LAST_GROUP.test(hundreds);
    return {
      ...row,
      cells: [
        ...cells.slice(0, start ?? first),
        cells.slice(start ?? first, first + 1).join(''),
        cells.slice(first + 1, second + 1).join(''),
        ...(isHigh ? [thousands + hundreds, ...rest] : cells.slice(second + 1)),
      ],
    };
  };
}
