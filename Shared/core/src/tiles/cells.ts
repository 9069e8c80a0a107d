import { boundsCentre, shapeBounds } from '../geometry';
import type { Shape } from '../model';

// Cells of 2 units, 26 bits a side: ±67 million units, in a number that a double holds exactly.
const CELL_SIZE = 2;
const SIDE = 2 ** 26;
export const CELL_COUNT = SIDE * SIDE;

/** A tile is split beyond this weight, so that packing one takes a few milliseconds. */
export const MAX_TILE_WEIGHT = 1000;
const VERTICES_PER_WEIGHT = 12;

function spread13(bits: number): number {
  let spread = (bits | (bits << 8)) & 0x00ff00ff;
  spread = (spread | (spread << 4)) & 0x0f0f0f0f;
  spread = (spread | (spread << 2)) & 0x33333333;
  return (spread | (spread << 1)) & 0x55555555;
}

const column = (value: number): number =>
  Math.min(SIDE - 1, Math.max(0, Math.floor(value / CELL_SIZE) + SIDE / 2));

/** The Z-order number of the cell under a shape's middle. A run of such numbers is a tile. */
export function cellOf(shape: Shape): number {
  const centre = boundsCentre(shapeBounds(shape));
  const east = column(centre[0]);
  const north = column(centre[1]);
  const high = spread13(east >> 13) | (spread13(north >> 13) << 1);
  const low = spread13(east & 0x1fff) | (spread13(north & 0x1fff) << 1);
  return high * SIDE + low;
}

/** About how much work a shape is to pack and draw. */
export function weightOf(shape: Shape): number {
  let vertices = shape.type === 'polyline' ? shape.geometry.vertices.length : 0;
  if (shape.type === 'polygon') {
    for (const rings of shape.geometry.parts) {
      for (const ring of rings) vertices += ring.vertices.length;
    }
  }
  return 1 + Math.floor(vertices / VERTICES_PER_WEIGHT);
}

/** The index of the first sorted value, from `low` up to `high`, that is not below `value`. */
export function firstAtLeast(
  sorted: number[],
  value: number,
  low = 0,
  high = sorted.length,
): number {
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export interface CellRun {
  firstCell: number;
  count: number;
}

/**
 * Halves a run of cells along quadtree lines until every piece is light enough. `cells` is sorted,
 * with one entry for each entity.
 */
export function splitRun(firstCell: number, cells: number[], weights: number[]): CellRun[] {
  const weightBefore = [0];
  weights.forEach((weight, index) => weightBefore.push(weightBefore[index] + weight));

  const split = (start: number, from: number, to: number): CellRun[] => {
    const light = weightBefore[to] - weightBefore[from] <= MAX_TILE_WEIGHT;
    if (light || cells[from] === cells[to - 1]) return [{ firstCell: start, count: to - from }];
    let span = CELL_COUNT / 2;
    while (Math.floor(cells[from] / span) === Math.floor(cells[to - 1] / span)) span /= 2;
    const border = Math.floor(cells[to - 1] / span) * span;
    const middle = firstAtLeast(cells, border, from, to);
    return [...split(start, from, middle), ...split(border, middle, to)];
  };
  return split(firstCell, 0, cells.length);
}
