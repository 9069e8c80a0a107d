import { KIND, type Tile } from '@cad-gis-field/core/tiles';
import type { SkPathBuilder } from '@shopify/react-native-skia';
import { clipToBox, type PixelBox } from './clip';

const MAX_SAG_PX = 0.15;

/** Turns ground coordinates into a Skia path, in north-up pixels from a local origin. */
export class Tracer {
  private points: number[] = [];
  private leavesBox = false;

  constructor(
    private readonly originE: number,
    private readonly originN: number,
    readonly scale: number,
    private readonly box: PixelBox,
    /** Vertices closer than this many pixels to the last one are left out. */
    private readonly minStep = 0,
  ) {}

  x(e: number): number {
    return (e - this.originE) / this.scale;
  }

  y(n: number): number {
    return (this.originN - n) / this.scale;
  }

  /** Adds the lines of a polyline, polygon, arc or circle. */
  traceEntity(path: SkPathBuilder, tile: Tile, entity: number): void {
    const { coords, bulges, sizes, firstPath, firstVertex, kinds } = tile.arrays;
    if (kinds[entity] === KIND.circle) {
      const [e, n] = tile.coordAt(tile.firstVertexOf(entity));
      const radius = sizes[entity];
      return this.tracePath(path, [e + radius, n, e - radius, n], [1, 1], 0, 2, true);
    }
    const closed = kinds[entity] === KIND.polygon;
    for (let part = firstPath[entity]; part < firstPath[entity + 1]; part++) {
      this.tracePath(path, coords, bulges, firstVertex[part], firstVertex[part + 1], closed);
    }
  }

  /** Adds vertices `from` up to `to` of flat east, north pairs. */
  tracePath(
    path: SkPathBuilder,
    coords: ArrayLike<number>,
    bulges: ArrayLike<number>,
    from: number,
    to: number,
    closed: boolean,
  ): void {
    const { originE, originN, scale, minStep } = this;
    const last = closed ? to : to - 1;
    this.points = [];
    this.leavesBox = false;
    let x = (coords[2 * from] - originE) / scale;
    let y = (originN - coords[2 * from + 1]) / scale;
    let keptX = x;
    let keptY = y;
    this.add(x, y);
    for (let vertex = from + 1; vertex <= last; vertex++) {
      const at = 2 * (vertex === to ? from : vertex);
      const nextX = (coords[at] - originE) / scale;
      const nextY = (originN - coords[at + 1]) / scale;
      const bulge = bulges.length > 0 ? bulges[vertex - 1] : 0;
      if (bulge !== 0) this.addArc(x, y, nextX, nextY, bulge);
      x = nextX;
      y = nextY;
      if (vertex < last && Math.abs(x - keptX) < minStep && Math.abs(y - keptY) < minStep) continue;
      this.add(x, y);
      keptX = x;
      keptY = y;
    }
    const points = this.leavesBox ? clipToBox(this.points, this.box) : this.points;
    if (points.length > 0) path.moveTo(points[0], points[1]);
    for (let i = 2; i < points.length; i += 2) path.lineTo(points[i], points[i + 1]);
  }

  private add(x: number, y: number): void {
    const { box } = this;
    if (x < box[0] || y < box[1] || x > box[2] || y > box[3]) this.leavesBox = true;
    this.points.push(x, y);
  }

  /** Adds the points between an arc's ends, halving only the pieces that can be seen. */
  private addArc(x0: number, y0: number, x1: number, y1: number, bulge: number): void {
    const sagX = (-(y1 - y0) * bulge) / 2;
    const sagY = ((x1 - x0) * bulge) / 2;
    const sag = Math.abs(sagX) + Math.abs(sagY);
    if (sag <= Math.max(MAX_SAG_PX, this.minStep / 2)) return;
    const [left, top, right, bottom] = this.box;
    const hidden =
      Math.max(x0, x1) + sag < left ||
      Math.min(x0, x1) - sag > right ||
      Math.max(y0, y1) + sag < top ||
      Math.min(y0, y1) - sag > bottom;
    if (hidden && Math.abs(bulge) <= 1) return;
    const x = (x0 + x1) / 2 + sagX;
    const y = (y0 + y1) / 2 + sagY;
    const half = bulge / (1 + Math.sqrt(1 + bulge * bulge));
    this.addArc(x0, y0, x, y, half);
    this.add(x, y);
    this.addArc(x, y, x1, y1, half);
  }
}
