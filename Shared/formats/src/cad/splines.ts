import type { Coord } from '@cad-gis-field/core/model';
import { checkSize } from './blockLimits';
import type { SplineFigure, Work } from './drawing';
import { curvesThroughFitPoints } from './fitSpline';
import {
  difference,
  dot,
  scaled,
  sum,
  transformPoint,
  vectorOf,
  type Transform,
  type Vector,
} from './transform';

const HIGHEST_DEGREE = 25;
const MOST_HALVINGS = 12;

interface Control {
  point: Vector;
  weight: number;
}

function blend(a: Control, b: Control, fraction: number): Control {
  if (fraction === 0 || fraction === 1) return fraction ? b : a;
  const weight = a.weight + (b.weight - a.weight) * fraction;
  const step = scaled(difference(b.point, a.point), (b.weight * fraction) / weight);
  return { point: sum(a.point, step), weight };
}

/** A spline's knots, or undefined where they do not fit its control points. */
function knotsOf({ degree, controls, knots, weights }: SplineFigure): number[] | undefined {
  const count = controls.length + degree + 1;
  const isCurve = Number.isInteger(degree) && degree >= 1 && degree <= HIGHEST_DEGREE;
  if (!isCurve || controls.length <= degree || weights.some((weight) => weight <= 0)) return;
  if (knots.length === 0) {
    return Array.from({ length: count }, (_, at) =>
      Math.min(Math.max(at, degree), controls.length),
    );
  }
  const ascends = knots.every((knot, index) => index === 0 || knot >= knots[index - 1]);
  return knots.length === count && ascends ? knots : undefined;
}

/** Each knot span as a rational Bézier curve, by blossoming. */
function* curvesOfSpans(spline: SplineFigure, knots: number[]): Generator<Control[]> {
  const { degree, controls, weights } = spline;
  for (let span = degree; span < controls.length; span++) {
    if (knots[span] === knots[span + 1]) continue;
    const first = span - degree;
    const local = controls
      .slice(first, span + 1)
      .map((point, index) => ({ point: vectorOf(point), weight: weights[first + index] ?? 1 }));
    yield local.map((_, endCount) => {
      const row = [...local];
      for (let level = 1; level <= degree; level++) {
        const at = level <= endCount ? knots[span + 1] : knots[span];
        for (let index = degree; index >= level; index--) {
          const [low, high] = [knots[first + index], knots[span + 1 + index - level]];
          row[index] = blend(row[index - 1], row[index], (at - low) / (high - low));
        }
      }
      return row[degree];
    });
  }
}

function* bezierCurves(spline: SplineFigure): Generator<Control[]> {
  const knots = knotsOf(spline);
  if (knots) return yield* curvesOfSpans(spline, knots);
  for (const curve of curvesThroughFitPoints(spline)) {
    yield curve.map((point) => ({ point, weight: 1 }));
  }
}

/** A Bézier curve lies within its control points' hull, so it is no further off than they are. */
function strays(curve: Control[], tolerance: number): boolean {
  const start = curve[0].point;
  const chord = difference(curve[curve.length - 1].point, start);
  for (let index = 1; index < curve.length - 1; index++) {
    const offset = difference(curve[index].point, start);
    const along = Math.min(Math.max(dot(offset, chord) / (dot(chord, chord) || 1), 0), 1);
    const aside = difference(offset, scaled(chord, along));
    if (dot(aside, aside) > tolerance * tolerance) return true;
  }
  return false;
}

function halves(curve: Control[]): [Control[], Control[]] {
  const right = [...curve];
  const left = [curve[0]];
  for (let last = curve.length - 1; last > 0; last--) {
    for (let at = 0; at < last; at++) right[at] = blend(right[at], right[at + 1], 0.5);
    left.push(right[0]);
  }
  return [left, right];
}

/** Vertices on the spline, with chords within `tolerance` of it. None where it defines no curve. */
export function* flattenSpline(
  spline: SplineFigure,
  transform: Transform,
  tolerance: number,
): Work<Coord[]> {
  const points: Vector[] = [];
  for (const local of bezierCurves(spline)) {
    const curve = local.map(({ point, weight }) => ({
      point: vectorOf(transformPoint(transform, point)),
      weight,
    }));
    if (points.length === 0) points.push(curve[0].point);
    const pending = [{ curve, halvings: 0 }];
    for (let piece = pending.pop(); piece; piece = pending.pop()) {
      if (piece.halvings < MOST_HALVINGS && strays(piece.curve, tolerance)) {
        const [left, right] = halves(piece.curve);
        const halvings = piece.halvings + 1;
        pending.push({ curve: right, halvings }, { curve: left, halvings });
      } else if (points.push(piece.curve[piece.curve.length - 1].point) % 64 === 0) {
        yield checkSize({ entities: 1, vertices: points.length });
      }
    }
  }
  const given = spline.controls[0] ?? spline.fitPoints[0];
  const hasHeights = given?.length === 3 || points.some((point) => point[2] !== 0);
  return hasHeights ? points : points.map(([e, n]) => [e, n]);
}
