import { textCorners, KIND, type Tile } from '../tiles';
import type { Coord, ShapeType } from '../model';

export interface PickedEntity {
  entityId: string;
  layerId: string;
  type: ShapeType;
  pointId?: string;
  text?: string;
}

const TYPES = Object.keys(KIND) as ShapeType[];

export const typeOf = (tile: Tile, entity: number): ShapeType => TYPES[tile.arrays.kinds[entity]];

export function describeEntity(tile: Tile, entity: number): PickedEntity {
  const { id, pointId, text } = tile.detailsOf(entity);
  return { entityId: id, layerId: tile.layerId, type: typeOf(tile, entity), pointId, text };
}

export function cornersOfText(tile: Tile, entity: number): Coord[] {
  const { text = '', rotation = 0, align, anchor } = tile.detailsOf(entity);
  const position = tile.coordAt(tile.firstVertexOf(entity));
  const geometry = { position, height: tile.arrays.sizes[entity], rotation, align, anchor };
  return textCorners({ type: 'text', text, geometry });
}
