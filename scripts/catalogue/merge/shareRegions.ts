import type { NonEmpty } from '../collections';
import { townKey } from '../places/gazetteer';
import { kmBetween } from '../places/positionIndex';
import { liesWithin } from '../regions/regionTree';
import type { PlacedRow } from '../rows';
import { SAME_REGION_KM, SAME_TOWN_KM } from './evidence';

const statesItsRegion = (row: PlacedRow) => [row, ...row.drinks].some(({ region }) => region);

/** Among one producer's rows, a region that one states beats a region worked out nearby. */
export function shareRegions(rows: NonEmpty<PlacedRow>): NonEmpty<PlacedRow> {
  const stated = rows.find((row) => row.home.level === 'area' && statesItsRegion(row))?.home;
  const centre = stated?.centre;
  if (!centre) return rows;

  return rows.map((row) => {
    const { home, position, town = '' } = row;
    if (!position || statesItsRegion(row) || liesWithin(home, stated)) return row;
    const km = kmBetween(position, centre);
    const adopts =
      home.level === 'area'
        ? km <= SAME_TOWN_KM && townKey(home.names[0]!) !== townKey(town)
        : km <= SAME_REGION_KM / 2;
    return adopts ? { ...row, home: stated } : row;
  }) as NonEmpty<PlacedRow>;
}
