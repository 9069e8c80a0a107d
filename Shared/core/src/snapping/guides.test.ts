import { describe, expect, it } from 'vitest';
import { arc, circle, line, point } from '../tiles/testing';
import { near, snapTo } from './testing/queries';

describe('one-off snaps', () => {
  const bend = arc([15, 20], [10, 25], [5, 20]);

  it('take a centre from the arc, or from the centre itself', () => {
    const shapes = [arc([18, 26], [10, 30], [2, 26]), point(10, 30.2), circle([50, 50, 7], 3)];
    for (const at of [
      [10, 30.3],
      [10.4, 20],
    ]) {
      expect(snapTo(shapes, at, { oneOff: 'centre' }).coord).toEqual(near(10, 20));
    }
    expect(snapTo(shapes, [53.5, 50], { oneOff: 'centre' }).coord).toEqual([50, 50, 7]);
    expect(snapTo(shapes, [10, 25], { oneOff: 'centre' })).toBeUndefined();
  });

  it('drop a perpendicular on a line, its prolongation or an arc', () => {
    const foot = (shape, at, previous) =>
      snapTo([shape], at, { oneOff: 'perpendicular', previous })?.coord;
    const wall = line([0, 0, 10], [10, 10, 20]);
    expect(foot(wall, [8, 8.2], [0, 6])).toEqual(near(3, 3, 13));
    expect(foot(wall, [8, 8.2], [10, 20])).toEqual(near(15, 15));
    expect(foot(bend, [10, 25], [16, 28])).toEqual(near(13, 24));
    expect(foot(wall, [8, 8.2], undefined)).toBeUndefined();
  });

  it('prolong a line or an arc, as far as a line across it', () => {
    const extend = (shapes, at, rest = {}) => snapTo(shapes, at, { oneOff: 'extension', ...rest });
    const wall = line([0, 0, 1], [4, 3, 2]);
    expect(extend([wall], [7.7, 6.4])).toMatchObject({
      mode: 'extension',
      coord: near(8, 6),
      guide: { vertices: [[4, 3, 2], near(8, 6)] },
    });
    expect(extend([wall], [-4, -3]).guide.vertices[0]).toEqual([0, 0, 1]);
    expect(extend([wall], [8, 6], { reach: 4 })).toBeUndefined();
    expect(extend([wall, line([8, -50], [8, 50])], [8.3, 6.3]).coord).toEqual(near(8, 6));
    expect(extend([bend], [14.4, 16.7])).toMatchObject({
      coord: near(14, 17),
      guide: {
        vertices: [[15, 20], near(14, 17)],
        bulges: near(-Math.tan(Math.atan2(3, 4) / 4), 0),
      },
    });
  });
});

describe('the right-angle lock', () => {
  const previousEdge = { from: [-4, -3], to: [0, 0], bulge: 0 };
  const locked = (shapes, at, rest = {}) =>
    snapTo(shapes, at, { rightAngle: true, previousEdge, ...rest });

  it('keeps along or square to the previous edge, whatever is beside it', () => {
    expect(locked([point(7.7, 6.4)], [7.7, 6.4]).coord).toEqual(near(8, 6));
    expect(locked([], [-2, 11]).coord).toEqual(near(-6, 8));
    expect(
      locked([], [1, 6], {
        previousEdge: { from: [-9, 0], to: [0, 0], bulge: Math.tan(Math.PI / 8) },
      }).coord,
    ).toEqual(near(3.5, 3.5));
  });

  it('stops at a line across it, and at a corner on it', () => {
    expect(locked([line([-50, 8], [50, 8])], [-6.2, 8.4])).toMatchObject({
      mode: 'intersection',
      coord: near(-6, 8),
    });
    expect(locked([point(-6, 8, 3)], [-6.2, 8.4]).coord).toEqual([-6, 8, 3]);
  });

  it('stops level with the first vertex, so that a rectangle closes square', () => {
    const draft = [line([-10, 5], [-4, -3], [0, 0])];
    expect(locked([], [-6.2, 8.4], { draft }).coord).toEqual(near(-6, 8));
  });

  it('leaves the modes alone until there is an edge with a direction', () => {
    for (const edge of [undefined, { from: [1, 1], to: [1, 1], bulge: 0 }]) {
      expect(locked([point(5, 5)], [5.2, 5], { previousEdge: edge }).mode).toBe('endpoint');
    }
  });
});
