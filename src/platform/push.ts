import { askToNotify } from './notifications';

export interface PushMessage {
  /** The inbox entry that a tap opens. */
  id: string;
  title: string;
  body: string;
}

export interface Push {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface LocalPush extends Push {
  emit(message: PushMessage): void;
}

/** Has no vendor behind it: its messages are the ones that the running app or a test emits. */
function createLocalPush(): LocalPush {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    requestPermission: askToNotify,
    getToken: async () => 'local-push-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (message) => listeners.forEach((listener) => listener(message)),
  };
}

export const push = createLocalPush();
