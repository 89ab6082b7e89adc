import type { Category } from '../../../domain/catalogue/kinds';
import type { Screens } from '../types';

export type SearchParams = {
  Search: { query?: string; category?: Category; regionId?: string } | undefined;
  Browse: undefined;
};

export const searchScreens: Screens<SearchParams> = {};
