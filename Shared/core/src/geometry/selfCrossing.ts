import Flatbush from 'flatbush';
import type { Coord, ShapeOf } from '../model';
import { boundsOfEdge, edgesOf, SAME_CORNER, type Edge } from './edge';
import { intersectEdges } from './intersection';
import { distanceBetween } from './inverse';
import { flattenOutline } from './outline';

const isEndOf = (edge: Edge, place: Coord): boolean =>
  Math.min(distanceBetween(edge.from, place), distanceBetween(edge.to, place)) <= SAME_CORNER;

/** The directions in which a ring leaves a place that it passes, one pair for each pass. */
function passesThrough(ring: Coord[], place: Coord): [number, number][] {
  const isHere = (vertex: Coord): boolean => distanceBetween(vertex, place) <= SAME_CORNER;
  const towards = ([e, n]: Coord): number => Math.atan2(n - place[1], e - place[0]);
  const passes: [number, number][] = [];
  const away = ring.filter((vertex) => !isHere(vertex));
  let previous = away[away.length - 1];
  let passed = isHere(ring[ring.length - 1]);
  for (const vertex of ring) {
    if (isHere(vertex)) {
      passed = true;
      continue;
    }
    const detour =
      distanceBetween(previous, place) +
      distanceBetween(place, vertex) -
      distanceBetween(previous, vertex);
    if (passed || detour <= 1e-9) passes.push([towards(previous), towards(vertex)]);
    [previous, passed] = [vertex, false];
  }
  return passes;
}

/** Two passes that meet at a corner cross there only if their directions interleave. */
function crossAt(rings: Coord[][], place: Coord): boolean {
  const passes = rings.flatMap((ring) => passesThrough(ring, place));
  const side = ([a, b]: [number, number], direction: number): number =>
    Math.sign((direction - a) * (direction - b));
  return passes.some((pass, i) =>
    passes.slice(i + 1).some(([c, d]) => side(pass, c) * side(pass, d) < 0),
  );
}

/** Whether a polygon's outlines cross, which makes its shoelace area meaningless. Touching is allowed. */
export function crossesItself(polygon: ShapeOf<'polygon'>): boolean {
  const edges = edgesOf(polygon);
  if (edges.length < 3) return false;
  const boxes = edges.map(boundsOfEdge);
  const index = new Flatbush(edges.length);
  for (const box of boxes) index.add(...box);
  index.finish();

  let rings: Coord[][] | undefined;
  const cross = (a: Edge, b: Edge, place: Coord): boolean => {
    if (!isEndOf(a, place) && !isEndOf(b, place)) return true;
    const follow = (first: Edge, second: Edge): boolean =>
      distanceBetween(first.to, place) <= SAME_CORNER && first.to === second.from;
    if (follow(a, b) || follow(b, a)) return false;
    rings ??= polygon.geometry.parts
      .flat()
      .map((ring) => flattenOutline({ ...ring, closed: true }, 0.001));
    return crossAt(rings, place);
  };
  return edges.some((edge, i) =>
    index.collides(
      ...boxes[i],
      (j) => j > i && intersectEdges(edge, edges[j]).points.some((at) => cross(edge, edges[j], at)),
    ),
  );
}
