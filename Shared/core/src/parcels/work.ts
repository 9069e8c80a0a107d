/** Long work, which pauses every few milliseconds with the fraction done. */
export type Work<Result> = Generator<number, Result>;

const ITEMS_PER_SLICE = 100;

/** Visits every item, pausing between slices with a fraction that runs from `from` to `to`. */
export function* inSlices<Item>(
  items: Item[],
  from: number,
  to: number,
  visit: (item: Item, index: number) => void,
): Work<void> {
  for (let i = 0; i < items.length; i++) {
    if (i % ITEMS_PER_SLICE === 0) yield from + ((to - from) * i) / items.length;
    visit(items[i], i);
  }
}
