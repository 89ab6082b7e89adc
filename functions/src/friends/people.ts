import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import type { Place, Recipients } from '../../../domain/friends/calls';
import type { Person } from '../../../domain/friends/friendship';
import { MAX_RECIPIENTS } from '../../../domain/friends/limits';
import { db } from '../shared/firebase';
import { profileRef } from '../shared/users';
import { withoutBlocked } from './blocks';
import { friendListRef } from './refs';

/**
 * Leaves out deleted accounts. Names are copied inside the transaction that read them, so a rename
 * or a deletion comes either before the copy is made or after it can be found.
 */
export async function readPeople(
  transaction: Transaction,
  ids: readonly string[],
): Promise<Person[]> {
  const profiles = ids.length > 0 ? await transaction.getAll(...ids.map(profileRef)) : [];
  return profiles
    .filter(({ exists }) => exists)
    .map((profile) => ({ id: profile.id, name: String(profile.get('displayName')) }));
}

/** The caller, and those of `otherIds` whom the caller may contact. */
export async function readContacts(
  transaction: Transaction,
  uid: string,
  otherIds: readonly string[],
) {
  const allowed = await withoutBlocked(
    uid,
    [...new Set(otherIds)].filter((id) => id !== uid),
    transaction,
  );
  const [me, ...others] = await readPeople(transaction, [uid, ...allowed]);
  if (me?.id !== uid) throw new Refusal('common.errors.noAccount');
  return { me, others };
}

export async function friendIdsOf(uid: string): Promise<Set<string>> {
  return new Set(Object.keys((await friendListRef(uid).get()).data()?.names ?? {}));
}

/** The members of a group, flight or room, for a caller who is one of them. */
export async function membersAt({ kind, id }: Place, uid: string): Promise<string[]> {
  const memberIds = (await db.collection(`${kind}s`).doc(id).get()).get('memberIds') as
    string[] | undefined;
  if (!memberIds?.includes(uid)) throw new Refusal('friends.errors.gone');
  return memberIds;
}

/** Turns the picker's choice into user ids: only friends and fellow members, and nobody blocked. */
export async function resolveRecipients(
  uid: string,
  { friendIds, groupIds }: Recipients,
): Promise<string[]> {
  const [friends, members] = await Promise.all([
    friendIdsOf(uid),
    Promise.all(groupIds.map((id) => membersAt({ kind: 'group', id }, uid))),
  ]);
  const chosen = new Set([...friendIds.filter((id) => friends.has(id)), ...members.flat()]);
  chosen.delete(uid);
  if (chosen.size > MAX_RECIPIENTS) throw new Refusal('friends.errors.tooManyPeople');
  const allowed = await withoutBlocked(uid, [...chosen]);
  if (allowed.length === 0) throw new Refusal('friends.errors.nobody');
  return allowed;
}
