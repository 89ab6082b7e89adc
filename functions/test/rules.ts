import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // Every expected denial would be logged otherwise.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: process.env.GCLOUD_PROJECT,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => environment.cleanup());

/** A phone's view of the test file's database, under the real rules. No uid: signed out. */
export function clientOf(uid?: string): Firestore {
  const context = uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext();
  return context.firestore() as unknown as Firestore;
}
