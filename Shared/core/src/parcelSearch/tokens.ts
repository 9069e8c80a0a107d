import { foldText } from '../values';

const SEPARATORS = ' /\\-.,:;\u00a0\u2010\u2011\u2012\u2013\u2014\u2212\u202f\ufeff';
type Kind = 'gap' | 'digit' | 'letter' | 'symbol';

export const isDigit = (character: string | undefined): boolean =>
  character !== undefined && character >= '0' && character <= '9';

export const isLetter = (character: string): boolean =>
  (character >= 'a' && character <= 'z') ||
  (character >= '\u00c0' && (character < '\u2000' || character > '\u206f'));

function kindOf(folded: string): Kind {
  if (folded < ' ' || SEPARATORS.includes(folded)) return 'gap';
  if (isDigit(folded[0])) return 'digit';
  return isLetter(folded[0]) ? 'letter' : 'symbol';
}

const characters = new Map<string, { folded: string; kind: Kind }>();

/**
 * Text as search compares it: folded words, numbers without their padding and single symbols,
 * with a space round each. `BJ-0061` gives ` bj 61 `. `origins` receives, for each character
 * of the result, its place in `text`.
 */
export function tokenise(text: string, origins?: number[]): string {
  let result = '';
  let previous: Kind = 'gap';
  for (let at = 0; at < text.length; at++) {
    let character = characters.get(text[at]);
    if (!character) {
      const folded = foldText(text[at]);
      characters.set(text[at], (character = { folded, kind: kindOf(folded) }));
    }
    const { folded, kind } = character;
    if (folded === '') continue;
    const starts = kind !== previous || kind === 'symbol';
    if (starts && folded === '0' && isDigit(text[at + 1])) continue;
    if (kind !== 'gap') result += starts ? ` ${folded}` : folded;
    while (origins && origins.length < result.length) origins.push(at);
    previous = kind;
  }
  return `${result} `;
}
