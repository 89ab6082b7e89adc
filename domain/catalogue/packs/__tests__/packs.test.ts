import fc from 'fast-check';
import { CATEGORIES, PRODUCER_KINDS, RECORD_TYPES } from '../../kinds';
import type { Catalogue } from '../../records';
import { MAX_PACK_BYTES, type PackFiles } from '../../tables';
import { buildPacks, orderCatalogue } from '../buildPacks';
import { catalogueFrom, layOver, recordsOf } from '../catalogues';
import { readerOf } from '../manifest';
import { openTables } from '../openTables';
import { unpackCatalogue, writeRecords } from '../recordPacks';
import { openRows, writeRows } from '../rowTable';
import { writeSummaries } from '../writeSummaries';
import { aProducer, sampleCatalogue } from './samples';

// Every character that the format gives a meaning, and some that encodings get wrong.
const awkward = fc.string({
  unit: fc.constantFrom(...`ab1 ^{}|~\\"'#=\n\u0000é酒🍷`, '\ud800', '\\u007c'),
  maxLength: 6,
});
const label = awkward.map((text) => text.trim() || 'a');
// Few ids, so that references sometimes resolve and sometimes dangle.
const id = fc.constantFrom('a', 'b', 'c', 'd', '1', 'constructor');
const category = fc.constantFrom(...CATEGORIES);

function records(required: object, optional: object) {
  const always = {
    id,
    name: label,
    aliases: fc.array(label, { maxLength: 2 }),
    country: fc.constantFrom('DE', 'JP'),
    source: fc.constant(['starter']),
    updatedAt: fc.nat(),
    ...required,
  };
  const record = fc.record(
    { ...always, ...optional, retired: fc.boolean() },
    { requiredKeys: Object.keys(always) as 'id'[] },
  );
  return fc.uniqueArray(record, { selector: (each) => each.id, maxLength: 5 });
}

const catalogues = fc.record({
  producers: records(
    {
      kind: fc.constantFrom(...PRODUCER_KINDS),
      categories: fc.uniqueArray(category),
      regionId: id,
    },
    { town: label, description: awkward },
  ),
  drinks: records(
    { producerId: id, regionId: id, category, grapes: fc.array(label, { maxLength: 2 }) },
    { style: label, abv: fc.nat(96) },
  ),
  venues: records(
    {
      producerId: id,
      regionId: id,
      lat: fc.nat(90),
      lng: fc.nat(180),
      timeZone: fc.constant('UTC'),
    },
    { town: label, address: awkward },
  ),
  regions: records({ level: fc.constant('area') }, { parentId: id, category }),
}) as fc.Arbitrary<Catalogue>;

function withoutIndexes(catalogue: Catalogue) {
  const ordered = orderCatalogue(catalogue);
  return readerOf({ ...writeSummaries(ordered), ...writeRecords(ordered) });
}

test('any catalogue comes out of its packs as it went in', () => {
  fc.assert(
    fc.property(catalogues, (catalogue) => {
      expect(unpackCatalogue(withoutIndexes(catalogue))).toEqual(orderCatalogue(catalogue));
    }),
  );
});

test('edits laid over the packs read the same as edits folded into them', () => {
  fc.assert(
    fc.property(catalogues, catalogues, (packed, edits) => {
      const whole = layOver(packed, edits);
      const [overlaid, folded] = [
        openTables(withoutIndexes(packed), edits),
        openTables(withoutIndexes(whole)),
      ].map((tables) => ({
        summaries: RECORD_TYPES.map((type) =>
          recordsOf(whole, type).map((record) => tables.summary(type, record.id)),
        ),
        drinks: whole.producers.map((producer) => tables.ownedBy('drink', producer.id)),
      }));
      expect(overlaid!.summaries).toEqual(folded!.summaries);
      // A drink is never packed before its producer exists.
      const known = packed.producers.length;
      expect(overlaid!.drinks.slice(0, known)).toEqual(folded!.drinks.slice(0, known));
    }),
    { numRuns: 50 },
  );
});

test('the order in which records arrive makes no difference to the packs', () => {
  const reversed = catalogueFrom((type) => recordsOf(sampleCatalogue(), type).reverse());
  expect(buildPacks(reversed)).toEqual(buildPacks(sampleCatalogue()));
});

test('two records with one id are refused', () => {
  const producers = [aProducer('adler'), aProducer('adler')];
  expect(() => buildPacks(sampleCatalogue({ producers }))).toThrow(
    'Two producers have the id adler',
  );
});

test('a large table is split into ASCII JSON packs within the limit', () => {
  const rows = Array.from({ length: 1000 }, (_, at) => [`${at}`, 'é'.repeat(200)]);
  const files: PackFiles = {};
  const counts = writeRows(files, 'table', rows);

  expect(counts).toHaveLength(3);
  for (const text of Object.values(files)) {
    expect(Buffer.byteLength(text)).toBe(text.length);
    expect(text.length).toBeLessThanOrEqual(MAX_PACK_BYTES);
    expect(typeof JSON.parse(text)).toBe('string');
  }
  const { rowAt } = openRows(readerOf(files), 'table', counts);
  expect(rows.map((_, at) => rowAt(at))).toEqual(rows);
  expect(() => rowAt(1000)).toThrow(RangeError);
});

test('rows that repeat their words are abbreviated, and read back as they were', () => {
  const row = fc
    .array(awkward, { minLength: 1, maxLength: 3 })
    .map((cells) => [...cells, 'Cellars']);
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 5 }), (few) => {
      const rows = Array.from({ length: 8 }, () => few).flat();
      const files: PackFiles = {};
      const { rowAt } = openRows(readerOf(files), 'table', writeRows(files, 'table', rows));
      expect(JSON.parse(files['table-0']!).match(/Cellars/g).length).toBeLessThanOrEqual(
        few.length,
      );
      expect(rows.map((_, at) => rowAt(at))).toEqual(rows);
    }),
  );
});

test('opening the tables reads no pack', () => {
  const readPack = jest.fn(withoutIndexes(sampleCatalogue()));
  const tables = openTables(readPack);
  expect(readPack).not.toHaveBeenCalled();
  expect(tables.summary('producer', 'nobody')).toBeUndefined();
});
