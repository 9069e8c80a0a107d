/**
 * A key whose plain order is the natural one: P2 before P10, whatever the letter case. Each run
 * of digits is led by its length, so SQLite can sort on the key too.
 */
export function naturalKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
}
