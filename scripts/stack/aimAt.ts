import { DEV_OFFSET, emulatorEnv, isListening, portsAt } from './ports';

/** Points the Admin SDK at a named project, or else the emulators. Call it before importing the SDK. */
export async function aimAt(project: string | undefined): Promise<void> {
  if (project && !project.startsWith('demo-')) {
    delete process.env.FIRESTORE_EMULATOR_HOST;
    delete process.env.FIREBASE_AUTH_EMULATOR_HOST;
    process.env.GCLOUD_PROJECT = project;
    return;
  }
  if (!process.env.FIRESTORE_EMULATOR_HOST && !(await isListening(portsAt(DEV_OFFSET).firestore)))
    throw new Error('The emulator is not running. Start it with npm run dev, or name a --project.');
  for (const [name, value] of Object.entries(emulatorEnv(DEV_OFFSET))) process.env[name] ??= value;
}
