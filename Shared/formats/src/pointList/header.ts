import { holdsTwoValues, isFineValue, isValue } from './cells';
import { readColumnName, regroupNames, type ColumnName } from './columnName';
import { namesCoordinates } from './namedColumns';
import { isComment, SPACES, type Row } from './row';

export interface Header {
  names: string[];
  /** The line that it stands on; 0 where the format implies it. */
  line: number;
}

export const isDataRow = (row: Row): boolean => holdsTwoValues(row.cells) && !isComment(row.text);

/** A row's cells as column names. A header is often written as a comment. */
export function namesOf({ cells }: Row, separator: string): string[] {
  const first = cells[0].replace(/^(#+|\/\/|[;!*%])\s*/, '');
  if (separator !== SPACES) return [first || cells[0], ...cells.slice(1)];
  return regroupNames([first, ...cells.slice(1)].filter(Boolean));
}

export function isUnitsRow(cells: string[]): boolean {
  return cells.every((cell) => {
    const { kind, exact } = readColumnName(cell);
    return exact && !kind && !isValue(cell);
  });
}

/** The row that names the coordinates and has data below it. */
export function findHeader(sample: Row[], separator: string): Header | undefined {
  let found: Header | undefined;
  for (const row of sample) {
    if (isDataRow(row)) {
      if (found) break;
      continue;
    }
    const names = namesOf(row, separator);
    if (namesCoordinates(names) && !row.cells.some(isFineValue)) {
      found = { names, line: row.line };
    } else if (found?.line === row.line - 1 && isUnitsRow(row.cells)) {
      // Spaces leave no cell under the names that have no unit.
      const first = separator === SPACES && row.cells.length < found.names.length ? 1 : 0;
      found.names = found.names.map((name, i) => `${name} ${row.cells[i - first] ?? ''}`.trim());
    }
  }
  return found;
}

/** A header in words that are not known: the row above the data, with a name over each value. */
export function findUnknownHeader(sample: Row[], separator: string): Header | undefined {
  const at = sample.findIndex(isDataRow);
  if (at < 1) return undefined;
  const { cells } = sample[at];
  const names = namesOf(sample[at - 1], separator);
  const namesEachValue = cells.every((cell, i) => !isFineValue(cell) || /^\D/.test(names[i] ?? ''));
  const isSentence =
    separator === SPACES && !names.some((name) => readColumnName(name).kind !== undefined);
  const fits = separator === SPACES ? names.length === cells.length : names.length > 1;
  return fits && namesEachValue && !isSentence && names[1] !== '' && !names.some(isValue)
    ? { names, line: sample[at - 1].line }
    : undefined;
}

const titlesOf = (sample: Row[]): Row[] =>
  sample.slice(0, Math.max(0, sample.findIndex(isDataRow)));

const UNIT_TITLE =
  /(?:^\W*|[,;|\t]\s*| {2})(?:([a-z]+) )?(?:units?|einheit|unités?|unidad(?:es)?)\s*[:=,;\t]\W*([^,;|\t]+)/gi;
const UNIT_OF = {
  grid: /^(|coordinates?|linear|distance|length|horizontal|grid|project|job)$/i,
  height: /^(vertical|height|elevation)$/i,
};

/** The unit that a title row states, as in "Units: US survey feet" or "Vertical unit, m". */
export function statedUnit(sample: Row[], of: keyof typeof UNIT_OF): ColumnName | undefined {
  return titlesOf(sample)
    .flatMap(({ text }) => [...text.matchAll(UNIT_TITLE)])
    .filter(([, subject = '']) => UNIT_OF[of].test(subject))
    .map(([, , value]) => readColumnName(value))
    .find(({ unit, kind }) => unit && !kind);
}

/** The one EPSG code that the title rows or the header state. */
export function statedEpsg(sample: Row[]): number | null {
  const stated = titlesOf(sample).flatMap(({ text }) => [
    ...text.matchAll(/EPSG\W{0,3}(\d{4,5})\b/gi),
  ]);
  const codes = new Set(stated.map(([, code]) => Number(code)));
  return codes.size === 1 ? [...codes][0] : null;
}
