import { expect, test } from 'vitest';
import { sketchOf } from './sketch';

test('fits a drawing at seven-digit northings, north up', () => {
  const vertices = [
    [500000, 5000000],
    [500020, 5000000],
    [500020, 5000010],
  ];
  const { lines } = sketchOf([{ type: 'polygon', geometry: { parts: [[{ vertices }]] } }], 52);
  expect(lines).toBe('M6.0 36.0L46.0 36.0L46.0 16.0Z');
});

test('centres a lone point', () => {
  expect(sketchOf([{ type: 'point', geometry: { position: [9, 9] } }], 52).dots).toBe(
    'M26.0 26.0h0.1',
  );
});
