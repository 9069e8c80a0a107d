import { shapeBounds } from '@cad-gis-field/core/geometry';
import { expect, test } from 'vitest';
import { reorient } from './orientation';

// Its second side bulges out to (25, 5).
const ring = {
  vertices: [
    [0, 0],
    [20, 0],
    [20, 10],
    [0, 10],
  ],
  bulges: [0, 1, 0, 0],
};
const polygon = { type: 'polygon', geometry: { parts: [[ring]] } };
const text = {
  type: 'text',
  text: 'A',
  geometry: { position: [1, 2, 3], height: 1, rotation: 30 },
};

test.each([
  [{ swapped: true, signs: 'east-north' }, [0, 0, 10, 25], [2, 1, 3], 60],
  [{ swapped: false, signs: 'west-south' }, [-25, -10, 0, 0], [-1, -2, 3], 210],
  [{ swapped: true, signs: 'west-south' }, [-10, -25, 0, 0], [-2, -1, 3], 240],
])('with %j, arcs and text follow their vertices', (orientation, bounds, position, rotation) => {
  expect(shapeBounds(reorient(polygon, orientation))).toEqual(bounds);
  expect(reorient(text, orientation).geometry).toMatchObject({ position, rotation });
});
