import { withLatest } from '../../../domain/catalogue/search/history';
import { foldText } from '../../../domain/text';
import { storedRecentSearches } from '../../storage/searchHistory';
import { useOwnStored } from '../common/useOwnStored';

const NONE: string[] = [];

export function useRecentSearches() {
  const [queries, change] = useOwnStored(storedRecentSearches, NONE);
  return {
    queries,
    remember(query: string) {
      if (query.trim()) change((earlier) => withLatest(earlier, query.trim(), foldText));
    },
    forget: (query: string) => change((earlier) => earlier.filter((other) => other !== query)),
  };
}
