import fc from 'fast-check';
import { clusterPlaces, clusterZoom, isOneSpot, MAX_PINS, pinsInView } from '../clusterPlaces';
import { distanceKm, wrapLongitude, type LatLng } from '../geo';
import { openPlaces } from '../openPlaces';
import { townLabels } from '../townLabels';
import {
  cameraAround,
  cameraInto,
  hasLeftCircle,
  isInView,
  kmPerPoint,
  MAX_ZOOM,
} from '../viewport';
import { tablesOf, venue } from './venues';

const PHONE = { width: 390, height: 640 };
const BEAUNE = { lat: 47.024, lng: 4.839 };
const TAVEUNI = { lat: -16.8, lng: 179.98 };

const viewAround = (centre: LatLng, km: number) => ({
  ...cameraAround(centre, km, PHONE),
  ...PHONE,
});
const placesAt = (points: LatLng[]) =>
  openPlaces(
    tablesOf({ venues: points.map(({ lat, lng }, at) => venue(`v${at}`, lat, lng)) }),
  ).within(points[0]!, 100);

/** Points from a metre to a few kilometres apart. */
const scattered = fc
  .tuple(
    fc.constantFrom(BEAUNE, TAVEUNI, { lat: 78.2, lng: 15.6 }),
    fc.array(fc.tuple(fc.nat(50), fc.nat(50), fc.constantFrom(1e-5, 1e-4, 1e-3)), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    }),
  )
  .map(([{ lat, lng }, steps]) =>
    steps.map(([north, east, step]) => ({
      lat: lat + north * step,
      lng: wrapLongitude(lng + east * step),
    })),
  );

describe('the camera', () => {
  test('stays local across the 180th meridian', () => {
    const across = { lat: -16.8, lng: -179.98 };
    const view = viewAround(TAVEUNI, 5);
    expect(distanceKm(TAVEUNI, across)).toBeCloseTo(4.3, 1);
    expect(kmPerPoint(view) * view.width).toBeCloseTo(10.8, 1);
    expect(isInView(view, across)).toBe(true);
    expect(isInView(view, { lat: -16.8, lng: -179.9 })).toBe(false);
  });

  test('stays on the map at a pole', () => {
    const camera = cameraAround({ lat: -90, lng: 0 }, 50, PHONE);
    expect(camera.lat).toBe(-85);
    expect(camera.zoom).toBeCloseTo(5.6, 1);
  });

  test('has left the circle after a long drag, but not after closing in on a part of it', () => {
    const east = { lat: BEAUNE.lat, lng: BEAUNE.lng + 0.2 };
    expect(hasLeftCircle(viewAround(BEAUNE, 25), BEAUNE, 25)).toBe(false);
    expect(hasLeftCircle(viewAround(east, 25), BEAUNE, 25)).toBe(true);
    expect(hasLeftCircle(viewAround(east, 2), BEAUNE, 25)).toBe(false);
  });
});

describe('pins', () => {
  test('hold every place exactly once, at every zoom', () => {
    const property = fc.property(
      scattered,
      fc.integer({ min: 6, max: 2 * MAX_ZOOM }).map((halves) => halves / 2),
      (points, zoom) => {
        const pins = clusterPlaces(placesAt(points), zoom);
        const keys = pins.flatMap((pin) => pin.places.map(({ key }) => Number(key)));
        expect(keys.sort((a, b) => a - b)).toEqual([...points.keys()]);
        expect(new Set(pins.map(({ id }) => id)).size).toBe(pins.length);
      },
    );
    fc.assert(property, { numRuns: 60 });
  });

  test('lead by a few taps to any place, alone or in the list of its spot', () => {
    const property = fc.property(scattered, (points) => {
      const places = placesAt(points);
      let view = viewAround(points[0]!, 50);
      for (let taps = 0; taps < 8; taps++) {
        const pins = pinsInView(clusterPlaces(places, clusterZoom(view.zoom)), view);
        const pin = pins.find((each) => each.places.includes(places[0]!))!;
        if (isOneSpot(pin, view.zoom)) return true;
        view = { ...view, ...cameraInto(pin, pin.places, view) };
      }
      return false;
    });
    fc.assert(property, { numRuns: 60 });
  });

  test('never cover each other', () => {
    const property = fc.property(scattered, fc.constantFrom(1, 5, 25), (points, km) => {
      const view = viewAround(points[0]!, km);
      const pins = pinsInView(clusterPlaces(placesAt(points), clusterZoom(view.zoom)), view);
      return pins.every((pin, at) =>
        pins.slice(at + 1).every((other) => distanceKm(pin, other) / kmPerPoint(view) > 32),
      );
    });
    fc.assert(property, { numRuns: 60 });
  });

  test('three venues on one point are listed at the first tap', () => {
    const [pin, ...others] = clusterPlaces(placesAt([BEAUNE, BEAUNE, BEAUNE]), 10);
    expect(others).toEqual([]);
    expect(pin!.places).toHaveLength(3);
    expect(isOneSpot(pin!, 10)).toBe(true);
  });

  test('are never more than a phone can draw', () => {
    const grid = Array.from({ length: 900 }, (_, at) => ({
      lat: (Math.floor(at / 30) - 15) / 100,
      lng: ((at % 30) - 15) / 100,
    }));
    const view = { lat: 0, lng: 0, zoom: 13, width: 1000, height: 1300 };
    expect(pinsInView(clusterPlaces(placesAt(grid), 13), view)).toHaveLength(MAX_PINS);
  });
});

test('towns are labelled amid their venues, the busiest first', () => {
  const tables = tablesOf({
    venues: [
      venue('a', 47.01, 4.8, { town: 'Pommard' }),
      venue('b', 47.02, 4.83, { town: 'Beaune' }),
      venue('c', 47.04, 4.85, { town: 'Beaune' }),
      venue('d', 47.03, 4.84),
      venue('e', 47.32, 5.04, { town: 'Dijon' }),
    ],
  });
  const labels = townLabels(tables, viewAround(BEAUNE, 5));
  expect(labels.map(({ name }) => name)).toEqual(['Beaune', 'Pommard']);
  expect(distanceKm(labels[0]!, { lat: 47.03, lng: 4.84 })).toBeCloseTo(0);
});
