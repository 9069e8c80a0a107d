import type { Change } from '@cad-gis-field/core/editing';
import { create } from 'zustand';
import { commitChange, localDatabase, type Alongside } from '@/services/storage';
import { commitTransfer, readLayersById, type Transfer } from '@/services/storage/layerContents';

/** The fraction done while a large layer is being deleted, merged or brought back. */
export const useTransferStore = create<{ progress?: number }>(() => ({}));

// Keyed by the layer's tombstone, which is the same object in a step and in its reverse.
const transfers = new WeakMap<object, Transfer>();

/** Makes entities go wherever a layer's deletion goes: through commit, undo and redo. */
export function attachTransfer(tombstone: object, transfer: Transfer): void {
  transfers.set(tombstone, transfer);
}

export function transferOf(change: Change): Transfer | undefined {
  for (const { before, after } of change) {
    const undone = before && transfers.get(before);
    if (undone) return { ids: undone.ids, from: undone.to, to: undone.from };
    if (transfers.has(after)) return transfers.get(after);
  }
}

/** Locks are not in the history, so a step that did not set one takes each as it is now. */
async function withCurrentLocks(change: Change): Promise<Change> {
  const ids = change.flatMap(({ table, before }) => (table === 'layers' && before?.id) || []);
  if (ids.length === 0) return change;
  const stored = await readLayersById(localDatabase, ids);
  const locks = new Map(stored.map((layer) => [layer.id, layer.locked]));
  return change.map((edit) => {
    if (edit.table !== 'layers' || edit.before?.locked !== edit.after.locked) return edit;
    const locked = locks.get(edit.after.id) ?? edit.after.locked;
    return { ...edit, before: { ...edit.before, locked }, after: { ...edit.after, locked } };
  });
}

function showProgress(fractionDone: number): void {
  const progress = Math.floor(fractionDone * 100) / 100;
  if (progress !== useTransferStore.getState().progress) useTransferStore.setState({ progress });
}

/** Stores a change with whatever is attached to it, and says whether entities went along. */
export async function storeChange(
  projectId: string,
  change: Change,
  alongside?: Alongside,
): Promise<boolean> {
  const transfer = transferOf(change);
  const edits = await withCurrentLocks(change);
  if (!transfer) {
    await commitChange(localDatabase, projectId, [edits], alongside);
    return false;
  }
  try {
    await commitTransfer(localDatabase, projectId, edits, transfer, showProgress, alongside);
    return true;
  } finally {
    useTransferStore.setState({ progress: undefined });
  }
}
