import type { Transaction } from 'firebase-admin/firestore';
import type { Account } from '../../../domain/account/account';
import { DEFAULT_SETTINGS, isAiOn, type AiToggle } from '../../../domain/account/settings';
import { Refusal } from '../../../domain/calls/refusal';
import { hasPremium } from '../../../domain/subscription/entitlement';
import type { CallContext } from './feature';
import { db } from './firebase';

export const userRef = (uid: string) => db.collection('users').doc(uid);
export const profileRef = (uid: string) => db.collection('profiles').doc(uid);
export const settingsRef = (uid: string) => userRef(uid).collection('settings').doc('app');

export async function readAccount(uid: string): Promise<Account | undefined> {
  return (await userRef(uid).get()).data() as Account | undefined;
}

/** A call can outlast its account. After this, a deletion waits, and finds what the transaction writes. */
export async function holdAccount(transaction: Transaction, uid: string): Promise<void> {
  if (!(await transaction.get(userRef(uid))).exists) throw new Refusal('common.errors.noAccount');
}

/** In a transaction, it also does the work of `holdAccount`. */
export async function readDisplayName(uid: string, transaction?: Transaction): Promise<string> {
  const profile = await (transaction?.get(profileRef(uid)) ?? profileRef(uid).get());
  const name: unknown = profile.get('displayName');
  if (typeof name !== 'string') throw new Refusal('common.errors.notFound');
  return name;
}

export function requirePremium({ account, now }: Pick<CallContext, 'account' | 'now'>): void {
  if (!hasPremium(account, now)) throw new Refusal('common.errors.needsSubscription');
}

export async function requireAiOn(toggle: AiToggle, { uid, account }: CallContext): Promise<void> {
  const settings = { ...DEFAULT_SETTINGS, ...(await settingsRef(uid).get()).data() };
  if (!isAiOn(toggle, account, settings)) throw new Refusal('common.errors.aiOff');
}
