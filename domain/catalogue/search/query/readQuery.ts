import type { SearchIndex } from '../index/openIndex';
import { exactly } from '../index/termTable';
import { isSmallWord } from '../language/smallWords';
import { equivalentsOf, isUnspaced, unique, withUmlautsSpeltOut, wordsOf } from '../language/words';
import { readPhrases, type Meaning } from './readPhrases';

/** As long as the longest name. What is typed beyond either limit is not read. */
export const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 16;
const LONGEST_PARTICLE = 3;
/** Without its umlaut, German "near" would be the Nahe wine region. */
const GERMAN_NEAR = /\bnähe /gi;

/** One word of a query, and every way in which a record may hold it. */
export interface Word extends Meaning {
  text: string;
  /** Such a word only ranks. */
  optional: boolean;
  /** Prefixes of terms: those of the whole word, and those that it also begins. */
  whole: string[];
  begun: string[];
  /** Other ways to hold it: each is words that must all be there. */
  pieces: string[][];
}

function longestAt(run: string, at: number, longest: number, accept: (part: string) => boolean) {
  for (let end = Math.min(run.length, at + longest); end > at; end--) {
    if (accept(run.slice(at, end))) return run.slice(at, end);
  }
  return '';
}

/** Cuts the phrases out of a run without spaces, each with its particle: 新潟, の, 日本酒. */
function splitRun({ phrases }: SearchIndex, run: string): string[] {
  const isPhrase = (part: string) => part.length > 1 && phrases.has(exactly(part));
  const parts = [''];
  for (let at = 0; at < run.length;) {
    const phrase = phrases.has(run.slice(at, at + 2)) ? longestAt(run, at, Infinity, isPhrase) : '';
    if (phrase) {
      const particle = longestAt(run, at + phrase.length, LONGEST_PARTICLE, isSmallWord);
      const before = parts.pop()!;
      const cut = before.length > 2 && isSmallWord(before.slice(-1)) ? -1 : before.length;
      parts.push(before.slice(0, cut), before.slice(cut), phrase, particle, '');
      at += phrase.length + particle.length;
    } else {
      parts[parts.length - 1] += run[at++]!;
    }
  }
  return parts.filter(Boolean);
}

export function readQuery(index: SearchIndex, query: string): Word[] {
  const text = query.slice(0, MAX_QUERY_LENGTH).replace(GERMAN_NEAR, 'bei ');
  const typed = wordsOf(text);
  const speltOut = withUmlautsSpeltOut(text);
  const respelt = speltOut === text.toLowerCase() ? typed : wordsOf(speltOut);
  const texts = typed
    .flatMap((word) => (isUnspaced(word) ? splitRun(index, word) : word))
    .slice(0, MAX_WORDS);
  const onlySmall = texts.every(isSmallWord);

  return readPhrases(index, texts, true).map((meaning, at) => {
    const word = texts[at]!;
    const forms = isUnspaced(word) ? [] : unique([word, respelt[typed.indexOf(word)] ?? word]);
    const others = equivalentsOf(word)
      .filter((other) => other !== word)
      .map(exactly);
    const whole = forms.map(exactly).concat(others);
    const optional = !onlySmall && isSmallWord(word);
    // "gin" in "gin from london" is not the beginning of "ginger".
    const finished = at < texts.length - 1 && (optional || meaning.keys.length > 0);
    const begun = finished ? whole : forms.concat(others);
    const pieces = isUnspaced(word) ? [[word]] : [];
    return Object.assign(meaning, { text: word, optional, whole, begun, pieces });
  });
}
