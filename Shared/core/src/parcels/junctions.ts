import { distanceBetween, samePlace, type Edge } from '../geometry';
import type { Coord } from '../model';

/** A place on a line where it ends or meets another. */
export interface Stop {
  at: Coord;
  edge: Edge;
  /** The line was drawn to end here. */
  isEnd: boolean;
  junction: Junction;
}

/** Stops that are taken as one corner. */
export interface Junction {
  stops: Stop[];
  corner?: Coord;
}

/** In reaches. It keeps a finely drawn curve from shrinking to one corner, link by link. */
const WIDEST_JUNCTION = 4;
/** The sine below which two lines are too nearly parallel to fix a corner. */
const CLEAR_ANGLE = 0.05;
/** In reaches. A drawn end this near the computed corner is that corner, rounded. */
const ROUNDING = 0.07;

export function stopOn(edge: Edge, at: Coord, isEnd: boolean): Stop {
  const junction: Junction = { stops: [] };
  const stop = { at, edge, isEnd, junction };
  junction.stops.push(stop);
  return stop;
}

export function join(a: Stop, b: Stop, reach: number): void {
  if (a.junction === b.junction) return;
  const aIsLarger = a.junction.stops.length >= b.junction.stops.length;
  const kept = aIsLarger ? a.junction : b.junction;
  const merged = aIsLarger ? b.junction : a.junction;
  const apart = distanceBetween(kept.stops[0].at, merged.stops[0].at);
  if (apart > WIDEST_JUNCTION * reach && !samePlace(a.at, b.at)) return;
  for (const stop of merged.stops) {
    stop.junction = kept;
    kept.stops.push(stop);
  }
}

/** The unit vector square to an edge, beside a place. */
function normalAt({ from, to, arc }: Edge, at: Coord): [number, number] {
  const e = arc ? at[0] - arc.centreE : from[1] - to[1];
  const n = arc ? at[1] - arc.centreN : to[0] - from[0];
  const length = Math.sqrt(e * e + n * n);
  return [e / length, n / length];
}

export function meetAtAnAngle(a: Edge, b: Edge, at: Coord): boolean {
  const first = normalAt(a, at);
  const second = normalAt(b, at);
  return Math.abs(first[0] * second[1] - first[1] * second[0]) > CLEAR_ANGLE;
}

/** The place nearest to all the lines, by least squares; undefined where they run the same way. */
function meetingOf(stops: Stop[]): Coord | undefined {
  const origin = stops[0].at;
  let [ee, en, nn, sumE, sumN] = [0, 0, 0, 0, 0];
  for (const { edge, at } of stops) {
    const normal = normalAt(edge, at);
    const [e, n] = normal;
    const { from, arc } = edge;
    const offset = arc
      ? e * (arc.centreE - origin[0]) + n * (arc.centreN - origin[1]) + arc.radius
      : e * (from[0] - origin[0]) + n * (from[1] - origin[1]);
    ee += e * e;
    en += e * n;
    nn += n * n;
    sumE += e * offset;
    sumN += n * offset;
  }
  const determinant = ee * nn - en * en;
  if (determinant < ((CLEAR_ANGLE * stops.length) / 2) ** 2) return undefined;
  return [
    origin[0] + (nn * sumE - en * sumN) / determinant,
    origin[1] + (ee * sumN - en * sumE) / determinant,
  ];
}

/**
 * Where a junction's corner is. One that was drawn is kept digit for digit. Where the lines fall
 * short or overshoot, it is where they would meet, not where one of them happens to end.
 */
export function cornerOf({ stops }: Junction, reach: number): Coord {
  const ends = stops.filter((stop) => stop.isEnd);
  const first = (ends[0] ?? stops[0]).at;
  if (stops.every((stop) => stop.isEnd && samePlace(stop.at, first))) return first;
  const drawn = ends.find((a) =>
    ends.some((b) => samePlace(a.at, b.at) && meetAtAnAngle(a.edge, b.edge, a.at)),
  );
  if (drawn) return drawn.at;
  const meeting = meetingOf(stops);
  if (!meeting || distanceBetween(meeting, first) > 2 * reach) return first;
  return ends.find(({ at }) => distanceBetween(at, meeting) <= ROUNDING * reach)?.at ?? meeting;
}
