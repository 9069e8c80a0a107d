import Flatbush from 'flatbush';
import { boundsOverlap, type Bounds } from '../geometry';

/** A packed index cannot change, so up to this many changes are searched beside it. */
const MAX_CHANGES = 32;

/** Values by number, which can also be found by their bounds. */
export class BoundsMap<Value extends { bounds: Bounds }> {
  private readonly byId = new Map<number, Value>();
  private index?: Flatbush;
  private indexedIds: number[] = [];
  private readonly changedIds = new Set<number>();

  get(id: number): Value | undefined {
    return this.byId.get(id);
  }

  values(): Iterable<Value> {
    return this.byId.values();
  }

  set(id: number, value: Value): void {
    this.byId.set(id, value);
    this.changedIds.add(id);
  }

  delete(id: number): void {
    this.byId.delete(id);
    this.changedIds.add(id);
  }

  /** By ascending number, so that a change never reorders the others. */
  over(area: Bounds): Value[] {
    if (this.changedIds.size > MAX_CHANGES) this.reindex();
    const { byId, changedIds, indexedIds } = this;
    const ids: number[] = [];
    for (const position of this.index?.search(area[0], area[1], area[2], area[3]) ?? []) {
      if (!changedIds.has(indexedIds[position])) ids.push(indexedIds[position]);
    }
    changedIds.forEach((id) => {
      const value = byId.get(id);
      if (value && boundsOverlap(value.bounds, area)) ids.push(id);
    });
    return ids.sort((a, b) => a - b).map((id) => byId.get(id) as Value);
  }

  private reindex(): void {
    this.indexedIds = [...this.byId.keys()];
    this.changedIds.clear();
    this.index = this.byId.size > 0 ? new Flatbush(this.byId.size) : undefined;
    this.byId.forEach(({ bounds }) => this.index?.add(bounds[0], bounds[1], bounds[2], bounds[3]));
    this.index?.finish();
  }
}
