import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/calls/region';
import { config } from '../platform/config';
import { authStore } from '../storage/stores';

const app = initializeApp(config.firebase);

export const auth = initializeAuth(app, {
  persistence: getReactNativePersistence?.(authStore) ?? browserLocalPersistence,
});
export const db = initializeFirestore(app, {
  ignoreUndefinedProperties: true,
  ...(config.forceLongPolling && { experimentalForceLongPolling: true }),
});
export const functions = getFunctions(app, FUNCTIONS_REGION);

if (config.emulators) {
  const { host, authPort, firestorePort, functionsPort } = config.emulators;
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
}

/** On a phone Firestore does not notice the network returning, and can wait a minute to retry. */
export async function reconnect(): Promise<void> {
  await disableNetwork(db);
  await enableNetwork(db);
}
