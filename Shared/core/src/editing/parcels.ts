import { crossesItself, shapeArea, shapeBounds } from '../geometry';
import type { Parcel, ShapeOf } from '../model';
import { created, removed, updated, type Edit, type EditOf, type Unstamped } from './change';
import type { Feature } from './features';
import { editProblem } from './rules';

export type ParcelFacts = Pick<Parcel, 'parcelNumber' | 'registeredAreaM2'>;

export function measureParcel(
  polygon: ShapeOf<'polygon'>,
  metresPerUnit: number,
): Pick<Parcel, 'areaM2' | 'selfCrossing' | 'bounds'> {
  const selfCrossing = crossesItself(polygon);
  const areaM2 = selfCrossing ? undefined : (shapeArea(polygon) as number) * metresPerUnit ** 2;
  return { areaM2, selfCrossing, bounds: shapeBounds(polygon) };
}

function parcelOf(
  entity: Feature['entity'],
  { parcelNumber, registeredAreaM2 }: ParcelFacts,
  metresPerUnit: number,
): Unstamped<Parcel> {
  if (entity.type !== 'polygon') throw editProblem('parcelShape');
  const { id, projectId, attributes } = entity;
  return {
    id,
    projectId,
    parcelNumber,
    polygonEntityId: id,
    registeredAreaM2,
    attributes,
    metresPerUnit,
    deleted: false,
    ...measureParcel(entity, metresPerUnit),
  };
}

/** The parcel of a polygon that the same change adds. */
export const addParcel = (
  entity: Feature['entity'],
  facts: ParcelFacts,
  metresPerUnit: number,
): Edit => created('parcels', parcelOf(entity, facts, metresPerUnit));

// Restating the entity has its layer's lock checked and its label drawn again.
const restated = (entity: Feature['entity']): EditOf<'entities'> => updated('entities', entity, {});

/** Makes a stored polygon a parcel, together with any other edit of the polygon. */
export function setParcel(
  { entity, parcel, formerParcel }: Feature,
  facts: ParcelFacts,
  metresPerUnit: number,
  entityEdit = restated(entity),
): Edit[] {
  const after = parcelOf(entityEdit.after, facts, metresPerUnit);
  return [entityEdit, { table: 'parcels', before: parcel ?? formerParcel, after }];
}

/** Leaves a plain polygon. */
export const unsetParcel = ({ entity, parcel }: Feature, entityEdit = restated(entity)): Edit[] =>
  parcel ? [entityEdit, removed('parcels', parcel)] : [];
