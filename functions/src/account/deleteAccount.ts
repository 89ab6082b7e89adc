import { Refusal } from '../../../domain/calls/refusal';
import { MINUTE } from '../../../domain/time';
import { deleteMatches } from '../shared/deleteMatches';
import type { Feature, SignInContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { rateLimits } from '../shared/rateLimit';
import { tryEach } from '../shared/tryEach';
import { profileRef, userRef } from '../shared/users';
import { deleteSignIn } from './signIns';

const FRESH_SIGN_IN = 5 * MINUTE;
const INTERRUPTED_AFTER = 10 * MINUTE;

/** Deletions under way. An entry goes last, so the sweep can finish an interrupted one. */
export const deletions = db.collection('deletions');

async function erase(uid: string, now: number, features: Feature[]): Promise<void> {
  await deleteSignIn(uid);
  for (const feature of features) await feature.eraseUser?.(uid, now);
  await Promise.all([
    db.recursiveDelete(userRef(uid)),
    deleteMatches(db.collection('codes').where('targetId', '==', uid)),
    deleteMatches(rateLimits.where('uid', '==', uid)),
  ]);
  await deletions.doc(uid).delete();
}

export async function deleteAccount(
  _input: object,
  { uid, now, signedInAt, features }: SignInContext,
): Promise<void> {
  if (!(now - signedInAt < FRESH_SIGN_IN)) throw new Refusal('account.errors.signInAgain');
  // Rules and calls need the user document, so access ends with this one write.
  await db
    .batch()
    .set(deletions.doc(uid), { startedAt: now })
    .delete(userRef(uid))
    .delete(profileRef(uid))
    .commit();
  await erase(uid, now, features);
}

export async function finishInterruptedDeletions(now: number, features: Feature[]): Promise<void> {
  const { docs } = await deletions
    .where('startedAt', '<', now - INTERRUPTED_AFTER)
    .limit(50)
    .get();
  await tryEach(docs, ({ id }) => erase(id, now, features));
}
