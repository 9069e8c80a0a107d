import { changeFeature } from '@cad-gis-field/core/editing';
import { mapVertices } from '@cad-gis-field/core/geometry';
import { expect, test, vi } from 'vitest';
import { localDatabase, readFeatures, readNextPoint, readPoints } from '@/services/storage';
import { box, storeLots } from '@/testing/parcelLots';
import { commit } from '../changes';
import { openProject, useProjectStore } from '../projectStore';
import { ensureCornerPoints } from './cornerPoints';

vi.mock('expo-sqlite', () => import('@/services/storage/testing/expoSqlite'));

async function openLots(lots, points = []) {
  const { projectId, ids } = await storeLots(
    lots.map(([number, e]) => ({ number, rings: [box(e, 0, 40, 25)] })),
    points,
  );
  await openProject(projectId);
  const read = async (id) => (await readFeatures(localDatabase, [id]))[0];
  return {
    projectId,
    async stake(lot) {
      const round = await ensureCornerPoints(
        useProjectStore.getState().project,
        await read(ids[lot]),
      );
      return (await readFeatures(localDatabase, round)).map(({ point }) => point);
    },
    edit: async (id, patch) => commit(projectId, changeFeature(await read(id), patch)),
    async moveThirdCorner(to) {
      const feature = await read(ids[0]);
      const third = feature.entity.geometry.parts[0][0].vertices[2];
      const shape = mapVertices(feature.entity, (at) => (at === third ? to : at));
      await commit(projectId, changeFeature(feature, { shape }));
    },
    describedAt: async (e, n) =>
      (await readPoints(localDatabase, projectId)).find((one) => one.e === e && one.n === n)
        .description,
  };
}

test('an edited parcel is staked at its true corner, and the old point says what it is', async () => {
  const { stake, moveThirdCorner, describedAt } = await openLots([
    ['104/7', 0],
    ['104/7', 500],
  ]);
  await stake(1);
  await stake(0);
  await moveThirdCorner([40.01, 25]);
  expect((await stake(0))[2]).toMatchObject({ e: 40.01, n: 25, description: '104/7, corner 3' });
  expect(await describedAt(40, 25)).toBe('104/7, former corner 3');
  expect(await describedAt(540, 25)).toBe('104/7, corner 3');

  await moveThirdCorner([40, 25]);
  expect((await stake(0))[2]).toMatchObject({ e: 40, description: '104/7, corner 3' });
  expect(await describedAt(40.01, 25)).toBe('104/7, former corner 3');
});

test('a shared corner is named for the parcel being staked, unless the user has described it', async () => {
  const { stake, edit } = await openLots([
    ['104/7', 0],
    ['104/8', 40],
  ]);
  const first = await stake(0);
  await edit(first[2].id, { point: { description: 'Old stone 12' } });
  const second = await stake(1);
  expect(second[0]).toMatchObject({ id: first[1].id, description: '104/8, corner 1' });
  expect(second[3]).toMatchObject({ id: first[2].id, description: 'Old stone 12' });
});

test('the next point keeps the code that was in use before corners were made', async () => {
  const fence = { pointId: 'F12', at: [9, 9], code: 'FENCE', source: 'drawn' };
  const { projectId, stake } = await openLots([['104/7', 0]], [fence]);
  await stake(0);
  expect(await readNextPoint(localDatabase, projectId)).toEqual({ pointId: 'F17', code: 'FENCE' });
});
