import { emptyBounds, includeShape, isEmptyBounds, shapeArea } from '@cad-gis-field/core/geometry';
import { expect } from 'vitest';
import { asksOf, entitiesOf, readWith, sampleBytes, sampleJson } from '../../reader/testing/read';

export const samplesIn = (folder) =>
  Object.values(sampleJson('drawings/expected.json') ?? [])
    .flat()
    .filter(({ file }) => file?.startsWith(`${folder}/`));

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Checks a sample file against the figures that other programs give for it. */
export async function expectOracle(reader, { file, epsg, oracle }) {
  const bytes = sampleBytes(`drawings/${file}`);
  expect(reader.recognises(bytes.subarray(0, 65536))).toBe(true);
  const reading = await readWith(reader, bytes);
  const entities = entitiesOf(reading);
  const isKml = reading.format === 'kml';
  const featuresIn = (types) => (isKml ? (types.Placemark ?? 0) : sum(Object.values(types)));
  const total = (tally) => sum(Object.values(tally).map(featuresIn));
  const bounds = emptyBounds();
  for (const entity of entities) includeShape(bounds, entity);

  expect([reading.epsg, reading.geographic, asksOf(reading)]).toEqual([epsg, epsg === 4326, []]);
  expect(total(reading.found)).toBe(oracle.feature_count);
  expect(total(reading.found) - total(reading.skipped)).toBe(oracle.with_geometry);
  expect(isEmptyBounds(bounds) ? null : bounds).toEqual(
    oracle.bbox?.map((v) => expect.closeTo(v, reading.geographic ? 7 : 3)) ?? null,
  );
  const area = sum(entities.map((entity) => shapeArea(entity) ?? 0));
  expect(Math.abs(area - oracle.area)).toBeLessThanOrEqual(oracle.area * 1e-4);
  for (const [folder, count] of Object.entries(oracle.folders ?? {})) {
    expect(reading.found[folder].Placemark).toBe(count);
  }
  if (oracle.sample) {
    const { name, attributes } = oracle.sample;
    expect(entities.map((entity) => entity.attributes)).toContainEqual(
      expect.objectContaining(name ? { name, ...attributes } : attributes),
    );
  }
}
