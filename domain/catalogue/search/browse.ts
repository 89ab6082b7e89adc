import { once, recentValues } from '../../remember';
import type { Summary } from '../tables';
import { countDocs, firstDocs, inAny, passing } from './index/docSets';
import { KEY } from './index/layout';
import type { SearchIndex } from './index/openIndex';

const KEPT_LISTS = 16;

export interface RegionCount {
  region: Summary;
  /** In the region and in those below it. */
  producers: number;
}

/** The categories take turns, and within each the user's own country comes first. */
function inTurns(regions: RegionCount[], homeCountry: string): RegionCount[] {
  const isHome = ({ region }: RegionCount) => region.country === homeCountry;
  const queue = [...regions.filter(isHome), ...regions.filter((item) => !isHome(item))];
  const rounds: RegionCount[][] = [];
  const turns = new Map<string | undefined, number>();
  for (const item of queue.filter(({ producers }) => producers > 0)) {
    const turn = turns.get(item.region.categories[0]) ?? 0;
    turns.set(item.region.categories[0], turn + 1);
    (rounds[turn] ??= []).push(item);
  }
  return rounds.flat();
}

/** Lists of regions, those with the most producers first. */
export function createBrowser(index: SearchIndex) {
  const producers = once(() => inAny(index.everything, [index.current.producer()]));
  const known = recentValues<RegionCount[]>(KEPT_LISTS);

  function counted(region: Summary): RegionCount {
    const docs = index.withKeys([index.regionKeyOf(region.id)!])[0];
    return { region, producers: docs ? countDocs(producers(), docs) : 0 };
  }

  const listedUnder = (key: string, except?: string) =>
    known(key, () =>
      firstDocs(passing(index.everything, [index.directlyUnder(key), [index.current.region()]]))
        .map((doc) => index.summaryOf('region', doc))
        .filter(({ id }) => id !== except)
        .map(counted)
        .sort((a, b) => b.producers - a.producers || (a.region.name < b.region.name ? -1 : 1)),
    );

  return {
    countries: () => listedUnder(KEY.countries),
    featuredRegions: () => listedUnder(KEY.featured),
    regionsToExplore: (homeCountry: string) => inTurns(listedUnder(KEY.featured), homeCountry),
    subregionsOf(regionId: string): RegionCount[] {
      const key = index.regionKeyOf(regionId);
      return key ? listedUnder(key, regionId) : [];
    },
  };
}
