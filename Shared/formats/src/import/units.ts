import type { CrsEntry } from '@cad-gis-field/core/crs';
import { DRAWING_UNITS, type DrawingUnit } from '../reader';

export const UNIT_NAMES = Object.keys(DRAWING_UNITS) as DrawingUnit[];

export const sameSize = (a: number, b: number): boolean => Math.abs(a / b - 1) < 1e-12;

/** Old national feet and metres go by the name of the modern unit that they are within 0.01% of. */
export const unitOfSize = (metres: number): DrawingUnit | undefined =>
  UNIT_NAMES.find((unit) => sameSize(DRAWING_UNITS[unit], metres)) ??
  UNIT_NAMES.find((unit) => Math.abs(DRAWING_UNITS[unit] / metres - 1) < 1e-4);

export const sizeOfUnit = (unit: DrawingUnit, crs: CrsEntry | undefined): number =>
  crs && crs.kind !== 'geographic' && unitOfSize(crs.unitSize) === unit
    ? crs.unitSize
    : DRAWING_UNITS[unit];

/**
 * A file that just says "feet" means the system's own foot. The two differ by two parts in a
 * million, which is a metre on a state plane. So too with "metres" and Namibia's legal metre.
 */
export const statedUnitIn = (crs: CrsEntry | undefined, stated: number): number => {
  if (stated === DRAWING_UNITS.m) return sizeOfUnit('m', crs);
  return stated === DRAWING_UNITS.ft && crs?.unit.includes('foot') ? crs.unitSize : stated;
};
