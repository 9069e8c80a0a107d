import type { Coord, Shape } from '../../model';
import { packTile, Tile } from '..';

export const point = (...position: Coord): Shape => ({ type: 'point', geometry: { position } });
export const line = (...vertices: Coord[]): Shape => ({ type: 'polyline', geometry: { vertices } });
export const polygon = (...rings: Coord[][]): Shape => ({
  type: 'polygon',
  geometry: { parts: [rings.map((vertices) => ({ vertices }))] },
});
export const circle = (centre: Coord, radius: number): Shape => ({
  type: 'circle',
  geometry: { centre, radius },
});
export const arc = (start: Coord, through: Coord, end: Coord): Shape => ({
  type: 'arc',
  geometry: { start, through, end },
});
export const text = (words: string, position: Coord): Shape => ({
  type: 'text',
  text: words,
  geometry: { position, height: 1, rotation: 0 },
});
export const square = (from: number, to: number): Coord[] => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
];

/** Entities are named after their layer and position: "roads 0". A point is numbered "P0". */
export function tileOf(layerId: string, shapes: Shape[]): Tile {
  const features = shapes.map((shape, index) => ({
    entity: { ...shape, id: `${layerId} ${index}`, style: {}, attributes: {} },
    point: shape.type === 'point' ? { pointId: `P${index}` } : undefined,
  }));
  return new Tile(layerId, packTile(features));
}
