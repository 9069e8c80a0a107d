import { describe, expect, test } from 'vitest';
import {
  decimalField,
  foldText,
  formatBearing,
  formatExact,
  formatFixed,
  formatSigned,
  naturalKey,
  optionalDecimalField,
  parseDecimal,
} from '.';

describe('field check 14: typed numbers', () => {
  test.each([
    ['4512345,678', 4512345.678],
    ['4512345.678', 4512345.678],
    ['4 512 345,678', 4512345.678],
    ['-0,35', -0.35],
    [' −0.35 ', -0.35],
    ['.5', 0.5],
  ])('%s reads as %d', (typed, value) => expect(parseDecimal(typed)).toBe(value));

  test.each(['12,3,4', '1,234.5', '', '-', '1e3', '0x10', '12 34', '12m', 'Infinity'])(
    '"%s" is refused',
    (typed) => expect(decimalField.safeParse(typed).success).toBe(false),
  );

  test('an empty height is unknown, not 0', () => {
    expect(optionalDecimalField.parse(' ')).toBeUndefined();
    expect(optionalDecimalField.parse('0')).toBe(0);
    expect(optionalDecimalField.safeParse('x').success).toBe(false);
  });
});

test('figures never read -0 or 360', () => {
  expect(formatFixed(-0.0001)).toBe('0.000');
  expect([0.018, -0.024, -0.0001].map((v) => formatSigned(v))).toEqual([
    '+0.018',
    '−0.024',
    '0.000',
  ]);
  expect(formatBearing(359.996)).toBe('0.00°');
  expect(formatBearing(359.994)).toBe('359.99°');
});

test('an exact figure reads back as the same number', () => {
  expect(formatExact(100)).toBe('100.000');
  expect(formatExact(1454763.18098)).toBe('1454763.18098');
  expect(parseDecimal(formatExact(5e6 + 1 / 3))).toBe(5e6 + 1 / 3);
});

test('IDs sort naturally', () => {
  const ids = ['P10', 'p2', '100', '9', '010', '0', 'P2a'];
  const sorted = ids.sort((a, b) => (naturalKey(a) < naturalKey(b) ? -1 : 1));
  expect(sorted).toEqual(['0', '9', '010', '100', 'p2', 'P2a', 'P10']);
});

test('case and accents fold', () => {
  expect(['Işıklar', 'İNCİRLİ', 'L’Étang', 'Schloß', 'Cœur'].map(foldText)).toEqual([
    'isiklar',
    'incirli',
    "l'etang",
    'schloss',
    'coeur',
  ]);
});
