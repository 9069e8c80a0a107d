import type { DatumShift } from '../model';
import { foldText } from '../values';
import { boxCovers, boxSize, type Place } from './area';
import { type CrsEntry, findCrs, projectedSystems } from './catalogue';
import { proposeShift } from './shifts';

interface Listed {
  entry: CrsEntry;
  /** Folded words, each between spaces. */
  title: string;
  everything: string;
}

const wordsOf = (text: string): string[] => foldText(text).match(/[a-z]+|\d+/g) ?? [];
const spaced = (text: string): string => ` ${wordsOf(text).join(' ')} `;

let listing: Listed[] | undefined;

function listSystems(): Listed[] {
  // Many systems share an area, and descriptions are long.
  const areaWords = new Map<string, string>();
  return projectedSystems().map((entry) => {
    const area = areaWords.get(entry.areaDescription) ?? spaced(entry.areaDescription);
    areaWords.set(entry.areaDescription, area);
    const title = spaced(`${entry.epsg} ${entry.name} ${entry.areaName}`);
    return { entry, title, everything: title + area };
  });
}

/** In square degrees. A UTM zone is smaller. */
const CONTINENTAL_SIZE = 600;
/** The origin of a datum from the satellite age lies this close to WGS 84's. */
const GEOCENTRIC_WITHIN_M = 3;

/** Boxes reach across borders (France's takes in London), so the smallest names the country. */
function countryAt(place: Place, systems: Listed[]): string {
  const covering = systems.filter(({ entry }) => boxCovers(entry.bbox, place));
  covering.sort((a, b) => boxSize(a.entry.bbox) - boxSize(b.entry.bbox));
  return spaced(covering[0]?.entry.areaName.split(' - ')[0] ?? '');
}

/** From 0, for a local system on a modern datum, to 3, for one that would give no position. */
function fitnessAt(place: Place, systems: Listed[]): (system: Listed) => number {
  const country = countryAt(place, systems);
  const shifts = new Map<number, DatumShift | undefined>();
  return ({ entry, everything }) => {
    if (!shifts.has(entry.datum)) shifts.set(entry.datum, proposeShift(entry, place));
    const shift = shifts.get(entry.datum);
    if (!shift) return 3;
    if (boxSize(entry.bbox) > CONTINENTAL_SIZE || !everything.includes(country)) return 2;
    return Math.hypot(...shift.towgs84.slice(0, 3)) <= GEOCENTRIC_WITHIN_M ? 0 : 1;
  };
}

/**
 * Projected systems in which every word of the query starts a word of the code, name or area.
 * The exact code comes first, then those that cover `near`. Among equals, current systems come
 * before deprecated ones, modern datums before old ones, and local before continental.
 */
export function searchCrs(query: string, near?: Place): CrsEntry[] {
  listing ??= listSystems();
  const words = wordsOf(query).filter((word) => word !== 'epsg');
  // Otherwise a query in another alphabet would match everything.
  if (words.length === 0 && /[^\s:epsg]/i.test(query)) return [];
  const starts = words.map((word) => ` ${word}`);
  const wholes = words.map((word) => ` ${word} `);
  const named = words.length === 1 ? findCrs(Number(words[0]))?.epsg : undefined;

  const fitnessOf = near && fitnessAt(near, listing);
  const found: { entry: CrsEntry; tier: number; fitness: number; size: number }[] = [];
  for (const system of listing) {
    const { entry, title, everything } = system;
    if (entry.epsg !== named && !starts.every((start) => everything.includes(start))) continue;
    const covers = near !== undefined && boxCovers(entry.bbox, near);
    const tier =
      (entry.epsg === named ? 0 : 16) +
      (covers ? 0 : 8) +
      (entry.deprecated ? 4 : 0) +
      (starts.every((start) => title.includes(start)) ? 0 : 2) +
      (wholes.every((whole) => title.includes(whole)) ? 0 : 1);
    const [fitness, size] = covers && fitnessOf ? [fitnessOf(system), boxSize(entry.bbox)] : [0, 0];
    found.push({ entry, tier, fitness, size });
  }
  return found
    .sort((a, b) => a.tier - b.tier || a.fitness - b.fitness || a.size - b.size)
    .map(({ entry }) => entry);
}
