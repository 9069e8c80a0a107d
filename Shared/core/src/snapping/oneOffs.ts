import {
  distanceBetween,
  fractionBeside,
  nearestOnEdge,
  pointAlong,
  SAME_CORNER,
  type Edge,
} from '../geometry';
import { coordOf, type Coord } from '../model';
import { snapOf } from './candidates';
import { extensionSnap } from './extension';
import type { OneOffSnap, Snap, SnapQuery } from './snap';
import { edgesInReach, Surroundings } from './surroundings';

function centreSnap(query: SnapQuery): Snap | undefined {
  let best: Snap | undefined;
  let nearest = query.radius;
  for (const { run, edge, distance } of edgesInReach(query)) {
    const { from, to, arc } = edge;
    if (!arc) continue;
    const coord = coordOf(arc.centreE, arc.centreN, from[2] === to[2] ? from[2] : undefined);
    const away = Math.min(distance, distanceBetween(coord, query.at));
    if (best ? away >= nearest : away > nearest) continue;
    nearest = away;
    best = snapOf('centre', { run, coord });
  }
  return best;
}

/** A straight edge's foot may lie beyond its ends; an arc has up to two, on the arc itself. */
function feetOn(edge: Edge, from: Coord): Coord[] {
  const { arc } = edge;
  if (!arc) return [pointAlong(edge, fractionBeside(edge, from))];
  const opposite: Coord = [2 * arc.centreE - from[0], 2 * arc.centreN - from[1]];
  return [from, opposite]
    .map((side) => fractionBeside(edge, side))
    .filter((fraction) => fraction <= 1)
    .map((fraction) => pointAlong(edge, fraction));
}

function perpendicularSnap(query: SnapQuery): Snap | undefined {
  const { at, radius, previous } = query;
  if (!previous) return undefined;
  const edges = Surroundings.of(query, at, radius).widest().edges();
  for (const { run, edge } of edges.sort((a, b) => a.distance - b.distance)) {
    const [coord] = feetOn(edge, previous)
      .filter((foot) => distanceBetween(foot, previous) > SAME_CORNER)
      .sort((a, b) => distanceBetween(a, at) - distanceBetween(b, at));
    if (!coord) continue;
    const guide = { vertices: [previous, coord, nearestOnEdge(edge, coord)] };
    return { ...snapOf('perpendicular', { run, coord }), guide };
  }
  return undefined;
}

export const ONE_OFF_FINDERS: Record<OneOffSnap, (query: SnapQuery) => Snap | undefined> = {
  centre: centreSnap,
  perpendicular: perpendicularSnap,
  extension: extensionSnap,
};
