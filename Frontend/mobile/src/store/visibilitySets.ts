import { visibilityOf, type VisibilitySet } from '@cad-gis-field/core/layers';
import { saveLayerChoices } from './layerActions';
import { isLayerVisible, useProjectStore } from './projectStore';

const { getState } = useProjectStore;

/** Keeps what is shown now under a name, in place of any set that has it. */
export function saveVisibilitySet(name: string): Promise<boolean> {
  const { layers, personal } = getState();
  const saved = {
    name,
    visibility: visibilityOf(layers, (layer) => isLayerVisible(layer, personal)),
  };
  const sets = personal.visibilitySets;
  return saveLayerChoices({
    visibilitySets: sets.some((set) => set.name === name)
      ? sets.map((set) => (set.name === name ? saved : set))
      : [...sets, saved],
  });
}

export function showVisibilitySet(set: VisibilitySet): Promise<boolean> {
  const { visibility, beforeIsolation } = getState().personal;
  return saveLayerChoices({
    visibility: { ...(beforeIsolation ?? visibility), ...set.visibility },
    beforeIsolation: undefined,
  });
}

export const deleteVisibilitySet = (name: string): Promise<boolean> =>
  saveLayerChoices({
    visibilitySets: getState().personal.visibilitySets.filter((set) => set.name !== name),
  });
