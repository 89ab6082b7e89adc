import type { Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { FRIENDS_FORMAT, type Person } from '../../../domain/friends/friendship';
import { inboxItemId, targetKeyOf, type InboxTarget } from '../../../domain/friends/inbox';
import { lookUpCode } from '../shared/codes';
import { deleteMatches } from '../shared/deleteMatches';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { membersAt, readContacts, resolveRecipients } from './people';
import { allInboxes, inboxOf } from './refs';

interface Invite {
  target: InboxTarget;
  title: string;
  now: number;
}

export const inboxItemRef = (toId: string, fromId: string, target: InboxTarget) =>
  inboxOf(toId).doc(inboxItemId(fromId, target));

/** The caller has checked for blocks in this transaction. */
export function putInInbox(
  transaction: Transaction,
  from: Person,
  toId: string,
  { target, title, now }: Invite,
): void {
  transaction.set(inboxItemRef(toId, from.id, target), {
    version: FRIENDS_FORMAT,
    fromId: from.id,
    fromName: from.name,
    target,
    targetKey: targetKeyOf(target),
    title,
    opened: false,
    at: now,
  });
}

/** Puts an invite in each inbox, skipping blocked people and deleted accounts. */
async function deliverInvites(
  fromId: string,
  toIds: readonly string[],
  invite: Invite,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { me, others } = await readContacts(transaction, fromId, toIds);
    for (const { id } of others) putInInbox(transaction, me, id, invite);
  });
}

/** Takes the invites to something out of every inbox, or out of one person's. */
export function withdrawInvites(target: InboxTarget, uid?: string): Promise<void> {
  return deleteMatches(
    (uid ? inboxOf(uid) : allInboxes).where('targetKey', '==', targetKeyOf(target)),
  );
}

export async function sendToFriends(
  { target, title, ...recipients }: CheckedInput<'sendToFriends'>,
  { uid, now }: CallContext,
) {
  if (target.kind === 'room' || target.kind === 'flight') {
    const id = await lookUpCode(target.kind, target.id);
    if (!id) throw new Refusal('friends.errors.gone');
    await membersAt({ kind: target.kind, id }, uid);
  }
  await deliverInvites(uid, await resolveRecipients(uid, recipients), { target, title, now });
}

export async function openInboxItem(
  { itemId }: CheckedInput<'openInboxItem'>,
  { uid }: CallContext,
) {
  await db.runTransaction(async (transaction) => {
    const item = await transaction.get(inboxOf(uid).doc(itemId));
    if (item.exists) transaction.update(item.ref, { opened: true });
  });
}

export async function dismissInboxItem(
  { itemId }: CheckedInput<'dismissInboxItem'>,
  { uid }: CallContext,
) {
  const item = await inboxOf(uid).doc(itemId).get();
  // A group invite is answered instead, so that the group stops waiting.
  if (item.data()?.target.kind === 'group') throw new Refusal('common.errors.notAllowed');
  await item.ref.delete();
}
