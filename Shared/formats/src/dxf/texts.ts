import { samePlace, toDegrees } from '@cad-gis-field/core/geometry';
import { coordOf, type Coord } from '@cad-gis-field/core/model';
import { intoPlane, plainParagraphs, plainText, planeOf, type TextFigure } from '../cad';
import type { DxfRecord } from './record';

const ALIGNS = ['left', 'center', 'right', 'center', 'center', 'center'] as const;
const ANCHORS = ['bottom', 'bottom', 'middle', 'top'] as const;
const ALIGNED = 3;
const MIDDLE = 4;
const FITTED = 5;

export const angleOf = (vector: Coord): number => toDegrees(Math.atan2(vector[1], vector[0]));

/** A height of 0 defers to a text style, which is not read. */
export const textHeight = (given: number | undefined): number => Math.abs(given ?? 0) || 1;

/** A TEXT, ATTRIB or ATTDEF, in its object coordinate system. */
export function singleLine(
  record: DxfRecord,
  text = plainText(record.text(1) ?? ''),
): TextFigure | undefined {
  const first = record.point(10);
  const height = textHeight(record.number(40));
  let rotation = record.number(50) ?? 0;
  const across = record.number(72) ?? 0;
  const up = record.number(record.type === 'TEXT' ? 73 : 74) ?? 0;
  let position = across || up ? record.point(11) : undefined;
  if (!position) return first && { kind: 'text', text, position: first, height, rotation };
  if (first && (across === ALIGNED || across === FITTED) && !samePlace(first, position)) {
    rotation = angleOf([position[0] - first[0], position[1] - first[1]]);
    position = coordOf((first[0] + position[0]) / 2, (first[1] + position[1]) / 2, first[2]);
  }
  const anchor = across === MIDDLE ? 'middle' : ANCHORS[up];
  return { kind: 'text', text, position, height, rotation, align: ALIGNS[across], anchor };
}

/** An MTEXT. The file places it in the world; this is in its object coordinate system. */
export function paragraphs(
  record: DxfRecord,
  extrusion = record.extrusion(),
): TextFigure | undefined {
  const [position, along] = [record.point(10), record.point(11)];
  if (!position) return undefined;
  const plane = planeOf(extrusion);
  const attachment = (record.number(71) || 1) - 1;
  return {
    kind: 'text',
    text: plainParagraphs([...record.all(3), ...record.all(1)].join('')),
    position: intoPlane(plane, position),
    height: textHeight(record.number(40)),
    rotation: along ? angleOf(intoPlane(plane, along)) : (record.number(50) ?? 0),
    align: ALIGNS[attachment % 3],
    anchor: ANCHORS[3 - Math.floor(attachment / 3)],
  };
}

/** An ATTRIB or ATTDEF, which holds an MTEXT of its own when it has several lines. */
export function attributeText(record: DxfRecord): TextFigure | undefined {
  const [embedded] = record.split(101);
  const own = record.before(101);
  const lines = embedded && paragraphs(embedded, own.extrusion());
  return lines?.text ? lines : singleLine(own);
}
