import {
  distanceBetween,
  flattenOutline,
  shapeBounds,
  shapeProblem,
  signedRingArea,
  type Bounds,
} from '@cad-gis-field/core/geometry';
import type { Coord, Path, ShapeOf } from '@cad-gis-field/core/model';
import { flattenEllipse, pathOfArc, reversedBulges, transformPath } from './conics';
import type { AreaFigure, CurveFigure, Work } from './drawing';
import { flattenSpline } from './splines';
import type { Transform } from './transform';

/** Ends this close are one vertex, computed twice. */
export const SAME_VERTEX = 1e-6;
/** How many of a ring's vertices vote on whether it lies inside another, as some may touch it. */
const VOTERS = 5;

interface Edge extends Required<Path> {
  /** Its ends are the file's own numbers. */
  exact: boolean;
}

interface Ring {
  path: Path;
  flat: Coord[];
  bounds: Bounds;
  area: number;
}

export const polygonOf = (parts: Path[][]): ShapeOf<'polygon'> => ({
  type: 'polygon',
  geometry: { parts },
});

function* pathOf(curve: CurveFigure, transform: Transform, tolerance: number): Work<Path> {
  if (curve.kind === 'spline')
    return { vertices: yield* flattenSpline(curve, transform, tolerance) };
  if (curve.kind === 'ellipse') return { vertices: flattenEllipse(curve, transform, tolerance) };
  return transformPath(curve.kind === 'arc' ? pathOfArc(curve) : curve, transform, tolerance);
}

const endOf = ({ vertices }: Path): Coord => vertices[vertices.length - 1];

const gapTo = (point: Coord, edge: Edge): number =>
  Math.min(distanceBetween(point, edge.vertices[0]), distanceBetween(point, endOf(edge)));

const reversed = ({ vertices, bulges, exact }: Edge): Edge => ({
  vertices: [...vertices].reverse(),
  bulges: [...reversedBulges(bulges.slice(0, -1)).reverse(), 0],
  exact,
});

/** Joins edges end to end, whichever way each one runs. */
function chain(edges: Edge[]): Path {
  const vertices: Coord[] = [];
  const bulges: number[] = [];
  edges.forEach((given, index) => {
    const [start, end, reached] = [given.vertices[0], endOf(given), vertices[vertices.length - 1]];
    const runsBack =
      index > 0
        ? distanceBetween(reached, end) + SAME_VERTEX < distanceBetween(reached, start)
        : edges.length > 1 && gapTo(start, edges[1]) + SAME_VERTEX < gapTo(end, edges[1]);
    const edge = runsBack ? reversed(given) : given;
    edge.vertices.forEach((vertex, at) => {
      const last = vertices.length - 1;
      const joins = at === 0 && last >= 0 && distanceBetween(reached, vertex) < SAME_VERTEX;
      if (!joins) vertices.push(vertex);
      else if (edge.exact) vertices[last] = vertex;
      bulges[vertices.length - 1] = edge.bulges[at];
    });
  });
  if (vertices.length > 1 && distanceBetween(vertices[0], endOf({ vertices })) < SAME_VERTEX) {
    const [closing] = vertices.splice(-1);
    if (!edges[0].exact) vertices[0] = closing;
    bulges.pop();
  }
  return bulges.some((bulge) => bulge !== 0) ? { vertices, bulges } : { vertices };
}

function* ringOf(loop: CurveFigure[], transform: Transform, tolerance: number): Work<Ring | void> {
  const edges: Edge[] = [];
  for (const curve of loop) {
    const { vertices, bulges = vertices.map(() => 0) } = yield* pathOf(curve, transform, tolerance);
    if (vertices.length > 0) edges.push({ vertices, bulges, exact: curve.kind === 'path' });
    yield;
  }
  const path = chain(edges);
  if (shapeProblem(polygonOf([[path]]))) return;
  const bounds = shapeBounds(polygonOf([[path]]));
  const coarse = (bounds[2] - bounds[0] + bounds[3] - bounds[1]) * 1e-5;
  const flat = flattenOutline({ ...path, closed: true }, coarse);
  return { path, flat, bounds, area: Math.abs(signedRingArea(path)) };
}

function surrounds(ring: Coord[], [e, n]: Coord): boolean {
  let inside = false;
  for (let index = 0, before = ring.length - 1; index < ring.length; before = index++) {
    const a = ring[before];
    const b = ring[index];
    if (a[1] > n === b[1] > n) continue;
    if (e < a[0] + ((n - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) inside = !inside;
  }
  return inside;
}

const spans = (outer: Bounds, inner: Bounds): boolean =>
  outer[0] - SAME_VERTEX <= inner[0] &&
  outer[1] - SAME_VERTEX <= inner[1] &&
  outer[2] + SAME_VERTEX >= inner[2] &&
  outer[3] + SAME_VERTEX >= inner[3];

/** Votes with points just inside `inner`'s edges, since the two rings may share an edge. */
function contains(outer: Ring, { flat, path }: Ring): boolean {
  const inward = Math.sign(signedRingArea(path)) * 1e-4;
  let votes = 0;
  for (let voter = 0; voter < VOTERS; voter++) {
    const index = Math.floor((voter * flat.length) / VOTERS);
    const [a, b] = [flat[index], flat[(index + 1) % flat.length]];
    const e = (a[0] + b[0]) / 2 - (b[1] - a[1]) * inward;
    const n = (a[1] + b[1]) / 2 + (b[0] - a[0]) * inward;
    if (surrounds(outer.flat, [e, n])) votes++;
  }
  return votes > VOTERS / 2;
}

/** A hatch as a polygon: rings alternate between outline and hole as they nest. */
export function* areaShape(
  { loops }: AreaFigure,
  transform: Transform,
  tolerance: number,
): Work<ShapeOf<'polygon'>> {
  const rings: Ring[] = [];
  for (const loop of loops) {
    const ring = yield* ringOf(loop, transform, tolerance);
    if (ring) rings.push(ring);
  }
  rings.sort((a, b) => b.area - a.area);
  const parts = new Map<Ring, Path[]>();
  for (let index = 0; index < rings.length; index++) {
    const ring = rings[index];
    let around = index - 1;
    for (; around >= 0; around--) {
      if (spans(rings[around].bounds, ring.bounds) && contains(rings[around], ring)) break;
    }
    // A loop that is written twice is no hole in itself.
    if (around >= 0 && rings[around].area - ring.area <= ring.area * 1e-9) {
      rings.splice(index--, 1);
      continue;
    }
    const part = parts.get(rings[around]);
    if (part) part.push(ring.path);
    else parts.set(ring, [ring.path]);
    yield;
  }
  return polygonOf([...parts.values()]);
}
