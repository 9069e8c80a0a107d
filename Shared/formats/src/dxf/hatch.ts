import { toDegrees } from '@cad-gis-field/core/geometry';
import {
  compose,
  direction,
  planeOf,
  sweepBetween,
  translation,
  type AreaFigure,
  type CurveFigure,
  type Transform,
} from '../cad';
import { bulgedPath, line, spline } from './curves';
import type { DxfRecord } from './record';

const POLYLINE_LOOP = 2;
/** The gap that a hatch leaves around text. */
const TEXT_BOX_LOOP = 8;

/** A clockwise edge stores its angles mirrored. */
function turnOf(
  edge: DxfRecord,
  toParameter = (angle: number) => angle,
): { start: number; sweep: number } {
  const [from, to] = [edge.number(50) ?? 0, edge.number(51) ?? 360];
  const isWhole = sweepBetween(from, to) % 360 === 0;
  const sweep = isWhole ? 360 : sweepBetween(toParameter(from), toParameter(to));
  const sign = edge.number(73) === 0 ? -1 : 1;
  return { start: sign * toParameter(from), sweep: sign * sweep };
}

function edgeCurve(edge: DxfRecord): CurveFigure | undefined {
  const [centre, major, size] = [edge.point(10), edge.point(11), edge.number(40) ?? 1];
  switch (edge.number(72)) {
    case 1:
      return line(edge);
    case 2:
      return centre && { kind: 'arc', centre, radius: size, ...turnOf(edge) };
    case 3: {
      // Unlike an ELLIPSE, the edge gives true angles.
      const turn = turnOf(edge, (angle) => {
        const [cos, sin] = direction(angle);
        return toDegrees(Math.atan2(sin / size, cos));
      });
      return (
        centre &&
        major && {
          kind: 'ellipse',
          centre,
          major,
          minor: [-major[1] * size, major[0] * size],
          ...turn,
        }
      );
    }
    case 4:
      return spline(edge, 94, 42);
  }
}

/** A HATCH or an MPOLYGON. Its pattern and seed points follow the loops, and reuse their codes. */
export function hatch(record: DxfRecord): AreaFigure | undefined {
  const loops: CurveFigure[][] = [];
  for (const loop of record.before(75, 76, 98).split(92)) {
    const flags = loop.number(92) ?? 0;
    if (flags & TEXT_BOX_LOOP) continue;
    const curves = flags & POLYLINE_LOOP ? [bulgedPath(loop, true)] : loop.split(72).map(edgeCurve);
    // Closing the gap of a lost edge would draw a boundary that is not there.
    if (!curves.every((curve) => curve !== undefined)) return undefined;
    loops.push(curves);
  }
  return { kind: 'area', loops };
}

export function hatchPlane(record: DxfRecord): Transform {
  const elevation = record.before(91).number(30) ?? 0;
  const offset = record.type === 'MPOLYGON' ? record.split(76)[0]?.point(11) : undefined;
  const [e, n] = offset ?? [0, 0];
  return compose(
    planeOf(record.extrusion()),
    e || n || elevation ? translation([e, n, elevation]) : undefined,
  );
}
