import { boundsAround, distanceToEdge, edgesOf, verticesOf } from '../geometry';
import type { Coord, Shape } from '../model';
import { KIND, runsIn, verticesNear, type Tile } from '../tiles';

export const distanceToBoundary = (shape: Shape, at: Coord): number =>
  edgesOf(shape).reduce((least, edge) => Math.min(least, distanceToEdge(edge, at)), Infinity);

/** Whether a corner of either lies within `gap` of the other's boundary. */
export function adjoins(a: Shape, b: Shape, gap: number): boolean {
  const reaches = (from: Shape, to: Shape): boolean => {
    const edges = edgesOf(to);
    return verticesOf(from).some((at) => edges.some((edge) => distanceToEdge(edge, at) <= gap));
  };
  return reaches(a, b) || reaches(b, a);
}

/** The ids of the survey points within `radius` of a place, nearest first. */
export function pointsAt(tiles: Tile[], at: Coord, radius: number): string[] {
  return verticesNear(runsIn(tiles, boundsAround(at, radius)), at, radius)
    .filter(({ run }) => run.tile.arrays.kinds[run.entity] === KIND.point)
    .sort((a, b) => a.distance - b.distance)
    .map(({ run }) => run.tile.detailsOf(run.entity).id);
}
