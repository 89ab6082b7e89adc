import { useMemo } from 'react';
import {
  FIRST_CHOICES,
  withoutPastVisit,
  type Choices,
  type Filters,
} from '../../../domain/near_me/choices';
import { clockOnPhone } from '../../../domain/near_me/localClock';
import { storedChoices } from '../../storage/nearMe';
import { useOwnStored } from '../common/useOwnStored';

/** The view, radius, filters and last region, remembered for each account. */
export function useChoices(now: number) {
  const [stored, store, loaded] = useOwnStored(storedChoices, FIRST_CHOICES);
  const today = clockOnPhone(now).today.number;
  return {
    loaded,
    today,
    choices: useMemo(() => withoutPastVisit(stored, today), [stored, today]),
    choose: (changes: Partial<Choices>) => store((before) => ({ ...before, ...changes })),
    filter: (changes: Partial<Filters>) =>
      store((before) => ({ ...before, filters: { ...before.filters, ...changes } })),
  };
}
