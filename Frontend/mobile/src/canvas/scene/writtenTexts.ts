import { boundsOverlap, type Bounds } from '@cad-gis-field/core/geometry';
import { KIND, type Tile } from '@cad-gis-field/core/tiles';

/** The CAD texts that can be read in a view, a line at a time. They are gathered on first asking. */
export class WrittenTexts {
  private places: Map<string, Bounds[]> | undefined;

  constructor(
    private readonly tiles: Tile[],
    private readonly area: Bounds,
    private readonly legibleHeight: number,
  ) {}

  says(text: string, within: Bounds): boolean {
    this.places ??= this.gather();
    return this.places.get(text)?.some((place) => boundsOverlap(place, within)) ?? false;
  }

  private gather(): Map<string, Bounds[]> {
    const places = new Map<string, Bounds[]>();
    for (const tile of this.tiles) {
      const { kinds, sizes } = tile.arrays;
      tile.index.search(...this.area, (entity, ...bounds) => {
        if (kinds[entity] !== KIND.text || sizes[entity] < this.legibleHeight) return false;
        for (const line of tile.detailsOf(entity).text?.split('\n') ?? []) {
          if (!places.get(line.trim())?.push(bounds)) places.set(line.trim(), [bounds]);
        }
        return false;
      });
    }
    return places;
  }
}
