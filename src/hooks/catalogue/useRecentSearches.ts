import { withLatest } from '../../../domain/catalogue/search/history';
import { foldText } from '../../../domain/text';
import { useAccount } from '../../context/AccountContext';
import { recentSearches } from '../../storage/searchHistory';
import { userStore } from '../../storage/stores';
import { useStored } from '../common/useStored';

const NONE: string[] = [];

export function useRecentSearches() {
  const [queries, change] = useStored(userStore(useAccount().uid), recentSearches, NONE);
  return {
    queries,
    remember(query: string) {
      if (query.trim()) change((earlier) => withLatest(earlier, query.trim(), foldText));
    },
    forget: (query: string) => change((earlier) => earlier.filter((other) => other !== query)),
  };
}
