import { once, recentValues } from '../../remember';
import { RECORD_TYPES, type Category, type RecordType } from '../kinds';
import type { CatalogueTables } from '../tables';
import { createBrowser } from './browse';
import { countDocs, inAny, passing, setOfDocs, without, type Selection } from './index/docSets';
import { isRegionKey, KEY, regionOfKey } from './index/layout';
import { openIndex } from './index/openIndex';
import { withoutNearMe } from './language/nearMe';
import { createMatcher } from './query/findMatches';
import { hitsOf, type Hits } from './query/hits';
import { isAllUnderstood, type Match } from './query/match';
import { MAX_QUERY_LENGTH, readQuery, type Word } from './query/readQuery';

export interface Filters {
  category?: Category;
  /** The region and everything below it. */
  regionId?: string;
}

export interface Results extends Record<RecordType, Hits> {
  /** Nothing matched as typed, so whatever is listed comes from a correction. */
  onlyClose(): boolean;
  /** The query asks for what is around the user, which only Near me can tell. */
  wantsNearMe: boolean;
}

/** Regions show above the exact matches, so "catena" must not bring up Bianco Capena. */
const withWholeNamesCorrected = (matches: Match[]) =>
  matches.map((found, at) =>
    at === 0 ? found : { ...found, docs: passing(found.docs, found.ranking()[0] ?? []) },
  );

function createSearch(tables: CatalogueTables) {
  const index = openIndex(tables);
  const findMatches = createMatcher(index);
  const knownScope = recentValues<Selection>(1);

  function scopeOf({ category, regionId }: Filters): Selection {
    const regionKey = index.regionKeyOf(regionId);
    if (regionId && !regionKey) return inAny(index.everything, []);
    const keys = [regionKey, category && KEY.category(category)].flatMap((key) => key ?? []);
    return knownScope(keys.join(), () =>
      passing(
        index.everything,
        keys.map((key) => index.withKeys([key])),
      ),
    );
  }

  /** The regions that the query names come first, and a country before what lies in it. */
  function regionMatches(words: Word[], matches: Match[], { regionId }: Filters): Match[] {
    const within = index.regionKeyOf(regionId) ?? '';
    // Among other words, the town of Napa also stands for Napa Valley.
    const keysNamedBy = ({ keys, hintedKeys }: Word) =>
      keys.length > 0 || words.length === 1 ? keys : hintedKeys;
    const keys = isAllUnderstood(words) ? words.flatMap(keysNamedBy) : [];
    const docs = keys
      .filter((key) => isRegionKey(key) && key.startsWith(within))
      .map(regionOfKey)
      .map((region) =>
        typeof region === 'string' ? region : tables.summaryAt('region', region).id,
      )
      .flatMap((id) => index.docOf({ type: 'region', id }) ?? []);
    const { everything } = index;
    const named = inAny(
      everything,
      docs.length > 0 ? [setOfDocs(docs, everything.bits.length)] : [],
    );
    const first = words.length > 0 ? [KEY.countries, KEY.featured] : [KEY.featured, KEY.countries];
    const wider = first.map((key) => [index.withKeys([key])]);
    return [
      { docs: named, ranking: () => wider },
      ...matches.map((found) => ({
        docs: without(found.docs, named),
        ranking: () => found.ranking().concat(wider),
      })),
    ];
  }

  /** With no text, lists in name order all that the filters let through. */
  function find(typed: string, filters: Filters = {}): Results {
    const nearMe = withoutNearMe(typed.slice(0, MAX_QUERY_LENGTH));
    const text = nearMe ?? typed;
    const words = readQuery(index, text);
    const matches = words.length > 0 || !text.trim() ? findMatches(words, scopeOf(filters)) : [];
    const onlyClose = () =>
      matches.length > 1 &&
      RECORD_TYPES.every((type) => countDocs(matches[0]!.docs, index.current[type](), 1) === 0);
    const regions = once(() => {
      const shown = onlyClose() ? matches : withWholeNamesCorrected(matches);
      return hitsOf(index, 'region', regionMatches(words, shown, filters));
    });
    return {
      producer: hitsOf(index, 'producer', matches),
      drink: hitsOf(index, 'drink', matches),
      venue: hitsOf(index, 'venue', matches),
      region: { count: () => regions().count(), top: (limit) => regions().top(limit) },
      onlyClose,
      wantsNearMe: nearMe !== undefined,
    };
  }

  return { find, ...createBrowser(index) };
}

export type Search = ReturnType<typeof createSearch>;

const opened = new WeakMap<CatalogueTables, Search>();

/** The search of these tables, opened once however many screens ask. */
export function openSearch(tables: CatalogueTables): Search {
  if (!opened.has(tables)) opened.set(tables, createSearch(tables));
  return opened.get(tables)!;
}
