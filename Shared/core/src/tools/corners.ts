import {
  distanceBetween,
  forEachEdge,
  mapVertices,
  outlinesOf,
  pointOnEdge,
  SAME_CORNER,
  verticesOf,
} from '../geometry';
import { coordOf, type Coord, type Path, type Shape } from '../model';

/** A vertex by its place in `verticesOf`, or with `insert`, the middle of the edge that leaves it. */
export interface Handle {
  index: number;
  insert: boolean;
  at: Coord;
}

/** Where a handle is taken to, or that its vertex goes. */
export type CornerEdit = { handle: Handle; to: Coord | 'removed' };

/** An arc with more is all but a whole circle. */
const MAX_BULGE = 1000;

const hasEdges = (shape: Shape): boolean => shape.type === 'polyline' || shape.type === 'polygon';
const hasCorners = (shape: Shape): boolean => hasEdges(shape) || shape.type === 'arc';

/** In order along the shape: each vertex, then the middle of its edge. */
export function handlesOf(shape: Shape): Handle[] {
  if (!hasEdges(shape)) return verticesOf(shape).map((at, index) => ({ index, insert: false, at }));
  const handles: Handle[] = [];
  let first = 0;
  for (const outline of outlinesOf(shape)) {
    forEachEdge(outline, (from, to, bulge, i) => {
      handles.push(
        { index: first + i, insert: false, at: from },
        { index: first + i, insert: true, at: pointOnEdge(from, to, bulge, 0.5) },
      );
    });
    first += outline.vertices.length;
    const last = outline.vertices[outline.vertices.length - 1];
    if (!outline.closed) handles.push({ index: first - 1, insert: false, at: last });
  }
  return handles;
}

export const isRemovable = (shape: Shape, handle: Handle): boolean =>
  hasEdges(shape) && !handle.insert;

/** Rebuilds the path that holds vertex `index`, given its place in that path. */
function editPath(shape: Shape, index: number, edit: (path: Path, at: number) => Path): Shape {
  let first = 0;
  const visit = (path: Path): Path => {
    const at = index - first;
    first += path.vertices.length;
    return at >= 0 && at < path.vertices.length ? edit(path, at) : path;
  };
  if (shape.type === 'polyline') return { ...shape, geometry: visit(shape.geometry) };
  if (shape.type !== 'polygon') return shape;
  return { ...shape, geometry: { parts: shape.geometry.parts.map((rings) => rings.map(visit)) } };
}

function spliced<T>(items: T[], at: number, count: number, ...added: T[]): T[] {
  return [...items.slice(0, at), ...added, ...items.slice(at + count)];
}

/** Of the arc from `from` to `to` that goes on round to `onward`: the inscribed angle gives it. */
function bulgeTowards(from: Coord, to: Coord, onward: Coord): number {
  const [aE, aN] = [from[0] - onward[0], from[1] - onward[1]];
  const [bE, bN] = [to[0] - onward[0], to[1] - onward[1]];
  return Math.tan(Math.atan2(aE * bN - aN * bE, aE * bE + aN * bN) / 2);
}

/** An arc is bent to pass through the new vertex, so one placed anywhere on it changes nothing. */
function withVertexAfter({ vertices, bulges }: Path, at: number, vertex: Coord): Path {
  const [from, to] = [vertices[at], vertices[(at + 1) % vertices.length]];
  const halves = [bulgeTowards(from, vertex, to), bulgeTowards(vertex, to, from)];
  // No arc reaches a place in line with the chord and beyond its end.
  const curved = bulges?.[at] && halves.every((bulge) => Math.abs(bulge) < MAX_BULGE);
  return {
    vertices: spliced(vertices, at + 1, 0, vertex),
    bulges: bulges && spliced(bulges, at, 1, ...(curved ? halves : [0, 0])),
  };
}

/** The two edges that met at the vertex become one straight edge. */
function withoutVertex({ vertices, bulges }: Path, at: number, closed: boolean): Path {
  const before = at === 0 && closed ? vertices.length - 1 : at - 1;
  const straightened = bulges?.map((bulge, i) => (i === before ? 0 : bulge));
  return {
    vertices: spliced(vertices, at, 1),
    bulges: straightened && spliced(straightened, at, 1),
  };
}

/** A vertex moved to a place with no height keeps its own. */
export function editCorner(shape: Shape, { handle, to }: CornerEdit): Shape {
  const { index, insert } = handle;
  if (to === 'removed') {
    return editPath(shape, index, (path, at) => withoutVertex(path, at, shape.type === 'polygon'));
  }
  if (insert) return editPath(shape, index, (path, at) => withVertexAfter(path, at, to));
  // A line that ends where it began has that corner twice.
  const isCopy = (vertex: Coord): boolean => hasEdges(shape) && sameCorner(vertex, handle.at);
  return mapVertices(shape, (vertex, i) => {
    if (i === index) return coordOf(to[0], to[1], to[2] ?? vertex[2]);
    return isCopy(vertex) ? coordOf(to[0], to[1], vertex[2]) : vertex;
  });
}

const sameCorner = (a: Coord | undefined, b: Coord | undefined): boolean =>
  a !== undefined && b !== undefined && distanceBetween(a, b) <= SAME_CORNER;

/** The vertices before and after a handle. */
export function besideHandle(shape: Shape, { index, insert }: Handle): (Coord | undefined)[] {
  let at = index;
  for (const { vertices, closed } of hasEdges(shape) ? outlinesOf(shape) : []) {
    const vertex = (i: number): Coord | undefined =>
      vertices[closed ? (i + vertices.length) % vertices.length : i];
    if (at < vertices.length) return [vertex(insert ? at : at - 1), vertex(at + 1)];
    at -= vertices.length;
  }
  return [undefined, undefined];
}

/**
 * The same edit in a neighbour, so that no gap opens between the two; undefined where the
 * neighbour does not share that corner or edge. Survey points never follow: they are evidence.
 * Nor does a boundary follow a symbol, a text or a circle that happens to stand on its corner.
 */
export function followCorner(neighbour: Shape, shape: Shape, edit: CornerEdit): Shape | undefined {
  if (!hasCorners(neighbour) || !hasCorners(shape)) return undefined;
  const { handle, to } = edit;
  const moves = !handle.insert && to !== 'removed';
  const [before, after] = besideHandle(shape, handle);
  const twin = handlesOf(neighbour).find((candidate) => {
    if (candidate.insert !== handle.insert || !sameCorner(candidate.at, handle.at)) return false;
    if (moves) return true;
    const [a, b] = besideHandle(neighbour, candidate);
    return (
      (sameCorner(a, before) && sameCorner(b, after)) ||
      (sameCorner(a, after) && sameCorner(b, before))
    );
  });
  if (!twin) return undefined;
  // A neighbour at another level, such as a wall top over its foot, follows in plan only.
  const level = to === 'removed' || twin.at[2] === handle.at[2];
  return editCorner(neighbour, { handle: twin, to: level ? to : [to[0], to[1]] });
}
