import { createGrid } from '@cad-gis-field/core/crs';
import { describe, expect, test } from 'vitest';
import { planImport } from './plan';
import { pointAt, previewOf } from './testing/previews';

const planOf = async (positions: number[][], reading = {}, choices = {}) =>
  planImport(
    await previewOf(
      positions.map((position) => pointAt(...position)),
      reading,
    ),
    { answers: {}, ...choices },
  );

const SITE = [[500000, 5000000]];
const CAROLINA = [[1455644.371, 538542.57]];

describe('the coordinate system', () => {
  test('a stated one needs no question, and makes the project', async () => {
    const { asks, grid } = await planOf(CAROLINA, { epsg: 2264 });
    expect(asks).toEqual([]);
    expect(grid).toMatchObject({ crsEpsg: 2264, units: 'ft', shift: expect.anything() });
  });

  test.each([null, 999999])(
    'with %s stated, nothing converts until one is chosen',
    async (epsg) => {
      const { asks, converter } = await planOf(SITE, { epsg });
      expect({ asks, converter }).toEqual({ asks: ['crs'], converter: undefined });
    },
  );

  test("a merge proposes the project's, and still asks", async () => {
    const plan = await planOf(SITE, {}, { project: createGrid(32633) });
    expect(plan).toMatchObject({ asks: ['crs'], crs: { epsg: 32633 } });
  });

  test('longitude and latitude get the UTM zone of their site', async () => {
    const plan = await planOf([[-67.43, -46.55]], { epsg: 4326, geographic: true });
    expect(plan).toMatchObject({
      asks: [],
      grid: { crsEpsg: 32719 },
      placement: { outside: 'none' },
    });
  });

  test('a system without a known shift is refused before the import', async () => {
    const plan = await planOf([[117, 30]], { epsg: 4326 }, { project: createGrid(2384) });
    expect(plan.converter).toBeUndefined();
    expect(plan.problem?.message).toContain('No datum shift');
  });
});

describe('the unit', () => {
  test('field check 26: millimetres preview as metres, and can be overridden', async () => {
    const sizeWith = async (answers) =>
      (
        await planOf(
          [
            [0, 0],
            [12000, 8000],
          ],
          { epsg: 32633, metresPerUnit: 0.001 },
          { answers },
        )
      ).size;
    expect(await sizeWith({})).toEqual([12, 8]);
    expect(await sizeWith({ units: 'cm' })).toEqual([120, 80]);
  });

  test("a drawing in feet is in its system's foot, unless the user says otherwise", async () => {
    const eastingWith = async (answers) =>
      (
        await planOf(CAROLINA, { epsg: 2264, metresPerUnit: 0.3048 }, { answers })
      ).converter.convert(CAROLINA[0])[0];
    expect(await eastingWith({})).toBe(1455644.371);
    expect(await eastingWith({ units: 'ft' })).toBeCloseTo(1455641.46, 2);
  });

  test('bare numbers for a metric project on a system in feet are asked about', async () => {
    const plan = await planOf(
      CAROLINA,
      {},
      { project: createGrid(2264, 'm'), answers: { epsg: 2264 } },
    );
    expect(plan).toMatchObject({ asks: ['units'], metresPerUnit: 1 });
  });
});

describe('data outside the area', () => {
  test.each([
    ['swapped axes', [5000000, 500000], { epsg: 32633 }, { axes: 'ne' }],
    ['a wrong unit in the header', SITE[0], { epsg: 32632, metresPerUnit: 1000 }, { units: 'm' }],
    ['Lo westings and southings', [50000, 3750000], { epsg: 2048 }, { signs: 'west-south' }],
    ['Krovak X, Y', [1043000, 743000], { epsg: 5514 }, { axes: 'ne', signs: 'west-south' }],
    ['latitude first', [-33.9, 151.2], { epsg: 4326 }, { axes: 'ne' }],
    ['a local grid', [1000, 2000], { epsg: 25832 }, undefined],
  ])('%s', async (_, position, reading, remedy) => {
    const { placement } = await planOf([position], reading);
    expect(placement.outside).toBe('most');
    expect(placement.remedy).toEqual(remedy);
  });

  test("swapped angles are caught by the project's area", async () => {
    const { placement } = await planOf([[48, 15]], { epsg: 4326 }, { project: createGrid(32633) });
    expect(placement).toMatchObject({ outsideOf: 'WGS 84 / UTM zone 33N', remedy: { axes: 'ne' } });
  });

  test('data that spans a continent is too wide for the proposed zone', async () => {
    const { placement } = await planOf(
      [
        [-120, 40],
        [-100, 40],
        [-75, 40],
      ],
      { epsg: 4326 },
    );
    expect(placement).toMatchObject({ outside: 'some', outsideOf: 'WGS 84 / UTM zone 14N' });
  });

  test('a stray entity at the origin is pointed out, and does not move the site', async () => {
    const { placement } = await planOf([[0, 0], ...SITE, ...SITE], { epsg: 25833 });
    expect(placement).toMatchObject({ outside: 'some', place: { longitude: expect.closeTo(15) } });
  });
});
