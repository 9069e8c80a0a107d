export const BLOCK_SIZE = 1024;
export const SLOT_WORDS = BLOCK_SIZE / 32;

/** Some of a block's parcels, a bit for each. */
export type Slots = Int32Array;

export const noSlots = (): Slots => new Int32Array(SLOT_WORDS);

export function allSlots(count: number): Slots {
  const slots = noSlots().fill(-1, 0, count >> 5);
  if (count & 31) slots[count >> 5] = ~(-1 << (count & 31));
  return slots;
}

export function addSlot(slots: Slots, slot: number): void {
  slots[slot >> 5] |= 1 << (slot & 31);
}

/** Narrows `slots` to those also in `others`, and says whether any is left. */
export function keepShared(slots: Slots, others: Slots): boolean {
  let left = 0;
  for (let word = 0; word < SLOT_WORDS; word++) left |= slots[word] &= others[word];
  return left !== 0;
}

/** In rising order, until `visit` returns false. */
export function forEachSlot(slots: Slots, visit: (slot: number) => boolean | void): void {
  for (let word = 0; word < SLOT_WORDS; word++) {
    for (let bits = slots[word]; bits !== 0; bits &= bits - 1) {
      if (visit(word * 32 + 31 - Math.clz32(bits & -bits)) === false) return;
    }
  }
}
