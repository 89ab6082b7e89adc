import { newAccount, type Account } from '../../../domain/account/account';
import { checkAge } from '../../../domain/account/drinkingAge';
import { DEFAULT_SETTINGS } from '../../../domain/account/settings';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { utcDate } from '../../../domain/time';
import { issueCode } from '../shared/codes';
import type { SignInContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { profileRef, settingsRef, userRef } from '../shared/users';
import { deletions } from './deleteAccount';
import { deleteSignIn, signInExists } from './signIns';

/** The only creator of `users/{uid}`, so nobody gets past the rules without this age check. */
export async function createAccount(
  input: CheckedInput<'createAccount'>,
  { uid, now, account }: SignInContext,
): Promise<Account> {
  if (account) return account;
  if (!(await signInExists(uid))) throw new Refusal('common.errors.signedOut');

  const verdict = checkAge(input, utcDate(now));
  if (verdict !== 'allowed') {
    if (verdict !== 'impossibleDate') await deleteSignIn(uid);
    throw new Refusal(`account.errors.${verdict}`);
  }

  return db.runTransaction(async (transaction) => {
    const [existing, deletion] = await transaction.getAll(userRef(uid), deletions.doc(uid));
    if (deletion?.exists) throw new Refusal('common.errors.signedOut');
    if (existing?.exists) return existing.data() as Account;

    const created = newAccount(input, await issueCode(transaction, 'friend', uid), now);
    transaction.create(userRef(uid), created);
    transaction.set(profileRef(uid), { version: 1, displayName: input.displayName });
    transaction.set(settingsRef(uid), DEFAULT_SETTINGS);
    return created;
  });
}
