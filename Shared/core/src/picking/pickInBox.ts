import {
  boundsOfCoords,
  boundsOverlap,
  edgeOfCircle,
  edgesOf,
  intersectEdges,
  signedRingArea,
  type Edge,
} from '../geometry';
import type { Coord } from '../model';
import type { Tile } from '../tiles';
import { cornersOfText, describeEntity, typeOf, type PickedEntity } from './pick';

export interface BoxQuery {
  tiles: Tile[];
  /** In order around the box, either way. It is tilted where the view is rotated. */
  corners: Coord[];
}

/** The places that must be inside, and the arcs between them, which may still swing out. */
function extentOf(tile: Tile, entity: number): { places: Coord[]; arcs: Edge[] } {
  const type = typeOf(tile, entity);
  if (type === 'text') return { places: cornersOfText(tile, entity), arcs: [] };
  const paths = tile.pathsOf(entity);
  if (type === 'circle') {
    const circle = edgeOfCircle(paths[0].vertices[0], tile.arrays.sizes[entity]);
    return { places: [circle.from], arcs: [circle] };
  }
  const edges = edgesOf(
    type === 'polygon'
      ? { type, geometry: { parts: [paths] } }
      : { type: 'polyline', geometry: paths[0] },
  );
  return { places: paths.flatMap((path) => path.vertices), arcs: edges.filter((edge) => edge.arc) };
}

/** The entities that lie wholly inside a box. */
export function pickInBox({ tiles, corners }: BoxQuery): PickedEntity[] {
  const box = { vertices: corners };
  const turn = Math.sign(signedRingArea(box));
  if (!turn) return [];
  const sides = edgesOf({ type: 'polygon', geometry: { parts: [[box]] } });
  const holds = (e: number, n: number): boolean =>
    sides.every(
      ({ from, to }) =>
        turn * ((to[0] - from[0]) * (n - from[1]) - (to[1] - from[1]) * (e - from[0])) >= 0,
    );
  const leaves = (arc: Edge): boolean =>
    sides.some((side) => intersectEdges(arc, side).points.length > 0);

  const area = boundsOfCoords(corners);
  const insideOf = (tile: Tile): number[] =>
    tile.index.search(...area, (entity, west, south, east, north) => {
      if (holds(west, south) && holds(east, north) && holds(west, north) && holds(east, south)) {
        return true;
      }
      if (west < area[0] || south < area[1] || east > area[2] || north > area[3]) return false;
      const { places, arcs } = extentOf(tile, entity);
      return places.every((place) => holds(place[0], place[1])) && !arcs.some(leaves);
    });
  return tiles
    .filter((tile) => boundsOverlap(tile.bounds, area))
    .flatMap((tile) => insideOf(tile).map((entity) => describeEntity(tile, entity)));
}
