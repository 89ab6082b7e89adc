import { z } from 'zod';
import { RECORD_TYPES } from '../../domain/catalogue/kinds';
import { storedValue } from './storedValue';

export const storedRecentSearches = storedValue('recentSearches', 1, z.array(z.string()));

export const storedRecentlyViewed = storedValue(
  'recentlyViewed',
  1,
  z.array(z.object({ type: z.enum(RECORD_TYPES), id: z.string() })),
);
