import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFriends } from '../../context/FriendsContext';
import { reportError } from '../../platform/crashReports';
import { push } from '../../platform/push';
import { storedAskedToNotify } from '../../storage/friends';
import { deviceStore } from '../../storage/stores';
import { useStored } from '../common/useStored';

/** Asks once, when the user is on this screen and has somebody to hear from. */
export function useAskToNotify(): void {
  const { friends, asked } = useFriends();
  const [done, setDone, loaded] = useStored(deviceStore, storedAskedToNotify, false);
  const due = useIsFocused() && loaded && !done && (asked.length > 0 || !!friends.value?.length);

  useEffect(() => {
    if (!due) return;
    setDone(() => true);
    push.requestPermission().catch(reportError);
  }, [due, setDone]);
}
