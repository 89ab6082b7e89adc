// The preview shows the browser's own notifications.
import type { PushMessage } from './push';

let tapListener: ((id: string) => void) | undefined;
const shown = new Map<string, Notification>();

export async function askToNotify(): Promise<boolean> {
  return (await Notification.requestPermission()) === 'granted';
}

export async function showNotification({ id, title, body }: PushMessage): Promise<void> {
  if (Notification.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => tapListener?.(id);
  shown.set(id, notification);
}

export function watchNotificationTaps(listener: (id: string) => void): () => void {
  tapListener = listener;
  return () => {
    tapListener = undefined;
  };
}

export async function clearNotification(id?: string): Promise<void> {
  for (const key of id ? [id] : [...shown.keys()]) {
    shown.get(key)?.close();
    shown.delete(key);
  }
}
