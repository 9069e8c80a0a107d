import Papa from 'papaparse';
import { isFineValue, isValue } from './cells';
import { isComment, SPACES } from './row';

/** In order of preference: a comma or a space may also stand inside a number. */
const SEPARATORS = ['\t', ';', '|', SPACES, ','];

const SCORED_LINES = 60;

function splitAtSpaces(line: string): string[] {
  if (!line.includes('"') && !line.includes('°') && !line.includes('\t')) {
    return line.split(' ').filter(Boolean);
  }
  const joined = line.replace(/° +(\d[\d.,]*['′’])(?: *(\d[\d.,]*(?:["″”]|'')))?/g, '°$1$2');
  return (joined.match(/"(?:[^"]|"")*"(?![^ \t])|[^ \t]+/g) ?? []).map((cell) =>
    /^".*"$/.test(cell) ? cell.slice(1, -1).replace(/""/g, '"').trim() : cell,
  );
}

/** Splits at every separator, taking quotation marks as plain text. */
export function splitLiterally(line: string, separator: string): string[] {
  const cells = line.split(separator);
  for (let i = 0; i < cells.length; i++) cells[i] = cells[i].trim();
  return cells;
}

/** Undefined where a quotation mark opens a cell and does not close it. */
export function splitLine(line: string, separator: string): string[] | undefined {
  if (separator === SPACES) return splitAtSpaces(line);
  if (!line.includes('"')) return splitLiterally(line, separator);
  const parser = new Papa.Parser({ delimiter: separator, newline: '\n' });
  // Papa takes a quotation mark as one only at the very start of a cell.
  const tight = line.trimEnd().replace(/(^|[,;|\t]) +"(?![",;|\t]|$)/g, '$1"');
  const { data, errors } = parser.parse(tight, 0, false) as Papa.ParseResult<string[]>;
  return errors.length > 0 || data.length > 1 ? undefined : data[0].map((cell) => cell.trim());
}

/** The digits in the longest values of each line, over the lines that agree on their place. */
function scoreOf(lines: string[], separator: string): number {
  const byPlace = new Map<number, number>();
  for (const line of lines) {
    const cells = splitLine(line, separator) ?? splitLiterally(line, separator);
    if (cells.length < 2 || (separator === SPACES && cells.includes(','))) continue;
    const values = cells.filter(isValue);
    if (values.length < 2) continue;
    const fine = values.filter(isFineValue);
    const [first, second, third = 0] = (fine.length >= 2 ? fine : values)
      .map((cell) => cell.replace(/\D/g, '').length)
      .sort((a, b) => b - a);
    // Names of several words move the values about where spaces part the cells.
    const place = separator === SPACES ? 0 : cells.indexOf(fine[0]);
    byPlace.set(place, (byPlace.get(place) ?? 0) + first + second + (fine.length > 2 ? third : 0));
  }
  return Math.max(0, ...byPlace.values());
}

/** The separator that Excel's `sep=` line declares, or else the one that yields coordinates. */
export function chooseSeparator(lines: string[]): string {
  const declared = /^"?sep=([^"])"?[,;\s]*$/i.exec(lines[0] ?? '');
  if (declared) return declared[1];
  const step = Math.ceil(lines.length / SCORED_LINES);
  const live = lines.filter((line, i) => i % step === 0 && !isComment(line));
  const scores = SEPARATORS.map((separator) => scoreOf(live, separator));
  const best = Math.max(...scores);
  // Spaces always find some numbers, so they have to find the most.
  const wins = (score: number, i: number): boolean =>
    score >= best * (SEPARATORS[i] === SPACES ? 1 : 0.85);
  return SEPARATORS[scores.findIndex(wins)];
}
