import {
  distanceBetween,
  edgeLength,
  edgeOf,
  forEachEdge,
  inverse,
  outlinesOf,
  pointOnEdge,
  SAME_CORNER,
  type Outline,
} from '../geometry';
import type { Coord, ShapeOf } from '../model';

/** A corner of a polygon, with the side that leaves it. */
export interface Corner {
  /** Counts from 1 through every ring, in the order the polygon was drawn. */
  number: number;
  at: Coord;
  /** Which of the polygon's outlines and holes it is on. */
  ring: number;
  side: {
    /** The number of the corner where it ends. */
    to: number;
    /** Along the arc, where it is one. */
    length: number;
    /** Of the straight line between its corners. */
    bearing: number | null;
    middle: Coord;
    /** Positive where the arc curves to the right, as on a road plan. */
    radius?: number;
  };
}

/** Without the sides that only repeat a corner. */
function sidesOf(outline: Outline): [from: Coord, to: Coord, bulge: number][] {
  const sides: [Coord, Coord, number][] = [];
  forEachEdge(outline, (from, to, bulge) => {
    if (distanceBetween(from, to) > SAME_CORNER) sides.push([from, to, bulge]);
  });
  return sides;
}

export function cornersOf(polygon: ShapeOf<'polygon'>): Corner[] {
  const corners: Corner[] = [];
  outlinesOf(polygon).forEach((outline, ring) => {
    const first = corners.length + 1;
    sidesOf(outline).forEach(([from, to, bulge], index, sides) => {
      const { arc } = edgeOf(from, to, bulge);
      const side = {
        to: first + ((index + 1) % sides.length),
        length: edgeLength(from, to, bulge),
        bearing: inverse(from, to).bearing,
        middle: pointOnEdge(from, to, arc ? bulge : 0, 0.5),
        radius: arc && -Math.sign(bulge) * arc.radius,
      };
      corners.push({ number: first + index, at: from, ring, side });
    });
  });
  return corners;
}

export const nearestCorner = (corners: Corner[], at: Coord): Corner =>
  corners.reduce((best, corner) =>
    distanceBetween(corner.at, at) < distanceBetween(best.at, at) ? corner : best,
  );

/** Once round the ring of `start`, from there, and then round each of the others. */
export function walkFrom(corners: Corner[], start: Corner): Corner[] {
  const own = corners.filter(({ ring }) => ring === start.ring);
  return [
    ...own.filter(({ number }) => number >= start.number),
    ...own.filter(({ number }) => number < start.number),
    ...corners.filter(({ ring }) => ring !== start.ring),
  ];
}
