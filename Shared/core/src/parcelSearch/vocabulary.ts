import { isLetter } from './tokens';

/** In a shorter word, one wrong letter makes another word. */
const SHORTEST_FORGIVEN = 4;

const isWord = (token: string): boolean => token.length >= SHORTEST_FORGIVEN && isLetter(token[0]);

/** The start of `word` that is one typo from `typed`: a letter wrong, missing, added or swapped. */
function meantBy(typed: string, word: string): string | undefined {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  if (at === typed.length) return undefined;
  const before = typed.slice(0, at);
  const after = typed.slice(at + 1);
  return [
    before + word.charAt(at) + typed.slice(at),
    before + word.charAt(at) + after,
    before + after.charAt(0) + typed[at] + after.slice(1),
    before + after,
  ].find((meant) => meant.length >= SHORTEST_FORGIVEN && word.startsWith(meant));
}

/** Every word of the numbers and attributes. One that has since gone stays, and then finds nothing. */
export class Vocabulary {
  private readonly known = new Set<string>();
  private text = ' ';

  learn(tokens: string): void {
    for (const word of tokens.split(' ')) {
      if (!isWord(word) || this.known.has(word)) continue;
      this.known.add(word);
      this.text += `${word} `;
    }
  }

  /** False only where no parcel can hold the token as it was typed. */
  mayHold(token: string): boolean {
    return !isWord(token) || this.text.includes(token);
  }

  /** What may have been meant by a word, or by the start of one. A number has no corrections. */
  corrections(typed: string): string[] {
    if (!isWord(typed)) return [];
    const { text } = this;
    const found = new Set<string>();
    // One typo leaves whole either what comes before the middle letter or what follows it.
    const middle = (typed.length - 1) >> 1;
    for (const half of [` ${typed.slice(0, middle)}`, typed.slice(middle + 1)]) {
      for (let at = text.indexOf(half); at >= 0; at = text.indexOf(half, at + 1)) {
        const start = text.lastIndexOf(' ', at) + 1;
        if (at - start > middle + 2) continue;
        const meant = meantBy(typed, text.slice(start, text.indexOf(' ', start)));
        if (meant) found.add(meant);
      }
    }
    return [...found];
  }
}
