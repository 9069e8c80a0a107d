import { editProblem, removed } from '@cad-gis-field/core/editing';
import { removableEmptyLayers } from '@cad-gis-field/core/layers';
import type { Layer } from '@cad-gis-field/core/model';
import { i18n } from '@/i18n';
import { localDatabase } from '@/services/storage';
import { readEntityCounts, readLayerEntityIds } from '@/services/storage/layerContents';
import { choose, confirm } from './dialogStore';
import { activateLayer, attempt, editLayers, layerById, pastLocks } from './layerActions';
import { attachTransfer } from './layerTransfers';
import { selectActiveLayer, useProjectStore } from './projectStore';
import { showToast } from './toastStore';
import { offerUndo } from './undo';

const { getState } = useProjectStore;
const NAMES_LISTED = 5;

async function removeLayer(layerId: string, heirId?: string): Promise<number> {
  const ids = await readLayerEntityIds(localDatabase, layerId);
  await editLayers(() => {
    const edit = removed('layers', layerById(layerId));
    attachTransfer(edit.after, {
      ids,
      from: { layerId, deleted: false },
      to: { layerId: heirId ?? layerId, deleted: heirId === undefined },
    });
    return [edit];
  });
  return ids.length;
}

/** Moves a layer's entities to another and deletes it, as one step. */
export const mergeLayer = (layer: Layer, heir: Layer): Promise<boolean> =>
  pastLocks(async () => {
    const wasActive = selectActiveLayer(getState())?.id === layer.id;
    await removeLayer(layer.id, heir.id);
    if (wasActive) await activateLayer(heir.id);
    offerUndo(i18n.t('layers.toast.merged', { layer: layer.name, heir: heir.name }));
  });

/** Deletes a layer and its entities, as one step. */
export const deleteLayer = (layer: Layer): Promise<boolean> =>
  pastLocks(async () => {
    const count = await removeLayer(layer.id);
    offerUndo(i18n.t('layers.toast.deleted', { layer: layer.name, count }));
  });

/** What the user wants done with the entities of a layer that is to go. An empty one just goes. */
export async function askAboutContents(layer: Layer): Promise<'move' | 'delete' | undefined> {
  if (getState().layers.length === 1) throw editProblem('lastLayer');
  const count = (await readEntityCounts(localDatabase, layer.projectId)).get(layer.id);
  if (!count) return 'delete';
  return choose({
    title: i18n.t('layers.deleting.title', { layer: layer.name }),
    message: i18n.t('layers.deleting.message', { count }),
    choices: [
      {
        value: 'move',
        icon: 'git-merge-outline',
        label: i18n.t('layers.deleting.move', { count }),
      },
      {
        value: 'delete',
        icon: 'trash-outline',
        label: i18n.t('layers.deleting.delete', { count }),
        destructive: true,
      },
    ],
  });
}

export const removeEmptyLayers = (): Promise<boolean> =>
  attempt(async () => {
    const active = selectActiveLayer(getState());
    if (!active) return;
    const counts = await readEntityCounts(localDatabase, active.projectId);
    const empty = removableEmptyLayers(getState().layers, counts, active.id);
    const count = empty.length;
    if (count === 0) return showToast(i18n.t('layers.emptying.none'));
    const names = empty.slice(0, NAMES_LISTED).map(({ name }) => name);
    const agreed = await confirm({
      title: i18n.t('layers.emptying.title', { count }),
      message: i18n.t('layers.emptying.names', {
        names: names.join(', '),
        count: count - names.length,
      }),
      confirmLabel: i18n.t('layers.emptying.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    await editLayers(() => empty.map(({ id }) => removed('layers', layerById(id))));
    offerUndo(i18n.t('layers.toast.removed', { count }));
  });
