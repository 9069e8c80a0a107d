import type { Tally } from './reading';

/** Has no prototype, since a layer may be called `__proto__` or `constructor`. */
export const emptyTally = (): Tally => Object.create(null) as Tally;

/** Adds to a tally that `emptyTally` made. */
export function addToTally(tally: Tally, layer: string, type: string, count = 1): void {
  const types = (tally[layer] ??= Object.create(null) as Record<string, number>);
  types[type] = (types[type] ?? 0) + count;
}
