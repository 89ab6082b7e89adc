import { useMemo } from 'react';
import type { CatalogueTables, Summary } from '../../../domain/catalogue/tables';
import type { Choices } from '../../../domain/near_me/choices';
import { findNearby, statusReader } from '../../../domain/near_me/findNearby';
import { distanceKm } from '../../../domain/near_me/geo';
import { isMarked, marksOf } from '../../../domain/near_me/marks';
import { summaryOfPlace } from '../../../domain/near_me/openPlaces';
import type { Place } from '../../../domain/near_me/placeStrips';
import type { StatusText } from '../../i18n/hoursText';
import { useSaves } from '../tasting/useSaves';
import { useDistanceText } from './useDistanceText';
import { useHoursText } from './useHoursText';
import type { Origin } from './useOrigin';

/** What a row or a card says of a place. */
export interface Listing {
  venue: Summary;
  distance: string;
  /** The distance is to a town's centre, which may be far from the door. */
  unplaced: boolean;
  status: StatusText;
  saved: boolean;
  visited: boolean;
}

export type Describe = (place: Place) => Listing;

/** The one result that list and map share. Only the places on screen are described. */
export function useNearby(tables: CatalogueTables, origin: Origin, choices: Choices, now: number) {
  const { centre, fix } = origin;
  const { km, filters } = choices;
  const { saves } = useSaves();
  const hoursText = useHoursText();
  const distanceText = useDistanceText();

  const marks = useMemo(
    () => ({ saved: marksOf(tables, saves, 'liked'), visited: marksOf(tables, saves, 'visited') }),
    [saves, tables],
  );
  const nearby = useMemo(
    () => findNearby(tables, { centre, from: fix, km, filters, now, ...marks }),
    [centre, filters, fix, km, marks, now, tables],
  );
  const describe = useMemo((): Describe => {
    const statusOf = statusReader(now, filters.open);
    return (place) => {
      const status = statusOf(place);
      const freeText = status.kind === 'unknown' && place.hours?.remark;
      const approximate = fix?.approximate || place.approximate;
      return {
        venue: summaryOfPlace(tables, place),
        distance: distanceText.distance(distanceKm(fix ?? centre, place), approximate),
        unplaced: !!place.approximate,
        status: freeText ? { tone: 'muted', label: freeText } : hoursText.status(status),
        saved: isMarked(marks.saved, place),
        visited: isMarked(marks.visited, place),
      };
    };
  }, [centre, distanceText, filters.open, fix, hoursText, marks, now, tables]);

  return { nearby, describe };
}
