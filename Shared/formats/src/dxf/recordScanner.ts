import DxfParser from 'dxf-parser';
import type IGeometry from 'dxf-parser/dist/entities/geomtry';
import { STORAGE } from './groupCodes';
import { dxfProblem } from './problems';
import { DxfRecord } from './record';

type Scanner = Parameters<IGeometry['parseEntity']>[0];

// Each slice goes through dxf-parser as the one entity of a drawing of its own.
const SLICE_TYPE = 'SLICE';
const OPENING = `0\nSECTION\n2\nENTITIES\n0\n${SLICE_TYPE}\n`;
const CLOSING = '0\nENDSEC\n0\nEOF';
const OPENING_LINES = 6;
const CLOSING_LINES = 4;

const LONGEST_LINE = 1_000_000;
/** Squares of larger numbers overflow. */
const LARGEST_NUMBER = 1e100;

/** What is done with each group. Handles, markers, comments and extended data are passed over. */
const USES = STORAGE.map((storage, code) => {
  if (storage !== 'text') return storage !== 'bytes' && code < 1000 ? 'number' : 'none';
  if (code === 1 || code === 3 || (code >= 300 && code <= 305)) return 'words';
  return [0, 2, 6, 8, 9, 101].includes(code) ? 'name' : 'none';
});

/** A string cut from a slice would keep the whole slice in memory. */
const detached = (text: string): string => (text.length < 13 ? text : ` ${text}`.slice(1));

/**
 * Cuts DXF text, arriving in pieces, into records. dxf-parser's own entity handlers drop types,
 * extrusions, weights and heights, so one handler of ours takes every group from its scanner.
 */
export class RecordScanner {
  private readonly parser = new DxfParser();
  private readonly names = new Map<string, string>();
  private record = new DxfRecord('');
  private unread = '';
  private linesRead = 0;

  constructor(private readonly take: (record: DxfRecord) => void) {
    const scan = (scanner: Scanner): void => this.scan(scanner);
    class SliceHandler {
      ForEntityName = SLICE_TYPE;
      parseEntity(scanner: Scanner): object {
        scan(scanner);
        return {};
      }
    }
    this.parser.registerEntityHandler(SliceHandler as new () => IGeometry);
  }

  push(piece: string): void {
    if (this.record.type === 'EOF') return;
    const text = this.unread + piece;
    // A final CR may be half of a CRLF.
    const end = Math.max(text.lastIndexOf('\n'), text.lastIndexOf('\r', text.length - 2)) + 1;
    this.unread = text.slice(end);
    if (this.unread.length > LONGEST_LINE)
      throw dxfProblem('damaged', { line: this.linesRead + 1 });
    if (end > 0) this.parser.parseSync(OPENING + text.slice(0, end) + CLOSING);
  }

  end(): void {
    this.push('\n');
    this.take(this.record);
  }

  private scan(scanner: Scanner): void {
    // The scanner trims text and reads "12,5" as 12, so each group is looked at before it does.
    const lines: string[] = scanner['_data'];
    const end = lines.length - CLOSING_LINES;
    let { codes, values } = this.record;
    let at = OPENING_LINES;
    let scanned = at;
    for (; at < end - 1; at += 2) {
      const code = +lines[at];
      const use = USES[code];
      if (use === 'none') continue;
      const text = lines[at + 1];
      if (use === 'number') {
        if (scanned !== at) scanner.rewind((scanned - at) / 2);
        scanned = code >= 290 && code < 300 ? at : at + 2;
        let value = scanned === at ? NaN : (scanner.next().value as number);
        if (value !== +text || value > LARGEST_NUMBER || value < -LARGEST_NUMBER) {
          value = this.doubtfulNumber(text, at + 1);
        }
        codes.push(code);
        values.push(value);
      } else if (code === 0) {
        // A blank line between groups, which would pass for code 0.
        if (lines[at].trim() === '') {
          at--;
          continue;
        }
        this.take(this.record);
        this.record = new DxfRecord(this.nameOf(text.toUpperCase()));
        ({ codes, values } = this.record);
        if (this.record.type === 'EOF') break;
      } else if (use) {
        codes.push(code);
        values.push(use === 'name' ? this.nameOf(text) : detached(text));
      } else throw dxfProblem('damaged', { line: this.lineNumber(at) });
    }
    if (at === end - 1) this.unread = `${lines[at]}\n${this.unread}`;
    this.linesRead += at - OPENING_LINES;
    scanner.rewind((scanned - end) / 2);
    scanner.next();
  }

  /** A value holds one number, so a comma in it can only be a decimal comma. */
  private doubtfulNumber(text: string, at: number): number {
    const value = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
    if (Math.abs(value) <= LARGEST_NUMBER) return value;
    this.record.fault ??= { line: this.lineNumber(at), text: detached(text.trim()) };
    return 0;
  }

  /** Types and layers repeat on every entity, so each spelling is kept once. */
  private nameOf(text: string): string {
    let name = this.names.get(text);
    if (name === undefined) this.names.set(detached(text), (name = detached(text.trim())));
    return name;
  }

  private lineNumber(at: number): number {
    return this.linesRead + at - OPENING_LINES + 1;
  }
}
