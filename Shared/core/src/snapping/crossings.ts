import {
  distanceBetween,
  distanceToEdge,
  intersectEdges,
  nearestOnEdge,
  TOUCHING,
  type Edge,
} from '../geometry';
import { coordOf, type Coord } from '../model';
import type { NearEdge } from '../tiles';
import type { Candidate } from './candidates';
import type { Surroundings } from './surroundings';

/** Pairs grow with the square, so only this many of the nearest edges are tried. */
export const MAX_CROSSING_EDGES = 150;
const HEIGHTS_AGREE = 0.001;
const ON_EDGE = 4 * TOUCHING;

const endsAt = ({ from, to }: Edge, place: Coord): boolean =>
  distanceBetween(from, place) <= TOUCHING || distanceBetween(to, place) <= TOUCHING;

/** A line's own bend is an endpoint, and no crossing. */
const isBend = (a: NearEdge, b: NearEdge, place: Coord): boolean =>
  a.run.path === b.run.path &&
  a.run.tile === b.run.tile &&
  endsAt(a.edge, place) &&
  endsAt(b.edge, place);

/** Where edges cross or touch, in plan: all such places, or enough to hold the nearest. */
export function crossingsIn(near: Surroundings, wanted: 'all' | 'nearest'): Candidate[] {
  const found: Candidate[] = [];
  if (near.edges().length < 2) return found;
  const edges = near.edges().slice();
  edges.sort((a, b) => a.distance - b.distance);
  const count = Math.min(edges.length, MAX_CROSSING_EDGES);
  let reach = near.radius;
  // No crossing is nearer than either of its edges.
  for (let i = 1; i < count && edges[i].distance <= reach; i++) {
    for (let j = 0; j < i; j++) {
      const { points } = intersectEdges(edges[j].edge, edges[i].edge);
      for (let k = 0; k < points.length; k++) {
        const distance = distanceBetween(points[k], near.at);
        if (distance > reach || isBend(edges[i], edges[j], points[k])) continue;
        found.push({ run: edges[j].run, coord: points[k], distance });
        if (wanted === 'nearest') reach = distance - TOUCHING;
      }
    }
  }
  return found;
}

function heightAt(edge: Edge, place: Coord): number | undefined {
  if (distanceBetween(edge.from, place) <= ON_EDGE) return edge.from[2];
  if (distanceBetween(edge.to, place) <= ON_EDGE) return edge.to[2];
  return nearestOnEdge(edge, place)[2];
}

/** Credits a crossing to its topmost line, with the height that its lines agree on, if any. */
export function withSharedHeight(crossing: Candidate, edges: NearEdge[]): Candidate {
  const { coord, distance } = crossing;
  const through = edges.filter(({ edge }) => distanceToEdge(edge, coord) <= ON_EDGE);
  let height: number | undefined;
  let agreed = true;
  for (const { edge } of through) {
    const own = edge.from.length + edge.to.length > 4 ? heightAt(edge, coord) : undefined;
    if (own === undefined) continue;
    height ??= own;
    agreed &&= Math.abs(own - height) <= HEIGHTS_AGREE;
  }
  const { run } = through[0] ?? crossing;
  return { run, distance, coord: coordOf(coord[0], coord[1], agreed ? height : undefined) };
}
