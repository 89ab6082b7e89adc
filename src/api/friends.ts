import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { Block, FriendList, Friendship } from '../../domain/friends/friendship';
import type { Group } from '../../domain/friends/group';
import type { InboxItem } from '../../domain/friends/inbox';
import { INBOX_WINDOW } from '../../domain/friends/limits';
import { db } from './firebase';
import { watchDocument, watchExpectedDocument, watchQuery } from './watch';
import { withMember } from './withMember';

export const watchFriendList = (uid: string) =>
  watchExpectedDocument<FriendList>(collection(db, 'users', uid, 'friendList'), 'all');

export const watchRequests = (uid: string) =>
  watchQuery<Friendship>(
    query(collection(db, 'friendships'), withMember(uid), where('state', '==', 'pending')),
  );

const inboxOf = (uid: string) =>
  query(collection(db, 'users', uid, 'inbox'), orderBy('at', 'desc'), limit(INBOX_WINDOW));

export const watchInbox = (uid: string) => watchQuery<InboxItem>(inboxOf(uid));

export const watchUnopened = (uid: string) =>
  watchQuery<InboxItem>(query(inboxOf(uid), where('opened', '==', false)));

export const watchBlocks = (uid: string) =>
  watchQuery<Block>(collection(db, 'users', uid, 'blocks'));

export const watchGroups = (uid: string) =>
  watchQuery<Group>(query(collection(db, 'groups'), withMember(uid)));

export const watchGroup = (id: string) => watchDocument<Group>(doc(db, 'groups', id));
