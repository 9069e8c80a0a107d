import { createGrid } from '@cad-gis-field/core/crs';
import { planImport, readImport } from '@cad-gis-field/formats/import';
import { sourceOfBytes } from '@cad-gis-field/formats/reader';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { commitChange, readLayers, readPoints, readProjectSummaries, readRecord } from '../storage';
import { storedProject } from '../storage/testing/drawing';
import { importBatches } from './importBatches';
import { screenPace } from './pacing';

vi.mock('expo-sqlite', () => import('../storage/testing/expoSqlite'));

const unpaced = async () => {};

async function importList(database, projectId, grid, rows: string[], pace = unpaced) {
  const bytes = new TextEncoder().encode(['Name,Easting,Northing', ...rows].join('\n'));
  const preview = await readImport({ name: 'drawing.csv', ...sourceOfBytes(bytes) }, {}, unpaced);
  const plan = planImport(preview, { answers: {}, project: grid });
  const order = { ...plan, projectId, name: 'New', highestNumber: preview.highestNumber };
  const { batches } = await importBatches(database, order, pace);
  await commitChange(database, projectId, batches);
}

test("a merge joins the layer of that name, and numbers on from the project's points", async () => {
  const { database, projectId, commit, point } = await storedProject();
  await commit(point('40', [500000, 5000000]));
  const rows = ['3,500001.5,5000001.5', ',500002.5,5000002.5', '3,500003.5,5000003.5'];
  await importList(database, projectId, createGrid(32633), rows);

  expect((await readPoints(database, projectId)).map((p) => p.pointId)).toEqual([
    '40',
    '3',
    '41',
    '3',
  ]);
  expect((await readLayers(database, projectId)).map((layer) => layer.name)).toEqual(['Drawing']);
});

test('the first data gives a project its datum shift', async () => {
  const grid = createGrid(27700);
  const { database, projectId } = await storedProject(undefined, grid);
  await importList(database, projectId, grid, ['1,530000.5,180000.5']);
  expect((await readRecord(database, 'projects', projectId)).shift.name).toContain('OSGB36');
});

test('cancelling half-way leaves no project behind', async () => {
  const { database } = await storedProject();
  const rows = Array.from({ length: 3000 }, (_, i) => `${i},${500000.5 + i},5000000.5`);
  const controller = new AbortController();
  const pace = screenPace(controller.signal, () => {});
  const cancelHalfWay = (fraction) => {
    if (fraction >= 0.5) controller.abort();
    return pace(fraction);
  };

  const projectId = randomUUID();
  await expect(
    importList(database, projectId, createGrid(32633), rows, cancelHalfWay),
  ).rejects.toThrow('Cancelled');
  expect(await readProjectSummaries(database)).toMatchObject([{ project: { name: 'Lot A' } }]);
  expect(await readPoints(database, projectId)).toEqual([]);
});
