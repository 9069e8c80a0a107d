import { median, shareOf } from './cells';
import type { RowFault } from './problems';

type Pair = [e: number, n: number];

/** Nearer its origin, a grid may be a local one, where any numbers are likely. */
const FAR_FROM_ORIGIN = 100_000;

const apart = (a: Pair, b: Pair): number => Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]);

/** A whole number that has lost digits, as in the last row of an unfinished download. */
const isCutShort = (value: number, usual: number): boolean =>
  Number.isInteger(value) && Math.abs(usual) > FAR_FROM_ORIGIN && Math.abs(value / usual) < 0.2;

/** Where most of a sample lies on one site, this tells rows that are damaged from those far away. */
export function strayFinderFor(sample: Pair[]): (e: number, n: number) => RowFault | undefined {
  const site: Pair = [median(sample.map(([e]) => e)), median(sample.map(([, n]) => n))];
  const near = apart(site, [0, 0]) / 50;
  const isOneSite = shareOf(sample, (pair) => apart(pair, site) < near) > 0.6;
  if (!isOneSite || apart(site, [0, 0]) < FAR_FROM_ORIGIN) return () => undefined;
  return (e, n) => {
    if (apart([e, n], site) < near * 4) return undefined;
    if (e === 0 && n === 0) return 'placeholder';
    if (apart([n, e], site) < near) return 'swapped';
    const isCut = (value: number, axis: number): boolean => isCutShort(value, site[axis]);
    return isCut(e, 0) !== isCut(n, 1) ? 'cutShort' : undefined;
  };
}
