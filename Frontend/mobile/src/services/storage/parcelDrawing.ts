import type { Feature } from '@cad-gis-field/core/editing';
import type { Project } from '@cad-gis-field/core/model';
import type { Drawing } from '@cad-gis-field/core/parcels';
import type { Pace } from '@cad-gis-field/formats/reader';
import type { Database } from './database';
import { readFeatures } from './features';
import { readLayerEntityIds } from './layerContents';
import { readParcels } from './parcels';

const FEATURES_PER_READ = 500;

export interface ParcelLayers {
  boundaryIds: string[];
  /** Without one, outlines are numbered by their own attributes or by hand. */
  labelId?: string;
}

/** What "Make parcels" works from, read a page at a time. */
export async function readParcelDrawing(
  database: Database,
  { id: projectId, metresPerUnit }: Pick<Project, 'id' | 'metresPerUnit'>,
  { boundaryIds, labelId }: ParcelLayers,
  pace: Pace,
): Promise<Drawing> {
  const pages: string[][] = [];
  for (const layerId of new Set(boundaryIds.concat(labelId ?? []))) {
    pages.push(await readLayerEntityIds(database, layerId));
  }
  for await (const parcels of readParcels(database, projectId)) {
    pages.push(parcels.map(({ id }) => id));
    await pace(0);
  }

  const ids = [...new Set(pages.flat())];
  const features: Feature[] = [];
  for (let start = 0; start < ids.length; start += FEATURES_PER_READ) {
    await pace(start / ids.length);
    features.push(...(await readFeatures(database, ids.slice(start, start + FEATURES_PER_READ))));
  }
  const isBoundary = ({ entity }: Feature): boolean =>
    boundaryIds.includes(entity.layerId) && !('position' in entity.geometry);
  return {
    boundaries: features.filter(isBoundary),
    labels: features.filter(
      (feature) => feature.entity.layerId === labelId && !isBoundary(feature),
    ),
    parcels: features.filter((feature) => feature.parcel),
    metresPerUnit,
  };
}
