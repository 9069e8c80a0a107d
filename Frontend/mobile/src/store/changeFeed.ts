import type { Change } from '@cad-gis-field/core/editing';

/** Without a change, so much has changed that the project must be read again. */
export type ChangeListener = (projectId: string, change?: Change) => void;

const listeners = new Set<ChangeListener>();

/** Lets a cache hear of each change once it is on disk. Gives the way to stop listening. */
export function onChange(listener: ChangeListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announceChange(projectId: string, change?: Change): void {
  for (const listener of listeners) listener(projectId, change);
}
