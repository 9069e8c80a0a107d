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
    if (isCircle(edge)) continue;
    const coord = pointAlong(edge, 0.5);
    const distance = distanceBetween(coord, near.at);
    if (distance <= near.radius) found.push({ run, coord, distance });
  }
  return found;
}

export const nearestPointsIn = (near: Surroundings): Candidate[] =>
  near
    .edges()
    .map(({ run, edge, distance }) => ({ run, coord: nearestOnEdge(edge, near.at), distance }));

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
