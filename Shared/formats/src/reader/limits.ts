import { defineProblems } from '@cad-gis-field/core/problems';

const MIB = 1024 * 1024;

export const LIMITS = {
  fileBytes: 100 * MIB,
  unzippedBytes: 500 * MIB,
  entities: 2_000_000,
  blockDepth: 32,
  markupDepth: 200,
} as const;

export const limitProblem = defineProblems<keyof typeof LIMITS>('limit', {
  fileBytes: 'This file is larger than the limit of 100 MB.',
  unzippedBytes: 'This file unzips to more than the limit of 500 MB.',
  entities: 'This file holds more than the limit of 2 million entities.',
  blockDepth: 'Blocks in this drawing nest deeper than the limit of 32 levels.',
  markupDepth: 'This file nests deeper than the limit of 200 levels.',
});
