import { reversed } from '@cad-gis-field/core/editing';
import { Problem } from '@cad-gis-field/core/problems';
import { applyChange } from './changes';
import { useHistoryStore } from './historyStore';
import { isOpen } from './projectStore';

type Pile = 'past' | 'future';

// A step that the records have moved on from can never apply, and would block those behind it.
const isOvertaken = (error: unknown): boolean =>
  error instanceof Problem && error.key === 'problems.edit.stale';

async function step(from: Pile, to: Pile): Promise<void> {
  const { projectId, [from]: steps } = useHistoryStore.getState();
  const change = steps.at(-1);
  if (!projectId || !change || !isOpen(projectId)) return;
  const take = (): void =>
    useHistoryStore.setState((history) => ({
      [from]: history[from].filter((other) => other !== change),
    }));
  try {
    // Redo reverses the undo, which left tombstones where the change first found nothing.
    const undoing = reversed(change);
    await applyChange(projectId, from === 'past' ? undoing : reversed(undoing));
  } catch (error) {
    if (isOvertaken(error)) take();
    throw error;
  }
  take();
  useHistoryStore.setState((history) => ({ [to]: [...history[to], change] }));
}

let queue: Promise<unknown> = Promise.resolve();

function inTurn(from: Pile, to: Pile): Promise<void> {
  const turn = queue.then(() => step(from, to));
  queue = turn.catch(() => undefined);
  return turn;
}

/** Takes back the open project's last change. Rejects with the reason where the rules refuse. */
export const undo = (): Promise<void> => inTurn('past', 'future');

export const redo = (): Promise<void> => inTurn('future', 'past');
