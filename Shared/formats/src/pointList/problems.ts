import { defineProblems, type Problem } from '@cad-gis-field/core/problems';

const ROW_FAULTS = {
  missing: 'A coordinate is missing.',
  notNumber: 'A coordinate is not a number.',
  height: 'The height is not a number.',
  heightOrCode: 'A value is missing, so the last number may be a height or a code.',
  ambiguous:
    'A point or comma in a number may mark either decimals or thousands. ' +
    'Save the file without thousands separators, and with one kind of decimal mark.',
  rounded: 'A number has been rounded to scientific notation, so its last digits are lost.',
  unit: 'A number is in another unit than the rest of its column.',
  angle: 'A latitude or longitude cannot be read as an angle.',
  angleRange: 'A latitude is beyond 90° or a longitude beyond 180°.',
  hemisphere: 'A hemisphere letter does not belong to its column.',
  packed: 'Minutes or seconds reach 60, so this angle is not written as DD.MMSS.',
  surplus:
    'This row has more values than the list has columns. ' +
    'A number may have been split at a decimal comma or a thousands separator.',
  shifted: 'The coordinates are not in the same columns as in the other rows.',
  placeholder: 'These are placeholder values, not a measured position.',
  swapped: 'The easting and northing seem to have changed places.',
  cutShort: 'A coordinate has fewer digits than in the other rows, so it seems cut short.',
  summary: 'This row seems to sum up the others.',
  brackets: 'A number is in brackets, which may or may not mean that it is negative.',
  commented: 'This row is marked as a comment.',
  aboveHeader: 'This row stands above the header.',
} as const;

export type RowFault = keyof typeof ROW_FAULTS;

const rowProblem = defineProblems('pointRow', ROW_FAULTS);
const reasons = new Map<RowFault, Problem>();

/** Rows share their reasons, since making an error for each of a million rows takes seconds. */
export function reasonFor(fault: RowFault): Problem {
  const reason = reasons.get(fault) ?? rowProblem(fault);
  reasons.set(fault, reason);
  return reason;
}

export const listProblem = defineProblems('pointList', {
  noPoints: 'No rows with two coordinates were found in this file.',
  noneReadable: 'No row of this list can be read. Line {{line}} is “{{text}}”. {{reason}}',
  notText: 'This file is not a list of points: it holds binary data or an endless line.',
  tooWide: 'This file is not a list of points: its rows have more than {{limit}} values.',
  columns: 'Choose one easting column and one northing column, and no more than one for height.',
  splitDecimals:
    'Commas seem to mark both columns and decimals in this file. ' +
    'Save it with semicolons or tabs between the columns.',
  mixedZones:
    'This list mixes coordinates from several zones ({{zones}}). ' +
    'Split it into one file for each zone.',
  headerChanges:
    'The columns change at line {{line}}. Split the file there and import each part by itself.',
  geocentric:
    'This list holds earth-centred X, Y and Z. Export it as grid coordinates, ' +
    'or as latitude and longitude.',
});
