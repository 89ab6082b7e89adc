import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import {
  FRIENDS_FORMAT,
  relationOf,
  type Person,
  type Relation,
} from '../../../domain/friends/friendship';
import { MAX_FRIENDS } from '../../../domain/friends/limits';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { friendIdsOf, membersAt, readContacts } from './people';
import { friendListRef, friendshipRef } from './refs';

/** Writes one entry without reading the list, so friends added at once do not wait on each other. */
export function writeListEntry(
  transaction: Transaction,
  ownerId: string,
  friendId: string,
  name: string | FieldValue,
): void {
  transaction.set(
    friendListRef(ownerId),
    { version: FRIENDS_FORMAT, names: { [friendId]: name } },
    { merge: true },
  );
}

export function endFriendship(transaction: Transaction, a: string, b: string): void {
  transaction.delete(friendshipRef(a, b));
  writeListEntry(transaction, a, b, FieldValue.delete());
  writeListEntry(transaction, b, a, FieldValue.delete());
}

function writeRequest(transaction: Transaction, from: Person, to: Person, now: number): void {
  transaction.create(friendshipRef(from.id, to.id), {
    version: FRIENDS_FORMAT,
    memberIds: [from.id, to.id],
    requesterId: from.id,
    state: 'pending',
    names: { [from.id]: from.name, [to.id]: to.name },
    at: now,
  });
}

/**
 * Says "yes" to a friendship: accepts their request if there is one, and otherwise may ask.
 * Gives `none` if they cannot be reached or there was nothing to accept.
 */
export async function befriend(
  otherId: string,
  { uid, now }: CallContext,
  { mayAsk }: { mayAsk: boolean },
): Promise<Relation> {
  const lists = await Promise.all([friendIdsOf(uid), friendIdsOf(otherId)]);
  return db.runTransaction(async (transaction) => {
    const {
      me,
      others: [other],
    } = await readContacts(transaction, uid, [otherId]);
    if (!other) return 'none';
    const friendship = await transaction.get(friendshipRef(uid, otherId));
    const relation = relationOf(friendship.data(), uid);
    if (relation !== 'received' && !(relation === 'none' && mayAsk)) return relation;
    if (lists.some(({ size }) => size >= MAX_FRIENDS))
      throw new Refusal('friends.errors.tooManyFriends');

    if (relation === 'none') {
      writeRequest(transaction, me, other, now);
      return 'sent';
    }
    transaction.update(friendship.ref, { state: 'accepted', at: now });
    writeListEntry(transaction, uid, otherId, other.name);
    writeListEntry(transaction, otherId, uid, me.name);
    return 'friends';
  });
}

export async function acceptFriend({ userId }: CheckedInput<'acceptFriend'>, context: CallContext) {
  const relation = await befriend(userId, context, { mayAsk: false });
  if (relation !== 'friends') throw new Refusal('friends.errors.gone');
}

export async function requestPeopleAt(
  { place, only }: CheckedInput<'requestPeopleAt'>,
  context: CallContext,
) {
  const [members, friends] = await Promise.all([
    membersAt(place, context.uid),
    friendIdsOf(context.uid),
  ]);
  const strangers = members.filter(
    (id) => id !== context.uid && !friends.has(id) && id === (only ?? id),
  );
  // One failure must not end the call while the other requests are still being written.
  const results = await Promise.allSettled(
    strangers.map((id) => befriend(id, context, { mayAsk: true })),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  if (only && results[0]?.status === 'fulfilled' && results[0].value === 'none')
    throw new Refusal('friends.errors.gone');
}

/** Declines or cancels. A friendship that was accepted in the meantime stands. */
export async function dropFriendRequest(
  { userId }: CheckedInput<'dropFriendRequest'>,
  { uid }: CallContext,
) {
  await db.runTransaction(async (transaction) => {
    const friendship = await transaction.get(friendshipRef(uid, userId));
    if (friendship.data()?.state === 'pending') transaction.delete(friendship.ref);
  });
}

export async function removeFriend({ userId }: CheckedInput<'removeFriend'>, { uid }: CallContext) {
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(friendshipRef(uid, userId))).exists)
      endFriendship(transaction, uid, userId);
  });
}
