import type { Bounds } from '@cad-gis-field/core/geometry';
import type { Layer } from '@cad-gis-field/core/model';
import type { Tile } from '@cad-gis-field/core/tiles';
import type { PersonalState } from '../personalState';
import { isLayerVisible, useProjectStore } from '../projectStore';

let ranked: { layers: Layer[]; personal: PersonalState; ranks: Map<string, number> } | undefined;

/** Kept between calls, since a moving finger asks many times a second. */
function reachableRanks(): Map<string, number> {
  const { layers, personal } = useProjectStore.getState();
  if (ranked?.layers !== layers || ranked.personal !== personal) {
    const reachable = layers.filter((layer) => !layer.backdrop && isLayerVisible(layer, personal));
    ranked = { layers, personal, ranks: new Map(reachable.map(({ id }, rank) => [id, rank])) };
  }
  return ranked.ranks;
}

/** The tiles on screen that can be snapped to and picked from, topmost layer first. */
export function reachableTiles(area: Bounds): Tile[] {
  const ranks = reachableRanks();
  const rankOf = (tile: Tile): number => ranks.get(tile.layerId) as number;
  const tiles = useProjectStore.getState().tiles?.loaded(area, (id) => ranks.has(id)) ?? [];
  return tiles.sort((a, b) => rankOf(a) - rankOf(b));
}

/** Reads in any that the canvas has not reached yet, so that a quick tap misses nothing. */
export async function loadReachableTiles(area: Bounds): Promise<Tile[]> {
  const ranks = reachableRanks();
  await useProjectStore.getState().tiles?.load(area, (id) => ranks.has(id));
  return reachableTiles(area);
}
