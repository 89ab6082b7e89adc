import { countriesAt, countryCodeOf } from '../places/countries';
import { findTown, nearestTowns, townKey, townsNamed, type Town } from '../places/gazetteer';
import { rounded } from '../places/geometry';
import { kmBetween } from '../places/positionIndex';
import { stateCodeOf } from '../places/states';
import { usStateAt } from '../places/usStates';
import type { Report } from '../report';
import type { CleanRow, Point, ProducerRow } from '../rows';
import { tidy } from './text';

/** The offline borders are simplified, so this near to one of its towns counts as in a country. */
const BORDER_KM = 5;
const NEAREST_TOWN_KM = 30;
const NEAREST_STATE_KM = 150;
/** A geocoded address this far from the town that it names has gone astray. */
const ASTRAY_KM = 100;

type Location = Pick<
  CleanRow,
  'country' | 'stateCode' | 'town' | 'townInferred' | 'position' | 'approximate'
>;

const onEarth = ({ lat, lng }: Point) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

const liesIn = (country: string, point: Point) =>
  onEarth(point) &&
  (countriesAt(point).includes(country) || nearestTowns(country, point, 1, BORDER_KM).length > 0);

function positionInCountry(row: ProducerRow, country: string, report: Report): Point | undefined {
  if (!row.position || liesIn(country, row.position)) return row.position;
  const { lat, lng } = row.position;
  const slips: [string, Point][] = [
    ['latitude and longitude were swapped', { lat: lng, lng: lat }],
    ['the longitude had the wrong sign', { lat, lng: -lng }],
    ['the latitude had the wrong sign', { lat: -lat, lng }],
  ];
  const [reason, mended] = slips.find(([, point]) => liesIn(country, point)) ?? [];
  report.mended(row, reason ?? 'dropped a position outside its country', `${lat}, ${lng}`);
  return mended;
}

/** "Paris 08 Élysée" is Paris. */
const DISTRICT = / \d\d( .*)?$/;

/** The state and town around a position. Near a state line that has no outline, it is left open. */
function surroundings(country: string, position: Point) {
  const outlined = country === 'US' ? usStateAt(position) : undefined;
  const [nearest, ...others] = nearestTowns(country, position, 3, NEAREST_STATE_KM).filter(
    ({ stateCode }) => !outlined || stateCode === outlined,
  );
  if (!nearest) return { stateCode: outlined };
  const km = kmBetween(position, nearest);
  const inDoubt = others.some(
    (other) => other.stateCode !== nearest.stateCode && kmBetween(position, other) < km * 1.5,
  );
  return {
    stateCode: inDoubt ? undefined : nearest.stateCode,
    town: km <= NEAREST_TOWN_KM ? nearest.name.replace(DISTRICT, '') : undefined,
  };
}

/** "St Helena" and "St. Helena" become "Saint Helena". München does not become Munich. */
const usualSpelling = (town: string | undefined, known: Town | undefined) =>
  town && known && townKey(town) === townKey(known.name) && /^[ -~]+$/.test(town)
    ? known.name
    : town;

function countryOf(row: ProducerRow, report: Report): string | undefined {
  const stated = tidy(row.country);
  if (stated) return countryCodeOf(stated) ?? report.leftOut(row, 'unknown country', stated);
  const [found] = row.position && onEarth(row.position) ? countriesAt(row.position) : [];
  return found ?? report.leftOut(row, 'no country');
}

/** Checks where a row says it is, and fills in what it leaves out. */
export function locate(
  row: ProducerRow,
  town: string | undefined,
  report: Report,
): Location | undefined {
  const country = countryOf(row, report);
  if (!country) return undefined;
  const statedState = stateCodeOf(country, tidy(row.state));
  const position = positionInCountry(row, country, report);
  const centre = town ? findTown(country, town, statedState) : undefined;
  const atTownCentre = {
    country,
    town: usualSpelling(town, centre),
    stateCode: statedState ?? centre?.stateCode,
    position: centre && rounded(centre),
    approximate: true,
  };
  if (!position) return atTownCentre;

  const located = { country, position: rounded(position), approximate: row.approximate };
  const ownTown = (town ? townsNamed(country, town) : []).find(
    (candidate) => kmBetween(position, candidate) <= NEAREST_TOWN_KM,
  );
  if (ownTown) {
    return {
      ...located,
      town: usualSpelling(town, ownTown),
      stateCode: centre?.stateCode ?? statedState ?? ownTown.stateCode,
    };
  }

  const around = surroundings(country, position);
  const inAnotherState = statedState && around.stateCode !== statedState;
  if (centre && inAnotherState && kmBetween(position, centre) > ASTRAY_KM) {
    report.mended(row, 'moved a position outside its state to its town', town);
    return atTownCentre;
  }
  const stateCode = statedState ?? around.stateCode;
  return { ...located, stateCode, town: town ?? around.town, townInferred: !town };
}
