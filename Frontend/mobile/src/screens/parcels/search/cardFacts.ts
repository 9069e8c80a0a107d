import type { Parcel } from '@cad-gis-field/core/model';
import { highlightRanges, publicFields } from '@cad-gis-field/core/parcelSearch';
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
  /** A field that matched, where nothing else on the card shows why it is listed. */
  reason?: [field: string, value: string];
}

export function cardFacts(
  { parcelNumber, attributes }: Pick<Parcel, 'parcelNumber' | 'attributes'>,
  privateFields: string[] | undefined,
  sought: string[],
): CardFacts {
  const fields = publicFields(attributes, privateFields).filter(([, v]) => v !== parcelNumber);
  const named = (pattern: RegExp): string | undefined =>
    fields.find(([name]) => pattern.test(foldText(name)))?.[1];
  const matches = (text: string): boolean => highlightRanges(text, sought).length > 0;

  const use = named(USE);
  const known = [...new Set(PLACES.flatMap((pattern) => named(pattern) ?? []))];
  // With no field known to be a place, words tell more than codes and dates.
  const worded = fields.map(([, v]) => v).filter((v) => v !== use && /^\D{4}/.test(v));
  const places = (known.length > 0 ? known : worded).slice(0, 2);
  const explained = [parcelNumber, ...places].some(matches);
  const reason = explained ? undefined : fields.find(([, value]) => matches(value));
  return { use, places, reason };
}
