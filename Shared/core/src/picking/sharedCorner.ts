import { boundsAround, SAME_CORNER } from '../geometry';
import type { Coord } from '../model';
import { runsIn, verticesNear, type Tile } from '../tiles';
import { describeEntity, type PickedEntity } from './pick';

/** The lines, arcs, polygons and points that have a corner at a place, each once. */
export function entitiesWithVertexAt({ tiles, at }: { tiles: Tile[]; at: Coord }): PickedEntity[] {
  const corners = verticesNear(runsIn(tiles, boundsAround(at, SAME_CORNER)), at, SAME_CORNER);
  const sharing = new Map<string, PickedEntity>();
  for (const { run } of corners) {
    const picked = describeEntity(run.tile, run.entity);
    if (picked.type !== 'symbol') sharing.set(picked.entityId, picked);
  }
  return [...sharing.values()];
}
