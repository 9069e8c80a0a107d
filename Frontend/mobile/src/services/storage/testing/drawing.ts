import { addDefaultLayer, addPoint, addProject, addShape } from '@cad-gis-field/core/editing';
import type { Coord, Grid, Shape } from '@cad-gis-field/core/model';
import { createGrid } from '@cad-gis-field/core/crs';
import { randomUUID } from 'node:crypto';
import { commitChange } from '../commit';
import { Database } from '../database';
import { connectSqlite } from './expoSqlite';

/** A stored project with one layer, and short ways to add to it. */
export async function storedProject(sql = connectSqlite(), grid: Grid = createGrid(32633)) {
  const database = new Database(async () => sql);
  const projectId = randomUUID();
  const layerEdit = addDefaultLayer(projectId, 'Drawing');
  const place = (layerId = layerEdit.after.id) => ({ id: randomUUID(), projectId, layerId });
  const commit = (...edits) => commitChange(database, projectId, [edits.flat()]);
  const createdAt = new Date().toISOString();
  await commit(addProject({ id: projectId, name: 'Lot A', createdAt }, grid), layerEdit);
  return {
    sql,
    database,
    projectId,
    layer: layerEdit.after,
    commit,
    shape: (shape: Shape, layerId?: string) => addShape(place(layerId), shape),
    point: (pointId: string, position: Coord, facts = {}) =>
      addPoint(place(), position, {
        pointId,
        code: '',
        description: '',
        source: 'drawn',
        ...facts,
      }),
  };
}
