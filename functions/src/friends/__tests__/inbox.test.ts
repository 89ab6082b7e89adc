import { codeRef } from '../../shared/codes';
import { db } from '../../shared/firebase';
import { withdrawInvites } from '../inbox';
import { itemsOf, makeFriends, makeGroup, sendAle, trio } from './support';

it('delivers once to a friend, never to a stranger, and can be opened and dismissed', async () => {
  const [ana, ben, cy] = await trio();
  const groupId = await makeGroup(ana, ben);
  await sendAle(ana, [ben, cy], [groupId]);
  await sendAle(ana, [ben]);
  await expect(sendAle(cy, [], [groupId])).rejects.toThrow('gone');

  const items = await itemsOf(ben);
  expect(items).toMatchObject([{ fromName: 'Ana', title: 'Mill Ale', opened: false }]);
  expect([await itemsOf(ana), await itemsOf(cy)]).toEqual([[], []]);

  const item = { itemId: items[0]!.id };
  await ben.call('openInboxItem', item);
  expect(await itemsOf(ben)).toMatchObject([{ opened: true }]);
  await ben.call('dismissInboxItem', item);
  await ben.call('openInboxItem', item);
  expect(await itemsOf(ben)).toEqual([]);
});

it('lets only those in a room invite to it, and withdraws the invites', async () => {
  const [ana, ben] = await trio();
  await makeFriends(ana, ben);
  await codeRef('room', 'AB12CD').set({ kind: 'room', targetId: 'r1' });
  await db.doc('rooms/r1').set({ memberIds: [ana.uid] });
  const invite = { target: { kind: 'room' as const, id: 'AB12CD' }, title: 'Hops', groupIds: [] };

  await expect(ben.call('sendToFriends', { ...invite, friendIds: [ana.uid] })).rejects.toThrow(
    'gone',
  );
  await ana.call('sendToFriends', { ...invite, friendIds: [ben.uid] });
  expect(await itemsOf(ben)).toHaveLength(1);
  await withdrawInvites(invite.target);
  expect(await itemsOf(ben)).toEqual([]);
});

it("does not store someone else's friend code in an inbox", async () => {
  const [ana, ben, cy] = await trio();
  await makeFriends(ana, ben);
  const target = { kind: 'friend', id: cy.friendCode } as const;
  const sending = { target, title: 'Cy', friendIds: [ben.uid], groupIds: [] };
  await expect(ana.call('sendToFriends', sending)).rejects.toThrow('badInput');
});
