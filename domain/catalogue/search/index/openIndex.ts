import { once, recentValues } from '../../../remember';
import type { RecordType } from '../../kinds';
import { perType } from '../../packs/catalogues';
import type { CatalogueTables, Summary } from '../../tables';
import {
  addDoc,
  BLOCK_SIZE,
  blocksFor,
  hasDoc,
  rememberingInAny,
  removeDoc,
  selectAll,
  type DocSet,
} from './docSets';
import { indexEdits } from './indexEdits';
import {
  FIELD,
  isDrinkKey,
  isRegionKey,
  KEY,
  regionKeys,
  SEARCH_DIRECTORY,
  shardName,
  TABLES,
  type SearchDirectory,
  type TableName,
} from './layout';
import { numberingOf } from './numbering';
import { readLists, type FieldSets } from './postings';
import { exactly, lengthOf, openTermTable, type Lines } from './termTable';

/** Lists longer than this, such as a first letter's, are kept after the query that read them. */
const LONG_LISTS = 2500;
const KEPT_LONG_READS = 64;
const KEPT_RECENT_READS = 32;
const KEPT_STEPS = 8;
const MAX_SETS_PER_STEP = 12;
export const MAX_KEPT_SETS =
  (KEPT_LONG_READS + KEPT_RECENT_READS) * Object.keys(FIELD).length +
  KEPT_STEPS * MAX_SETS_PER_STEP;

const packedRegionKeys = (tables: CatalogueTables) =>
  regionKeys((id) => {
    const ordinal = tables.ordinalOf('region', id);
    const region =
      ordinal === undefined ? tables.summary('region', id) : tables.summaryAt('region', ordinal);
    return region && { country: region.country, parentId: region.regionId, ordinal };
  });

/** The packed index with the edits laid over it. Lists are decoded when a query needs them. */
export function openIndex(tables: CatalogueTables) {
  const directory: SearchDirectory = JSON.parse(tables.readPack(SEARCH_DIRECTORY));
  const packedShards = (table: TableName) =>
    Array.from({ length: directory.shards[TABLES.indexOf(table)]! }, (_, part) =>
      tables.readPack(shardName(table, part)),
    );
  const packedBlocks = blocksFor(directory.docs);
  const packedSets = openTermTable(packedShards('sets'));
  const packedSet = (key: string) => readLists(packedSets.find(exactly(key)), packedBlocks)[0];
  const packedOfType = perType((type) =>
    once(() => packedSet(KEY.type(type)) ?? new Int32Array(0)),
  );
  const numbering = perType((type) => once(() => numberingOf(packedOfType[type]())));

  function packedDocOf(type: RecordType, id: string) {
    const ordinal = tables.ordinalOf(type, id);
    return ordinal === undefined ? undefined : numbering[type]().docOf(ordinal);
  }

  const regionKeyOf = packedRegionKeys(tables);
  const firstEditedDoc = packedBlocks * BLOCK_SIZE;
  const edits = indexEdits(tables, firstEditedDoc, packedDocOf, regionKeyOf);
  const blockCount = packedBlocks + blocksFor(edits.entries.length);
  const open = (table: TableName) => openTermTable(packedShards(table).concat(edits.shards[table]));
  const words = open('words');
  const sets = open('sets');

  const recentReads = recentValues<FieldSets>(KEPT_RECENT_READS);
  const longReads = recentValues<FieldSets>(KEPT_LONG_READS);
  const read = (key: string, find: () => Lines[], then?: (fields: FieldSets) => void) =>
    recentReads(key, () => {
      const ranges = find();
      const decode = () => {
        const fields = readLists(ranges, blockCount);
        then?.(fields);
        return fields;
      };
      return lengthOf(ranges) > LONG_LISTS ? longReads(key, decode) : decode();
    });

  function handDown(set: DocSet | undefined, onlyOfDrinks: boolean) {
    if (!set) return;
    for (const { from, to, ofDrinks } of edits.heirs) {
      if ((ofDrinks || !onlyOfDrinks) && hasDoc(set, from)) addDoc(set, to);
    }
  }

  /** The documents, by field, with a word that begins with any of `prefixes`. */
  const withWords = (prefixes: string[]): FieldSets =>
    prefixes.length === 0
      ? []
      : read(
          prefixes.join(),
          () => prefixes.flatMap(words.find),
          (fields) => handDown(fields[FIELD.related], false),
        );

  function readKeys(keys: string[], ofDrinks: boolean): DocSet[] {
    if (keys.length === 0) return [];
    const set = read(
      ` ${keys.join()}`,
      () => keys.flatMap((key) => sets.find(isRegionKey(key) ? key : exactly(key))),
      ofDrinks ? (fields) => handDown(fields[0], true) : undefined,
    )[0];
    return set ? [set] : [];
  }

  /** Sets that between them hold the documents under any of `keys`. */
  const withKeys = (keys: string[]): DocSet[] =>
    readKeys(keys.filter(isDrinkKey), true).concat(
      readKeys(
        keys.filter((key) => !isDrinkKey(key)),
        false,
      ),
    );

  const everything = selectAll(blockCount);

  function currentDocs(type: RecordType): DocSet {
    const docs = new Int32Array(blockCount);
    docs.set(packedOfType[type]());
    for (const doc of edits.replaced[type]) removeDoc(docs, doc);
    edits.entries.forEach((entry, index) => {
      if (entry.type === type && !entry.retired) addDoc(docs, firstEditedDoc + index);
    });
    withKeys([KEY.retired])[0]?.forEach((retired, block) => (docs[block]! &= ~retired));
    return docs;
  }

  const summaryOf = (type: RecordType, doc: number): Summary =>
    doc < firstEditedDoc
      ? tables.summaryAt(type, numbering[type]().ordinalOf(doc))
      : tables.summary(type, edits.entries[doc - firstEditedDoc]!.id)!;

  return {
    words,
    phrases: open('phrases'),
    withWords,
    withKeys,
    /** Leaves out what lies in a region's subregions. */
    directlyUnder: (key: string) => readLists(sets.find(exactly(key)), blockCount) as DocSet[],
    everything,
    narrow: rememberingInAny(KEPT_STEPS),
    /** The documents of each type that are neither retired nor replaced. */
    current: perType((type) => once(() => currentDocs(type))),
    firstEditedDoc,
    docOf: edits.docOf,
    summaryOf,
    regionKeyOf,
  };
}

export type SearchIndex = ReturnType<typeof openIndex>;
