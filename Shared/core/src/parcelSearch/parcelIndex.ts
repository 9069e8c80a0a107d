import { orderOf, packBlock, unpackBlock, type Block, type Row, type SearchEntry } from './block';
import { byName, facetsOf, type Facet } from './facets';
import { formsOf, withoutLabels } from './numberForms';
import { isOwnerField, isReleasableField, publicFields, type FieldPrivacy } from './ownerFields';
import { planOf } from './plan';
import { searchBlocks, type ParcelQuery, type ParcelResults } from './search';
import { mergeRows, sortRows } from './slicedSort';
import { BLOCK_SIZE } from './slots';
import { Vocabulary } from './vocabulary';

export { RESULT_LIMIT } from './search';

/** Up to this many ids are looked for in a block's text; more are checked against its list. */
const FEW_IDS = 16;

function holdsAny({ ids: { text } }: Block, ids: Set<string>): boolean {
  if (ids.size > FEW_IDS) return text.split('\n').some((id) => ids.has(id));
  return [...ids].some((id) => text.includes(`\n${id}\n`));
}

/** A project's parcels, searchable by number and by owner-free attribute text. */
export class ParcelIndex {
  private blocks: Block[] = [];
  private readonly vocabulary = new Vocabulary();
  private readonly ownerFields = new Set<string>();

  constructor(private readonly privacy?: FieldPrivacy) {}

  /** Builds at once, for where no screen is waiting. */
  static of(entries: SearchEntry[], privacy?: FieldPrivacy): ParcelIndex {
    const index = new ParcelIndex(privacy);
    Array.from(index.update(entries));
    return index;
  }

  get size(): number {
    return this.blocks.reduce((sum, block) => sum + block.count, 0);
  }

  /**
   * Adds or replaces `entries` and drops `removedIds`, packing only the blocks they touch. It
   * pauses after each slice of work, and searches see none of it until the end. Run one at a time.
   */
  *update(entries: SearchEntry[], removedIds: string[] = []): Generator<void, void> {
    const stale = new Set(removedIds);
    const unsorted: Row[] = [];
    for (const entry of entries) {
      if (this.blocks.length > 0) stale.add(entry.id);
      if (unsorted.push(this.rowOf(entry)) % BLOCK_SIZE === 0) yield;
    }
    const rows = yield* sortRows(unsorted);

    const blocks: Block[] = [];
    let taken = 0;
    for (const [place, block] of this.blocks.entries()) {
      const next = this.blocks[place + 1];
      const first = taken;
      while (taken < rows.length && (!next || rows[taken].order < next.firstOrder)) taken++;
      if (taken > first || holdsAny(block, stale)) {
        const kept = unpackBlock(block).filter(({ id }) => !stale.has(id));
        blocks.push(...(yield* this.pack(yield* mergeRows(kept, rows.slice(first, taken)))));
      } else {
        blocks.push(block);
        if (stale.size > FEW_IDS) yield;
      }
    }
    this.blocks = blocks.concat(yield* this.pack(rows.slice(taken)));
  }

  search(query: ParcelQuery): ParcelResults {
    const resultsOf = (text: string): ParcelResults =>
      searchBlocks(this.blocks, planOf(text, this.vocabulary), query);
    const asTyped = resultsOf(query.text);
    // As typed comes first, since "DZ" or "Lot" may be part of a number.
    const bare = asTyped.hits.every(({ kind }) => kind === 'near') && withoutLabels(query.text);
    const unlabelled = bare ? resultsOf(bare) : asTyped;
    return unlabelled.hits.length > 0 ? unlabelled : asTyped;
  }

  /** The names of the fields that are searched. */
  fields(): string[] {
    return [...new Set(this.blocks.flatMap((block) => [...block.fields.keys()]))].sort(byName);
  }

  /** The names of the fields met so far that the user may release, or has released. */
  releasableFields(): string[] {
    return [...this.ownerFields].filter(isReleasableField).sort(byName);
  }

  facets(): Facet[] {
    return facetsOf(this.blocks, this.fields());
  }

  private rowOf({ id, parcelNumber, attributes, areaM2 = NaN, bounds }: SearchEntry): Row {
    const key = formsOf(parcelNumber);
    for (const name in attributes) if (isOwnerField(name)) this.ownerFields.add(name);
    // Most files keep the number among the attributes too, where it would be searched twice.
    const fields = publicFields(attributes, this.privacy).filter(
      ([, value]) => value !== parcelNumber,
    );
    return { id, key, order: orderOf(key, id), fields, areaM2, bounds };
  }

  private *pack(rows: Row[]): Generator<void, Block[]> {
    const blocks: Block[] = [];
    const size = Math.ceil(rows.length / Math.ceil(rows.length / BLOCK_SIZE));
    for (let first = 0; first < rows.length; first += size) {
      yield;
      const block = packBlock(rows.slice(first, first + size));
      this.vocabulary.learn(block.texts.text + block.keys.text);
      blocks.push(block);
    }
    return blocks;
  }
}
