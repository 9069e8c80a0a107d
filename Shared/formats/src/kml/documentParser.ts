import { SaxesParser } from 'saxes';
import { limitProblem, LIMITS } from '../reader';
import { KmlElement } from './element';
import { kmlProblem } from './problems';

export interface Folder {
  name: string;
  visible: boolean;
  parent?: Folder;
}

const ROOTS = new Set(['kml', 'Document', 'Folder', 'Placemark']);
const CONTAINERS = new Set(['kml', 'Document', 'Folder']);

/** Slips that hand-made files have and that cannot move a coordinate. */
const HARMLESS = /undefined entity|disallowed character\.|XML declaration|malformed comment/;

/**
 * Parses KML as it arrives. Each child of a document or folder is handed over whole and then
 * forgotten, so memory holds one placemark at a time.
 */
export class DocumentParser {
  private readonly parser = new SaxesParser();
  private readonly open: KmlElement[] = [];
  private readonly containers: string[] = [];
  private depth = 0;
  private lastTagLine = 1;
  private tail = '';
  private hasEnded = false;

  constructor(
    private folder: Folder,
    private readonly take: (element: KmlElement, folder: Folder) => void,
  ) {
    const { parser, open } = this;
    const addText = (text: string): void => {
      if (open.length > 0) open[open.length - 1].textContent += text;
    };
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('opentag', ({ name, attributes }) => this.opened(localName(name), attributes));
    parser.on('closetag', ({ name }) => this.closed(localName(name)));
    parser.on('error', ({ message }) => {
      if (HARMLESS.test(message)) return;
      if (this.hasEnded && !/<\/(\w+:)?kml>/.test(this.tail)) throw kmlProblem('truncated');
      // After a bare &, the parser reads on to the next semicolon or to the end of the file.
      if (this.hasEnded || message.includes('entity')) {
        throw kmlProblem('ampersand', { line: this.lastTagLine });
      }
      throw kmlProblem('malformed', { line: parser.line });
    });
  }

  push(text: string): void {
    this.tail = (this.tail + text.slice(-100)).slice(-100);
    this.parser.write(text);
  }

  end(): void {
    this.hasEnded = true;
    this.parser.close();
  }

  private opened(name: string, attributes: Record<string, string>): void {
    const { open } = this;
    if (this.depth === 0 && !ROOTS.has(name)) throw kmlProblem('notKml');
    if (++this.depth > LIMITS.markupDepth) throw limitProblem('markupDepth');
    this.lastTagLine = this.parser.line;
    if (open.length === 0 && CONTAINERS.has(name)) {
      this.containers.push(name);
      if (name === 'Folder') this.folder = { name: '', visible: true, parent: this.folder };
      return;
    }
    const element = new KmlElement(name, [], attributes);
    if (open.length > 0) open[open.length - 1].children.push(element);
    open.push(element);
  }

  private closed(name: string): void {
    const { open, folder } = this;
    this.depth--;
    const element = open.pop();
    if (!element) {
      if (this.containers.pop() === 'Folder') this.folder = folder.parent ?? folder;
    } else if (open.length > 0) {
      // HTML in a description may be written as elements.
      if (open[1]?.tagName === 'description')
        open[open.length - 1].textContent += ` ${element.textContent} `;
    } else if (name !== 'name' && name !== 'visibility') {
      this.take(element, folder);
    } else if (this.containers.at(-1) === 'Folder') {
      const text = element.textContent.trim();
      if (name === 'name') folder.name = text;
      else folder.visible = text !== '0' && text !== 'false';
    }
  }
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);
