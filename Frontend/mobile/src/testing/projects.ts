import { createGrid } from '@cad-gis-field/core/crs';
import { addPoint } from '@cad-gis-field/core/editing';
import { localDatabase, readLayers } from '@/services/storage';
import { commit, createProject, newId } from '@/store/changes';

/** Stores a project in the app's own database. Each point is `{ pointId, at: [e, n, h?], ...facts }`. */
export async function storeProject({ name = 'Lot A', epsg = 32633, points = [] } = {}) {
  const projectId = await createProject(name, createGrid(epsg), 'Drawing');
  const [{ id: layerId }] = await readLayers(localDatabase, projectId);
  const ids = points.map(newId);
  const edits = points.flatMap(({ at, ...facts }, index) =>
    addPoint({ id: ids[index], projectId, layerId }, at, {
      code: '',
      description: '',
      source: 'imported',
      ...facts,
    }),
  );
  await commit(projectId, edits);
  return { projectId, layerId, ids };
}
