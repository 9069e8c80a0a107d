import { findCrs } from '@cad-gis-field/core/crs';
import type { Attributes, Coord, Shape } from '@cad-gis-field/core/model';
import { limitProblem, LIMITS, type ReadEntity, type Reading } from '../reader';
import { PointFields } from './properties';

const WGS84 = 4326;

function firstVertexOf(shape: Shape): Coord | undefined {
  if (shape.type === 'point') return shape.geometry.position;
  if (shape.type === 'polyline') return shape.geometry.vertices[0];
  return shape.type === 'polygon' ? shape.geometry.parts[0][0].vertices[0] : undefined;
}

/** Makes the entities of a file's features, and sees whether they can be in degrees. */
export class FeatureCollector {
  private readonly pointFields = new PointFields();
  private count = 0;
  private beyondDegrees = 0;

  entitiesOf(shapes: Shape[], attributes: Attributes): ReadEntity[] {
    this.count += shapes.length;
    if (this.count > LIMITS.entities) throw limitProblem('entities');
    let point: ReadEntity['point'];
    return shapes.map((shape) => {
      const [e, n] = firstVertexOf(shape) ?? [0, 0];
      if (Math.abs(e) > 360 || Math.abs(n) > 90.000001) this.beyondDegrees++;
      const entity: ReadEntity = shape;
      entity.attributes = attributes;
      if (shape.type === 'point') entity.point = point ??= this.pointFields.of(attributes);
      return entity;
    });
  }

  /**
   * Both formats default to WGS 84, yet grid coordinates are often saved in them as they are.
   * Such a file states nothing. `null` is a stated system that has no EPSG code.
   */
  system(stated: number | null = WGS84): Pick<Reading, 'epsg' | 'geographic'> {
    const mostlyDegrees = this.beyondDegrees * 2 <= this.count;
    const kind = stated === null ? undefined : findCrs(stated)?.kind;
    if (kind === undefined) return { epsg: stated, geographic: mostlyDegrees };
    if (kind !== 'geographic') return { epsg: stated, geographic: false };
    return { epsg: this.beyondDegrees === 0 ? stated : null, geographic: mostlyDegrees };
  }
}
