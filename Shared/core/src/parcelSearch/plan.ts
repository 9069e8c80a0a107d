import { needleOf, type Needle } from './textList';
import { isDigit, isLetter, tokenise } from './tokens';
import type { Vocabulary } from './vocabulary';

export type MatchKind = 'exact' | 'prefix' | 'part' | 'attribute' | 'near' | 'listed';

/** Met by a parcel that holds any one of these. */
export interface Condition {
  inNumber: Needle[];
  inText: Needle[];
}

/** One rank of results: the parcels that meet every condition. */
export interface Tier {
  kind: MatchKind;
  conditions: Condition[];
}

/** One or two letters are inside too many words to mean anything there. */
const SHORTEST_INSIDE = 3;

const condition = (inNumber: string[], inText: string[] = []): Condition => ({
  inNumber: inNumber.map(needleOf),
  inText: inText.map(needleOf),
});

/** Numbers in a row stay together, so that `104 7` is no match for 7/104. */
function wordsOf(phrase: string): string[] {
  const words: string[] = [];
  for (const token of phrase.split(' ')) {
    const continues = isDigit(token[0]) && isDigit(words[words.length - 1]?.[0]);
    words.push(continues ? `${words.pop()} ${token}` : token);
  }
  return [...new Set(words)];
}

function numberTiers(phrase: string): Tier[] {
  // Zeros at the end may be padding whose digits are still to be typed.
  const open = phrase.endsWith(' 0') ? phrase.slice(0, -1) : phrase;
  const needles: [MatchKind, string][] = [
    ['exact', `\n ${phrase} \n`],
    ['prefix', `\n ${open}`],
    ['part', ` ${phrase} `],
    ['part', ` ${open}`],
    ['part', phrase],
  ];
  return needles.map(([kind, needle]) => ({ kind, conditions: [condition([needle])] }));
}

function anywhere(word: string, corrections: string[] = []): Condition {
  const inside = isLetter(word[0]) && word.length >= SHORTEST_INSIDE;
  const meant = corrections.map((correction) => ` ${correction}`);
  return condition([` ${word}`], [inside ? word : ` ${word}`, ...meant]);
}

function wordTiers(phrase: string, vocabulary: Vocabulary): Tier[] {
  const all = wordsOf(phrase);
  const numbers = all.filter((word) => isDigit(word[0]));
  const words = all.filter((word) => !isDigit(word[0]));
  if (words.length === 0) return [];

  // Beside words, a number most likely is the parcel's own: `isiklar 104`.
  const readings = [numbers.map((number) => anywhere(number))];
  if (numbers.length > 0) {
    const last = numbers[numbers.length - 1];
    const others = readings[0].slice(0, -1);
    const own = [`\n ${last} \n`, `\n ${last} `, ` ${last} `];
    readings.unshift(...own.map((needle) => [...others, condition([needle])]));
  }
  const tiersOf = (kind: MatchKind, conditions: Condition[]): Tier[] =>
    readings.map((reading) => ({ kind, conditions: [...conditions, ...reading] }));

  const asTyped = words.map((word) => anywhere(word));
  const forgiven = words.map((word) => anywhere(word, vocabulary.corrections(word)));
  const hasTypos = forgiven.some(({ inText }) => inText.length > 1);
  return [...tiersOf('attribute', asTyped), ...(hasTypos ? tiersOf('near', forgiven) : [])];
}

/** The ranks of a query, best first. An empty box lists every parcel. */
export function planOf(text: string, vocabulary: Vocabulary): Tier[] {
  if (text.trim() === '') return [{ kind: 'listed', conditions: [] }];
  const phrase = tokenise(text).trim();
  if (phrase === '') return [];
  return [
    ...numberTiers(phrase),
    { kind: 'attribute', conditions: [condition([], [` ${phrase}`])] },
    ...wordTiers(phrase, vocabulary),
  ];
}
