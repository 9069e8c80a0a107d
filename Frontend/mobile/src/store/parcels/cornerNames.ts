import { i18n } from '@/i18n';

/** What a description says its point is. A polygon that is no parcel has no `parcel`. */
export interface NamedCorner {
  parcel?: string;
  number: number;
}

export const cornerName = ({ parcel, number }: NamedCorner): string =>
  i18n.t(parcel ? 'parcelPanel.cornerOf' : 'parcelPanel.corner', { number, parcel: parcel ?? '' });

export const formerCornerName = ({ parcel, number }: NamedCorner): string =>
  i18n.t(parcel ? 'parcelPanel.formerCornerOf' : 'parcelPanel.formerCorner', {
    number,
    parcel: parcel ?? '',
  });

/** Which corner, present or former, a description names. Undefined for any other wording. */
export function cornerNamedIn(description: string): NamedCorner | undefined {
  const digits = /\d+$/.exec(description)?.[0];
  if (!digits) return undefined;
  const number = Number(digits);
  if ([cornerName, formerCornerName].some((name) => name({ number }) === description)) {
    return { number };
  }
  const ending = (['formerCornerOf', 'cornerOf'] as const)
    .map((key): string => i18n.t(`parcelPanel.${key}`, { number, parcel: '' }))
    .find((one) => description.endsWith(one));
  return ending ? { parcel: description.slice(0, -ending.length), number } : undefined;
}
