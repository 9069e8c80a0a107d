import type { PointRecord } from '@cad-gis-field/core/model';
import { defineProblems } from '@cad-gis-field/core/problems';
import { formatBearing, formatFixed } from '@cad-gis-field/core/values';
import type { NamedCorner } from './csv';

/** About 110 pages. A phone lays the whole document out in memory before it prints. */
const PDF_POINT_LIMIT = 5000;

const problem = defineProblems('pointExport', {
  tooLong: 'A PDF holds at most {{limit}} points. Filter the table, or export it as CSV.',
  tooManyCorners: 'A PDF holds at most {{limit}} corners. Export them as CSV.',
});

interface Heading {
  title: string;
  /** Lines under the title, which name the coordinate system and unit. */
  notes: string[];
}

export interface PageWording extends Heading {
  /** Explains the mark on ellipsoidal heights, on a page that has any. */
  ellipsoidalNote: string;
  headings: Record<'pointId' | 'code' | 'e' | 'n' | 'h' | 'description', string>;
}

const STYLE = `
@page { size: A4; margin: 15mm }
body { margin: 0; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111827 }
h1 { margin: 0 0 2pt; font-size: 16pt; overflow-wrap: anywhere }
p { margin: 0; color: #4b5563 }
table { width: 100%; margin-top: 10pt; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 2pt 5pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid #d1d5db }
th { border-bottom: 1pt solid #111827 }
td { overflow-wrap: anywhere; white-space: pre-wrap; min-width: 14mm }
.figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }`;

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const element = (tag: string, text: string, attributes = ''): string =>
  `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;

type Column<Row> = [heading: string, cell: (row: Row) => string, figures?: 'figures'];

function tablePage<Row>(rows: Row[], columns: Column<Row>[], { title, notes }: Heading): string {
  const line = (tag: 'th' | 'td', textOf: (column: Column<Row>) => string): string => {
    const cells = columns.map((column) =>
      element(tag, textOf(column), column[2] ? ' class="figure"' : ''),
    );
    return `<tr>${cells.join('')}</tr>`;
  };
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    element('title', title),
    `<style>${STYLE}</style></head><body>`,
    element('h1', title),
    ...notes.map((note) => element('p', note)),
    `<table><thead>${line('th', ([heading]) => heading)}</thead><tbody>`,
    ...rows.map((row) => line('td', ([, cell]) => cell(row))),
    '</tbody></table></body></html>',
  ].join('\n');
}

const fixedOrBlank = (value: number | undefined): string =>
  value === undefined ? '' : formatFixed(value);

const MARK = '* ';
const markOf = (point: PointRecord): string => (point.heightSystem === 'ellipsoidal' ? MARK : '');

/** The coordinate table as an HTML page, to be printed to PDF. */
export function pointsPage(points: PointRecord[], wording: PageWording): string {
  if (points.length > PDF_POINT_LIMIT) throw problem('tooLong', { limit: PDF_POINT_LIMIT });
  const { title, notes, ellipsoidalNote, headings } = wording;
  return tablePage<PointRecord>(
    points,
    [
      [headings.pointId, (point) => point.pointId],
      [headings.code, (point) => point.code],
      [headings.e, (point) => formatFixed(point.e), 'figures'],
      [headings.n, (point) => formatFixed(point.n), 'figures'],
      [headings.h, (point) => markOf(point) + fixedOrBlank(point.h), 'figures'],
      [headings.description, (point) => point.description],
    ],
    { title, notes: points.some(markOf) ? [...notes, MARK + ellipsoidalNote] : notes },
  );
}

export interface CornersWording extends Heading {
  headings: Record<'corner' | 'point' | 'e' | 'n' | 'to' | 'length' | 'bearing' | 'radius', string>;
}

/** A parcel's corners and sides as an HTML page. */
export function cornersPage(corners: NamedCorner[], wording: CornersWording): string {
  if (corners.length > PDF_POINT_LIMIT) throw problem('tooManyCorners', { limit: PDF_POINT_LIMIT });
  const { headings } = wording;
  return tablePage<NamedCorner>(
    corners,
    [
      [headings.corner, ({ number }) => String(number)],
      [headings.point, ({ pointId = '' }) => pointId],
      [headings.e, ({ at }) => formatFixed(at[0]), 'figures'],
      [headings.n, ({ at }) => formatFixed(at[1]), 'figures'],
      [headings.to, ({ side }) => String(side.to), 'figures'],
      [headings.length, ({ side }) => formatFixed(side.length), 'figures'],
      [headings.bearing, ({ side }) => formatBearing(side.bearing ?? 0, 4), 'figures'],
      [headings.radius, ({ side }) => fixedOrBlank(side.radius), 'figures'],
    ],
    wording,
  );
}
