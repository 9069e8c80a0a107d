import { expect, test } from 'vitest';
import { areaField } from './areaField';

test.each([
  ['5,010.50', 5010.5],
  ['2.992,00', 2992],
  ['1,234,567', 1234567],
  ['2 992,5', 2992.5],
  ['962.000', 962],
  [' ', undefined],
])('the area %j is %s', (typed, area) => expect(areaField.parse(typed)).toBe(area));

test('an area that could be read in two ways, or none, is refused', () => {
  expect(areaField.safeParse('5,010').error.issues[0].message).toMatch(/thousands or decimals/);
  expect(areaField.safeParse('1,2,3').success).toBe(false);
});
