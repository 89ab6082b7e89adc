import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { DEMO_PROJECT } from '../../domain/emulators';
import { startEmulators } from './emulators';
import { emulatorEnv, isListening, portsAt, TEST_OFFSET } from './ports';

/** A running emulator stops watching the rules once git has replaced their file. */
async function reloadRules() {
  const rules = readFileSync('firestore.rules', 'utf8');
  await (
    await initializeTestEnvironment({ projectId: DEMO_PROJECT, firestore: { rules } })
  ).cleanup();
}

/** Runs work against the test emulators, starting them unless they are already up. */
export async function withTestEmulators<Result>(work: () => Promise<Result>): Promise<Result> {
  const started = (await isListening(portsAt(TEST_OFFSET).functions))
    ? undefined
    : await startEmulators(TEST_OFFSET);
  Object.assign(process.env, emulatorEnv(TEST_OFFSET));
  try {
    if (!started) await reloadRules();
    return await work();
  } finally {
    await started?.stop();
  }
}
