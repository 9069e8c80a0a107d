import { distanceBetween, FULL_TURN, type Edge } from '../geometry';
import type { Coord, Path } from '../model';
import type { Junction } from './junctions';
import type { Link } from './network';
import { inSlices, type Work } from './work';

interface Corner {
  at: Coord;
  /** Anticlockwise, once sorted. */
  leaving: HalfEdge[];
}

/** One side of a link. Its face is on its left. */
interface HalfEdge {
  from: Corner;
  twin: HalfEdge;
  sweep: number;
  source: Edge;
  heading: number;
  ring?: HalfEdge[];
}

const chordOf = ({ from, twin }: HalfEdge): number => distanceBetween(from.at, twin.from.at);

/** Adds a link, unless one that runs within `reach` of it joins the same corners. */
function connect(from: Corner, to: Corner, { sweep, source }: Link, reach: number): void {
  const isCopy = (other: HalfEdge): boolean =>
    other.twin.from === to &&
    (Math.abs(Math.tan(other.sweep / 4) - Math.tan(sweep / 4)) * chordOf(other)) / 2 <= reach;
  if (from.leaving.some(isCopy)) return;
  const forth = { from, sweep, source, heading: 0 } as HalfEdge;
  forth.twin = { from: to, twin: forth, sweep: -sweep, source, heading: 0 };
  from.leaving.push(forth);
  to.leaving.push(forth.twin);
}

/** By the way to a place a little along each, which tells a curve from its own tangent. */
function sortAround({ at, leaving }: Corner): void {
  if (leaving.length < 3) return;
  const probe = leaving.reduce((least, half) => Math.min(least, chordOf(half)), Infinity) / 2;
  for (const half of leaving) {
    const [e, n] = half.twin.from.at;
    const bend = half.sweep / 2;
    const probed = Math.asin((probe * Math.sin(bend)) / chordOf(half));
    const heading = Math.atan2(n - at[1], e - at[0]) - bend + probed;
    half.heading = heading - FULL_TURN * Math.floor(heading / FULL_TURN);
  }
  leaving.sort((a, b) => a.heading - b.heading);
}

function nextOf({ twin }: HalfEdge): HalfEdge {
  const { leaving } = twin.from;
  return leaving[(leaving.indexOf(twin) || leaving.length) - 1];
}

function* walk(corners: Corner[], from: number, to: number): Work<HalfEdge[][]> {
  const rings: HalfEdge[][] = [];
  yield* inSlices(corners, from, to, ({ leaving }) => {
    for (const first of leaving) {
      if (first.ring) continue;
      const ring: HalfEdge[] = [];
      for (let half = first; !half.ring; half = nextOf(half)) {
        half.ring = ring;
        ring.push(half);
      }
      rings.push(ring);
    }
  });
  return rings;
}

function pathOf(ring: HalfEdge[]): Path {
  // Where only a loose end met a line, the line has no corner.
  const isCorner = (i: number): boolean =>
    ring[i].from.leaving.length > 2 || ring[i].source !== ring[(i || ring.length) - 1].source;
  const first = Math.max(
    0,
    ring.findIndex((_, i) => isCorner(i)),
  );
  const vertices: Coord[] = [];
  const sweeps: number[] = [];
  for (let step = 0; step < ring.length; step++) {
    const i = (first + step) % ring.length;
    if (step === 0 || isCorner(i)) {
      vertices.push(ring[i].from.at);
      sweeps.push(0);
    }
    sweeps[sweeps.length - 1] += ring[i].sweep;
  }
  if (!sweeps.some(Boolean)) return { vertices };
  return { vertices, bulges: sweeps.map((sweep) => Math.tan(sweep / 4)) };
}

/** Every face's outer ring, anticlockwise, and the outside of every connected group, clockwise. */
export function* ringsOf(links: Link[], reach: number, from: number, to: number): Work<Path[]> {
  const share = (fraction: number): number => from + (to - from) * fraction;
  const byJunction = new Map<Junction, Corner>();
  function cornerAt(junction: Junction): Corner {
    let corner = byJunction.get(junction);
    if (!corner) byJunction.set(junction, (corner = { at: junction.corner as Coord, leaving: [] }));
    return corner;
  }
  yield* inSlices(links, from, share(0.3), (link) =>
    connect(cornerAt(link.from), cornerAt(link.to), link, reach),
  );
  const corners = [...byJunction.values()];
  yield* inSlices(corners, share(0.3), share(0.45), sortAround);
  yield* walk(corners, share(0.45), share(0.6));

  // A link with the same face on both sides is a loose end, or a bridge to an island.
  yield* inSlices(corners, share(0.6), share(0.65), (corner) => {
    corner.leaving = corner.leaving.filter((half) => half.ring !== half.twin.ring);
  });
  yield* inSlices(corners, share(0.65), share(0.7), ({ leaving }) => {
    for (const half of leaving) half.ring = undefined;
  });
  const rings = yield* walk(corners, share(0.7), share(0.85));
  const paths: Path[] = [];
  yield* inSlices(rings, share(0.85), to, (ring) => paths.push(pathOf(ring)));
  return paths;
}
