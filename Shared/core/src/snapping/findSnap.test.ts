import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceBetween } from '../geometry';
import { arc, circle, line, point, polygon, square, text, tileOf } from '../tiles/testing';
import { describeSnap, findSnap, rivalsOf, SNAP_MODES, snapSettingsSchema } from '.';
import { anyShape, anyView, expectAsBruteForce } from './testing';
import { near, queryOf, snapTo } from './testing/queries';

const only = (...modes) =>
  snapSettingsSchema.parse({
    modes: Object.fromEntries(SNAP_MODES.map((mode) => [mode, modes.includes(mode)])),
  });
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

describe('the five modes', () => {
  it('equal a brute-force search over random drawings, drafts, views and toggles', () => {
    const won = new Set();
    const layers = fc.array(fc.array(anyShape, { minLength: 1, maxLength: 6 }), { maxLength: 3 });
    const views = fc.array(anyView, { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(layers, fc.array(anyShape, { maxLength: 1 }), views, (stored, draft, all) => {
        const tiles = stored.map((shapes, index) => tileOf(`layer ${index}`, shapes));
        for (const view of all) {
          won.add(
            expectAsBruteForce(
              findSnap({ ...view, tiles, draft }),
              [...stored.flat(), ...draft],
              view,
            ),
          );
        }
      }),
      { seed: 4, numRuns: 500 },
    );
    expect(won).toEqual(new Set([...SNAP_MODES, undefined]));
  });

  it('go by priority before distance', () => {
    const shapes = [point(0.9, 0), line([-9, 0.7], [20, 0.7]), line([0, -9], [0, 8])];
    const snaps = SNAP_MODES.map((_, off) =>
      snapTo(shapes, [0.1, 0.05], { settings: only(...SNAP_MODES.slice(off)) }),
    );
    expect(snaps.map((snap) => snap.mode)).toEqual([...SNAP_MODES]);
    expect(snaps.map((snap) => snap.coord)).toEqual([
      [0.9, 0],
      near(0, 0.7),
      [0, -0.5],
      near(0, 0.05),
      [0, 0],
    ]);
  });

  it('acceptance check 3: an endpoint comes back bit for bit', () => {
    for (const end of [
      [100, 100],
      [32512628.075 + 1e-8, 5803778.1 + 0.2, 1 / 3],
    ]) {
      const at = [end[0] + 3, end[1] + 4];
      expect(snapTo([line([0, 0], end)], at, { radius: 12 }).coord).toEqual(end);
    }
  });

  it('field check 16: heights are carried and interpolated, also while a vertex is dragged', () => {
    const shapes = [point(0, 0), point(10, 0, 52.3), line([0, 5, 50], [10, 5, 52])];
    expect(snapTo(shapes, [0.2, 0]).coord).toEqual([0, 0]);
    expect(snapTo(shapes, [10.2, 0]).coord).toEqual([10, 0, 52.3]);
    expect(snapTo(shapes, [5.2, 5]).coord).toEqual([5, 5, 51]);
    expect(snapTo(shapes, [5.2, 5], { dragged: [0, 0] }).coord).toEqual([5, 5, 51]);
    expect(snapTo([line([0, 0], [10, 0, 52.3])], [5, 0]).coord).toEqual([5, 0]);
  });

  it('give a crossing the height that its lines agree on', () => {
    const pipe = line([-10, 0, 49], [30, 0, 53]);
    const heightWith = (...others) => snapTo([pipe, ...others], [0.1, 0.1]).coord[2];
    const level = (height) => line([0, -5, height], [0, 9, height]);
    expect(heightWith(level(50))).toBe(50);
    expect(heightWith(line([0, -5], [0, 9]))).toBe(50);
    expect(heightWith(level(50.02))).toBeUndefined();
    expect(heightWith(level(50), line([-5, -5, 47], [9, 9, 47]))).toBeUndefined();
  });

  it.each([0.001, 0.25, 3])(
    'field check 17: a line meets a circle, at %f m to the pixel',
    (scale) => {
      const shapes = [circle([500000, 5000000], 5), line([499000, 5000003], [502000, 5000003])];
      for (const turn of [0, 1, 2, 3, 4, 5]) {
        const off = Math.min(5 * scale, 3);
        const at = [500004 + off * Math.cos(turn), 5000003 + off * Math.sin(turn)];
        const { coord } = snapTo(shapes, at, { radius: 12 * scale });
        expect(distanceBetween(coord, [500004, 5000003])).toBeLessThan(1e-6);
      }
    },
  );

  it('find a line crossing itself, but not at its own bends', () => {
    const bow = [line([0, 0], [10, 10], [10, 10], [10, 0], [0, 10])];
    const settings = only('intersection');
    expect(snapTo(bow, [5.2, 5], { settings }).coord).toEqual([5, 5]);
    expect(snapTo(bow, [10, 10], { settings })).toBeUndefined();
  });

  it('take the middle of an arc, and no end or middle of a circle or text', () => {
    expect(snapTo([arc([5, 0], [4, 3], [-5, 0])], [0.3, 5]).coord).toEqual(near(0, 5));
    const shapes = [circle([0, 0], 5), text('12/3', [0, 0])];
    for (const at of [
      [0, 0],
      [5, 0],
      [-5, 0],
      [0, 5],
    ])
      expect(snapTo(shapes, at)).toBeUndefined();
  });

  it('prefer the numbered point on a shared corner, then a height, then the top layer', () => {
    const [top, bottom] = ['top', 'bottom'].map((id) => tileOf(id, [polygon(square(0, 9))]));
    const levelled = tileOf('levelled', [line([0, 0, 7], [-9, 0, 7])]);
    const marks = tileOf('marks', [point(0.00002, 0)]);
    const source = (...tiles) => describeSnap(snapTo([], [-0.3, 0], { tiles }));
    expect(source(top, bottom).layerId).toBe('top');
    expect(source(top, levelled).layerId).toBe('levelled');
    expect(source(top, levelled, marks)).toEqual({
      layerId: 'marks',
      entityId: 'marks 0',
      pointId: 'P0',
    });
  });

  it('keep to the grid’s spacing and origin, without stray digits', () => {
    const settings = { ...only('grid'), grid: { spacing: 0.1, originE: 0, originN: 0.05 } };
    expect(snapTo([], [0.31, -0.22], { settings }).coord).toEqual([0.3, -0.25]);
    expect(snapTo([], [0.31, -0.22], { settings, radius: 0.01 })).toBeUndefined();
  });

  it('snap to a draft of one vertex, and pass over an empty one', () => {
    const snap = snapTo([], [3.2, 4], { draft: [line(), line([3, 4, 5])] });
    expect([snap.coord, describeSnap(snap)]).toEqual([[3, 4, 5], {}]);
  });

  it('never snap to the dragged vertex, its copies or their edges', () => {
    const shapes = [
      polygon(square(0, 2)),
      line([0, 0.00001], [-2, 0]),
      point(0, 0),
      arc([-5, -5], [0, 0], [5, -5]),
    ];
    const dragging = {
      dragged: [0, 0],
      settings: only('endpoint', 'intersection', 'midpoint', 'nearest'),
    };
    expect(snapTo(shapes, [0.1, 0.1], dragging)).toBeUndefined();
    expect(snapTo(shapes, [1.8, 0.1], dragging).coord).toEqual([2, 0]);
  });
});

describe('awkward drawings', () => {
  const settings = only('intersection', 'nearest');

  it('give the crossing of thousands of lines, and none for thousands that never cross', () => {
    const star = times(3000, (i) =>
      line([Math.cos(i) * 9, Math.sin(i) * 9], [Math.cos(i) * -9, Math.sin(i) * -9]),
    );
    expect(snapTo(star, [0.1, 0.2], { settings }).coord).toEqual(near(0, 0));
    for (const gap of [0, 0.0001]) {
      const comb = times(5000, (i) => line([-9, i * gap], [9, i * gap]));
      expect(snapTo(comb, [1, -0.5], { settings })).toMatchObject({
        mode: 'nearest',
        coord: near(1, 0),
      });
    }
  });

  it('find a crossing beyond a thousand edges of a flattened curve', () => {
    const curve = line(...times(2000, (i) => [(i - 1000.5) / 1000, 0]));
    const snap = snapTo([curve, line([0.5, -9], [0.5, 20])], [0, 0], { settings });
    expect(snap).toMatchObject({ mode: 'intersection', coord: near(0.5, 0) });
  });

  it('find a vertex of a contour of 100,000', () => {
    const vertices = times(100_000, (i) => [i, Math.sin(i / 9)]);
    const contour = { type: 'polyline', geometry: { vertices } };
    expect(snapTo([contour], [77_777.1, vertices[77_777][1]]).coord).toEqual(vertices[77_777]);
  });

  it('give a number at the centre of a circle, and nothing for a pointer that is none', () => {
    expect(snapTo([circle([0, 0], 0.5)], [0, 0], { settings }).coord).toEqual([0.5, 0]);
    expect(snapTo([point(0, 0)], [NaN, 0])).toBeUndefined();
  });
});

describe('rivals', () => {
  const rivalsAt = (shapes, at, rest = {}) => {
    const query = queryOf(shapes, at, rest);
    return rivalsOf(query, findSnap(query), 0.5, 0.001);
  };

  it('offer a mark 3 cm away, once, as its numbered point', () => {
    const shapes = [
      point(0, 0),
      line([0, 0], [0, 9]),
      line([0.03, 0], [9, 0]),
      point(0.03, 0),
      point(0.7, 0),
    ];
    expect(rivalsAt(shapes, [-0.2, 0]).map((rival) => describeSnap(rival).pointId)).toEqual(['P3']);
  });

  it('are the nearest five', () => {
    const marks = times(9, (i) => point((8 - i) / 100, 0));
    expect(rivalsAt(marks, [-0.2, 0]).map(({ coord }) => coord[0])).toEqual([
      0.01, 0.02, 0.03, 0.04, 0.05,
    ]);
  });

  it('include close crossings and lines, but not the next edge of the same line', () => {
    const shapes = [
      line([-9, 0], [0.2, 0], [20, 0]),
      line([0, -9], [0, 20]),
      line([0.03, -9], [0.03, 20]),
    ];
    const coords = (at, mode) =>
      rivalsAt(shapes, at, { settings: only(mode) }).map(({ coord }) => coord);
    expect(coords([-0.1, 0.1], 'intersection')).toEqual([near(0.03, 0)]);
    expect(coords([-0.1, 3], 'nearest')).toEqual([near(0.03, 3)]);
    expect(rivalsAt([shapes[0]], [0.1, 0.1], { settings: only('nearest') })).toEqual([]);
  });
});
