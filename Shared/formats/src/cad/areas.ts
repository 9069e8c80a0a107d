import { distanceBetween, shapeProblem } from '@cad-gis-field/core/geometry';
import type { Coord, Path, ShapeOf } from '@cad-gis-field/core/model';
import { checkSize } from './blockLimits';
import {
  flattenEllipse,
  flattenPath,
  pathOfArc,
  reversedBulges,
  staysExact,
  transformPath,
} from './conics';
import type { AreaFigure, CurveFigure, Work } from './drawing';
import { nestRings } from './nesting';
import { flattenSpline } from './splines';
import type { Transform } from './transform';

/** Ends this close are one vertex, computed twice. */
export const SAME_VERTEX = 1e-6;

interface Edge extends Required<Path> {
  /** Its ends are the file's own numbers. */
  exact: boolean;
}

export const polygonOf = (parts: Path[][]): ShapeOf<'polygon'> => ({
  type: 'polygon',
  geometry: { parts },
});

function* pathOf(curve: CurveFigure, transform: Transform, tolerance: number): Work<Path> {
  if (curve.kind === 'spline')
    return { vertices: yield* flattenSpline(curve, transform, tolerance) };
  if (curve.kind === 'ellipse') return { vertices: flattenEllipse(curve, transform, tolerance) };
  const path = curve.kind === 'arc' ? pathOfArc(curve) : curve;
  if (staysExact(path, transform)) return transformPath(path, transform);
  return { vertices: yield* flattenPath(path, transform, tolerance) };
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

/** A hatch as a polygon, or undefined where none of its loops encloses anything. */
export function* areaShape(
  { loops }: AreaFigure,
  transform: Transform,
  tolerance: number,
): Work<ShapeOf<'polygon'> | undefined> {
  const rings: Path[] = [];
  const size = { entities: 1, vertices: 0 };
  for (const loop of loops) {
    const edges: Edge[] = [];
    for (const curve of loop) {
      const { vertices, bulges = vertices.map(() => 0) } = yield* pathOf(
        curve,
        transform,
        tolerance,
      );
      if (vertices.length > 0) edges.push({ vertices, bulges, exact: curve.kind === 'path' });
      size.vertices += vertices.length;
      yield checkSize(size);
    }
    const ring = chain(edges);
    if (!shapeProblem(polygonOf([[ring]]))) rings.push(ring);
  }
  if (rings.length === 0) return undefined;
  return polygonOf(rings.length === 1 ? [rings] : yield* nestRings(rings));
}
