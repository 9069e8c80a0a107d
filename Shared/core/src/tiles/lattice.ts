import type { Bounds } from '../geometry';

/**
 * A tile's entities listed by the squares that their boxes touch. Under a finger it answers five
 * times as fast as the tile's tree, which still serves large and crowded areas.
 */
export interface Lattice {
  /** Each entity's box, in steps across the tile. */
  boxes: Uint16Array;
  /** Square `i`, counted row by row, lists from `firstListed[i]` up to `firstListed[i + 1]`. */
  firstListed: Uint16Array;
  listed: Uint16Array;
}

const LAST_STEP = 0xffff;
const MAX_SIDE = 32;
const MAX_LISTED = 16_000;
/** Beyond this many entries to read, the tree is quicker. */
const MAX_READ = 100;

// At least one unit, as a tile may be a single point.
const stepsPerUnit = (tile: Bounds): number =>
  LAST_STEP / Math.max(tile[2] - tile[0], tile[3] - tile[1], 1);

const clamp = (step: number): number => (step < 0 ? 0 : step > LAST_STEP ? LAST_STEP : step | 0);

function stepsOf(box: Bounds, tile: Bounds): Bounds {
  const scale = stepsPerUnit(tile);
  return [
    clamp((box[0] - tile[0]) * scale),
    clamp((box[1] - tile[1]) * scale),
    clamp((box[2] - tile[0]) * scale),
    clamp((box[3] - tile[1]) * scale),
  ];
}

/** Empty where the entities are so many or so large that the lists would grow long. */
export function packLattice(entityBoxes: Bounds[], tile: Bounds): Record<keyof Lattice, number[]> {
  const side = Math.min(MAX_SIDE, Math.ceil(Math.sqrt(entityBoxes.length)));
  const squares: (number[] | undefined)[] = [];
  const boxes: number[] = [];
  let count = 0;
  for (let entity = 0; entity < entityBoxes.length; entity++) {
    const box = stepsOf(entityBoxes[entity], tile);
    boxes.push(box[0], box[1], box[2], box[3]);
    for (let row = (box[1] * side) >> 16; row <= (box[3] * side) >> 16; row++) {
      for (let column = (box[0] * side) >> 16; column <= (box[2] * side) >> 16; column++) {
        (squares[row * side + column] ??= []).push(entity);
        if (++count > MAX_LISTED) return { boxes: [], firstListed: [], listed: [] };
      }
    }
  }
  const firstListed = [0];
  const listed: number[] = [];
  for (let square = 0; square < side * side; square++) {
    firstListed.push(listed.push(...(squares[square] ?? [])));
  }
  return { boxes, firstListed, listed };
}

/** The entities whose boxes touch an area or come within a step of it; undefined to ask the tree. */
export function searchLattice(lattice: Lattice, tile: Bounds, area: Bounds): number[] | undefined {
  const { boxes, firstListed, listed } = lattice;
  if (listed.length === 0) return undefined;
  const side = Math.sqrt(firstListed.length - 1) | 0;
  const steps = stepsOf(area, tile);
  const west = steps[0];
  const south = steps[1];
  const east = steps[2];
  const north = steps[3];
  const firstColumn = (west * side) >> 16;
  const endColumn = ((east * side) >> 16) + 1;
  const lastRow = (north * side) >> 16;
  const found: number[] = [];
  let read = 0;
  for (let row = (south * side) >> 16; row <= lastRow; row++) {
    const start = firstListed[row * side + firstColumn];
    const end = firstListed[row * side + endColumn];
    if ((read += end - start) > MAX_READ) return undefined;
    for (let i = start; i < end; i++) {
      const entity = listed[i];
      const at = 4 * entity;
      const touches =
        boxes[at] <= east &&
        boxes[at + 1] <= north &&
        boxes[at + 2] >= west &&
        boxes[at + 3] >= south;
      if (touches && !found.includes(entity)) found.push(entity);
    }
  }
  return found;
}
