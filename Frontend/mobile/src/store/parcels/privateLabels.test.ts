import { updated } from '@cad-gis-field/core/editing';
import { expect, test, vi } from 'vitest';
import { reopen } from '@/testing/layers';
import { box, storeLots } from '@/testing/parcelLots';
import { applyChange } from '../changes';
import { restyleLayer } from '../layerEdits';
import { useProjectStore } from '../projectStore';
import { undo } from '../undo';
import { tilesOver } from './parcelPlaces';

vi.mock('expo-sqlite', () => import('@/services/storage/testing/expoSqlite'));

async function openLot() {
  const attributes = { tenant: 'Bo Marsh', use: 'yard' };
  const lots = await storeLots([{ number: '1', rings: [box(0, 0, 9, 9)], attributes }]);
  await reopen(lots.projectId);
  return (labelAttribute) => restyleLayer(lots.layerId, { label: 'attribute', labelAttribute });
}

function markTenant() {
  const { project } = useProjectStore.getState();
  return applyChange(project.id, [updated('projects', project, { privateFields: ['tenant'] })]);
}

const drawnLabel = async () => (await tilesOver([0, 0, 9, 9]))[0].detailsOf(0).attribute;

test('a label is no longer drawn once its field is marked private', async () => {
  const labelBy = await openLot();
  await labelBy('tenant');
  expect(await drawnLabel()).toBe('Bo Marsh');
  await markTenant();
  expect(await drawnLabel()).toBeUndefined();
});

test('Undo does not bring a private label back', async () => {
  const labelBy = await openLot();
  await labelBy('tenant');
  await labelBy('use');
  await markTenant();
  expect(await drawnLabel()).toBe('yard');
  await undo();
  expect(await drawnLabel()).toBeUndefined();
});
