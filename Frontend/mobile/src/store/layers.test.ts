import { addPoint, changeFeature, removeFeature } from '@cad-gis-field/core/editing';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { localDatabase, readFeatures, readLayers, readPoints } from '@/services/storage';
import {
  readAttributeNames,
  readEntityCounts,
  readLayerEntityIds,
} from '@/services/storage/layerContents';
import { layerNamed, layerNames, openLayers, reopen } from '@/testing/layers';
import { commit, commitBatches, layerForPurpose, newId } from './changes';
import { useDialogStore } from './dialogStore';
import {
  activateLayer,
  ensureDrawable,
  hideLayer,
  isolateLayer,
  offerUnlock,
  restoreVisibility,
  setLayerLocked,
} from './layerActions';
import { changeLayer, createLayer, restyleLayer, shiftLayer } from './layerEdits';
import { askAboutContents, deleteLayer, mergeLayer, removeEmptyLayers } from './layerRemoval';
import { isLayerVisible, selectActiveLayer, useProjectStore } from './projectStore';
import { dismissToast, useToastStore } from './toastStore';
import { redo, undo } from './undo';
import { saveVisibilitySet, showVisibilitySet } from './visibilitySets';

vi.mock('expo-sqlite', () => import('@/services/storage/testing/expoSqlite'));

const { getState } = useProjectStore;
const idOf = (name) => layerNamed(name).id;
const activeName = () => selectActiveLayer(getState()).name;
const shownNames = () =>
  layerNames().filter((name) => isLayerVisible(layerNamed(name), getState().personal));
const toast = () => useToastStore.getState().toast;
const countOf = async (name) => (await readEntityCounts(localDatabase, projectId)).get(idOf(name));
const query = (text) => localDatabase.read((sql) => sql.getAllAsync(text, []));
/** The open project's entities and points as stored, without their stamps. */
const records = () =>
  query(
    ['entities', 'points']
      .map(
        (table) => `SELECT json_remove(data, '$.updatedAt') FROM ${table}
          WHERE project_id = '${getState().project.id}'`,
      )
      .join(' UNION ALL '),
  );
const featuresOn = async (name) =>
  readFeatures(localDatabase, await readLayerEntityIds(localDatabase, idOf(name)));

/** Answers the next question with a choice, or cancels it, and gives the question. */
async function answer(label?: string) {
  const question = await vi.waitUntil(() => useDialogStore.getState().questions[0], 10_000);
  question.answer(label && question.choices.findIndex((choice) => choice.label === label));
  return question;
}

const pointOn = (projectId, layerId) =>
  addPoint({ id: newId(), projectId, layerId }, [1, 2], {
    pointId: 'N1',
    code: '',
    description: '',
    source: 'drawn',
  });

let projectId: string;
beforeEach(async () => {
  dismissToast();
  projectId = await openLayers({ Marks: { points: 3 }, Water: { lines: 2 } });
});

describe('visibility', () => {
  test('is personal, and survives a restart with its sets and isolation', async () => {
    await hideLayer(idOf('Water'));
    await saveVisibilitySet('__proto__');
    await isolateLayer(idOf('Water'));
    await isolateLayer(idOf('Marks'));
    await reopen(projectId);
    expect(shownNames()).toEqual(['Marks']);
    await restoreVisibility();
    expect(shownNames()).toEqual(['Drawing', 'Marks']);

    await isolateLayer(idOf('Water'));
    await showVisibilitySet(getState().personal.visibilitySets[0]);
    await reopen(projectId);
    expect(shownNames()).toEqual(['Drawing', 'Marks']);
    expect((await readLayers(localDatabase, projectId)).every((one) => one.visible)).toBe(true);
  });

  test('hiding, recolouring, restyling and reordering write no entity and no tile', async () => {
    const written = async () => (await query('SELECT count(*) AS n FROM temp.written'))[0].n;
    await localDatabase.read((sql) =>
      sql.execAsync(`CREATE TEMP TABLE written (id);
        CREATE TEMP TRIGGER a AFTER UPDATE ON entities BEGIN INSERT INTO written VALUES (1); END;
        CREATE TEMP TRIGGER b AFTER UPDATE ON tiles BEGIN INSERT INTO written VALUES (1); END;`),
    );
    const id = idOf('Water');
    // Not awaited one by one: quick taps must build on each other.
    await Promise.all([
      hideLayer(id),
      changeLayer(id, { color: '#dc2626' }),
      restyleLayer(id, { lineType: 'dashed' }),
      restyleLayer(id, { lineWidth: 3 }),
      shiftLayer(id, -1),
      shiftLayer(id, -1),
    ]);
    await reopen(projectId);
    expect(getState().layers[0]).toMatchObject({
      id,
      color: '#dc2626',
      style: { lineType: 'dashed', lineWidth: 3 },
    });
    expect(await written()).toBe(0);

    await deleteLayer(layerNamed('Water'));
    expect(await written()).toBeGreaterThan(0);
    await localDatabase.read((sql) => sql.execAsync('DROP TRIGGER a; DROP TRIGGER b'));
  });
});

describe('the active layer', () => {
  test.each([
    ['hidden', () => hideLayer(idOf('Drawing'))],
    ['locked', () => setLayerLocked(idOf('Drawing'), true)],
    ['moved down', () => shiftLayer(idOf('Drawing'), 2)],
    [
      'topped by the layer for measured points',
      async () => {
        const { edits } = await layerForPurpose(projectId, 'measured', { name: 'Measured' });
        await commit(projectId, edits);
      },
    ],
  ])('stays the same when %s', async (_, change) => {
    await change();
    await reopen(projectId);
    expect(activeName()).toBe('Drawing');
  });

  test('takes no drawing while hidden and locked, until the offered fix is accepted', async () => {
    await hideLayer(idOf('Marks'));
    await setLayerLocked(idOf('Marks'), true);
    const [refused, question] = await Promise.all([ensureDrawable(idOf('Marks')), answer()]);
    expect([refused, question.title]).toEqual([false, '"Marks" is hidden and locked']);

    const [fixed] = await Promise.all([ensureDrawable(idOf('Marks')), answer('Show and unlock')]);
    expect([fixed, layerNamed('Marks').locked]).toEqual([true, false]);
    expect(shownNames()).toContain('Marks');
  });
});

describe('deleting and merging', () => {
  test('a layer of many pages goes in one step, and comes back digit for digit', async () => {
    projectId = await openLayers({ Town: { lines: 5200, points: 300 } });
    expect(await readAttributeNames(localDatabase, idOf('Town'))).toEqual(['depth', 'material']);
    const before = await records();
    const [, question] = await Promise.all([askAboutContents(layerNamed('Town')), answer()]);
    expect(question.message).toBe('It holds 5,500 entities.');

    await deleteLayer(layerNamed('Town'));
    expect(toast().message).toBe('Deleted "Town" and 5,500 entities.');
    expect(await readPoints(localDatabase, projectId)).toEqual([]);
    await undo();
    expect(await records()).toEqual(before);
    expect(await countOf('Town')).toBe(5500);

    await redo();
    expect(layerNames()).toEqual(['Drawing']);
    await undo();
    expect(await records()).toEqual(before);
  });

  test('undo brings back only what went with the layer', async () => {
    const [gone] = await featuresOn('Marks');
    await commit(projectId, removeFeature(gone));
    await deleteLayer(layerNamed('Marks'));
    await undo();
    expect(await countOf('Marks')).toBe(2);
  });

  test('a merge hands over the entities and the drawing, and undo parts them again', async () => {
    const before = await records();
    await activateLayer(idOf('Marks'));
    await mergeLayer(layerNamed('Marks'), layerNamed('Water'));
    expect([layerNames(), await countOf('Water'), activeName()]).toEqual([
      ['Drawing', 'Water'],
      5,
      'Water',
    ]);
    await undo();
    expect(await records()).toEqual(before);
  });

  test("the toast's Undo is withdrawn once it would take back something else", async () => {
    await deleteLayer(layerNamed('Water'));
    expect(toast().action.label).toBe('Undo');
    await createLayer('Kerbs', '#dc2626');
    expect(toast()).toBeUndefined();
  });

  test('an added layer is undone and redone', async () => {
    await createLayer('Kerbs', '#dc2626');
    await undo();
    await redo();
    expect(layerNames()).toContain('Kerbs');
  });

  test('one layer always remains', async () => {
    await openLayers({ A: {}, B: {} });
    const [, question] = await Promise.all([removeEmptyLayers(), answer('Remove')]);
    expect([question.title, question.message]).toEqual(['Remove 2 empty layers?', 'A, B']);
    expect(await deleteLayer(layerNamed('Drawing'))).toBe(false);
    expect(toast().message).toBe('A project needs at least one layer.');
    expect(layerNames()).toEqual(['Drawing']);
  });
});

describe('a lock holds', () => {
  beforeEach(async () => void (await setLayerLocked(idOf('Marks'), true)));

  const edit = async (name, change) => commit(projectId, change((await featuresOn(name))[0]));
  test.each([
    ['drawing', () => commit(projectId, pointOn(projectId, idOf('Marks')))],
    ['the table', () => edit('Marks', (one) => changeFeature(one, { point: { code: 'X' } }))],
    ['deleting', () => edit('Marks', removeFeature)],
    ['sending off', () => edit('Marks', (one) => changeFeature(one, { layerId: idOf('Water') }))],
    ['sending in', () => edit('Water', (one) => changeFeature(one, { layerId: idOf('Marks') }))],
    [
      'an import',
      () =>
        commitBatches(
          projectId,
          ['Water', 'Marks'].map((to) => pointOn(projectId, idOf(to))),
        ),
    ],
  ])('against %s, until it is lifted', async (_, route) => {
    const before = await records();
    const error = await route().catch((refusal) => refusal);
    expect(error.message).toContain('"Marks" is locked');
    expect(await records()).toEqual(before);

    await Promise.all([offerUnlock(error), answer('Unlock layer')]);
    await route();
    expect(await records()).not.toEqual(before);
  });

  test.each([
    ['deleting the layer', () => deleteLayer(layerNamed('Marks'))],
    ['merging it', () => mergeLayer(layerNamed('Marks'), layerNamed('Water'))],
    ['merging into it', () => mergeLayer(layerNamed('Water'), layerNamed('Marks'))],
  ])('against %s, until it is lifted', async (_, route) => {
    const before = await records();
    const [done, question] = await Promise.all([route(), answer()]);
    expect([done, question.title]).toEqual([false, '"Marks" is locked']);
    expect([await records(), layerNames()]).toEqual([before, ['Drawing', 'Marks', 'Water']]);

    await Promise.all([route(), answer('Unlock layer')]);
    expect(layerNames()).toHaveLength(2);
  });

  test('against undo, which never lifts it', async () => {
    await commit(projectId, pointOn(projectId, idOf('Water')));
    await changeLayer(idOf('Water'), { color: '#dc2626' });
    await setLayerLocked(idOf('Water'), true);
    await undo();
    expect(layerNamed('Water')).toMatchObject({ color: '#2563eb', locked: true });
    await expect(undo()).rejects.toThrow('"Water" is locked');
    expect(await countOf('Water')).toBe(3);

    await setLayerLocked(idOf('Water'), false);
    await undo();
    expect(await countOf('Water')).toBe(2);
  });
});
