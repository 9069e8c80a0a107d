import type { Grid, Units } from '../model';
import { type CrsEntry, requireCrs } from './catalogue';
import { crsProblem } from './problems';
import { NO_SHIFT_NEEDED, WGS84_DATUM } from './shifts';

export const INTERNATIONAL_FOOT_M = 0.3048;
export const US_SURVEY_FOOT_M = 1200 / 3937;

/** The few systems in yards, links or chains get metres. */
export const ownUnitsOf = (entry: CrsEntry): Units => (entry.unit.includes('foot') ? 'ft' : 'm');

/** The foot, and Namibia's legal metre, are the system's own where it has one. */
export function createGrid(epsg: number, units?: Units): Grid {
  const entry = requireCrs(epsg);
  const { name, bbox, datum, proj, unitSize } = entry;
  if (entry.kind !== 'projected') throw crsProblem('notForProjects', { name, epsg });
  const chosen = units ?? ownUnitsOf(entry);
  const [word, standard] = chosen === 'ft' ? ['foot', INTERNATIONAL_FOOT_M] : ['metre', 1];
  return {
    crsEpsg: entry.epsg,
    crs: { epsg: entry.epsg, name, bbox, datum, proj, metresPerUnit: unitSize },
    ...(datum === WGS84_DATUM && { shift: NO_SHIFT_NEEDED }),
    units: chosen,
    metresPerUnit: entry.unit.includes(word) ? unitSize : standard,
  };
}

export const NAMED_UNITS: [metres: number, name: string][] = [
  [1, 'm'],
  [1.0000135965, 'GL m'],
  [INTERNATIONAL_FOOT_M, 'ft'],
  [US_SURVEY_FOOT_M, 'US ft'],
  [0.3047972654, 'Clarke ft'],
  [0.304799710181509, 'Gold Coast ft'],
  [0.304799471538676, 'Sears ft'],
];

/** Says which foot a project's foot is. */
export const unitName = (grid: Pick<Grid, 'units' | 'metresPerUnit'>): string =>
  NAMED_UNITS.find(([metres]) => Math.abs(metres - grid.metresPerUnit) < 1e-12)?.[1] ?? grid.units;
