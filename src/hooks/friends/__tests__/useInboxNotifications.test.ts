import notifee, { EventType } from '@notifee/react-native';
import { StackActions } from '@react-navigation/native';
import { act, renderHookAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { InboxEntry } from '../../../../domain/friends/inbox';
import '../../../i18n';
import { startNotifications } from '../../../platform/notifications';
import { push } from '../../../platform/push';
import { markOpened } from '../useInboxActions';
import { useInboxNotifications } from '../useInboxNotifications';

let mockInbox: { status: string; value?: InboxEntry[] };
jest.mock('../../../context/FriendsContext', () => ({
  useFriends: () => ({ unopened: mockInbox }),
}));
jest.mock('../useInboxActions', () => ({ markOpened: jest.fn() }));

const from = { id: 'ana', name: 'Ana' };
const request: InboxEntry = {
  id: 'request_ana',
  from,
  target: { kind: 'request', id: 'ana' },
  title: '',
  opened: false,
  at: 1,
};
const invite: InboxEntry = {
  ...request,
  id: 'ana_room_AB12CD',
  target: { kind: 'room', id: 'AB12CD' },
  title: 'Grapes',
};

const navigation = { dispatch: jest.fn(), navigate: jest.fn(), getCurrentRoute: jest.fn() };
const shown = () =>
  jest.mocked(notifee.displayNotification).mock.calls.map(([{ title, body }]) => [title, body]);
const tap = (id: string, listen: typeof notifee.onBackgroundEvent = notifee.onForegroundEvent) =>
  act(async () =>
    jest
      .mocked(listen)
      .mock.lastCall![0]({ type: EventType.PRESS, detail: { notification: { id } } }),
  );

async function start(entries?: InboxEntry[]) {
  mockInbox = { status: entries ? 'ready' : 'loading', value: entries };
  const hook = await renderHookAsync(() => useInboxNotifications(navigation as never));
  return {
    stop: hook.unmountAsync,
    hold(value: InboxEntry[]) {
      mockInbox = { status: 'ready', value };
      return hook.rerenderAsync({});
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  startNotifications();
});

it('announces only what is new, and takes back what is withdrawn or signed out of', async () => {
  const inbox = await start([request]);
  await inbox.hold([request, invite]);
  await inbox.hold([invite]);
  expect(shown()).toEqual([['Grapes', 'Ana invited you to a quiz room']]);
  expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual([[request.id]]);
  await inbox.stop();
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled();
});

it('opens the item on a tap, and the inbox for what must be answered', async () => {
  await start([request, invite]);
  await tap(invite.id);
  expect(navigation.dispatch.mock.calls).toEqual([
    [StackActions.push('JoinRoom', { code: 'AB12CD' })],
  ]);
  expect(markOpened).toHaveBeenCalledWith(invite);
  await tap(request.id, notifee.onBackgroundEvent);
  expect(navigation.navigate).toHaveBeenCalledWith(
    'Tabs',
    expect.objectContaining({ screen: 'Friends' }),
    { pop: true },
  );
});

it.each(['ios', 'android'] as const)(
  'holds the tap that starts the app until the inbox is there, on %s',
  async (os) => {
    Platform.OS = os;
    if (os === 'ios') await tap(invite.id);
    else
      jest
        .mocked(notifee.getInitialNotification)
        .mockResolvedValueOnce({ notification: { id: invite.id } } as never);
    const inbox = await start();
    expect(navigation.dispatch).not.toHaveBeenCalled();
    await inbox.hold([invite]);
    await inbox.hold([invite, request]);
    expect(navigation.dispatch).toHaveBeenCalledTimes(1);
  },
);

it('shows a local push message as plain text on Android, which would read it as HTML', async () => {
  await start([]);
  Platform.OS = 'android';
  await act(async () => push.emit({ id: 'test', title: '<b>Ana</b>', body: 'Oak & Anvil' }));
  expect(shown().flat().join()).not.toMatch(/<|& /);
  expect(shown()).toHaveLength(1);
  expect([await push.requestPermission(), await push.getToken()]).toEqual([
    true,
    'local-push-token',
  ]);
});
