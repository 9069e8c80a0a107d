import type { AreaBox, CrsDefinition, DatumShift } from '../model';
import generated from './catalogue.generated.json';
import { crsProblem } from './problems';

export type CrsKind = 'projected' | 'geographic' | 'web-mercator';

export interface CrsAxis {
  label: string;
  direction: 'east' | 'north' | 'west' | 'south';
}

export interface CrsEntry extends Omit<CrsDefinition, 'metresPerUnit'> {
  /** Only a projected system can be a project's. */
  kind: CrsKind;
  deprecated: boolean;
  areaName: string;
  areaDescription: string;
  /** EPSG's name for it: "metre", "US survey foot", "degree". */
  unit: string;
  /** Metres in one unit or, in a geographic system, degrees. */
  unitSize: number;
  /** Stated by compound systems only; negative where they count depths. */
  metresPerHeightUnit?: number;
  /** EPSG's own order and signs. The app's coordinates are always east, then north. */
  axes: [CrsAxis, CrsAxis];
}

type SystemRow = [
  epsg: number,
  name: string,
  kind: CrsKind,
  deprecated: 0 | 1,
  datum: number,
  area: number,
  projection: number,
  unit: number,
  axes: number,
];
type AxisRow = [label: string, direction: CrsAxis['direction']];

interface Tables {
  systems: SystemRow[];
  compounds: [epsg: number, horizontal: number, metresPerHeightUnit: number][];
  leftOut: [epsg: number, reason: string][];
  areas: [name: string, description: string, bbox: AreaBox][];
  projections: string[];
  units: [name: string, size: number][];
  axes: [AxisRow, AxisRow][];
  datums: [datum: number, figure: string][];
  shifts: [number, string, string, AreaBox, number | null, number[]][];
}

// Rows become entries only when asked for, so start-up pays for none of them.
const tables = generated as unknown as Tables;
let figures: Map<number, string> | undefined;
let rowsByCode: Map<number, SystemRow> | undefined;

/** A datum's ellipsoid and prime meridian, in proj's notation. */
function figureOf(datum: number): string | undefined {
  figures ??= new Map(tables.datums);
  return figures.get(datum);
}

function entryOf(row: SystemRow): CrsEntry {
  const [epsg, name, kind, deprecated, datum, area, projection, unit, axes] = row;
  const [areaName, areaDescription, bbox] = tables.areas[area];
  const [first, second] = tables.axes[axes];
  const proj = tables.projections[projection];
  return {
    epsg,
    name,
    kind,
    deprecated: deprecated === 1,
    datum,
    areaName,
    areaDescription,
    bbox,
    // Web Mercator brings its own sphere.
    proj: kind === 'web-mercator' ? proj : `${proj} ${figureOf(datum)}`,
    unit: tables.units[unit][0],
    unitSize: tables.units[unit][1],
    axes: [
      { label: first[0], direction: first[1] },
      { label: second[0], direction: second[1] },
    ],
  };
}

/** A compound code gives its horizontal part, under that part's own code. */
export function findCrs(epsg: number): CrsEntry | undefined {
  rowsByCode ??= new Map(tables.systems.map((row) => [row[0], row]));
  const row = rowsByCode.get(epsg);
  if (row) return entryOf(row);
  const compound = tables.compounds.find(([code]) => code === epsg);
  const horizontal = compound && findCrs(compound[1]);
  return horizontal && { ...horizontal, metresPerHeightUnit: compound[2] };
}

/** As `findCrs`, but refuses a code that is missing, with the reason. */
export function requireCrs(epsg: number): CrsEntry {
  const entry = findCrs(epsg);
  if (entry) return entry;
  const reason = tables.leftOut.find(([code]) => code === epsg)?.[1];
  throw reason ? crsProblem('leftOut', { epsg, reason }) : crsProblem('unknown', { epsg });
}

export const projectedSystems = (): CrsEntry[] =>
  tables.systems.filter((row) => row[2] === 'projected').map(entryOf);

/** In PROJ's order of preference. */
export const shiftsOfDatum = (datum: number): DatumShift[] =>
  tables.shifts
    .filter((row) => row[0] === datum)
    .map(([, name, area, bbox, accuracyM, towgs84]) => ({ name, area, bbox, accuracyM, towgs84 }));
