import { randomUUID } from 'node:crypto';
import { newCaller, type Caller } from '../../../test/callers';
import { makeFriends } from '../../../test/makeFriends';
import { friendListRef, friendshipRef, inboxOf } from '../refs';

export const trio = () => Promise.all([newCaller('Ana'), newCaller('Ben'), newCaller('Cy')]);

export { makeFriends };

/** The members become friends with the owner, but not with each other. */
export async function makeGroup(owner: Caller, ...members: Caller[]) {
  const groupId = randomUUID();
  await owner.call('createGroup', { groupId, name: 'Tuesday' });
  for (const member of members) {
    await makeFriends(owner, member);
    await owner.call('inviteToGroup', { groupId, friendIds: [member.uid] });
    await member.call('joinGroup', { groupId });
  }
  return groupId;
}

export const sendAle = (from: Caller, to: Caller[], groupIds: string[] = []) =>
  from.call('sendToFriends', {
    target: { kind: 'drink', id: 'mill-ale' },
    title: 'Mill Ale',
    friendIds: to.map(({ uid }) => uid),
    groupIds,
  });

export const stateOf = async (a: Caller, b: Caller) =>
  (await friendshipRef(a.uid, b.uid).get()).data()?.state;
export const listOf = async ({ uid }: { uid: string }) =>
  (await friendListRef(uid).get()).data()?.names ?? {};
export const itemsOf = async ({ uid }: Caller) =>
  (await inboxOf(uid).get()).docs.map((doc) => ({ id: doc.id, ...doc.data() }));
