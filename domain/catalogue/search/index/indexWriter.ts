import { recentValues } from '../../../remember';
import { isCountry, type RecordType } from '../../kinds';
import type { AnyRecord } from '../../packs/catalogues';
import type { Summary } from '../../tables';
import { isSmallWord, lengthsOf } from '../language/smallWords';
import {
  asStateCode,
  grapePhrases,
  regionPhrases,
  stylePhrases,
  townPhrases,
} from '../language/synonyms';
import { isUnspaced, pairsOf, phrasesOf, spellingsOf } from '../language/words';
import { FIELD, KEY, KEY_SEPARATOR, type RegionKeyOf, type Shards } from './layout';
import { writeList, writeSet } from './postings';
import { writeTermTable } from './termTable';

/** What search knows of a record. */
export type Entry = Summary & { aliases?: string[]; grapes?: string[]; featured?: boolean };

export const entryOf = (summary: Summary, record: AnyRecord): Entry => ({
  ...summary,
  aliases: record.aliases,
  grapes: 'grapes' in record ? record.grapes : undefined,
  featured: 'featured' in record && record.featured,
});

const US_STATE_ID = /^us-([a-z]{2})$/;

const namesOf = ({ name, aliases = [] }: Entry) => [name, ...aliases];

/** Pairs run on over a space between unspaced words, since people leave it out. */
function termsOf(word: string, at: number, name: string[]): string | string[] {
  if (!isUnspaced(word)) return word;
  const next = name[at + 1] ?? '';
  return pairsOf(isUnspaced(next) ? word + next[0] : word).slice(0, word.length);
}

function valueAt<Value>(map: Map<string, Value[]>, key: string): Value[] {
  let value = map.get(key);
  if (!value) map.set(key, (value = []));
  return value;
}

/** A word of a document's own name need not be listed again for its relatives. */
function writeFields(fields: number[][]): string {
  const own = new Set([FIELD.firstWord, FIELD.laterWord].flatMap((field) => fields[field] ?? []));
  return fields
    .map((docs, field) => (field === FIELD.related ? docs.filter((doc) => !own.has(doc)) : docs))
    .map((docs, field) => (docs.length > 0 ? writeList(docs, field) : ''))
    .join('');
}

/** Gathers documents, in any order, into the three term tables. */
export function createIndexWriter(regionKeyOf: RegionKeyOf) {
  const words = new Map<string, number[][]>();
  const sets = new Map<string, number[]>();
  const phrases = new Map<string, string[]>();
  const knownSpellings = recentValues<string[][]>();
  const knownTowns = recentValues<string[]>();
  const knownPhrases = recentValues<string[]>();

  const spellingsOfEntry = (entry: Entry) =>
    namesOf(entry).flatMap((name) => knownSpellings(name, () => spellingsOf(name)));
  const phrasesFor = (name: string) => knownPhrases(name, () => phrasesOf(name));
  const addToSet = (doc: number, key: string) => void valueAt(sets, key).push(doc);
  const addTerm = (doc: number, term: string, field: number) =>
    (valueAt(words, term)[field] ??= []).push(doc);

  function addPhrases(key: string, names: string[]) {
    for (const phrase of names) {
      const keys = valueAt(phrases, phrase);
      if (!keys.includes(key)) keys.push(key);
    }
  }

  function addName(doc: number, name: string[]) {
    const terms = name.flatMap(termsOf);
    const first = terms.find((term) => !isSmallWord(term));
    for (const term of terms) {
      const opens = term === first || term === terms[0];
      addTerm(doc, term, opens ? FIELD.firstWord : FIELD.laterWord);
    }
    const { full, core } = lengthsOf(name);
    addToSet(doc, KEY.fullLength(full));
    addToSet(doc, KEY.coreLength(core));
  }

  function addTown(doc: number, { town }: Entry) {
    if (!town) return;
    for (const phrase of knownTowns(town, () => townPhrases(town)))
      addTerm(doc, phrase, FIELD.town);
  }

  function addGrapesAndStyle(doc: number, { grapes = [], style, categories }: Entry) {
    const add = (key: string, names: () => string[]) => {
      if (!sets.has(key)) addPhrases(key, names());
      addToSet(doc, key);
    };
    for (const grape of grapes)
      add(KEY.grape(phrasesFor(grape)[0] ?? ''), () => grapePhrases(grape));
    if (!style) return;
    const key = KEY.style(phrasesFor(style)[0] ?? '', categories[0]);
    add(key, () => stylePhrases(style, categories[0]));
  }

  function addRegion(doc: number, region: Entry) {
    const key = regionKeyOf(region.id)!;
    addToSet(doc, key);
    addPhrases(key, regionPhrases(namesOf(region)));
    const stateCode = US_STATE_ID.exec(region.id)?.[1];
    if (stateCode) addPhrases(key, [asStateCode(stateCode)]);
    if (region.featured) addToSet(doc, KEY.featured);
    if (isCountry(region)) addToSet(doc, KEY.countries);
  }

  /** What a record says of itself. */
  function addRecord(doc: number, entry: Entry) {
    for (const name of spellingsOfEntry(entry)) addName(doc, name);
    addTown(doc, entry);
    for (const category of entry.categories) addToSet(doc, KEY.category(category));
    if (entry.kind) addToSet(doc, KEY.kind(entry.kind));
    addToSet(doc, regionKeyOf(entry.regionId) ?? KEY.country(entry.country));
    addGrapesAndStyle(doc, entry);
    if (entry.type === 'region') addRegion(doc, entry);
  }

  /** Lets a producer lead to its drinks and venues, and a drink to where it is made. */
  function addRelative(doc: number, type: RecordType, relative: Entry) {
    if (type === 'drink') addTown(doc, relative);
    for (const name of spellingsOfEntry(relative)) {
      for (const term of name.flatMap(termsOf)) addTerm(doc, term, FIELD.related);
    }
    addGrapesAndStyle(doc, relative);
  }

  const finish = (): Shards => ({
    words: writeTermTable(words, writeFields),
    sets: writeTermTable(sets, writeSet),
    phrases: writeTermTable(phrases, (keys) => keys.join(KEY_SEPARATOR)),
  });

  const addType = (doc: number, type: RecordType) => addToSet(doc, KEY.type(type));
  const addRetired = (doc: number) => addToSet(doc, KEY.retired);
  return { addType, addRetired, addRecord, addRelative, addPhrases, finish };
}

export type IndexWriter = ReturnType<typeof createIndexWriter>;
