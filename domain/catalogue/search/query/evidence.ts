import { isEmpty, passing, type DocSet } from '../index/docSets';
import { FIELD, isRegionKey } from '../index/layout';
import type { SearchIndex } from '../index/openIndex';
import type { FieldSets } from '../index/postings';
import { exactly } from '../index/termTable';
import { isUnspaced, pairsOf } from '../language/words';
import type { Word } from './readQuery';

/** The documents that hold one word of a query, by how they hold it. */
export interface Evidence {
  /** The name has the whole word. */
  whole: DocSet[];
  /** The name has the word, or one that it begins. */
  named: DocSet[];
  /** That word opens the name. */
  opening: DocSet[];
  /** The same two for the name of its producer, or of one of its drinks. */
  relatedWhole: DocSet[];
  related: DocSet[];
  /** The record is of that kind, category, grape, style or place. */
  meant: DocSet[];
  hinted: DocSet[];
}

const present = (...sets: FieldSets) => sets.filter(Boolean) as DocSet[];
const inName = (fields: FieldSets) => present(fields[FIELD.firstWord], fields[FIELD.laterWord]);
const inRelated = (fields: FieldSets) => present(fields[FIELD.related]);

const inTowns = (index: SearchIndex, prefixes: string[]) =>
  present(index.withWords(prefixes)[FIELD.town]);

function prefixesOf(piece: string): string[] {
  if (!isUnspaced(piece)) return [exactly(piece)];
  return piece.length === 1 ? [piece] : pairsOf(piece).slice(0, -1);
}

export function evidenceFor(index: SearchIndex, word: Word): Evidence {
  const whole = index.withWords(word.whole);
  const begun = index.withWords(word.begun);
  const towns = inTowns(index, word.towns);
  // Belgium is a country before it is a town in Wisconsin.
  const mainlyTown = word.keys.length === 0;
  const evidence = {
    whole: inName(whole),
    named: inName(begun),
    opening: present(begun[FIELD.firstWord]),
    relatedWhole: inRelated(whole),
    related: inRelated(begun),
    meant: mainlyTown ? towns : index.withKeys(word.keys),
    hinted: index
      .withKeys(word.hintedKeys)
      .concat(inTowns(index, word.hintedTowns), mainlyTown ? [] : towns),
  };

  for (const pieces of word.pieces) {
    const parts = pieces.flatMap(prefixesOf).map((prefix) => index.withWords([prefix]));
    const named = passing(index.everything, parts.map(inName));
    const related = passing(
      index.everything,
      parts.map((part) => inName(part).concat(inRelated(part))),
    );
    if (isEmpty(related)) continue;
    evidence.whole.push(named.bits);
    evidence.named.push(named.bits);
    evidence.opening.push(...present(parts[0]![FIELD.firstWord]));
    evidence.relatedWhole.push(related.bits);
    evidence.related.push(related.bits);
  }
  return evidence;
}

/** The documents that lie where a word says. "Napa" takes in Napa Valley. */
export const placesOf = (index: SearchIndex, word: Word): DocSet[] => [
  ...index.withKeys(word.keys.concat(word.hintedKeys).filter(isRegionKey)),
  ...inTowns(index, word.towns),
  ...inTowns(index, word.keys.length === 0 ? word.hintedTowns : []),
];
