import { doc, runTransaction, updateDoc } from 'firebase/firestore';
import type { Account } from '../../domain/account/account';
import type { Settings } from '../../domain/account/settings';
import { rethrowTranslated } from './errors';
import { db } from './firebase';
import { watchDocument } from './watch';

const profileOf = (uid: string) => doc(db, 'profiles', uid);
const settingsOf = (uid: string) => doc(db, 'users', uid, 'settings', 'app');

export const watchAccount = (uid: string) => watchDocument<Account>(doc(db, 'users', uid));
export const watchProfile = (uid: string) => watchDocument<{ displayName: string }>(profileOf(uid));
export const watchSettings = (uid: string) => watchDocument<Settings>(settingsOf(uid));

/** Offline, this waits for the connection. */
export const saveSettings = (uid: string, changes: Partial<Settings>) =>
  updateDoc(settingsOf(uid), changes).catch(rethrowTranslated);

/** A transaction, because it fails offline where a plain write would hang. */
export async function saveDisplayName(uid: string, displayName: string): Promise<void> {
  await runTransaction(
    db,
    async (transaction) => void transaction.update(profileOf(uid), { displayName }),
    { maxAttempts: 1 },
  ).catch(rethrowTranslated);
}
