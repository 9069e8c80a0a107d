import { tokenise } from './tokens';

/** Registers whose long keys run their parts together, and which parts people say. */
const KEYS: [parts: RegExp, forms: number[][]][] = [
  // ALKIS: district, Flur, numerator, denominator and sequence, with `_` or 0 for none.
  [
    /^(\d{6})(?:(000|___)|(\d{3}))(\d{5})(?:(0000|____)|(\d{4}))([\d_]{2})$/,
    [
      [4, 6],
      [1, 3, 4, 6],
    ],
  ],
  // French: commune, prefix, section and number.
  [/^(\d[\dAB]\d{3})(\d{3})([0A-Z][A-Z])(\d{4})$/, [[1, 2, 3, 4]]],
  // Polish: municipality, its kind, precinct, sheet and number.
  [/^(\d{6})(_)(\d)(\.\d{4}\.)(AR_\d+\.)?(.+)$/, [[6], [1, 3, 4, 6]]],
];

/** Shorter than any of these keys, and than a number that is also written undivided. */
const SHORTEST_KEY = 10;
const FEWEST_UNDIVIDED = 8;

/** The digits of a long number in three groups or more, such as an APN, which is also written whole. */
export function undivided(text: string): string | undefined {
  if (!/^\d+([-. ]\d+){2,}$/.test(text)) return undefined;
  const digits = text.replace(/\D/g, '');
  return digits.length >= FEWEST_UNDIVIDED ? tokenise(digits).trim() : undefined;
}

/**
 * A parcel's number tokenised and, a line each, the other forms that people type for it.
 * `origins` receives, for each character of the result, its place in `number`.
 */
export function formsOf(number: string, origins?: number[]): string {
  let result = tokenise(number, origins);
  if (number.length < SHORTEST_KEY) return result;
  function append(text: string, places: number[] = []): void {
    while (origins && origins.length < result.length) origins.push(0);
    origins?.push(...places);
    result += text;
  }

  for (const [pattern, forms] of KEYS) {
    const parts = pattern.exec(number);
    if (!parts) continue;
    for (const form of forms) {
      append('\n');
      for (const part of form.filter((one) => parts[one])) {
        const start = parts.slice(1, part).join('').length;
        const places: number[] = [];
        const tokens = tokenise(parts[part], places).trimEnd();
        append(
          tokens,
          places.map((place) => start + place),
        );
      }
      append(' ');
    }
  }
  // No space closes it, so that a number divided at other places is never taken for this one.
  const digits = undivided(number);
  if (digits) {
    const places = [...number].flatMap((character, at) => (/\d/.test(character) ? at : []));
    append('\n ');
    append(digits, places.slice(-digits.length));
  }
  return result;
}

const LABELS = new RegExp(
  ` (${[
    'parcel|lot|apn|pid|pin|number|no|nr|#|n °|nº',
    'ada|parsel|mah|mahallesi',
    'flurstuck|flurstueck|flst|flur|gemarkung',
    'parcelle|section|numero',
    'perceel|sectie|nummer',
    'dzialka|dz|obreb',
  ].join('|')})(?= )`,
  'g',
);

/** `104 ada 7 parsel` gives `104 7`. Undefined where no such word stands beside a number. */
export function withoutLabels(text: string): string | undefined {
  if (!/\d/.test(text)) return undefined;
  const tokens = tokenise(text);
  const bare = tokens.replace(LABELS, '');
  return bare === tokens ? undefined : bare;
}
