import { expect, test } from 'vitest';
import { listByMonth, searchProjects } from './projectList';

const summary = (name, date, attributes = {}) => ({
  project: { id: name, name, crsEpsg: 32633, attributes, updatedAt: date.toISOString() },
});
const summaries = [
  summary('Işıklar', new Date(2027, 0, 1, 0, 5), { Client: 'Water board' }),
  summary('Mill Lane', new Date(2026, 11, 31, 23, 55)),
  summary('Depot', new Date(2026, 11, 1)),
  summary('Quarry', new Date(2026, 0, 9)),
];

test('groups by the local month and year, listing only open months', () => {
  const items = listByMonth(summaries, (month) => month === '2026-12');
  expect(items.map((item) => item.count ?? item.key)).toEqual([1, 2, 'Mill Lane', 'Depot', 1]);
});

test.each([
  ['isiklar', ['Işıklar']],
  ['water', ['Işıklar']],
  [' lane  32633 ', ['Mill Lane']],
  ['lane depot', []],
])('search for %j', (query, names) => {
  expect(searchProjects(summaries, query).map(({ project }) => project.name)).toEqual(names);
});
