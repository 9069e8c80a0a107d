import type { Parcel } from '@cad-gis-field/core/model';
import { highlightRanges, publicFields, type FieldPrivacy } from '@cad-gis-field/core/parcelSearch';
import { foldText } from '@cad-gis-field/core/values';

/** Fields that say where a parcel is, from the street outwards. */
const PLACES = [
  /street|road|addr|adres|strasse|lagebez|(^|[^a-z])(rue|voie)|straat|ulica|sokak|calle|mevki/,
  /localit|district|village|mahalle|gemarkung|lieu|obreb|quarter|suburb|place/,
  /city|town|commune|gemeinde|gemeente|gmina|ilce|municip|county/,
];
const USE = /land.?use|^use|usage|nutzung|nitelik|nature|gebruik|uzytek|zoning|^uso/;

export interface CardFacts {
  /** What the land is used for. */
  use?: string;
  /** Where it is, which tells apart parcels of one number. */
  places: string[];
  /** A field that matched, where the rest of the card does not show all that was typed. */
  reason?: [field: string, value: string];
}

export function cardFacts(
  { parcelNumber, attributes }: Pick<Parcel, 'parcelNumber' | 'attributes'>,
  privacy: FieldPrivacy,
  sought: string[],
): CardFacts {
  const fields = publicFields(attributes, privacy).filter(([, v]) => v !== parcelNumber);
  const named = (pattern: RegExp): string | undefined =>
    fields.find(([name]) => pattern.test(foldText(name)))?.[1];
  const matches = (text: string, needles: string[]): boolean =>
    highlightRanges(text, needles).length > 0;

  const use = named(USE);
  const known = [...new Set(PLACES.flatMap((pattern) => named(pattern) ?? []))];
  // With no field known to be a place, words tell more than codes and dates.
  const worded = fields.map(([, v]) => v).filter((v) => v !== use && /^\D{4}/.test(v));
  const places = (known.length > 0 ? known : worded).slice(0, 2);
  const unexplained = sought.filter(
    (needle) => ![parcelNumber, ...places].some((text) => matches(text, [needle])),
  );
  const reason = fields.find(([, value]) => matches(value, unexplained));
  return { use, places, reason };
}
