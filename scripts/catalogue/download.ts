import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { MINUTE } from '../../domain/time';
import { readJson, replaceFile } from './files';
import type { PinnedFile } from './pinnedSources';
import type { Progress } from './rows';

const AT_ONCE = 6;
const TIMEOUT_MS = 10 * MINUTE;

async function downloadFile(url: string, path: string): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  replaceFile(path, Buffer.from(await response.arrayBuffer()));
}

/** Downloads those of `files` that `folder` does not yet hold from the same address. */
export async function downloadFiles(
  host: string,
  files: PinnedFile[],
  folder: string,
  progress: Progress,
): Promise<void> {
  const logFile = join(folder, 'fetched.json');
  const fetched = existsSync(logFile) ? readJson(logFile, z.record(z.string(), z.string())) : {};
  const wanted = files.filter(
    ({ name, address }) => fetched[name] !== address || !existsSync(join(folder, name)),
  );

  const queue = wanted.entries();
  const failures: string[] = [];
  async function work() {
    for (const [index, { name, address }] of queue) {
      progress(`Downloading ${name} (${index + 1} of ${wanted.length})`);
      try {
        await downloadFile(`${host}/${address}`, join(folder, name));
        fetched[name] = address;
        replaceFile(logFile, JSON.stringify(fetched, null, 2));
      } catch (error) {
        const { cause, message } = error as Error & { cause?: Error };
        failures.push(`  ${name}: ${cause?.message || message}`);
      }
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));

  if (failures.length > 0) {
    throw new Error(
      `Could not download from ${host}:\n${failures.sort().join('\n')}\n` +
        'Run fetch again to get only what is missing.',
    );
  }
}
