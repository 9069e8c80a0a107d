import { createGrid } from '@cad-gis-field/core/crs';
import { describe, expect, test } from 'vitest';
import { planImport, readImport } from '../import';
import { sourceOfBytes } from '../reader';
import { faultsOf, pointsOf, readList } from './testing/points';

/** The first point as a project in the system's own unit stores it. */
async function imported(text, epsg) {
  const source = { name: 'list.csv', ...sourceOfBytes(new TextEncoder().encode(text)) };
  const preview = await readImport(source, { epsg }, async () => {});
  const { asks, layers, converter } = planImport(preview, {
    answers: { epsg },
    project: createGrid(epsg),
  });
  return { asks, position: converter.convert(layers[0].entities[0].geometry.position) };
}

describe('the unit that a list states', () => {
  const [E, N] = [1455644.371, 538542.57];
  const US_FOOT = 1200 / 3937;
  const named = (unit) => `ID,Easting (${unit}),Northing (${unit})\n1,${E},${N}`;
  const titled = (title) => `${title}\nID,Easting,Northing\n1,${E},${N}`;

  test.each([
    [named('ft'), 2264, 1],
    [named('feet'), 2314, 1],
    [named('pies'), 32617, 0.3048],
    [named('Clarke ft'), 2314, 1],
    [named('Clarke ft'), 32620, 0.3047972654],
    [named('Gold Coast ft'), 2136, 1],
    [named('US ft'), 2222, US_FOOT / 0.3048],
    [named('Intl ft'), 2264, 0.3048 / US_FOOT],
    [named('ift'), 2264, 0.3048 / US_FOOT],
    [named('m'), 29371, 1],
    [named('yd'), 32617, 0.9144],
    [titled('Units: Meters'), 2264, 1 / US_FOOT],
    [titled('# Job: Mill, Linear unit: US Survey Feet'), 32617, US_FOOT],
    [titled('Units,International feet,'), 2264, 0.3048 / US_FOOT],
    [titled('Units: feet'), 2264, 1],
    [titled('Depth units: mm'), 2264, 1],
    [titled('Unit 4 M Street'), 2264, 1],
    [`ID,Easting,Northing,Units\n1,${E},${N},m`, 2264, 1 / US_FOOT],
    [`ID,Easting,Northing,Depth,Units\n1,${E},${N},1.2,m`, 2264, 1],
  ])('%j in EPSG:%i', async (text, epsg, scale) => {
    expect(await imported(text, epsg)).toEqual({
      asks: [],
      position: [expect.closeTo(E * scale, 4), expect.closeTo(N * scale, 4)],
    });
  });

  test('a title may give heights a unit of their own', async () => {
    const text = `Horizontal units: m\nVertical units: ft\nID,E,N,H\n1,${E},${N},1000`;
    expect((await imported(text, 32617)).position[2]).toBeCloseTo(304.8, 6);
  });
});

describe('thousands parted by the separator', () => {
  const POINTS = [
    ['101', 412395.563, 5318632.339, 312.45, 'BM'],
    ['102', 412005.1, 5319040.002, 1002.61, 'BM'],
    ['103', 413431.87, 5318671.95, 313.02, 'BM'],
  ];
  const SPACED = `101 412 395.563 5 318 632.339 312.45 BM
102 412 005.100 5 319 040.002 1 002.61 BM
103 413 431.870 5 318 671.950 313.02 BM`;
  const columnsOf = ({ questions }) => questions.find(({ topic }) => topic === 'columns');

  test.each([
    ['spaces', SPACED],
    ['spaces, with decimal commas', SPACED.replaceAll('.', ',')],
    ['commas', SPACED.replaceAll(' ', ',')],
  ])('%s give the whole numbers, to be confirmed', async (_, text) => {
    const reading = await readList(text);
    expect(pointsOf(reading)).toEqual(POINTS);
    expect(columnsOf(reading).settled).toBe(false);
  });

  test('a header that fits needs no question', async () => {
    const reading = await readList(`ID E N H Code\n${SPACED}`);
    expect(pointsOf(reading)).toEqual(POINTS);
    expect(columnsOf(reading).settled).toBe(true);
  });

  test('rows without IDs keep their first group', async () => {
    const reading = await readList(SPACED.replace(/^\d+ /gm, ''));
    expect(pointsOf(reading)).toEqual(POINTS.map(([, ...rest]) => [undefined, ...rest]));
  });

  test('a numeric code between a height and another value is no thousand', async () => {
    const reading = await readList('ID,E,N,H,Code,Chainage\n1,5000.12,6000.34,100.123,2,200.456');
    expect(pointsOf(reading)).toEqual([['1', 5000.12, 6000.34, 100.123, '2']]);
  });

  test('a row without decimals is listed, not guessed', async () => {
    const reading = await readList(`${SPACED}\n104 412 400 5 318 600 312.45 BM`);
    expect(pointsOf(reading)).toEqual(POINTS);
    expect(faultsOf(reading)).toEqual([[4, expect.any(String)]]);
  });
});

describe('a damaged row among the points of one site', () => {
  const SITE = 'ID;E;N\n1;412395,563;5318632,339\n2;412425.1;5318640.002\n';

  test.each([
    ['3;412431,87;53186', 'cutShort'],
    ['3;0;0', 'placeholder'],
    ['3;0,000;0,000', 'placeholder'],
    ['3;5318671,95;412431,87', 'swapped'],
    ['3;412.431.870;5.318.671.950', 'ambiguous'],
  ])('%s is listed', async (row, fault) => {
    expect(faultsOf(await readList(SITE + row))).toEqual([[4, fault]]);
  });

  test.each(['3;412400;5318600', '3;250000,12;6100000,5', '3;5000;5000'])(
    '%s is kept',
    async (row) => {
      expect(pointsOf(await readList(SITE + row))).toHaveLength(3);
    },
  );
});
