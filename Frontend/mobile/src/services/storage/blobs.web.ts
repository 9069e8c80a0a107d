import { fromHex } from '@exodus/bytes/hex.js';

/**
 * In a browser expo-sqlite gives a blob as a view of SQLite's own memory, which the next row
 * overwrites, and copies all of that memory to send it. Text is safe from both.
 */
export const blobs = {
  column: (name: string): string => `hex(${name})`,
  bytesOf: (value: unknown): Uint8Array => fromHex(value as string),
};
