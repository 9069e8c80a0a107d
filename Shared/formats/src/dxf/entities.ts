import type { Coord } from '@cad-gis-field/core/model';
import { planeOf, type CadEntity, type Figure, type InsertFigure, type Transform } from '../cad';
import { arc, ellipse, face, lightPolyline, line, spline } from './curves';
import { hatch, hatchPlane } from './hatch';
import { leader, lostOfLeader, lostOfMultileader, multileader } from './leaders';
import type { DxfRecord } from './record';
import { angleOf, attributeText, paragraphs, singleLine } from './texts';

export interface EntityKind {
  figure(record: DxfRecord): Figure | undefined;
  /** Absent for the types that are written in world coordinates. */
  plane?(record: DxfRecord): Transform;
  role?: CadEntity['role'];
  lost?(record: DxfRecord): string[];
}

const plane = (record: DxfRecord): Transform => planeOf(record.extrusion());

function point(record: DxfRecord): Figure | undefined {
  const position = record.point(10);
  return position && { kind: 'point', position };
}

const blockAt = (record: DxfRecord, position: Coord, rotation = 0): InsertFigure => ({
  kind: 'insert',
  block: record.name(2),
  position,
  scale: [1, 1, 1],
  rotation,
  attributes: [],
});

function insert(record: DxfRecord): InsertFigure | undefined {
  const position = record.point(10);
  if (!position) return undefined;
  const figure = blockAt(record, position, record.number(50));
  figure.scale = [record.number(41) || 1, record.number(42) || 1, record.number(43) || 1];
  const [columnSpacing, rowSpacing] = [record.number(44) ?? 0, record.number(45) ?? 0];
  // Copies with no space between them are one.
  const columns = columnSpacing ? Math.max(1, Math.floor(record.number(70) ?? 1)) : 1;
  const rows = rowSpacing ? Math.max(1, Math.floor(record.number(71) ?? 1)) : 1;
  if (columns * rows > 1) figure.array = { columns, rows, columnSpacing, rowSpacing };
  return figure;
}

/** Dimensions and tables are drawn by a block that the CAD program writes for each. */
const dimension: EntityKind = {
  figure: (record) => blockAt(record, record.point(12) ?? [0, 0]),
  plane,
  role: 'annotation',
};
const table: EntityKind = {
  figure: (record) =>
    blockAt(record, record.point(10) ?? [0, 0], angleOf(record.point(11) ?? [1, 0])),
  role: 'annotation',
};
const callout: EntityKind = { figure: multileader, role: 'annotation', lost: lostOfMultileader };

export const ENTITY_KINDS = new Map<string, EntityKind>([
  ['POINT', { figure: point }],
  ['LINE', { figure: line }],
  ['3DLINE', { figure: line }],
  ['LWPOLYLINE', { figure: lightPolyline, plane }],
  ['ARC', { figure: arc, plane }],
  ['CIRCLE', { figure: arc, plane }],
  ['ELLIPSE', { figure: ellipse }],
  ['SPLINE', { figure: spline }],
  ['3DFACE', { figure: face }],
  ['SOLID', { figure: face, plane, role: 'fill' }],
  ['TRACE', { figure: face, plane, role: 'fill' }],
  ['HATCH', { figure: hatch, plane: hatchPlane, role: 'fill' }],
  ['MPOLYGON', { figure: hatch, plane: hatchPlane }],
  ['TEXT', { figure: singleLine, plane }],
  ['MTEXT', { figure: (record) => paragraphs(record.before(101)), plane }],
  ['ATTRIB', { figure: attributeText, plane }],
  // Outside a block, CAD shows an attribute definition's tag.
  ['ATTDEF', { figure: (record) => singleLine(record.before(101), record.name(2)), plane }],
  ['INSERT', { figure: insert, plane }],
  ['DIMENSION', dimension],
  ['ARC_DIMENSION', dimension],
  ['LARGE_RADIAL_DIMENSION', dimension],
  ['ACAD_TABLE', table],
  ['LEADER', { figure: leader, role: 'annotation', lost: lostOfLeader }],
  ['MULTILEADER', callout],
  ['MLEADER', callout],
]);
