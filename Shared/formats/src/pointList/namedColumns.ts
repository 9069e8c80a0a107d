import type { ColumnRole } from '../reader';
import { filledCells, isValue, shareOf } from './cells';
import { readColumnName, type ColumnName } from './columnName';
import type { ColumnKind } from './headerWords';

export interface ColumnChoice {
  roles: ColumnRole[];
  /** No other reading of the columns is likely. */
  sure: boolean;
  /** The names say which coordinate is which. */
  axesNamed: boolean;
}

interface Column extends ColumnName {
  index: number;
  filled: boolean;
}

/** East then north. A grid comes first: it is what was surveyed, with no datum shift between. */
const PAIRS: [ColumnKind[], ColumnKind[]][] = [
  [
    ['east', 'e'],
    ['north', 'n'],
  ],
  [['x'], ['y']],
  [['longitude'], ['latitude']],
];

export function namesCoordinates(names: string[]): boolean {
  const kinds = names.map((name) => readColumnName(name).kind);
  return PAIRS.some((pair) => pair.every((side) => kinds.some((kind) => side.includes(kind!))));
}

/** A receiver without a grid may write zeros in its columns. */
const holdsNumbers = (cells: string[]): boolean =>
  cells.some((cell) => /[1-9]/.test(cell)) && shareOf(cells, isValue) >= 0.5;

function describe(names: string[], rows: string[][]): Column[] {
  return names.map((name, index) => {
    const named = readColumnName(name);
    return {
      ...named,
      index,
      filled: named.kind !== undefined && holdsNumbers(filledCells(rows, index)),
    };
  });
}

/** The columns of these kinds with the best claim: those with numbers, then with exact names. */
function claimants(columns: Column[], kinds: ColumnKind[]): Column[] {
  const rank = (column: Column): number => 2 * Number(column.filled) + Number(column.exact);
  const all = kinds.flatMap((kind) => columns.filter((column) => column.kind === kind));
  const best = Math.max(...all.map(rank));
  return all.filter((column) => rank(column) === best);
}

/** Undefined where the header names no pair of coordinates. */
export function chooseNamedColumns(names: string[], rows: string[][]): ColumnChoice | undefined {
  const columns = describe(names, rows);
  const pairs = PAIRS.map((sides) => sides.map((kinds) => claimants(columns, kinds)));
  const pair =
    pairs.find((sides) => sides.every(([first]) => first?.filled)) ??
    pairs.find((sides) => sides.every(([first]) => first?.exact));
  if (!pair) return undefined;
  const [[east, ...otherEasts], [north, ...otherNorths]] = pair;
  const roles = names.map((): ColumnRole => 'skip');
  roles[east.index] = 'e';
  roles[north.index] = 'n';

  const heights = claimants(columns, ['height', 'z']).sort((a, b) => a.index - b.index);
  // Receivers write each height after the pair that it belongs with.
  const height = heights.find(({ index }) => index > east.index) ?? heights[0];
  if (height) roles[height.index] = 'h';
  nameOtherColumns(roles, names);
  if (!roles.includes('id') && roles[0] === 'skip' && (columns[0].kind ?? 'n') === 'n') {
    roles[0] = 'id';
  }
  const isRival = (column: Column): boolean =>
    column !== height && column.filled && column.heightSystem === height.heightSystem;
  const heightIsSure = !height || (height.exact && !heights.some(isRival));
  return {
    roles,
    sure: otherEasts.length + otherNorths.length === 0 && heightIsSure,
    axesNamed: east.kind !== 'x',
  };
}

const OTHER_ROLES: [ColumnRole, ColumnKind[]][] = [
  ['id', ['id', 'point', 'index']],
  ['code', ['code']],
  ['description', ['description']],
  ['zone', ['zone']],
];

/** Gives the roles other than coordinates to the columns that are named for them. */
export function nameOtherColumns(roles: ColumnRole[], names: string[]): void {
  const free = describe(names, []).filter(({ exact, index }) => exact && roles[index] === 'skip');
  // The shortest name is the plainest: "Description" rather than "Code description".
  const wordCount = ({ index }: Column): number => names[index].split(/[ _]/).length;
  for (const [role, kinds] of OTHER_ROLES) {
    const candidates = claimants(free, kinds);
    if (role !== 'id') candidates.sort((a, b) => wordCount(a) - wordCount(b));
    // A GIS export has its own row number in "id" or "fid", beside the surveyor's name.
    const chosen = candidates.find(({ index }) => !/^f?id$/.test(names[index])) ?? candidates[0];
    if (chosen) roles[chosen.index] = role;
  }
}
