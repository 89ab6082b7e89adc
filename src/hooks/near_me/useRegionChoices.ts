import { useDeferredValue, useMemo } from 'react';
import { openSearch } from '../../../domain/catalogue/search/openSearch';
import type { CatalogueTables, Summary } from '../../../domain/catalogue/tables';

const MAX_MATCHES = 40;

/** The regions that match the text. With none: the one last picked, then the featured ones. */
export function useRegionChoices(
  tables: CatalogueTables,
  typed: string,
  lastId?: string,
): Summary[] {
  const text = useDeferredValue(typed);
  return useMemo(() => {
    const search = openSearch(tables);
    if (text.trim()) return search.find(text).region.top(MAX_MATCHES);
    const last = lastId && tables.summary('region', lastId);
    const featured = search.featuredRegions().map(({ region }) => region);
    return last ? [last, ...featured.filter(({ id }) => id !== lastId)] : featured;
  }, [lastId, tables, text]);
}
