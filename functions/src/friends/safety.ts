import type { Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { FRIENDS_FORMAT } from '../../../domain/friends/friendship';
import { afterBlock } from '../../../domain/friends/group';
import { deleteMatches } from '../shared/deleteMatches';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { readBlocks } from './blocks';
import { endFriendship } from './friendships';
import { changeGroup } from './groups';
import { readPeople } from './people';
import { blocksOf, groupsNaming, inboxOf, reports } from './refs';

/** Writes a record about another account, without revealing the name of one that blocks the caller. */
async function writeAbout(
  userId: string,
  uid: string,
  write: (transaction: Transaction, visibleName: string | undefined) => Promise<void> | void,
): Promise<void> {
  if (userId === uid) throw new Refusal('common.errors.badInput');
  const [block] = await readBlocks(uid, [userId]);
  await db.runTransaction(async (transaction) => {
    const [, person] = await readPeople(transaction, [uid, userId]);
    if (!person) throw new Refusal('friends.errors.gone');
    await write(transaction, block?.byThem ? undefined : person.name);
  });
}

export async function blockUser(
  { userId, knownAs }: CheckedInput<'blockUser'>,
  { uid, now, features }: CallContext,
) {
  await writeAbout(userId, uid, (transaction, name = knownAs) => {
    transaction.set(blocksOf(uid).doc(userId), { version: FRIENDS_FORMAT, userId, name, at: now });
    endFriendship(transaction, uid, userId);
  });

  // With the block in place nothing new can arrive, so what is pending can be cleared at leisure.
  for (const group of (await groupsNaming(uid).get()).docs) {
    if (!group.data().peopleIds.includes(userId)) continue;
    await changeGroup(group.id, (current) => afterBlock(current, uid, userId));
  }
  await Promise.all([
    deleteMatches(inboxOf(uid).where('fromId', '==', userId)),
    deleteMatches(inboxOf(userId).where('fromId', '==', uid)),
    ...features.map((feature) => feature.onBlock?.(uid, userId, now)),
  ]);
}

export async function unblockUser({ userId }: CheckedInput<'unblockUser'>, { uid }: CallContext) {
  await blocksOf(uid).doc(userId).delete();
}

export function reportUser(
  { reportId, userId, reason, details }: CheckedInput<'reportUser'>,
  { uid, now }: CallContext,
) {
  return writeAbout(userId, uid, async (transaction, targetName = '') => {
    const existing = (await transaction.get(reports.doc(reportId))).data();
    if (existing?.authorId === uid) return;
    if (existing) throw new Refusal('common.errors.notAllowed');
    transaction.create(reports.doc(reportId), {
      version: FRIENDS_FORMAT,
      id: reportId,
      authorId: uid,
      targetUserId: userId,
      targetName,
      reason,
      details,
      state: 'pending',
      createdAt: now,
    });
  });
}
