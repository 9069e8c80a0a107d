import { undivided } from './numberForms';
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

function anywhere(word: string): Condition {
  const inside = isLetter(word[0]) && word.length >= SHORTEST_INSIDE;
  return condition([` ${word}`], [inside ? word : ` ${word}`]);
}

function nearly(word: string, corrections: string[], vocabulary: Vocabulary): Condition {
  const { inNumber, inText } = vocabulary.mayHold(word) ? anywhere(word) : condition([]);
  return { inNumber, inText: [...inText, ...corrections.map((meant) => needleOf(` ${meant}`))] };
}

/** Beside words, the last number most likely is the parcel's own: `isiklar 104`. */
function readingsOf(numbers: string[]): Condition[][] {
  const loose = numbers.map(anywhere);
  if (numbers.length === 0) return [loose];
  const last = numbers[numbers.length - 1];
  const own = [`\n ${last} \n`, `\n ${last} `, ` ${last} `];
  return [...own.map((needle) => [...loose.slice(0, -1), condition([needle])]), loose];
}

/** The ranks of a query, best first. An empty box lists every parcel. */
export function planOf(text: string, vocabulary: Vocabulary): Tier[] {
  if (text.trim() === '') return [{ kind: 'listed', conditions: [] }];
  const phrase = tokenise(text).trim();
  if (phrase === '') return [];
  const all = wordsOf(phrase);
  const words = all.filter((word) => !isDigit(word[0]));
  const readings = words.length > 0 ? readingsOf(all.filter((word) => isDigit(word[0]))) : [];
  const wordTiers = (kind: MatchKind, conditions: Condition[]): Tier[] =>
    readings.map((reading) => ({ kind, conditions: [...conditions, ...reading] }));

  const tiers: Tier[] = [];
  const digits = undivided(text.trim());
  if (digits) tiers.push({ kind: 'exact', conditions: [condition([`\n ${digits} \n`])] });
  if (words.every((word) => vocabulary.mayHold(word))) {
    const inOneValue: Tier = { kind: 'attribute', conditions: [condition([], [` ${phrase}`])] };
    tiers.push(...numberTiers(phrase), inOneValue, ...wordTiers('attribute', words.map(anywhere)));
  }
  const corrections = words.map((word) => vocabulary.corrections(word));
  if (corrections.some((meant) => meant.length > 0)) {
    const forgiven = words.map((word, at) => nearly(word, corrections[at], vocabulary));
    tiers.push(...wordTiers('near', forgiven));
  }
  return tiers;
}
