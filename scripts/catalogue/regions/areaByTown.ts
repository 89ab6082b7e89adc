import { groupBy, sole, unique } from '../collections';
import { nearestTowns, townKey } from '../places/gazetteer';
import { kmBetween } from '../places/positionIndex';
import type { CleanRow } from '../rows';
import { CATEGORY_OF_KIND } from '../../../domain/catalogue/kinds';
import { isFromStarter, liesWithin, smallestAround, type RegionNode } from './regionTree';

/** Further than this from any town, a position may well lie in another municipality. */
const OWN_TOWN_KM = 6;
/** An appellation of so few municipalities takes in only a corner of most of them. */
const FEW_TOWNS = 8;

interface Listing {
  area: RegionNode;
  towns: string[];
  /** The starter lists only towns that lie in the region; a register, any that it touches. */
  certain: boolean;
}

/** Tells a listed town from a namesake elsewhere in the country. */
const reachKm = ({ towns, certain }: Listing) => (certain ? 200 : 25 + 8 * Math.sqrt(towns.length));

/** The innermost of nested regions, or what overlapping ones have in common. */
function settle(listings: Listing[]): RegionNode | undefined {
  const areas = unique(listings.map(({ area }) => area));
  const innermost = areas.filter(
    (outer) => !areas.some((area) => area !== outer && liesWithin(area, outer)),
  );
  const found = smallestAround(innermost);
  return found?.level === 'area' ? found : undefined;
}

function choose(listings: Listing[], town: string): RegionNode | undefined {
  const namedAfterIt = listings.filter(({ area }) =>
    area.names.some((name) => townKey(name) === town),
  );
  const wide = listings.filter(({ towns }) => towns.length > FEW_TOWNS);
  return (
    settle([...listings.filter(({ certain }) => certain), ...namedAfterIt]) ??
    settle(wide.filter(({ area }) => isFromStarter(area))) ??
    sole(wide)?.area
  );
}

/** Gives a search for the area whose list of towns holds a row's town. */
export function areaByTown(areas: RegionNode[]) {
  const all = areas.flatMap((area) =>
    area.rows.map(({ towns = [], source }): Listing => ({
      area,
      towns,
      certain: source === 'starter',
    })),
  );
  const listingsOf = groupBy(all, ({ area, towns }) =>
    towns.map((town) => `${area.country} ${area.category} ${townKey(town)}`),
  );
  const covered = new Set(
    all
      .filter(({ towns }) => towns.length > 0)
      .map(({ area }) => `${area.country} ${area.category}`),
  );

  return ({ country, kind, town, townInferred, position }: CleanRow): RegionNode | undefined => {
    const trade = `${country} ${CATEGORY_OF_KIND[kind]}`;
    if (!position || !covered.has(trade)) return undefined;
    const areaOf = (name = '') =>
      choose(
        (listingsOf.get(`${trade} ${townKey(name)}`) ?? []).filter(
          (listing) =>
            listing.area.centre && kmBetween(listing.area.centre, position) <= reachKm(listing),
        ),
        townKey(name),
      );
    return (
      (townInferred ? undefined : areaOf(town)) ??
      areaOf(nearestTowns(country, position, 1, OWN_TOWN_KM)[0]?.name)
    );
  };
}
