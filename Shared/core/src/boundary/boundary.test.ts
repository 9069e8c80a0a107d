import { expect, test } from 'vitest';
import { adjoins, cornersOf, distanceToBoundary, nearestCorner, walkFrom } from '.';

const polygon = (...rings) => ({ type: 'polygon' as const, geometry: { parts: [rings] } });
const box = (e: number, n: number, width: number, height: number) => ({
  vertices: [
    [e, n],
    [e + width, n],
    [e + width, n + height],
    [e, n + height],
  ],
});
const numbers = (corners) => corners.map(({ number }) => number);

test('each side has its length and bearing, and closes its own ring', () => {
  const corners = cornersOf(polygon(box(100, 100, 40, 25), box(110, 110, 10, 5)));
  expect(corners.map(({ side }) => side.length)).toEqual([40, 25, 40, 25, 10, 5, 10, 5]);
  expect(corners.slice(0, 4).map(({ side }) => side.bearing)).toEqual([90, 0, 270, 180]);
  expect(corners.map(({ side }) => side.to)).toEqual([2, 3, 4, 1, 6, 7, 8, 5]);
});

test('an arc is measured along its curve, and a repeated vertex is no corner', () => {
  const { vertices } = box(0, 0, 20, 20);
  const corners = cornersOf(polygon({ vertices: [...vertices, [0, 0]], bulges: [1, 0, 0, 0, 0] }));
  expect(numbers(corners)).toEqual([1, 2, 3, 4]);
  expect(corners[0].side).toMatchObject({ radius: -10, bearing: 90 });
  expect(corners[0].side.length).toBeCloseTo(10 * Math.PI, 9);
  expect(corners[0].side.middle[1]).toBeCloseTo(-10, 9);
});

test('the walk starts at the nearest corner, and finishes its ring before the next', () => {
  const corners = cornersOf(polygon(box(100, 100, 40, 25), box(110, 110, 10, 5)));
  const from = (at) => numbers(walkFrom(corners, nearestCorner(corners, at)));
  expect(from([137, 121])).toEqual([3, 4, 1, 2, 5, 6, 7, 8]);
  expect(from([121, 109])).toEqual([6, 7, 8, 5, 1, 2, 3, 4]);
});

test('neighbours need share no corner, but must not be across a lane', () => {
  const lot = polygon(box(0, 0, 40, 25));
  expect(adjoins(lot, polygon(box(40.01, 5, 10, 10)), 0.05)).toBe(true);
  expect(adjoins(lot, polygon(box(-50, 25, 200, 10)), 0.05)).toBe(true);
  expect(adjoins(lot, polygon(box(43, 0, 10, 25)), 0.05)).toBe(false);
  expect(distanceToBoundary(lot, [37, 21])).toBe(3);
});
