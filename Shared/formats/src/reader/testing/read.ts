import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sourceOfBytes } from '..';

const samples = fileURLToPath(new URL('../../../../../../shared/samples/', import.meta.url));

/** Third-party sample files are kept beside the checkout, where there are any. */
export const hasSamples = existsSync(samples);
export const sampleBytes = (path) => new Uint8Array(readFileSync(samples + path));
export const sampleJson = (path) =>
  hasSamples ? JSON.parse(readFileSync(samples + path, 'utf8')) : undefined;

export const bytesOf = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

/** Reads text or bytes. */
export const readWith = (reader, file, answers = {}, pace = async () => {}) =>
  reader.read(sourceOfBytes(bytesOf(file)), answers, pace);

export const entitiesOf = (reading) => reading.layers.flatMap((layer) => layer.entities);

export const asksOf = (reading) =>
  reading.questions.filter(({ settled }) => !settled).map(({ topic }) => topic);
