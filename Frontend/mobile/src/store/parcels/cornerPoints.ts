import { cornersOf, pointsAt, type Corner } from '@cad-gis-field/core/boundary';
import {
  addPoint,
  changeFeature,
  pointIdAfter,
  type Change,
  type Feature,
} from '@cad-gis-field/core/editing';
import { distanceBetween, shapeBounds, verticesOf } from '@cad-gis-field/core/geometry';
import type { Coord, Project } from '@cad-gis-field/core/model';
import { i18n } from '@/i18n';
import { CORNER_LAYER, localDatabase, readFeatures, readNextPoint } from '@/services/storage';
import { readLayerEntityIds } from '@/services/storage/layerContents';
import { colors } from '@/theme';
import { commit, layerForPurpose, newId } from '../changes';
import { refreshTiles } from '../projectStore';
import { grown, parcelsAround, tilesOver } from './parcelPlaces';

/** A point list rounds to the millimetre. A point further off must not be staked for the corner. */
const SAME_POINT_M = 0.001;

export interface MarkedCorner extends Corner {
  /** The record id and the ID of the design point that stands on the corner. */
  recordId?: string;
  pointId?: string;
}

export async function readCorners(project: Project, { entity }: Feature): Promise<MarkedCorner[]> {
  if (entity.type !== 'polygon') return [];
  const radius = SAME_POINT_M / project.metresPerUnit;
  const tiles = await tilesOver(grown(shapeBounds(entity), radius));
  const corners = cornersOf(entity);
  const candidates = corners.map(({ at }) => pointsAt(tiles, at, radius));
  const features = await readFeatures(localDatabase, candidates.flat());
  const pointIds = new Map(features.map(({ entity, point }) => [entity.id, point?.pointId]));
  return corners.map((corner, index) => {
    const [recordId] = candidates[index];
    return { ...corner, recordId, pointId: pointIds.get(recordId) };
  });
}

function cornerName({ parcel }: Feature, number: number): string {
  const values = { number, parcel: parcel?.parcelNumber ?? '' };
  return i18n.t(parcel ? 'parcelPanel.cornerOf' : 'parcelPanel.corner', values);
}

/** Which corner a description says its point is. Undefined for one that the user wrote. */
function cornerNamedIn(description: string): { parcel: string; number: string } | undefined {
  const number = /\d+$/.exec(description)?.[0];
  if (!number) return undefined;
  const ending = (['formerCornerOf', 'cornerOf'] as const)
    .map((key): string => i18n.t(`parcelPanel.${key}`, { number, parcel: '' }))
    .find((one) => description.endsWith(one));
  return ending ? { parcel: description.slice(0, -ending.length), number } : undefined;
}

/**
 * Has the points made earlier say what they are now. One shared with a neighbour takes this
 * polygon's corner number, and one that an edit left behind must not pass for a corner.
 */
async function renameEarlier(
  project: Project,
  feature: Feature,
  corners: MarkedCorner[],
  layerId: string,
): Promise<Change> {
  const own = feature.parcel?.parcelNumber;
  if (own === undefined) return [];
  const numbers = new Map(corners.map(({ recordId, number }) => [recordId, number]));
  const ids = await readLayerEntityIds(localDatabase, layerId);
  const edits: Change = [];
  for (const earlier of await readFeatures(localDatabase, ids)) {
    const { point } = earlier;
    const named = point && cornerNamedIn(point.description);
    if (!point || !named) continue;
    const rename = (description: string): void =>
      void edits.push(...changeFeature(earlier, { point: { description } }));
    const number = numbers.get(point.id);
    if (number) rename(cornerName(feature, number));
    else if (named.parcel === own && !(await isCornerOf(project, own, [point.e, point.n]))) {
      rename(i18n.t('parcelPanel.formerCornerOf', named));
    }
  }
  return edits;
}

/** Of any parcel with that number, since numbers repeat. */
async function isCornerOf(project: Project, parcelNumber: string, at: Coord): Promise<boolean> {
  const radius = SAME_POINT_M / project.metresPerUnit;
  return (await parcelsAround(at, radius)).some(
    ({ feature: { entity, parcel } }) =>
      parcel.parcelNumber === parcelNumber &&
      verticesOf(entity).some((vertex) => distanceBetween(vertex, at) <= radius),
  );
}

/**
 * The record ids of a point on each corner, by corner number less one. Missing points are made,
 * in one step of Undo and on a layer of their own, so the polygon's layer may be locked.
 */
export async function ensureCornerPoints(project: Project, feature: Feature): Promise<string[]> {
  // Points are found through the tiles, which may still be being packed after an import.
  await refreshTiles();
  const corners = await readCorners(project, feature);
  const projectId = project.id;
  const { layerId, edits } = await layerForPurpose(projectId, CORNER_LAYER, {
    name: i18n.t('parcelPanel.cornerLayer'),
    color: colors.target,
  });
  let { pointId } = await readNextPoint(localDatabase, projectId);
  const points = await renameEarlier(project, feature, corners, layerId);
  const ids = corners.map(({ recordId, at, number }) => {
    if (recordId) return recordId;
    const id = newId();
    const description = cornerName(feature, number);
    const facts = { pointId, code: '', description, source: 'drawn' } as const;
    points.push(...addPoint({ id, projectId, layerId }, at, facts));
    pointId = pointIdAfter(pointId);
    return id;
  });
  if (points.length > 0) await commit(projectId, [...edits, ...points]);
  return ids;
}
