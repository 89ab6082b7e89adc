import type { LaunchOptions } from '@playwright/test';
import { findBrowser } from '../../scripts/stack/programs';

export const launchOptions = (...moreArgs: string[]): LaunchOptions => ({
  executablePath: findBrowser(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    // Nothing in a test may leave this machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ...moreArgs,
  ],
});
