import type { Bounds } from '@cad-gis-field/core/geometry';
import { KIND, type Tile } from '@cad-gis-field/core/tiles';

/** Whether a point of the tile other than `entity` stands in an area. */
export const holdsOtherPoint = (tile: Tile, entity: number, area: Bounds): boolean =>
  tile.index.collides(
    ...area,
    (other) => other !== entity && tile.arrays.kinds[other] === KIND.point,
  );
