import { describe, expect, it } from 'vitest';
import { asksOf, hasSamples, sampleBytes, sampleJson } from '../reader/testing/read';
import { pointListReader } from '.';
import { pointsOf, readList } from './testing/points';

/** What each file leaves open, with the right answers. */
const ANSWERS = {
  'ncn/topo-446.ncn': {},
  'points/us-pnezd-feet.asc': { axes: 'ne' },
  'points/hu-penz-bom.csv': { axes: 'en' },
  'points/hu-penz-spaces.txt': { axes: 'en' },
  'points/emlid-reachview.csv': {},
  'points/latlon-long-names.csv': {},
  'points/au-packed-dms.csv': { angles: 'packed' },
  'points/de-y-x-semicolon.csv': { axes: 'en' },
  'points/leica-tcr705.txt': { axes: 'en' },
};

describe.skipIf(!hasSamples)('real point lists', () => {
  it.each(Object.entries(ANSWERS))('%s', async (file, answers) => {
    const expected = sampleJson('field/expected.json').files[file];
    const bytes = sampleBytes(`field/${file}`);
    expect(pointListReader.recognises(bytes)).toBe(true);
    expect(asksOf(await readList(bytes))).toEqual(Object.keys(answers));

    const reading = await readList(bytes, answers);
    const points = pointsOf(reading);
    const near = (value) => (value === null ? undefined : expect.closeTo(value, 9));
    const rowOf = ({ id, e, n, h, code }) => [id, near(e), near(n), near(h), code];
    const [es, ns] = [1, 2].map((i) => points.map((point) => point[i]));
    expect(asksOf(reading)).toEqual([]);
    expect(reading.format).toBe(expected.format);
    expect(reading.geographic).toBe(expected.units === 'degrees');
    expect(reading.badRows).toHaveLength(expected.placeholderRows ?? 0);
    expect(points).toHaveLength(expected.rowCount);
    expect([points[0], points.at(-1)]).toEqual([expected.first, expected.last].map(rowOf));
    expect([Math.min(...es), Math.min(...ns), Math.max(...es), Math.max(...ns)]).toEqual(
      expected.bbox.map(near),
    );
  });

  it('refuses the list whose rows are in different zones', async () => {
    await expect(readList(sampleBytes('field/points/au-zone-column.csv'))).rejects.toThrow(
      'several zones',
    );
  });
});
