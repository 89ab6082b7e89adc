import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

export function findOnPath(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);
}

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status === 0) return;
  throw new Error(
    'The Firestore emulator needs Java 17 or newer. Install it, then run this again:\n' +
      '  Debian, Ubuntu:  sudo apt-get install default-jre-headless\n' +
      '  macOS:           brew install --cask temurin',
  );
}

export function findBrowser(): string {
  const found = [
    process.env.CHROMIUM_PATH,
    ...['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    chromium.executablePath(),
  ].find((candidate) => candidate && existsSync(candidate));
  if (found) return found;
  throw new Error(
    'This needs Chromium or Chrome. Install one, or set CHROMIUM_PATH, then run it again:\n' +
      '  Debian:     sudo apt-get install chromium\n' +
      '  Elsewhere:  npx playwright install chromium',
  );
}

export async function runProgram(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const endWithUs = () => child.kill();
  process.on('exit', endWithUs);
  const [status] = await once(child, 'exit').finally(() => process.off('exit', endWithUs));
  if (status !== 0) throw new Error(`${[command, ...args].join(' ')} failed.`);
}

/** Runs a script's work, and ends with its message in place of a stack trace if it fails. */
export function main(work: () => Promise<void>): void {
  work().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(`\n${error instanceof Error ? error.message : String(error)}`);
      process.exit(1);
    },
  );
}
