/** A file that is read in slices, so that a large one never sits in memory whole. */
export interface ByteSource {
  size: number;
  /** The bytes from `start` up to `end`, or up to the end of the file. */
  read(start: number, end: number): Promise<Uint8Array>;
}

export const sourceOfBytes = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

/**
 * Long work awaits this every few milliseconds with the fraction done. The caller may let the
 * screen draw, and cancels the work by throwing.
 */
export type Pace = (fractionDone: number) => Promise<void>;
