import { boundsAround, containsPoint, shapeArea, shapeBounds, type Bounds } from '../geometry';
import type { Coord, ShapeOf } from '../model';
import { indexBoxes, type BoxSearch } from './boxIndex';
import type { Work } from './work';

export interface Region {
  shape: ShapeOf<'polygon'>;
  bounds: Bounds;
  /** In square project units. */
  area: number;
}

export const regionOf = (shape: ShapeOf<'polygon'>): Region => ({
  shape,
  bounds: shapeBounds(shape),
  area: shapeArea(shape) as number,
});

export class RegionIndex<Item extends Region> {
  constructor(
    private readonly items: Item[],
    private readonly search: BoxSearch,
  ) {}

  near(box: Bounds): Item[] {
    return this.search(box).map((position) => this.items[position]);
  }

  /** The smallest region that holds a place, among those that pass a test. */
  holderOf(at: Coord, passes?: (item: Item) => boolean): Item | undefined {
    return this.near(boundsAround(at, 0))
      .sort((a, b) => a.area - b.area)
      .find((item) => (!passes || passes(item)) && containsPoint(item.shape, at));
  }
}

export function* indexRegions<Item extends Region>(
  items: Item[],
  done: number,
): Work<RegionIndex<Item>> {
  const boxes = items.map((item) => item.bounds);
  return new RegionIndex(items, yield* indexBoxes(boxes, done));
}
