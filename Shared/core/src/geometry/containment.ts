import type { Coord, Path, Shape } from '../model';
import { edgeOf } from './edge';
import { distanceBetween } from './inverse';
import { forEachEdge } from './outline';

/** Counts the chords that a ray to the east crosses, and the arcs' caps that hold the place. */
export function ringContains(ring: Path, at: Coord): boolean {
  const [e, n] = at;
  let inside = false;
  forEachEdge({ ...ring, closed: true }, (from, to, bulge) => {
    const straddles = from[1] > n !== to[1] > n;
    if (!straddles && bulge === 0) return;
    const dE = to[0] - from[0];
    const dN = to[1] - from[1];
    // A place on the chord itself counts as just east of it, or just north of a level one.
    const onLeft = (dE * (n - from[1]) - dN * (e - from[0]) || -dN || dE) > 0;
    if (straddles && onLeft === dN > 0) inside = !inside;
    const { arc } = edgeOf(from, to, bulge);
    if (!arc || onLeft === bulge > 0) return;
    if (distanceBetween([arc.centreE, arc.centreN], at) < arc.radius) inside = !inside;
  });
  return inside;
}

/** Whether a polygon or circle encloses a place, holes left out. On its edge, either may be said. */
export function containsPoint(shape: Shape, at: Coord): boolean {
  if (shape.type === 'circle') {
    return distanceBetween(shape.geometry.centre, at) < shape.geometry.radius;
  }
  if (shape.type !== 'polygon') return false;
  return shape.geometry.parts.some(
    (rings) => rings.length > 0 && rings.every((ring, index) => ringContains(ring, at) === !index),
  );
}
