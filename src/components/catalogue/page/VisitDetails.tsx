import { useMemo, type ReactNode } from 'react';
import type { CatalogueTables, Summary } from '../../../../domain/catalogue/tables';
import { venuePlace } from '../../../../domain/near_me/openPlaces';
import { VenueHours } from '../../near_me/VenueHours';
import { VenueMap } from '../../near_me/VenueMap';
import { VenueStatus } from '../../near_me/VenueStatus';

interface Props {
  tables: CatalogueTables;
  venue: Summary;
  /** Shown between the open or closed line and the hours. */
  children: ReactNode;
}

/** Status, hours and map come from the core packs, so they need no download. */
export function VisitDetails({ tables, venue, children }: Props) {
  const place = useMemo(() => venuePlace(tables, venue.id), [tables, venue.id]);
  if (!place || venue.retired) return children;
  return (
    <>
      <VenueStatus venue={place} />
      {children}
      <VenueHours venue={place} />
      <VenueMap venue={place} kind={venue.kind} />
    </>
  );
}
