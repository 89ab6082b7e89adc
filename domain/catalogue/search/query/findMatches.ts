import { RECORD_TYPES } from '../../kinds';
import { countDocs, without, type Selection } from '../index/docSets';
import { isRegionKey } from '../index/layout';
import type { SearchIndex } from '../index/openIndex';
import { lengthOf } from '../index/termTable';
import { isDescribingWord, isTradeWord, leadsToPlace } from '../language/smallWords';
import { createCorrector, LONG_WORD } from './corrections';
import { match, type Match, type WordMatch } from './match';
import { isUnderstood } from './readPhrases';
import type { Word } from './readQuery';

/** With this many matches as typed, a query is taken to hold no slip. */
const ENOUGH = 20;
const SHORTEST_DOUBTED = 3;
/** A word whose lists are longer than this is too common to be a slip itself. */
const COMMON_WORD = 500;

/** Undefined if no word is spare, or all are. */
function relaxing(words: Word[], isSpare: (word: Word) => boolean): Word[] | undefined {
  const relaxed = words.map((word) =>
    !word.optional && isSpare(word) ? { ...word, optional: true } : word,
  );
  const changed = relaxed.some((word, at) => word !== words[at]);
  return changed && relaxed.some(({ optional }) => !optional) ? relaxed : undefined;
}

/**
 * A last resort. "Domaine Leflaive" may be listed as "Leflaive", and "distillery tours in Ireland"
 * says enough, a thing and a place, without its "tours".
 */
function withoutSpareWords(words: Word[]): Word[] | undefined {
  const isThing = ({ keys }: Word) => keys.length > 0 && !keys.some(isRegionKey);
  const isPlace = (word: Word) =>
    word.keys.some(isRegionKey) ||
    (word.towns.length > 0 && leadsToPlace(words[word.phraseStart - 1]?.text ?? ''));
  const saysEnough = words.some(isThing) && words.some(isPlace);
  return relaxing(words, (word) =>
    saysEnough
      ? !isThing(word) && !isPlace(word)
      : isTradeWord(word.text) && word.keys.length === 0,
  );
}

const withoutDescribingWords = (words: Word[]) =>
  relaxing(words, ({ text, keys }) => keys.length === 0 && isDescribingWord(text));

export function createMatcher(index: SearchIndex) {
  const correct = createCorrector(index);

  const tally = ({ docs }: Match) =>
    RECORD_TYPES.reduce(
      (sum, type) => (sum < ENOUGH ? sum + countDocs(docs, index.current[type](), ENOUGH) : sum),
      0,
    );

  const isUnknown = (word: Word) =>
    !word.optional &&
    !isUnderstood(word) &&
    word.pieces.length + word.hintedKeys.length + word.hintedTowns.length === 0 &&
    !word.begun.some(index.words.has);

  const isRare = ({ text, keys }: Word) =>
    keys.length === 0 && lengthOf(index.words.find(text)) < COMMON_WORD;

  function suspectsAmongFew({ hasWholeWords }: WordMatch) {
    const shortest = hasWholeWords() ? LONG_WORD : SHORTEST_DOUBTED;
    return (word: Word) => !word.optional && word.text.length >= shortest && isRare(word);
  }

  function suspectsAmongNone(words: Word[]) {
    if (words.some(isUnknown)) return isUnknown;
    return (word: Word) => !word.optional && word.text.length >= SHORTEST_DOUBTED;
  }

  /** What matches as typed and then, if that is little, what matches once a slip is put right. */
  return function findMatches(words: Word[], scope: Selection): Match[] {
    const asTyped = match(index, words, scope);
    const found = tally(asTyped);
    // "Meaderies in Iceland" may have no answer, but it does not mean Ireland.
    const isPlain = words.every(({ optional, keys }) => optional || keys.length > 0);
    if (found >= ENOUGH || isPlain) return [asTyped];

    const isSuspect = found > 0 ? suspectsAmongFew(asTyped) : suspectsAmongNone(words);
    const rewritten = correct(words, isSuspect, found === 0);
    const corrected = rewritten ? match(index, rewritten, scope) : asTyped;
    if (found > 0) return [asTyped, { ...corrected, docs: without(corrected.docs, asTyped.docs) }];
    if (tally(corrected) > 0) return [asTyped, corrected];

    const relaxed = withoutDescribingWords(words) ?? withoutSpareWords(words);
    return relaxed ? [asTyped, ...findMatches(relaxed, scope)] : [asTyped];
  };
}
