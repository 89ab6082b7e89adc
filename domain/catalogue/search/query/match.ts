import { once } from '../../../remember';
import { inAny, isEmpty, passing, type DocSet, type Selection, type Test } from '../index/docSets';
import { isRegionKey, KEY } from '../index/layout';
import type { SearchIndex } from '../index/openIndex';
import { isDescribingWord, leadsToPlace, lengthsOf } from '../language/smallWords';
import { evidenceFor, placesOf, type Evidence } from './evidence';
import { isUnderstood } from './readPhrases';
import type { Word } from './readQuery';

export interface Match {
  docs: Selection;
  /** Passing an earlier test counts for more than passing all the later ones. */
  ranking: () => Test[];
}

export interface WordMatch extends Match {
  /** Some name holds every word in full. */
  hasWholeWords: () => boolean;
}

interface Clue extends Evidence {
  word: Word;
  /** Set when the word is to be read as a place. */
  places?: DocSet[];
}

const anyName = ({ named, related }: Evidence) => named.concat(related);

/** Every word that counts names a kind, category, grape, style or place. */
export const isAllUnderstood = (words: Word[]) =>
  words.every((word) => word.optional || isUnderstood(word));

/** "German riesling" describes; a lone "riesling" may as well be a name. */
function isDescription(words: Word[]) {
  const starts = words.filter(({ optional }) => !optional).map(({ phraseStart }) => phraseStart);
  return isAllUnderstood(words) && starts.some((start) => start !== starts[0]);
}

function prepositionBefore(clues: Clue[], { phraseStart }: Word): Clue | undefined {
  for (let at = phraseStart - 1; clues[at]?.word.optional; at--) {
    if (leadsToPlace(clues[at]!.word.text)) return clues[at];
  }
  return undefined;
}

function rankingOf(index: SearchIndex, clues: Clue[], described: boolean): Test[] {
  const needed = clues.filter(({ word }) => !word.optional);
  if (!needed[0]) return [];
  const ofName = clues.filter(({ word }) => !(word.optional && isDescribingWord(word.text)));
  const { full, core } = lengthsOf(ofName.map(({ word }) => word.text));
  const asLong = index.withKeys([KEY.fullLength(full)]);
  const asLongInCore = index.withKeys([KEY.coreLength(core)]);
  const whole = needed.map((clue) => clue.whole);
  const readAsMeant = described || needed.some(({ places }) => places);
  const namesRegion = needed.every(({ word }) => word.keys.some(isRegionKey));
  return [
    [...whole, asLong],
    readAsMeant ? needed.map(({ meant, places = [] }) => meant.concat(places)) : [],
    [...whole, asLongInCore],
    namesRegion ? [needed[0].meant] : [],
    whole,
    needed.map((clue) => clue.whole.concat(clue.relatedWhole, clue.meant)),
    needed.map(({ named }) => named),
    needed.map(anyName),
    needed.map((clue) => anyName(clue).concat(clue.meant)),
    [needed.flatMap(({ named }) => named)],
    clues.filter(({ word }) => word.optional).map(({ named }) => named),
    [needed[0].opening],
    [needed[0].named, asLong],
  ].filter((test) => test.length > 0);
}

/** The documents in `scope` that hold every word that counts. */
export function match(index: SearchIndex, words: Word[], scope: Selection): WordMatch {
  const clues = words.map((word): Clue => Object.assign(evidenceFor(index, word), { word }));
  const needed = clues.filter(({ word }) => !word.optional);
  const described = isDescription(words);
  let docs = needed
    .map((clue) => anyName(clue).concat(clue.meant, clue.hinted))
    .reduce(index.narrow, scope);

  // "Breweries in Belgium" leaves out New Belgium Brewing, yet "Hole in the Wall" is still a name.
  for (const clue of needed) {
    const { keys } = clue.word;
    const preposition = prepositionBefore(clues, clue.word);
    const isPlace = keys.some(isRegionKey)
      ? preposition || described
      : preposition && keys.length === 0;
    const places = isPlace ? placesOf(index, clue.word) : [];
    if (places.length === 0) continue;
    clue.places = places;
    const asName: Test[] = preposition
      ? [needed.map(({ named }) => named), [anyName(preposition), anyName(clue)]]
      : [needed.map(anyName)];
    const names = asName.map((test) => passing(docs, test).bits);
    docs = inAny(docs, places.concat(clue.meant, names));
  }

  return {
    docs,
    ranking: once(() => rankingOf(index, clues, described)),
    hasWholeWords: () =>
      !isEmpty(
        passing(
          docs,
          needed.map(({ whole }) => whole),
        ),
      ),
  };
}
