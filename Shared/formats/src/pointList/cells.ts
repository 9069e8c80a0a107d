import { isMarkedAngle } from './angles';
import { glanceAtNumber } from './numbers';

/** Could be a coordinate, in any style. */
export const isValue = (cell: string | undefined): boolean =>
  cell !== undefined && (glanceAtNumber(cell) !== undefined || isMarkedAngle(cell));

/** A value finer than a whole number, as coordinates nearly always are and IDs seldom. */
export const isFineValue = (cell: string | undefined): boolean =>
  cell !== undefined && (glanceAtNumber(cell)?.decimals ?? Number(isMarkedAngle(cell))) > 0;

export function holdsTwoValues(cells: string[]): boolean {
  let count = 0;
  return cells.some((cell) => isValue(cell) && ++count === 2);
}

/** How programs write that a height is unknown. */
export const isNoHeight = (cell: string): boolean =>
  /^([-–—?*.]*|n\/?a|#n\/a|nan|null|none|<null>|-9{3,}([.,](0*|9*))?)$/i.test(cell);

/** A cell's text without what was added for a spreadsheet or to fill an instrument's field. */
export function plainText(cell: string): string {
  if (cell[0] === "'" && /^'(\s*[=+\-@]|[\t\r\n])/.test(cell)) return cell.slice(1);
  if (cell[0] === '=' && /^="[^"]*"$/.test(cell)) return cell.slice(2, -1);
  if (!cell.endsWith('----')) return cell;
  const words = cell.split(' ');
  while (words.length > 0 && /^(-{4,})?$/.test(words[words.length - 1])) words.pop();
  return words.join(' ');
}

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** The fraction of the items that pass, or 0 of none. */
export const shareOf = <Item>(items: Item[], passes: (item: Item) => boolean): number =>
  items.filter((item) => passes(item)).length / (items.length || 1);

/** The cells of a column that are not empty. */
export const filledCells = (rows: string[][], column: number): string[] =>
  rows.map((cells) => cells[column]).filter(Boolean);

export const sizesOf = (cells: string[]): number[] =>
  cells.flatMap((cell) => glanceAtNumber(cell)?.size ?? []);
