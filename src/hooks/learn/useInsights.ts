import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchHistory } from '../../api/learn';
import { call } from '../../api/call';
import { useFetched } from '../common/useFetched';
import { useOwn } from '../common/useOwn';

export const useHistory = () => useOwn(watchHistory);

/** Written afresh on coming back from a quiz, and not after each of its answers. */
export function useWrittenFeedback() {
  const focused = useIsFocused();
  return useFetched(useCallback(async () => (focused ? call('writeFeedback', {}) : []), [focused]));
}
