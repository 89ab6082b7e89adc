import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { friendshipId } from '../../../../domain/friends/friendship';
import { newCaller, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { itemsOf, makeGroup, sendAle, trio } from './support';

let ana: Caller, ben: Caller, cy: Caller, dee: Caller;
let anasPaths: string[];

beforeAll(async () => {
  [[ana, ben, cy], dee] = await Promise.all([trio(), newCaller('Dee')]);
  const groupId = await makeGroup(ana, ben);
  await sendAle(ben, [ana]);
  await cy.call('requestFriend', { code: ana.friendCode });
  await ana.call('blockUser', { userId: dee.uid });
  await ana.call('reportUser', { reportId: 'r1', userId: dee.uid, reason: 'spam', details: '' });
  anasPaths = [
    `friendships/${friendshipId(ana.uid, cy.uid)}`,
    `groups/${groupId}`,
    'reports/r1',
    `users/${ana.uid}/friendList/all`,
    `users/${ana.uid}/blocks/${dee.uid}`,
    `users/${ana.uid}/inbox/${(await itemsOf(ana))[0]!.id}`,
  ];
});

it('shows a friendship, group, report, list, block or inbox only to its own people', async () => {
  const [own, other, signedOut] = [clientOf(ana.uid), clientOf(dee.uid), clientOf()];
  for (const path of anasPaths) {
    expect((await getDoc(doc(own, path))).exists()).toBe(true);
    await assertFails(getDoc(doc(other, path)));
    await assertFails(getDoc(doc(signedOut, path)));
    await assertFails(getDocs(doc(other, path).parent));
    await assertFails(getDocs(collectionGroup(other, doc(other, path).parent.id)));
  }
  await assertFails(
    getDocs(query(collection(other, 'friendships'), where('memberIds', 'array-contains', ana.uid))),
  );
});

it('lets no client forge, accept or delete any of them', async () => {
  for (const { uid } of [ana, cy, dee]) {
    const client = clientOf(uid);
    for (const path of anasPaths) {
      const ref = doc(client, path);
      await assertFails(
        setDoc(doc(ref.parent, 'forged'), { memberIds: [uid, ben.uid], authorId: uid }),
      );
      await assertFails(updateDoc(ref, { state: 'accepted' }));
      await assertFails(deleteDoc(ref));
    }
  }
});

it('hides codes from everyone, and a profile from whom its owner blocked', async () => {
  await assertFails(getDocs(collection(clientOf(ben.uid), 'codes')));
  await assertFails(getDoc(doc(clientOf(ben.uid), `codes/friend-${ana.friendCode}`)));
  await assertFails(getDoc(doc(clientOf(dee.uid), `profiles/${ana.uid}`)));
  expect((await getDoc(doc(clientOf(cy.uid), `profiles/${ana.uid}`))).get('displayName')).toBe(
    'Ana',
  );
});
