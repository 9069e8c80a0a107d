import {
  addDefaultLayer,
  addLayer,
  addProject,
  derivedId,
  updated,
  type Change,
  type NewLayer,
} from '@cad-gis-field/core/editing';
import type { Grid, PointRecord } from '@cad-gis-field/core/model';
import { v4 as randomUuid } from 'uuid';
import {
  commitChange,
  eraseProject,
  localDatabase,
  readLayers,
  readRecord,
  type Alongside,
  type Batches,
} from '@/services/storage';
import { announceChange } from './changeFeed';
import { remember, useHistoryStore } from './historyStore';
import { storeChange } from './layerTransfers';
import { withTrueCorners } from './parcels/cornerUpkeep';
import { privateLabelRemovals } from './parcels/privateLabels';
import {
  closeProject,
  isOpen,
  refreshTiles,
  reloadOpenProject,
  selectActiveLayer,
  setPersonal,
  useProjectStore,
} from './projectStore';
import { queryClient, queryKeys } from './queryClient';
import { showProblem } from './toastStore';

export const newId = (): string => randomUuid();

const invalidate = (queryKey: readonly string[]): Promise<void> =>
  queryClient.invalidateQueries({ queryKey });

/** Applies a change to the cached point list, which may be too long to read again on every edit. */
function patchPoints(projectId: string, change: Change): void {
  const updatedAt = new Date().toISOString();
  const edits = change.filter((edit) => edit.table === 'points');
  if (edits.length === 0) return;
  queryClient.setQueryData<PointRecord[]>(queryKeys.points(projectId), (cached) => {
    if (!cached) return undefined;
    const points = new Map(cached.map((point) => [point.id, point]));
    for (const { after } of edits) {
      if (after.deleted) points.delete(after.id);
      else points.set(after.id, { ...after, updatedAt });
    }
    return [...points.values()];
  });
}

/** Until one is chosen the active layer is the first, which a change to the layers could alter. */
export async function keepActiveLayer(projectId: string): Promise<void> {
  const state = useProjectStore.getState();
  const activeLayerId = selectActiveLayer(state)?.id;
  if (isOpen(projectId) && activeLayerId !== state.personal.activeLayerId) {
    await setPersonal({ activeLayerId });
  }
}

/** A field may be made private while it is a label, and Undo may bring such a label back. */
async function reloadRecords(projectId: string): Promise<void> {
  await reloadOpenProject(projectId);
  const removals = isOpen(projectId) ? privateLabelRemovals() : [];
  if (removals.length > 0) await applyChange(projectId, removals);
}

/** Reads everything again, and leaves the tiles to be packed behind the scenes. */
async function showLargeChange(projectId: string): Promise<void> {
  announceChange(projectId);
  if (isOpen(projectId)) {
    await reloadRecords(projectId);
    void refreshTiles();
  }
  void queryClient.invalidateQueries();
}

/** Stores a change and patches what is held in memory. Gives the work of showing it elsewhere. */
async function writeChange(
  projectId: string,
  change: Change,
  alongside?: Alongside,
): Promise<() => Promise<void>> {
  if (change.some((edit) => edit.table === 'layers')) await keepActiveLayer(projectId);
  if (await storeChange(projectId, change, alongside)) return () => showLargeChange(projectId);
  announceChange(projectId, change);
  patchPoints(projectId, change);
  return () => showChange(projectId, change);
}

async function showChange(projectId: string, change: Change): Promise<void> {
  const tables = new Set(change.map((edit) => edit.table));
  if (isOpen(projectId)) {
    if (tables.has('projects') || tables.has('layers')) await reloadRecords(projectId);
    if (tables.has('entities') || tables.has('layers')) await refreshTiles();
  }
  if (tables.has('stakeoutResults')) await invalidate(queryKeys.stakeoutResults(projectId));
  if (tables.has('entities')) await invalidate(queryKeys.features);
  await invalidate(queryKeys.projects);
}

/** Stores a change and shows it everywhere, without a step in the undo history. */
export async function applyChange(
  projectId: string,
  change: Change,
  alongside?: Alongside,
): Promise<void> {
  const show = await writeChange(projectId, change, alongside);
  await show();
}

/** Resolves once the change is on disk and on screen. Where it rejects, nothing has changed. */
export async function commit(
  projectId: string,
  change: Change,
  alongside?: Alongside,
): Promise<void> {
  if (change.length === 0) return;
  const step = await withTrueCorners(projectId, change);
  await applyChange(projectId, step, alongside);
  remember(projectId, step);
}

/** For new points that another screen is waiting for: the drawing catches up afterwards. */
export async function commitAhead(projectId: string, change: Change): Promise<void> {
  const show = await writeChange(projectId, change);
  remember(projectId, change);
  show().catch(showProblem);
}

/** Beyond this many edits a change is not kept in memory, and so cannot be undone. */
const UNDOABLE_EDITS = 50_000;

/** Stores a large change, such as an import, in one transaction. Its tiles are packed afterwards. */
export async function commitBatches(
  projectId: string,
  batches: Batches,
  alongside?: Alongside,
): Promise<void> {
  let change: Change | undefined = [];
  async function* noted(): AsyncGenerator<Change> {
    for await (const batch of batches) {
      const fits = change && change.length + batch.length <= UNDOABLE_EDITS;
      change = fits ? change?.concat(batch) : undefined;
      yield batch;
    }
  }
  await keepActiveLayer(projectId);
  await commitChange(localDatabase, projectId, noted(), alongside);
  if (change) remember(projectId, change);
  // An earlier step knows nothing of this one, and could part a polygon from its new parcel.
  else useHistoryStore.setState({ past: [], future: [] });
  await showLargeChange(projectId);
}

/** Gives the new project's id. */
export async function createProject(name: string, grid: Grid, layerName: string): Promise<string> {
  const id = newId();
  const createdAt = new Date().toISOString();
  await applyChange(id, [
    addProject({ id, name, createdAt }, grid),
    addDefaultLayer(id, layerName),
  ]);
  return id;
}

export async function deleteProject(projectId: string): Promise<void> {
  await eraseProject(localDatabase, projectId);
  announceChange(projectId);
  if (isOpen(projectId)) closeProject();
  await invalidate(queryKeys.projects);
}

/**
 * A layer that the app keeps for one purpose, such as measured points, with the edits that make
 * it where it is missing.
 */
export async function layerForPurpose(
  projectId: string,
  purpose: string,
  look: Pick<NewLayer, 'name' | 'color' | 'style'>,
): Promise<{ layerId: string; edits: Change }> {
  const layerId = derivedId(projectId, purpose);
  const stored = await readRecord(localDatabase, 'layers', layerId);
  if (stored) {
    return {
      layerId,
      edits: stored.deleted ? [updated('layers', stored, { deleted: false })] : [],
    };
  }
  const [top] = await readLayers(localDatabase, projectId);
  return { layerId, edits: [addLayer({ ...look, id: layerId, projectId, order: top.order - 1 })] };
}
