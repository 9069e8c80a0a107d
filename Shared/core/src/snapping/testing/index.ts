import fc from 'fast-check';
import { expect } from 'vitest';
import {
  distanceBetween,
  distanceToEdge,
  edgesOf,
  intersectEdges,
  isCircle,
  outlinesOf,
  pointAlong,
  samePlace,
  shapeProblem,
  verticesOf,
} from '../../geometry';
import type { Coord, Shape } from '../../model';
import { SNAP_MODES, type Snap, type SnapQuery } from '..';

const [EAST, NORTH] = [487_000, 4_421_000];

const placeOn = (steps: number) =>
  fc
    .tuple(fc.nat(steps), fc.nat(steps))
    .map(([e, n]): Coord => [EAST + (e * 80) / steps, NORTH + (n * 80) / steps]);
// The coarse lattice gives shared corners, overlaps, tangents and edges of zero length.
const place = fc.noBias(fc.oneof(placeOn(8), placeOn(80_000)));

const path = fc
  .array(fc.tuple(place, fc.constantFrom(0, 0, 0, 0, 1, -0.3, 2.5, 1e-4)), {
    minLength: 2,
    maxLength: 5,
  })
  .map((steps) => ({ vertices: steps.map(([at]) => at), bulges: steps.map(([, bulge]) => bulge) }));
// Long enough to be searched through its own index.
const contour = fc.tuple(place, fc.constantFrom(0, 0.8)).map(([[e, n], bulge]) => ({
  vertices: Array.from({ length: 70 }, (_, i): Coord => [
    e + i * 2.1 - 70,
    n + 9 * Math.sin(i / 3),
  ]),
  bulges: Array.from({ length: 70 }, (_, i) => (i % 5 === 4 ? bulge : 0)),
}));
const outline = fc.oneof({ arbitrary: path, weight: 14 }, contour);
const shapeOf = (type: string, geometry: fc.Arbitrary<unknown>, rest = {}) =>
  geometry.map((made) => ({ type, geometry: made, ...rest }) as Shape);

export const anyShape = fc
  .oneof(
    shapeOf('point', fc.record({ position: place })),
    shapeOf('symbol', fc.record({ position: place }), { symbolId: 'tree' }),
    shapeOf(
      'text',
      place.map((position) => ({ position, height: 2, rotation: 0 })),
      { text: 'A' },
    ),
    shapeOf('polyline', outline),
    shapeOf(
      'polygon',
      fc.array(outline, { minLength: 1, maxLength: 2 }).map((rings) => ({ parts: [rings] })),
    ),
    shapeOf('arc', fc.record({ start: place, through: place, end: place })),
    shapeOf('circle', fc.record({ centre: place, radius: fc.constantFrom(0.5, 10, 20, 33.3) })),
  )
  .filter((shape) => !shapeProblem(shape));

export const anyView = fc.record(
  {
    at: fc.noBias(placeOn(79_999)),
    radius: fc.constantFrom(0.31, 3.01, 12.01, 30.01, 400),
    settings: fc.record({
      modes: fc.record(
        Object.fromEntries(SNAP_MODES.map((mode) => [mode, fc.noBias(fc.boolean())])),
      ),
      grid: fc.constant({ spacing: 2.5, originE: 0.5, originN: -1 }),
    }),
    dragged: placeOn(8),
  },
  { requiredKeys: ['at', 'radius', 'settings'] },
);

function cornersOf(shape: Shape): Coord[] {
  if (shape.type === 'text' || shape.type === 'circle') return [];
  return shape.type === 'arc' ? outlinesOf(shape)[0].vertices : verticesOf(shape);
}

const pathsOf = (shape: Shape): Shape[] =>
  shape.type === 'polygon'
    ? shape.geometry.parts.flat().map((ring) => ({ ...shape, geometry: { parts: [[ring]] } }))
    : [shape];

/** Every candidate's distance, from the shapes themselves: no tiles, no index and no early stop. */
function bruteForce(shapes: Shape[], { at, settings, dragged }: Omit<SnapQuery, 'tiles'>) {
  const still = (coord: Coord) => !dragged || !samePlace(coord, dragged);
  const edges = shapes
    .filter((shape) => !['arc', 'circle'].includes(shape.type) || verticesOf(shape).every(still))
    .flatMap(pathsOf)
    .flatMap((owner) => edgesOf(owner).map((edge) => ({ ...edge, owner })))
    .filter((edge) => isCircle(edge) || (still(edge.from) && still(edge.to)));
  const endsAt = (edge, coord: Coord) => samePlace(edge.from, coord) || samePlace(edge.to, coord);
  const away = (coords: Coord[]) => coords.map((coord) => distanceBetween(coord, at));
  const { spacing, originE, originN } = settings.grid;
  const offGrid = (value: number) => Math.min(value % spacing, spacing - (value % spacing));
  return {
    endpoint: () => away(shapes.flatMap(cornersOf).filter(still)),
    intersection: () =>
      away(
        edges.flatMap((a, index) =>
          edges
            .slice(0, index)
            .flatMap((b) =>
              intersectEdges(a, b).points.filter(
                (coord) => a.owner !== b.owner || !endsAt(a, coord) || !endsAt(b, coord),
              ),
            ),
        ),
      ),
    midpoint: () =>
      away(edges.filter((edge) => !isCircle(edge)).map((edge) => pointAlong(edge, 0.5))),
    nearest: () => edges.map((edge) => distanceToEdge(edge, at)),
    grid: () => [Math.hypot(offGrid(at[0] - originE), offGrid(at[1] - originN))],
  };
}

/** Gives the mode that won, so that a test can show that it met them all. */
export function expectAsBruteForce(
  snap: Snap | undefined,
  shapes: Shape[],
  view: Omit<SnapQuery, 'tiles'>,
) {
  const distancesBy = bruteForce(shapes, view);
  const nearest = (mode) => distancesBy[mode]().reduce((a, b) => Math.min(a, b), Infinity);
  const mode = SNAP_MODES.find((one) => view.settings.modes[one] && nearest(one) <= view.radius);
  expect(snap?.mode).toBe(mode);
  if (snap)
    expect(Math.abs(distanceBetween(snap.coord, view.at) - nearest(mode))).toBeLessThan(1.1e-4);
  if (mode === 'endpoint') expect(shapes.flatMap(cornersOf)).toContainEqual(snap.coord);
  return mode;
}
