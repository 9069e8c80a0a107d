import { distanceBetween, edgeOf, SAME_CORNER, verticesOf } from '../geometry';
import type { Coord } from '../model';
import { stopOnGuide } from './guides';
import type { Snap, SnapQuery } from './snap';

type PreviousEdge = NonNullable<SnapQuery['previousEdge']>;

/** The unit direction in which an edge arrives at its end. */
function endDirection({ from, to, bulge }: PreviousEdge): Coord {
  const length = distanceBetween(from, to);
  const [e, n] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  const turn = 2 * Math.atan(bulge);
  return [e * Math.cos(turn) - n * Math.sin(turn), e * Math.sin(turn) + n * Math.cos(turn)];
}

/** Undefined only where the previous edge has no length, and so no direction. */
export function lockToRightAngle(query: SnapQuery, previousEdge: PreviousEdge): Snap | undefined {
  const { at, radius, draft } = query;
  const origin = previousEdge.to;
  const [e, n] = endDirection(previousEdge);
  if (Number.isNaN(e + n)) return undefined;

  const along = (unit: Coord, place: Coord): number =>
    (place[0] - origin[0]) * unit[0] + (place[1] - origin[1]) * unit[1];
  const directions: Coord[] = [
    [e, n],
    [-n, e],
    [n, -e],
    [-e, -n],
  ];
  const unit = directions.reduce((a, b) => (along(b, at) > along(a, at) ? b : a));
  const placeAt = (run: number): Coord => [origin[0] + unit[0] * run, origin[1] + unit[1] * run];
  const run = along(unit, at);

  const stop = stopOnGuide(query, edgeOf(origin, placeAt(run + 2 * radius)), placeAt(run));
  if (stop) return { ...stop, guide: { vertices: [origin, stop.coord] } };

  // Level with the shape's first vertex, so that the closing edge is square too.
  const first = draft?.[0] && verticesOf(draft[0])[0];
  const closingRun = first ? along(unit, first) : 0;
  if (first && closingRun > SAME_CORNER && Math.abs(closingRun - run) <= radius) {
    const coord = placeAt(closingRun);
    return { mode: 'rightAngle', coord, guide: { vertices: [origin, coord, first] } };
  }
  return { mode: 'rightAngle', coord: placeAt(run), guide: { vertices: [origin, placeAt(run)] } };
}
