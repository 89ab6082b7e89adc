import { useDeferredValue, useMemo } from 'react';
import { openSearch, type Filters } from '../../../domain/catalogue/search/openSearch';
import { useCatalogue } from '../../context/CatalogueContext';

/** Undefined until the phone has the catalogue. */
export function useSearch() {
  const { tables } = useCatalogue();
  return tables && openSearch(tables);
}

/** Results follow the typing without holding it up; `query` is the text that they answer. */
export function useResults(text: string, { category, regionId }: Filters = {}) {
  const search = useSearch();
  const query = useDeferredValue(text).trim();
  const results = useMemo(
    () => search?.find(query, { category, regionId }),
    [search, query, category, regionId],
  );
  return { query, results };
}
