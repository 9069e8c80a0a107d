import { addLayer, addPoint, addShape } from '@cad-gis-field/core/editing';
import { applyChange, newId } from '@/store/changes';
import { closeProject, openProject, refreshTiles, useProjectStore } from '@/store/projectStore';
import { storeProject } from './projects';

export const layerNamed = (name: string) =>
  useProjectStore.getState().layers.find((layer) => layer.name === name);

export const layerNames = () => useProjectStore.getState().layers.map(({ name }) => name);

/** Opens a project afresh from its records, as after a restart. */
export async function reopen(projectId: string) {
  closeProject();
  await openProject(projectId);
  await refreshTiles();
}

/** Opens a new project: the empty layer "Drawing", then these, each `{ points?, lines?, ...fields }`. */
export async function openLayers(layers: Record<string, object>) {
  const { projectId } = await storeProject();
  const edits = Object.entries(layers).flatMap(([name, look], index) => {
    const { points = 0, lines = 0, ...fields } = look;
    const layer = addLayer({ id: newId(), projectId, name, order: index + 1, ...fields });
    const place = (attributes = {}) => ({
      id: newId(),
      projectId,
      layerId: layer.after.id,
      attributes,
    });
    const facts = { code: 'BM', description: '', source: 'imported' };
    const line = (n) => ({
      type: 'polyline',
      geometry: {
        vertices: [
          [0, n],
          [5, n + 1],
        ],
      },
    });
    return [
      layer,
      ...Array.from({ length: points }, (_, n) =>
        addPoint(place(), [412395.563 + n, 5318632.339, 312.45], { ...facts, pointId: `P${n}` }),
      ).flat(),
      ...Array.from({ length: lines }, (_, n) =>
        addShape(place(n === lines - 1 ? { depth: '1.2' } : { material: 'PE' }), line(n % 100)),
      ),
    ];
  });
  await applyChange(projectId, edits);
  await reopen(projectId);
  return projectId;
}
