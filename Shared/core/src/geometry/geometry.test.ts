import { describe, expect, test } from 'vitest';
import truth from '../testing/fixtures/survey-maths.json';
import {
  arcOfEdge,
  bulgeThrough,
  edgeLength,
  flattenOutline,
  inverse,
  moveShape,
  outlineLength,
  shapeArea,
  shapeBounds,
  shapeProblem,
  toDegrees,
} from '.';

const near = (actual, expected, tolerance) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);
const ring = (rows) => ({
  vertices: rows.map(([e, n]) => [e, n]),
  bulges: rows.map((row) => row[2] ?? 0),
});
const polygon = (...rings) => ({ type: 'polygon', geometry: { parts: [rings.map(ring)] } });

describe('truth table', () => {
  test.each(truth.inverse.cases)('inverse: $name', ({ from, to, expect: right }) => {
    const { length, angle } = truth.inverse.tolerance;
    const result = inverse(from, to);
    for (const key of ['dE', 'dN', 'distance']) near(result[key], right[key], length);
    if (right.bearingDeg === null) return expect(result.bearing).toBeNull();
    near(((result.bearing - right.bearingDeg + 540) % 360) - 180, 0, angle);
    expect(result.bearing).toBeGreaterThanOrEqual(0);
    expect(result.bearing).toBeLessThan(360);
  });

  test.each(truth.arcs.cases)('arc: $name', ({ points: [start, through, end], expect: right }) => {
    const { length, angle, relativeToRadius } = truth.arcs.tolerance;
    const bulge = bulgeThrough(start, through, end);
    if (!right?.centre) return expect(bulge).toBeNull();
    const arc = arcOfEdge(...start, ...end, bulge);
    const slack = length + relativeToRadius * right.radius;
    near(arc.centreE, right.centre[0], slack);
    near(arc.centreN, right.centre[1], slack);
    near(arc.radius, right.radius, slack);
    near(toDegrees(arc.sweep), right.sweepDeg, angle);
    near(edgeLength(start, end, bulge), right.length, length);
  });

  test.each(truth.areas.cases)('area: $name', ({ outer, holes, expect: right }) => {
    const { area, length } = truth.areas.tolerance;
    near(shapeArea(polygon(outer, ...holes)), right.area, area);
    near(outlineLength({ ...ring(outer), closed: true }), right.outerPerimeter, length);
  });
});

const bulged = [
  [0, 0],
  [20, 0, 1],
  [20, 10],
  [0, 10],
];

test('bounds reach round an arc', () => {
  expect(shapeBounds(polygon(bulged))).toEqual([0, 0, 25, 10]);
});

test('a flattened arc stays within its tolerance', () => {
  const onArc = flattenOutline({ ...ring(bulged), closed: true }, 0.001).filter(([e]) => e >= 20);
  const sags = onArc.slice(1).map(([e, n], i) => {
    return 5 - Math.hypot((e + onArc[i][0]) / 2 - 20, (n + onArc[i][1]) / 2 - 5);
  });
  expect(Math.max(...sags)).toBeLessThanOrEqual(0.001);
  expect(Math.max(...sags)).toBeGreaterThan(0.0005);
});

test('a moved vertex lands on its target bit for bit and keeps its height', () => {
  const point = { type: 'point', geometry: { position: [0.1, 0.7, 5] } };
  const moved = moveShape(point, [0.1, 0.7], [487113.8, 4421889.926]);
  expect(moved.geometry.position).toEqual([487113.8, 4421889.926, 5]);
});

test.each([
  [
    polygon([
      [0, 0],
      [1, 0],
    ]),
    'at least 3 points',
  ],
  [
    polygon([
      [0, 0],
      [1, 0],
      [0, 0],
    ]),
    'at least 3 points',
  ],
  [
    {
      type: 'polyline',
      geometry: ring([
        [1, 1],
        [1, 1],
      ]),
    },
    'at least 2 points',
  ],
  [{ type: 'circle', geometry: { centre: [0, 0], radius: 0 } }, 'greater than 0'],
  [{ type: 'arc', geometry: { start: [0, 0], through: [1, 1], end: [3, 3] } }, 'straight line'],
  [{ type: 'point', geometry: { position: [NaN, 0] } }, 'not a number'],
])('invalid shape %# is refused', (shape, reason) => {
  expect(shapeProblem(shape)?.message).toContain(reason);
});
