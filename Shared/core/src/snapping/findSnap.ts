import { distanceBetween, SAME_CORNER } from '../geometry';
import { bestOf, midpointsIn, nearestPointsIn, snapOf, type Candidate } from './candidates';
import { crossingsIn, MAX_CROSSING_EDGES, withSharedHeight } from './crossings';
import { gridNodeNear } from './grid';
import { ONE_OFF_FINDERS } from './oneOffs';
import { lockToRightAngle } from './rightAngle';
import { SNAP_MODES, type SnapMode } from './settings';
import type { Snap, SnapQuery } from './snap';
import { Surroundings } from './surroundings';

type EntityMode = Exclude<SnapMode, 'grid'>;

function nearestCrossing(near: Surroundings): Candidate | undefined {
  const crossing = crossingsIn(near, 'nearest').pop();
  return crossing && withSharedHeight(crossing, near.edges());
}

const BEST_IN: Record<EntityMode, (near: Surroundings) => Candidate | undefined> = {
  endpoint: (near) => bestOf(near.vertices()),
  intersection: nearestCrossing,
  midpoint: (near) => bestOf(midpointsIn(near)),
  nearest: (near) => bestOf(nearestPointsIn(near)),
};

function search(mode: EntityMode, near: Surroundings): Candidate | undefined {
  const best = BEST_IN[mode](near);
  // On the very rim, a preferred copy of the same corner may lie just outside.
  if (best && best.distance < near.radius - 2 * SAME_CORNER) return best;
  if (mode === 'intersection' && near.edges().length >= MAX_CROSSING_EDGES) return best;
  const wider = near.wider();
  return wider ? search(mode, wider) : best;
}

function gridSnap({ at, radius, settings }: SnapQuery): Snap | undefined {
  const coord = gridNodeNear(at, settings.grid);
  return distanceBetween(coord, at) <= radius ? { mode: 'grid', coord } : undefined;
}

/** The nearest candidate of the first mode that has one within the radius. */
export function findSnap(query: SnapQuery): Snap | undefined {
  const { at, radius, settings, oneOff, previousEdge } = query;
  if (!Number.isFinite(at[0] + at[1] + radius)) return undefined;
  if (oneOff) return ONE_OFF_FINDERS[oneOff](query);
  const locked = query.rightAngle && previousEdge && lockToRightAngle(query, previousEdge);
  if (locked) return locked;

  let near: Surroundings | undefined;
  for (const mode of SNAP_MODES) {
    if (!settings.modes[mode]) continue;
    if (mode === 'grid') return gridSnap(query);
    const best = search(mode, (near ??= Surroundings.of(query, at, radius)));
    if (best) return snapOf(mode, best);
  }
  return undefined;
}
