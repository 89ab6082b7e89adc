import type { Category } from '../../../domain/catalogue/kinds';
import { BrowseScreen } from '../../screens/catalogue/BrowseScreen';
import { SearchScreen } from '../../screens/catalogue/SearchScreen';
import type { Screens } from '../types';

export type SearchParams = {
  Search: { query?: string; category?: Category; regionId?: string } | undefined;
  Browse: { regionId: string } | undefined;
};

export const searchScreens: Screens<SearchParams> = { Search: SearchScreen, Browse: BrowseScreen };
