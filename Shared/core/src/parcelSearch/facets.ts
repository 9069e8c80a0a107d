import { naturalKey } from '../values';
import type { Block } from './block';
import { itemAt } from './textList';
import { isDigit } from './tokens';

/** A field whose few values sort the parcels into groups, commonest value first. */
export interface Facet {
  field: string;
  values: { value: string; count: number }[];
}

const MOST_VALUES = 40;
const LONGEST_VALUE = 40;
/** Short codes, such as a town's sections, fit many to a line. */
const MOST_CODES = 120;
export const LONGEST_CODE = 3;

export const byName = (a: string, b: string): number =>
  Number(naturalKey(a) > naturalKey(b)) - Number(naturalKey(a) < naturalKey(b)) ||
  Number(a > b) - Number(a < b);

function countsOf(blocks: Block[], field: string): Map<string, number> | undefined {
  const counts = new Map<string, number>();
  let most = MOST_CODES;
  for (const block of blocks) {
    const { first = 0, end = 0 } = block.fields.get(field) ?? {};
    for (let at = first; at < end; at++) {
      const value = itemAt(block.values, at);
      counts.set(value, (counts.get(value) ?? 0) + block.memberCounts[at]);
      if (value.length > LONGEST_CODE || isDigit(value[0])) most = MOST_VALUES;
      if (counts.size > most || value.length > LONGEST_VALUE) return undefined;
    }
  }
  return counts;
}

/** Fields with the fewest values come first. One that tells no parcels apart, or all, is left out. */
export function facetsOf(blocks: Block[], fields: string[]): Facet[] {
  const total = blocks.reduce((sum, block) => sum + block.count, 0);
  const facets = fields.map((field) => ({
    field,
    values: Array.from(countsOf(blocks, field) ?? [], ([value, count]) => ({ value, count })).sort(
      (a, b) => b.count - a.count || byName(a.value, b.value),
    ),
  }));
  return facets
    .filter(({ values: [commonest] }) => commonest?.count > 1 && commonest.count < total)
    .sort((a, b) => a.values.length - b.values.length);
}
