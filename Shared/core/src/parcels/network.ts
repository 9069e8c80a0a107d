import {
  boundsOfEdge,
  distanceBetween,
  distanceToEdge,
  fractionBeside,
  FULL_TURN,
  intersectEdges,
  type Bounds,
  type Edge,
} from '../geometry';
import type { Coord } from '../model';
import { indexBoxes } from './boxIndex';
import { cornerOf, join, meetAtAnAngle, stopOn, type Junction, type Stop } from './junctions';
import { inSlices, type Work } from './work';

/** A stretch of a line between two corners, with no other corner on it. */
export interface Link {
  from: Junction;
  to: Junction;
  /** Radians turned anticlockwise; 0 where it is straight. */
  sweep: number;
  source: Edge;
}

interface Line {
  edge: Edge;
  start: Stop;
  end: Stop;
  between: Stop[];
}

/** Ties an end to another line, if it is within reach of that line's ends or middle. */
function tie(end: Stop, other: Line, box: Bounds, reach: number): boolean {
  const { at } = end;
  if (at[0] < box[0] || at[0] > box[2] || at[1] < box[1] || at[1] > box[3]) return false;
  const toStart = distanceBetween(at, other.start.at);
  const toEnd = distanceBetween(at, other.end.at);
  if (toStart <= reach || toEnd <= reach) {
    join(end, toStart <= toEnd ? other.start : other.end, reach);
    return true;
  }
  if (distanceToEdge(other.edge, at) > reach) return false;
  const stop = stopOn(other.edge, at, false);
  other.between.push(stop);
  join(end, stop, reach);
  return true;
}

function cross(a: Line, b: Line, tied: boolean, reach: number): void {
  if (tied && !a.edge.arc && !b.edge.arc) return;
  for (const at of intersectEdges(a.edge, b.edge).points) {
    const isNear = (end: Stop): boolean => distanceBetween(end.at, at) <= reach;
    // Copies of one curve, and a curve that leaves a line smoothly, weave about each other.
    const sameMeeting =
      tied && ([a.start, a.end, b.start, b.end].some(isNear) || !meetAtAnAngle(a.edge, b.edge, at));
    if (sameMeeting) continue;
    const [onA, onB] = [stopOn(a.edge, at, false), stopOn(b.edge, at, false)];
    a.between.push(onA);
    b.between.push(onB);
    join(onA, onB, reach);
  }
}

function stopsAlong({ edge, start, end, between }: Line, reach: number): Stop[] {
  between.sort((a, b) => fractionBeside(edge, a.at) - fractionBeside(edge, b.at));
  const stops = [start, ...between, end];
  for (let i = 1; i < stops.length; i++) {
    if (distanceBetween(stops[i - 1].at, stops[i].at) <= reach) join(stops[i - 1], stops[i], reach);
  }
  return stops;
}

/** Taken between the corners as they end up, so that the curve keeps its centre. */
function sweepBetween({ arc }: Edge, from: Coord, to: Coord): number {
  if (!arc) return 0;
  const angleOf = ([e, n]: Coord): number => Math.atan2(n - arc.centreN, e - arc.centreE);
  const turned = angleOf(to) - angleOf(from);
  // No piece is longer than the whole, so it lies within half a turn of half the whole.
  return turned + FULL_TURN * Math.round((arc.sweep / 2 - turned) / FULL_TURN);
}

/** Cuts edges wherever they cross or come within `reach`, and gives every junction its corner. */
export function* linksOf(edges: Edge[], reach: number, from: number, to: number): Work<Link[]> {
  const share = (fraction: number): number => from + (to - from) * fraction;
  const lines: Line[] = [];
  const boxes: Bounds[] = [];
  yield* inSlices(edges, from, share(0.1), (edge) => {
    const [start, end] = [stopOn(edge, edge.from, true), stopOn(edge, edge.to, true)];
    lines.push({ edge, start, end, between: [] });
    const box = boundsOfEdge(edge);
    boxes.push([box[0] - reach, box[1] - reach, box[2] + reach, box[3] + reach]);
  });
  const search = yield* indexBoxes(boxes, share(0.1));

  yield* inSlices(lines, share(0.1), share(0.8), (a, i) => {
    for (const j of search(boxes[i])) {
      if (j <= i) continue;
      const b = lines[j];
      let tied = tie(a.start, b, boxes[j], reach);
      tied = tie(a.end, b, boxes[j], reach) || tied;
      tied = tie(b.start, a, boxes[i], reach) || tied;
      tied = tie(b.end, a, boxes[i], reach) || tied;
      cross(a, b, tied, reach);
    }
  });

  const routes: Stop[][] = [];
  yield* inSlices(lines, share(0.8), share(0.85), (line) => routes.push(stopsAlong(line, reach)));
  const links: Link[] = [];
  yield* inSlices(routes, share(0.85), to, (stops) => {
    const source = stops[0].edge;
    for (let i = 1; i < stops.length; i++) {
      const [a, b] = [stops[i - 1].junction, stops[i].junction];
      if (a === b) continue;
      a.corner ??= cornerOf(a, reach);
      b.corner ??= cornerOf(b, reach);
      links.push({ from: a, to: b, sweep: sweepBetween(source, a.corner, b.corner), source });
    }
  });
  return links;
}
