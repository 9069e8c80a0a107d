import type { Bounds } from '@cad-gis-field/core/geometry';
import { DRAWING_UNITS, type DrawingUnit, type Question } from '../reader';

export type UnitsQuestion = Extract<Question, { topic: 'units' }>;

/** Where most of a drawing lies, in its own unit. */
export interface Spread {
  size: number;
  /** From the origin. */
  distance: number;
}

const UNIT_OF_CODE: Record<number, DrawingUnit> = {
  1: 'in',
  2: 'ft',
  3: 'mi',
  4: 'mm',
  5: 'cm',
  6: 'm',
  7: 'km',
  10: 'yd',
  14: 'dm',
  21: 'ftUS',
};
const GRID_UNITS: DrawingUnit[] = ['m', 'ft', 'ftUS'];

const SMALLEST_SITE_M = 10;
const LARGEST_SITE_M = 2_000_000;
const TOLERANCE_M = 0.001;

/** Leaves out the outer tenth on each side, as drawings often have strays at the origin. */
export function spreadOf(boxes: Bounds[]): Spread | undefined {
  if (boxes.length === 0) return undefined;
  const strays = boxes.length < 3 ? 0 : Math.ceil(boxes.length / 10);
  const [west, south, east, north] = [0, 1, 2, 3].map((side) => {
    const values = Float64Array.from(boxes, (box) => box[side]).sort();
    return values[side < 2 ? strays : values.length - 1 - strays];
  });
  return {
    size: Math.max(east - west, north - south),
    distance: Math.max(Math.abs(west + east), Math.abs(south + north)) / 2,
  };
}

/** Eastings and northings in metres or feet have six to eight digits. */
const liesOnGrid = ({ size, distance }: Spread): boolean =>
  distance >= 1e5 && distance < 1e8 && distance > 5 * size;

/** Templates leave inches or millimetres in the header whatever is drawn, so it must fit the data. */
export function unitsQuestion(code: number | undefined, spread: Spread | undefined): UnitsQuestion {
  const value: DrawingUnit | undefined = UNIT_OF_CODE[code ?? 0];
  if (!value || !spread) return { topic: 'units', value, settled: value !== undefined };
  // "Feet" is written for either foot, and at grid coordinates the two are metres apart.
  if (liesOnGrid(spread) && value !== 'm' && value !== 'ftUS') {
    return { topic: 'units', value: undefined, settled: false };
  }
  const sizeM = spread.size * DRAWING_UNITS[value];
  const settled =
    sizeM <= LARGEST_SITE_M && (GRID_UNITS.includes(value) || sizeM >= SMALLEST_SITE_M);
  return { topic: 'units', value, settled };
}

/** A millimetre on the ground, in metres, unless the unit makes the drawing larger than any site. */
export function toleranceM(metresPerUnit: number, spread: Spread | undefined): number {
  const sizeM = (spread?.size ?? 0) * metresPerUnit;
  return sizeM > LARGEST_SITE_M ? sizeM * 1e-6 : TOLERANCE_M;
}

/** Heights are written out in metres or feet, even on a drawing in millimetres or inches. */
export function labelUnitM(unit: DrawingUnit | undefined): number {
  if (unit === 'ftUS') return DRAWING_UNITS.ftUS;
  return unit && ['in', 'ft', 'yd', 'mi'].includes(unit) ? DRAWING_UNITS.ft : 1;
}

export function unitOfLength(metres: number): DrawingUnit | undefined {
  const units = Object.keys(DRAWING_UNITS) as DrawingUnit[];
  return units.find((unit) => Math.abs(DRAWING_UNITS[unit] / metres - 1) < 1e-7);
}
