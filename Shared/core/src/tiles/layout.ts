import type { Lattice } from './lattice';

/** Raise this when the layout changes: older tiles are then packed again from the records. */
export const TILE_FORMAT = 2;

export const KIND = {
  point: 0,
  polyline: 1,
  polygon: 2,
  arc: 3,
  circle: 4,
  text: 5,
  symbol: 6,
} as const;

/** Entity `i` owns paths `firstPath[i]` up to `firstPath[i + 1]`; paths own vertices likewise. */
export interface TileArrays extends Lattice {
  /** East and north of each vertex. A circle's one vertex is its centre. */
  coords: Float64Array;
  /** NaN where unknown; empty where the tile has no heights. */
  heights: Float64Array;
  /** Of the edge that leaves each vertex; empty where the tile has no arcs. */
  bulges: Float64Array;
  /** Each entity's radius or text height; empty where the tile has neither. */
  sizes: Float64Array;
  /** A Flatbush of the entities' bounds. */
  index: Uint8Array;
  firstPath: Uint32Array;
  firstVertex: Uint32Array;
  /** Where each entity's JSON starts in the tile's details text. */
  firstDetail: Uint32Array;
  styleIndexes: Uint32Array;
  kinds: Uint8Array;
}

const ARRAY_TYPES = {
  coords: Float64Array,
  heights: Float64Array,
  bulges: Float64Array,
  sizes: Float64Array,
  index: Uint8Array,
  firstPath: Uint32Array,
  firstVertex: Uint32Array,
  firstDetail: Uint32Array,
  styleIndexes: Uint32Array,
  kinds: Uint8Array,
  boxes: Uint16Array,
  firstListed: Uint16Array,
  listed: Uint16Array,
} as const;
const NAMES = Object.keys(ARRAY_TYPES) as (keyof TileArrays)[];

const padded = (bytes: number): number => Math.ceil(bytes / 8) * 8;
const HEADER_BYTES = padded(NAMES.length * 4);

function viewsOf(buffer: ArrayBuffer, start: number): TileArrays {
  const lengths = new Uint32Array(buffer, start, NAMES.length);
  let offset = start + HEADER_BYTES;
  const views = NAMES.map((name, position) => {
    const view = new ARRAY_TYPES[name](buffer, offset, lengths[position]);
    offset += padded(view.byteLength);
    return [name, view];
  });
  return Object.fromEntries(views);
}

/** One buffer: the arrays' lengths, then each array on an 8-byte boundary. */
export function writeArrays(arrays: Record<keyof TileArrays, ArrayLike<number>>): Uint8Array {
  const bytes = NAMES.reduce(
    (sum, name) => sum + padded(arrays[name].length * ARRAY_TYPES[name].BYTES_PER_ELEMENT),
    HEADER_BYTES,
  );
  const buffer = new ArrayBuffer(bytes);
  new Uint32Array(buffer).set(NAMES.map((name) => arrays[name].length));
  const views = viewsOf(buffer, 0);
  for (const name of NAMES) views[name].set(arrays[name]);
  return new Uint8Array(buffer);
}

/** Views on the stored bytes, which are copied only if they are not aligned. */
export function readArrays(bytes: Uint8Array): TileArrays {
  const aligned = bytes.byteOffset % 8 === 0 ? bytes : new Uint8Array(bytes);
  return viewsOf(aligned.buffer as ArrayBuffer, aligned.byteOffset);
}
