import { describe, expect, it } from 'vitest';
import truth from '../testing/fixtures/crs-points.json';
import { projectedSystems, requireCrs, shiftsOfDatum } from './catalogue';
import generated from './catalogue.generated.json';
import { converterInto, createGrid, projectorFor, unitName, withShiftFor } from './index';
import checkPoints from './testing/checkPoints.generated.json';
import { transformBetween, WGS84_FRAME } from './transform';

const METRES_PER_DEGREE = 111_320;
const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const eastOf = (a, b) => (Math.abs(a) === 180 ? Math.abs(a) - Math.abs(b) : a - b);
const metresApart = (a, b) =>
  Math.hypot(eastOf(b[0], a[0]) * Math.cos((a[1] * Math.PI) / 180), a[1] - b[1]) *
  METRES_PER_DEGREE;

describe("PROJ's check points, replayed through proj4", () => {
  it('cover every system on offer, of which there are over 5,000', () => {
    const checked = new Set(checkPoints.systems.map(([epsg]) => epsg));
    expect(projectedSystems().length).toBeGreaterThan(5000);
    expect(projectedSystems().filter(({ epsg }) => !checked.has(epsg))).toEqual([]);
    expect(checkPoints.shifts).toHaveLength(generated.shifts.length);
  });

  it('agree on every projection within 1 mm, and back within 2 cm', () => {
    const failures = checkPoints.systems.flatMap(([epsg, ...values]) => {
      const frame = requireCrs(epsg);
      let [forward, back] = [0, 0];
      try {
        const project = transformBetween(WGS84_FRAME, frame);
        const unproject = transformBetween(frame, WGS84_FRAME);
        for (let at = 0; at < values.length; at += 4) {
          const [longitude, latitude, e, n] = values.slice(at, at + 4);
          forward = Math.max(forward, apart(project(longitude, latitude), [e, n]) * frame.unitSize);
          back = Math.max(back, metresApart(unproject(e, n), [longitude, latitude]));
        }
      } catch (error) {
        return `${epsg} ${frame.proj}: ${error}`;
      }
      return forward <= 0.001 && back <= 0.02 ? [] : `${epsg} ${frame.proj}: ${forward}, ${back}`;
    });
    expect(failures).toEqual([]);
  }, 60_000);

  it('agree on every datum shift within 1 cm', () => {
    const figures = new Map(generated.datums);
    const failures = checkPoints.shifts.flatMap(([datum, name, points]) => {
      const shift = shiftsOfDatum(datum).find((candidate) => candidate.name === name);
      const proj = `+proj=longlat ${figures.get(datum).replace(/ \+pm=\S+/, '')}`;
      const toWgs84 = transformBetween({ name, proj, unitSize: 1, shift }, WGS84_FRAME);
      const off = Math.max(...points.map(([x, y, ...to]) => metresApart(toWgs84(x, y), to)));
      return off <= 0.01 ? [] : `${datum} ${name}: ${off}`;
    });
    expect(failures).toEqual([]);
  }, 60_000);
});

it('names every foot that a project can have', () => {
  const inFeet = projectedSystems().filter(({ unit }) => unit.includes('foot'));
  const unnamed = inFeet.filter(
    ({ epsg, unit }) => (unitName(createGrid(epsg)) === 'ft') !== (unit === 'foot'),
  );
  expect(unnamed.map(({ unit, unitSize }) => `${unit} ${unitSize}`)).toEqual([]);
});

describe.each(truth.cases)('truth table: $name at $lon, $lat', (row) => {
  const place = { longitude: row.lon, latitude: row.lat };
  const grid = withShiftFor(createGrid(row.epsg), place);
  const projector = projectorFor(grid);
  const { tolerance } = truth;

  it('matches forward, back, in convergence and in axes', () => {
    const coord = projector.toGrid(place);
    const answers = [row, ...row.alternatives].map(({ e, n }) => apart(coord, [e, n]));
    expect(Math.min(...answers) * row.unitToMetre).toBeLessThan(tolerance.forwardM);
    expect(
      converterInto(grid, 4326, { site: [row.lon, row.lat] }).convert([row.lon, row.lat]),
    ).toEqual(coord.map((value) => expect.closeTo(value, 3)));

    const back = projector.toWgs84(coord);
    expect(metresApart([back.longitude, back.latitude], [row.lon, row.lat])).toBeLessThan(
      tolerance.inverseM,
    );
    expect(Math.abs(projector.convergenceAt([row.e, row.n]) - row.convergenceDeg)).toBeLessThan(
      tolerance.convergenceDeg,
    );
    expect(requireCrs(row.epsg).axes.map((axis) => `${axis.label} ${axis.direction}`)).toEqual(
      row.officialAxes,
    );
  });
});
