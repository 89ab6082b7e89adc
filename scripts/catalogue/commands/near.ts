import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns/parseISO';
import { distanceKm } from '../../../domain/near_me/geo';
import { zoneClocks } from '../../../domain/near_me/localClock';
import { openPlaces, summaryOfPlace } from '../../../domain/near_me/openPlaces';
import { openState } from '../../../domain/near_me/openStatus';
import { openCatalogueFolder } from '../folder';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** A time without its offset would mean another moment on another computer. */
const WITH_OFFSET = /^\d{4}-?\d\d-?\d\d[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/;

function readNumber(name: string, text = '', least: number, most: number): number {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  const value = DECIMAL.test(plain) ? Number(plain) : NaN;
  if (value >= least && value <= most) return value;
  const range = most === Infinity ? `of ${least} or more` : `from ${least} to ${most}`;
  throw new Error(`--${name} takes a number ${range}${text && `, not "${text}"`}.`);
}

function readTime(text: string): number {
  const iso = text.trim().toUpperCase();
  const time = WITH_OFFSET.test(iso) ? parseISO(iso).getTime() : NaN;
  if (!Number.isNaN(time)) return time;
  throw new Error(
    `--at takes a real time with its offset, as in 2027-06-05T21:00Z, not "${text}".`,
  );
}

export function run(args: string[]): void {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    args,
    options: { from: text, lat: text, lng: text, km: text, at: text, json: { type: 'boolean' } },
  });
  if (!values.from) throw new Error('Name the built catalogue: near --from DIR');
  const centre = {
    lat: readNumber('lat', values.lat, -90, 90),
    lng: readNumber('lng', values.lng, -180, 180),
  };
  const km = readNumber('km', values.km, 0, Infinity);
  const now = values.at === undefined ? Date.now() : readTime(values.at);

  const tables = openCatalogueFolder(values.from);
  const clocks = zoneClocks(now);
  const places = openPlaces(tables);
  const venues = places.within(centre, km).map((place) => {
    const { id, name } = summaryOfPlace(tables, place);
    const status = openState(place.hours, clocks(place.timeZone));
    return { id, name, km: Number(distanceKm(centre, place).toFixed(3)), status };
  });

  if (values.json) return console.log(JSON.stringify(venues));
  const lines = venues.map(
    (venue) => `${venue.km.toFixed(1).padStart(7)} km  ${venue.status.padEnd(7)}  ${venue.name}`,
  );
  lines.push(`Venues within ${km} km: ${venues.length}`);
  const nearest = venues.length === 0 && places.nearest(centre, () => true);
  if (nearest) {
    const { name } = summaryOfPlace(tables, nearest);
    lines.push(`The nearest is ${name}, ${distanceKm(centre, nearest).toFixed(1)} km away.`);
  }
  console.log(lines.join('\n'));
}
