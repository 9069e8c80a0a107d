import { DRAWING_UNITS, type Answers, type DrawingUnit, type Question } from '../reader';
import { parseAngle, unpackAngle } from './angles';
import { filledCells, isNoHeight } from './cells';
import type { ColumnName } from './columnName';
import type { Layout } from './layout';
import { faultOfText, numberStyleOf, readNumber, unitOfNumber } from './numbers';
import type { RowFault } from './problems';

/** Reads the cells of a table's coordinate columns, in the notation that the table uses. */
export interface Coordinates {
  horizontal(cell: string, axis: 'e' | 'n'): number | RowFault;
  /** In the unit of the grid, or in metres beside angles. */
  height(cell: string): number | undefined | RowFault;
  metresPerUnit?: number;
  /** To be asked for once every row is read. */
  question(): Question | undefined;
}

// With this many different minutes and none of them past 59, chance is ruled out.
const MINUTES_TO_SUGGEST_PACKED = 14;

export function coordinatesOf(layout: Layout, answers: Answers): Coordinates {
  const { roles, rows, names, geographic, separator } = layout;
  const [e, n, h] = (['e', 'n', 'h'] as const).map((role) => {
    const index = roles.indexOf(role);
    const cells = filledCells(rows, index);
    const written = unitOfNumber(cells[0] ?? '');
    const elsewhere = written ? { unit: written } : layout.units[role === 'h' ? 'height' : 'grid'];
    const { unit, footM }: Partial<ColumnName> =
      (names[index]?.unit ? names[index] : elsewhere) ?? {};
    return { cells, written, unit, footM, sign: names[index]?.reversed ? -1 : 1 };
  });
  const style = numberStyleOf([...e.cells, ...n.cells, ...h.cells], separator);

  const heightIn = (unit: DrawingUnit | undefined): Coordinates['height'] => {
    const follows = !h.unit || !unit || (!geographic && h.unit === e.unit);
    const scale = follows ? 1 : DRAWING_UNITS[h.unit!] / DRAWING_UNITS[unit];
    return (cell) => {
      if (cell === '') return undefined;
      const value = readNumber(cell, style, h.written ?? h.unit);
      if (typeof value === 'number' && value > -999) return value * scale;
      if (isNoHeight(cell)) return undefined;
      return value === 'notNumber' ? 'height' : typeof value === 'number' ? value * scale : value;
    };
  };
  if (geographic) return { ...anglesOf(layout, answers), height: heightIn('m') };

  const stated = e.unit ?? n.unit;
  const unit = answers.units ?? stated;
  // Heights in feet beside unnamed coordinates may or may not share their unit.
  const open = stated ? stated !== (n.unit ?? stated) : (h.unit ?? 'm') !== 'm';
  const value = unit ?? (open ? h.unit : undefined);
  const footM = answers.units ? undefined : (e.footM ?? n.footM);
  // A plain "ft" names no unit exactly: it is the foot of whichever system is chosen.
  const anyFoot = value === 'ft' && !answers.units && !footM;
  return {
    horizontal(cell, axis) {
      const value = readNumber(cell, style, e.written ?? stated);
      return typeof value === 'number' ? value * (axis === 'e' ? e : n).sign : value;
    },
    height: heightIn(value),
    metresPerUnit: footM ?? (value && DRAWING_UNITS[value]),
    question: () => ({
      topic: 'units',
      value: anyFoot ? undefined : value,
      settled: !open || answers.units !== undefined,
    }),
  };
}

function anglesOf(layout: Layout, answers: Answers): Omit<Coordinates, 'height'> {
  const { roles, rows, names, header } = layout;
  const column = { e: roles.indexOf('e'), n: roles.indexOf('n') };
  // Emlid's exports, known by this column, are always in decimal degrees.
  const isEmlid = header?.names.some((name) => /^solution status$/i.test(name));
  const stated = answers.angles ?? names[column.e].angles ?? (isEmlid ? 'decimal' : undefined);
  const sample = rows
    .flatMap((cells) => [cells[column.e], cells[column.n]])
    .flatMap((cell) => parseAngle(cell) ?? [])
    .filter(({ bare }) => bare)
    .map(({ degrees }) => degrees);
  const minutes = new Set(sample.map((degrees) => Math.trunc(degrees * 100)));
  let mayBePacked =
    sample.some((degrees) => degrees % 1 !== 0) &&
    sample.every((degrees) => unpackAngle(degrees) !== undefined);
  const likely = mayBePacked && minutes.size >= MINUTES_TO_SUGGEST_PACKED ? 'packed' : 'decimal';
  const form = stated ?? likely;

  const horizontal: Coordinates['horizontal'] = (cell, axis) => {
    const quick = cell.includes('.') ? Number(cell) : NaN;
    const angle = Number.isNaN(quick) ? parseAngle(cell) : { degrees: quick, bare: true };
    if (!angle) return faultOfText(cell, 'angle');
    if (angle.axis && angle.axis !== axis) return 'hemisphere';
    let { degrees } = angle;
    if (Math.abs(degrees) > (axis === 'e' ? 180 : 90)) return 'angleRange';
    if (angle.bare && (form === 'packed' || (mayBePacked && !stated))) {
      const unpacked = unpackAngle(degrees);
      if (form === 'decimal') mayBePacked = unpacked !== undefined;
      else if (unpacked === undefined) return 'packed';
      else degrees = unpacked;
    }
    return names[column[axis]].reversed && !angle.axis ? -Math.abs(degrees) : degrees;
  };
  return {
    horizontal,
    question: () =>
      mayBePacked || answers.angles || form === 'packed'
        ? { topic: 'angles', value: form, settled: stated !== undefined }
        : undefined,
  };
}
