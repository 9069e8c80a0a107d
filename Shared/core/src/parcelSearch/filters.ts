import { boundsOverlap, type Bounds } from '../geometry';
import { addMembers, type Block } from './block';
import { keepShared, noSlots, type Slots } from './slots';
import { itemAt } from './textList';

export interface ParcelFilters {
  /** A parcel needs one of the chosen values of every field named. */
  values?: { field: string; value: string }[];
  minAreaM2?: number;
  maxAreaM2?: number;
  /** Keeps the parcels whose bounds reach into these. */
  within?: Bounds;
}

export interface BlockFilter {
  admits(block: Block): boolean;
  /** Narrows `slots` to the chosen values, and says whether any is left. */
  narrow(block: Block, slots: Slots): boolean;
  accepts(block: Block, slot: number): boolean;
}

export function blockFilterOf(filters: ParcelFilters): BlockFilter {
  const { values = [], minAreaM2 = -Infinity, maxAreaM2 = Infinity, within } = filters;
  const anyArea = minAreaM2 === -Infinity && maxAreaM2 === Infinity;
  const chosen = new Map<string, Set<string>>();
  for (const { field, value } of values) {
    chosen.set(field, (chosen.get(field) ?? new Set<string>()).add(value));
  }
  return {
    admits: ({ extent, areaRange }) =>
      (!within || boundsOverlap(extent, within)) &&
      (anyArea || (areaRange[1] >= minAreaM2 && areaRange[0] <= maxAreaM2)),
    narrow(block, slots) {
      for (const [field, wanted] of chosen) {
        const { first = 0, end = 0 } = block.fields.get(field) ?? {};
        const members = noSlots();
        for (let value = first; value < end; value++) {
          if (wanted.has(itemAt(block.values, value))) addMembers(members, block, value);
        }
        if (!keepShared(slots, members)) return false;
      }
      return true;
    },
    accepts: ({ areas, boxes }, slot) =>
      (anyArea || (areas[slot] >= minAreaM2 && areas[slot] <= maxAreaM2)) &&
      (!within ||
        (boxes[slot * 4] <= within[2] &&
          boxes[slot * 4 + 1] <= within[3] &&
          boxes[slot * 4 + 2] >= within[0] &&
          boxes[slot * 4 + 3] >= within[1])),
  };
}
