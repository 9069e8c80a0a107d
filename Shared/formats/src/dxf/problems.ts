import { defineProblems } from '@cad-gis-field/core/problems';

export const dxfProblem = defineProblems('dxf', {
  truncated: 'This DXF file is cut short. Copy or export it again.',
  damaged: 'This DXF file is damaged at line {{line}}. Export it again.',
  notNumber: 'This is not a number, so its {{type}} is left out.',
  geoData: "This drawing's geographic location is damaged, so it cannot be placed.",
});
