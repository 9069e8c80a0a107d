import { readImport } from '@cad-gis-field/formats/import';
import { sourceOfBytes } from '@cad-gis-field/formats/reader';
import { expect, test } from 'vitest';
import { screenPace } from './pacing';

test('the screen has a turn between the last slice of reading and the preview', async () => {
  const bytes = Buffer.from('{"type":"Point","coordinates":[8,50]}');
  const pace = screenPace(new AbortController().signal, () => {});
  let [asked, turns] = [0, 0];
  await readImport({ name: 'point.geojson', ...sourceOfBytes(bytes) }, {}, (fraction) => {
    asked++;
    setTimeout(() => turns++);
    return pace(fraction);
  });
  expect(asked).toBeGreaterThan(0);
  expect(turns).toBe(asked);
});
