export const FRIENDS_FORMAT = 1;

export interface Person {
  id: string;
  name: string;
}

/** Names by user id, copied from profiles so that a list needs no read for each person. */
export type Names = Record<string, string>;

/** `friendships/{friendshipId}` */
export interface Friendship {
  version: typeof FRIENDS_FORMAT;
  memberIds: string[];
  requesterId: string;
  state: 'pending' | 'accepted';
  names: Names;
  at: number;
}

/** `users/{uid}/friendList/all`: every accepted friendship of one person, in one read. */
export interface FriendList {
  version: typeof FRIENDS_FORMAT;
  names?: Names;
}

/** `users/{uid}/blocks/{userId}` */
export interface Block {
  version: typeof FRIENDS_FORMAT;
  userId: string;
  name: string;
  at: number;
}

export type Relation = 'none' | 'sent' | 'received' | 'friends';

/** A relation as its owner sees it. The blocked person sees `none`. */
export type Standing = Relation | 'blocked';

/** The same from both sides, so two people can never have two friendships. */
export const friendshipId = (a: string, b: string) => [a, b].sort().join('_');

export function relationOf(friendship: Friendship | undefined, uid: string): Relation {
  if (!friendship) return 'none';
  if (friendship.state === 'accepted') return 'friends';
  return friendship.requesterId === uid ? 'sent' : 'received';
}

export const personIn = (names: Names, id: string): Person => ({ id, name: names[id] ?? '' });

export const otherPerson = ({ memberIds, names }: Friendship, uid: string): Person =>
  personIn(names, memberIds.find((id) => id !== uid) ?? uid);
