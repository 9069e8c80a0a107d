import type { Coord } from '@cad-gis-field/core/model';
import { unescapeCharacters } from '../cad';

/** Reused, since a list grown afresh for each entity is slow to make and has spare capacity. */
const gathered: Coord[] = [];

/** The groups from one code 0 to the next: an entity, a table entry or an object. */
export class DxfRecord {
  constructor(
    readonly type: string,
    readonly codes: number[],
    readonly values: (number | string)[],
    /** The first value that should have been a number and is not. */
    readonly fault?: { line: number; text: string },
  ) {}

  number(code: number): number | undefined {
    const index = this.codes.indexOf(code);
    return index < 0 ? undefined : (this.values[index] as number);
  }

  text(code: number): string | undefined {
    const index = this.codes.indexOf(code);
    return index < 0 ? undefined : (this.values[index] as string);
  }

  name(code: number): string {
    return unescapeCharacters(this.text(code) ?? '');
  }

  /** The point whose x has this code. Its y and z have the codes 10 and 20 higher. */
  point(code: number): Coord | undefined {
    const { codes } = this;
    const values = this.values as number[];
    const x = codes.indexOf(code);
    const y = codes[x + 1] === code + 10 ? x + 1 : codes.indexOf(code + 10);
    if (x < 0 || y < 0) return undefined;
    const z = codes.indexOf(code + 20);
    return z < 0 ? [values[x], values[y]] : [values[x], values[y], values[z]];
  }

  /** The extrusion direction. Some programs write only the parts that differ from (0, 0, 1). */
  extrusion(): Coord | undefined {
    const { codes } = this;
    if (!codes.includes(230) && !codes.includes(210) && !codes.includes(220)) return undefined;
    return [this.number(210) ?? 0, this.number(220) ?? 0, this.number(230) ?? 1];
  }

  all<Value extends number | string>(...codes: number[]): Value[] {
    return this.values.filter((_, index) => codes.includes(this.codes[index])) as Value[];
  }

  /** Every point with this code, or none if one of them lacks its y. */
  points(code: number): Coord[] {
    const { codes } = this;
    const values = this.values as number[];
    const { length } = codes;
    const yCode = code + 10;
    const zCode = code + 20;
    let count = 0;
    for (let at = codes.indexOf(code); at >= 0 && at < length; at++) {
      if (codes[at] !== code) continue;
      if (codes[++at] !== yCode) return [];
      gathered[count++] =
        codes[at + 1] === zCode
          ? [values[at - 1], values[at], values[at + 1]]
          : [values[at - 1], values[at]];
    }
    return gathered.slice(0, count);
  }

  /** The groups ahead of the first that has one of these codes. */
  before(...codes: number[]): DxfRecord {
    const ends = codes.map((code) => this.codes.indexOf(code)).filter((index) => index >= 0);
    return ends.length === 0 ? this : this.part(0, Math.min(...ends));
  }

  /** A part for each group with this code, running up to the next. */
  split(code: number): DxfRecord[] {
    const parts: DxfRecord[] = [];
    for (let start = this.codes.indexOf(code); start >= 0;) {
      const next = this.codes.indexOf(code, start + 1);
      parts.push(this.part(start, next < 0 ? undefined : next));
      start = next;
    }
    return parts;
  }

  private part(start: number, end: number | undefined): DxfRecord {
    return new DxfRecord(this.type, this.codes.slice(start, end), this.values.slice(start, end));
  }
}
