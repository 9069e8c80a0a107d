import type { Attributes } from '../model';
import { foldText } from '../values';

/** Found anywhere in a name, once its spaces and punctuation are gone. */
const STEMS = new RegExp(
  [
    'owner|ownr|owned|taxpay|txpay|taxname|taxaddr|mailing|mailad|grantee|grantor|proprietor',
    'titleholder|leaseholder|deedholder|careof|surname|lastname|firstname|fullname',
    'eigentu|besitzer|erbbauberecht|nachname|vorname|familienname|geburts',
    'proprietai|proprio|nomprop|titulaire|ddenom|dnupro|comptecommunal|prenom',
    'eigena+r|eigenaren|gerechtigde|tenaamstel|achternaam|voorna+m',
    'wlascic|wladaj|nazwisko|pesel',
    'malik|hissedar|sahibi|soyad|babaad|tckimlik',
    'titular|propietari|proprietari|intestatari',
  ].join('|'),
);

/** Abbreviations, which count only as a word of the name or its start. */
const WORDS =
  /(^| )(own|e?mail|eigent|propr( |$)|wlasc|wlas( |$)|sahip|dueno|(eig|etm|txpyr|tckn|imie|holder|dlign)( |$))/;

const verdicts = new Map<string, boolean>();

function namesOwner(text: string): boolean {
  const words = foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ');
  return WORDS.test(words) || STEMS.test(words.replace(/ /g, ''));
}

/** Whether a field's name, or that of a field it is nested in, says that it is about the owner. */
export function isOwnerField(name: string): boolean {
  if (!verdicts.has(name)) verdicts.set(name, namesOwner(name));
  return verdicts.get(name)!;
}

/** A value may be a record of its own: JSON, a table, or lines such as `Owner: …`. */
const holdsOwner = (value: string): boolean => /[:=<\t\n]/.test(value) && namesOwner(value);

/** The fields that may be searched, shown in results and exported: none empty, private or an owner's. */
export function publicFields(
  attributes: Attributes,
  privateFields: readonly string[] = [],
): [name: string, value: string][] {
  return Object.entries(attributes).filter(
    ([name, value]) =>
      value.trim() !== '' &&
      !isOwnerField(name) &&
      !privateFields.includes(name) &&
      !holdsOwner(value),
  );
}
