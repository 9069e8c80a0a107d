import { unescapeCarets, type GeoData } from '../cad';
import { dxfProblem } from './problems';
import type { DxfRecord } from './record';

const COORDINATES = ['other', 'local', 'grid'] as const;
const USER_SCALE = 2;

/** Undefined for the object's first version, of AutoCAD 2009, which holds no grid placement. */
export function geoDataOf(record: DxfRecord): GeoData | undefined {
  if (record.number(90) === 1) return undefined;
  if (record.fault) throw dxfProblem('geoData');
  const metresPerUnit = record.number(40) ?? 1;
  const method = record.number(95) ?? 1;
  const [elevation, radius] = [record.number(142) ?? 0, record.number(143) ?? 0];
  const statedScale = (method === USER_SCALE && record.number(141)) || 1;
  return {
    coordinates: COORDINATES[record.number(70) ?? 0] ?? 'other',
    designPoint: record.point(10) ?? [0, 0],
    referencePoint: record.point(11) ?? [0, 0],
    north: record.point(12) ?? [0, 1],
    metresPerUnit,
    metresPerHeightUnit: record.number(41) || metresPerUnit,
    scale: method > USER_SCALE ? undefined : statedScale,
    seaLevelScale: record.number(294) && radius > 0 ? radius / (radius + elevation) : 1,
    definition: unescapeCarets(record.all(303, 301).join('')),
  };
}
