import { planImport, readImport } from '@cad-gis-field/formats/import';
import { sourceOfBytes } from '@cad-gis-field/formats/reader';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { findParcelOutlines } from '@/store/parcelMaking';
import { parcelsInStore } from '@/testing/parcelDrawing';
import { commitChange, localDatabase, readLayers } from '../storage';
import { importBatches } from './importBatches';

vi.mock('expo-sqlite', () => import('../storage/testing/expoSqlite'));

const SAMPLES = join(import.meta.dirname, '../../../../../../shared/samples/drawings');
const unpaced = async () => {};

async function importSample(name, answers = {}) {
  const bytes = new Uint8Array(readFileSync(join(SAMPLES, name)));
  const plan = planImport(await readImport({ name, ...sourceOfBytes(bytes) }, answers, unpaced), {
    answers,
  });
  const order = { ...plan, projectId: randomUUID(), name, highestNumber: 0 };
  await commitChange(
    localDatabase,
    order.projectId,
    (await importBatches(localDatabase, order, unpaced)).batches,
  );
  const samples = JSON.parse(readFileSync(join(SAMPLES, 'expected.json'), 'utf8'));
  return { ...samples.find(({ file }) => file === name), plan, projectId: order.projectId };
}

describe.skipIf(!existsSync(SAMPLES))('real parcels', () => {
  test.each(['paris18', 'epinay'])('%s is stored with its numbers and both areas', async (town) => {
    const { plan, projectId, hints, oracle } = await importSample(
      `geojson/fr-${town}-parcels.json`,
    );
    expect(plan.asks).toEqual(['parcels']);
    expect(plan.parcels.fields).toEqual({
      number: [hints.parcel_attribute],
      area: hints.stated_area,
      areaUnit: 'm2',
    });
    const parcels = await parcelsInStore(projectId);
    expect(parcels).toHaveLength(oracle.parcels.count);
    expect(parcels.filter((parcel) => parcel.selfCrossing)).toEqual([]);
    for (const { number, area_m2, stated_area } of oracle.parcels.samples) {
      const { areaM2, registeredAreaM2 } = parcels.find((parcel) => parcel.parcelNumber === number);
      // The oracle's area is geodesic, and ours is on the grid.
      expect(Math.abs(areaM2 / area_m2 - 1)).toBeLessThan(0.002);
      expect(registeredAreaM2).toBe(stated_area);
    }
  });

  test("Budapest's closed outlines take the numbers written in them", async () => {
    const answers = { epsg: 23700, units: 'm', encoding: 'windows-1252' };
    const { projectId, hints, oracle } = await importSample('dxf/hu-budapest-parcels.dxf', answers);
    const layers = await readLayers(localDatabase, projectId);
    const idOf = (name) => layers.find((layer) => layer.name === name).id;
    const chosen = { boundaryIds: [idOf(hints.parcel_layer)], labelId: idOf(hints.label_layer) };
    const { numbered, unsettled } = await findParcelOutlines(
      { id: projectId, metresPerUnit: 1 },
      chosen,
      unpaced,
    );
    expect(numbered.length + unsettled.length).toBe(oracle.labelled_outlines.closed);
    for (const { number, area } of oracle.labelled_outlines.samples) {
      const found = numbered.filter(({ numbers }) => numbers[0] === number);
      expect(found.map((outline) => outline.area)).toContainEqual(expect.closeTo(area, 2));
    }
  });
});
