import proj4 from 'proj4';
import type { DatumShift } from '../model';
import { crsProblem } from './problems';

/** One end of a transformation. Without a shift, its datum is taken to be the other end's. */
export interface Frame {
  name: string;
  proj: string;
  /** Metres in one unit or, in a geographic frame, degrees. */
  unitSize: number;
  shift?: DatumShift;
}

export type Transform = (x: number, y: number) => [number, number];

export const WGS84_FRAME: Frame = { name: 'WGS 84', proj: 'WGS84', unitSize: 1 };

const isGeographic = ({ proj }: Frame): boolean => proj === 'WGS84' || proj.includes('=longlat');

const definitionOf = ({ proj, shift }: Frame): string =>
  shift?.towgs84.length ? `${proj} +towgs84=${shift.towgs84.join(',')}` : proj;

/** Refuses whatever has no finite result. No height goes in: it would move the result. */
export function transformBetween(from: Frame, to: Frame): Transform {
  const converter = proj4(definitionOf(from), definitionOf(to));
  const angular = isGeographic(from);
  const [maxX, maxY] = angular ? [360, 90] : [1e8, 1e8];
  const wraps = isGeographic(to);
  const name = angular && !wraps ? to.name : from.name;
  return (x, y) => {
    const point = [x * from.unitSize, y * from.unitSize];
    if (Math.abs(point[0]) <= maxX && Math.abs(point[1]) <= maxY) {
      const [toX, toY] = converter.forward(point);
      if (Number.isFinite(toX) && Number.isFinite(toY)) {
        const wrapped = wraps && Math.abs(toX) > 180 ? toX - Math.sign(toX) * 360 : toX;
        return [wrapped / to.unitSize, toY / to.unitSize];
      }
    }
    throw crsProblem('outOfReach', { x, y, name });
  };
}
