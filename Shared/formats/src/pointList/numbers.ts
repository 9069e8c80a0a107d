import type { DrawingUnit } from '../reader';
import type { RowFault } from './problems';

type Mark = '.' | ',';

/** What each mark means where a number such as 1,234 does not show it. */
export type NumberStyle = Record<Mark, 'decimal' | 'grouping' | 'unknown'>;

const NUMBER =
  /^'?([+\-−–]?) ?(\d[\d.,'’\s]*?|[.,]\d+)(?:[eE]([+-]?\d{1,3}))?(?: ?(m|ft|usft|sft|['’′]))?$/;
/** Any other suffix is a way of writing feet. */
const SUFFIX_UNITS: Record<string, DrawingUnit> = { m: 'm', usft: 'ftUS', sft: 'ftUS' };
const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface Written {
  negative: boolean;
  whole: string;
  fraction: string;
  exponent?: string;
  unit?: DrawingUnit;
  decimalMark?: string;
  groupMark?: string;
  /** Its one mark, if any, may as well part thousands. */
  eitherWay: boolean;
}

/** Full-width digits become plain ones, and a trailing minus a leading one. */
export function usualForm(cell: string): string {
  const narrow = cell.replace(/[\uff0b-\uff19]+/g, (digits) => digits.normalize('NFKC'));
  return narrow.endsWith('-') ? narrow.replace(/^([\d.,]+)-$/, '-$1') : narrow;
}

/** Why a cell is no number. */
export function faultOfText(cell: string, otherwise: RowFault): RowFault {
  if (cell === '') return 'missing';
  return /^\([\d.,]+\)$/.test(cell) ? 'brackets' : otherwise;
}

function takeApart(cell: string): Written | undefined {
  const number = NUMBER.exec(cell) ?? NUMBER.exec(usualForm(cell));
  if (!number) return undefined;
  const [, sign, , exponent, suffix] = number;
  const digits = number[2].trimEnd();
  const unit = suffix ? (SUFFIX_UNITS[suffix] ?? 'ft') : undefined;
  const negative = sign !== '' && sign !== '+';
  const plain = PLAIN.exec(digits);
  if (plain) {
    const [, whole, decimalMark, fraction = ''] = plain;
    if (decimalMark === ',' && fraction === '') return undefined;
    const eitherWay = exponent === undefined && EITHER_WAY.test(digits);
    return { negative, whole, fraction, exponent, unit, decimalMark, eitherWay };
  }
  const grouped = GROUPED.exec(digits);
  if (!grouped) return undefined;
  const [, groups, groupMark, decimalMark, fraction = ''] = grouped;
  const whole = groups.split(groupMark).join('');
  return { negative, whole, fraction, exponent, unit, decimalMark, groupMark, eitherWay: false };
}

/** A number's rough size and its count of decimals, before the file's style is known. */
export function glanceAtNumber(cell: string): { size: number; decimals: number } | undefined {
  const written = takeApart(cell);
  if (!written) return undefined;
  const size = Number(`${written.whole}.${written.fraction}e${written.exponent ?? 0}`);
  return { size, decimals: written.fraction.length };
}

export const unitOfNumber = (cell: string): DrawingUnit | undefined => takeApart(cell)?.unit;

/** Learns the meaning of the marks from the numbers that can be read only one way. */
export function numberStyleOf(cells: string[], separator: string): NumberStyle {
  const decimal = new Set<string | undefined>();
  const grouping = new Set<string | undefined>();
  const open = new Set<string | undefined>();
  for (const written of cells.map(takeApart)) {
    if (!written) continue;
    (written.eitherWay ? open : decimal).add(written.decimalMark);
    // 650.544.828 is also what a spreadsheet makes of 650544.828, so it proves nothing.
    if (written.decimalMark || written.groupMark === ',') grouping.add(written.groupMark);
  }
  const meaningOf = (mark: Mark, other: Mark): NumberStyle[Mark] => {
    if (grouping.has(mark)) return decimal.has(mark) ? 'unknown' : 'grouping';
    if (decimal.has(mark) || grouping.has(other)) return 'decimal';
    return decimal.has(other) || open.has(other) || mark === separator ? 'unknown' : 'decimal';
  };
  return { '.': meaningOf('.', ','), ',': meaningOf(',', '.') };
}

/** Reads a cell of a column whose numbers are in `unit`. */
export function readNumber(
  cell: string,
  style: NumberStyle,
  unit?: DrawingUnit,
): number | RowFault {
  // Nearly every cell goes this way, since regular expressions are slow on a phone.
  const mark = style['.'] === 'decimal' ? '.' : ',';
  if (style[mark] === 'decimal' && cell.includes(mark)) {
    const value = Number(mark === '.' ? cell : cell.replace(',', '.'));
    if (Number.isFinite(value) && !cell.includes('e') && !cell.includes('E')) return value;
  }

  const written = takeApart(cell);
  if (!written) return faultOfText(cell, 'notNumber');
  const { whole, fraction, exponent = '0', decimalMark, groupMark } = written;
  if (written.unit && written.unit !== unit) return 'unit';
  if (Number(exponent) > fraction.length) return 'rounded';
  const pointsMayGroup = style[','] === 'decimal' && style['.'] !== 'decimal';
  if (groupMark === '.' && !decimalMark && !pointsMayGroup) return 'ambiguous';
  const meaning = written.eitherWay ? style[decimalMark as Mark] : 'decimal';
  if (meaning === 'unknown') return 'ambiguous';
  const value = Number(`${whole}${meaning === 'decimal' ? '.' : ''}${fraction}e${exponent}`);
  if (!Number.isFinite(value)) return 'notNumber';
  return written.negative ? -value : value;
}
