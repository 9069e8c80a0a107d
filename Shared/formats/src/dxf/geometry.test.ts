import { pointOnEdge, shapeArea } from '@cad-gis-field/core/geometry';
import { describe, expect, it } from 'vitest';
import {
  along,
  at,
  entities,
  entitiesOf,
  extentOf,
  furthestFrom,
  inUnit,
  line,
  near,
  polyline,
  read,
  rectangle,
  ringOf,
  shapesIn,
  shapesOf,
} from './testing/dxf';

const MIRRORED = at(210, 0, 0, -1);
const vertex = (coord, ...groups) => [0, 'VERTEX', at(10, ...coord), groups];
const ellipse = (radius) => [0, 'ELLIPSE', at(10, 0, 0), at(11, radius, 0), 40, 0.5];

describe('field check 25', () => {
  it('puts a circle with a downward extrusion on the right side', async () => {
    expect(await shapesOf(0, 'CIRCLE', at(10, -20, 5), 40, 2, MIRRORED)).toEqual([
      { type: 'circle', geometry: { centre: [20, 5], radius: 2 } },
    ]);
  });

  it.each([
    [[], 25],
    [MIRRORED, -25],
  ])('keeps a bulge exact, extruded as %j', async (extrusion, e) => {
    const corners = [
      [0, 0],
      [20, 0, 1],
      [20, 10],
      [0, 10],
    ];
    const [shape] = await shapesOf(polyline(corners, 70, 1, extrusion));
    const { vertices, bulges } = shape.geometry.parts[0][0];
    expect(pointOnEdge(vertices[1], vertices[2], bulges[1], 0.5)).toEqual(near([e, 5]));
    expect(shapeArea(shape)).toBeCloseTo(239.27, 3);
  });
});

it.each([
  ['POLYLINE', [vertex([1, 1]), vertex([5, 2])]],
  ['ELLIPSE', [at(10, 0, 0), at(11, 9, 0), 40, 0.5, 42, 1]],
  ['HATCH', [91, 1, 92, 2, rectangle(1, 1, 4, 3).map((corner) => at(10, ...corner))]],
])('mirrors a %s whose extrusion gives only its z', async (type, groups) => {
  const extruded = (...extrusion) => shapesOf(0, type, extrusion, groups);
  expect(await extruded(230, -1)).toEqual(await extruded(MIRRORED));
  expect(await extruded(230, -1)).not.toEqual(await extruded());
});

describe('lines', () => {
  it('keeps every digit, and a height only where the file has one', async () => {
    const ends = [
      [412012.2650000001, 5654001.857, 119.155],
      [412044.039, 5654008.472],
    ];
    expect((await shapesOf(line(...ends, MIRRORED)))[0].geometry).toEqual({ vertices: ends });
  });

  it('reads coordinates in any order', async () => {
    const [shape] = await shapesOf(0, 'LINE', 10, 1, 11, 3, 20, 2, 21, 4);
    expect(shape.geometry.vertices).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it.each([0, 1])('drops a repeated closing vertex, with flags %i', async (flags) => {
    const corners = rectangle(0, 0, 4, 3);
    expect(ringOf((await shapesOf(polyline([...corners, [0, 0]], 70, flags)))[0])).toEqual(corners);
  });

  it('reads past widths and vertex identifiers, whatever count is stated', async () => {
    const vertices = [at(10, 0, 0), 40, 1, 91, 7, 42, 0.5, at(10, 4, 0), 91, 8, 42, 2];
    expect((await shapesOf(0, 'LWPOLYLINE', 90, 9, 38, 12, vertices))[0].geometry).toEqual({
      vertices: [
        [0, 0, 12],
        [4, 0, 12],
      ],
      bulges: [0.5, 0],
    });
  });

  it('counts what leaves nothing in plan as skipped', async () => {
    const reading = await read(
      entities(line([1, 1, 0], [1, 1, 5]), polyline([]), 0, 'CIRCLE', at(10, 0, 0), 40, 0),
    );
    expect(reading.layers).toEqual([]);
    expect(reading.skipped).toEqual({ 0: { LINE: 1, LWPOLYLINE: 1, CIRCLE: 1 } });
  });

  it('goes round a SOLID, whose corners zigzag', async () => {
    const [solid] = await shapesOf(
      0,
      'SOLID',
      at(10, 0, 0),
      at(11, 4, 0),
      at(12, 0, 3),
      at(13, 4, 3),
    );
    expect(ringOf(solid)).toEqual(rectangle(0, 0, 4, 3));
  });
});

describe('POLYLINE', () => {
  it('takes its elevation when flat, and needs no SEQEND', async () => {
    const shapes = await shapesOf(
      0,
      'POLYLINE',
      at(10, 0, 0, 7),
      MIRRORED,
      vertex([1, 0, 0], 42, 1),
      vertex([3, 0, 0]),
      line([0, 0], [1, 1]),
    );
    expect(shapes[0].geometry).toEqual({
      vertices: [
        [-1, 0, -7],
        [-3, 0, -7],
      ],
      bulges: [-1, 0],
    });
    expect(shapes).toHaveLength(2);
  });

  it('keeps heights in 3D, and leaves out a spline frame', async () => {
    const vertices = [
      vertex([9, 9, 9], 70, 48),
      vertex([0, 0, 1], 70, 40),
      vertex([5, 0, 2], 70, 40),
    ];
    const [shape] = await shapesOf(0, 'POLYLINE', 70, 12, vertices, 0, 'SEQEND');
    expect(shape.geometry.vertices).toEqual([
      [0, 0, 1],
      [5, 0, 2],
    ]);
  });

  it('gives the faces of a polyface', async () => {
    const corners = rectangle(1, 1, 4, 3).map((corner) => vertex(corner, 70, 192));
    const faces = [
      [71, 1, 72, 2, 73, -3],
      [71, 1, 72, 3, 73, 4, 74, 0],
    ].map((face) => vertex([0, 0], 70, 128, face));
    expect((await shapesOf(0, 'POLYLINE', 70, 64, corners, faces)).map(shapeArea)).toEqual([6, 6]);
  });

  it('gives the cells of a mesh', async () => {
    const grid = [0, 2].flatMap((x) => [0, 1, 4].map((y) => vertex([x, y, 1], 70, 64)));
    expect((await shapesOf(0, 'POLYLINE', 70, 16, 71, 2, 72, 3, grid)).map(shapeArea)).toEqual([
      2, 6,
    ]);
  });
});

describe('curves', () => {
  it('runs an arc anticlockwise through east', async () => {
    const [arc] = await shapesOf(0, 'ARC', at(10, 10, 10), 40, 5, 50, 270, 51, 90);
    expect(arc.geometry).toEqual({ start: [10, 5], through: [15, 10], end: [10, 15] });
  });

  it('makes an ellipse of a tilted circle', async () => {
    const shapes = await shapesOf(0, 'CIRCLE', at(10, 0, 0, 0), 40, 10, at(210, 0.6, 0, 0.8));
    expect(shapes[0].type).toBe('polygon');
    expect(extentOf(shapes)).toEqual(near([-8, -10, 8, 10]));
  });

  it.each([
    [6, 0.001],
    [4, 1],
    [2, 0.001 / 0.3048],
  ])('flattens to 1 mm in unit %i, and little finer', async (unit, millimetre) => {
    const radius = 20_000 * millimetre;
    const ring = ringOf((await shapesIn(inUnit(unit), entities(ellipse(radius))))[0]);
    const curve = along((t) => [
      radius * Math.cos(2 * Math.PI * t),
      (radius / 2) * Math.sin(2 * Math.PI * t),
    ]);
    const error = furthestFrom([...ring, ring[0]], curve) / millimetre;
    expect(error).toBeLessThanOrEqual(1);
    expect(error).toBeGreaterThan(0.5);
  });

  it('stays small in an absurd unit', async () => {
    const [shape] = entitiesOf(await read(inUnit(7), entities(ellipse(50_000))));
    expect(ringOf(shape).length).toBeLessThan(2000);
  });

  it('follows the weights of a spline', async () => {
    const controls = [
      [50, 0],
      [50, 50],
      [0, 50],
    ].map((control) => at(10, ...control));
    const knots = [0, 0, 0, 1, 1, 1].map((knot) => [40, knot]);
    const [{ geometry }] = await shapesOf(
      0,
      'SPLINE',
      71,
      2,
      knots,
      41,
      1,
      41,
      Math.SQRT1_2,
      41,
      1,
      controls,
    );
    for (const [e, n] of geometry.vertices) expect(Math.hypot(e, n)).toBeCloseTo(50, 9);
    const circle = along((t) => [
      50 * Math.cos((t * Math.PI) / 2),
      50 * Math.sin((t * Math.PI) / 2),
    ]);
    expect(furthestFrom(geometry.vertices, circle)).toBeLessThanOrEqual(0.001);
  });

  it('draws the natural cubic through fit points', async () => {
    const fit = [
      [-10, 0],
      [0, 10],
      [10, 0],
    ].map((each) => at(11, ...each));
    const [{ geometry }] = await shapesOf(0, 'SPLINE', 71, 3, fit);
    const half = along((t) => [10 * t - 10, 15 * t - 5 * t ** 3]);
    expect(furthestFrom(geometry.vertices, half)).toBeLessThanOrEqual(0.001);
    expect(geometry.vertices.at(-1)).toEqual([10, 0]);
  });

  it('closes a spline of fit points without a corner', async () => {
    const fit = rectangle(-1, -1, 2, 2).map((each) => at(11, ...each));
    expect(extentOf(await shapesOf(0, 'SPLINE', 70, 1, fit))).toEqual(
      near([-1.375, -1.375, 1.375, 1.375]),
    );
  });
});
