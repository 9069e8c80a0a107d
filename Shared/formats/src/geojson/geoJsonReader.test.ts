import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bytesOf, entitiesOf, readWith } from '../reader/testing/read';
import { geoJsonReader } from '.';
import { FeatureCutter } from './featureCutter';

const read = (file) =>
  readWith(geoJsonReader, typeof file === 'string' ? file : JSON.stringify(file));
const point = (...coordinates) => ({ type: 'Point', coordinates });
const feature = (geometry, properties = {}) => ({ type: 'Feature', geometry, properties });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const square = (at, size) => [
  [at, at],
  [at + size, at],
  [at + size, at + size],
  [at, at + size],
  [at, at],
];
const ringOf = (positions) => ({ vertices: positions.slice(0, -1) });

describe('the coordinate system', () => {
  const grid = collection(feature(point(500100.25, 5400200.5)));
  const named = (name) => ({ type: 'name', properties: { name } });

  it.each([
    named('urn:ogc:def:crs:EPSG::25832'),
    named('urn:x-ogc:def:crs:EPSG:6.18.3:25832'),
    named('epsg:25832'),
    named('EPSG:25832+7837'),
    named('urn:ogc:def:crs,crs:EPSG::25832,crs:EPSG::7837'),
    named('http://www.opengis.net/def/crs/EPSG/0/25832'),
    named('http://www.opengis.net/gml/srs/epsg.xml#25832'),
    named('PROJCS["UTM",GEOGCS["ETRS89",AUTHORITY["EPSG","4258"]],AUTHORITY["EPSG","25832"]]'),
    { type: 'EPSG', properties: { code: 25832 } },
    { type: 'link', properties: { href: 'https://spatialreference.org/ref/epsg/25832/proj4/' } },
    'EPSG:25832',
  ])('is read from %j, wherever it stands', async (crs) => {
    const inGeometry = collection(feature({ ...grid.features[0].geometry, crs }));
    for (const file of [{ crs, ...grid }, { ...grid, crs }, inGeometry]) {
      expect(await read(file)).toMatchObject({ epsg: 25832, geographic: false });
    }
  });

  it('is unstated for grid coordinates with no crs, an unknown one or WGS 84', async () => {
    for (const crs of [undefined, named('ESRI:102100'), named('urn:ogc:def:crs:OGC:1.3:CRS84')]) {
      expect(await read({ ...grid, crs })).toMatchObject({ epsg: null, geographic: false });
    }
  });

  it('keeps a geographic system, and refuses a mixture', async () => {
    const inSystem = (name) => ({ ...feature(point(9, 48)), crs: named(name) });
    expect(await read(inSystem('EPSG:4258'))).toMatchObject({ epsg: 4258, geographic: true });
    await expect(read(collection(inSystem('EPSG:4258'), inSystem('EPSG:4230')))).rejects.toThrow(
      'mixes',
    );
  });
});

describe('features', () => {
  it('keeps holes and parts in one polygon, and closes an open ring', async () => {
    const [outer, hole, other] = [square(0, 9), square(1, 1), square(20, 1)];
    const coordinates = [[outer, hole], [other.slice(0, -1)]];
    const [polygon] = entitiesOf(await read({ type: 'MultiPolygon', coordinates }));
    expect(polygon.geometry.parts).toEqual([[ringOf(outer), ringOf(hole)], [ringOf(other)]]);
  });

  it('counts what it cannot use, and never moves or zeroes a vertex', async () => {
    const reading = await read(
      collection(
        feature(null),
        feature(point(null, null)),
        feature({
          type: 'LineString',
          coordinates: [
            [0, 0],
            ['', 1],
            [2, 2],
          ],
        }),
        feature({
          type: 'Polygon',
          coordinates: [
            [
              [0, 0],
              [0, 0],
              [0, 0],
              [0, 0],
            ],
            square(1, 1),
          ],
        }),
        feature({ type: 'MultiPoint', coordinates: [['1.5', '2.5', null], [3], [4, 5, 6, 7]] }),
        feature({ type: 'constructor', coordinates: [1, 2] }),
      ),
    );
    expect(entitiesOf(reading).map(({ geometry }) => geometry.position)).toEqual([
      [1.5, 2.5],
      [4, 5, 6],
    ]);
    expect({ ...reading.skipped[''] }).toEqual({
      Feature: 1,
      Point: 2,
      LineString: 1,
      Polygon: 1,
      constructor: 1,
    });
  });

  it('flattens properties, and keeps every digit of a long number', async () => {
    const properties =
      '{"owner":{"kind":"a: 12345678901234567890,"},"tags":[1,"b"],"gone":null,"__proto__":true,"key": 12345678901234567891}';
    const [{ attributes }] = entitiesOf(
      await read(
        `{"type":"Feature","id":7,"properties":${properties},"geometry":{"type":"Point","coordinates":[1,2]}}`,
      ),
    );
    expect(Object.entries(attributes)).toEqual([
      ['owner.kind', 'a: 12345678901234567890,'],
      ['tags', '[1,"b"]'],
      ['__proto__', 'true'],
      ['key', '12345678901234567891'],
      ['id', '7'],
    ]);
  });

  it.each([
    [
      { fid: 1, id: 2, Name: 'BM1', code: 'IP' },
      { pointId: 'BM1', code: 'IP' },
    ],
    [{ id: 2, Punktnummer: 104 }, { pointId: '104' }],
    [{ id: 2, number: 0 }, { pointId: '0' }],
    [{ id: 2, owner_name: 'x' }, { pointId: '2' }],
    [{}, {}],
  ])('takes the point ID from %j', async (properties, expected) => {
    expect(entitiesOf(await read(feature(point(1, 2), properties)))[0].point).toEqual(expected);
  });

  it("reads Python's NaN as no value", async () => {
    const file = JSON.stringify(
      collection(feature(point(1, 2, 7), { a: 7, b: 'NaN,]' }), feature(point(7, 2))),
    );
    const reading = await read(file.replaceAll('7', 'NaN'));
    expect(entitiesOf(reading).map((e) => [e.geometry.position, e.attributes])).toEqual([
      [[1, 2], { b: 'NaN,]' }],
    ]);
    expect(reading.skipped).toEqual({ '': { Point: 1 } });
  });

  it('takes simplestyle colours', async () => {
    const [entity] = entitiesOf(await read(feature(point(1, 2), { 'marker-color': '#F80' })));
    expect(entity.style).toEqual({ color: '#ff8800' });
  });

  it.each([
    ['a bare list', (a) => `[${a},${a}]`],
    ['one on each line', (a) => `${a}\n${a}\n`],
    ['a text sequence', (a) => `\x1e${a}\n\x1e${a}\n`],
    [
      'a comma after the last',
      (a) => `{"features":[${a},null,${a},\n],"type":"FeatureCollection"}`,
    ],
  ])('reads %s', async (_, write) => {
    const file = write(JSON.stringify(feature(point(1, 2))));
    expect(geoJsonReader.recognises(bytesOf(file))).toBe(true);
    expect(entitiesOf(await read(file))).toHaveLength(2);
  });
});

describe('bad input', () => {
  const whole = JSON.stringify(collection(feature(point(1, 2), { a: 'b' }), feature(point(3, 4))));

  it('refuses a file cut off anywhere', async () => {
    for (let end = 1; end < whole.length; end++) {
      await expect(read(whole.slice(0, end))).rejects.toThrow('ends too early');
    }
  });

  it.each([
    [whole.replace('3,4', '3 4'), 'after 1 readable features'],
    [`${whole}}`, 'not valid JSON'],
    ['ID,E,N', 'not valid JSON'],
    ['{"name":"package"}', 'no GeoJSON features'],
    ['{"a":'.repeat(100_000), 'limit of 200 levels'],
    [whole.replace('"b"', '['.repeat(5000) + ']'.repeat(5000)), 'limit of 200 levels'],
  ])('refuses file %#', async (file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });
});

it('cuts the same features wherever the text is sliced', () => {
  const awkward = fc.string({
    unit: fc.constantFrom('"', '\\', '{', '}', '[', 'a', '"features":['),
  });
  fc.assert(
    fc.property(
      fc.array(fc.dictionary(awkward, awkward)),
      awkward,
      fc.integer({ min: 1, max: 9 }),
      (members, name, size) => {
        const outer = { name, meta: { features: [{}] }, features: members, after: [{ name }] };
        const text = JSON.stringify(outer);
        const cut = [];
        const cutter = new FeatureCutter(
          (json) => cut.push(JSON.parse(json)),
          () => new Error(),
        );
        for (let at = 0; at < text.length; at += size) cutter.push(text.slice(at, at + size));
        cutter.end();
        expect(cut).toEqual([...members, { ...outer, features: [] }]);
      },
    ),
    { seed: 7946, numRuns: 300 },
  );
});
