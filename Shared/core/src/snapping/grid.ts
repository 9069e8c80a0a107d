import type { Coord } from '../model';
import type { SnapSettings } from './settings';

// Three steps of 0.1 are 0.3, and not 0.30000000000000004.
const lineNear = (value: number, origin: number, spacing: number): number =>
  Number((origin + Math.round((value - origin) / spacing) * spacing).toFixed(8));

export const gridNodeNear = (at: Coord, grid: SnapSettings['grid']): Coord => [
  lineNear(at[0], grid.originE, grid.spacing),
  lineNear(at[1], grid.originN, grid.spacing),
];
