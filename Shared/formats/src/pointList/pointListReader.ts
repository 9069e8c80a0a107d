import type { Answers, Reader, Reading } from '../reader';
import { headText, readText } from '../text';
import { holdsTwoValues, isFineValue, median, shareOf } from './cells';
import { namesCoordinates } from './namedColumns';
import { PointTable } from './pointTable';
import { listProblem } from './problems';
import { SAMPLE_ROWS, SPACES, type Row } from './row';
import { LineSplitter, RowSplitter } from './rowSplitter';
import { chooseSeparator } from './splitLine';

/** Netcad writes name, Y (east), X (north), height, a number and three quoted strings. */
const NCN_ROW = /\d[ \t]+-?\d+([ \t]+"[^"]*"){3}\s*$/;
const NCN_HEADER = ['Name', 'Easting', 'Northing', 'Height', 'Flag', 'Code', 'Text 2', 'Text 3'];
const NCN_FLAG = NCN_HEADER.indexOf('Flag');

const MOST_COLUMNS = 250;

const isFilled = (line: string): boolean => line.trim() !== '';

function splitAll(lines: string[], separator: string): Row[] {
  const rows: Row[] = [];
  new RowSplitter(separator, (row) => rows.push(row)).push(lines, true);
  return rows;
}

interface OpenList {
  rows: RowSplitter;
  finish(): Reading;
}

/** Decides from the first lines how the whole file is split and read. */
function openList(firstLines: string[], answers: Answers): OpenList {
  const filled = firstLines.filter(isFilled).slice(0, SAMPLE_ROWS);
  const isNcn = shareOf(filled, (line) => NCN_ROW.test(line)) > 0.5;
  const separator = isNcn ? SPACES : chooseSeparator(filled);
  const sample = splitAll(firstLines, separator).slice(0, SAMPLE_ROWS);
  // A height grid is text full of numbers too, and shares the extension .asc.
  if (median(sample.map(({ cells }) => cells.filter(Boolean).length)) > MOST_COLUMNS) {
    throw listProblem('tooWide', { limit: MOST_COLUMNS });
  }
  const header = isNcn ? NCN_HEADER : undefined;
  const table = new PointTable(sample, { separator, header }, answers);
  const rows = new RowSplitter(separator, (row) => {
    if (isNcn && row.cells.length === NCN_HEADER.length && row.cells[NCN_FLAG] === '0') {
      row.cells[NCN_FLAG] = '';
    }
    table.add(row);
  });
  rows.push(firstLines);
  return { rows, finish: () => ({ ...table.finish(), format: isNcn ? 'ncn' : 'points' }) };
}

/** CSV and other text lists of points, and Netcad's NCN. */
export const pointListReader: Reader = {
  recognises(head) {
    const text = headText(head);
    // Markup, JSON and NMEA logs are full of numbers too.
    if (/^\s*(<[?!]|[{[]\s*["{[])/.test(text) || /^\$G[A-Z]{4},|\0[^\0]/m.test(text)) return false;
    const lines = text
      .split(/[\r\n]/)
      .filter(isFilled)
      .slice(0, SAMPLE_ROWS);
    const rows = splitAll(lines, chooseSeparator(lines)).map(({ cells }) => cells);
    const fine = shareOf(rows, (cells) => cells.filter(isFineValue).length >= 2);
    if (fine >= 0.05 || shareOf(rows, holdsTwoValues) >= 0.3) return true;
    // A header alone is a list too, so that its refusal can say what it lacks.
    return lines.slice(0, 5).some((line) => namesCoordinates(line.split(/[,;|\t]/)));
  },

  async read(source, answers, pace) {
    const lines = new LineSplitter();
    let firstLines: string[] = [];
    let list: OpenList | undefined;
    let filled = 0;
    const { questions } = await readText(source, { answers, pace }, (piece) => {
      const more = lines.push(piece);
      if (list) return list.rows.push(more);
      firstLines = firstLines.concat(more);
      filled += more.filter(isFilled).length;
      if (filled >= SAMPLE_ROWS || firstLines.length > SAMPLE_ROWS * 200)
        list = openList(firstLines, answers);
    });
    if (list) list.rows.push(lines.end());
    else list = openList(firstLines.concat(lines.end()), answers);
    list.rows.push([], true);
    const reading = list.finish();
    return { ...reading, questions: [...questions, ...reading.questions] };
  },
};
