import { shareOf } from './cells';
import { isDataRow } from './header';
import type { Row } from './row';

/** The first and the last cell of an angle. */
type Span = [number, number];

const CELL_FORMS: [RegExp, string][] = [
  [/^[0-5]?\d$/, 'm'],
  [/^-?(1[0-8]\d|0?\d?\d)$/, 'd'],
  [/^[0-5]?\d[.,]\d+$/, 's'],
  [/^-?\d{1,3}[.,]\d+$|°/, 'f'],
  [/^[NSEW]$/, 'H'],
];

/** Each matches two angles in a row that is spelt with a letter of `CELL_FORMS` for each cell. */
const ROW_FORMS = [
  /([dm]m[ms]H)([dm]m[ms]H)/,
  /(H[dm]m[ms])(H[dm]m[ms])/,
  /([dm]ms)([dm]ms)/,
  /([dm]sH)([dm]sH)/,
  /([sf]H)([sf]H)/,
  /(H[sf])(H[sf])/,
];

function spansOf(cells: string[]): Span[] {
  const spelt = cells.map((cell) => CELL_FORMS.find(([form]) => form.test(cell))?.[1] ?? '?');
  const match = ROW_FORMS.map((form) => form.exec(spelt.join(''))).find(Boolean);
  if (!match) return [];
  const middle = match.index + match[1].length;
  return [
    [match.index, middle - 1],
    [middle, middle + match[2].length - 1],
  ];
}

/**
 * Degrees, minutes, seconds and hemisphere may each have a cell. Where the sample is written so,
 * this gives a function that makes each angle one cell.
 */
export function angleJoinerFor(sample: Row[]): ((row: Row) => Row) | undefined {
  const data = sample.filter(isDataRow).slice(0, 20);
  const found = data.map(({ cells }) => spansOf(cells));
  const at = found.findIndex((spans) => spans.length > 0);
  if (at < 0 || shareOf(found, (spans) => String(spans) === String(found[at])) < 0.5) {
    return undefined;
  }
  const [[start, firstEnd], [middle, end]] = found[at];
  return (row) => {
    const { cells } = row;
    const isData = isDataRow(row);
    // A header may have one name for each angle, or one for each part.
    if (cells.length <= end || (!isData && cells.length < data[at].cells.length)) return row;
    const angles = [cells.slice(start, firstEnd + 1), cells.slice(middle, end + 1)].map((parts) =>
      isData ? parts.join(' ') : parts[0],
    );
    return { ...row, cells: [...cells.slice(0, start), ...angles, ...cells.slice(end + 1)] };
  };
}
