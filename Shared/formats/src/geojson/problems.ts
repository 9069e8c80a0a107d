import { defineProblems } from '@cad-gis-field/core/problems';

export const geoJsonProblem = defineProblems('geoJson', {
  truncated: 'This GeoJSON file ends too early. It may not have been copied completely.',
  malformed: 'This file is not valid JSON. The fault lies after {{count}} readable features.',
  notGeoJson: 'This JSON file holds no GeoJSON features or geometries.',
  mixedSystems:
    'This file mixes coordinate systems (EPSG:{{first}} and EPSG:{{second}}). ' +
    'Export it in one system.',
});
