import { parseDecimal } from '@cad-gis-field/core/values';
import { DRAWING_UNITS } from '../reader';

/** A number, which may follow a word such as "RL" or "H=", and precede a unit and a datum. */
const LABEL =
  /^(?:(?:el|elev|h|z|rl|fl|alt|nn|nhn|ngf)\.?[\s:=]*)?±?([-+−]?[\d., ]{1,24}?)\s*(mm|cm|m|ft|')?\.?(?:\s*(?:aod|od|ahd|a?msl|asl|ngf|(?:ü\.?\s*)?nh?n))?$/;

/** A height as a label writes it, in the drawing's unit for labels, which is `labelUnitM` long. */
export function parseHeightLabel(label: string, labelUnitM: number): number | undefined {
  const [, digits = '', unit] = LABEL.exec(label.toLowerCase()) ?? [];
  const height = parseDecimal(digits);
  if (height === undefined || !unit) return height;
  // In "1,250 ft" and "12.500 mm" the mark may as well be parting thousands.
  if (unit !== 'm' && (unit === 'mm' ? /[.,]\d{3}$/ : /,\d{3}$/).test(digits)) return undefined;
  const isFeet = unit === 'ft' || unit === "'";
  // On a drawing in feet, it is the drawing's own foot that is meant.
  if (isFeet && labelUnitM !== 1) return height;
  return (height * DRAWING_UNITS[isFeet ? 'ft' : (unit as 'mm' | 'cm' | 'm')]) / labelUnitM;
}
