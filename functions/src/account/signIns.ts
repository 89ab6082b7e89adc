import { FirebaseAuthError } from 'firebase-admin/auth';
import { DAY } from '../../../domain/time';
import { auth, db } from '../shared/firebase';
import { userRef } from '../shared/users';

const ABANDONED_AFTER = 7 * DAY;
const SIGN_INS_A_SWEEP = 200;

function falseIfMissing(error: unknown): false {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return false;
  throw error;
}

/** An ID token outlives its sign-in by up to an hour, so holding one proves less than this. */
export const signInExists = (uid: string) => auth.getUser(uid).then(() => true, falseIfMissing);

export async function deleteSignIn(uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(falseIfMissing);
}

/** Removes sign-ins that never passed the age check, a page of them each sweep. */
export async function sweepAbandonedSignIns(now: number): Promise<void> {
  const cursor = db.doc('sweeps/signIns');
  const after = (await cursor.get()).get('pageToken') as string | undefined;
  const { users, pageToken } = await auth.listUsers(SIGN_INS_A_SWEEP, after);
  const idle = users.filter(({ metadata }) => {
    const lastSeen = metadata.lastRefreshTime || metadata.lastSignInTime || metadata.creationTime;
    return Date.parse(lastSeen) < now - ABANDONED_AFTER;
  });
  const accounts = idle.length > 0 ? await db.getAll(...idle.map(({ uid }) => userRef(uid))) : [];
  for (const account of accounts) if (!account.exists) await deleteSignIn(account.id);
  await cursor.set({ pageToken: users.length === SIGN_INS_A_SWEEP ? pageToken : undefined });
}
