import { changeFeature, editProblem, updated, type Edit, type Feature } from '../editing';
import type { Layer } from '../model';

/** Where entities are: on a layer, or deleted from it. */
export interface Whereabouts {
  layerId: string;
  deleted: boolean;
}

/**
 * The edits that take a feature along when its layer is deleted or merged, and back on undo. It
 * is refused where the feature is not where it was left.
 */
export function transferFeature(feature: Feature, from: Whereabouts, to: Whereabouts): Edit[] {
  const { entity, point, parcel, formerParcel } = feature;
  if (entity.layerId !== from.layerId || entity.deleted !== from.deleted) {
    throw editProblem('stale');
  }
  if (from.deleted === to.deleted) return changeFeature(feature, { layerId: to.layerId });
  const { deleted } = to;
  const edits: Edit[] = [updated('entities', entity, to)];
  if (point) edits.push(updated('points', point, { deleted }));
  // A polygon that had stopped being a parcel comes back as a plain polygon.
  const carried = formerParcel?.deletedWithLayer ? formerParcel : parcel;
  if (carried)
    edits.push(updated('parcels', carried, { deleted, deletedWithLayer: deleted || undefined }));
  return edits;
}

/** The layers that hold nothing and can go: neither locked nor the one being drawn on. */
export const removableEmptyLayers = (
  layers: Layer[],
  entityCounts: ReadonlyMap<string, number>,
  activeLayerId: string,
): Layer[] =>
  layers.filter(({ id, locked }) => !entityCounts.get(id) && !locked && id !== activeLayerId);
