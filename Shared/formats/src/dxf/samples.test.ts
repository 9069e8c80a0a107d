import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { isEmptyBounds, shapeProblem } from '@cad-gis-field/core/geometry';
import { describe, expect, it } from 'vitest';
import { dxfReader } from '.';
import { entitiesOf, extentOf, readBytes } from './testing/dxf';

const FOLDER = '../shared/samples/drawings';
const present = existsSync(FOLDER);
const samples = (present ? JSON.parse(readFileSync(`${FOLDER}/expected.json`, 'utf8')) : [])
  .filter(({ format }) => format === 'dxf' || format === 'dwg')
  .map((sample) => ({ ...sample, file: sample.twin ?? sample.file }));

describe.skipIf(!present)('real drawings', () => {
  it('are there to read', () => expect(samples.length).toBeGreaterThan(20));

  it.each(samples)('$file agrees with ezdxf', async ({ file, epsg, oracle }) => {
    const stored = readFileSync(`${FOLDER}/${file}`);
    const bytes = file.endsWith('.gz') ? gunzipSync(stored) : stored;
    expect(dxfReader.recognises(bytes.subarray(0, 65536))).toBe(true);
    const reading = await readBytes(bytes);
    const shapes = entitiesOf(reading);

    expect(reading.epsg).toBe(epsg);
    expect(reading.found).toEqual(oracle.layers);
    expect(reading.badRows).toEqual([]);
    expect(shapes.filter(shapeProblem)).toEqual([]);
    for (const { name, visible } of reading.layers) {
      expect(visible, name).toBe(!oracle.hidden_layers.includes(name));
    }

    const texts = shapes.filter(({ type }) => type === 'text').map(({ text }) => text);
    expect(texts).toEqual(expect.arrayContaining(oracle.texts));
    const lines = texts.flatMap((text) => text.split('\n').map((line) => line.trim()));
    expect(lines).toEqual(expect.arrayContaining(oracle.mtext_first_lines ?? []));

    const bbox = oracle.geodata?.bbox_in_crs ?? oracle.bbox;
    const extent = extentOf(shapes);
    expect(isEmptyBounds(extent)).toBe(bbox === null);
    bbox?.forEach((value, side) => {
      const allowed = Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]) / 1000;
      expect(Math.abs(extent[side] - value), `${extent}`).toBeLessThan(allowed);
    });
  });
});
