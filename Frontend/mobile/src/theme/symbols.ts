import type { SymbolId } from '@cad-gis-field/core/model';

/** Strokes within ±1 of the symbol's position, y down: circles about it, and x, y polylines. */
export interface SymbolDrawing {
  rings: number[];
  lines: number[][];
}

const SPOT = 0.12;
const plus = (arm: number): number[][] => [
  [-arm, 0, arm, 0],
  [0, -arm, 0, arm],
];
const square = (half: number): number[] =>
  [-1, -1, 1, -1, 1, 1, -1, 1, -1, -1].map((corner) => corner * half);

const CROWN = Array.from({ length: 17 }, (_, step) => {
  const radius = step % 2 ? 0.72 : 1;
  return [radius * Math.sin((step * Math.PI) / 8), radius * Math.cos((step * Math.PI) / 8)];
}).flat();

export const SYMBOLS: Record<SymbolId, SymbolDrawing> = {
  cross: { rings: [], lines: plus(1) },
  dot: { rings: [0.7, SPOT], lines: [] },
  'boundary-mark': { rings: [SPOT], lines: [square(0.75)] },
  'control-point': { rings: [SPOT], lines: [[0, -1, 0.9, 0.55, -0.9, 0.55, 0, -1]] },
  benchmark: {
    rings: [],
    lines: [
      [0, 0, 0.65, -1, -0.65, -1, 0, 0],
      [-1, 0, 1, 0],
    ],
  },
  peg: { rings: [SPOT], lines: [[0, -1, 1, 0, 0, 1, -1, 0, 0, -1]] },
  manhole: { rings: [0.55], lines: [square(0.9)] },
  pole: { rings: [0.5], lines: plus(1) },
  hydrant: {
    rings: [0.95],
    lines: [
      [-0.35, -0.45, -0.35, 0.45],
      [0.35, -0.45, 0.35, 0.45],
      [-0.35, 0, 0.35, 0],
    ],
  },
  tree: { rings: [SPOT], lines: [CROWN] },
};

export const DEFAULT_POINT_SYMBOL: SymbolId = 'dot';
