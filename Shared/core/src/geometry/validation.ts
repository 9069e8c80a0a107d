import type { Coord, Path, Shape } from '../model';
import { defineProblems, type Problem } from '../problems';
import { bulgeThrough } from './arc';
import { samePlace } from './inverse';
import { verticesOf } from './vertices';

const problem = defineProblems('geometry', {
  notFinite: 'A coordinate is not a number.',
  lineTooShort: 'A line needs at least 2 points.',
  polygonTooShort: 'A polygon needs at least 3 points.',
  radius: "A circle's radius must be greater than 0.",
  collinear: "An arc's three points must not lie on one straight line.",
  emptyText: 'Type the text first.',
  textHeight: 'The text height must be greater than 0.',
});

function hasDistinct(vertices: Coord[], wanted: number): boolean {
  const distinct: Coord[] = [];
  for (const vertex of vertices) {
    if (!distinct.some((seen) => samePlace(seen, vertex))) distinct.push(vertex);
    if (distinct.length === wanted) return true;
  }
  return false;
}

// Two vertices enclose an area when an arc joins them, as in a round hole.
const encloses = ({ vertices, bulges }: Path): boolean =>
  hasDistinct(vertices, bulges?.some((bulge) => bulge !== 0) ? 2 : 3);

const isFiniteCoord = (coord: Coord): boolean =>
  Number.isFinite(coord[0] + coord[1] + (coord[2] ?? 0));

/** Why a shape cannot be stored, or undefined where it can. */
export function shapeProblem(shape: Shape): Problem | undefined {
  if (!verticesOf(shape).every(isFiniteCoord)) return problem('notFinite');
  switch (shape.type) {
    case 'polyline':
      return hasDistinct(shape.geometry.vertices, 2) ? undefined : problem('lineTooShort');
    case 'polygon': {
      const { parts } = shape.geometry;
      const whole = parts.length > 0 && parts.every((rings) => rings[0] && rings.every(encloses));
      return whole ? undefined : problem('polygonTooShort');
    }
    case 'arc': {
      const { start, through, end } = shape.geometry;
      return bulgeThrough(start, through, end) === null ? problem('collinear') : undefined;
    }
    case 'circle': {
      const { radius } = shape.geometry;
      return radius > 0 && radius < Infinity ? undefined : problem('radius');
    }
    case 'text':
      if (shape.text.trim() === '') return problem('emptyText');
      return shape.geometry.height > 0 ? undefined : problem('textHeight');
    default:
      return undefined;
  }
}
