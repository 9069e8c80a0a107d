import { shapeArea } from '@cad-gis-field/core/geometry';
import { describe, expect, it } from 'vitest';
import { at, bulged, extentOf, near, rectangle, ringOf, shapesOf } from './testing/dxf';

describe('HATCH', () => {
  const loop = (vertices) => [92, 2, 72, 1, 73, 1, 93, vertices.length, bulged(vertices), 97, 0];
  const hatch = (...loops) => [
    0,
    'HATCH',
    at(10, 0, 0, 0),
    91,
    loops.length,
    loops,
    75,
    0,
    98,
    1,
    at(10, 99, 99),
  ];
  const edge = (from, to) => [72, 1, at(10, ...from), at(11, ...to)];

  it('nests holes and islands, in any order', async () => {
    const squares = [
      [4, 4, 2, 2],
      [20, 0, 1, 1],
      [0, 0, 10, 10],
      [2, 2, 6, 6],
      [0, 0, 1, 1],
    ];
    const [shape] = await shapesOf(hatch(...squares.map((square) => loop(rectangle(...square)))));
    expect(shape.geometry.parts.map((rings) => rings.length)).toEqual([3, 1, 1]);
    expect(shapeArea(shape)).toBe(100 - 36 - 1 + 4 + 1);
  });

  it('takes a loop written twice once', async () => {
    const square = loop(rectangle(0, 0, 3, 3));
    expect((await shapesOf(hatch(square, square))).map(shapeArea)).toEqual([9]);
  });

  it('keeps a clockwise arc edge exact, and turns a reversed edge round', async () => {
    const arc = [72, 2, at(10, 0, 0), 40, 5, 50, 270, 51, 360, 73, 0];
    const shapes = await shapesOf(
      hatch([92, 1, 93, 3, edge([0, 0], [0, 5]), arc, edge([0, 0], [5, 0])]),
    );
    expect(shapeArea(shapes[0])).toBeCloseTo((25 * Math.PI) / 4, 9);
    expect(extentOf(shapes)).toEqual(near([0, 0, 5, 5]));
  });

  it('reads the angles of an elliptic edge as true angles', async () => {
    const arc = [72, 3, at(10, 0, 0), at(11, 2, 0), 40, 0.5, 50, 0, 51, 45, 73, 1];
    const [shape] = await shapesOf(hatch([92, 1, 93, 2, edge([0, 0], [2, 0]), arc]));
    expect(ringOf(shape).at(-1)).toEqual(near([Math.sqrt(0.8), Math.sqrt(0.8)]));
  });

  it('reads an MPOLYGON, with its offset', async () => {
    const shapes = await shapesOf(
      0,
      'MPOLYGON',
      at(10, 0, 0, 0),
      91,
      1,
      loop(rectangle(0, 0, 2, 2)),
      76,
      1,
      at(11, 100, 200),
    );
    expect(extentOf(shapes)).toEqual([100, 200, 102, 202]);
  });
});
