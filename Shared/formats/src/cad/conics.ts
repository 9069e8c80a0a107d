import { arcOfEdge, samePlace, toDegrees, toRadians } from '@cad-gis-field/core/geometry';
import { coordOf, type Coord, type Path } from '@cad-gis-field/core/model';
import { checkSize } from './blockLimits';
import type { ArcFigure, EllipseFigure, PathFigure, Work } from './drawing';
import {
  areaScale,
  direction,
  dot,
  IDENTITY,
  keepsCircles,
  scaled,
  sum,
  transformPoint,
  transformVector,
  vectorOf,
  type Transform,
} from './transform';

/** Holds 1 mm on a whole ellipse of 50 km radius. */
const MOST_CHORDS = 16_384;
/** A smaller bulge is rounding noise, with a centre too far off to compute from. */
const LEAST_BULGE = 1e-8;

/** The anticlockwise sweep between two angles: 360 where they are whole turns apart. */
export function sweepBetween(start: number, end: number): number {
  if (start === end) return 0;
  const sweep = (((end - start) % 360) + 360) % 360;
  // Files round 2π to as few as six decimals.
  const wholeTurn = Math.abs(end - start) > 180 && Math.min(sweep, 360 - sweep) < 1e-4;
  return wholeTurn ? 360 : sweep;
}

export function pointOfArc({ centre, radius, start, sweep }: ArcFigure, fraction: number): Coord {
  const [cos, sin] = direction(start + sweep * fraction);
  return coordOf(centre[0] + radius * cos, centre[1] + radius * sin, centre[2]);
}

/** Vertices from one end of the curve to the other, with chords within `tolerance` of it. */
export function flattenEllipse(
  ellipse: EllipseFigure,
  transform: Transform,
  tolerance: number,
): Coord[] {
  const centre = transformPoint(transform, ellipse.centre);
  const major = transformVector(transform, ellipse.major);
  const minor = transformVector(transform, ellipse.minor);
  // A transform leaves the two radii oblique; this is the true semi-major axis.
  const [a, b] = [dot(major, major), dot(minor, minor)];
  const reach = Math.sqrt((a + b) / 2 + Math.hypot((a - b) / 2, dot(major, minor)));
  const step = Math.min(Math.sqrt((8 * tolerance) / reach), Math.PI / 8);
  const wanted = Math.ceil(toRadians(Math.abs(ellipse.sweep)) / step);
  // In fours, so that a whole ellipse has a vertex at each end of its axes.
  const chords = Math.min(wanted > 2 ? 4 * Math.ceil(wanted / 4) : 2, MOST_CHORDS);
  const isLevel = centre.length === 2 && major[2] === 0 && minor[2] === 0;
  const vertices: Coord[] = [];
  for (let index = 0; index <= chords; index++) {
    const [cos, sin] = direction(ellipse.start + (ellipse.sweep * index) / chords);
    const point = sum(vectorOf(centre), sum(scaled(major, cos), scaled(minor, sin)));
    vertices.push(isLevel ? [point[0], point[1]] : point);
  }
  if (Math.abs(ellipse.sweep) === 360) vertices[chords] = vertices[0];
  return vertices;
}

export function flattenArc(arc: ArcFigure, transform: Transform, tolerance: number): Coord[] {
  const radii = { major: coordOf(arc.radius, 0), minor: coordOf(0, arc.radius) };
  return flattenEllipse({ ...arc, ...radii, kind: 'ellipse' }, transform, tolerance);
}

/** An arc as two bulged edges, since one cannot make a whole circle. */
export function pathOfArc(arc: ArcFigure): PathFigure {
  const bulge = Math.tan(toRadians(arc.sweep) / 8);
  const vertices = [0, 0.5, 1].map((fraction) => pointOfArc(arc, fraction));
  return { kind: 'path', vertices, bulges: [bulge, bulge, 0], closed: false };
}

/** False where the transform makes ellipses of the path's arcs. */
export const staysExact = (path: PathFigure, transform: Transform): boolean =>
  !path.bulges || keepsCircles(transform);

/** For a path that stays exact. */
export function transformPath(path: PathFigure, transform: Transform): Path {
  const { bulges } = path;
  const vertices =
    transform === IDENTITY
      ? path.vertices
      : path.vertices.map((vertex) => transformPoint(transform, vertex));
  if (!bulges) return { vertices };
  return { vertices, bulges: areaScale(transform) > 0 ? bulges : reversedBulges(bulges) };
}

export function* flattenPath(
  path: PathFigure,
  transform: Transform,
  tolerance: number,
): Work<Coord[]> {
  const { vertices, bulges, closed } = path;
  const flat: Coord[] = [];
  for (const [index, from] of vertices.entries()) {
    flat.push(transformPoint(transform, from));
    const to = vertices[closed ? (index + 1) % vertices.length : index + 1];
    const bulge = bulges?.[index] ?? 0;
    if (!to || Math.abs(bulge) < LEAST_BULGE || samePlace(from, to)) continue;
    const arc = arcOfEdge(from[0], from[1], to[0], to[1], bulge);
    const figure: ArcFigure = {
      kind: 'arc',
      centre: coordOf(arc.centreE, arc.centreN, from[2]),
      radius: arc.radius,
      start: toDegrees(arc.startAngle),
      sweep: toDegrees(arc.sweep),
    };
    for (const vertex of flattenArc(figure, transform, tolerance).slice(1, -1)) flat.push(vertex);
    yield checkSize({ entities: 1, vertices: flat.length });
  }
  return flat;
}

/** The same arcs, turning the other way. */
export const reversedBulges = (bulges: number[]): number[] => bulges.map((bulge) => 0 - bulge);
