import type { Attributes } from '@cad-gis-field/core/model';
import type { KmlElement } from './element';

const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  nbsp: ' ',
  '#39': "'",
};

/** A description is HTML, either escaped or as elements. */
function plainTextOf(html: string): string {
  if (!html.includes('<') && !html.includes('&')) return html;
  const body = html.slice(Math.max(0, html.indexOf('<body')));
  return body
    .replace(/<\/?[a-z!][^<>]*>/gi, ' ')
    .replace(/&(amp|lt|gt|quot|nbsp|#39);/g, (_, name: string) => ENTITIES[name])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Values stay as written. togeojson would make 007 the number 7, and mix them with its styles. */
export function attributesOfPlacemark(placemark: KmlElement): Attributes {
  const entries = new Map<string, string>();
  function set(name: string, value: string): void {
    if (value === '') return;
    const clashes = entries.has(name) && entries.get(name) !== value;
    entries.set(clashes ? `${name} ${entries.size + 1}` : name, value);
  }
  function addData({ children }: KmlElement): void {
    for (const data of children) {
      const name = data.getAttribute('name') ?? data.tagName;
      if (data.tagName === 'Data') set(name, data.textOf('value'));
      else if (data.children.length > 0) addData(data);
      else set(name, data.textContent.trim());
    }
  }

  set('name', placemark.textOf('name'));
  set('description', plainTextOf(placemark.textOf('description')));
  set('address', placemark.textOf('address'));
  set('timestamp', placemark.child('TimeStamp')?.textOf('when') ?? '');
  const extended = placemark.child('ExtendedData');
  if (extended) addData(extended);
  return Object.fromEntries(entries);
}
