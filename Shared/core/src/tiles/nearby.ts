import { distanceBetween, distanceToEdge, edgeOf, edgeOfCircle, type Edge } from '../geometry';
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
  const limit = radius * radius;
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i];
    const { tile, entity, path, start, end } = run;
    const { coords, bulges, kinds, sizes, firstVertex } = tile.arrays;
    if (kinds[entity] === KIND.circle) {
      const centre = tile.coordAt(start);
      const distance = Math.abs(distanceBetween(centre, at) - sizes[entity]);
      if (distance <= radius)
        found.push({ run, edge: edgeOfCircle(centre, sizes[entity]), distance });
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
      const dE = e1 - e0;
      const dN = n1 - n0;
      const bulge = curved ? bulges[vertex] : 0;
      const square = dE * dE + dN * dN;
      // To the chord, which an arc leaves by no more than its reach. NaN where it has no length.
      const along = -(e0 * dE + n0 * dN) / square;
      const fraction = along < 0 ? 0 : along > 1 ? 1 : along;
      const offE = e0 + dE * fraction;
      const offN = n0 + dN * fraction;
      const offset = offE * offE + offN * offN;
      if (bulge === 0) {
        if (offset <= limit) {
          const edge = { from: tile.coordAt(vertex), to: tile.coordAt(next), arc: undefined };
          found.push({ run, edge, distance: Math.sqrt(offset) });
        }
      } else if (Math.sqrt(offset) <= radius + bulgeReach(dE, dN, bulge)) {
        const edge = edgeOf(tile.coordAt(vertex), tile.coordAt(next), bulge);
        const distance = distanceToEdge(edge, at);
        if (distance <= radius) found.push({ run, edge, distance });
      }
      e0 = e1;
      n0 = n1;
    }
  }
  return found;
}
