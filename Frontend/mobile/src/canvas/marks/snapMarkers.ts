import type { SnapKind } from '@cad-gis-field/core/snapping';
import type { SymbolDrawing } from '@/theme/symbols';

const lines = (...polylines: number[][]): SymbolDrawing => ({ rings: [], lines: polylines });

/** The shapes that desktop CAD uses, so that a mode is known at a glance and without colour. */
export const SNAP_MARKERS: Record<SnapKind, SymbolDrawing> = {
  endpoint: lines([-0.8, -0.8, 0.8, -0.8, 0.8, 0.8, -0.8, 0.8, -0.8, -0.8]),
  intersection: lines([-0.8, -0.8, 0.8, 0.8], [-0.8, 0.8, 0.8, -0.8]),
  midpoint: lines([0, -1, 1, 0.7, -1, 0.7, 0, -1]),
  nearest: lines([-0.8, -0.8, 0.8, -0.8, -0.8, 0.8, 0.8, 0.8, -0.8, -0.8]),
  grid: lines([-0.4, -1, -0.4, 1], [0.4, -1, 0.4, 1], [-1, -0.4, 1, -0.4], [-1, 0.4, 1, 0.4]),
  centre: { rings: [0.9], lines: [] },
  perpendicular: lines([-1, 0.8, 1, 0.8], [0, 0.8, 0, -1]),
  extension: lines([-1, 0, -0.6, 0], [-0.2, 0, 0.2, 0], [0.6, 0, 1, 0], [0, -0.7, 0, 0.7]),
  rightAngle: lines([-0.8, -0.9, -0.8, 0.8, 0.9, 0.8], [-0.8, 0, 0, 0, 0, 0.8]),
};
