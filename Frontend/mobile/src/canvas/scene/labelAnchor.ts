import type { Bounds } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { placeInside } from '@cad-gis-field/core/parcels';
import { KIND, type Tile } from '@cad-gis-field/core/tiles';

/** Where an entity's label belongs. */
export function labelAnchor(tile: Tile, entity: number, bounds: Bounds): Coord {
  const first = tile.firstVertexOf(entity);
  const centre: Coord = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  switch (tile.arrays.kinds[entity]) {
    case KIND.polygon:
      return placeInside(tile.pathsOf(entity));
    case KIND.polyline: {
      const middle = (first + tile.firstVertexOf(entity + 1) - 2) >> 1;
      const [from, to] = [tile.coordAt(middle), tile.coordAt(middle + 1)];
      return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    }
    default:
      return centre;
  }
}
