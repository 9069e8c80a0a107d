import { describe, it } from 'vitest';
import { hasSamples } from '../reader/testing/read';
import { geoJsonReader } from '.';
import { expectOracle, samplesIn } from './testing/oracle';

describe.skipIf(!hasSamples)('real GeoJSON files', () => {
  it.each(samplesIn('geojson'))('$file', (sample) => expectOracle(geoJsonReader, sample));
});
