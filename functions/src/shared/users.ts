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

export async function readDisplayName(uid: string): Promise<string> {
  const name: unknown = (await profileRef(uid).get()).get('displayName');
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
