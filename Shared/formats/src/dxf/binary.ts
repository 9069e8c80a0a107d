import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import type { ByteSource } from '../reader';
import { STORAGE, type Storage } from './groupCodes';
import { dxfProblem } from './problems';

const SENTINEL = 'AutoCAD Binary DXF\r\n\x1a\0';
const SLICE_BYTES = 64 * 1024;
/** In R12, where codes take one byte, this one is followed by a code of two. */
const WIDE_CODE = 255;

const NUMBERS: Partial<
  Record<Storage, [size: number, read: (view: DataView, at: number) => number]>
> = {
  double: [8, (view, at) => view.getFloat64(at, true)],
  int8: [1, (view, at) => view.getUint8(at)],
  int16: [2, (view, at) => view.getInt16(at, true)],
  int32: [4, (view, at) => view.getInt32(at, true)],
  int64: [8, (view, at) => view.getInt32(at + 4, true) * 2 ** 32 + view.getUint32(at, true)],
};

export const isBinaryDxf = (head: Uint8Array): boolean =>
  isomorphicDecode(head.subarray(0, SENTINEL.length)) === SENTINEL;

/** The whole groups at the start of `bytes`, as lines whose text is still undecoded. */
function linesOf(
  bytes: Uint8Array,
  hasWideCodes: boolean,
): { lines: string[]; used: number; ended: boolean } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const characters = isomorphicDecode(bytes);
  const lines: string[] = [];
  let used = 0;
  while (used + 3 <= bytes.length) {
    const codeSize = hasWideCodes ? 2 : bytes[used] === WIDE_CODE ? 3 : 1;
    const start = used + codeSize;
    const code = codeSize === 1 ? bytes[used] : view.getUint16(start - 2, true);
    const number = NUMBERS[STORAGE[code]];
    const isText = !number && STORAGE[code] !== 'bytes';
    const end = isText
      ? characters.indexOf('\0', start) + 1
      : start + (number?.[0] ?? bytes[start] + 1);
    if (!(end > start && end <= bytes.length)) break;
    const text = isText ? characters.slice(start, end - 1).replace(/\r\n?|\n/g, '^J') : '';
    lines.push(`${code}\n${number ? number[1](view, start) : text}\n`);
    used = end;
    if (code === 0 && text === 'EOF') return { lines, used, ended: true };
  }
  return { lines, used, ended: false };
}

/** Hands on binary DXF as slices of the text form, with the fraction of the file read. */
export async function readBinaryAsText(
  source: ByteSource,
  take: (slice: Uint8Array, fractionDone: number) => Promise<void>,
): Promise<void> {
  // The file opens with code 0 or a comment's 999, then text.
  const [first, second] = await source.read(SENTINEL.length, SENTINEL.length + 2);
  const hasWideCodes = first !== WIDE_CODE && second < 4;
  for (let start = SENTINEL.length; start < source.size;) {
    const { lines, used, ended } = linesOf(
      await source.read(start, start + SLICE_BYTES),
      hasWideCodes,
    );
    if (used === 0) throw dxfProblem('truncated');
    start += used;
    if (ended) {
      // A drawing pasted after this one is passed on too, so that it can be counted.
      const next = isomorphicDecode(await source.read(start, start + SLICE_BYTES)).indexOf(
        SENTINEL,
      );
      start = next < 0 ? source.size : start + next + SENTINEL.length;
    }
    await take(isomorphicEncode(lines.join('')), start / source.size);
  }
}
