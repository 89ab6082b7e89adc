import { Refusal } from '../calls/refusal';
import { FRIENDS_FORMAT, type Names, type Person } from './friendship';
import { MAX_GROUP_SIZE } from './limits';

export interface GroupInvite {
  userId: string;
  byId: string;
}

/** `groups/{id}` */
export interface Group {
  version: typeof FRIENDS_FORMAT;
  id: string;
  name: string;
  ownerId: string;
  /** In the order they joined. */
  memberIds: string[];
  invites: GroupInvite[];
  /** Members and invited people, so that one query finds every group naming someone. */
  peopleIds: string[];
  names: Names;
}

/** Keeps `peopleIds` and `names` to exactly the people who are in the group or invited. */
function tidy(group: Group): Group {
  const peopleIds = [...group.memberIds, ...group.invites.map(({ userId }) => userId)];
  const names = Object.fromEntries(peopleIds.map((id) => [id, group.names[id] ?? '']));
  return { ...group, peopleIds, names };
}

const withoutInvites = (group: Group, ended: (invite: GroupInvite) => boolean) =>
  tidy({ ...group, invites: group.invites.filter((invite) => !ended(invite)) });

export const newGroup = (id: string, name: string, owner: Person): Group => ({
  version: FRIENDS_FORMAT,
  id,
  name,
  ownerId: owner.id,
  memberIds: [owner.id],
  invites: [],
  peopleIds: [owner.id],
  names: { [owner.id]: owner.name },
});

export function withInvited(group: Group, byId: string, people: readonly Person[]): Group {
  const added = people.filter(({ id }) => !group.peopleIds.includes(id));
  if (group.peopleIds.length + added.length > MAX_GROUP_SIZE) {
    throw new Refusal('friends.errors.groupFull');
  }
  return tidy({
    ...group,
    invites: [...group.invites, ...added.map(({ id }) => ({ userId: id, byId }))],
    names: { ...group.names, ...Object.fromEntries(added.map(({ id, name }) => [id, name])) },
  });
}

export function withJoined(group: Group, uid: string): Group {
  if (group.memberIds.includes(uid)) return group;
  if (!group.peopleIds.includes(uid)) throw new Refusal('friends.errors.gone');
  const joined = { ...group, memberIds: [...group.memberIds, uid] };
  return withoutInvites(joined, ({ userId }) => userId === uid);
}

/**
 * Takes out a member or an invited person, with the invites they made. The longest-standing member
 * follows an owner who goes; a group with nobody left is no more.
 */
export function withoutPerson(group: Group, uid: string): Group | undefined {
  const memberIds = group.memberIds.filter((id) => id !== uid);
  const ownerId = group.ownerId === uid ? memberIds[0] : group.ownerId;
  if (!ownerId) return undefined;
  return withoutInvites(
    { ...group, memberIds, ownerId },
    ({ userId, byId }) => userId === uid || byId === uid,
  );
}

/** A block ends invites between the two, and puts the blocked person out of the blocker's group. */
export function afterBlock(group: Group, blockerId: string, blockedId: string): Group | undefined {
  if (group.ownerId === blockerId) return withoutPerson(group, blockedId);
  const pair = [blockerId, blockedId];
  return withoutInvites(
    group,
    ({ userId, byId }) =>
      pair.includes(userId) && (pair.includes(byId) || group.ownerId === blockedId),
  );
}
