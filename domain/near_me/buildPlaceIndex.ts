import type { Catalogue, Venue } from '../catalogue/records';
import { MAX_PACK_BYTES, type PackFiles } from '../catalogue/tables';
import { slices } from '../collections';
import { packColumn } from './numberColumn';
import {
  packHours,
  PLACES_DIRECTORY,
  PLACES_VERSION,
  placesPackName,
  SOUTH_POLE,
  STEPS_PER_DEGREE,
  type PackedStrip,
  type PlacesDirectory,
  type Traits,
} from './placeFormat';
import { buildRegionCentres } from './regionCentres';

const VENUES_PER_STRIP = 256;
/** A character takes at most three bytes. */
const MAX_PACK_LENGTH = Math.floor(MAX_PACK_BYTES / 3) - 2;

interface Row {
  venue: Venue;
  ordinal: number;
  lat: number;
  lng: number;
}

/** Numbers the distinct values that it is given. */
function dictionary<T>() {
  const values: T[] = [];
  const numbers = new Map<string, number>();
  const numberOf = (value: T) => {
    const key = JSON.stringify(value);
    const number = numbers.get(key) ?? values.push(value) - 1;
    numbers.set(key, number);
    return number;
  };
  return { values, numberOf };
}

/** Positions, hours and zones of the venues, whose ordinals are their places in `ordered`. */
export function buildPlaceIndex(ordered: Catalogue): PackFiles {
  const producerOrdinals = new Map(ordered.producers.map(({ id }, ordinal) => [id, ordinal]));
  const traits = dictionary<Traits>();
  const suppliers = dictionary<PlacesDirectory['suppliers'][number]>();
  const strips: PlacesDirectory['strips'] = [];
  const files: string[][] = [];

  const producerOrdinalOf = (venue: Venue) => producerOrdinals.get(venue.producerId) ?? -1;

  function traitsOf(venue: Venue): Traits {
    const producer = ordered.producers[producerOrdinalOf(venue)];
    return {
      kind: producer?.kind ?? 'other',
      categories: producer?.categories ?? [],
      timeZone: venue.timeZone,
      approximate: venue.approximate || undefined,
      retired: venue.retired || undefined,
      producerRetired: producer?.retired || undefined,
    };
  }

  function packStrip(rows: Row[], west: number): string {
    const northwards = [...rows].sort((a, b) => a.lat - b.lat || a.ordinal - b.ordinal);
    const column = (cell: (row: Row) => number) => packColumn(northwards.map(cell));
    const strip: PackedStrip = {
      lat: column(({ lat }) => lat - SOUTH_POLE),
      lng: column(({ lng }) => lng - west),
      venue: column(({ ordinal }) => ordinal),
      producer: column(({ venue }) => producerOrdinalOf(venue) + 1),
      traits: column(({ venue }) => traits.numberOf(traitsOf(venue))),
      hours: northwards.flatMap(({ venue: { hours, hoursSupplied } }, row) =>
        hours
          ? [packHours(row, hoursSupplied ? suppliers.numberOf(hoursSupplied) : -1, hours)]
          : [],
      ),
    };
    return JSON.stringify(strip);
  }

  function addStrip(rows: Row[]) {
    const west = rows[0]!.lng;
    const text = packStrip(rows, west);
    if (text.length > MAX_PACK_LENGTH && rows.length > 1) {
      addStrip(rows.slice(0, rows.length >> 1));
      addStrip(rows.slice(rows.length >> 1));
      return;
    }
    const last = files.at(-1);
    if (!last || [...last, text].join().length > MAX_PACK_LENGTH) files.push([]);
    const at = files.at(-1)!.push(text) - 1;
    strips.push({ west, east: rows.at(-1)!.lng, file: files.length - 1, at });
  }

  const eastwards = ordered.venues
    .map((venue, ordinal) => ({
      venue,
      ordinal,
      lat: Math.round(venue.lat * STEPS_PER_DEGREE),
      lng: Math.round(venue.lng * STEPS_PER_DEGREE),
    }))
    .sort((a, b) => a.lng - b.lng || a.ordinal - b.ordinal);
  for (const strip of slices(eastwards, VENUES_PER_STRIP)) addStrip(strip);

  const directory: PlacesDirectory = {
    version: PLACES_VERSION,
    strips,
    traits: traits.values,
    suppliers: suppliers.values,
  };
  return Object.fromEntries([
    [PLACES_DIRECTORY, JSON.stringify(directory)],
    ...files.map((texts, file) => [placesPackName(file), `[${texts.join()}]`]),
    ...Object.entries(buildRegionCentres(ordered)),
  ]);
}
