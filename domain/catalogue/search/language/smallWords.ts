import lists from '../../../../content/search/smallWords.json';
import { once } from '../../../remember';
import { withoutTradeEnding } from './japanese';
import { isUnspaced, wordsOf } from './words';

const setOf = (...lists: Record<string, string>[]) =>
  once(() => new Set(wordsOf(lists.flatMap((list) => Object.values(list)).join(' '))));

const placeWords = setOf(lists.beforePlace);
const smallWords = setOf(lists.beforePlace, lists.other);
const tradeWords = setOf(lists.trade);
const describingWords = setOf(lists.describing);
const VINTAGE_OR_SIZE = /^((19|20)\d\d|375|750|\d+[mc]l)$/;

/** "in", "from": what follows is a place. */
export const leadsToPlace = (word: string) => placeWords().has(word);
/** "the", "and", "in", "ltd": a record need not hold it to match. */
export const isSmallWord = (word: string) => smallWords().has(word);
/** "château", "brewing": part of a name that people leave out. */
export const isTradeWord = (word: string) => tradeWords().has(word);
/** "peaty", "2016", "750ml": said of a drink, but not something that the catalogue records. */
export const isDescribingWord = (word: string) =>
  describingWords().has(word) || VINTAGE_OR_SIZE.test(word);

/**
 * A name's length with and without its trade words. A name that holds every word of a query and
 * is as long is the very name typed. Unspaced scripts are counted in characters.
 */
export function lengthsOf(words: string[]) {
  let full = 0;
  let core = 0;
  for (const word of words) {
    if (isUnspaced(word)) {
      full += word.length;
      core += withoutTradeEnding(word).length;
    } else if (!isSmallWord(word)) {
      full++;
      if (!isTradeWord(word)) core++;
    }
  }
  return { full, core };
}
