import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addLayer, addPoint } from '../editing';
import {
  isSetShown,
  LAYER_COLORS,
  leastUsedColor,
  matchingName,
  moveLayer,
  nameField,
  removableEmptyLayers,
  transferFeature,
} from '.';

const layer = (id, order = 0, fields = {}) =>
  addLayer({ id, projectId: 'p', name: id, order, ...fields }).after;

describe('names', () => {
  const field = nameField(['Water mains', 'Étage']);

  test.each([
    ['', 'Enter a name.'],
    [' \t\u00a0', 'Enter a name.'],
    [' WATER   mains ', '"Water mains" is already used. Choose another name.'],
    ['E\u0301tage', '"Étage" is already used. Choose another name.'],
    ['x'.repeat(256), 'A name can have at most 255 characters.'],
  ])('%j is refused with the reason', (typed, reason) => {
    expect(field.safeParse(typed).error.issues[0].message).toBe(reason);
  });

  test.each([
    [' Kerb \n line ', 'Kerb line'],
    ['Etage', 'Etage'],
    ['__proto__', '__proto__'],
  ])('%j is taken as %j', (typed, name) => expect(field.parse(typed)).toBe(name));

  test('the filter finds every word, in any order, without case or accents', () => {
    const layers = ['V-UTIL-WATER', 'V-UTIL-GAS', 'Épület (új)'].map((name) => layer(name));
    const found = (query) => matchingName(layers, query).map(({ name }) => name);
    expect(found('water util')).toEqual(['V-UTIL-WATER']);
    expect(found('epulet (')).toEqual(['Épület (új)']);
    expect(found('.*')).toEqual([]);
    expect(found('  ')).toHaveLength(3);
  });
});

describe('order', () => {
  test('a layer lands where it is put and the others keep their order, even with tied orders', () => {
    const orders = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1, maxLength: 12 });
    const property = fc.property(orders, fc.nat(), fc.nat(), (drawn, pick, place) => {
      const stored = drawn.map((order, index) => layer(`L${index}`, order));
      const sorted = (layers) => [...layers].sort((a, b) => a.order - b.order);
      const layers = sorted(stored);
      const [from, to] = [pick % layers.length, place % layers.length];
      const edits = moveLayer(layers, layers[from].id, to);
      const after = stored.map((one) => edits.find((e) => e.after.id === one.id)?.after ?? one);

      const wanted = layers.map(({ id }) => id);
      wanted.splice(to, 0, ...wanted.splice(from, 1));
      expect(sorted(after).map(({ id }) => id)).toEqual(wanted);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });

  test('among 1,000 layers a move changes only the layers it must', () => {
    const layers = Array.from({ length: 1000 }, (_, index) => layer(`L${index}`, index));
    expect(moveLayer(layers, 'L500', 501)).toHaveLength(2);
    expect(moveLayer(layers, 'L500', -Infinity)).toHaveLength(1);
    expect(moveLayer(layers, 'L500', Infinity)).toHaveLength(1);
    expect(moveLayer(layers, 'L0', -1)).toEqual([]);
  });
});

test('a new layer takes a colour that is not in use yet', () => {
  expect(leastUsedColor([{ color: '#2563EB' }, { color: '#123456' }])).toBe(LAYER_COLORS.red);
});

test('only empty layers that are neither locked nor active are removable', () => {
  const layers = [layer('full'), layer('active'), layer('locked', 0, { locked: true }), layer('x')];
  expect(removableEmptyLayers(layers, new Map([['full', 2]]), 'active')).toEqual([layers[3]]);
});

test('a visibility set has no say over a layer made after it', () => {
  const set = { name: 'Stakeout', visibility: { a: true, b: false } };
  const layers = ['a', 'b', 'later'].map((id) => layer(id));
  expect(isSetShown(set, layers, ({ id }) => id !== 'b')).toBe(true);
  expect(isSetShown(set, layers, () => true)).toBe(false);
});

test('a feature that has left its layer is not taken along', () => {
  const facts = { pointId: '1', code: '', description: '', source: 'drawn' } as const;
  const [entity, point] = addPoint({ id: 'e', projectId: 'p', layerId: 'c' }, [1, 2], facts);
  const feature = { entity: entity.after, point: point.after };
  const on = (layerId) => ({ layerId, deleted: false });
  expect(() => transferFeature(feature, on('a'), on('b'))).toThrow('changed since');
});
