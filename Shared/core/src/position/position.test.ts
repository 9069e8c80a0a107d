import { describe, expect, it } from 'vitest';
import { createGrid, projectorFor, withShiftFor } from '../crs';
import { observationSchema } from '../model';
import {
  compassCorrection,
  createAgeGauge,
  isPoor,
  isStale,
  knownAccuracy,
  pipelineFor,
} from './index';
import { fixAt } from './testing/fixes';

const near = (...values) => values.map((value) => expect.closeTo(value, 3));

describe('the pipeline', () => {
  it('field check 21: gives feet, and keeps the raw fix with the shift it used', () => {
    const fix = fixAt(-73.9, 40.75, { accuracyM: 3, altitudeM: 12, heightSystem: 'sea-level' });
    const position = pipelineFor(createGrid(2263))(fix);
    expect(position.coord).toEqual(near(1011957.281, 212537.702));
    expect(position.height).toBeCloseTo(39.37, 6);
    expect(position.observation.shift).toMatchObject({ name: 'NAD83 to WGS 84 (1)', accuracyM: 4 });
    expect(position.accuracyM).toBe(5);
    expect(observationSchema.strict().parse(position.observation).altitudeM).toBe(12);
  });

  it('adds nothing on WGS 84 itself, and invents neither accuracy nor height', () => {
    const place = pipelineFor(createGrid(32633));
    expect(place(fixAt(15, 50, { accuracyM: 5 })).accuracyM).toBe(5);
    expect(place(fixAt(15, 50, { accuracyM: null }))).toMatchObject({
      accuracyM: null,
      height: undefined,
    });
  });

  it("keeps the project's shift beyond that shift's area, without its accuracy", () => {
    const grid = withShiftFor(createGrid(23030), { longitude: -3.7, latitude: 40.4 });
    const position = pipelineFor(grid)(fixAt(-2, 56));
    expect(position.observation.shift).toBe(grid.shift);
    expect(position).toMatchObject({ outsideShift: true, outsideArea: false, accuracyM: null });
  });

  it('still works just beyond the zone, and says why where it cannot', () => {
    expect(pipelineFor(createGrid(32633))(fixAt(11.9, 50)).outsideArea).toBe(true);
    expect(pipelineFor(createGrid(32633))(fixAt(105, 0))).toBe('outside-area');
    expect(pipelineFor(createGrid(27700))(fixAt(30, 39))).toBe('outside-area');
    expect(pipelineFor(createGrid(4547))(fixAt(114, 30))).toBe('no-shift');
  });
});

it('field check 6: 5.00 m is good enough, 5.01 m and unknown are not', () => {
  expect([5, 5.01, null].map(isPoor)).toEqual([false, true, true]);
  expect([2, 0, -1, NaN, undefined].map(knownAccuracy)).toEqual([2, null, null, null, null]);
});

describe('the age of a fix', () => {
  it('field check 5: is too much after 5 s', () => {
    const fix = fixAt(15, 50, { clockMs: 1000 });
    expect([6000, 6001].map((now) => isStale(fix, now))).toEqual([false, true]);
  });

  it('counts from when a cached report was taken, however often it is repeated', () => {
    const ageOf = createAgeGauge();
    expect([ageOf(0, 60_000), ageOf(0, 60_500), ageOf(61_000, 61_000)]).toEqual([
      60_000, 60_500, 0,
    ]);
  });

  it('is not misled by a phone whose clock is a minute fast', () => {
    const ageOf = createAgeGauge();
    ageOf(0, 60_000);
    expect([ageOf(1000, 61_000), ageOf(1000, 67_000)]).toEqual([0, 6000]);
  });
});

it('corrects a compass by declination less convergence', () => {
  // A test value published with the model: 1.28° at 80°N 0°E in 2025.0. The meridian of zone 31
  // is 3° to the east, which makes the convergence −2.95°.
  const grid = createGrid(32631);
  const position = pipelineFor(grid)(fixAt(0, 80, { takenAt: '2025-01-01T00:00:00.000Z' }));
  expect(compassCorrection(projectorFor(grid), position)).toBeCloseTo(1.28 + 2.95, 1);
});
