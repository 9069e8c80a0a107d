import {
  distanceBetween,
  edgeOf,
  fractionBeside,
  isCircle,
  pointAlong,
  type Edge,
} from '../geometry';
import type { Coord, Path } from '../model';
import { snapOf } from './candidates';
import { stopOnGuide } from './guides';
import type { Snap, SnapQuery } from './snap';
import { edgesInReach, reachOf } from './surroundings';

interface Prolongation {
  /** Beside the pointer. */
  place: Coord;
  /** From the end that is prolonged, to well past `place`. */
  line: Edge;
}

function prolong(edge: Edge, at: Coord, overshoot: number): Prolongation | undefined {
  const fraction = fractionBeside(edge, at);
  if (isCircle(edge) || (fraction >= 0 && fraction <= 1)) return undefined;
  const { from, to, arc } = edge;
  const place = pointAlong(edge, fraction);
  if (!arc) {
    const beyond = (Math.sign(fraction) * overshoot) / distanceBetween(from, to);
    return { place, line: edgeOf(fraction > 1 ? to : from, pointAlong(edge, fraction + beyond)) };
  }
  // The bulge of the rest of the circle.
  const missing = 1 / Math.tan(arc.sweep / 4);
  const onwards = distanceBetween(to, place) <= distanceBetween(from, place);
  const line = onwards ? edgeOf(to, from, missing) : edgeOf(from, to, -missing);
  return { place, line };
}

function guideTo(line: Edge, coord: Coord): Path {
  const bulge = line.arc ? Math.tan((line.arc.sweep * fractionBeside(line, coord)) / 4) : 0;
  return { vertices: [line.from, coord], bulges: [bulge, 0] };
}

/** Of the prolongations in the aperture, favours the nearest and those of the nearest ends. */
export function extensionSnap(query: SnapQuery): Snap | undefined {
  const { at, radius } = query;
  const reach = reachOf(query);
  let best: { snap: Snap; line: Edge; score: number } | undefined;
  for (const { run, edge } of edgesInReach(query)) {
    const prolonged = prolong(edge, at, 2 * radius);
    if (!prolonged) continue;
    const { place, line } = prolonged;
    const offset = distanceBetween(place, at);
    const score = offset / radius + distanceBetween(line.from, at) / reach;
    if (offset > radius || (best && score >= best.score)) continue;
    best = { snap: snapOf('extension', { run, coord: place }), line, score };
  }
  if (!best) return undefined;
  const snap = stopOnGuide(query, best.line, best.snap.coord) ?? best.snap;
  return { ...snap, guide: guideTo(best.line, snap.coord) };
}
