import type { Coord } from '../model';

export interface Inverse {
  dE: number;
  dN: number;
  distance: number;
  /** Grid bearing in degrees, clockwise from north; null between coincident points. */
  bearing: number | null;
}

/** Brings an angle into 0 ≤ angle < 360. */
export const normaliseDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceBetween(a: Coord, b: Coord): number {
  const dE = b[0] - a[0];
  const dN = b[1] - a[1];
  return Math.sqrt(dE * dE + dN * dN);
}

export const samePlace = (a: Coord, b: Coord): boolean => a[0] === b[0] && a[1] === b[1];

export function inverse(from: Coord, to: Coord): Inverse {
  const dE = to[0] - from[0];
  const dN = to[1] - from[1];
  const bearing = samePlace(from, to) ? null : normaliseDegrees(toDegrees(Math.atan2(dE, dN)));
  return { dE, dN, distance: distanceBetween(from, to), bearing };
}
