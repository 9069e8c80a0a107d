import type { Bounds } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';
import { KIND, type Tile } from '@cad-gis-field/core/tiles';

/** The middle of the widest stretch inside a polygon, half way up. Its centre may be outside. */
function insidePolygon(tile: Tile, entity: number, n: number): Coord | undefined {
  const { coords, firstPath, firstVertex } = tile.arrays;
  const crossings: number[] = [];
  for (let path = firstPath[entity]; path < firstPath[entity + 1]; path++) {
    let from = 2 * (firstVertex[path + 1] - 1);
    for (let to = 2 * firstVertex[path]; to < 2 * firstVertex[path + 1]; from = to, to += 2) {
      if (coords[from + 1] > n === coords[to + 1] > n) continue;
      const share = (n - coords[from + 1]) / (coords[to + 1] - coords[from + 1]);
      crossings.push(coords[from] + (coords[to] - coords[from]) * share);
    }
  }
  crossings.sort((a, b) => a - b);
  let widest = 0;
  for (let i = 2; i < crossings.length; i += 2) {
    if (crossings[i + 1] - crossings[i] > crossings[widest + 1] - crossings[widest]) widest = i;
  }
  return crossings.length > 0 ? [(crossings[widest] + crossings[widest + 1]) / 2, n] : undefined;
}

/** Where an entity's label belongs. */
export function labelAnchor(tile: Tile, entity: number, bounds: Bounds): Coord {
  const first = tile.firstVertexOf(entity);
  const centre: Coord = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  switch (tile.arrays.kinds[entity]) {
    case KIND.polygon:
      return insidePolygon(tile, entity, centre[1]) ?? centre;
    case KIND.polyline: {
      const middle = (first + tile.firstVertexOf(entity + 1) - 2) >> 1;
      const [from, to] = [tile.coordAt(middle), tile.coordAt(middle + 1)];
      return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    }
    default:
      return centre;
  }
}
