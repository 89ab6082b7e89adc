import timeZoneAt from '@photostructure/tz-lookup';
import type { Producer, Venue } from '../../../domain/catalogue/records';
import { otherNames } from '../clean/text';
import type { NonEmpty } from '../collections';
import { kmApart, SAME_PREMISES_KM } from '../merge/evidence';
import { groupVenues, hasVenue } from '../merge/groupVenues';
import { bySeniority, byTrust } from '../merge/precedence';
import type { PlacedRow } from '../rows';
import { firstKnown, keysOf, narrowestRegion, provenance, type Draft } from './draft';

function draftVenue(group: NonEmpty<PlacedRow>, producer: Producer): Draft<Venue> {
  const [placed] = group;
  const { lat, lng } = placed.position!;
  const rows = [...group].sort(byTrust);
  // A row with a door of its own elsewhere tells of former premises.
  const here = rows.filter((row) => row.approximate || kmApart(placed, row) <= SAME_PREMISES_KM);
  const withHours = here.find(({ hours }) => hours);
  const names = rows.map((row) => row.venueName ?? row.name);
  return {
    keys: keysOf([...group].sort(bySeniority)),
    record: {
      name: names[0]!,
      aliases: otherNames(names[0]!, [...names, ...rows.flatMap(({ aliases }) => aliases)]),
      country: placed.country,
      producerId: producer.id,
      regionId: narrowestRegion(rows).id,
      lat,
      lng,
      approximate: placed.approximate || undefined,
      timeZone: timeZoneAt(lat, lng),
      town:
        firstKnown(
          here.filter(({ townInferred }) => !townInferred),
          'town',
        ) ?? placed.town,
      address: firstKnown(here, 'address'),
      phone: firstKnown(here, 'phone'),
      website: firstKnown(rows, 'website'),
      hours: withHours?.hours,
      hoursSupplied: withHours && { by: withHours.source, at: withHours.updatedAt },
      ...provenance(rows),
    },
  };
}

/** The first venue shares its producer's id, which the packs then need not store twice. */
export function draftVenues(rows: PlacedRow[], producer: Producer): Draft<Venue>[] {
  const first = rows.find(hasVenue);
  return groupVenues(rows).map((group) => ({
    ...draftVenue(group, producer),
    wanted: group.some((row) => row === first) ? producer.id : undefined,
  }));
}
