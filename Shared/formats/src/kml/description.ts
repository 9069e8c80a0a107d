import { proposeParcelFields } from '@cad-gis-field/core/parcels';
import { isOwnerField } from '@cad-gis-field/core/parcelSearch';
import type { KmlElement } from './element';

const SIGNS: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
  sup2: '²',
  szlig: 'ß',
};
const ACCENTS: Record<string, string> = {
  grave: '\u0300',
  acute: '\u0301',
  circ: '\u0302',
  tilde: '\u0303',
  uml: '\u0308',
  cedil: '\u0327',
};

function characterOf(entity: string, name: string): string {
  if (Object.hasOwn(SIGNS, name)) return SIGNS[name];
  if (Object.hasOwn(ACCENTS, name.slice(1))) return (name[0] + ACCENTS[name.slice(1)]).normalize();
  const code = name[0] === '#' ? Number(`0${name.slice(1)}`) : NaN;
  return code > 0 && code <= 0x10ffff ? String.fromCodePoint(code) : entity;
}

const tidy = (text: string): string =>
  text
    .replace(/&(#?\w+);/g, characterOf)
    .replace(/\s+/g, ' ')
    .trim();

export interface Description {
  /** What stands outside the rows of names and values. */
  text: string;
  fields: [name: string, value: string][];
}

interface Cell {
  text: string;
  isHeading: boolean;
}

/** A register's headings in plain cells. Read as pairs, they would file an owner under any name. */
function isRegisterHeading(texts: string[]): boolean {
  if (texts.length < 2 || /^\d/.test(texts[1])) return false;
  const { number } = proposeParcelFields(new Map(texts.map((text) => [text, [text]])));
  const isField = (text: string): boolean => number.includes(text) || isOwnerField(text);
  return number.length > 0 && texts.some((text, column) => column % 2 === 1 && isField(text));
}

/** Sorts a description's text into table cells and the rest, a tag at a time. */
class TableReader {
  private text = '';
  private readonly fields: Description['fields'] = [];
  private cells: Cell[] = [];
  private cell: Cell | undefined;
  /** The names in a row of headings, for the rows below it. */
  private headings: string[] | undefined;
  private hidden = false;

  addText(text: string): void {
    if (this.hidden) return;
    if (this.cell) this.cell.text += text;
    else this.text += text;
  }

  addTag(name: string, opens: boolean): void {
    this.addText(' ');
    if (name === 'script' || name === 'style' || name === 'title') this.hidden = opens;
    else if (name === 'td' || name === 'th') {
      this.cell = opens ? { text: '', isHeading: name === 'th' } : undefined;
      if (this.cell) this.cells.push(this.cell);
    } else if (name === 'tr' || name === 'table') {
      this.endRow();
      if (name === 'table') this.headings = undefined;
    }
  }

  finish(): Description {
    this.endRow();
    return { text: tidy(this.text), fields: this.fields };
  }

  private endRow(): void {
    const { cells, headings, fields } = this;
    const texts = cells.map((cell) => tidy(cell.text));
    this.cells = [];
    this.cell = undefined;
    if (texts.length === 0) return;
    const namesColumns = !/^(field|attribute|property|key)( ?name)?$/i.test(texts[0]);
    const marked = texts.length > 1 && cells.every((cell) => cell.isHeading);
    if (marked || (!headings && fields.length === 0 && isRegisterHeading(texts))) {
      this.headings = namesColumns ? texts : undefined;
    } else if (headings?.length === texts.length && !cells[0].isHeading) {
      texts.forEach((value, column) => fields.push([headings[column], value]));
    } else {
      // A lone cell is the table's title, which is some field's value again, and may be an owner.
      const parts = texts.filter((text) => text !== ':');
      for (let i = 0; i + 1 < parts.length; i += 2) {
        if (parts[i]) fields.push([parts[i].replace(/ ?:$/, ''), parts[i + 1]]);
      }
    }
  }
}

function readEscaped(reader: TableReader, html: string): void {
  // Splitting on a pattern with two groups gives text, slash, name, text and so on.
  const pieces = html.split(/<(\/?)([a-z!][a-z0-9]*)(?![a-z0-9])[^<>]*>/i);
  for (let i = 0; i < pieces.length; i += 3) {
    reader.addText(pieces[i]);
    if (i + 2 < pieces.length) reader.addTag(pieces[i + 2].toLowerCase(), !pieces[i + 1]);
  }
}

function readElements(reader: TableReader, element: KmlElement): void {
  // An element's text holds its children's too, each between spaces.
  let read = 0;
  for (const child of element.children) {
    const start = element.textContent.indexOf(` ${child.textContent} `, read);
    readEscaped(reader, element.textContent.slice(read, start));
    read = start + child.textContent.length + 2;
    reader.addTag(child.tagName.toLowerCase(), true);
    readElements(reader, child);
    reader.addTag(child.tagName.toLowerCase(), false);
  }
  readEscaped(reader, element.textContent.slice(read));
}

/** A description is HTML, either escaped or as elements. Exports keep their attributes in its table. */
export function readDescription(description: KmlElement): Description {
  const text = description.textContent.trim();
  if (description.children.length === 0 && !/[<&]/.test(text)) return { text, fields: [] };
  const reader = new TableReader();
  readElements(reader, description);
  return reader.finish();
}
