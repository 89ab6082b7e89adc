import { type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { linkTargetOf, type InboxEntry } from '../../../domain/friends/inbox';
import { useFriends } from '../../context/FriendsContext';
import { describeEntry } from '../../i18n/inboxText';
import { pushFor } from '../../navigation/linkRoutes';
import type { MemberParams } from '../../navigation/types';
import { reportError } from '../../platform/crashReports';
import {
  clearNotification,
  showNotification,
  watchNotificationTaps,
} from '../../platform/notifications';
import { push } from '../../platform/push';
import { markOpened } from './useInboxActions';

type Navigation = NavigationContainerRef<MemberParams>;

/** Announces what arrives in the inbox, and opens it on a tap. `navigation` comes once it is ready. */
export function useInboxNotifications(navigation: Navigation | undefined): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      push.onMessage((message) =>
        showNotification(message, t('friends.inbox.title')).catch(reportError),
      ),
    [t],
  );
  // They name people, so they go with the account.
  useEffect(() => () => void clearNotification().catch(reportError), []);

  useArrivals(navigation);
  useTaps(navigation);
}

/** With no push vendor, the running app is the sender. */
function useArrivals(navigation: Navigation | undefined): void {
  const { t } = useTranslation();
  const unopened = useFriends().unopened.value;
  const known = useRef<InboxEntry[]>(undefined);

  const announce = useEffectEvent((entry: InboxEntry) => {
    const isOnShow =
      entry.target.kind === 'request' && navigation?.getCurrentRoute()?.name === 'MyCode';
    if (!isOnShow || AppState.currentState !== 'active')
      push.emit({ id: entry.id, ...describeEntry(entry, t) });
  });

  useEffect(() => {
    if (!unopened) return;
    const before = known.current ?? unopened;
    known.current = unopened;
    for (const entry of unopened) {
      if (!before.some(({ id, at }) => id === entry.id && at === entry.at)) announce(entry);
    }
    for (const { id } of before) {
      if (!unopened.some((entry) => entry.id === id)) clearNotification(id).catch(reportError);
    }
  }, [unopened]);
}

function useTaps(navigation: Navigation | undefined): void {
  const { unopened } = useFriends();
  const [tappedId, setTappedId] = useState<string>();
  useEffect(() => watchNotificationTaps(setTappedId), []);

  useEffect(() => {
    if (!tappedId || !navigation || unopened.status === 'loading') return;
    setTappedId(undefined);
    const entry = unopened.value?.find(({ id }) => id === tappedId);
    const target = entry && linkTargetOf(entry);
    if (!target) {
      navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
      return;
    }
    navigation.dispatch(pushFor(target));
    markOpened(entry);
  }, [navigation, tappedId, unopened]);
}
