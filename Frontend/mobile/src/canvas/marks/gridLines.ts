import type { Outline } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { OVERSCAN_PX } from '../scene/sceneRenderer';
import { groundBounds, type View } from '../view';

const MIN_GAP_PX = 10;

/** The grid's lines in view. Where they would merge, only every tenth is shown. */
export function gridLines(view: View, spacing: number, origin: Coord): Outline[] {
  let step = spacing;
  while (step / view.scale < MIN_GAP_PX) step *= 10;
  const [west, south, east, north] = groundBounds(view, OVERSCAN_PX);
  const stops = (from: number, to: number, zero: number): number[] => {
    const first = Math.ceil((from - zero) / step);
    const length = Math.floor((to - zero) / step) - first + 1;
    return Array.from({ length }, (_, i) => zero + (first + i) * step);
  };
  const line = (...vertices: Coord[]): Outline => ({ vertices, closed: false });
  return [
    ...stops(west, east, origin[0]).map((e) => line([e, south], [e, north])),
    ...stops(south, north, origin[1]).map((n) => line([west, n], [east, n])),
  ];
}
