import type { Corner } from '@cad-gis-field/core/boundary';
import { unitName } from '@cad-gis-field/core/crs';
import type { Grid, PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { formatBearing, formatExact, formatFixed } from '@cad-gis-field/core/values';
import Papa from 'papaparse';
import { sameSize } from '../import/units';
import { DRAWING_UNITS, type Pace } from '../reader';
import { axesOf, type CoordinateForm } from './axes';

type Column<Row> = [heading: string, cell: (row: Row) => string];

/** What a spreadsheet would run: a formula's first character, unless the cell is a plain number. */
const FORMULA = /^(?![+-]?\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

// Without it, Excel reads the file in a Windows code page.
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_STEP = 500;

async function writeCsv<Row>(rows: Row[], columns: Column<Row>[], pace: Pace): Promise<string> {
  const lines = (cells: string[][]): string =>
    `${Papa.unparse(cells, { escapeFormulae: FORMULA, quotes: splitsElsewhere })}\r\n`;

  const parts = [BYTE_ORDER_MARK, lines([columns.map(([heading]) => heading)])];
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    const step = rows.slice(start, start + ROWS_PER_STEP);
    parts.push(lines(step.map((row) => columns.map(([, cell]) => cell(row)))));
    await pace(start / rows.length);
  }
  return parts.join('');
}

/** Spreadsheets in many regions split at these too, so such text is quoted. */
const splitsElsewhere = (cell: string): boolean => cell.includes(';') || cell.includes('\t');

const exactOrBlank = (value: number | undefined): string =>
  value === undefined ? '' : formatExact(value);

/** Columns, not a title row, so that the file opens as a plain table anywhere. */
function gridColumns(grid: Grid): Column<unknown>[] {
  const [crs, unit] = [`EPSG:${grid.crsEpsg}`, unitName(grid)];
  // Under "Unit", Clarke's foot would be read as a modern one. An old unit is always the system's own.
  const modern = Object.values(DRAWING_UNITS).some((size) => sameSize(size, grid.metresPerUnit));
  return [
    ['CRS', () => crs],
    [modern ? 'Unit' : 'CRS unit', () => unit],
  ];
}

/** Coordinates keep every digit, so the file imports back to the very same points. */
export function pointsCsv(
  points: PointRecord[],
  grid: Grid,
  form: CoordinateForm,
  pace: Pace,
): Promise<string> {
  const coordinates = axesOf(grid, form).map(({ heading, valueOf }): Column<PointRecord> => [
    heading,
    (point) => formatExact(valueOf(point)),
  ]);
  // A phone's ellipsoidal height must not pass for a level: they differ by tens of metres.
  const systemOf = ({ heightSystem = 'unstated' }: PointRecord): string =>
    heightSystem === 'unstated' ? '' : heightSystem;
  const systems: Column<PointRecord>[] = points.some(systemOf) ? [['Height system', systemOf]] : [];
  return writeCsv<PointRecord>(
    points,
    [
      ['ID', (point) => point.pointId],
      ...coordinates,
      ['Height', (point) => exactOrBlank(point.h)],
      ['Code', (point) => point.code],
      ['Description', (point) => point.description],
      ...gridColumns(grid),
      ...systems,
    ],
    pace,
  );
}

export interface NamedCorner extends Corner {
  /** Of the survey point that stands on it, if any does. */
  pointId?: string;
}

/** A row for each corner, with the side that leaves it. */
export function cornersCsv(
  parcelNumber: string,
  corners: NamedCorner[],
  grid: Grid,
  pace: Pace,
): Promise<string> {
  return writeCsv<NamedCorner>(
    corners,
    [
      ['Corner', ({ number }) => String(number)],
      ['Easting', ({ at }) => formatExact(at[0])],
      ['Northing', ({ at }) => formatExact(at[1])],
      ['Height', ({ at }) => exactOrBlank(at[2])],
      ['Marked by', ({ pointId = '' }) => pointId],
      ['To corner', ({ side }) => String(side.to)],
      ['Length', ({ side }) => formatFixed(side.length)],
      ['Bearing', ({ side }) => formatBearing(side.bearing ?? 0, 4).slice(0, -1)],
      ['Radius', ({ side }) => (side.radius === undefined ? '' : formatFixed(side.radius))],
      ['Parcel', () => parcelNumber],
      ...gridColumns(grid),
    ],
    pace,
  );
}

export interface StakedPoint {
  /** Blank where the target's record is not on this device. */
  pointId: string;
  code: string;
  result: StakeoutResult;
}

/** A report, rounded to three decimals. Deviations are measured minus design. */
export function stakeoutCsv(staked: StakedPoint[], grid: Grid, pace: Pace): Promise<string> {
  const figure = (
    heading: string,
    valueOf: (result: StakeoutResult) => number | null | undefined,
  ): Column<StakedPoint> => [
    heading,
    ({ result }) => {
      const value = valueOf(result);
      return typeof value === 'number' ? formatFixed(value) : '';
    },
  ];
  return writeCsv<StakedPoint>(
    staked,
    [
      ['ID', (row) => row.pointId],
      ['Code', (row) => row.code],
      figure('Design E', (result) => result.designE),
      figure('Design N', (result) => result.designN),
      figure('Design H', (result) => result.designH),
      figure('Measured E', (result) => result.measuredE),
      figure('Measured N', (result) => result.measuredN),
      figure('Measured H', (result) => result.measuredH),
      [
        'Measured H system',
        ({ result }) =>
          result.measuredH === undefined ? '' : (result.observation.heightSystem ?? 'unstated'),
      ],
      figure('dE', (result) => result.dE),
      figure('dN', (result) => result.dN),
      figure('Deviation', (result) => result.horizDist),
      figure('Accuracy (m)', (result) => result.accuracyM),
      figure('Tolerance (m)', (result) => result.toleranceM),
      ['Time', ({ result }) => result.takenAt],
      ...gridColumns(grid),
    ],
    pace,
  );
}
