import { changeFeature } from '@cad-gis-field/core/editing';
import { expect, test } from 'vitest';
import { commitChange } from './commit';
import { readPoints } from './points';
import { storedProject } from './testing/drawing';
import { connectSqlite } from './testing/expoSqlite';

/** As on a device, a statement runs some time after it is asked for. */
function delayedSqlite() {
  const sql = connectSqlite();
  const pause = () => new Promise((resume) => setTimeout(resume, 5));
  async function prepareAsync(source) {
    const statement = await sql.prepareAsync(source);
    const executeAsync = (params) => pause().then(() => statement.executeAsync(params));
    return { ...statement, executeAsync };
  }
  return { ...sql, pause, prepareAsync };
}

const manyPoints = (point) =>
  Array.from({ length: 5000 }, (_, index) => point(`${index}`, [index, 1])).flat();

test('a cancel while records are being written leaves none of them', async () => {
  const { sql, database, projectId, point } = await storedProject(delayedSqlite());
  function* cancelled() {
    yield manyPoints(point);
    throw new Error('cancelled');
  }
  await expect(commitChange(database, projectId, cancelled())).rejects.toThrow(/^cancelled$/);
  await sql.pause();
  expect(sql.native.prepare('SELECT count(*) FROM entities').pluck().get()).toBe(0);
});

test('a new record whose id is taken refuses the whole change, wherever it comes', async () => {
  const { database, projectId, commit, point } = await storedProject(delayedSqlite());
  const [first, other] = [point('first', [1, 1]), point('other', [2, 2])];
  await commit(first);
  const many = manyPoints(point);
  for (const batches of [[first], [first, many], [many, first], [other, other]]) {
    await expect(commitChange(database, projectId, batches)).rejects.toThrow('changed since');
  }
  expect(await readPoints(database, projectId)).toMatchObject([{ pointId: 'first' }]);
});

test('a later part of a change may edit what an earlier part added', async () => {
  const { database, projectId, point } = await storedProject(delayedSqlite());
  const added = point('1', [1, 1]);
  const feature = { entity: added[0].after, point: added[1].after };
  await commitChange(database, projectId, [
    added,
    changeFeature(feature, { point: { code: 'IP' } }),
  ]);
  expect(await readPoints(database, projectId)).toMatchObject([{ pointId: '1', code: 'IP' }]);
});
