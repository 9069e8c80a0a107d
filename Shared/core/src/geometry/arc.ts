import type { Coord } from '../model';
import { distanceBetween } from './inverse';

/** Angles are radians anticlockwise from east; a negative sweep runs clockwise. */
export interface Arc {
  centreE: number;
  centreN: number;
  radius: number;
  startAngle: number;
  sweep: number;
}

export const FULL_TURN = 2 * Math.PI;
const COLLINEAR_OFFSET = 1e-6;

/** The bulge of the arc through three points, or null where they are collinear. */
export function bulgeThrough(start: Coord, through: Coord, end: Coord): number | null {
  const [inE, inN] = [through[0] - start[0], through[1] - start[1]];
  const [outE, outN] = [end[0] - through[0], end[1] - through[1]];
  const cross = inE * outN - inN * outE;
  const chord = distanceBetween(start, end);
  if (chord === 0 || Math.abs(cross) / chord <= COLLINEAR_OFFSET) return null;
  // The path turns at the middle point by half of the arc's sweep.
  return Math.tan(Math.atan2(cross, inE * outE + inN * outN) / 2);
}

/** The arc of a bulged edge. Works from the chord, so that large coordinates lose no digits. */
export function arcOfEdge(e0: number, n0: number, e1: number, n1: number, bulge: number): Arc {
  const halfE = (e1 - e0) / 2;
  const halfN = (n1 - n0) / 2;
  const offset = (1 - bulge * bulge) / (2 * bulge);
  const toCentreE = halfE - halfN * offset;
  const toCentreN = halfN + halfE * offset;
  return {
    centreE: e0 + toCentreE,
    centreN: n0 + toCentreN,
    radius: Math.sqrt(toCentreE * toCentreE + toCentreN * toCentreN),
    startAngle: Math.atan2(-toCentreN, -toCentreE),
    sweep: 4 * Math.atan(bulge),
  };
}

export const arcOfCircle = (centreE: number, centreN: number, radius: number): Arc => ({
  centreE,
  centreN,
  radius,
  startAngle: 0,
  sweep: FULL_TURN,
});

export function pointOnArc(arc: Arc, fraction: number): Coord {
  const angle = arc.startAngle + arc.sweep * fraction;
  return [arc.centreE + arc.radius * Math.cos(angle), arc.centreN + arc.radius * Math.sin(angle)];
}

/** How far along the arc an angle lies. Above 1, the arc does not reach it. */
export function fractionAtAngle(arc: Arc, angle: number): number {
  const turned = (angle - arc.startAngle) * Math.sign(arc.sweep);
  return (((turned % FULL_TURN) + FULL_TURN) % FULL_TURN) / Math.abs(arc.sweep);
}

/** How many equal chords keep within `tolerance` of the arc. */
export function chordCount(arc: Arc, tolerance: number): number {
  const step = Math.sqrt((8 * tolerance) / arc.radius);
  return Math.max(2, Math.ceil(Math.abs(arc.sweep) / Math.min(step, Math.PI / 2)));
}
