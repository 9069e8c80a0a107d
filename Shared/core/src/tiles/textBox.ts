import { toRadians } from '../geometry';
import type { Coord, ShapeOf } from '../model';

/** Baseline to baseline, in text heights, as in CAD. */
export const LINE_SPACING = 5 / 3;
/** Core has no font, so a letter's width is taken generously. */
const LETTER_WIDTH = 0.85;

export const ALIGN_FRACTION = { left: 0, center: 0.5, right: 1 } as const;
export const ANCHOR_FRACTION = { bottom: 0, middle: 0.5, top: 1 } as const;

/** From the last baseline to the top of the first line, in text heights. */
export const blockHeight = (lineCount: number): number => 1 + (lineCount - 1) * LINE_SPACING;

/** The four corners of the ground that a text covers, about. */
export function textCorners({ text, geometry }: ShapeOf<'text'>): Coord[] {
  const { position, height, rotation, align = 'left', anchor = 'bottom' } = geometry;
  const lines = text.split('\n');
  const letters = lines.reduce((most, line) => Math.max(most, line.length), 0);
  const width = letters * LETTER_WIDTH * height;
  const tall = blockHeight(lines.length) * height;
  const left = -ALIGN_FRACTION[align] * width;
  const bottom = -ANCHOR_FRACTION[anchor] * tall;
  const cos = Math.cos(toRadians(rotation));
  const sin = Math.sin(toRadians(rotation));
  const corner = (x: number, y: number): Coord => [
    position[0] + x * cos - y * sin,
    position[1] + x * sin + y * cos,
  ];
  return [
    corner(left, bottom),
    corner(left + width, bottom),
    corner(left + width, bottom + tall),
    corner(left, bottom + tall),
  ];
}
