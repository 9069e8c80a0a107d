import { createGrid } from '@cad-gis-field/core/crs';
import { coordOf } from '@cad-gis-field/core/model';
import { expect, test } from 'vitest';
import { pointsCsv } from '.';
import { planImport, readImport } from '../import';
import { sourceOfBytes } from '../reader';

const pace = async () => {};

const TEXTS = [
  ['007', 'IP', 'Işıklar, “north” gate; 5" pipe'],
  ['=1+1', '-', '@home'],
  ['P 2', '', ''],
  ['P 2', '-12', '+1.5 from fence'],
  ['1E5', "'A", 'two\nlines'],
];
const HEIGHTS = [0, undefined, -0.35, 101.123456789, undefined];

const HEIGHT_SYSTEMS = [undefined, undefined, 'sea-level', 'ellipsoidal', undefined];

const SITES = [
  [32633, undefined, 500000, 5000000],
  [32633, 'ft', 1640419, 16404199],
  [2264, undefined, 2103395, 738632],
  [2264, 'm', 641116, 225135],
  [2180, undefined, 637253, 461197],
  [2053, undefined, -12000, -2900000],
  [5513, undefined, -743000, -1043000],
  [29371, undefined, 20000, 390000],
  [2314, undefined, 250000, 400000],
];
const CASES = SITES.flatMap((site) => ['east-north', 'official'].map((form) => [form, ...site]));

test.each(CASES)(
  'a CSV in %s form of EPSG:%i (%s) imports back unasked',
  async (form, epsg, units, east, north) => {
    const grid = createGrid(epsg, units);
    const points = TEXTS.map(([pointId, code, description], index) => ({
      ...{ pointId, code, description, heightSystem: HEIGHT_SYSTEMS[index] },
      ...{ e: east + index / 3, n: north + index * 1.5, h: HEIGHTS[index] },
    }));
    const bytes = new TextEncoder().encode(await pointsCsv(points, grid, form, pace));
    const preview = await readImport({ name: 'points.csv', ...sourceOfBytes(bytes) }, {}, pace);
    const { asks, layers, converter } = planImport(preview, { answers: {}, project: grid });

    expect(asks).toEqual([]);
    const read = layers.flatMap((layer) => layer.entities);
    expect(read.map(({ point }) => [point.pointId, point.code, point.description])).toEqual(TEXTS);
    expect(read.map(({ point }) => point.heightSystem)).toEqual(HEIGHT_SYSTEMS);
    expect(read.map(({ geometry }) => converter.convert(geometry.position))).toEqual(
      points.map(({ e, n, h }) => coordOf(e, n, h)),
    );
  },
);
