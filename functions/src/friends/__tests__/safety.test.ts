import { newCaller } from '../../../test/callers';
import { isBlocked } from '../blocks';
import { blocksOf, groups, reports } from '../refs';
import { itemsOf, listOf, makeGroup, sendAle, stateOf, trio } from './support';

it('ends the friendship and everything pending, and hides the code', async () => {
  const [ana, ben] = await trio();
  const anasGroup = await makeGroup(ana, ben);
  const bensGroup = await makeGroup(ben);
  await ben.call('inviteToGroup', { groupId: bensGroup, friendIds: [ana.uid] });
  await Promise.all([sendAle(ana, [ben]), sendAle(ben, [ana])]);

  await ana.call('blockUser', { userId: ben.uid });

  expect([await stateOf(ana, ben), await listOf(ana), await listOf(ben)]).toEqual([
    undefined,
    {},
    {},
  ]);
  expect([await itemsOf(ana), await itemsOf(ben)]).toEqual([[], []]);
  expect((await groups.doc(anasGroup).get()).data()?.peopleIds).toEqual([ana.uid]);
  expect((await groups.doc(bensGroup).get()).data()?.peopleIds).toEqual([ben.uid]);
  await expect(ben.call('lookUpFriendCode', { code: ana.friendCode })).rejects.toThrow(
    'unknownCode',
  );
  await expect(ben.call('requestFriend', { code: ana.friendCode })).rejects.toThrow('unknownCode');
  await expect(sendAle(ben, [ana])).rejects.toThrow('nobody');
  await expect(ana.call('requestFriend', { code: ben.friendCode })).rejects.toThrow('youBlocked');
});

it('keeps each direction by itself, and blocking back reveals no name', async () => {
  const [ana, ben] = await trio();
  await ana.call('blockUser', { userId: ben.uid });
  await ben.call('blockUser', { userId: ana.uid, knownAs: 'Old name' });
  expect((await blocksOf(ben.uid).doc(ana.uid).get()).data()?.name).toBe('Old name');

  await ben.call('unblockUser', { userId: ana.uid });
  expect([await isBlocked(ana.uid, ben.uid), await isBlocked(ben.uid, ana.uid)]).toEqual([
    true,
    true,
  ]);
  await ana.call('unblockUser', { userId: ben.uid });
  expect(await ben.call('requestFriend', { code: ana.friendCode })).toBe('sent');
});

it('gives a blocked person no way round through a group', async () => {
  const [ana, ben, cy] = await trio();
  const shared = await makeGroup(cy, ana, ben);
  const anasGroup = await makeGroup(ana, cy);
  await ana.call('blockUser', { userId: ben.uid });

  await sendAle(ben, [], [shared]);
  await ben.call('requestPeopleAt', { place: { kind: 'group', id: shared } });
  expect([await itemsOf(ana), await stateOf(ana, ben)]).toEqual([[], undefined]);
  expect(await itemsOf(cy)).toHaveLength(1);
  await expect(
    cy.call('inviteToGroup', { groupId: anasGroup, friendIds: [ben.uid] }),
  ).rejects.toThrow('nobody');
});

it('files a report once, where nobody else can replace it', async () => {
  const [ana, ben] = await Promise.all([newCaller('Ana'), newCaller('Ben')]);
  const report = { reportId: 'r1', userId: ben.uid, reason: 'spam', details: 'Adverts' } as const;
  await ana.call('reportUser', report);
  await ana.call('reportUser', report);
  await expect(ben.call('reportUser', { ...report, userId: ana.uid })).rejects.toThrow(
    'notAllowed',
  );
  await expect(
    ana.call('reportUser', { ...report, reportId: 'r2', userId: 'nobody' }),
  ).rejects.toThrow('gone');
  expect((await reports.get()).docs.map((doc) => doc.data())).toMatchObject([
    {
      authorId: ana.uid,
      targetUserId: ben.uid,
      targetName: 'Ben',
      state: 'pending',
      details: 'Adverts',
    },
  ]);
});
