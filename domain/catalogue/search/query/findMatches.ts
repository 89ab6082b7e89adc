import { RECORD_TYPES } from '../../kinds';
import { countDocs, without, type Selection } from '../index/docSets';
import type { SearchIndex } from '../index/openIndex';
import { isTradeWord } from '../language/smallWords';
import { createCorrector } from './corrections';
import { match, type Match } from './match';
import { isUnderstood } from './readPhrases';
import type { Word } from './readQuery';

/** With this many matches as typed, a query is taken to hold no slip. */
const ENOUGH = 20;
/** Short words have too many neighbours to be doubted while they match something. */
const SHORTEST_DOUBTED = 5;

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

  function suspectsIn(words: Word[], found: number): (word: Word) => boolean {
    if (found > 0)
      return (word) =>
        word.text.length >= SHORTEST_DOUBTED && word.keys.length === 0 && !word.optional;
    if (words.some(isUnknown)) return isUnknown;
    return (word) => word.text.length > 1 && !word.optional;
  }

  /** What matches as typed and then, if that is little, what matches once a slip is put right. */
  return function findMatches(words: Word[], scope: Selection): Match[] {
    const asTyped = match(index, words, scope);
    const found = tally(asTyped);
    // "Meaderies in Iceland" may have no answer, but it does not mean Ireland.
    const isPlain = words.every(({ optional, keys }) => optional || keys.length > 0);
    if (found >= ENOUGH || isPlain) return [asTyped];

    const corrected = match(index, correct(words, suspectsIn(words, found), found === 0), scope);
    if (found > 0)
      return [asTyped, { ...corrected, docs: without(corrected.docs, asTyped.docs.bits) }];
    if (tally(corrected) > 0) return [asTyped, corrected];

    // "Domaine Leflaive" may be listed as "Leflaive".
    const isSpare = (word: Word) =>
      !word.optional && isTradeWord(word.text) && word.keys.length === 0;
    const relaxed = words.map((word) => (isSpare(word) ? { ...word, optional: true } : word));
    const canRelax = words.some(isSpare) && relaxed.some(({ optional }) => !optional);
    return canRelax ? [asTyped, ...findMatches(relaxed, scope)] : [asTyped];
  };
}
