import fc from 'fast-check';
import { emptyCatalogue } from '../../catalogue/packs/catalogues';
import { MAX_PACK_BYTES, type CatalogueTables } from '../../catalogue/tables';
import type { Save } from '../../tasting/saves';
import { DAY } from '../../time';
import { buildPlaceIndex } from '../buildPlaceIndex';
import { FIRST_CHOICES, NO_FILTERS, withoutPastVisit, type Filters } from '../choices';
import { findNearby, type NearbyQuery } from '../findNearby';
import { distanceKm, wrapLongitude, type LatLng } from '../geo';
import type { Hours } from '../hours';
import { marksOf } from '../marks';
import { openPlaces, summaryOfPlace, venuePlace } from '../openPlaces';
import type { Place } from '../placeStrips';
import { locateRegion } from '../regionCentres';
import { daily, producer, region, tablesOf, venue } from './venues';

const idsOf = (tables: CatalogueTables, places: Place[]) =>
  places.map((place) => summaryOfPlace(tables, place).id);
const idsWithin = (tables: CatalogueTables, centre: LatLng, km: number) =>
  idsOf(tables, openPlaces(tables).within(centre, km));

describe('the position index', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);
  const anywhere = fc.oneof(
    fc.record({ lat: degrees(-90, 90), lng: degrees(-180, 180) }),
    fc.record({ lat: degrees(89, 90), lng: degrees(-180, 180) }),
    fc.record({ lat: degrees(-90, -89), lng: degrees(-180, 180) }),
    fc.record({ lat: degrees(-17, -16), lng: degrees(179.5, 180.5).map(wrapLongitude) }),
    fc.record({ lat: degrees(-0.5, 0.5), lng: degrees(-0.5, 0.5) }),
  );
  const venues = fc.sample(anywhere, 1300).map(({ lat, lng }, at) => venue(`v${at}`, lat, lng));
  const packed = 1200;
  const world = openPlaces(
    tablesOf({ venues: venues.slice(0, packed) }, { venues: venues.slice(packed) }),
  );
  const numberOf = ({ key }: Place) => (typeof key === 'number' ? key : Number(key.slice(1)));
  const CENTIMETRE = 1e-5;

  test('matches a scan of every venue, at the poles and across 180° too', () => {
    const radius = fc.constantFrom(0.01, 5, 25, 50, 5, 25, 50, 700, 9000);
    const property = fc.property(anywhere, radius, (centre, km) => {
      const distances = venues.map((each) => distanceKm(centre, each));
      const found = world.within(centre, km).map(numberOf);
      const scanned = [...distances.keys()].filter((at) => distances[at]! <= km);
      expect([...found].sort((a, b) => a - b).join()).toBe(scanned.join());
      expect(
        found
          .slice(1)
          .every((at, before) => distances[at]! > distances[found[before]!]! - CENTIMETRE),
      ).toBe(true);
    });
    fc.assert(property, {
      numRuns: 150,
      examples: [
        [{ lat: 90, lng: 0 }, 50],
        [{ lat: -16.5, lng: -180 }, 25],
      ],
    });
  });

  test('finds the same nearest wanted venue as a scan, however far it is', () => {
    const property = fc.property(anywhere, fc.constantFrom(7, 90, 700), (centre, oneIn) => {
      const nearest = world.nearest(centre, (place) => numberOf(place) % oneIn === 0)!;
      const scanned = venues
        .filter((_, at) => at % oneIn === 0)
        .map((each) => distanceKm(centre, each));
      expect(distanceKm(centre, nearest)).toBeCloseTo(Math.min(...scanned), 3);
    });
    fc.assert(property);
    expect(world.nearest({ lat: 0, lng: 0 }, () => false)).toBeUndefined();
  });

  test('takes a radius of nothing, and one wider than the world', () => {
    expect(world.within(venues[5]!, 0).map(numberOf)).toContain(5);
    expect(world.within({ lat: 10, lng: 10 }, 1e6)).toHaveLength(venues.length);
    expect(openPlaces(tablesOf({})).within({ lat: 10, lng: 10 }, 50)).toEqual([]);
  });

  test('lays edits over the packs', () => {
    const tables = tablesOf(
      {
        producers: [producer('maker'), producer('gone')],
        venues: [
          venue('stays', 47, 4),
          venue('moves', 47.01, 4),
          venue('closes', 47.02, 4),
          venue('orphan', 47.03, 4, { producerId: 'gone' }),
        ],
      },
      {
        producers: [producer('gone', { retired: true }), producer('maker', { kind: 'cidery' })],
        venues: [
          venue('moves', 10, 10),
          venue('closes', 47.02, 4, { retired: true }),
          venue('new', 47.04, 4),
        ],
      },
    );
    expect(idsWithin(tables, { lat: 47, lng: 4 }, 25)).toEqual(['stays', 'new']);
    expect(idsWithin(tables, { lat: 10, lng: 10 }, 5)).toEqual(['moves']);
    expect(
      openPlaces(tables)
        .within({ lat: 47, lng: 4 }, 25)
        .map(({ kind }) => kind),
    ).toEqual(['cidery', 'cidery']);
    expect(venuePlace(tables, 'closes')).toMatchObject({ lat: 47.02, lng: 4 });
    expect(venuePlace(tables, 'unheard-of')).toBeUndefined();
  });

  test("keeps every part of a venue's hours", () => {
    const hours: Hours = {
      spans: [
        ...daily('10:00', '12:00'),
        {
          day: 5,
          open: '18:00',
          close: '04:00',
          unsure: 'openEnd',
          season: { from: '05-01', to: '09-30' },
        },
      ],
      closures: [{ from: '12-24', to: '12-26' }],
      byAppointment: true,
      publicHolidays: 'closed',
      remark: 'Ring twice',
    };
    const details = {
      hours,
      hoursSupplied: { by: 'osm', at: 5 },
      approximate: true,
      timeZone: 'Europe/Paris',
    };
    const tables = tablesOf({ venues: [venue('a', -47.12345, 4.54321, details)] });
    expect(venuePlace(tables, 'a')).toEqual({ lat: -47.12345, lng: 4.54321, ...details });
  });

  test('splits packs that long remarks would overfill', () => {
    const hours = { spans: daily('10:00', '17:00'), remark: '酒'.repeat(500) };
    const wordy = venues.slice(0, 600).map((each) => ({ ...each, hours }));
    const sizes = Object.values(buildPlaceIndex({ ...emptyCatalogue(), venues: wordy })).map(
      (text) => Buffer.byteLength(text),
    );
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_PACK_BYTES);
  });
});

describe('finding places nearby', () => {
  const tables = tablesOf({
    producers: [
      producer('maker'),
      producer('brewer', { kind: 'brewery', categories: ['beer', 'spirits'] }),
    ],
    venues: [
      venue('no-hours', 47.01, 4),
      venue('days', 47.02, 4, { hours: { spans: daily('10:00', '17:00') } }),
      venue('nights', 47.03, 4, {
        producerId: 'brewer',
        timeZone: 'Europe/Paris',
        hours: { spans: [{ day: 6, open: '18:00', close: '02:00' }] },
      }),
      venue('ask', 47.04, 4, { hours: { spans: [], byAppointment: true } }),
      venue('far', 48, 4),
    ],
  });
  const now = Date.parse('2027-06-02T12:00Z');
  const saturday = Date.parse('2027-06-05') / DAY;
  const saves: Save[] = [
    { kind: 'liked', targetType: 'venue', targetId: 'ask', at: 0 },
    { kind: 'liked', targetType: 'producer', targetId: 'brewer', at: 0 },
    { kind: 'liked', targetType: 'drink', targetId: 'days', at: 0 },
    { kind: 'visited', targetType: 'producer', targetId: 'maker', at: 0 },
  ];

  function find(filters: Partial<Filters>, more: Partial<NearbyQuery> = {}) {
    const { matches, unknown, nearestBeyond } = findNearby(tables, {
      centre: { lat: 47, lng: 4 },
      km: 5,
      now,
      filters: { ...NO_FILTERS, ...filters },
      saved: marksOf(tables, saves, 'liked'),
      visited: marksOf(tables, saves, 'visited'),
      ...more,
    });
    return [matches, unknown, nearestBeyond ? [nearestBeyond] : []].map((places) =>
      idsOf(tables, places).join(),
    );
  }

  test.each<[Partial<Filters>, string]>([
    [{}, 'no-hours,days,nights,ask'],
    [{ categories: ['spirits', 'mead'] }, 'nights'],
    [{ saved: true }, 'nights,ask'],
    [{ notVisited: true }, 'nights'],
    [{ saved: true, categories: ['wine'] }, 'ask'],
  ])('filters by %j', (filters, ids) => {
    expect(find(filters)).toEqual([ids, '', '']);
  });

  test('an open filter sets places that may be open apart, and hides only the closed', () => {
    expect(find({ open: 'now' })).toEqual(['days', 'no-hours,ask', '']);
  });

  test("a planned visit is read on each venue's own clock", () => {
    expect(find({ open: { day: saturday, time: '18:00' } })[0]).toBe('nights');
    expect(find({ open: { day: saturday, time: '17:00' } })[0]).toBe('');
  });

  test('a planned visit is forgotten once its day has passed', () => {
    const planned = {
      ...FIRST_CHOICES,
      filters: { ...NO_FILTERS, open: { day: saturday, time: '18:00' } },
    };
    expect(withoutPastVisit(planned, saturday)).toBe(planned);
    expect(withoutPastVisit(planned, saturday + 1)).toEqual(FIRST_CHOICES);
  });

  test('an area away from the user is still listed by distance from them', () => {
    expect(find({}, { from: { lat: 49, lng: 4 } })[0]).toBe('ask,nights,days,no-hours');
  });

  test('a door a short walk away comes before a place known only by its town', () => {
    const town = tablesOf({
      venues: [
        venue('somewhere', 47, 4, { approximate: true }),
        venue('door', 47.005, 4),
        venue('edge', 47.02, 4),
      ],
    });
    const { matches } = findNearby(town, {
      centre: { lat: 47, lng: 4 },
      km: 5,
      now,
      filters: NO_FILTERS,
    });
    expect(idsOf(town, matches)).toEqual(['door', 'somewhere', 'edge']);
  });

  test('with nothing in range, names the nearest place that passes the filters', () => {
    const centre = { lat: 49, lng: 4 };
    expect(find({}, { centre })).toEqual(['', '', 'far']);
    expect(find({ categories: ['beer'] }, { centre })).toEqual(['', '', 'nights']);
    expect(find({ categories: ['beer'], open: 'now' }, { centre })).toEqual(['', '', '']);
  });
});

describe("a region's centre", () => {
  const tables = tablesOf(
    {
      regions: [
        region('fr', { level: 'country', centre: { lat: 46, lng: 2 } }),
        region('beaune', { parentId: 'fr', centre: { lat: 47.024, lng: 4.839 } }),
        region('unplaced', { parentId: 'beaune' }),
        region('loop', { parentId: 'loop' }),
      ],
      venues: [
        venue('a', 47, 4.9, { regionId: 'beaune' }),
        venue('b', 47.02, 4.92, { regionId: 'beaune' }),
        venue('c', 43, 0),
      ],
    },
    { regions: [region('new', { centre: { lat: 1, lng: 2 } })] },
  );

  test("is an area's own, and for a country where its venues are thickest", () => {
    expect(locateRegion(tables, 'beaune')?.centre).toEqual({ lat: 47.024, lng: 4.839 });
    expect(locateRegion(tables, 'new')?.centre).toEqual({ lat: 1, lng: 2 });
    expect(locateRegion(tables, 'fr')?.centre).toEqual({ lat: 47.01, lng: 4.91 });
  });

  test('gives way, by name too, to the region around one that has none', () => {
    expect(locateRegion(tables, 'unplaced')?.region.id).toBe('beaune');
    expect(locateRegion(tables, 'loop')).toBeUndefined();
    expect(locateRegion(tables, 'unheard-of')).toBeUndefined();
  });
});
