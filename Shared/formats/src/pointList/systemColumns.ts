import type { DrawingUnit } from '../reader';
import { filledCells } from './cells';
import { readColumnName } from './columnName';

/** Columns that repeat the coordinate system and its unit in each row, as this app's export does. */
export interface SystemColumns {
  /** -1 where there is no such column. */
  crsAt: number;
  unitAt: number;
  epsg?: number;
  unit?: DrawingUnit;
}

export function systemColumnsOf(names: string[], rows: string[][]): SystemColumns {
  const crsAt = names.findIndex((name) => /^(crs|srs|srid|epsg)$/i.test(name));
  const code = /^(?:EPSG\W{0,2})?(\d{4,5})$/i.exec(filledCells(rows, crsAt)[0] ?? '');
  const unitAt = names.findIndex((name) => /^units?$/i.test(name));
  const { unit } = readColumnName(filledCells(rows, unitAt)[0] ?? '');
  // Without a system beside it, the unit may be that of a depth or a diameter.
  if (!code) return { crsAt: -1, unitAt: -1 };
  return { crsAt, epsg: Number(code[1]), unitAt: unit ? unitAt : -1, unit };
}
