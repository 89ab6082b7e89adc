import type { Account } from '../../domain/account/account';
import { DAY } from '../../domain/time';
import { giveSeat } from '../../functions/src/curation/team';
import { dispatch } from '../../functions/src/shared/dispatch';
import { auth, db } from '../../functions/src/shared/firebase';
import { userRef } from '../../functions/src/shared/users';

export const DEMO_PASSWORD = 'demo-password';

/** In the starter catalogue, with drinks and a venue. */
const DEMO_PRODUCER = "Stag's Leap Wine Cellars";

const GRANTS: Record<string, Partial<Account>> = {
  free: {},
  subscriber: { isSubscriber: true, subPlan: 'yearly', premiumUntil: Date.now() + 365 * DAY },
  producer: {},
  moderator: { roles: ['moderator'] },
};

async function seatAtDemoProducer(uid: string): Promise<void> {
  const [producer] = (await db.collection('producers').where('name', '==', DEMO_PRODUCER).get())
    .docs;
  if (!producer) throw new Error(`The catalogue has no ${DEMO_PRODUCER} for the demo producer.`);
  await db.runTransaction(async (transaction) =>
    giveSeat(transaction, uid, { producerId: producer.id, isOwner: true, since: Date.now() }),
  );
}

async function ensureSignIn(role: string): Promise<string> {
  const email = `${role}@example.com`;
  if ((await auth.getUsers([{ email }])).users.length > 0) return email;
  const { uid } = await auth.createUser({ email, password: DEMO_PASSWORD });
  const input = { displayName: `Demo ${role}`, birthDate: '1990-01-01', country: 'GB' };
  await dispatch({ name: 'createAccount', input }, { uid, signedInAt: Date.now() }, Date.now());
  await userRef(uid).set({ ...GRANTS[role] }, { merge: true });
  if (role === 'producer') await seatAtDemoProducer(uid);
  return email;
}

/** Returns their e-mail addresses. Their password is public, so they exist only on the emulators. */
export function seedDemoSignIns(): Promise<string[]> {
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST || !process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('Demo sign-ins are only for the emulators.');
  return Promise.all(Object.keys(GRANTS).map(ensureSignIn));
}
