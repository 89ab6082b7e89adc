import { startEmulators } from './emulators';
import { emulatorEnv, isListening, portsAt, TEST_OFFSET } from './ports';

/** Runs work against the test emulators, starting them unless they are already up. */
export async function withTestEmulators<Result>(work: () => Promise<Result>): Promise<Result> {
  const started = (await isListening(portsAt(TEST_OFFSET).functions))
    ? undefined
    : await startEmulators(TEST_OFFSET);
  Object.assign(process.env, emulatorEnv(TEST_OFFSET));
  try {
    return await work();
  } finally {
    await started?.stop();
  }
}
