import { expect } from 'vitest';
import { tileOf } from '../../tiles/testing';
import { findSnap, snapSettingsSchema } from '..';

export const queryOf = (shapes, at, rest = {}) => ({
  at,
  radius: 1,
  tiles: shapes.length > 0 ? [tileOf('plan', shapes)] : [],
  settings: snapSettingsSchema.parse(undefined),
  ...rest,
});
export const snapTo = (shapes, at, rest = {}) => findSnap(queryOf(shapes, at, rest));
export const near = (...values) => values.map((value) => expect.closeTo(value, 6));
