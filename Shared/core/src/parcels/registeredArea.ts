import { foldText, parseDecimal } from '../values';

/** Square metres in each unit that a register may keep its areas in. */
export const AREA_UNITS = {
  m2: 1,
  are: 100,
  decare: 1000,
  ha: 10_000,
  ft2: 0.09290304,
  acre: 4046.8564224,
} as const;
export type AreaUnit = keyof typeof AREA_UNITS;

export type DecimalMark = '.' | ',';

const UNIT_WORDS: [AreaUnit, RegExp][] = [
  ['m2', /^(m2|m²|qm|mq|sqm|metrekare)$/],
  ['ha', /^(ha|hectares?|hektar)$/],
  ['decare', /^(daa|dekar|decares?)$/],
  ['ft2', /^(ft2|ft²|sqft|sf)$/],
  ['acre', /^(ac|acres?)$/],
];

function split(text: string): { figure: string; word: string } | undefined {
  const match = /^([\d.,]+)(\D.*)?$/.exec(foldText(text).replace(/[\s']/g, ''));
  return match ? { figure: match[1], word: (match[2] ?? '').replace(/\./g, '') } : undefined;
}

const unitNamed = (word: string): AreaUnit | undefined =>
  UNIT_WORDS.find(([, pattern]) => pattern.test(word))?.[0];

/** Whether a text is an area with its unit, such as "962 m²" or "A = 0.4 ha". */
export const namesAreaUnit = (text: string): boolean =>
  unitNamed(split(text.replace(/^\D+/, ''))?.word ?? '') !== undefined;

/** The decimal mark that a figure proves by itself. "2.992" proves none. */
function markOf(figure: string): DecimalMark | undefined {
  const last = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  if (last < 0 || /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return undefined;
  const mark = figure[last] as DecimalMark;
  if (figure.indexOf(mark) === last) return mark;
  return mark === '.' ? ',' : '.';
}

/** The decimal mark of a field, where every value that shows one shows the same. */
export function decimalMarkOf(values: string[]): DecimalMark | undefined {
  const marks = new Set(values.flatMap((value) => markOf(split(value)?.figure ?? '') ?? []));
  return marks.size === 1 ? [...marks][0] : undefined;
}

/**
 * A register's area in square metres. A unit or decimal mark that the value shows outranks the
 * field's. Undefined where it could be read in two ways, or is no area.
 */
export function readRegisteredArea(
  text: string,
  fieldUnit: AreaUnit | undefined,
  fieldMark: DecimalMark | undefined,
): number | undefined {
  const parts = split(text);
  if (!parts) return undefined;
  const { figure, word } = parts;
  const unit = word ? unitNamed(word) : fieldUnit;
  const mark = markOf(figure) ?? (/[.,]/.test(figure) ? fieldMark : '.');
  if (!unit || !mark) return undefined;
  const value = parseDecimal(figure.replaceAll(mark === '.' ? ',' : '.', ' '));
  // Twelve digits drop the noise of the multiplication and nothing that a register states.
  return value ? Number((value * AREA_UNITS[unit]).toPrecision(12)) : undefined;
}
