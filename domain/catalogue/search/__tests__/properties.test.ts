import fc from 'fast-check';
import { PRODUCER_KINDS, RECORD_TYPES } from '../../kinds';
import { aVenue } from '../../packs/__tests__/samples';
import { emptyCatalogue, layOver } from '../../packs/catalogues';
import { MAX_PACK_BYTES } from '../../tables';
import { blocksFor, setOfDocs } from '../index/docSets';
import { readLists, writeSet } from '../index/postings';
import { exactly, openTermTable, valuesIn, writeTermTable } from '../index/termTable';
import { maker, SAMPLE, searchOf } from './sample';

const textOf = (letters: string, minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
// No word of any language begins with these letters, so only names can match.
const word = textOf('qxz', 2, 6).map((letters) => `xq${letters}`);
const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));

const producers = fc
  .uniqueArray(
    fc.record({
      id: fc.nat(90),
      name,
      kind: fc.constantFrom(...PRODUCER_KINDS.slice(0, 3)),
      regionId: fc.constantFrom('de', 'mosel'),
      retired: fc.nat(5).map((roll) => roll === 0),
    }),
    { selector: ({ id }) => id, minLength: 1, maxLength: 70, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ id, name, kind, regionId, retired }) =>
      maker(`p${id}`, name, kind, regionId, { retired }),
    ),
  );

const catalogues = producers.map((list) => ({
  ...emptyCatalogue(),
  regions: SAMPLE.regions.filter(({ country }) => country === 'DE'),
  producers: list,
  venues: list.map(({ id, name, regionId }, at) =>
    aVenue(`v${id}`, id, { name: at % 3 ? name : `${name} xqx`, regionId }),
  ),
}));
const FEW = { numRuns: 8 };

test('a term table finds exactly the terms with a prefix', () => {
  const term = textOf('ab-青', 1, 5);
  fc.assert(
    fc.property(fc.uniqueArray(term, { maxLength: 60 }), term, (terms, prefix) => {
      const table = openTermTable(writeTermTable(new Map(terms.map((key) => [key, key])), String));
      const expected = terms.filter((key) => key.startsWith(prefix)).sort();
      expect(table.find(prefix).flatMap(valuesIn).sort()).toEqual(expected);
      expect(table.has(exactly(prefix))).toBe(terms.includes(prefix));
    }),
  );
});

test('a large table is cut into JSON packs within the limit', () => {
  const terms = Array.from({ length: 2400 }, (_, n) => `${n % 2 ? 'a' : '青'}${n}`);
  const shards = writeTermTable(new Map(terms.map((key) => [key, key[0]!.repeat(500)])), String);
  expect(shards.length).toBeGreaterThan(3);
  for (const shard of shards) {
    expect(Buffer.byteLength(JSON.stringify(JSON.parse(shard)))).toBeLessThanOrEqual(
      MAX_PACK_BYTES,
    );
  }
  expect(openTermTable(shards).find('a').flatMap(valuesIn)).toHaveLength(1200);
});

test('sparse and crowded lists read back as written', () => {
  const lists = fc
    .constantFrom(40, 100_000)
    .chain((max) => fc.array(fc.nat(max), { minLength: 1, maxLength: 80, size: 'max' }));
  fc.assert(
    fc.property(lists, (docs) => {
      const blocks = blocksFor(Math.max(...docs) + 1);
      const table = openTermTable(writeTermTable(new Map([['a', [...docs]]]), writeSet));
      expect(readLists(table.find('a'), blocks)[0]!.join()).toBe(setOfDocs(docs, blocks).join());
    }),
  );
});

test('what matches as typed comes first, and is what a plain scan finds', () => {
  fc.assert(
    fc.property(catalogues, fc.array(name, { minLength: 10 }), (catalogue, queries) => {
      const { names } = searchOf(catalogue);
      for (const query of queries) {
        const expected = catalogue.producers
          .filter(({ retired }) => !retired)
          .map((record) => record.name)
          .filter((text) => query.split(' ').every((part) => ` ${text}`.includes(` ${part}`)));
        expect(names('producer', query).slice(0, expected.length).sort()).toEqual(expected.sort());
      }
    }),
    FEW,
  );
});

test('edits laid over the packs give the producers that packing again gives', () => {
  fc.assert(
    fc.property(
      catalogues,
      producers,
      fc.array(word, { minLength: 5 }),
      (catalogue, edited, words) => {
        const overlaid = searchOf(catalogue, { producers: edited });
        const repacked = searchOf(layOver(catalogue, { ...emptyCatalogue(), producers: edited }));
        for (const query of ['', 'breweries in mosel', 'german wine', ...words]) {
          expect(overlaid.names('producer', query)).toEqual(repacked.names('producer', query));
          expect(overlaid.find(query).producer.top(3)).toEqual(
            repacked.find(query).producer.top(3),
          );
        }
      },
    ),
    FEW,
  );
});

describe('on the sample', () => {
  const { find, names } = searchOf(SAMPLE);

  test('a name with any one slip is still found', () => {
    const known = fc.constantFrom(
      'Weingut Großbach',
      'Barossa Ridge Cellars',
      'Adam Riddle',
      'Mesa Alta',
    );
    fc.assert(
      fc.property(
        known,
        fc.nat(),
        fc.nat(3),
        textOf('aeknrz ', 1, 1),
        (text, place, kind, letter) => {
          const at = place % (text.length - 1);
          const [first, second] = [text[at]!, text[at + 1]!];
          fc.pre(first !== 'ß' && second !== 'ß');
          const slip = [second, first + letter + second, letter + second, second + first][kind];
          expect(
            names('producer', text.slice(0, at) + slip + text.slice(at + 2)).slice(0, 3),
          ).toContain(text);
        },
      ),
      { numRuns: 200 },
    );
  });

  test('any text gives lists as long as their counts, whose pages agree', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      textOf('abr !"-青の', 0, 6),
      fc.constantFrom('constructor', '__proto__', 'a '.repeat(5000)),
    );
    fc.assert(
      fc.property(texts, fc.constantFrom(...RECORD_TYPES), (text, type) => {
        const hits = find(text)[type];
        const all = hits.top(Infinity);
        expect(new Set(all.map(({ id }) => id)).size).toBe(hits.count());
        expect(hits.top(4)).toEqual(all.slice(0, 4));
      }),
    );
  });
});
