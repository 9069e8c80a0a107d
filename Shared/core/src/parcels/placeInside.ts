import { boundsOfCoords, flattenOutline, forEachEdge } from '../geometry';
import type { Coord, Path } from '../model';

const ARC_TOLERANCE = 0.01;

/** The middle of the widest stretch inside the rings, half way up. Their centre may be outside. */
export function placeInside(rings: Path[]): Coord {
  const flat = rings.map((ring) => flattenOutline({ ...ring, closed: true }, ARC_TOLERANCE));
  const [, south, , north] = boundsOfCoords(flat[0]);
  const n = (south + north) / 2;
  const crossings: number[] = [];
  for (const vertices of flat) {
    forEachEdge({ vertices, closed: true }, (from, to) => {
      if (from[1] > n === to[1] > n) return;
      crossings.push(from[0] + ((to[0] - from[0]) * (n - from[1])) / (to[1] - from[1]));
    });
  }
  if (crossings.length === 0) return flat[0][0];
  crossings.sort((a, b) => a - b);
  let widest = 0;
  for (let i = 2; i < crossings.length; i += 2) {
    if (crossings[i + 1] - crossings[i] > crossings[widest + 1] - crossings[widest]) widest = i;
  }
  return [(crossings[widest] + crossings[widest + 1]) / 2, n];
}
