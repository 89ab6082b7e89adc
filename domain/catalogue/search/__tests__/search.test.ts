import { LANGUAGES, type Language } from '../../../languages';
import terms from '../../../../content/search/terms.json';
import { CATEGORIES, PRODUCER_KINDS } from '../../kinds';
import type { RegionCount } from '../browse';
import { withLatest } from '../history';
import { tabToShow } from '../tabs';
import { maker, SAMPLE, searchOf } from './sample';

const search = searchOf(SAMPLE);
const { names, find } = search;

describe('names', () => {
  test.each([
    ["Miller's Gate", ['millers gate', 'miller’s gate', 'MILLER GATE', 'gate millers']],
    ['Weingut Großbach', ['grossbach', 'großbach', 'saint aldegund', 'st aldeg']],
    ['Mühlenbräu', ['muehlenbraeu', 'muhlenbrau', 'mühlenbräu'.normalize('NFD'), 'bad toelz']],
    ['Mueller & Soehne', ['müller und söhne']],
    ['Ørsø Łąka Cœur Kırmızı', ['orso laka coeur kirmizi', 'oersoe', 'KIRMIZI']],
    ['Oak & Anvil', ['oak and anvil', 'oak & anvil', 'oak+anvil', 'the oak n anvil distillery co']],
    ['Barossa Ridge Cellars', ['barossa rid', 'bar ridge']],
    ["Château d'Arcy", ['arcy', 'darcy', 'ch. d’arcy', 'chateau d arcy']],
    ["J.J. O'Hara HopYard", ['jj ohara', 'o hara', 'hop yard']],
    ['Hole in the Wall', ['hole in the wall']],
    ['Clos de Lune', ['domaine clos de lune']],
    [
      '株式会社青嶺酒造',
      ['青嶺', '嶺', '青嶺酒造', '(株)青嶺酒造', 'アオミネ', 'ｱｵﾐﾈ', 'aomine', 'ａｏｍｉ'],
    ],
    ['北國ビール', ['北国', 'ビール', 'ﾋﾞｰﾙ', 'biru']],
    ['Kumoi', ['くもい']],
  ])('%s comes first', (name, queries) => {
    expect(queries.map((query) => [query, names('producer', query)[0]])).toEqual(
      queries.map((query) => [query, name]),
    );
  });

  test('a voicing mark makes another word', () => {
    expect(names('producer', 'ヒール')).toEqual(['ヒール蒸留所']);
    expect(names('producer', 'ビール')).not.toContain('ヒール蒸留所');
  });

  test.each(['st emilion', 'St. Emilion', 'saint-émilion', 'saintemilion', 'st emillion'])(
    '%s gives the region first',
    (query) => expect(names('region', query)[0]).toBe('Saint-Émilion'),
  );

  test('a brand finds its producer and venue, and a producer its drinks and venues', () => {
    expect(names('producer', 'trail ranger')).toEqual(['New Belgium Brewing']);
    expect(names('venue', '雪の舞純米')).toEqual(['株式会社青嶺酒造']);
    expect(names('drink', 'aomine')).toEqual(['雪の舞 純米吟醸']);
    expect(names('venue', 'vos')).toEqual(['Brouwerij Vos', 'Foxhole Taproom']);
  });

  test('text with no word in it finds nothing', () => {
    for (const query of ['!!!', '"', '🍷', '\\']) expect(find(query).producer.count()).toBe(0);
  });
});

describe('typos', () => {
  test('exact matches rank above corrected ones', () => {
    expect(names('drink', 'reisling')).toEqual([
      'Zany Reisling',
      'Dry Riesling',
      'Sonnenhang Kabinett',
    ]);
    expect(find('reisling').onlyClose()).toBe(false);
  });

  test('a corrected part of a region is not put above an exact match', () => {
    const producers = [...SAMPLE.producers, maker('lusac', 'Lusac', 'winery', 'nz')];
    expect(names('region', 'lusac')).toEqual(['Lussac Saint-Émilion']);
    expect(searchOf({ ...SAMPLE, producers }).names('region', 'lusac')).toEqual([]);
  });

  test.each([
    ['pinot nior', 'Nuit Claire'],
    ['pinotnoir', 'Nuit Claire'],
    ['shirza', 'Old Vine'],
    ['sonenh', 'Sonnenhang Kabinett'],
    ['trailranger', 'Trail Ranger'],
    ['white wine from new zeland', 'Dry Riesling'],
    ['stout from belguim', 'Nacht'],
  ])('%s finds %s', (query, name) => {
    expect(names('drink', query)).toEqual([name]);
    expect(find(query).onlyClose()).toBe(true);
  });
});

describe('plain language', () => {
  test.each([
    ['producer', 'belgian breweries', ['Brouwerij Vos']],
    ['producer', 'breweries in belg', ['Brouwerij Vos']],
    ['producer', 'breweries in mexico', ['Cerro Sol']],
    ['producer', 'breweries in new mexico', ['Mesa Alta']],
    ['producer', 'breweries in india', []],
    ['producer', 'wineries in bordeaux', ["Château d'Arcy"]],
    ['producer', 'sake from niigata', ['株式会社青嶺酒造']],
    ['producer', '新潟県の日本酒', ['株式会社青嶺酒造']],
    ['producer', 'burgundy', ['Clos de Lune']],
    ['venue', 'beer near gent', ['Foxhole Taproom']],
    ['drink', 'german riesling', ['Sonnenhang Kabinett']],
    ['producer', 'where to find brewery tours in belgium', ['Brouwerij Vos']],
    ['venue', 'beer in ghent', ['Foxhole Taproom']],
    ['drink', 'wine from st aldegund', ['Sonnenhang Kabinett']],
    ['drink', 'shiraz', ['Old Vine']],
    ['drink', 'red wine from barossa', ['Old Vine']],
    ['drink', 'spätburgunder', ['Nuit Claire']],
    ['drink', 'india pale ale', ['Trail Ranger']],
    ['drink', 'stouts', ['Nacht']],
    ['drink', 'ginjo', ['雪の舞 純米吟醸']],
    ['producer', 'salem, OR', ['Hole in the Wall']],
    ['producer', 'Сент-Эмильон', ["Château d'Arcy"]],
    ['producer', 'サンテミリオンのワイナリー', ["Château d'Arcy"]],
    ['drink', '摩泽尔雷司令', ['Sonnenhang Kabinett']],
    ['drink', '피노누아', ['Nuit Claire']],
    ['drink', 'nuit claire 2016 750ml', ['Nuit Claire']],
    ['drink', 'smooth organic shiraz', ['Old Vine']],
    ['venue', 'Bier in der Nähe von Gent', ['Foxhole Taproom']],
    ['drink', 'zzyzx shiraz', []],
    ['region', 'burgundy', ['Bourgogne']],
    ['region', 'german riesling', ['Germany', 'Mosel']],
  ] as const)('%ss for "%s"', (type, query, expected) =>
    expect(names(type, query)).toEqual(expected),
  );

  test.each(['meaderies near me', 'meaderies near me open now', 'Met in der Nähe', '近くのミード'])(
    '"%s" leads to Near me',
    (query) => {
      expect(find(query).wantsNearMe).toBe(true);
      expect(names('producer', query)).toEqual(names('producer', 'meadery'));
    },
  );

  test.each(['wineries near mendoza', 'Brauereien in der Nähe von Bamberg'])(
    '"%s" is about somewhere else',
    (query) => expect(find(query).wantsNearMe).toBe(false),
  );

  const BREWERIES_IN_BELGIUM: Record<Language, string> = {
    en: 'breweries in belgium',
    es: 'cervecerías en Bélgica',
    fr: 'brasseries en Belgique',
    de: 'belgische Brauereien',
    it: 'birrifici in Belgio',
    pt: 'cervejarias na Bélgica',
    nl: 'brouwerijen in België',
    sv: 'bryggerier i Belgien',
    da: 'øl fra Belgien',
    nb: 'bryggerier i Belgia',
    fi: 'panimot Belgiassa',
    pl: 'browary w Belgii',
    cs: 'pivovary v Belgii',
    hu: 'sörfőzdék Belgiumban',
    ro: 'berării din Belgia',
    el: 'ζυθοποιεία στο Βέλγιο',
    tr: "Belçika'daki bira fabrikaları",
    ru: 'пивоварни в Бельгии',
    ja: 'ベルギーのブルワリー',
    ko: '벨기에의 양조장',
    'zh-Hans': '比利时的啤酒厂',
  };

  test.each(LANGUAGES)('is read in %s', (language) => {
    expect(names('producer', BREWERIES_IN_BELGIUM[language])).toEqual(['Brouwerij Vos']);
    expect(find(BREWERIES_IN_BELGIUM[language]).onlyClose()).toBe(false);
    const needed = [...CATEGORIES, ...PRODUCER_KINDS.filter((kind) => kind !== 'other')];
    expect(Object.keys(terms[language])).toEqual(expect.arrayContaining(needed));
  });
});

describe('filters and browsing', () => {
  const listed = (list: RegionCount[]) =>
    list.map(({ region, producers }) => `${region.id} ${producers}`);

  test('filters narrow a query, or list by name on their own', () => {
    expect(names('producer', '', { regionId: 'fr' })).toEqual(["Château d'Arcy", 'Clos de Lune']);
    expect(names('producer', 'm', { regionId: 'de', category: 'beer' })).toEqual(['Mühlenbräu']);
    expect(names('producer', '', { regionId: 'nowhere' })).toEqual([]);
  });

  test('a region counts the producers below it', () => {
    expect(listed(search.countries()).slice(0, 2)).toEqual(['au 32', 'us 6']);
    expect(listed(search.subregionsOf('fr'))).toEqual(['bordeaux 1', 'bourgogne 1']);
    expect(listed(search.subregionsOf('bordeaux'))).toEqual(['emilion 1', 'lussac 0']);
  });

  test('regions to explore start at home and vary the category', () => {
    expect(listed(search.regionsToExplore('FR'))).toEqual([
      'bordeaux 1',
      'niigata 1',
      'barossa 32',
    ]);
  });

  test('an empty tab gives way to one with matches', () => {
    expect(tabToShow(find('foxhole'), 'producer')).toBe('venue');
    expect(tabToShow(find('qqqq'), 'drink')).toBe('drink');
  });
});

test('history keeps the ten latest, each once', () => {
  const history = [...'abcdefghijkc'].reduce(
    (list: string[], item) => withLatest(list, item, String),
    [],
  );
  expect(history.join('')).toBe('ckjihgfedb');
});
