import { median, sizesOf } from './cells';
import { listProblem } from './problems';

const ZONE = /^(?:zone )?0?([1-9]|[1-5]\d|60) ?([C-X]?)$/i;
const GRID_SIZE = 100_000;

/** Whether a column without a name holds the UTM zones of the coordinates beside it. */
export function looksLikeZones(cells: string[], firsts: string[], seconds: string[]): boolean {
  const sizes = [firsts, seconds].map(sizesOf);
  if (!cells.every((cell) => ZONE.test(cell))) return false;
  if (!sizes.every((column) => median(column) >= GRID_SIZE)) return false;
  // Points of one site with differing small numbers carry codes: zones lie far apart.
  const farApart = sizes.some((column) => Math.max(...column) - Math.min(...column) > GRID_SIZE);
  return farApart || new Set(cells).size === 1;
}

/** Refuses zones that no one coordinate system covers. Latitude bands of one zone agree. */
export function refuseMixedZones(labels: Set<string>): void {
  const zones = [...labels].map((label) => ZONE.exec(label)).filter((zone) => zone !== null);
  const numbers = new Set(zones.map(([, number]) => number));
  const letters = new Set(zones.map(([, , letter]) => letter.toUpperCase()));
  const crossesEquator = letters.has('N') && (letters.has('S') || letters.has('M'));
  if (numbers.size < 2 && !crossesEquator) return;
  const names = zones.sort((a, b) => Number(a[1]) - Number(b[1])).map(([label]) => label);
  throw listProblem('mixedZones', { zones: names.join(', ') });
}
