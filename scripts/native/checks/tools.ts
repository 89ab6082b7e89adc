import { execFile } from 'node:child_process';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = '.cache/native';

const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** A tool's standard output. What it printed is shown only if it fails. */
export function outputOf(command: string, args: string[]): Promise<string> {
  const options = { env: { ...process.env, ...QUIET }, maxBuffer: Infinity };
  return new Promise((resolve, reject) => {
    execFile(command, args, options, (error, output) =>
      error ? reject(new Error(`${error.message}\n${output}`)) : resolve(output),
    );
  });
}

export function refuseAny(problem: string, names: string[]): void {
  if (names.length > 0) throw new Error([`${problem}:`, ...names].join('\n  '));
}
