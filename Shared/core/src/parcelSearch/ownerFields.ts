import type { Attributes, Project } from '../model';
import { foldText } from '../values';

/** Found anywhere in a name, once its spaces and punctuation are gone. */
const STEMS = new RegExp(
  [
    'owner|ownr|owned|taxpay|txpay|taxname|taxaddr|mailing|mailad|grantee|grantor|proprietor',
    'titleholder|leaseholder|deedholder|careof|surname|lastname|firstname|fullname',
    'assessee|purchaser|lessee|deedname|primaryname|lastnm|firstnm|propown|curown',
    'eigentu|besitzer|erbbauberecht|nachname|vorname|familienname|geburts|inhaber|pae?chter',
    'proprietai|proprio|nomprop|titulaire|ddenom|dnupro|comptecommunal|prenom|nomusage|raisonsociale',
    'eigena+r|eigenaren|gerechtigde|tenaamstel|achternaam|voorna+m|geslachtsnaam',
    'wlascic|wladaj|nazwisko|pesel|podmiot|tulajdonos',
    'malik|hissedar|sahibi|soyad|babaad|tckimlik',
    'titular|propietari|proprietari|intestatari',
  ].join('|'),
);

/** Abbreviations, which count only as a word of the name or its start. */
const WORDS =
  /(^| )(own|e?mail|eigent|propr( |$)|wlasc|wlas( |$)|sahip|dueno|(eig|eigner|etm|txpyr|tckn|tc no|imie|osoba|holder|dlign|buyer|seller|party|[lf]name|phone|telefon)( |$))/;

/** A name of nothing in particular is a person's, in a register. Plain `name` is a placemark's title. */
const BARE_NAME = /^(namen?|naam|nom|adi?|isim|nombre|nome)[ _]?\d*$/;

/** Free text, which a GIS often fills from the owner's field. */
const CAPTION = /^(name|title|label|description|snippet|notes?|remarks?|comments?)$/i;

const verdicts = new Map<string, boolean>();

function namesOwner(text: string): boolean {
  const words = foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ');
  return WORDS.test(words) || STEMS.test(words.replace(/ /g, ''));
}

/** Whether a field's name, or that of a field it is nested in, says that it is about the owner. */
export function isOwnerField(name: string): boolean {
  if (!verdicts.has(name)) {
    verdicts.set(name, namesOwner(name) || (name !== 'name' && BARE_NAME.test(foldText(name))));
  }
  return verdicts.get(name)!;
}

/** Taken for an owner's only because it is called a name, so the user may say otherwise. */
export const isReleasableField = (name: string): boolean =>
  isOwnerField(name) && BARE_NAME.test(foldText(name));

/** What the user has said about a project's fields. */
export type FieldPrivacy = Pick<Project, 'privateFields' | 'releasedFields'>;

export function isPrivateField(name: string, privacy: FieldPrivacy = {}): boolean {
  if (privacy.privateFields?.includes(name)) return true;
  return isOwnerField(name) && !(privacy.releasedFields?.includes(name) && isReleasableField(name));
}

/** A field that is only called a name may be a street's, and the user picks a label by hand. */
export const mayLabel = (name: string, privacy: FieldPrivacy = {}): boolean =>
  !isPrivateField(name, { ...privacy, releasedFields: [name] });

/** A value may be a record of its own: JSON, a table, or lines such as `Owner: …`. */
const holdsOwner = (value: string): boolean => /[:=<\t\n]/.test(value) && namesOwner(value);

/** The fields that may be searched, shown in results and exported: none empty, private or an owner's. */
export function publicFields(
  attributes: Attributes,
  privacy?: FieldPrivacy,
): [name: string, value: string][] {
  const fields = Object.entries(attributes);
  const isPrivate = (name: string): boolean => isPrivateField(name, privacy);
  // A name that is not private has been released, and is read as warily as any other title.
  const isCaption = (name: string): boolean => CAPTION.test(name) || isOwnerField(name);
  const repeatsPrivate = (text: string): boolean =>
    fields.some(
      ([name, value]) =>
        isPrivate(name) &&
        /\D{4}/.test(value.trim()) &&
        foldText(text).includes(foldText(value.trim())),
    );
  return fields.filter(
    ([name, value]) =>
      value.trim() !== '' &&
      !isPrivate(name) &&
      !holdsOwner(value) &&
      !(isCaption(name) && (namesOwner(value) || repeatsPrivate(value))),
  );
}
