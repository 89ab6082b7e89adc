import { groupBy } from '../../collections';
import { CATEGORIES, PRODUCER_KINDS, RECORD_TYPES } from '../kinds';
import { byId, recordsOf } from '../packs/catalogues';
import { inNameOrder } from '../packs/nameOrder';
import { summarise, withProducer } from '../packs/summarise';
import type { Catalogue } from '../records';
import type { PackFiles } from '../tables';
import { createIndexWriter, entryOf, type Entry, type IndexWriter } from './index/indexWriter';
import {
  KEY,
  regionKeys,
  SEARCH_DIRECTORY,
  shardName,
  TABLES,
  type SearchDirectory,
} from './index/layout';
import { namesOfCountry } from './language/countries';
import { asHint, translationsOf } from './language/synonyms';
import { phrasesOf } from './language/words';

function entriesOf(catalogue: Catalogue): Entry[] {
  const producers = byId(catalogue.producers);
  return RECORD_TYPES.flatMap((type) =>
    recordsOf(catalogue, type).map((record) => {
      const own = summarise(type, record);
      const summary = own.producerId ? withProducer(own, producers.get(own.producerId)) : own;
      return entryOf(summary, record);
    }),
  );
}

const repeats = (venue: Entry, producer: Entry) =>
  venue.type === 'venue' &&
  producer.type === 'producer' &&
  venue.producerId === producer.id &&
  venue.name === producer.name &&
  venue.town === producer.town &&
  venue.regionId === producer.regionId &&
  !venue.retired &&
  !producer.retired &&
  (venue.aliases ?? []).every((alias) => producer.aliases?.includes(alias));

/** Each document's records, the one that describes it first. */
function documentsOf(entries: Entry[]): Entry[][] {
  const documents: Entry[][] = [];
  for (const entry of inNameOrder(entries)) {
    const last = documents[documents.length - 1];
    if (last?.length === 1 && repeats(entry, last[0]!)) last.push(entry);
    else if (last?.length === 1 && repeats(last[0]!, entry)) last.unshift(entry);
    else documents.push([entry]);
  }
  return documents;
}

function relativesAmong(entries: Entry[]) {
  const producers = byId(entries.filter(({ type }) => type === 'producer'));
  const drinks = groupBy(entries, ({ type, retired, producerId }) =>
    type === 'drink' && !retired ? [producerId] : [],
  );
  return ({ type, id, producerId }: Entry): Entry[] => {
    if (type === 'producer') return drinks.get(id) ?? [];
    const producer = producerId && producers.get(producerId);
    if (!producer) return [];
    return type === 'venue' ? [producer, ...(drinks.get(producerId) ?? [])] : [producer];
  };
}

function addVocabulary(writer: IndexWriter, countries: Set<string>) {
  const phrasesFor = (term: string) => translationsOf(term).flatMap(phrasesOf);
  for (const kind of PRODUCER_KINDS) writer.addPhrases(KEY.kind(kind), phrasesFor(kind));
  writer.addPhrases(KEY.kind('sake_brewery'), phrasesFor('brewery').map(asHint));
  for (const category of CATEGORIES)
    writer.addPhrases(KEY.category(category), phrasesFor(category));
  for (const code of [...countries].sort()) {
    writer.addPhrases(KEY.country(code), [...new Set(namesOfCountry(code))].flatMap(phrasesOf));
  }
}

/** The search packs of a catalogue whose lists are in name order. */
export function buildSearchIndex(ordered: Catalogue): PackFiles {
  const regions = byId(ordered.regions.map((region, ordinal) => ({ ...region, ordinal })));
  const writer = createIndexWriter(regionKeys((id) => regions.get(id)));
  const entries = entriesOf(ordered);
  const relativesOf = relativesAmong(entries);
  const documents = documentsOf(entries);

  documents.forEach((records, doc) => {
    const entry = records[0]!;
    for (const { type } of records) writer.addType(doc, type);
    if (entry.retired) return writer.addRetired(doc);
    writer.addRecord(doc, entry);
    for (const relative of relativesOf(entry)) writer.addRelative(doc, entry.type, relative);
  });
  addVocabulary(writer, new Set(entries.map(({ country }) => country)));

  const shards = writer.finish();
  const directory: SearchDirectory = {
    docs: documents.length,
    shards: TABLES.map((table) => shards[table].length),
  };
  const files: PackFiles = { [SEARCH_DIRECTORY]: JSON.stringify(directory) };
  for (const table of TABLES) {
    shards[table].forEach((text, part) => (files[shardName(table, part)] = text));
  }
  return files;
}
