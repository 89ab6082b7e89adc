import { useEffect, useMemo } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { withLatest } from '../../../domain/catalogue/search/history';
import type { Summary } from '../../../domain/catalogue/tables';
import { useCatalogue } from '../../context/CatalogueContext';
import { storedRecentlyViewed } from '../../storage/searchHistory';
import { useOwnStored } from '../common/useOwnStored';

const NONE: never[] = [];
const useViewed = () => useOwnStored(storedRecentlyViewed, NONE);

/** The latest first, without those that have since left the catalogue. */
export function useRecentlyViewed(): Summary[] {
  const { tables } = useCatalogue();
  const [viewed] = useViewed();
  return useMemo(
    () =>
      viewed
        .flatMap(({ type, id }) => tables?.summary(type, id) ?? [])
        .filter(({ retired }) => !retired),
    [tables, viewed],
  );
}

/** Pass the id once the record is known to exist. */
export function useMarkViewed(type: RecordType, id: string | undefined) {
  const [, change] = useViewed();
  useEffect(() => {
    if (id) change((viewed) => withLatest(viewed, { type, id }, (item) => item.type + item.id));
  }, [change, type, id]);
}
