import { toRadians } from '@cad-gis-field/core/geometry';
import type { Coord } from '@cad-gis-field/core/model';

export type Vector = [number, number, number];

/** An affine map, as the images of the three axes and of the origin. */
export interface Transform {
  x: Vector;
  y: Vector;
  z: Vector;
  origin: Vector;
}

export const IDENTITY: Transform = { x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1], origin: [0, 0, 0] };

const ROUNDING_NOISE = 1e-12;
const QUARTER_TURNS: Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [-1, 0, 0],
  [0, -1, 0],
];

export const vectorOf = (coord: Coord): Vector => [coord[0], coord[1], coord[2] ?? 0];
export const scaled = (v: Vector, by: number): Vector => [v[0] * by, v[1] * by, v[2] * by];
export const sum = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const difference = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const lengthOf = (v: Vector): number => Math.sqrt(dot(v, v));
export const unit = (v: Vector): Vector => scaled(v, 1 / lengthOf(v));
export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** The unit vector at an angle, exact at quarter turns. */
export function direction(degrees: number): Vector {
  if (degrees % 90 === 0) return QUARTER_TURNS[(((degrees / 90) % 4) + 4) % 4];
  return [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees)), 0];
}

export function transformVector({ x, y, z }: Transform, v: Coord): Vector {
  const up = v[2] ?? 0;
  return [
    x[0] * v[0] + y[0] * v[1] + z[0] * up,
    x[1] * v[0] + y[1] * v[1] + z[1] * up,
    x[2] * v[0] + y[2] * v[1] + z[2] * up,
  ];
}

/** A point without a height gains one only where the transform lifts it. */
export function transformPoint(transform: Transform, point: Coord): Coord {
  if (transform === IDENTITY) return point;
  const moved = sum(transformVector(transform, point), transform.origin);
  return point.length === 2 && moved[2] === 0 ? [moved[0], moved[1]] : moved;
}

/** Applies `inner` first. */
export function compose(outer: Transform, inner: Transform = IDENTITY): Transform {
  if (inner === IDENTITY) return outer;
  if (outer === IDENTITY) return inner;
  return {
    x: transformVector(outer, inner.x),
    y: transformVector(outer, inner.y),
    z: transformVector(outer, inner.z),
    origin: sum(transformVector(outer, inner.origin), outer.origin),
  };
}

export const translation = (by: Coord): Transform => ({ ...IDENTITY, origin: vectorOf(by) });

/** Scales about `from`, turns the x axis to the unit vector `along`, and moves `from` to `to`. */
export function placement(from: Coord, to: Coord, scale: Vector, along: Vector): Transform {
  const turned: Transform = {
    x: scaled(along, scale[0]),
    y: scaled([-along[1], along[0], 0], scale[1]),
    z: [0, 0, scale[2]],
    origin: IDENTITY.origin,
  };
  return { ...turned, origin: difference(vectorOf(to), transformVector(turned, from)) };
}

/** The object coordinate system of an extrusion direction, by the arbitrary axis algorithm. */
export function planeOf(extrusion: Coord | undefined): Transform {
  if (!extrusion || lengthOf(vectorOf(extrusion)) === 0) return IDENTITY;
  const z = unit(vectorOf(extrusion));
  if (Math.hypot(z[0], z[1]) < ROUNDING_NOISE) {
    return z[2] > 0 ? IDENTITY : { ...IDENTITY, x: [-1, 0, 0], z: [0, 0, -1] };
  }
  const nearPole = Math.abs(z[0]) < 1 / 64 && Math.abs(z[1]) < 1 / 64;
  const x = unit(cross(nearPole ? IDENTITY.y : IDENTITY.z, z));
  return { x, y: cross(z, x), z, origin: IDENTITY.origin };
}

/** World coordinates as those of an object coordinate system. */
export const intoPlane = (plane: Transform, point: Coord): Coord =>
  plane === IDENTITY
    ? point
    : ([plane.x, plane.y, plane.z].map((axis) => dot(axis, vectorOf(point))) as Vector);

/** How a unit square's area changes in plan. Negative where the transform mirrors. */
export const areaScale = ({ x, y }: Transform): number => x[0] * y[1] - x[1] * y[0];

/** Whether a level circle stays a level circle. */
export function keepsCircles(transform: Transform): boolean {
  if (transform === IDENTITY) return true;
  const { x, y } = transform;
  const side = Math.sign(areaScale(transform));
  const distortion = Math.hypot(x[0] - side * y[1], x[1] + side * y[0], x[2], y[2]);
  return distortion < 1e-9 * lengthOf(x);
}

/** False where nested scales would overflow a coordinate, or shrink a size to nothing. */
export function isUsable({ x, y, z, origin }: Transform): boolean {
  const squares = [dot(x, x), dot(y, y), dot(z, z)];
  return Math.min(...squares) > 1e-60 && Math.max(...squares, dot(origin, origin)) < 1e60;
}
