import type { Category, ProducerKind } from '../catalogue/kinds';
import type { Venue } from '../catalogue/records';
import type { CatalogueTables } from '../catalogue/tables';
import { unitVector, type LatLng } from './geo';
import { unpackColumn } from './numberColumn';
import {
  PLACES_DIRECTORY,
  PLACES_VERSION,
  placesPackName,
  SOUTH_POLE,
  STEPS_PER_DEGREE,
  unpackHours,
  type PackedStrip,
  type PlacesDirectory,
  type Traits,
} from './placeFormat';

/** A packed record's ordinal, or the id of one added since. */
export type RecordKey = number | string;

/** The part of a venue that every phone holds. */
export type VenuePlace = Pick<
  Venue,
  'lat' | 'lng' | 'approximate' | 'timeZone' | 'hours' | 'hoursSupplied'
>;

export interface Place extends VenuePlace, ReturnType<typeof unitVector> {
  key: RecordKey;
  producerKey: RecordKey;
  kind: ProducerKind;
  categories: Category[];
}

export interface Strip {
  /** Degrees: the strip's middle meridian, and how far it reaches to either side. */
  middle: number;
  halfWidth: number;
  /** The venues that lists may show, from south to north. Parsed on first use. */
  listed(): Place[];
  /** Finds retired venues too. */
  find(key: RecordKey): Place | undefined;
}

export const keyOf = (tables: CatalogueTables, type: 'venue' | 'producer', id: string) =>
  tables.ordinalOf(type, id) ?? id;

// Every place gets the same fields in the same order, which keeps Hermes's property caches warm.
function makePlace(key: RecordKey, producerKey: RecordKey, at: LatLng, traits: Traits): Place {
  const { x, y, z } = unitVector(at);
  return {
    x,
    y,
    z,
    lat: at.lat,
    lng: at.lng,
    key,
    producerKey,
    kind: traits.kind,
    categories: traits.categories,
    timeZone: traits.timeZone,
    approximate: traits.approximate,
    hours: undefined,
    hoursSupplied: undefined,
  };
}

function editedStrip(tables: CatalogueTables): Strip {
  const places = new Map<RecordKey, Place>();
  const listed: Place[] = [];
  for (const venue of tables.edits.venues) {
    const producer = tables.summary('producer', venue.producerId);
    const place = makePlace(
      keyOf(tables, 'venue', venue.id),
      keyOf(tables, 'producer', venue.producerId),
      venue,
      { ...venue, kind: producer?.kind ?? 'other', categories: producer?.categories ?? [] },
    );
    place.hours = venue.hours;
    place.hoursSupplied = venue.hoursSupplied;
    places.set(place.key, place);
    if (!venue.retired && !producer?.retired) listed.push(place);
  }
  listed.sort((a, b) => a.lat - b.lat);
  return { middle: 0, halfWidth: 180, listed: () => listed, find: (key) => places.get(key) };
}

/** The edited venues come first, and replace their packed selves in the strips that follow. */
export function openStrips(tables: CatalogueTables): Strip[] {
  const directory: PlacesDirectory = JSON.parse(tables.readPack(PLACES_DIRECTORY));
  if (directory.version !== PLACES_VERSION) {
    throw new Error(`Cannot read version ${directory.version} of the position index`);
  }
  const edited = editedStrip(tables);
  const editedProducers = new Map(
    tables.edits.producers.map(({ id, kind, categories, retired }) => [
      keyOf(tables, 'producer', id),
      { kind, categories, producerRetired: retired },
    ]),
  );
  const files: PackedStrip[][] = [];

  function unpack(strip: PackedStrip, west: number) {
    const listed: Place[] = [];
    const lats = unpackColumn(strip.lat);
    const lngs = unpackColumn(strip.lng);
    const producers = unpackColumn(strip.producer);
    const traitNumbers = unpackColumn(strip.traits);
    const all = unpackColumn(strip.venue).map((key, row) => {
      const at = {
        lat: (SOUTH_POLE + lats[row]!) / STEPS_PER_DEGREE,
        lng: (west + lngs[row]!) / STEPS_PER_DEGREE,
      };
      const producer = producers[row]! - 1;
      const packed = directory.traits[traitNumbers[row]!]!;
      const edit = editedProducers.get(producer);
      const traits = edit ? { ...packed, ...edit } : packed;
      const place = makePlace(key, producer, at, traits);
      if (!traits.retired && !traits.producerRetired && !edited.find(key)) listed.push(place);
      return place;
    });
    for (const hours of strip.hours) {
      const place = all[hours[0]]!;
      place.hours = unpackHours(hours);
      place.hoursSupplied = directory.suppliers[hours[1]];
    }
    return { all, listed };
  }

  const packedStrips = directory.strips.map(({ west, east, file, at }): Strip => {
    let places: ReturnType<typeof unpack> | undefined;
    let keys: number[] | undefined;
    const read = () =>
      (files[file] ??= JSON.parse(tables.readPack(placesPackName(file))) as PackedStrip[])[at]!;
    const open = () => (places ??= unpack(read(), west));
    return {
      middle: (west + east) / 2 / STEPS_PER_DEGREE,
      halfWidth: (east - west + 1) / 2 / STEPS_PER_DEGREE,
      listed: () => open().listed,
      find(key) {
        const row =
          typeof key === 'number' ? (keys ??= unpackColumn(read().venue)).indexOf(key) : -1;
        return row < 0 ? undefined : open().all[row];
      },
    };
  });
  return [edited, ...packedStrips];
}
