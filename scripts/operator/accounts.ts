import { FieldValue } from 'firebase-admin/firestore';
import { DAY, utcDate } from '../../domain/time';
import { auth } from '../../functions/src/shared/firebase';
import { readAccount, userRef } from '../../functions/src/shared/users';
import { grantPurchase } from '../../functions/src/subscription/grantPurchase';

const MOST_DAYS = 3660;

async function findMember(email: string) {
  const [user] = (await auth.getUsers([{ email: email.trim().toLowerCase() }])).users;
  const account = user && (await readAccount(user.uid));
  if (!user || !account)
    throw new Error(`${email} has no account. They must sign up in the app first.`);
  return { uid: user.uid, account };
}

async function update(email: string, changes: object, outcome: string) {
  await userRef((await findMember(email)).uid).update({ ...changes });
  return `${email} ${outcome}.`;
}

export const grantModerator = (email: string) =>
  update(email, { roles: FieldValue.arrayUnion('moderator') }, 'is a moderator');
export const revokeModerator = (email: string) =>
  update(email, { roles: FieldValue.arrayRemove('moderator') }, 'is not a moderator');
export const reinstate = (email: string) => update(email, { suspended: false }, 'is not suspended');

/** The days are added to any that are left. */
export async function grantSubscription(email: string, daysText: string) {
  const days = Number(daysText);
  if (!Number.isInteger(days) || days < 1 || days > MOST_DAYS)
    throw new Error(`DAYS is a whole number from 1 to ${MOST_DAYS}.`);
  const { uid, account } = await findMember(email);
  const expiresAt = Math.max(Date.now(), account.premiumUntil ?? 0) + days * DAY;
  await grantPurchase({
    userId: uid,
    plan: days < 365 ? 'monthly' : 'yearly',
    expiresAt,
    isTrial: false,
  });
  return `${email} is a subscriber until ${utcDate(expiresAt)}.`;
}
