import { useMemo } from 'react';
import type { CatalogueTables, Summary } from '../../../domain/catalogue/tables';
import { useResults, useSearch } from '../catalogue/useSearch';

const MAX_MATCHES = 40;

/** The regions that match the text. With none: the one last picked, then the featured ones. */
export function useRegionChoices(tables: CatalogueTables, typed: string, lastId?: string) {
  const search = useSearch();
  const { query, results } = useResults(typed);
  return useMemo((): Summary[] => {
    if (query) return results?.region.top(MAX_MATCHES) ?? [];
    const last = lastId && tables.summary('region', lastId);
    const featured = search?.featuredRegions().map(({ region }) => region) ?? [];
    return last ? [last, ...featured.filter(({ id }) => id !== lastId)] : featured;
  }, [lastId, query, results, search, tables]);
}
