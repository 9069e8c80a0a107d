import { describe, expect, it } from 'vitest';
import truth from '../testing/fixtures/survey-maths.json';
import { containsPoint, distanceBetween, edgesOf, intersectEdges } from '.';

function edgeFrom({ type, points, centre, radius }) {
  if (type === 'circle') return edgesOf({ type, geometry: { centre, radius } })[0];
  if (type === 'segment') return edgesOf({ type: 'polyline', geometry: { vertices: points } })[0];
  const [start, through, end] = points;
  return edgesOf({ type, geometry: { start, through, end } })[0];
}

describe('intersectEdges', () => {
  it.each(truth.intersections.cases)('$name', ({ a, b, expect: expected }) => {
    for (const [first, second] of [
      [a, b],
      [b, a],
    ]) {
      const { points, overlap } = intersectEdges(edgeFrom(first), edgeFrom(second));
      expect(overlap).toBe(expected.overlap);
      expect(points).toHaveLength(expected.points.length);
      for (const point of expected.points) {
        const miss = Math.min(...points.map((found) => distanceBetween(found, point)));
        expect(miss).toBeLessThan(truth.intersections.tolerance.length);
      }
    }
  });

  it('tells arcs of one circle that share a stretch from those that share their ends', () => {
    const arc = (...points) => edgeFrom({ type: 'arc', points });
    const upper = arc([5, 0], [0, 5], [-5, 0]);
    expect(intersectEdges(upper, arc([5, 0], [0, -5], [-5, 0]))).toEqual({
      points: [
        [5, 0],
        [-5, 0],
      ],
      overlap: false,
    });
    expect(intersectEdges(upper, arc([-5, 0], [3, 4], [5, 0])).overlap).toBe(true);
    expect(intersectEdges(upper, arc([4, 3], [3, 4], [0.0, 5])).overlap).toBe(true);
  });
});

describe('containsPoint', () => {
  const square = (from, to) => ({
    vertices: [
      [from, from],
      [to, from],
      [to, to],
      [from, to],
    ],
  });
  const polygon = (...parts) => ({ type: 'polygon', geometry: { parts } });

  it('leaves out holes and takes in every part', () => {
    const parcel = polygon([square(0, 10), square(4, 6)], [square(20, 30)]);
    const places = [
      [1, 1],
      [5, 5],
      [25, 25],
      [15, 15],
      [-1, 0],
      [1, 4],
    ];
    expect(places.map((place) => containsPoint(parcel, place))).toEqual([
      true,
      false,
      true,
      false,
      false,
      true,
    ]);
  });

  it('follows arcs that bulge out and in, also on their chords', () => {
    const shape = polygon([{ ...square(0, 10), bulges: [1, -0.5, 0, 0] }]);
    const inside = [
      [5, -4.999],
      [5, 0],
      [7.499, 5],
    ];
    const outside = [
      [5, -5.001],
      [7.501, 5],
      [10, 5],
      [0.5, -4],
    ];
    expect(inside.filter((place) => !containsPoint(shape, place))).toEqual([]);
    expect(outside.filter((place) => containsPoint(shape, place))).toEqual([]);
  });

  it('holds the centre of a round ring of two vertices, however it is turned', () => {
    for (const [e, n] of [
      [5, 0],
      [0, 5],
      [3, 4],
      [-3, 4],
    ]) {
      const ring = {
        vertices: [
          [e, n],
          [-e, -n],
        ],
        bulges: [1, 1],
      };
      expect(containsPoint(polygon([ring]), [0, 0])).toBe(true);
    }
  });
});
