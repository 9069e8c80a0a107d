import { updated } from '@cad-gis-field/core/editing';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppProviders } from '@/AppProviders';
import { ActiveLayerPill } from '@/components/layers/ActiveLayerPill';
import { applyChange } from '@/store/changes';
import { selectActiveLayer, useProjectStore } from '@/store/projectStore';
import { press, type } from '@/testing/actions';
import { layerNames, openLayers, reopen } from '@/testing/layers';
import { box, storeLots } from '@/testing/parcelLots';
import { LayersSheet } from './LayersSheet';

async function renderSheet(layers) {
  await openLayers(layers);
  const calls = { onClose: jest.fn(), onZoomTo: jest.fn(), onSelect: jest.fn() };
  render(<LayersSheet {...calls} />, { wrapper: AppProviders });
  return calls;
}

test('a tap on a row makes its layer active, and the pill tells that it is locked', async () => {
  const { onClose } = await renderSheet({ Parcels: { lines: 2, locked: true } });
  await press('Draw on Parcels, 2 entities · locked');
  expect(onClose).toHaveBeenCalled();
  render(<ActiveLayerPill onPress={() => {}} />, { wrapper: AppProviders });
  await screen.findByRole('button', { name: 'Layers, drawing on Parcels, locked' });
});

test('a repeated name is refused with the reason, and a new layer is drawn on', async () => {
  await renderSheet({});
  await press('Add layer');
  await type('Layer name', ' drawing');
  await press('Add');
  await screen.findByText('"Drawing" is already used. Choose another name.');
  await type('Layer name', 'Kerbs');
  await press('Add');
  await screen.findByText('Drawing here · Empty');
  await waitFor(() => expect(selectActiveLayer(useProjectStore.getState()).name).toBe('Kerbs'));
});

test('layers are reordered without dragging', async () => {
  await renderSheet({ Parcels: {} });
  await press('Edit layers');
  await press('Move Parcels up');
  await waitFor(() => expect(layerNames()).toEqual(['Parcels', 'Drawing']));
});

test('an owner or a private field is not offered as a label', async () => {
  const attributes = { owner: 'Ada Quill', tenant: 'Bo Marsh', use: 'yard' };
  const { projectId } = await storeLots([{ number: '1', rings: [box(0, 0, 9, 9)], attributes }]);
  await reopen(projectId);
  const { project } = useProjectStore.getState();
  await applyChange(projectId, [updated('projects', project, { privateFields: ['tenant'] })]);
  render(<LayersSheet onClose={() => {}} />, { wrapper: AppProviders });
  await press('Colour and options of Drawing');
  await press('Points and labels');
  await screen.findByRole('radio', { name: 'use' });
  expect(screen.queryByRole('radio', { name: /owner|tenant/ })).toBeNull();
});

test("a layer's sheet offers its attributes as labels, and selects its contents", async () => {
  const { onSelect } = await renderSheet({ Water: { lines: 3 } });
  await press('Colour and options of Water');
  await press('Lines and fill');
  await screen.findByRole('radio', { name: 'Dashed' });
  await press('Points and labels');
  await screen.findByRole('radio', { name: 'material' });
  await press('Select all');
  await waitFor(() => expect(onSelect.mock.calls[0][0]).toHaveLength(3));
});
