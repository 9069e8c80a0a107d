/** "P007" is number 7 of the series "P", written with three digits. */
export interface PointNumber {
  series: string;
  number: number;
  digits: number;
}

const MAX_DIGITS = 9;

export function pointNumberOf(pointId: string): PointNumber | undefined {
  let start = pointId.length;
  const earliest = Math.max(0, start - MAX_DIGITS);
  while (start > earliest && pointId[start - 1] >= '0' && pointId[start - 1] <= '9') start--;
  if (start === pointId.length) return undefined;
  const digits = pointId.slice(start);
  return { series: pointId.slice(0, start), number: Number(digits), digits: digits.length };
}

/** The ID that follows in the same series; 1 where there is none to follow. */
export function pointIdAfter(pointId: string | undefined): string {
  const { series, number, digits } = pointNumberOf(pointId ?? '') ?? {
    series: '',
    number: 0,
    digits: 1,
  };
  return series + String(number + 1).padStart(digits, '0');
}
