import Bugsnag from '@bugsnag/react-native';
import { config } from './config';

/** AppDelegate and MainApplication start Bugsnag's native half, given the same key. */
export function startCrashReports(): void {
  if (!config.bugsnagKey || Bugsnag.isStarted()) return;
  // Logged text and request addresses can hold tokens, codes or what someone wrote.
  Bugsnag.start({ onBreadcrumb: ({ type }) => type !== 'log' && type !== 'request' });
}

export function reportError(error: unknown): void {
  // eslint-disable-next-line no-console -- A developer needs no Bugsnag key to see the error.
  if (__DEV__) console.warn(error);
  if (!Bugsnag.isStarted()) return;
  Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
}
