/*
 * In a pack, each of the commonest words stands as two characters: a mark, which no other text
 * holds unescaped, and a digit.
 */
export const MARKS = '!$%*;<>?@^_`';
const DIGITS = `0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ#&'()+,-./:=[]{}${MARKS}`;

export const ABBREVIATION = new RegExp(`[${MARKS}].`, 'g');
// An escape, a flat JSON object, or letters with the spaces and cell ends that touch them.
const WORD = /\\u....|\\.|\{[^{}|]*\}|[ |]*[A-Za-z.:/']{2,}[ ,|]*|\|{3,}/g;
/** What it costs to list a word, beyond its own length. */
const LISTING_COST = 5;

const abbreviationAt = (index: number) =>
  MARKS[Math.floor(index / DIGITS.length)]! + DIGITS[index % DIGITS.length]!;

export const indexOfAbbreviation = (short: string) =>
  MARKS.indexOf(short[0]!) * DIGITS.length + DIGITS.indexOf(short[1]!);

/** The lines shortened, followed by the words in the order of their abbreviations. Never longer. */
export function abbreviate(lines: string[]): string[] {
  const uses = new Map<string, number>();
  for (const line of lines) {
    for (const word of line.match(WORD) ?? []) uses.set(word, (uses.get(word) ?? 0) + 1);
  }
  const words = [...uses]
    .map(([word, count]) => ({ word, saved: (word.length - 2) * count - word.length }))
    .filter(({ saved }) => saved > LISTING_COST)
    .sort((a, b) => b.saved - a.saved)
    .slice(0, MARKS.length * DIGITS.length)
    .map(({ word }) => word);
  const shortFor = new Map(words.map((word, index) => [word, abbreviationAt(index)]));
  return lines
    .map((line) => line.replace(WORD, (word) => shortFor.get(word) ?? word))
    .concat(words);
}
