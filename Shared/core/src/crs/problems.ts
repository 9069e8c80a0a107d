import { defineProblems } from '../problems';

export const crsProblem = defineProblems('crs', {
  unknown: 'EPSG:{{epsg}} is not in the list of coordinate systems.',
  leftOut: 'EPSG:{{epsg}} cannot be used: {{reason}}.',
  notForProjects:
    '{{name}} (EPSG:{{epsg}}) does not give true distances. Choose a projected system for the project; data in this one can still be imported.',
  noShift: 'No datum shift between {{name}} and WGS 84 is known for this place.',
  outOfReach: '{{x}}, {{y}} is not a place that {{name}} can describe.',
});
