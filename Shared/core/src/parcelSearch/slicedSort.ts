import type { Row } from './block';
import { BLOCK_SIZE } from './slots';

const STEPS_IN_A_SLICE = 16 * BLOCK_SIZE;

export function* mergeRows(left: Row[], right: Row[]): Generator<void, Row[]> {
  const merged: Row[] = [];
  let l = 0;
  let r = 0;
  while (l < left.length && r < right.length) {
    merged.push(left[l].order < right[r].order ? left[l++] : right[r++]);
    if (merged.length % STEPS_IN_A_SLICE === 0) yield;
  }
  return merged.concat(left.slice(l), right.slice(r));
}

/** A merge sort that pauses, since sorting a town at once would hold the screen for a second. */
export function* sortRows(rows: Row[]): Generator<void, Row[]> {
  if (rows.length <= BLOCK_SIZE) return rows.sort((a, b) => (a.order < b.order ? -1 : 1));
  const half = rows.length >> 1;
  const left = yield* sortRows(rows.slice(0, half));
  yield;
  return yield* mergeRows(left, yield* sortRows(rows.slice(half)));
}
