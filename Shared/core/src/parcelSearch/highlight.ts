import { formsOf } from './numberForms';

export type TextRange = [start: number, end: number];

/** The stretches of a number or value, as written, that a search matched: in order and apart. */
export function highlightRanges(text: string, sought: string[]): TextRange[] {
  const origins: number[] = [];
  const tokens = `\n${formsOf(text, origins)}\n`;
  const found: TextRange[] = [];
  for (const needle of sought) {
    const at = tokens.indexOf(needle);
    const first = at + needle.length - needle.trimStart().length;
    const last = at + needle.trimEnd().length - 1;
    if (at >= 0) found.push([origins[first - 1], origins[last - 1] + 1]);
  }
  const ranges: TextRange[] = [];
  for (const range of found.sort((a, b) => a[0] - b[0])) {
    const previous = ranges[ranges.length - 1];
    if (previous && range[0] <= previous[1]) previous[1] = Math.max(previous[1], range[1]);
    else ranges.push(range);
  }
  return ranges;
}
