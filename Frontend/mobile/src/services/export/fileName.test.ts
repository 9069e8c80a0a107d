import { expect, test } from 'vitest';
import { exportFileName } from './fileName';

test.each([
  ['Işıklar 104/7', 'Işıklar 104 7 points.csv'],
  ['../Lot #2: 50%', 'Lot 2 50 points.csv'],
  ['???', 'points.csv'],
  ['𠮷'.repeat(200), `${'𠮷'.repeat(50)} points.csv`],
])('names the export of %s', (project, fileName) => {
  expect(exportFileName(project, 'points.csv')).toBe(fileName);
});
