import { distanceBetween, isCircle, nearestOnEdge, pointAlong, SAME_CORNER } from '../geometry';
import type { Coord } from '../model';
import { KIND, type Run } from '../tiles';
import type { Snap, SnapKind } from './snap';
import type { Surroundings } from './surroundings';

export interface Candidate {
  run: Run;
  coord: Coord;
  distance: number;
}

export const snapOf = (mode: SnapKind, { run, coord }: Omit<Candidate, 'distance'>): Snap => ({
  mode,
  coord,
  source: { tile: run.tile, entity: run.entity },
});

export function midpointsIn(near: Surroundings): Candidate[] {
  const found: Candidate[] = [];
  for (const { run, edge } of near.edges()) {
    const { from, to, arc } = edge;
    const offE = (from[0] + to[0]) / 2 - near.at[0];
    const offN = (from[1] + to[1]) / 2 - near.at[1];
    if (arc ? isCircle(edge) : offE * offE + offN * offN > 2 * near.radius ** 2) continue;
    const coord = pointAlong(edge, 0.5);
    const distance = distanceBetween(coord, near.at);
    if (distance <= near.radius) found.push({ run, coord, distance });
  }
  return found;
}

/** On the nearest edge, and on any that may be its copy. */
export function nearestPointsIn(near: Surroundings): Candidate[] {
  const edges = near.edges();
  const least = edges.reduce((so, { distance }) => (distance < so ? distance : so), Infinity);
  return edges
    .filter(({ distance }) => distance <= least + SAME_CORNER)
    .map(({ run, edge, distance }) => ({ run, coord: nearestOnEdge(edge, near.at), distance }));
}

const rankOf = ({ run, coord }: Candidate): number =>
  (run.tile.arrays.kinds[run.entity] === KIND.point ? 2 : 0) + (coord.length === 3 ? 1 : 0);

/** Of the candidates at a place: a numbered point, then one with a height, then the topmost. */
export function preferredAt(candidates: Candidate[], place: Candidate, within: number): Candidate {
  let best: Candidate | undefined;
  for (let i = 0; i < candidates.length; i++) {
    const candidate = candidates[i];
    if (candidate.distance > place.distance + within) continue;
    if (distanceBetween(candidate.coord, place.coord) > within) continue;
    if (!best || rankOf(candidate) > rankOf(best)) best = candidate;
  }
  return best ?? place;
}

export function bestOf(candidates: Candidate[]): Candidate | undefined {
  if (candidates.length < 2) return candidates[0];
  let nearest = candidates[0];
  for (let i = 1; i < candidates.length; i++) {
    if (candidates[i].distance < nearest.distance) nearest = candidates[i];
  }
  return preferredAt(candidates, nearest, SAME_CORNER);
}
