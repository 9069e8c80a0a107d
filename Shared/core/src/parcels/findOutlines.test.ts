import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { crossesItself, mapVertices, shapeArea, verticesOf } from '../geometry';
import { findOutlines } from './findOutlines';
import { featureOf, finished, loosened } from './testing';

const pairs = (numbers) => numbers.flatMap((e, i) => (i % 2 ? [] : [[e, numbers[i + 1]]]));
const line = (...numbers) => ({ type: 'polyline', geometry: { vertices: pairs(numbers) } });
const curve = (bulge, ...numbers) => ({
  type: 'polyline',
  geometry: { vertices: pairs(numbers), bulges: [bulge, 0] },
});
const polygon = (...numbers) => ({
  type: 'polygon',
  geometry: { parts: [[{ vertices: pairs(numbers) }]] },
});
const box = (w, s, e, n) => polygon(w, s, e, s, e, n, w, n);
const frame = (w, s, e, n) => line(w, s, e, s, e, n, w, n, w, s);
const text = (words, e, n, look = { align: 'center', anchor: 'middle' }) => ({
  type: 'text',
  text: words,
  geometry: { position: [e, n], height: 1, rotation: 0, ...look },
});
const LEFT = { align: 'left' };

const find = (boundaries, labels = [], { parcels = [], metresPerUnit = 1 } = {}) =>
  finished(
    findOutlines({
      boundaries: boundaries.map(featureOf),
      labels: labels.map(featureOf),
      parcels,
      metresPerUnit,
    }),
  );
const rounded = ({ shape }) => Number(shapeArea(shape).toFixed(3));
const areas = (...shapes) =>
  find(shapes)
    .unsettled.map(rounded)
    .sort((a, b) => a - b);
const numbered = (...given) =>
  Object.fromEntries(find(...given).numbered.map((one) => [one.numbers[0], rounded(one)]));

describe('faces of loose lines', () => {
  test('lines are cut where they cross or end on another', () => {
    expect(areas(frame(0, 0, 30, 20), line(10, -3, 10, 25), line(10, 5, 30, 5))).toEqual([
      100, 200, 300,
    ]);
  });

  test('a loose end encloses nothing and leaves no corner', () => {
    const { unsettled } = find([frame(0, 0, 30, 20), line(10, -3, 10, 8, 12, 9)]);
    expect(unsettled.map(({ shape }) => verticesOf(shape).length)).toEqual([4]);
  });

  test('an island is a hole, with or without a line to it, however deep it lies', () => {
    const nested = [frame(0, 0, 40, 25), frame(10, 10, 20, 15), frame(11, 11, 12, 12)];
    expect(areas(...nested)).toEqual([1, 49, 950]);
    expect(areas(...nested, line(0, 0, 10, 10))).toEqual([1, 49, 950]);
  });

  test('an island that touches the boundary is left out too', () => {
    const { unsettled } = find([frame(0, 0, 40, 25), line(20, 0, 25, 10, 15, 10, 20, 0)]);
    expect(unsettled.map(rounded).sort()).toEqual([50, 950]);
    expect(unsettled.some(({ shape }) => crossesItself(shape))).toBe(false);
  });

  test('arcs stay arcs, cut or whole, drawn once or twice', () => {
    const circle = { type: 'circle', geometry: { centre: [0, 0], radius: 10 } };
    expect(areas(circle, circle)).toEqual([314.159]);
    expect(areas(circle, line(0, -12, 0, 12))).toEqual([157.08, 157.08]);
    expect(areas(circle, frame(-20, -20, 20, 20))).toEqual([314.159, 1285.841]);
    expect(areas(curve(-1, -10, 0, 10, 0), line(-9.995, 0, 10.005, 0))).toEqual([157.08]);
  });

  test('a curve that leaves a line smoothly is on its own side of it', () => {
    const fillet = curve(Math.tan(Math.PI / 8), 20, 0, 30, 10);
    expect(areas(frame(0, 0, 30, 20), fillet)).toEqual([21.46, 578.54]);
  });

  test('a gap of 5 mm closes in any unit, and one of 5 cm does not', () => {
    const open = (gap) => line(gap, 0, 10, 0, 10, 10, 0, 10, 0, 0);
    expect(areas(open(0.005))).toEqual([100]);
    expect(areas(open(0.05))).toEqual([]);
    expect(find([open(0.016)], [], { metresPerUnit: 0.3048 }).unsettled).toHaveLength(1);
  });

  test('a finely drawn curve does not shrink to a corner', () => {
    const around = Array.from({ length: 1001 }, (_, i) => [
      Math.cos((i * Math.PI) / 500),
      Math.sin((i * Math.PI) / 500),
    ]);
    expect(areas(line(...around.flat()))[0]).toBeCloseTo(Math.PI, 2);
  });

  test('gaps and overshoots give back the true corners, at any angle and far from the origin', () => {
    const check = (angle, seed) => {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const placed = [box(0, 0, 20, 30), polygon(20, 0, 45, 0, 35, 12, 20, 12)].map((shape) =>
        mapVertices(shape, ([e, n]) => [500000 + e * cos - n * sin, 5300000 + e * sin + n * cos]),
      );
      const { unsettled } = find(loosened(placed, 0.005, seed));
      expect(unsettled.map(rounded).sort()).toEqual([240, 600]);
      for (const [e, n] of unsettled.flatMap(({ shape }) => verticesOf(shape))) {
        const misses = placed.flatMap(verticesOf).map((at) => Math.hypot(at[0] - e, at[1] - n));
        expect(Math.min(...misses)).toBeLessThan(1e-6);
      }
    };
    const angles = fc.double({ min: 0, max: 7, noNaN: true });
    fc.assert(fc.property(angles, fc.integer({ min: 1, max: 1e6 }), check), { seed: 5 });
  });
});

describe('closed outlines', () => {
  test('one becomes the parcel itself, once, though it is drawn twice', () => {
    const { numbered: found, unsettled } = find(
      [box(0, 0, 10, 10), box(0, 0, 10, 10)],
      [text('7', 5, 5)],
    );
    expect([found.length, unsettled.length]).toEqual([1, 0]);
    expect(found[0].feature.entity.type).toBe('polygon');
  });

  test('the two halves of a rectangle are not copies', () => {
    const halves = [polygon(0, 0, 10, 0, 10, 10), polygon(0, 0, 10, 10, 0, 10)];
    expect(numbered(halves, [text('1', 8, 2), text('2', 2, 8)])).toEqual({ 1: 50, 2: 50 });
  });

  test('loose lines part one among several numbers, but do not cut one with a single number', () => {
    const drawing = [box(0, 0, 30, 10), line(10, 0, 10, 10)];
    expect(numbered(drawing, [text('1', 5, 5), text('2', 20, 5)])).toEqual({ 1: 100, 2: 200 });
    expect(numbered(drawing, [text('1', 5, 5)])).toEqual({ 1: 300 });
  });

  test('a numbered outline within another is left out of it; a building is not', () => {
    const drawing = [box(0, 0, 40, 25), box(10, 10, 20, 15)];
    expect(numbered(drawing, [text('1', 30, 5), text('2', 15, 12)])).toEqual({ 1: 950, 2: 50 });
    expect(numbered(drawing, [text('1', 30, 5)])).toEqual({ 1: 1000 });
  });

  test('one that carries a name needs no label', () => {
    expect(numbered([{ ...box(0, 0, 10, 10), attributes: { name: '104/7' } }])).toEqual({
      '104/7': 100,
    });
  });
});

describe('labels', () => {
  const row = [box(0, 0, 10, 10), box(10, 0, 30, 10), box(30, 0, 60, 10)];

  test('outlines with none or several are left to settle', () => {
    const found = find(row, [text('1', 5, 5), text('1', 5, 7), text('2', 15, 5), text('3', 25, 5)]);
    expect(found.numbered.map((one) => one.numbers)).toEqual([['1']]);
    expect(found.unsettled.map((one) => one.numbers)).toEqual([['2', '3'], []]);
  });

  test('an area written under the number, or beside it, is no number', () => {
    const labels = [text('104/7\n100,00 m²', 5, 5), text('8', 20, 5), text('A=0.02 ha', 20, 3)];
    expect(numbered(row, labels)).toEqual({ '104/7': 100, 8: 200 });
  });

  test('one on the outline counts, and a street name beside a numbered outline does not', () => {
    const labels = [text('1', 5, 0), text('2', 20, 5), text('High St', 20, -0.8)];
    expect(numbered(row, labels)).toEqual({ 1: 100, 2: 200 });
  });

  test('labels that straddle boundaries settle each other along a row', () => {
    const labels = [
      text('104/3', 29, 5, LEFT),
      text('104/2', 9, 5, LEFT),
      text('104/1', -1, 5, LEFT),
    ];
    expect(numbered(row, labels)).toEqual({ '104/1': 100, '104/2': 200, '104/3': 300 });
  });

  test('one that two outlines could have is offered to both, and given to neither', () => {
    const found = find(row.slice(0, 2), [text('5', 10, 5)]);
    expect(found.numbered).toEqual([]);
    expect(found.unsettled).toMatchObject(Array(2).fill({ numbers: ['5'], doubtful: true }));
  });

  test('a block gives its number attribute, shown or not', () => {
    const attributes = { PARSEL_NO: '7', ADA: '104', ALAN: '100' };
    const shown = ['7', '100'].map((value, i) => ({ ...text(value, 5 + 15 * i, 5), attributes }));
    const hidden = { ...line(40, 4, 42, 6), attributes: { NR: '9' } };
    expect(numbered(row, [...shown, hidden])).toEqual({ '104/7': 100, 9: 300 });
  });
});

test('a parcel is not made again after one of its corners has been moved', () => {
  const parcel = { ...featureOf(box(0, 0, 10, 12)), parcel: { parcelNumber: '1' } };
  const found = find([frame(0, 0, 10, 10)], [text('1', 5, 5)], { parcels: [parcel] });
  expect(found).toMatchObject({ numbered: [], unsettled: [], known: 1 });
});
