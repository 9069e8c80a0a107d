import { addLayer, changeFeature, sameContent, updated } from '@cad-gis-field/core/editing';
import { moveLayer } from '@cad-gis-field/core/layers';
import type { Layer, LayerStyle } from '@cad-gis-field/core/model';
import { i18n } from '@/i18n';
import { localDatabase, readFeatures } from '@/services/storage';
import { readOwnStyledIds } from '@/services/storage/layerContents';
import { commit, newId } from './changes';
import { activateLayer, attempt, editLayers, layerById, pastLocks } from './layerActions';
import { offerUndo } from './undo';

type LayerPatch = Partial<Pick<Layer, 'name' | 'color' | 'isLive' | 'backdrop' | 'style'>>;

function patchLayer(layerId: string, patchOf: (layer: Layer) => LayerPatch): Promise<void> {
  return editLayers(() => {
    const layer = layerById(layerId);
    const edit = updated('layers', layer, patchOf(layer));
    return sameContent(edit.before, edit.after) ? [] : [edit];
  });
}

/** Adds a layer on top of the others, and makes it the active one. */
export async function createLayer(name: string, color: string): Promise<void> {
  const id = newId();
  await editLayers(([{ projectId, order }]) => [
    addLayer({ id, projectId, name, color, order: order - 1 }),
  ]);
  await activateLayer(id);
}

export const renameLayer = (layerId: string, name: string): Promise<void> =>
  patchLayer(layerId, () => ({ name }));

export const changeLayer = (layerId: string, patch: LayerPatch): Promise<boolean> =>
  attempt(() => patchLayer(layerId, () => patch));

export const restyleLayer = (layerId: string, patch: LayerStyle): Promise<boolean> =>
  attempt(() => patchLayer(layerId, ({ style }) => ({ style: { ...style, ...patch } })));

/** Drops the styles of its entities, which in many CAD files hide the layer's own. */
export const dropOwnStyles = ({ id, projectId }: Layer): Promise<boolean> =>
  pastLocks(async () => {
    const features = await readFeatures(localDatabase, await readOwnStyledIds(localDatabase, id));
    if (features.length === 0) return;
    await commit(
      projectId,
      features.flatMap((feature) => changeFeature(feature, { style: {} })),
    );
    offerUndo(i18n.t('layers.ownStyles.dropped', { count: features.length }));
  });

/** Moves a layer down the list by `places`, or up where negative, as far as there is room. */
export const shiftLayer = (layerId: string, places: number): Promise<boolean> =>
  attempt(() =>
    editLayers((layers) =>
      moveLayer(layers, layerId, layers.findIndex(({ id }) => id === layerId) + places),
    ),
  );
