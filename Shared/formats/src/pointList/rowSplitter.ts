import { isFineValue } from './cells';
import { listProblem } from './problems';
import type { Row } from './row';
import { splitLine, splitLiterally } from './splitLine';

const LONGEST_LINE = 100_000;
const MOST_LINES_IN_A_CELL = 50;

/** Turns pieces of text into whole lines, whichever way they end. */
export class LineSplitter {
  private rest = '';

  push(piece: string): string[] {
    const text = this.rest + piece;
    // The line feed that belongs to a closing CR may come with the next piece.
    let end = text.length;
    while (text[end - 1] === '\r') end--;
    const whole = text.slice(0, end);
    const lines = whole.includes('\r') ? whole.split(/\r\r\n|\r\n|\r|\n/) : whole.split('\n');
    this.rest = lines.pop() + text.slice(end);
    if (this.rest.length > LONGEST_LINE) throw listProblem('notText');
    return lines;
  }

  /** DOS programs end a file with Ctrl-Z, and some instruments pad it with zeros. */
  end(): string[] {
    return [this.rest.split('\x1a')[0].split('\0')[0].trimEnd()];
  }
}

/** Turns lines into rows. A quoted cell may run over several, but never swallows a point. */
export class RowSplitter {
  private waiting: string[] = [];
  private line = 1;

  constructor(
    private readonly separator: string,
    private readonly take: (row: Row) => void,
  ) {}

  push(lines: string[], isLast = false): void {
    const all = this.waiting.concat(lines);
    const end = isLast ? all.length : all.length - MOST_LINES_IN_A_CELL;
    let at = 0;
    while (at < end) {
      const text = all[at];
      const line = this.line + at;
      const cells = splitLine(text, this.separator);
      if (cells) {
        if (cells.some(Boolean)) this.take({ line, text, cells });
        at += 1;
      } else {
        at += this.takeOpenQuote(all.slice(at, at + MOST_LINES_IN_A_CELL), line);
      }
    }
    this.line += at;
    this.waiting = all.slice(at);
  }

  /** Returns how many of the lines the row took up. */
  private takeOpenQuote(lines: string[], line: number): number {
    const { separator } = this;
    const own = splitLiterally(lines[0], separator);
    const opening = own.findIndex((cell) => cell[0] === '"' && !/.+"$/.test(cell));
    for (let count = 2; count <= lines.length; count++) {
      const next = splitLiterally(lines[count - 1], separator);
      const quote = next.findIndex((cell) => cell.includes('"'));
      const beforeQuote = quote < 0 ? next : next.slice(0, quote);
      if (beforeQuote.filter(isFineValue).length >= 2) break;
      if (opening >= 2 && beforeQuote.length >= opening) break;
      if (quote < 0) continue;
      const text = lines.slice(0, count).join('\n');
      const cells = splitLine(text, separator);
      if (!cells) continue;
      this.take({ line, text, cells });
      return count;
    }
    const cells = own.map((cell) => (/^"[^"]*"$/.test(cell) ? cell.slice(1, -1) : cell));
    this.take({ line, text: lines[0], cells });
    return 1;
  }
}
