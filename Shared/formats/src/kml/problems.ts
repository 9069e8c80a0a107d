import { defineProblems } from '@cad-gis-field/core/problems';

export const kmlProblem = defineProblems('kml', {
  truncated: 'This KML file ends too early. It may not have been copied completely.',
  malformed: 'This KML file is not valid XML at line {{line}}.',
  ampersand:
    'This KML file is not valid XML: a bare & at or after line {{line}} must be written &amp;.',
  notKml: 'This XML file is not KML.',
  damagedZip: 'This KMZ file is damaged or incomplete.',
  noKmlInZip: 'This ZIP file holds no KML. Unzip it and import the file inside.',
});
