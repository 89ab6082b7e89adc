import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator now and then never tells a listener of a write made just as it subscribes.
  retries: process.env.CI ? 1 : 0,
  // Generous, as a busy machine is no fault. Speed is measured by `npm run bench`.
  timeout: process.env.AUDIT ? 900_000 : 240_000,
  expect: { timeout: 25_000 },
  reporter: [['list'], ['json', { outputFile: '.cache/results/e2e.json' }]],
  use: { actionTimeout: 25_000, screenshot: 'only-on-failure', launchOptions: launchOptions() },
});
