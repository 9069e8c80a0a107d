import { distanceBetween, nearestOnEdge } from '../geometry';
import { midpointsIn, preferredAt, snapOf, type Candidate } from './candidates';
import { crossingsIn, withSharedHeight } from './crossings';
import type { Snap, SnapKind, SnapQuery } from './snap';
import { Surroundings } from './surroundings';

const MAX_RIVALS = 5;

/** Only lines that run past the winner: the next edge of its own line is no rival. */
function linesBeside(near: Surroundings): Candidate[] {
  return near.edges().flatMap(({ run, edge, distance }) => {
    const coord = nearestOnEdge(edge, near.at);
    return coord === edge.from || coord === edge.to ? [] : { run, coord, distance };
  });
}

const CANDIDATES_IN: Partial<Record<SnapKind, (near: Surroundings) => Candidate[]>> = {
  endpoint: (near) => near.vertices(),
  intersection: (near) => crossingsIn(near, 'all'),
  midpoint: midpointsIn,
  nearest: linesBeside,
};

function onePerPlace(candidates: Candidate[], sameWithin: number): Candidate[] {
  const others = candidates.filter(({ distance }) => distance > sameWithin);
  const places: Candidate[] = [];
  for (const next of others.slice().sort((a, b) => a.distance - b.distance)) {
    if (places.some(({ coord }) => distanceBetween(coord, next.coord) <= sameWithin)) continue;
    if (places.push(preferredAt(others, next, sameWithin)) === MAX_RIVALS) break;
  }
  return places;
}

/**
 * Other candidates of the snap's mode within `withinDistance` of it, nearest first. Those within
 * `sameWithin` of each other count as one place. A snap along a guide has none.
 */
export function rivalsOf(
  query: SnapQuery,
  snap: Snap,
  withinDistance: number,
  sameWithin: number,
): Snap[] {
  const candidatesIn = CANDIDATES_IN[snap.mode];
  if (!candidatesIn || snap.guide) return [];
  const search = (near: Surroundings): Candidate[] => {
    const places = onePerPlace(candidatesIn(near), sameWithin);
    const wider = places.length < MAX_RIVALS && near.wider();
    if (wider) return search(wider);
    if (snap.mode !== 'intersection') return places;
    return places.map((crossing) => withSharedHeight(crossing, near.edges()));
  };
  const rivals = search(Surroundings.of(query, snap.coord, withinDistance));
  return rivals.map((rival) => snapOf(snap.mode, rival));
}
