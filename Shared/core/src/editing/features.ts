import type { Attributes, Coord, Entity, EntityStyle, Parcel, PointRecord, Shape } from '../model';
import {
  created,
  removed,
  sameContent,
  updated,
  type Edit,
  type EditOf,
  type Unstamped,
} from './change';
import { measureParcel, type ParcelFacts } from './parcels';
import { editProblem } from './rules';

/** An entity and, for a point or a parcel, the record that changes together with it. */
export interface Feature {
  entity: Unstamped<Entity>;
  point?: Unstamped<PointRecord>;
  parcel?: Unstamped<Parcel>;
  /** The tombstone of a parcel that this polygon once was. */
  formerParcel?: Unstamped<Parcel>;
}

export interface Placement {
  id: string;
  projectId: string;
  layerId: string;
  style?: EntityStyle;
  attributes?: Attributes;
}

export type PointFacts = Pick<
  PointRecord,
  'pointId' | 'code' | 'description' | 'source' | 'heightSystem' | 'observation'
>;

/** Only the fields of the shape, whatever else the object carries. */
export function shapeOf(shape: Shape): Shape {
  if (shape.type === 'text') return { type: 'text', geometry: shape.geometry, text: shape.text };
  if (shape.type === 'symbol') {
    return { type: 'symbol', geometry: shape.geometry, symbolId: shape.symbolId };
  }
  return { type: shape.type, geometry: shape.geometry } as Shape;
}

/** Adds any shape but a point, which needs `addPoint`. */
export function addShape(placement: Placement, shape: Shape): EditOf<'entities'> {
  const { id, projectId, layerId, style = {}, attributes = {} } = placement;
  const entity = { id, projectId, layerId, style, attributes, deleted: false };
  return created('entities', Object.assign(entity, shapeOf(shape)));
}

export function addPoint(placement: Placement, position: Coord, facts: PointFacts): Edit[] {
  const { id, projectId } = placement;
  const [e, n, h] = position;
  const heightSystem = h === undefined ? undefined : (facts.heightSystem ?? 'unstated');
  return [
    addShape(placement, { type: 'point', geometry: { position } }),
    created('points', { ...facts, id, projectId, e, n, h, heightSystem, deleted: false }),
  ];
}

export interface FeaturePatch extends Partial<Pick<Entity, 'layerId' | 'style' | 'attributes'>> {
  shape?: Shape;
  point?: Partial<Pick<PointRecord, 'pointId' | 'code' | 'description'>>;
  parcel?: Partial<ParcelFacts>;
}

function pointAt(point: Unstamped<PointRecord>, [e, n, h]: Coord): Partial<PointRecord> {
  if (e === point.e && n === point.n && h === point.h) return {};
  const keptSystem = h === point.h ? point.heightSystem : 'unstated';
  // Coordinates changed by hand are no longer the measured ones.
  const source = point.source === 'measured' ? 'drawn' : point.source;
  return { e, n, h, source, heightSystem: h === undefined ? undefined : keptSystem };
}

/** The edits that apply a patch; none where it changes nothing. */
export function changeFeature({ entity, point, parcel }: Feature, patch: FeaturePatch): Edit[] {
  const { shape, point: facts, parcel: parcelFacts, ...fields } = patch;
  const entityEdit = updated('entities', entity, { ...fields, ...(shape && shapeOf(shape)) });
  const edits: Edit[] = [entityEdit];
  if (point && entityEdit.after.type === 'point') {
    const moved = pointAt(point, entityEdit.after.geometry.position);
    edits.push(updated('points', point, { ...facts, ...moved }));
  }
  if (parcel) {
    const { after } = entityEdit;
    if (after.type !== 'polygon') throw editProblem('parcelShape');
    const measures = shape && measureParcel(after, parcel.metresPerUnit);
    edits.push(
      updated('parcels', parcel, { ...parcelFacts, ...measures, attributes: after.attributes }),
    );
  }
  return edits.every((edit) => sameContent(edit.before, edit.after)) ? [] : edits;
}

export function removeFeature({ entity, point, parcel }: Feature): Edit[] {
  const edits: Edit[] = [removed('entities', entity)];
  if (point) edits.push(removed('points', point));
  if (parcel) edits.push(removed('parcels', parcel));
  return edits;
}
