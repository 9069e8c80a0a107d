import { foldText } from '../values';
import { boxCovers, boxSize, type Place } from './area';
import { type CrsEntry, findCrs, projectedSystems } from './catalogue';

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

/**
 * Projected systems in which every word of the query starts a word of the code, name or area.
 * The exact code comes first, then those that cover `near`. Among equals, current systems come
 * before deprecated ones, and local before continental.
 */
export function searchCrs(query: string, near?: Place): CrsEntry[] {
  listing ??= listSystems();
  const words = wordsOf(query).filter((word) => word !== 'epsg');
  // Otherwise a query in another alphabet would match everything.
  if (words.length === 0 && /[^\s:epsg]/i.test(query)) return [];
  const starts = words.map((word) => ` ${word}`);
  const wholes = words.map((word) => ` ${word} `);
  const named = words.length === 1 ? findCrs(Number(words[0]))?.epsg : undefined;

  const found: { entry: CrsEntry; tier: number; size: number }[] = [];
  for (const { entry, title, everything } of listing) {
    if (entry.epsg !== named && !starts.every((start) => everything.includes(start))) continue;
    const covers = near !== undefined && boxCovers(entry.bbox, near);
    const tier =
      (entry.epsg === named ? 0 : 16) +
      (covers ? 0 : 8) +
      (entry.deprecated ? 4 : 0) +
      (starts.every((start) => title.includes(start)) ? 0 : 2) +
      (wholes.every((whole) => title.includes(whole)) ? 0 : 1);
    found.push({ entry, tier, size: covers ? boxSize(entry.bbox) : 0 });
  }
  return found.sort((a, b) => a.tier - b.tier || a.size - b.size).map(({ entry }) => entry);
}
