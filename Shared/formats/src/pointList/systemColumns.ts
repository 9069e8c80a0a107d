import { heightSystemSchema, type HeightSystem } from '@cad-gis-field/core/model';
import type { ColumnRole } from '../reader';
import { filledCells, isValue } from './cells';
import { readColumnName, type ColumnName } from './columnName';

/** Columns that repeat the coordinate system and its unit in each row, as this app's export does. */
export interface SystemColumns {
  /** -1 where there is no such column. */
  crsAt: number;
  unitAt: number;
  heightSystemAt: number;
  epsg?: number;
  unit?: ColumnName;
}

export const heightSystemOf = (cell: string | undefined): HeightSystem | undefined =>
  heightSystemSchema.options.find((system) => system === cell);

export function systemColumnsOf(
  names: string[],
  roles: ColumnRole[],
  rows: string[][],
): SystemColumns {
  const crsAt = names.findIndex((name) => /^(crs|srs|srid|epsg)$/i.test(name));
  const code = /^(?:EPSG\W{0,2})?(\d{4,5})$/i.exec(filledCells(rows, crsAt)[0] ?? '');
  const heightSystemAt = names.findIndex(
    (name, i) => /^height system$/i.test(name) && filledCells(rows, i).every(heightSystemOf),
  );
  const system = { heightSystemAt, ...(code ? { crsAt, epsg: Number(code[1]) } : { crsAt: -1 }) };
  const unitAt = names.findIndex((name) => /^units?$/i.test(name));
  const unit = readColumnName(filledCells(rows, unitAt)[0] ?? '');
  // Without a system beside it, the unit may be that of a depth or a diameter.
  const hasRival =
    !code && roles.some((role, i) => role === 'skip' && filledCells(rows, i).some(isValue));
  return unit.unit && !hasRival ? { ...system, unitAt, unit } : { ...system, unitAt: -1 };
}
