/** How a blob column is selected, and how its value becomes bytes. */
export const blobs = {
  column: (name: string): string => name,
  bytesOf: (value: unknown): Uint8Array => value as Uint8Array,
};
