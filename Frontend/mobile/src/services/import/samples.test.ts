import { entityCount, planImport, readImport } from '@cad-gis-field/formats/import';
import { sourceOfBytes } from '@cad-gis-field/formats/reader';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { commitChange, Database, readProjectSummaries } from '../storage';
import { connectSqlite } from '../storage/testing/expoSqlite';
import { importBatches } from './importBatches';

vi.mock('expo-sqlite', () => import('../storage/testing/expoSqlite'));

const SAMPLES = join(import.meta.dirname, '../../../../../../shared/samples/drawings');
const unpaced = async () => {};

test.skipIf(!existsSync(SAMPLES)).each(['dxf', 'geojson', 'kml'])(
  'every real %s file is stored with the count that its preview gives',
  async (format) => {
    for (const name of readdirSync(join(SAMPLES, format))) {
      const bytes = new Uint8Array(readFileSync(join(SAMPLES, format, name)));
      const preview = await readImport({ name, ...sourceOfBytes(bytes) }, {}, unpaced);
      // One sample has features, but no geometry.
      if (name === 'null-values.geojson') continue;
      const plan = planImport(preview, { answers: { epsg: preview.epsg ?? 32633 } });
      const order = { ...plan, projectId: randomUUID(), name, highestNumber: 0 };
      const database = new Database(async () => connectSqlite());
      const { batches, totals } = await importBatches(database, order, unpaced);
      await commitChange(database, order.projectId, batches);

      const [stored] = await readProjectSummaries(database);
      expect
        .soft([stored.entityCount, totals.unconverted], name)
        .toEqual([entityCount(preview.layers), 0]);
    }
  },
);
