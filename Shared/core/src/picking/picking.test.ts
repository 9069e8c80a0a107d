import { describe, expect, it } from 'vitest';
import { arc, circle, line, point, polygon, square, text, tileOf } from '../tiles/testing';
import { entitiesWithVertexAt, pickAt, pickInBox } from '.';

const idsOf = (picks) => picks.map(({ entityId }) => entityId);

describe('pickAt', () => {
  const tap = (at, ...tiles) => pickAt({ tiles, at, radius: 1 });

  it('gives marks, lines, text and then insides, smallest first', () => {
    const plan = tileOf('plan', [
      polygon(square(-50, 50)),
      circle([0, 0], 9),
      text('12/3', [-1, -0.5]),
      line([-9, 0.1], [9, 0.1]),
      point(0.9, 0),
      point(1.1, 0),
    ]);
    expect(tap([0, 0], plan)).toMatchObject([
      {
        entityId: 'plan 4',
        layerId: 'plan',
        type: 'point',
        hit: 'mark',
        pointId: 'P4',
        distance: 0.9,
      },
      { type: 'polyline', hit: 'line', distance: 0.1 },
      { type: 'text', hit: 'text', text: '12/3' },
      { type: 'circle', hit: 'inside' },
      { type: 'polygon', hit: 'inside' },
    ]);
  });

  it('names an entity once, and leaves a tie to the order of layers', () => {
    const top = tileOf('top', [polygon(square(0, 9))]);
    const bottom = tileOf('bottom', [polygon(square(0, 9).reverse())]);
    for (const at of [
      [0.3, 0.1],
      [4, 4],
    ]) {
      expect(idsOf(tap(at, top, bottom))).toEqual(['top 0', 'bottom 0']);
      expect(idsOf(tap(at, bottom, top))).toEqual(['bottom 0', 'top 0']);
    }
  });

  it('finds nothing in a hole or on the chord of an arc', () => {
    const plan = tileOf('plan', [
      polygon(square(-50, 50), square(-9, 9)),
      arc([5, 0], [0, 5], [-5, 0]),
    ]);
    expect(tap([0, 0], plan)).toEqual([]);
    expect(idsOf(tap([3, 4.5], plan))).toEqual(['plan 1']);
  });

  it('gives the nearest eight', () => {
    const marks = tileOf(
      'marks',
      Array.from({ length: 30 }, (_, i) => point((29 - i) / 100, 0)),
    );
    expect(tap([0, 0], marks).map(({ pointId }) => pointId)).toEqual(
      [29, 28, 27, 26, 25, 24, 23, 22].map((i) => `P${i}`),
    );
  });
});

describe('pickInBox', () => {
  const diamond = [
    [10, 0],
    [0, 10],
    [-10, 0],
    [0, -10],
  ];
  const inside = [
    point(9, 0),
    line([9, 0], [0, 9]),
    circle([0, 0], 7),
    arc([6, 0], [0, 6], [-6, 0]),
    text('A', [0, 0]),
  ];
  const outside = [
    point(8, 8),
    line([0, 0], [6, 6]),
    circle([0, 0], 7.2),
    arc([8, 0], [0, 8], [-8, 0]),
    polygon(square(-20, 20)),
  ];
  const tiles = [tileOf('in', inside), tileOf('out', outside)];

  it('takes what is wholly inside a tilted box, drawn either way', () => {
    for (const corners of [diamond, [...diamond].reverse()]) {
      expect(idsOf(pickInBox({ tiles, corners }))).toEqual(inside.map((_, i) => `in ${i}`));
    }
  });

  it('takes nothing with a box of no size', () => {
    expect(pickInBox({ tiles, corners: Array(4).fill([9, 0]) })).toEqual([]);
  });
});

describe('entitiesWithVertexAt', () => {
  it('gives those that share the corner, and not those that pass by or lie 1 mm off', () => {
    const tiles = [
      tileOf('shares', [polygon(square(0, 9)), line([0, 0], [0, 5], [0.00005, 0]), point(0, 0, 3)]),
      tileOf('near', [
        line([-5, 0], [5, 0]),
        point(0.001, 0),
        circle([0, 0], 2),
        text('A', [0, 0]),
      ]),
    ];
    expect(idsOf(entitiesWithVertexAt({ tiles, at: [0, 0] }))).toEqual([
      'shares 0',
      'shares 1',
      'shares 2',
    ]);
  });
});
