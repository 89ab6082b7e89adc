import { foldText } from '../../../text';
import { plainJapanese, romajiOf } from './japanese';

const SPACED = 'a-z0-9\\u00f8-\\u02af\\u0370-\\u10ff\\u1200-\\u1fff';
const UNSPACED = '\\u3005\\u3041-\\u3096\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';
const WORD = new RegExp(`[${SPACED}]+|[${UNSPACED}]+`, 'g');
const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`);
const ONLY_KANA = /^[ぁ-ゖー]+$/;
const POSSESSIVE = /['`]s\b/g;
const JOINING_MARKS = /['`·]|\.(?=\w\b)/g;

const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Ways to write one word. Phrases are stored with the first. */
const ABBREVIATIONS = [
  ['saint', 'st', 'sainte', 'ste', 'sankt', 'sint'],
  ['street', 'st'],
  ['santa', 'sta'],
  ['mount', 'mt'],
  ['mountain', 'mtn'],
  ['fort', 'ft'],
  ['brothers', 'bros'],
  ['doctor', 'dr'],
  ['company', 'co'],
];
const SAME_WORDS = new Map<string, string[]>();
for (const group of ABBREVIATIONS) {
  for (const word of group) SAME_WORDS.set(word, (SAME_WORDS.get(word) ?? []).concat(group));
}

export const PHRASE_JOINER = '-';

export const unique = <Item>(items: Item[]) =>
  items.filter((item, index) => items.indexOf(item) === index);

/** Chinese, Japanese and Korean, where a word can start anywhere in a run of characters. */
export const isUnspaced = (word: string) => word.charCodeAt(0) >= 0x3000;

export function wordsOf(text: string): string[] {
  const folded = foldText(text).replace(POSSESSIVE, 's').replace(/&/g, ' and ');
  return (HAS_UNSPACED.test(folded) ? plainJapanese(folded) : folded).match(WORD) ?? [];
}

export const withUmlautsSpeltOut = (text: string) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => SPELT_OUT[letter]!);

function inOwnScript(name: string): string[][] {
  const lower = name.toLowerCase();
  return unique([lower, withUmlautsSpeltOut(lower), lower.replace(JOINING_MARKS, '')]).map(wordsOf);
}

/** A name's words as written, then as people also type them: muehle, ohara, jj, aomine. */
export function spellingsOf(name: string): string[][] {
  const spellings = inOwnScript(name);
  return spellings.concat(unique(romajiOf(spellings[0]!.join(' '))).map(wordsOf));
}

/** Other words that a typed word stands for. */
export const equivalentsOf = (word: string): string[] =>
  ONLY_KANA.test(word)
    ? romajiOf(word).map((romaji) => romaji.replace(/[^a-z]/g, ''))
    : (SAME_WORDS.get(word) ?? []);

export const phraseOf = (words: string[]) =>
  words.map((word) => SAME_WORDS.get(word)?.[0] ?? word).join(PHRASE_JOINER);

export const phrasesOf = (name: string) => inOwnScript(name).map(phraseOf).filter(Boolean);

/** Each character with the next, so that any part of a run can be looked up. */
export const pairsOf = (run: string) => run.split('').map((_, at) => run.slice(at, at + 2));
