import type { PointRecord } from '@cad-gis-field/core/model';
import { defineProblems } from '@cad-gis-field/core/problems';
import { formatFixed } from '@cad-gis-field/core/values';

/** About 110 pages. A phone lays the whole document out in memory before it prints. */
const PDF_POINT_LIMIT = 5000;

const problem = defineProblems('pointExport', {
  tooLong: 'A PDF holds at most {{limit}} points. Filter the table, or export it as CSV.',
});

export interface PageWording {
  title: string;
  /** Lines under the title, which name the coordinate system and unit. */
  notes: string[];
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

function row(tag: 'th' | 'td', cells: PageWording['headings']): string {
  const words = (text: string): string => element(tag, text);
  const figures = [cells.e, cells.n, cells.h].map((text) => element(tag, text, ' class="figure"'));
  return `<tr>${words(cells.pointId)}${words(cells.code)}${figures.join('')}${words(cells.description)}</tr>`;
}

/** The coordinate table as an HTML page, to be printed to PDF. */
export function pointsPage(points: PointRecord[], { title, notes, headings }: PageWording): string {
  if (points.length > PDF_POINT_LIMIT) throw problem('tooLong', { limit: PDF_POINT_LIMIT });
  const rows = points.map((point) =>
    row('td', {
      ...point,
      e: formatFixed(point.e),
      n: formatFixed(point.n),
      h: point.h === undefined ? '' : formatFixed(point.h),
    }),
  );
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    element('title', title),
    `<style>${STYLE}</style></head><body>`,
    element('h1', title),
    ...notes.map((note) => element('p', note)),
    `<table><thead>${row('th', headings)}</thead><tbody>`,
    ...rows,
    '</tbody></table></body></html>',
  ].join('\n');
}
