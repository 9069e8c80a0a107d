import { emptyBounds, includeBounds, type Bounds } from '../geometry';
import type { Attributes } from '../model';
import { naturalKey } from '../values';
import { addSlot, forEachSlot, noSlots, SLOT_WORDS, type Slots } from './slots';
import { itemAt, screenedListOf, textListOf, type ScreenedList, type TextList } from './textList';
import { tokenise } from './tokens';

/** What search needs to know of a parcel. */
export interface SearchEntry {
  id: string;
  parcelNumber: string;
  attributes: Attributes;
  /** Absent where the outline gives none; an area range then leaves the parcel out. */
  areaM2?: number;
  bounds: Bounds;
}

/** An entry with its number tokenised and its private fields gone. */
export interface Row {
  id: string;
  key: string;
  /** Sorts naturally by number, and by id where numbers repeat. */
  order: string;
  fields: [name: string, value: string][];
  areaM2: number;
  bounds: Bounds;
}

/** By the form of the number that has all its parts apart, which is the last closed one. */
export function orderOf(key: string, id: string): string {
  const end = key.endsWith(' ') ? key.length : key.lastIndexOf('\n');
  return `${naturalKey(key.slice(key.lastIndexOf('\n', end - 1) + 1, end))}\n${id}`;
}

/** Parcels that follow each other in number order, packed. An edit replaces the whole block. */
export interface Block {
  count: number;
  firstOrder: string;
  ids: TextList;
  keys: ScreenedList;
  areas: Float64Array;
  areaRange: [min: number, max: number];
  boxes: Float64Array;
  extent: Bounds;
  /** Each field's run of `values`. */
  fields: Map<string, { first: number; end: number }>;
  /** Each field's distinct values as written, and the same tokenised. */
  values: TextList;
  texts: ScreenedList;
  /** Each value's parcels, from `memberStarts`: a list of slots or, where that is no shorter, bits. */
  members: Int32Array;
  memberStarts: Uint32Array;
  memberCounts: Uint16Array;
}

function slotsByValue(rows: Row[]): Map<string, Map<string, number[]>> {
  const fields = new Map<string, Map<string, number[]>>();
  rows.forEach((row, slot) => {
    for (const [name, value] of row.fields) {
      const values = fields.get(name) ?? new Map<string, number[]>();
      if (values.size === 0) fields.set(name, values);
      const slots = values.get(value);
      if (slots) slots.push(slot);
      else values.set(value, [slot]);
    }
  });
  return fields;
}

export function packBlock(rows: Row[]): Block {
  const fields: Block['fields'] = new Map();
  const values: string[] = [];
  const members: number[] = [];
  const memberStarts = [0];
  const memberCounts: number[] = [];
  for (const [name, byValue] of slotsByValue(rows)) {
    fields.set(name, { first: values.length, end: values.length + byValue.size });
    for (const [value, slots] of byValue) {
      const bits = slots.length >= SLOT_WORDS && noSlots();
      if (bits) for (const slot of slots) addSlot(bits, slot);
      values.push(value);
      memberCounts.push(slots.length);
      memberStarts.push(members.push(...(bits || slots)));
    }
  }
  const boxes = new Float64Array(rows.length * 4);
  const extent = emptyBounds();
  rows.forEach(({ bounds }, slot) => {
    boxes.set(bounds, slot * 4);
    includeBounds(extent, bounds);
  });
  const known = rows.map((row) => row.areaM2).filter((area) => !Number.isNaN(area));
  return {
    count: rows.length,
    firstOrder: rows[0].order,
    ids: textListOf(rows.map((row) => row.id)),
    keys: screenedListOf(rows.map((row) => row.key)),
    areas: Float64Array.from(rows, (row) => row.areaM2),
    areaRange: [Math.min(...known), Math.max(...known)],
    boxes,
    extent,
    fields,
    values: textListOf(values),
    texts: screenedListOf(values.map((value) => tokenise(value))),
    members: Int32Array.from(members),
    memberStarts: Uint32Array.from(memberStarts),
    memberCounts: Uint16Array.from(memberCounts),
  };
}

/** Adds the parcels that have one of the block's values. */
export function addMembers(slots: Slots, { members, memberStarts }: Block, value: number): void {
  const start = memberStarts[value];
  const end = memberStarts[value + 1];
  if (end - start === SLOT_WORDS) {
    for (let word = 0; word < SLOT_WORDS; word++) slots[word] |= members[start + word];
  } else {
    for (let at = start; at < end; at++) slots[members[at] >> 5] |= 1 << (members[at] & 31);
  }
}

function forEachMember(block: Block, value: number, visit: (slot: number) => void): void {
  const members = block.members.subarray(block.memberStarts[value], block.memberStarts[value + 1]);
  if (members.length === SLOT_WORDS) forEachSlot(members, visit);
  else members.forEach(visit);
}

export function unpackBlock(block: Block): Row[] {
  const rows = Array.from(block.areas, (areaM2, slot): Row => {
    const id = itemAt(block.ids, slot);
    const key = itemAt(block.keys, slot);
    const bounds = [...block.boxes.subarray(slot * 4, slot * 4 + 4)] as Bounds;
    return { id, key, order: orderOf(key, id), fields: [], areaM2, bounds };
  });
  for (const [name, { first, end }] of block.fields) {
    for (let value = first; value < end; value++) {
      const field: Row['fields'][number] = [name, itemAt(block.values, value)];
      forEachMember(block, value, (slot) => void rows[slot].fields.push(field));
    }
  }
  return rows;
}
