import type { LineType } from '@cad-gis-field/core/model';

export const WHITE = '#ffffff';

const NAMED_COLORS = [
  0xff0000, 0xffff00, 0xff00, 0xffff, 0xff, 0xff00ff, 0xffffff, 0x808080, 0xc0c0c0,
];
const BRIGHTNESS = [255, 204, 153, 127, 76];
const GREYS = [0x33, 0x5b, 0x84, 0xad, 0xd6, 0xff];

export const trueColor = (rgb: number): string =>
  `#${(rgb & 0xffffff).toString(16).padStart(6, '0')}`;

/** Indexes 10 to 249 are 24 hues, each in five brightnesses, full and then pale. */
function wheelColor(index: number): number {
  const hue = (Math.floor(index / 10) - 1) / 4;
  const top = BRIGHTNESS[(index % 10) >> 1];
  const saturation = index % 2 ? 0.5 : 1;
  const channel = (offset: number): number => {
    const sector = (offset + hue) % 6;
    return Math.floor(top * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1))));
  };
  return (channel(5) << 16) | (channel(3) << 8) | channel(1);
}

const INDEXED_COLORS = Array.from({ length: 255 }, (_, at) => {
  const index = at + 1;
  if (index < 10) return trueColor(NAMED_COLORS[at]);
  return trueColor(index < 250 ? wheelColor(index) : GREYS[index - 250] * 0x010101);
});

/** The colour of an AutoCAD colour index from 1 to 255. */
export const indexedColor = (index: number): string | undefined => INDEXED_COLORS[index - 1];

/** The nearest of our line types to a pattern of dashes (positive), dots (0) and gaps (negative). */
export function lineTypeOfPattern(pattern: number[]): LineType {
  const marks = pattern.filter((length) => length >= 0);
  const widestGap = -pattern.reduce((least, length) => Math.min(least, length), 0);
  if (widestGap === 0) return 'solid';
  const longest = marks.reduce((most, length) => Math.max(most, length), 0);
  if (longest <= widestGap / 4) return 'dotted';
  return marks.some((length) => length <= longest / 3) ? 'dashdot' : 'dashed';
}

/** For a line type that the file uses without defining it. */
export function lineTypeOfName(name: string): LineType {
  if (/dash_?dot|center|phantom|divide|border/i.test(name)) return 'dashdot';
  if (/dash|hidden/i.test(name)) return 'dashed';
  return /dot/i.test(name) ? 'dotted' : 'solid';
}
