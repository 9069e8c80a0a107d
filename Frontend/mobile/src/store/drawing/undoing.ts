import { useHistoryStore } from '../historyStore';
import { pastLocks } from '../layerActions';
import { useProjectStore } from '../projectStore';
import { redo, undo } from '../undo';
import { keepDraft, storedDraft } from './drafting';
import { AT_REST, drawnProject, useDrawingStore } from './drawingStore';

const { getState, setState } = useDrawingStore;
const NO_NEWS = { lastSnap: undefined, stored: undefined };

/** Takes back the last thing done: a vertex of the draft, its cancelling, or a stored change. */
export async function undoLast(): Promise<void> {
  const { discarded, undoneVertices } = getState();
  const draft = storedDraft();
  if (draft) {
    setState({ ...NO_NEWS, undoneVertices: [...undoneVertices, ...draft.vertices.slice(-1)] });
    return keepDraft({ ...draft, vertices: draft.vertices.slice(0, -1) });
  }
  const { projectId, past } = useHistoryStore.getState();
  const cancelled = discarded.at(-1);
  const lastChange = past.at(-1);
  if (cancelled && (cancelled.after === lastChange || projectId !== drawnProject().id)) {
    setState({ ...AT_REST, tool: cancelled.draft.tool, discarded: discarded.slice(0, -1) });
    return keepDraft(cancelled.draft);
  }
  setState({ ...NO_NEWS, undoneVertices: [] });
  await pastLocks(undo);
}

export async function redoLast(): Promise<void> {
  const { tool, undoneVertices } = getState();
  setState({ ...NO_NEWS, undoneVertices: undoneVertices.slice(0, -1) });
  if (tool === 'select' || undoneVertices.length === 0) return void (await pastLocks(redo));
  const vertices = [...(storedDraft()?.vertices ?? []), ...undoneVertices.slice(-1)];
  await keepDraft({ tool, vertices });
}

export function useUndoState(): { canUndo: boolean; canRedo: boolean } {
  const projectId = useProjectStore((state) => state.project?.id);
  const drafting = useProjectStore((state) => state.personal.draft !== undefined);
  const cancelled = useDrawingStore((state) => state.discarded.length > 0);
  const vertexUndone = useDrawingStore((state) => state.undoneVertices.length > 0);
  const history = useHistoryStore();
  const ours = history.projectId === projectId;
  return {
    canUndo: drafting || cancelled || (ours && history.past.length > 0),
    canRedo: vertexUndone || (!drafting && ours && history.future.length > 0),
  };
}
