import { addParcel, addShape } from '@cad-gis-field/core/editing';
import { commit, newId } from '@/store/changes';
import { storeProject } from './projects';

export const box = (e, n, width, height) => ({
  vertices: [
    [e, n],
    [e + width, n],
    [e + width, n + height],
    [e, n + height],
  ],
});

/** Stores a project of lots, each `{ number, rings, attributes, registeredAreaM2 }`. */
export async function storeLots(lots, points = []) {
  const { projectId, layerId, ids: pointIds } = await storeProject({ points });
  const ids = lots.map(newId);
  const edits = lots.flatMap(({ number, rings, attributes, registeredAreaM2 }, index) => {
    const placement = { id: ids[index], projectId, layerId, attributes };
    const polygon = addShape(placement, { type: 'polygon', geometry: { parts: [rings] } });
    return [polygon, addParcel(polygon.after, { parcelNumber: number, registeredAreaM2 }, 1)];
  });
  await commit(projectId, edits);
  return { projectId, layerId, ids, pointIds };
}
