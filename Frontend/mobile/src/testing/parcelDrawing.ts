import { addShape } from '@cad-gis-field/core/editing';
import { localDatabase, readParcels } from '@/services/storage';
import { applyChange, newId } from '@/store/changes';
import { useProjectStore } from '@/store/projectStore';
import { layerNamed, openLayers } from './layers';

export const ringOf = (w, s, e, n) => ({
  vertices: [
    [w, s],
    [e, s],
    [e, n],
    [w, n],
  ],
});

export const polygonOf = (...rings) => ({ type: 'polygon', geometry: { parts: [rings] } });

export const textAt = (text, e, n) => ({
  type: 'text',
  text,
  geometry: { position: [e, n], height: 1, rotation: 0 },
});

/** Opens a new project with these shapes on the layers "Parcels" and "Parcel numbers". */
export async function openParcelDrawing(boundaries, labels = []) {
  const projectId = await openLayers({ Parcels: {}, 'Parcel numbers': {} });
  const on = (name) => (shape) =>
    addShape({ id: newId(), projectId, layerId: layerNamed(name).id }, shape);
  const edits = [...boundaries.map(on('Parcels')), ...labels.map(on('Parcel numbers'))];
  await applyChange(projectId, edits);
  const layers = {
    boundaryIds: [layerNamed('Parcels').id],
    labelId: layerNamed('Parcel numbers').id,
  };
  return {
    project: useProjectStore.getState().project,
    layers,
    ids: edits.map(({ after }) => after.id),
  };
}

export async function parcelsInStore(projectId = useProjectStore.getState().project.id) {
  const parcels = [];
  for await (const page of readParcels(localDatabase, projectId)) parcels.push(...page);
  return parcels;
}
