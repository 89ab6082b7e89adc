import { aRegion } from '../../packs/__tests__/samples';
import { drinkOf, maker, producer, SAMPLE, searchOf } from './sample';

const withTwoClosed = {
  ...SAMPLE,
  producers: SAMPLE.producers.map((record) =>
    ['mesa', 'hole'].includes(record.id) ? { ...record, retired: true } : record,
  ),
};

const { names, subregionsOf } = searchOf(withTwoClosed, {
  regions: [aRegion('saar', { name: 'Saar', parentId: 'mosel' })],
  producers: [
    { ...producer('grossbach'), name: 'Hofgut Talblick' },
    { ...producer('muhle'), kind: 'cidery', categories: ['cider'] },
    { ...producer('sol'), retired: true },
    producer('hole'),
    maker('fresh', 'Nordhang', 'winery', 'mosel', { regionId: 'saar' }),
  ],
  drinks: [drinkOf('lune', 'aube', 'Aube Dorée', { grapes: ['Pinot Gris'] })],
});

test('a renamed producer has its new name, loses its old one and keeps its drinks', () => {
  expect(names('producer', 'talblick')).toEqual(['Hofgut Talblick']);
  expect(names('producer', 'grossbach')).toEqual([]);
  expect(names('producer', 'sonnenhang')).toEqual(['Hofgut Talblick']);
  expect(names('producer', 'german riesling')).toEqual(['Hofgut Talblick']);
  expect(names('drink', 'talblick')).toEqual(['Sonnenhang Kabinett']);
});

test("a venue follows its producer's category", () => {
  expect(names('venue', '', { regionId: 'de', category: 'cider' })).toEqual(['Mühlenbräu']);
  expect(names('venue', '', { regionId: 'de', category: 'beer' })).toEqual([]);
});

test('a new drink is found by its producer and synonyms, and leads to its producer', () => {
  expect(names('drink', 'clos de lune')).toEqual(['Aube Dorée', 'Nuit Claire']);
  expect(names('drink', 'french pinot grigio')).toEqual(['Aube Dorée']);
  expect(names('producer', 'aube doree')).toEqual(['Clos de Lune']);
});

test('new and changed records take their place by name, under their regions', () => {
  expect(names('producer', '', { regionId: 'de' })).toEqual([
    'Hofgut Talblick',
    'Mueller & Soehne',
    'Mühlenbräu',
    'Nordhang',
    'Ørsø Łąka Cœur Kırmızı',
  ]);
  expect(names('producer', 'wineries in saar')).toEqual(['Nordhang']);
  expect(subregionsOf('mosel')).toMatchObject([{ region: { id: 'saar' }, producers: 1 }]);
});

test('retired records are left out until they are restored', () => {
  expect(names('producer', 'cerro sol')).toEqual([]);
  expect(names('producer', 'mesa alta')).toEqual([]);
  expect(names('producer', 'hole in the wall')).toEqual(['Hole in the Wall']);
});
