import type { Converter } from '@cad-gis-field/core/crs';
import {
  distanceBetween,
  mapVertices,
  normaliseDegrees,
  toDegrees,
  toRadians,
} from '@cad-gis-field/core/geometry';
import type { Coord, Shape } from '@cad-gis-field/core/model';

/** What becomes of a length laid off from a position in a direction, in degrees from east. */
function convertVector(converter: Converter, from: Coord, length: number, direction: number) {
  if (!converter.reprojects) return { length: length * converter.lengthScale, direction };
  const angle = toRadians(direction);
  const start = converter.convert(from);
  const end = converter.convert([
    from[0] + length * Math.cos(angle),
    from[1] + length * Math.sin(angle),
  ]);
  return {
    length: distanceBetween(start, end),
    direction: normaliseDegrees(toDegrees(Math.atan2(end[1] - start[1], end[0] - start[0]))),
  };
}

/** Survey projections keep angles, so an arc keeps its bulge and a circle stays round. */
export function convertShape(shape: Shape, converter: Converter, keepHeights: boolean): Shape {
  const moved = mapVertices(shape, (vertex) =>
    converter.convert(keepHeights ? vertex : [vertex[0], vertex[1]]),
  );
  if (moved.type === 'circle' && shape.type === 'circle') {
    const { centre, radius } = shape.geometry;
    moved.geometry.radius = convertVector(converter, centre, radius, 0).length;
  } else if (moved.type === 'text' && shape.type === 'text') {
    const { position, height, rotation } = shape.geometry;
    const { length, direction } = convertVector(converter, position, height, rotation);
    Object.assign(moved.geometry, { height: length, rotation: direction });
  }
  return moved;
}
