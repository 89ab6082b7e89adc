import fc from 'fast-check';
import { collectionOf, RECORD_TYPES } from '../../../domain/catalogue/kinds';
import { IdBook } from '../records/idBook';
import { readIdBook, writeIdBook } from '../records/idBookFile';
import type { ProducerRow } from '../rows';
import { buildFrom } from './buildFrom';
import { folderOf } from './importFixtures';

const TRIER = { lat: 49.756, lng: 6.641 };
const MAINZ = { lat: 49.99, lng: 8.25 };
const northOfTrier = (km: number) => ({ ...TRIER, lat: TRIER.lat + km / 111 });

const row = (key: string, fields: Partial<ProducerRow> = {}): ProducerRow => ({
  source: 'osm-wineries',
  ref: key,
  key,
  name: 'Weingut Quendel',
  kind: 'winery',
  country: 'DE',
  position: TRIER,
  ...fields,
});
const build = (producers: ProducerRow[], ids?: IdBook) => buildFrom(() => [{ producers }], ids);
const producersOf = (rows: ProducerRow[], ids?: IdBook) => build(rows, ids).catalogue.producers;

type Pair = [string, Partial<ProducerRow>, Partial<ProducerRow>];

describe('two rows', () => {
  it.each<Pair>([
    ['spell one name differently', { name: 'Weingut Mühlhof' }, { name: 'MUEHLHOF GmbH' }],
    [
      'share a name and a website',
      { website: 'q.example' },
      { website: 'http://www.q.example/a', position: MAINZ },
    ],
    ['give the long and short name at one door', {}, { source: 'osm', name: 'Dr. Quendel' }],
    ['are in two sources, one with no position', {}, { source: 'x-wines', position: undefined }],
  ])('are one producer if they %s', (_, a, b) => {
    expect(producersOf([row('a', a), row('b', b)])).toHaveLength(1);
  });

  it.each<Pair>([
    ['are in different places', {}, { position: MAINZ }],
    [
      'have websites that only look alike',
      { website: 'gut-quendel.de' },
      { website: 'gutquendel.com', position: MAINZ },
    ],
    [
      'only share a social network',
      { website: 'facebook.com/a' },
      { website: 'facebook.com/b', position: MAINZ },
    ],
    [
      'have two names in a spreadsheet',
      { source: 'csv' },
      { source: 'csv', name: 'Brennerei Quendel' },
    ],
    ['differ in a last letter', { name: 'Quendel D' }, { name: 'Quendel E' }],
    ['are two families in one street', {}, { name: 'Weingut Karl Quendel' }],
    [
      'are a château and a domaine',
      { name: 'Château Quendel' },
      { source: 'osm', name: 'Domaine Quendel', position: northOfTrier(2) },
    ],
  ])('stay apart if they %s', (_, a, b) => {
    expect(producersOf([row('a', a), row('b', b)])).toHaveLength(2);
  });
});

it('does not let a vague row tie two namesakes together', () => {
  const two = [
    row('a', { website: 'a.example' }),
    row('b', { website: 'b.example', position: northOfTrier(2) }),
  ];
  expect(
    producersOf([...two, row('c', { source: 'csv', position: undefined, town: 'Trier' })]),
  ).toHaveLength(2);
  expect(producersOf([...two, row('c', { source: 'x-wines', position: undefined })])).toHaveLength(
    3,
  );
});

it("takes the operator's word over a source's, and the exact position over a town centre", () => {
  const own = row('b', { source: 'csv', position: undefined, town: 'Trier', phone: '0651 222222' });
  const { venues } = build([row('a', { phone: '0651 111111' }), own]).catalogue;
  expect(venues).toMatchObject([{ ...TRIER, phone: '0651 222222' }]);
});

it('makes one venue of a row repeated many times', () => {
  expect(build(Array.from({ length: 200 }, () => row('a'))).catalogue.venues).toHaveLength(1);
});

describe('ids', () => {
  const own = row('own', { source: 'csv' });

  it('survive the arrival of a senior source, through the saved book', () => {
    const [folder, book] = [folderOf(), new IdBook()];
    const before = build([own], book).catalogue;
    writeIdBook(folder, book);
    const after = build([row('mapped'), own], readIdBook(folder)).catalogue;
    expect(after.producers).toMatchObject([{ id: before.producers[0]!.id }]);
    expect(after.venues).toMatchObject([{ id: before.venues[0]!.id }]);
  });

  it('stay with their producer when a namesake with the same key appears', () => {
    const book = new IdBook();
    const [before] = producersOf([{ ...own, position: MAINZ }], book);
    const after = producersOf([own, { ...own, position: MAINZ }], book);
    expect(after).toHaveLength(2);
    expect(after).toContainEqual(before);
  });
});

describe('any rows', () => {
  const fields = fc.record({
    source: fc.constantFrom('starter', 'osm-wineries', 'x-wines', 'csv'),
    name: fc.constantFrom('Quendel', 'Weingut Quendel', 'Karl Quendel', 'Mühlhof', 'Muehlhof', ' '),
    kind: fc.constantFrom('winery', 'cidery'),
    position: fc.constantFrom(undefined, TRIER, northOfTrier(0.1), northOfTrier(3), MAINZ, {
      lat: 5,
      lng: 5,
    }),
    town: fc.constantFrom(undefined, 'Trier', 'Mainz'),
    website: fc.constantFrom(undefined, 'quendel.example', 'other.example'),
  });
  const rows = fc.array(fields, { maxLength: 10 }).map((list) =>
    list.map((one, at) =>
      row(`${at}`, {
        ...one,
        drinks: [{ source: one.source, ref: 'drink', name: `Wine ${at % 3}`, category: 'wine' }],
      }),
    ),
  );
  const check = <T>(input: fc.Arbitrary<T>, holds: (value: T) => void) =>
    fc.assert(fc.property(input, holds), { numRuns: 40 });

  it('give the same catalogue in any order', () => {
    const shuffled = rows.chain((list) =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    check(shuffled, ([list, reordered]) =>
      expect(build(reordered).catalogue).toEqual(build(list).catalogue),
    );
  });

  it('each become a record or a line of the report', () => {
    check(rows, (list) => {
      const { catalogue, report } = build(list);
      const gone = report.entries.filter(({ outcome }) => outcome !== 'mended');
      const drinksGone = gone.filter(({ ref }) => ref === 'drink').length;
      expect(catalogue.drinks.length + drinksGone).toBe(list.length);
      expect(catalogue.producers.length + gone.length - drinksGone).toBe(list.length);
    });
  });

  it('keep distinct ids, which a further build does not change', () => {
    check(rows, (list) => {
      const book = new IdBook();
      build(list.slice(list.length / 2), book);
      const { catalogue } = build(list, book);
      const ids = RECORD_TYPES.flatMap((type) =>
        catalogue[collectionOf(type)].map(({ id }) => type + id),
      );
      expect(new Set(ids).size).toBe(ids.length);
      expect(build(list, book).catalogue).toEqual(catalogue);
    });
  });
});
