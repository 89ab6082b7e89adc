import { newCaller } from '../../../test/callers';
import { db } from '../../shared/firebase';
import { profileRef } from '../../shared/users';
import { friendshipRef, groups } from '../refs';
import { exportUser, onRename } from '../userData';
import { itemsOf, listOf, makeGroup, sendAle, trio } from './support';

it('carries a new name to every list, group and inbox', async () => {
  const [ana, ben] = await trio();
  const groupId = await makeGroup(ana, ben);
  await sendAle(ana, [ben]);
  const batch = db.batch();
  for (let n = 0; n < 160; n++) {
    const memberIds = [ana.uid, `u${n}`];
    batch.set(friendshipRef(ana.uid, `u${n}`), {
      version: 1,
      memberIds,
      requesterId: ana.uid,
      state: 'accepted',
      names: {},
      at: 0,
    });
  }
  await batch.update(profileRef(ana.uid), { displayName: 'Anita' }).commit();

  await onRename(ana.uid);

  const lists = await db.collectionGroup('friendList').get();
  expect(lists.docs.filter((list) => list.data().names[ana.uid] === 'Anita')).toHaveLength(161);
  expect((await groups.doc(groupId).get()).data()?.names).toEqual({
    [ana.uid]: 'Anita',
    [ben.uid]: 'Ben',
  });
  expect(await itemsOf(ben)).toMatchObject([{ fromName: 'Anita' }]);
});

it('exports only the user’s side, and leaves no trace after deletion', async () => {
  const [[ana, ben, cy], dee] = await Promise.all([trio(), newCaller('Dee')]);
  const groupId = await makeGroup(ana, ben);
  await makeGroup(cy, ana);
  await ana.call('inviteToGroup', { groupId, friendIds: [cy.uid] });
  await ben.call('inviteToGroup', { groupId: await makeGroup(ben), friendIds: [ana.uid] });
  await sendAle(ana, [ben]);
  await dee.call('blockUser', { userId: ana.uid });
  await dee.call('reportUser', { reportId: 'a', userId: ana.uid, reason: 'spam', details: '' });
  await ana.call('reportUser', { reportId: 'b', userId: cy.uid, reason: 'name', details: '' });

  const exported = await exportUser(ana.uid);
  expect(exported).toMatchObject({
    friends: [{ relation: 'friends' }, {}],
    reports: [{ targetName: 'Cy' }],
  });
  expect(JSON.stringify(exported)).not.toContain('Dee');

  await ana.call('deleteAccount', {});

  for (const name of [
    'friendships',
    'friendList',
    'groups',
    'inbox',
    'blocks',
    'reports',
    'codes',
  ]) {
    const { docs } = await db.collectionGroup(name).get();
    expect(JSON.stringify(docs.map((doc) => [doc.ref.path, doc.data()]))).not.toContain(ana.uid);
  }
  expect((await groups.doc(groupId).get()).data()?.ownerId).toBe(ben.uid);
  expect(await listOf(ben)).toEqual({});
});
