import type { Change } from '@cad-gis-field/core/editing';
import { create } from 'zustand';

const MAX_STEPS = 200;

interface HistoryState {
  projectId?: string;
  past: Change[];
  future: Change[];
}

/** This device's own changes to the project last edited. */
export const useHistoryStore = create<HistoryState>(() => ({ past: [], future: [] }));

export function remember(projectId: string, change: Change): void {
  // Making a project is not undone. Nor are its settings, or a stakeout result, which is evidence.
  if (change.some((edit) => edit.table === 'projects' && !edit.before)) return;
  const step = change.filter(({ table }) => table !== 'projects' && table !== 'stakeoutResults');
  if (step.length === 0) return;
  useHistoryStore.setState((history) => {
    const past = history.projectId === projectId ? history.past : [];
    return { projectId, past: [...past, step].slice(-MAX_STEPS), future: [] };
  });
}
