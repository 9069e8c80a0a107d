import { distanceToEdge, edgeOf, edgeOfCircle, type Edge } from '../geometry';
import type { Coord } from '../model';
import { KIND } from './layout';
import { bulgeReach, type Run } from './runs';

export interface NearVertex {
  run: Run;
  coord: Coord;
  distance: number;
}

export interface NearEdge {
  run: Run;
  edge: Edge;
  distance: number;
}

// These loops run at every move of a finger, so they read the arrays and allocate only for hits.

/** The marks and corners within `radius` of a place. A circle's centre is neither. */
export function verticesNear(runs: Run[], at: Coord, radius: number): NearVertex[] {
  const found: NearVertex[] = [];
  const e = at[0];
  const n = at[1];
  const limit = radius * radius;
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i];
    const { coords, kinds } = run.tile.arrays;
    if (kinds[run.entity] === KIND.circle) continue;
    for (let vertex = run.start, end = run.end; vertex < end; vertex++) {
      const dE = coords[2 * vertex] - e;
      const dN = coords[2 * vertex + 1] - n;
      const square = dE * dE + dN * dN;
      if (square <= limit) {
        found.push({ run, coord: run.tile.coordAt(vertex), distance: Math.sqrt(square) });
      }
    }
  }
  return found;
}

/** The edges that pass within `radius` of a place, without those of zero length. */
export function edgesNear(runs: Run[], at: Coord, radius: number): NearEdge[] {
  const found: NearEdge[] = [];
  const e = at[0];
  const n = at[1];
  const consider = (run: Run, edge: Edge): void => {
    const distance = distanceToEdge(edge, at);
    if (distance <= radius) found.push({ run, edge, distance });
  };
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i];
    const { tile, entity, path, start, end } = run;
    const { coords, bulges, kinds, sizes, firstVertex } = tile.arrays;
    if (kinds[entity] === KIND.circle) {
      consider(run, edgeOfCircle(tile.coordAt(start), sizes[entity]));
      continue;
    }
    const last = firstVertex[path + 1] - 1;
    const stop = end > last && kinds[entity] !== KIND.polygon ? last : end;
    const curved = bulges.length > 0;
    let e0 = coords[2 * start] - e;
    let n0 = coords[2 * start + 1] - n;
    for (let vertex = start; vertex < stop; vertex++) {
      const next = vertex < last ? vertex + 1 : firstVertex[path];
      const e1 = coords[2 * next] - e;
      const n1 = coords[2 * next + 1] - n;
      const bulge = curved ? bulges[vertex] : 0;
      const reach = bulge === 0 ? radius : radius + bulgeReach(e1 - e0, n1 - n0, bulge);
      const boxed =
        (e0 <= reach || e1 <= reach) &&
        (e0 >= -reach || e1 >= -reach) &&
        (n0 <= reach || n1 <= reach) &&
        (n0 >= -reach || n1 >= -reach);
      if (boxed && (e0 !== e1 || n0 !== n1)) {
        consider(run, edgeOf(tile.coordAt(vertex), tile.coordAt(next), bulge));
      }
      e0 = e1;
      n0 = n1;
    }
  }
  return found;
}
