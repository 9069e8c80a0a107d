import { usualForm } from './numbers';

export interface Angle {
  degrees: number;
  /** Which coordinate its hemisphere letter makes it. */
  axis?: 'e' | 'n';
  /** One bare number, which may be packed DD.MMSS. */
  bare: boolean;
}

const PART = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW]?) ?([+-]?)${PART}` +
    String.raw`(?:(?: ?[°d:] ?|[ -])${PART}(?:(?: ?['m:] ?|[ -])${PART} ?(?:"|''|s)?| ?')?| ?(°))?` +
    String.raw` ?([NSEWnsew]?)$`,
);

/** Decimal degrees, or degrees with minutes and perhaps seconds; signed or with a hemisphere. */
export function parseAngle(cell: string): Angle | undefined {
  const text = usualForm(cell)
    .replace(/^'/, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    // A small s is the unit only where minutes have their letter too.
    .replace(/^([^m]*\d ?)s$/, '$1S');
  const match = ANGLE.exec(text);
  if (!match) return undefined;
  const [, before, sign, whole, minutes, seconds, symbol, after] = match;
  const parts = [whole, minutes, seconds].filter((part) => part !== undefined);
  const [d, m = 0, s = 0] = parts.map((part) => Number(part.replace(',', '.')));
  const letter = (before + after).toUpperCase();
  if (letter.length > 1 || m >= 60 || s > 60) return undefined;
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) return undefined;
  if (sign === '-' && (letter === 'N' || letter === 'E')) return undefined;
  const size = d + m / 60 + s / 3600;
  return {
    degrees: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    axis: letter === '' ? undefined : 'NS'.includes(letter) ? 'n' : 'e',
    bare: parts.length === 1 && !symbol,
  };
}

/** An angle that no one would take for a point's name, a date or a time of day. */
export function isMarkedAngle(cell: string): boolean {
  return /[°º˚]|\d[.,]\d|\d \d+ \d/.test(cell) && parseAngle(cell) !== undefined;
}

/** DD.MMSSsss as decimal degrees, or undefined where minutes or seconds reach 60. */
export function unpackAngle(packed: number): number | undefined {
  // Digits, not arithmetic: 10.3 is 10.2999… in binary, which would read as 29′ 99″.
  const [degrees, digits] = Math.abs(packed).toFixed(12).split('.');
  const minutes = Number(digits.slice(0, 2));
  const seconds = Number(`${digits.slice(2, 4)}.${digits.slice(4)}`);
  if (minutes >= 60 || seconds >= 60) return undefined;
  return Math.sign(packed) * (Number(degrees) + minutes / 60 + seconds / 3600);
}
