import { once, recentValues } from '../../../remember';
import type { SearchIndex } from '../index/openIndex';
import { exactly, type TermTable } from '../index/termTable';
import { PHRASE_JOINER, unique } from '../language/words';
import { beginsTown } from './readPhrases';

const KEPT_WORDS = 48;
const AFTER_ASCII = '\x7f';
export const AFTER_ALPHABETS = '\u3000';

/** What is one slip away from `word` and, after `stem`, begins a term of the table. */
function neighboursIn(table: TermTable, stem: string, word: string): string[] {
  const found: string[] = [];
  const consider = (other: string) => {
    if (other !== word && table.has(stem + other)) found.push(other);
  };
  const limit = word < AFTER_ASCII ? AFTER_ASCII : AFTER_ALPHABETS;
  for (let at = 0; at < word.length && table.has(stem + word.slice(0, at)); at++) {
    const before = word.slice(0, at);
    const from = word.slice(at);
    const after = word.slice(at + 1);
    consider(before + after);
    if (after) consider(before + after[0] + word[at] + after.slice(1));
    table.lettersAfter(stem + before, limit).forEach((letter) => {
      consider(before + letter + after);
      consider(before + letter + from);
    });
  }
  return found;
}

/** A word's neighbours after `stem`, by what they make. They are kept while the typing goes on. */
export function createNeighbours(index: SearchIndex) {
  const { words, phrases } = index;

  function neighboursOf(stem: string, word: string) {
    const inPhrases = once(() => neighboursIn(phrases, stem, word));
    const inWords = unique(neighboursIn(words, stem, word));
    const terms = inWords.filter((other) => words.has(exactly(stem + other)));
    return {
      inWords,
      inPhrases,
      terms,
      towns: once(() => terms.filter((other) => beginsTown(index, exactly(stem + other)))),
      townOpeners: once(() => inWords.filter((other) => words.has(stem + other + PHRASE_JOINER))),
      phraseWords: once(() =>
        inPhrases().filter(
          (other) =>
            phrases.has(exactly(stem + other)) || phrases.has(stem + other + PHRASE_JOINER),
        ),
      ),
    };
  }

  const known = recentValues<ReturnType<typeof neighboursOf>>(KEPT_WORDS);
  return (stem: string, word: string) => known(stem + word, () => neighboursOf(stem, word));
}
