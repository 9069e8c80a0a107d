import { createGrid } from '@cad-gis-field/core/crs';
import { emptyBounds } from '@cad-gis-field/core/geometry';
import { expect, test } from 'vitest';
import { importEdits } from './importEdits';
import { planImport } from './plan';
import { pointAt, previewOf, unpaced } from './testing/previews';

async function importInto(project, contents, reading, layers = []) {
  const preview = await previewOf(contents, reading);
  const plan = planImport(preview, { answers: {}, project });
  const { highestNumber } = preview;
  let id = 0;
  const destination = { projectId: 'p', layers, highestNumber, nextId: () => String(id++) };
  const totals = { imported: 0, unconverted: 0, extent: emptyBounds() };
  const records = { layers: [], entities: [], points: [] };
  for await (const batch of importEdits(
    plan.layers,
    plan.converter,
    destination,
    totals,
    unpaced,
  )) {
    for (const { table, after } of batch) records[table].push(after);
  }
  return { ...records, totals, preview };
}

const UTM = createGrid(32633);
const textAt = (position, rotation = 0) => ({
  type: 'text',
  text: 'A',
  geometry: { position, height: 2, rotation },
});

test('coordinates in the same system and unit arrive bit for bit', async () => {
  const geometry = {
    vertices: [
      [500000.1234567891, 5000000.3],
      [500010.7, 5000000.1],
    ],
    bulges: [0.3, 0],
  };
  const { entities } = await importInto(UTM, [{ type: 'polyline', geometry }], { epsg: 32633 });
  expect(entities[0].geometry).toEqual(geometry);
});

test("heights, radii and text sizes come into the project's unit", async () => {
  const circle = { type: 'circle', geometry: { centre: [1000, 2000, 3000], radius: 500 } };
  const { entities } = await importInto(UTM, [circle, textAt([0, 0], 30)], {
    metresPerUnit: 0.001,
  });
  expect(entities.map(({ geometry }) => geometry)).toEqual([
    { centre: [1, 2, 3], radius: 0.5 },
    { position: [0, 0], height: 0.002, rotation: 30 },
  ]);
});

test('field check 21: longitude and latitude, with heights in metres, come into US feet', async () => {
  const { points } = await importInto(createGrid(2263), [pointAt(-73.9, 40.75, 12)], {
    epsg: 4269,
  });
  expect(points[0]).toMatchObject({
    e: expect.closeTo(1011957.281, 2),
    n: expect.closeTo(212537.702, 2),
    h: expect.closeTo(39.37, 6),
  });
});

test('across zones, text turns with the grid and a circle takes the new scale', async () => {
  // 18° E, 60° N, where the grids of zones 33 and 34 are each 2.60° off true north.
  const at = [667294.821, 6655205.484];
  const { entities } = await importInto(createGrid(32634), [textAt(at)], { epsg: 32633 });
  expect(entities[0].geometry.rotation).toBeCloseTo(360 - 5.197, 2);

  // Web Mercator doubles every length at this latitude.
  const circle = { type: 'circle', geometry: { centre: [1669792.36, 8399737.89], radius: 10 } };
  const [converted] = (await importInto(UTM, [circle], { epsg: 3857 })).entities;
  expect(converted.type).toBe('circle');
  expect(converted.geometry.radius).toBeCloseTo(5.01, 2);
});

test('a layer whose heights are all 0 has none, and a true 0 beside others stays', async () => {
  const layers = [
    { name: 'Flat', entities: [pointAt(1, 1, 0), pointAt(2, 2, 0)] },
    { name: 'Shore', entities: [pointAt(3, 3, 0), pointAt(4, 4, 1.5)] },
  ];
  const { points } = await importInto(UTM, layers, {});
  expect(points.map(({ h }) => h)).toEqual([undefined, undefined, 0, 1.5]);
});

test('points without an ID are numbered past every ID in the file, and repeats are kept', async () => {
  const named = (pointId) => ({ ...pointAt(1, 1), point: { pointId } });
  const { points, preview } = await importInto(
    UTM,
    [pointAt(0, 0), named('12'), named('12'), named('P99')],
    {},
  );
  expect(points.map(({ pointId }) => pointId)).toEqual(['13', '12', '12', 'P99']);
  expect(preview.repeatedIds).toBe(1);
});

test('what cannot be stored or converted is counted, and the rest comes in', async () => {
  const dot = { type: 'circle', geometry: { centre: [15, 45], radius: 0 } };
  const contents = [dot, pointAt(15, 45), pointAt(15, 45), pointAt(15, 95)];
  const { totals, preview } = await importInto(UTM, contents, { epsg: 4326 });
  expect(preview.skipped).toEqual({ A: { 'invalid circle': 1 } });
  expect(totals).toMatchObject({ imported: 2, unconverted: 1 });
  expect(totals.extent.map(Math.round)).toEqual([500000, 4982950, 500000, 4982950]);
});

test('layers merge by name, and new ones go below with their own look', async () => {
  const existing = [{ id: 'old', name: 'Kerbs', order: 4 }];
  const layers = ['KERBS', '__proto__', '', '__proto__'].map((name) => ({
    name,
    locked: true,
    color: '#ff0000',
    entities: [pointAt(1, 1)],
  }));
  const imported = await importInto(UTM, layers, {}, existing);
  expect(imported.entities.map(({ layerId }) => layerId)).toEqual(['old', '0', '0', '1']);
  expect(imported.layers).toMatchObject([
    { name: '__proto__', order: 5, locked: true, color: '#ff0000' },
    { name: 'file', order: 6 },
  ]);
});

test('a locked layer of the same name refuses the import before any entity is made', async () => {
  const existing = [{ id: 'old', name: 'A', order: 0, locked: true }];
  await expect(importInto(UTM, [pointAt(1, 1)], {}, existing)).rejects.toThrow('"A" is locked');
});
