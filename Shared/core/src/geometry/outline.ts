import { coordOf, type Coord, type Path, type Shape } from '../model';
import { arcOfEdge, bulgeThrough, chordCount, pointOnArc } from './arc';
import { samePlace } from './inverse';

export interface Outline extends Path {
  closed: boolean;
}

/** The lines of a shape. Points, text and symbols have none; a circle is two half circles. */
export function outlinesOf(shape: Shape): Outline[] {
  switch (shape.type) {
    case 'polyline':
      return [{ ...shape.geometry, closed: false }];
    case 'polygon':
      return shape.geometry.parts.flat().map((ring) => ({ ...ring, closed: true }));
    case 'arc': {
      const { start, through, end } = shape.geometry;
      const bulges = [bulgeThrough(start, through, end) ?? 0, 0];
      return [{ vertices: [start, end], bulges, closed: false }];
    }
    case 'circle': {
      const { centre, radius } = shape.geometry;
      const [e, n, h] = centre;
      const vertices = [coordOf(e + radius, n, h), coordOf(e - radius, n, h)];
      return [{ vertices, bulges: [1, 1], closed: true }];
    }
    default:
      return [];
  }
}

export function forEachEdge(
  { vertices, bulges, closed }: Outline,
  visit: (from: Coord, to: Coord, bulge: number, index: number) => void,
): void {
  const edgeCount = closed ? vertices.length : vertices.length - 1;
  for (let index = 0; index < edgeCount; index++) {
    const from = vertices[index];
    const to = vertices[(index + 1) % vertices.length];
    const bulge = bulges?.[index] ?? 0;
    visit(from, to, bulge !== 0 && !samePlace(from, to) ? bulge : 0, index);
  }
}

/** A height between two others is known only where both are. */
export function heightBetween(
  from: number | undefined,
  to: number | undefined,
  fraction: number,
): number | undefined {
  return from === undefined || to === undefined ? undefined : from + (to - from) * fraction;
}

/** The point a given fraction of the way along a straight or bulged edge. */
export function pointOnEdge(from: Coord, to: Coord, bulge: number, fraction: number): Coord {
  const [e, n] =
    bulge === 0
      ? [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction]
      : pointOnArc(arcOfEdge(from[0], from[1], to[0], to[1], bulge), fraction);
  return coordOf(e, n, heightBetween(from[2], to[2], fraction));
}

/** The outline's vertices, with each arc replaced by chords within `tolerance` of it. */
export function flattenOutline(outline: Outline, tolerance: number): Coord[] {
  if (!outline.bulges) return outline.vertices;
  const flat: Coord[] = [];
  forEachEdge(outline, (from, to, bulge) => {
    flat.push(from);
    if (bulge === 0) return;
    const chords = chordCount(arcOfEdge(from[0], from[1], to[0], to[1], bulge), tolerance);
    for (let step = 1; step < chords; step++)
      flat.push(pointOnEdge(from, to, bulge, step / chords));
  });
  return outline.closed ? flat : flat.concat(outline.vertices.slice(-1));
}
