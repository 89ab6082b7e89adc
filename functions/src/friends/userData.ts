import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { otherPerson, relationOf } from '../../../domain/friends/friendship';
import { withoutPerson } from '../../../domain/friends/group';
import { deleteMatches } from '../shared/deleteMatches';
import { db } from '../shared/firebase';
import { readAll } from '../shared/readAll';
import { endFriendship, writeListEntry } from './friendships';
import { changeGroup } from './groups';
import { readPeople } from './people';
import {
  allBlocks,
  allInboxes,
  blocksOf,
  friendshipsOf,
  groupsNaming,
  groupsOf,
  inboxOf,
  reports,
} from './refs';

const PAGE_SIZE = 150;

/** One transaction a page, so that a document deleted meanwhile is never written back. */
async function forEachPage<T>(
  query: Query<T>,
  visit: (transaction: Transaction, page: QueryDocumentSnapshot<T>[]) => Promise<void> | void,
): Promise<void> {
  let next = query;
  for (;;) {
    const last = await db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(next.limit(PAGE_SIZE));
      await visit(transaction, docs);
      return docs[PAGE_SIZE - 1];
    });
    if (!last) return;
    next = query.startAfter(last);
  }
}

export async function onRename(uid: string): Promise<void> {
  // Each page reads the name afresh, so two quick renames end on the later one everywhere.
  const rename = <T>(
    query: Query<T>,
    write: (transaction: Transaction, copy: QueryDocumentSnapshot<T>, name: string) => void,
  ) =>
    forEachPage(query, async (transaction, page) => {
      const [person] = await readPeople(transaction, [uid]);
      if (person) for (const copy of page) write(transaction, copy, person.name);
    });

  await rename(friendshipsOf(uid), (transaction, copy, name) => {
    transaction.set(copy.ref, { names: { [uid]: name } }, { merge: true });
    const friendship = copy.data();
    if (friendship.state === 'accepted')
      writeListEntry(transaction, otherPerson(friendship, uid).id, uid, name);
  });
  await rename(groupsNaming(uid), (transaction, { ref }, name) =>
    transaction.set(ref, { names: { [uid]: name } }, { merge: true }),
  );
  await rename(allInboxes.where('fromId', '==', uid), (transaction, { ref }, fromName) =>
    transaction.update(ref, { fromName }),
  );
}

export async function eraseUser(uid: string): Promise<void> {
  await forEachPage(friendshipsOf(uid), (transaction, page) => {
    for (const friendship of page)
      endFriendship(transaction, uid, otherPerson(friendship.data(), uid).id);
  });
  for (const { id } of (await groupsNaming(uid).select().get()).docs) {
    await changeGroup(id, (group) => withoutPerson(group, uid));
  }
  await Promise.all([
    deleteMatches(allInboxes.where('fromId', '==', uid)),
    deleteMatches(allBlocks.where('userId', '==', uid)),
    deleteMatches(reports.where('authorId', '==', uid)),
    deleteMatches(reports.where('targetUserId', '==', uid)),
  ]);
}

/** Says nothing of who has blocked or reported the user. */
export async function exportUser(uid: string): Promise<Record<string, unknown>> {
  const [friendships, groups, inbox, blocks, filed] = await Promise.all([
    readAll(friendshipsOf(uid)),
    readAll(groupsOf(uid)),
    readAll(inboxOf(uid)),
    readAll(blocksOf(uid)),
    readAll(reports.where('authorId', '==', uid)),
  ]);
  return {
    friends: friendships.map((friendship) => ({
      name: otherPerson(friendship, uid).name,
      relation: relationOf(friendship, uid),
      since: friendship.at,
    })),
    groups: groups.map(({ name, ownerId, memberIds, names }) => ({
      name,
      isOwner: ownerId === uid,
      members: memberIds.map((id) => names[id]),
    })),
    inbox: inbox.map(({ fromName, target, title, at }) => ({ fromName, target, title, at })),
    blocks: blocks.map(({ name, at }) => ({ name, at })),
    reports: filed.map(({ targetName, reason, details, state, createdAt }) => ({
      targetName,
      reason,
      details,
      state,
      createdAt,
    })),
  };
}
