import { CATEGORY_OF_KIND, type ProducerKind } from '../../../domain/catalogue/kinds';
import type { Producer } from '../../../domain/catalogue/records';
import { otherNames } from '../clean/text';
import { groupBy, mapDefined, unique, type NonEmpty } from '../collections';
import { nameSaysKind } from '../importers/kindByName';
import { inSameTown, kmApart, SAME_PREMISES_KM } from '../merge/evidence';
import { partsOf } from '../merge/names';
import { byTrust, trustIn } from '../merge/precedence';
import { townKey } from '../places/gazetteer';
import type { PlacedRow } from '../rows';
import { firstKnown, keysOf, narrowestRegion, provenance, type Draft } from './draft';

const isBranch = ({ name, venueName = name }: PlacedRow) => Number(venueName !== name);

const headOfficeFirst = (a: PlacedRow, b: PlacedRow) =>
  byTrust(a, b) ||
  isBranch(a) - isBranch(b) ||
  partsOf(a.name).words.length - partsOf(b.name).words.length;

/** A chain listed only as "Anvil Carlsbad" and "Anvil Ocean Beach" is called "Anvil". */
function nameOf({ name, town }: PlacedRow, rows: PlacedRow[]): string {
  if (!town || !name.endsWith(` ${town}`)) return name;
  const company = name.slice(0, -town.length).replace(/( of| at| de|[ ,–-])+$/, '');
  const isChain = rows.some((row) => row.name.startsWith(company) && !row.name.includes(town));
  return isChain && partsOf(company).words.length > 0 ? company : name;
}

/** Lists of branches do not mark the head office, but its town is the one that they name most. */
function seatOf(rows: PlacedRow[]): PlacedRow {
  const towns = [...groupBy(rows, ({ town }) => (town ? [townKey(town)] : [])).values()];
  const [first] = towns.sort((a, b) => trustIn(b[0]) - trustIn(a[0]) || b.length - a.length);
  return first?.[0] ?? rows[0]!;
}

function kindsOf(rows: PlacedRow[]): ProducerKind[] {
  const kinds = unique(rows.map(({ kind }) => kind));
  // Mappers file sake breweries as wineries.
  return kinds.includes('sake_brewery') ? kinds.filter((kind) => kind !== 'winery') : kinds;
}

export function draftProducer(group: NonEmpty<PlacedRow>): Draft<Producer> {
  const rows = [...group].sort(headOfficeFirst);
  const lead = rows[0]!;
  const seat = seatOf(rows);
  const atSeat = rows.filter(
    (row) => inSameTown(seat, row) || kmApart(seat, row) <= SAME_PREMISES_KM,
  );
  const name = nameOf(lead, rows);
  const kinds = kindsOf(rows);
  return {
    keys: keysOf(group),
    record: {
      name,
      aliases: otherNames(
        name,
        rows.flatMap((row) => [row.name, ...row.aliases]),
      ),
      country: lead.country,
      kind: kinds.find((kind) => kinds.length > 1 && nameSaysKind(name, kind)) ?? kinds[0]!,
      categories: unique([
        ...mapDefined(kinds, (kind) => CATEGORY_OF_KIND[kind]),
        ...rows.flatMap(({ drinks }) => drinks.map(({ category }) => category)),
      ]),
      regionId: narrowestRegion([seat, ...atSeat]).id,
      town: seat.town,
      description: firstKnown(rows, 'description'),
      website: firstKnown(rows, 'website'),
      ...provenance(rows),
    },
  };
}
