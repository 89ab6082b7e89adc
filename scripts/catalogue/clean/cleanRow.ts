import { sourceById, type SourceId } from '../../../domain/catalogue/sources';
import { mapDefined, memoize, unique } from '../collections';
import { convertOsmHours } from '../hours/convertOsmHours';
import type { Report } from '../report';
import type { CleanRow, DrinkRow, ProducerRow, RowOrigin } from '../rows';
import { cleanPhone, cleanWebsite } from './contact';
import { locate } from './locate';
import { tidy } from './text';

const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 300;
const MAX_GRAPES = 30;
const HIGHEST_ABV = { wine: 25, beer: 70, spirits: 96, sake: 46, mead: 25, cider: 25 };

/** Sources give only a year. Its middle falls in that year in every time zone. */
export const dateOfSource = memoize((source: SourceId): number => {
  const year = sourceById(source)?.year;
  return year ? Date.UTC(year, 6, 1, 12) : 0;
});

const upTo = (length: number) => (text: string) => (text.length <= length ? text : undefined);

export const cleanLabels = (labels: string[] = []): string[] =>
  unique(mapDefined(labels, tidy).filter(upTo(MAX_NAME_LENGTH)));

export const cleanGrapes = (grapes?: string[]): string[] =>
  cleanLabels(grapes).slice(0, MAX_GRAPES);

function cleanName(row: RowOrigin, report: Report): string | undefined {
  const name = tidy(row.name);
  if (!name || !/[\p{L}\p{N}]/u.test(name)) return report.leftOut(row, 'no name');
  return (
    upTo(MAX_NAME_LENGTH)(name) ??
    report.leftOut(row, `the name is over ${MAX_NAME_LENGTH} characters`)
  );
}

function cleanDrink(drink: DrinkRow, report: Report): DrinkRow | undefined {
  const name = cleanName(drink, report);
  if (!name) return undefined;
  const possible = !drink.abv || (drink.abv > 0 && drink.abv <= HIGHEST_ABV[drink.category]);
  if (!possible) report.mended(drink, 'dropped an impossible ABV', String(drink.abv));
  const abv = possible && drink.abv !== undefined ? Math.round(drink.abv * 10) / 10 : undefined;
  return { ...drink, name, abv, style: tidy(drink.style), grapes: cleanGrapes(drink.grapes) };
}

function leaveOutDrinks(row: ProducerRow, report: Report): undefined {
  for (const drink of row.drinks ?? []) report.leftOut(drink, 'its producer was left out');
}

/** The one cleaning step for every source. A bad field is dropped, and the rest of its row kept. */
export function cleanRow(row: ProducerRow, report: Report): CleanRow | undefined {
  function field<T>(
    label: string,
    raw: string | undefined,
    clean: (text: string) => T | undefined,
  ) {
    const text = tidy(raw);
    if (!text) return undefined;
    return clean(text) ?? report.mended(row, `dropped ${label}`, text);
  }

  const name = cleanName(row, report);
  const location =
    name && locate(row, field('an overlong town', row.town, upTo(MAX_NAME_LENGTH)), report);
  if (!name || !location) return leaveOutDrinks(row, report);
  const { position } = location;
  const hours = position && convertOsmHours(tidy(row.hoursText?.replace(/;?\n+/g, '; ')) ?? '');
  if (hours?.spans.length === 0 && !hours.byAppointment) {
    report.mended(row, 'kept hours as text, with no open or closed status', row.hoursText);
  }
  if (!position && !row.noVenue && (location.town || row.address || row.phone || row.hoursText)) {
    report.mended(row, 'kept without a venue, having no position or town to place it by', row.town);
  }

  return {
    ...row,
    ...location,
    name,
    venueName: cleanLabels([row.venueName ?? ''])[0],
    aliases: cleanLabels(row.aliases),
    region: field('an overlong region', row.region, upTo(MAX_NAME_LENGTH)),
    address: field('an overlong address', row.address, upTo(MAX_ADDRESS_LENGTH)),
    website: field('a website that is no web address', row.website, cleanWebsite),
    phone: field('a phone number that cannot be dialled', row.phone, cleanPhone),
    hours,
    drinks: mapDefined(row.drinks ?? [], (drink) => cleanDrink(drink, report)),
    updatedAt: row.updatedAt ?? dateOfSource(row.source),
  };
}
