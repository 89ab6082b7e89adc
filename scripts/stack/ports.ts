import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { FUNCTIONS_REGION } from '../../domain/calls/region';
import { DEMO_PROJECT, emulatorPorts } from '../../domain/emulators';

if (existsSync('.env')) process.loadEnvFile('.env');

export const LOOPBACK = '127.0.0.1';

/** `PORT_OFFSET` moves every port, so that two checkouts can run side by side. */
export const DEV_OFFSET = Number(process.env.PORT_OFFSET || 0);
/** Tests have emulators of their own, and never touch development data. */
export const TEST_OFFSET = DEV_OFFSET + 10_000;

export const portsAt = (offset: number) => ({
  ...emulatorPorts(offset),
  preview: 5173 + offset,
  hub: 4402 + offset,
  logging: 4503 + offset,
  firestoreSocket: 9150 + offset,
  eventarc: 9296 + offset,
  tasks: 9497 + offset,
});

/** The variables that point the Admin SDK at the emulators. */
export function emulatorEnv(offset: number) {
  const ports = portsAt(offset);
  return {
    GCLOUD_PROJECT: DEMO_PROJECT,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export const functionUrl = (offset: number, name: string) =>
  `http://${LOOPBACK}:${portsAt(offset).functions}/${DEMO_PROJECT}/${FUNCTIONS_REGION}/${name}`;

export function isListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK, () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });
}

export async function requireFreePort(port: number): Promise<void> {
  if (await isListening(port))
    throw new Error(`Port ${port} is in use. Stop what holds it, or set PORT_OFFSET=20.`);
}
