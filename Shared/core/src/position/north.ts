// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- magvar ships no types
/// <reference path="./magvar.d.ts" />
import { magvar } from 'magvar';
import type { Projector } from '../crs';
import type { Position } from './pipeline';

/** Degrees to add to a magnetic heading for a grid heading: declination less convergence. */
export function compassCorrection(projector: Projector, position: Position): number {
  const { latitude, longitude, takenAt } = position.observation;
  const declination = magvar(latitude, longitude, 0, new Date(takenAt));
  return declination - projector.convergenceAt(position.coord);
}
