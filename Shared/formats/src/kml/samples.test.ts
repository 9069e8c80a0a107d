import { describe, it } from 'vitest';
import { hasSamples } from '../reader/testing/read';
import { kmlReader } from '.';
import { expectOracle, samplesIn } from '../geojson/testing/oracle';

describe.skipIf(!hasSamples)('real KML files', () => {
  it.each(samplesIn('kml'))('$file', (sample) => expectOracle(kmlReader, sample));
});
