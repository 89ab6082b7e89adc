import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { isListening, LOOPBACK, portsAt, requireFreePort } from './ports';
import { runProgram } from './programs';

const vite = (command: string, offset: number, folder: string, ...args: string[]) =>
  runProgram('vite', [command, 'web', '--outDir', path.resolve(folder), ...args], {
    PORT_OFFSET: String(offset),
  });

export const buildPreview = (offset: number, folder: string) => vite('build', offset, folder);

/** Serves a built preview, and rebuilds it as the code changes. Resolves to its address. */
export async function servePreview(offset: number, folder: string): Promise<string> {
  const port = portsAt(offset).preview;
  await requireFreePort(port);
  async function untilListening() {
    while (!(await isListening(port))) await pause(100);
  }
  await Promise.race([
    vite('preview', offset, folder, '--port', String(port)),
    vite('build', offset, folder, '--watch', '--emptyOutDir', 'false'),
    untilListening(),
  ]);
  return `http://${LOOPBACK}:${port}`;
}
