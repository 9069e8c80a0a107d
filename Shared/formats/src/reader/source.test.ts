import { expect, it } from 'vitest';
import { readingAhead, sourceOfBytes } from '.';

it('reading ahead gives the same bytes in fewer reads, forwards, backwards and past the end', async () => {
  const bytes = new Uint8Array(5_000_000).map((_, index) => index % 251);
  const plain = sourceOfBytes(bytes);
  let reads = 0;
  const ahead = readingAhead({ ...plain, read: (start, end) => (reads++, plain.read(start, end)) });
  const forwards = Array.from({ length: 77 }, (_, at) => [at * 65_000, (at + 1) * 65_000]);
  for (const [start, end] of [...forwards, [10, 20], [5, 4_000_000], [5_000_000, 5_000_010]]) {
    expect(Buffer.compare(await ahead.read(start, end), bytes.subarray(start, end))).toBe(0);
  }
  expect(reads).toBeLessThan(forwards.length / 3);
});
