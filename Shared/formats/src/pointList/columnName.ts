import { INTERNATIONAL_FOOT_M, NAMED_UNITS } from '@cad-gis-field/core/crs';
import type { HeightSystem } from '@cad-gis-field/core/model';
import { foldText } from '@cad-gis-field/core/values';
import type { AngleForm, DrawingUnit } from '../reader';
import * as words from './headerWords';

/** What the name of a column says about its contents. */
export interface ColumnName {
  kind?: words.ColumnKind;
  /** Every word is known, as in "Grid easting (m)" but not in "Tree height". */
  exact: boolean;
  unit?: DrawingUnit;
  /** The length of the foot, where the name says which: "Intl ft", "Clarke ft". */
  footM?: number;
  heightSystem?: HeightSystem;
  angles?: AngleForm;
  /** It counts southwards or westwards. */
  reversed: boolean;
}

const KNOWN = [
  ...[...words.KINDS, ...words.UNITS].map(([, set]) => set),
  words.US_FOOT,
  words.INTERNATIONAL_FOOT,
  words.DECIMAL_DEGREES,
  words.PACKED_DEGREES,
  words.ELLIPSOIDAL,
  words.SEA_LEVEL,
  words.NEUTRAL,
];

function wordsOf(name: string): string[] {
  const spaced = name
    .replace(/^n\.?[°º]|№|^#$/i, 'no ')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/u\.s\./i, 'us ')
    .replace(/°/g, ' ° ');
  return foldText(spaced).match(/[a-z°α-ωа-я]+/g) ?? [];
}

function footNamed(all: string[]): number | undefined {
  if (all.some((word) => words.INTERNATIONAL_FOOT.has(word))) return INTERNATIONAL_FOOT_M;
  return NAMED_UNITS.find(
    ([, name]) => name.endsWith(' ft') && all.includes(wordsOf(name)[0]),
  )?.[0];
}

export function readColumnName(name: string): ColumnName {
  const all = wordsOf(name);
  const has = (set: Set<string>): boolean => all.some((word) => set.has(word));
  const says = (...some: string[]): boolean => some.some((word) => all.includes(word));
  const isDifference = /^d[ _]?[enhxyz]\b/i.test(name);
  const kind =
    has(words.NOT_A_COORDINATE) || isDifference
      ? undefined
      : words.KINDS.find(([, set]) => has(set))?.[0];
  const named = words.UNITS.find(([, set]) => has(set))?.[0];
  const unit = named === 'ft' && has(words.US_FOOT) ? 'ftUS' : named;
  const packed = has(words.PACKED_DEGREES) || says('sec', 'seconds', 'ss') || /°.*['′]/.test(name);
  return {
    // The D of PNEZD holds what this app calls the code.
    kind: name === 'D' ? 'code' : kind,
    exact: all.every((word) => KNOWN.some((set) => set.has(word))),
    unit,
    footM: unit === 'ft' ? footNamed(all) : undefined,
    heightSystem: has(words.ELLIPSOIDAL)
      ? 'ellipsoidal'
      : has(words.SEA_LEVEL)
        ? 'sea-level'
        : undefined,
    angles: packed ? 'packed' : has(words.DECIMAL_DEGREES) ? 'decimal' : undefined,
    reversed:
      kind === 'latitude'
        ? says('s', 'south') && !says('n', 'north', 'm')
        : kind === 'longitude'
          ? says('w', 'west') && !says('e', 'east')
          : says('westing', 'southing'),
  };
}

/** Where spaces part the cells, puts "Point ID" and "Easting (m)" together again. */
export function regroupNames(cells: string[]): string[] {
  const names: string[] = [];
  for (const cell of cells) {
    const last = names.at(-1);
    if (last !== undefined && continues(last, cell)) names[names.length - 1] = `${last} ${cell}`;
    else names.push(cell);
  }
  return names;
}

function continues(start: string, word: string): boolean {
  if (/^[([]/.test(word) || /[([][^)\]]*$/.test(start)) return true;
  const [before, after] = [readColumnName(start), readColumnName(word)];
  if (before.kind === 'point') return after.kind === 'id' || after.kind === 'index';
  if (before.kind === 'id' || before.kind === 'index') return after.kind === 'point';
  return before.exact && !before.kind && !before.unit && after.kind !== undefined;
}
