import type { Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import {
  newGroup,
  withInvited,
  withJoined,
  withoutPerson,
  type Group,
} from '../../../domain/friends/group';
import { MAX_GROUPS } from '../../../domain/friends/limits';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { isBlocked, withoutBlocked } from './blocks';
import { inboxItemRef, putInInbox } from './inbox';
import { readContacts, resolveRecipients } from './people';
import { groups, groupsOf } from './refs';

type Change = (
  group: Group,
  transaction: Transaction,
) => Promise<Group | undefined> | Group | undefined;

/**
 * Saves the changed group, or deletes it if the change gives nothing, and takes each invite that
 * has ended out of its inbox. Gives false if there is no such group.
 */
export function changeGroup(id: string, change: Change): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(groups.doc(id))).data();
    if (!before) return false;
    const after = await change(before, transaction);
    if (after) transaction.set(groups.doc(id), after);
    else transaction.delete(groups.doc(id));
    for (const { userId, byId } of before.invites) {
      if (after?.invites.some((invite) => invite.userId === userId)) continue;
      transaction.delete(inboxItemRef(userId, byId, { kind: 'group', id }));
    }
    return true;
  });
}

async function changeExistingGroup(id: string, change: Change): Promise<void> {
  if (!(await changeGroup(id, change))) throw new Refusal('friends.errors.gone');
}

function requireOwner(group: Group, uid: string): void {
  if (group.ownerId !== uid) throw new Refusal('common.errors.notAllowed');
}

async function requireRoomFor(groupId: string, uid: string): Promise<void> {
  const { docs } = await groupsOf(uid).select().get();
  if (docs.filter(({ id }) => id !== groupId).length >= MAX_GROUPS)
    throw new Refusal('friends.errors.tooManyGroups');
}

export async function createGroup(
  { groupId, name }: CheckedInput<'createGroup'>,
  { uid }: CallContext,
) {
  await requireRoomFor(groupId, uid);
  await db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(groups.doc(groupId))).data();
    if (existing) return requireOwner(existing, uid);
    const { me } = await readContacts(transaction, uid, []);
    transaction.create(groups.doc(groupId), newGroup(groupId, name, me));
  });
}

export function renameGroup({ groupId, name }: CheckedInput<'renameGroup'>, { uid }: CallContext) {
  return changeExistingGroup(groupId, (group, transaction) => {
    requireOwner(group, uid);
    for (const { userId, byId } of group.invites) {
      transaction.update(inboxItemRef(userId, byId, { kind: 'group', id: groupId }), {
        title: name,
      });
    }
    return { ...group, name };
  });
}

export async function inviteToGroup(
  { groupId, friendIds }: CheckedInput<'inviteToGroup'>,
  { uid, now }: CallContext,
) {
  const chosen = await resolveRecipients(uid, { friendIds, groupIds: [] });
  await changeExistingGroup(groupId, async (group, transaction) => {
    if (!group.memberIds.includes(uid)) throw new Refusal('friends.errors.gone');
    const welcome = await withoutBlocked(group.ownerId, chosen, transaction);
    const { me, others } = await readContacts(transaction, uid, welcome);
    if (others.length === 0) throw new Refusal('friends.errors.nobody');
    const invite = { target: { kind: 'group', id: groupId }, title: group.name, now } as const;
    for (const { id } of others)
      if (!group.peopleIds.includes(id)) putInInbox(transaction, me, id, invite);
    return withInvited(group, uid, others);
  });
}

export async function joinGroup({ groupId }: CheckedInput<'joinGroup'>, { uid }: CallContext) {
  await requireRoomFor(groupId, uid);
  await changeExistingGroup(groupId, async (group, transaction) => {
    // The group may have changed hands since the invite.
    if (await isBlocked(uid, group.ownerId, transaction)) throw new Refusal('friends.errors.gone');
    return withJoined(group, uid);
  });
}

/** Also declines an invite. */
export async function leaveGroup({ groupId }: CheckedInput<'leaveGroup'>, { uid }: CallContext) {
  await changeGroup(groupId, (group) => withoutPerson(group, uid));
}

export function removeFromGroup(
  { groupId, userId }: CheckedInput<'removeFromGroup'>,
  { uid }: CallContext,
) {
  return changeExistingGroup(groupId, (group) => {
    const isOwnInvite = group.invites.some(
      (invite) => invite.userId === userId && invite.byId === uid,
    );
    if (!isOwnInvite) requireOwner(group, uid);
    return withoutPerson(group, userId);
  });
}

export async function deleteGroup({ groupId }: CheckedInput<'deleteGroup'>, { uid }: CallContext) {
  await changeGroup(groupId, (group) => void requireOwner(group, uid));
}
