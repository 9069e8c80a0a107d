import { inverse } from '../geometry';
import type { Coord, Grid } from '../model';
import { boxCovers, type Place } from './area';
import { crsProblem } from './problems';
import { type Frame, type Transform, transformBetween, WGS84_FRAME } from './transform';

export interface Projector {
  /** WGS 84 to east and north in the project's unit. Refused where the grid has no shift. */
  toGrid(place: Place): Coord;
  toWgs84(coord: Coord): Place;
  /** Without the datum shift, so off by some hundred metres: enough to tell where a site is. */
  locate(coord: Coord): Place;
  /** Degrees clockwise from true north to grid north. */
  convergenceAt(coord: Coord): number;
  /** Whether a place lies in the area that the system is meant for. */
  covers(place: Place): boolean;
}

const MERIDIAN_STEP_DEGREES = 1e-4;

export const frameOf = ({ crs, metresPerUnit }: Grid): Frame => ({
  name: crs.name,
  proj: crs.proj,
  unitSize: metresPerUnit,
});

export const placeOf = ([longitude, latitude]: [number, number]): Place => ({
  longitude,
  latitude,
});

export function projectorFor(grid: Grid): Projector {
  const { crs, shift } = grid;
  const frame = frameOf(grid);
  const project = transformBetween(WGS84_FRAME, frame);
  const unproject = transformBetween(frame, WGS84_FRAME);
  const refuse: Transform = () => {
    throw crsProblem('noShift', { name: crs.name });
  };
  const forward = shift ? transformBetween(WGS84_FRAME, { ...frame, shift }) : refuse;
  const backward = shift ? transformBetween({ ...frame, shift }, WGS84_FRAME) : refuse;

  return {
    toGrid: ({ longitude, latitude }) => forward(longitude, latitude),
    toWgs84: ([e, n]) => placeOf(backward(e, n)),
    locate: ([e, n]) => placeOf(unproject(e, n)),
    convergenceAt([e, n]) {
      const [longitude, latitude] = unproject(e, n);
      const south = project(longitude, Math.max(latitude - MERIDIAN_STEP_DEGREES, -90));
      const north = project(longitude, Math.min(latitude + MERIDIAN_STEP_DEGREES, 90));
      const trueNorth = inverse(south, north).bearing ?? 0;
      return trueNorth > 180 ? 360 - trueNorth : -trueNorth;
    },
    covers: (place) => boxCovers(crs.bbox, place),
  };
}
