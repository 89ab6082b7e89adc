import { FIELD, isDrinkKey, KEY_SEPARATOR } from '../index/layout';
import type { SearchIndex } from '../index/openIndex';
import { hasField } from '../index/postings';
import { exactly, valuesIn } from '../index/termTable';
import { isSmallWord } from '../language/smallWords';
import { asStateCode } from '../language/synonyms';
import { isUnspaced, PHRASE_JOINER, phraseOf } from '../language/words';

const SHORTEST_BEGINNING = 3;

/** What a word stands for, alone or with its neighbours: keys of sets, and prefixes of towns. */
export interface Meaning {
  /** Named in full: "pinot noir". */
  keys: string[];
  towns: string[];
  /** Only begun: "pinot", "pinot no". */
  hintedKeys: string[];
  hintedTowns: string[];
  /** The place in the query of the first word of its phrase. */
  phraseStart: number;
}

export const isUnderstood = ({ keys, towns }: Meaning) => keys.length + towns.length > 0;

function keysOf({ phrases }: SearchIndex, prefix: string): string[] {
  const values = phrases.find(prefix).flatMap(valuesIn);
  return values.length === 0
    ? []
    : Array.from(new Set(values.join(KEY_SEPARATOR).split(KEY_SEPARATOR)));
}

export const beginsTown = ({ words }: SearchIndex, prefix: string) =>
  hasField(words.find(prefix), FIELD.town);

function namedBy(index: SearchIndex, phrase: string) {
  const whole = exactly(phrase);
  const asPlural = phrase.endsWith('s') ? keysOf(index, exactly(phrase.slice(0, -1))) : [];
  return {
    keys: keysOf(index, whole).concat(asPlural.filter(isDrinkKey)),
    towns: beginsTown(index, whole) ? [whole] : [],
  };
}

/**
 * Reads the longest phrase at each point, so "new mexico" is never Mexico. With `unfinished`, a
 * word that means nothing yet stands for what it begins.
 */
export function readPhrases(index: SearchIndex, words: string[], unfinished: boolean): Meaning[] {
  const meanings = words.map((_, at): Meaning => ({
    keys: [],
    towns: [],
    hintedKeys: [],
    hintedTowns: [],
    phraseStart: at,
  }));

  for (let start = 0; start < words.length;) {
    let next = start + 1;
    let hints: { end: number; prefix: string }[] = [];
    for (let end = start + 1; end <= words.length; end++) {
      const phrase = phraseOf(words.slice(start, end));
      const goingOn = phrase + PHRASE_JOINER;
      if (end > start + 1 || !isSmallWord(words[start]!)) {
        const { keys, towns } = namedBy(index, phrase);
        if (keys.length + towns.length > 0) {
          for (let at = start; at < end; at++) {
            Object.assign(meanings[at]!, { keys, towns, phraseStart: start });
          }
          next = end;
          hints = [];
        }
        const typed = end > start + 1 ? phrase : words[start]!;
        const open =
          unfinished &&
          keys.length === 0 &&
          (typed.length >= SHORTEST_BEGINNING || isUnspaced(typed));
        if (open || typed.length >= SHORTEST_BEGINNING)
          hints.push({ end, prefix: open ? typed : goingOn });
      }
      if (end === words.length || !(index.phrases.has(goingOn) || index.words.has(goingOn))) break;
    }

    for (const { end, prefix } of hints) {
      const keys = keysOf(index, prefix);
      const isTown = beginsTown(index, prefix);
      for (const meaning of meanings.slice(start, end)) {
        meaning.hintedKeys = meaning.hintedKeys.concat(keys);
        if (isTown) meaning.hintedTowns.push(prefix);
      }
    }
    if (meanings[start - 1]?.towns.length) {
      meanings[start]!.hintedKeys.push(...keysOf(index, exactly(asStateCode(words[start]!))));
    }
    start = next;
  }
  return meanings;
}
