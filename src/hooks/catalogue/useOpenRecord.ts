import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { MemberParams } from '../../navigation/types';

const PAGES: Record<RecordType, keyof MemberParams> = {
  producer: 'Producer',
  drink: 'Drink',
  venue: 'Venue',
  region: 'Region',
};

/** Pushes the page, so that Back from a subregion returns to its region. */
export function useOpenRecord() {
  const navigation = useNavigation();
  return useCallback(
    ({ type, id }: { type: RecordType; id: string }) =>
      navigation.dispatch(StackActions.push(PAGES[type], { id })),
    [navigation],
  );
}
