import type { Bounds } from '../geometry';
import type { Coord } from '../model';
import type { Block } from './block';
import { blockFilterOf, type ParcelFilters } from './filters';
import { mayMeetAll, slotsMeetingAll } from './matching';
import type { MatchKind, Tier } from './plan';
import { addSlot, noSlots, SLOT_WORDS, type Slots } from './slots';
import { itemAt } from './textList';

export interface ParcelQuery extends ParcelFilters {
  text: string;
  /** Sorts each rank by the distance from here to the middle of a parcel's bounds. */
  nearestTo?: Coord;
  limit?: number;
}

export interface ParcelHit {
  id: string;
  kind: MatchKind;
  /** What `highlightRanges` looks for, corrected typos included. */
  sought: string[];
}

export interface ParcelResults {
  hits: ParcelHit[];
  /** Whether more parcels match than the limit let through. */
  more: boolean;
}

export const RESULT_LIMIT = 50;

/** A block with its place in number order, its squared distance, and its parcels already listed. */
interface Visit {
  block: Block;
  place: number;
  gap: number;
  listed?: Slots;
}

interface Found {
  visit: Visit;
  slot: number;
  gap: number;
}

function squaredGap([minE, minN, maxE, maxN]: Bounds, [e, n]: Coord): number {
  return Math.max(minE - e, 0, e - maxE) ** 2 + Math.max(minN - n, 0, n - maxN) ** 2;
}

const precedes = (a: Found, b: Found): boolean =>
  (a.gap - b.gap || a.visit.place - b.visit.place || a.slot - b.slot) < 0;

function keepBest(best: Found[], found: Found, room: number): void {
  let low = 0;
  for (let high = best.length; low < high;) {
    const middle = (low + high) >> 1;
    if (precedes(found, best[middle])) high = middle;
    else low = middle + 1;
  }
  best.splice(low, 0, found);
  if (best.length > room) best.pop();
}

/** Goes through the tiers in rank order, and stops as soon as the page of results is settled. */
export function searchBlocks(blocks: Block[], tiers: Tier[], query: ParcelQuery): ParcelResults {
  const { nearestTo, limit = RESULT_LIMIT } = query;
  const [fromE, fromN] = nearestTo ?? [0, 0];
  const filter = blockFilterOf(query);
  const visits: Visit[] = [];
  blocks.forEach((block, place) => {
    if (!filter.admits(block)) return;
    visits.push({ block, place, gap: nearestTo ? squaredGap(block.extent, nearestTo) : 0 });
  });
  if (nearestTo) visits.sort((a, b) => a.gap - b.gap);

  function bestOf({ conditions }: Tier, room: number): Found[] {
    const best: Found[] = [];
    let reach = Infinity;
    for (let i = 0; i < visits.length && visits[i].gap <= reach; i++) {
      const visit = visits[i];
      const { block, listed } = visit;
      const slots = mayMeetAll(block, conditions) && slotsMeetingAll(block, conditions);
      if (!slots || !filter.narrow(block, slots)) continue;
      // Sorting by distance weighs thousands of parcels, so nothing is called for one that is too far.
      const { boxes } = block;
      for (let word = 0; word < SLOT_WORDS && reach >= 0; word++) {
        let bits = listed ? slots[word] & ~listed[word] : slots[word];
        for (let slot = word * 32; bits !== 0; bits >>>= 1, slot++) {
          if ((bits & 1) === 0) continue;
          let gap = 0;
          if (nearestTo) {
            const dE = (boxes[slot * 4] + boxes[slot * 4 + 2]) / 2 - fromE;
            gap = dE * dE;
            if (gap > reach) continue;
            const dN = (boxes[slot * 4 + 1] + boxes[slot * 4 + 3]) / 2 - fromN;
            gap += dN * dN;
          }
          if (gap > reach || !filter.accepts(block, slot)) continue;
          keepBest(best, { visit, slot, gap }, room);
          // In number order nothing later can do better.
          if (best.length === room) reach = nearestTo ? best[room - 1].gap : -1;
        }
      }
    }
    return best;
  }

  const hits: ParcelHit[] = [];
  for (const tier of tiers) {
    const best = hits.length > limit ? [] : bestOf(tier, limit + 1 - hits.length);
    if (best.length === 0) continue;
    const needles = tier.conditions.flatMap(({ inNumber, inText }) => [...inNumber, ...inText]);
    const sought = needles.map(({ text }) => text);
    for (const { visit, slot } of best) {
      addSlot((visit.listed ??= noSlots()), slot);
      hits.push({ id: itemAt(visit.block.ids, slot), kind: tier.kind, sought });
    }
  }
  return { hits: hits.slice(0, limit), more: hits.length > limit };
}
