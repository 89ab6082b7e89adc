import type { CollectionReference, Query } from 'firebase-admin/firestore';
import {
  friendshipId,
  type Block,
  type FriendList,
  type Friendship,
} from '../../../domain/friends/friendship';
import type { Group } from '../../../domain/friends/group';
import type { InboxItem } from '../../../domain/friends/inbox';
import type { Report } from '../../../domain/friends/report';
import { db } from '../shared/firebase';
import { userRef } from '../shared/users';

const friendships = db.collection('friendships') as CollectionReference<Friendship>;
export const groups = db.collection('groups') as CollectionReference<Group>;
export const reports = db.collection('reports') as CollectionReference<Report>;
export const allInboxes = db.collectionGroup('inbox') as Query as Query<InboxItem>;
export const allBlocks = db.collectionGroup('blocks');

export const friendshipRef = (a: string, b: string) => friendships.doc(friendshipId(a, b));
export const friendshipsOf = (uid: string) => friendships.where('memberIds', 'array-contains', uid);
export const groupsOf = (uid: string) => groups.where('memberIds', 'array-contains', uid);
export const groupsNaming = (uid: string) => groups.where('peopleIds', 'array-contains', uid);
export const blocksOf = (uid: string) =>
  userRef(uid).collection('blocks') as CollectionReference<Block>;
export const inboxOf = (uid: string) =>
  userRef(uid).collection('inbox') as CollectionReference<InboxItem>;
export const friendListRef = (uid: string) =>
  (userRef(uid).collection('friendList') as CollectionReference<FriendList>).doc('all');
