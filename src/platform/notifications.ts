import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { escapeHtml } from '../../domain/escapeHtml';
import { reportError } from './crashReports';
import type { PushMessage } from './push';

type TapListener = (id: string) => void;

let tapListener: TapListener | undefined;
let earlyTap: string | undefined;

function tapped(id: string | undefined): void {
  if (id && tapListener) tapListener(id);
  else earlyTap = id;
}

function onEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) tapped(detail.notification?.id);
}

/** Called at launch, because the tap that starts the app comes before any screen. */
export function startNotifications(): void {
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(async (event) => onEvent(event));
}

export async function askToNotify(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function showNotification(
  { id, title, body }: PushMessage,
  channelName: string,
): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'inbox',
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  // Android reads a notification's text as HTML.
  const asText = Platform.OS === 'android' ? escapeHtml : String;
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

/** Reports the id of each tapped notification, including the one that launched the app. */
export function watchNotificationTaps(listener: TapListener): () => void {
  tapListener = listener;
  const early = earlyTap;
  earlyTap = undefined;
  if (early) listener(early);
  else if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => tapped(initial?.notification.id), reportError);
  }
  return () => {
    tapListener = undefined;
  };
}

/** Without an id, clears them all. */
export function clearNotification(id?: string): Promise<void> {
  return id ? notifee.cancelDisplayedNotification(id) : notifee.cancelDisplayedNotifications();
}
