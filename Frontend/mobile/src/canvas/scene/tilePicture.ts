import { boundsAround, type Bounds } from '@cad-gis-field/core/geometry';
import { DEFAULT_LINE_WIDTH } from '@cad-gis-field/core/layers';
import type { Layer } from '@cad-gis-field/core/model';
import { KIND, type Tile, type TileStyle } from '@cad-gis-field/core/tiles';
import type { SkCanvas, SkPathBuilder, SkPicture } from '@shopify/react-native-skia';
import { inkFor } from '@/theme/ink';
import { DEFAULT_POINT_SYMBOL, SYMBOLS } from '@/theme/symbols';
import { drawCadText, LEGIBLE_PX } from './cadText';
import type { PixelBox } from './clip';
import { holdsOtherPoint } from './crowding';
import { drawSymbol } from './drawSymbol';
import type { Studio } from './studio';
import { Tracer } from './tracer';

export type LayerLook = Pick<Layer, 'id' | 'color' | 'style'>;

/** The part of a tile to record, and how. The picture's origin is the area's north-west corner. */
export interface TileFraming {
  area: Bounds;
  scale: number;
  /** Too much is in view for line widths, fills and symbols. */
  overview: boolean;
}

const FILL_OPACITY = 0.16;
const POINT_PX = 5;
/** Points whose symbols would merge into a blot are plain dots. */
const CROWDED_POINT_PX = 1.75;
const SYMBOL_PX = 9;
/** Room for a symbol or a wide line on the area's edge. */
const BLEED_PX = 16;
/** Smaller entities become specks, one for each square of this size. */
const SPECK_PX = 2;

/** What one of the tile's styles draws, gathered so that each takes one call. */
interface Batch {
  style: TileStyle;
  ink: string;
  lines: SkPathBuilder;
  dots: SkPathBuilder;
}

function drawBatch(
  canvas: SkCanvas,
  studio: Studio,
  { style, ink, lines, dots }: Batch,
  layer: LayerLook,
  overview: boolean,
): void {
  const { opacity } = layer.style;
  const width = style.lineWidth ?? layer.style.lineWidth ?? DEFAULT_LINE_WIDTH;
  const lineType = style.lineType ?? layer.style.lineType;
  const linePaint = studio.stroke(
    ink,
    overview ? 0 : width,
    overview ? 'solid' : lineType,
    opacity,
  );
  studio.drawPath(canvas, lines, linePaint);
  studio.drawPath(canvas, dots, studio.stroke(ink, 0, 'solid', opacity));
}

export function recordTile(
  studio: Studio,
  tile: Tile,
  layer: LayerLook,
  { area, scale, overview }: TileFraming,
): SkPicture {
  const [width, height] = [(area[2] - area[0]) / scale, (area[3] - area[1]) / scale];
  const box: PixelBox = [-BLEED_PX, -BLEED_PX, width + BLEED_PX, height + BLEED_PX];
  const tracer = new Tracer(area[0], area[3], scale, box, overview ? 1 : 0.25);
  const { coords, kinds, sizes, styleIndexes } = tile.arrays;
  const { opacity = 1, pointSymbol = DEFAULT_POINT_SYMBOL } = layer.style;
  const batches: Batch[] = [];
  const specks = new Set<number>();
  const isNewSpeck = (x: number, y: number): boolean => {
    const square = Math.floor(x / SPECK_PX) * 65536 + Math.floor(y / SPECK_PX);
    return specks.size < specks.add(square).size;
  };

  const isCrowded = (entity: number, vertex: number): boolean =>
    holdsOtherPoint(
      tile,
      entity,
      boundsAround([coords[vertex], coords[vertex + 1]], POINT_PX * scale),
    );

  return studio.record(box, (canvas) => {
    const addMark = (entity: number, batch: Batch): void => {
      const vertex = 2 * tile.firstVertexOf(entity);
      const at = { x: tracer.x(coords[vertex]), y: tracer.y(coords[vertex + 1]) };
      if (kinds[entity] === KIND.text) {
        const paint = studio.fill(batch.ink, opacity);
        drawCadText(canvas, studio, tile.detailsOf(entity), at, sizes[entity] / scale, paint);
      } else if (overview) {
        const { x, y } = at;
        if (!isNewSpeck(x, y)) return;
        batch.dots
          .moveTo(x - 1, y)
          .lineTo(x + 1, y)
          .moveTo(x, y - 1)
          .lineTo(x, y + 1);
      } else if (kinds[entity] === KIND.point && isCrowded(entity, vertex)) {
        canvas.drawCircle(at.x, at.y, CROWDED_POINT_PX, studio.fill(batch.ink, opacity));
      } else {
        const { symbolId } = batch.style;
        const size = symbolId ? SYMBOL_PX : POINT_PX;
        const paint = studio.stroke(batch.ink, 1.4, 'solid', opacity);
        drawSymbol(canvas, SYMBOLS[symbolId ?? pointSymbol], at, size, paint);
      }
    };

    const addFill = (entity: number, batch: Batch): void => {
      const rings = studio.newPath();
      tracer.traceEntity(rings, tile, entity);
      studio.drawPath(canvas, rings, studio.fill(batch.ink, FILL_OPACITY * opacity));
    };

    const speckSize = SPECK_PX * scale;
    tile.index.search(area[0], area[1], area[2], area[3], (entity, west, south, east, north) => {
      const kind = kinds[entity];
      if (kind === KIND.text && sizes[entity] < LEGIBLE_PX * scale) return false;
      const style = tile.styles[styleIndexes[entity]];
      const batch = (batches[styleIndexes[entity]] ??= {
        style,
        ink: inkFor(style.color ?? layer.color),
        lines: studio.newPath(),
        dots: studio.newPath(),
      });
      if (kind === KIND.point || kind === KIND.symbol || kind === KIND.text) {
        addMark(entity, batch);
      } else if (east - west < speckSize && north - south < speckSize && overview) {
        const [x, y] = [tracer.x(west), tracer.y(south)];
        if (!isNewSpeck(x, y)) return false;
        batch.dots.moveTo(x, y).lineTo(x + 1, y - 1);
      } else {
        const encloses = kind === KIND.polygon || kind === KIND.circle;
        if (!overview && encloses && (style.filled ?? layer.style.filled)) addFill(entity, batch);
        tracer.traceEntity(batch.lines, tile, entity);
      }
      return false;
    });
    batches.forEach((batch) => drawBatch(canvas, studio, batch, layer, overview));
  });
}
