import type { Layer } from '../model';

/** In density-independent pixels, where neither an entity nor its layer sets one. */
export const DEFAULT_LINE_WIDTH = 1.25;

/** Colours that stay apart, and dark enough for a thin line on a light canvas in the sun. */
export const LAYER_COLORS = {
  blue: '#2563eb',
  red: '#dc2626',
  green: '#2e7d32',
  violet: '#6d28d9',
  orange: '#ea580c',
  teal: '#0e7490',
  brown: '#9a3412',
  magenta: '#c026d3',
  ochre: '#a16207',
  navy: '#1e3a8a',
  grey: '#6b7280',
  black: '#1f2937',
} as const;

/** The colour that a new layer starts with: the one that the project uses least. */
export function leastUsedColor(layers: Pick<Layer, 'color'>[]): string {
  const palette: string[] = Object.values(LAYER_COLORS);
  const uses = palette.map(
    (color) => layers.filter((layer) => layer.color.toLowerCase() === color).length,
  );
  return palette[uses.indexOf(Math.min(...uses))];
}
