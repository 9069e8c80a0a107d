import { shapeOf } from '../editing';
import { shapeBounds } from '../geometry';
import type { Shape } from '../model';
import { packTile, Tile } from '../tiles';

export const DRAFT_LAYER = 'draft';

const packedDrafts = new WeakMap<Shape, Tile[]>();

function pack(shape: Shape): Tile[] {
  if (!shapeBounds(shape).every(Number.isFinite)) return [];
  const record = { id: '', projectId: '', layerId: '', style: {}, attributes: {}, deleted: false };
  return [new Tile(DRAFT_LAYER, packTile([{ entity: Object.assign(record, shapeOf(shape)) }]))];
}

/** The shapes being drawn, as tiles, so that they attract exactly as stored ones do. */
export function draftTiles(draft: Shape[]): Tile[] {
  return draft.flatMap((shape) => {
    const tiles = packedDrafts.get(shape) ?? pack(shape);
    packedDrafts.set(shape, tiles);
    return tiles;
  });
}
