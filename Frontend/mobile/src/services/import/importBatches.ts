import type { Converter } from '@cad-gis-field/core/crs';
import { addProject, idSequence, updated, type Edit } from '@cad-gis-field/core/editing';
import { emptyBounds } from '@cad-gis-field/core/geometry';
import type { Grid } from '@cad-gis-field/core/model';
import {
  importEdits,
  plainNumberOf,
  type ImportTotals,
  type ParcelPlan,
  type PreviewLayer,
} from '@cad-gis-field/formats/import';
import type { Pace } from '@cad-gis-field/formats/reader';
import { v4 as randomUuid } from 'uuid';
import { readLayers, readPoints, readRecord, type Database } from '../storage';

export interface ImportOrder {
  /** A project is made where none has this id. */
  projectId: string;
  name: string;
  grid: Grid;
  layers: PreviewLayer[];
  converter: Converter;
  parcels?: ParcelPlan;
  /** The highest plain number among the file's point IDs. */
  highestNumber: number;
}

/** One import as a single change. `totals` is complete once the batches have been taken. */
export async function importBatches(
  database: Database,
  { projectId, name, grid, layers, converter, parcels, highestNumber }: ImportOrder,
  pace: Pace,
): Promise<{ batches: AsyncIterable<Edit[]>; totals: ImportTotals }> {
  // The database cannot be read while the change is being stored.
  const project = await readRecord(database, 'projects', projectId);
  const hasPoints = layers.some((layer) => layer.pointCount > 0);
  const points = hasPoints ? await readPoints(database, projectId) : [];
  const destination = {
    projectId,
    layers: await readLayers(database, projectId),
    highestNumber: points.reduce(
      (highest, { pointId }) => Math.max(highest, plainNumberOf(pointId)),
      highestNumber,
    ),
    nextId: idSequence(randomUuid()),
    parcels: parcels && { ...parcels, metresPerUnit: grid.metresPerUnit },
  };
  const totals = { imported: 0, unconverted: 0, extent: emptyBounds() };

  async function* batches(): AsyncGenerator<Edit[]> {
    if (!project) {
      yield [addProject({ id: projectId, name, createdAt: new Date().toISOString() }, grid)];
    } else if (!project.shift && grid.shift) {
      yield [updated('projects', project, { shift: grid.shift })];
    }
    yield* importEdits(layers, converter, destination, totals, pace);
  }
  return { batches: batches(), totals };
}
