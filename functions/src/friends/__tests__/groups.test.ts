import { groups } from '../refs';
import { itemsOf, makeFriends, makeGroup, stateOf, trio } from './support';

const read = async (id: string) => (await groups.doc(id).get()).data();

it('adds only a friend who was invited and agreed', async () => {
  const [ana, ben, cy] = await trio();
  const groupId = await makeGroup(ana);
  await makeFriends(ana, ben);
  await ana.call('inviteToGroup', { groupId, friendIds: [ben.uid, cy.uid] });
  await ana.call('renameGroup', { groupId, name: 'Friday' });

  expect((await read(groupId))?.memberIds).toEqual([ana.uid]);
  expect(await itemsOf(ben)).toMatchObject([{ title: 'Friday', target: { kind: 'group' } }]);
  await expect(cy.call('joinGroup', { groupId })).rejects.toThrow('gone');

  await ben.call('joinGroup', { groupId });
  await ben.call('joinGroup', { groupId });
  expect((await read(groupId))?.memberIds).toEqual([ana.uid, ben.uid]);
  expect(await itemsOf(ben)).toEqual([]);
});

it('keeps renaming, removing and deleting to the owner, who is followed on leaving', async () => {
  const [ana, ben, cy] = await trio();
  const groupId = await makeGroup(ana, ben, cy);
  await expect(ben.call('renameGroup', { groupId, name: 'Mine' })).rejects.toThrow('notAllowed');
  await expect(ben.call('createGroup', { groupId, name: 'Mine' })).rejects.toThrow('notAllowed');
  await expect(ben.call('removeFromGroup', { groupId, userId: cy.uid })).rejects.toThrow(
    'notAllowed',
  );
  await expect(ben.call('deleteGroup', { groupId })).rejects.toThrow('notAllowed');

  await ana.call('leaveGroup', { groupId });
  await ben.call('removeFromGroup', { groupId, userId: cy.uid });
  expect(await read(groupId)).toMatchObject({ ownerId: ben.uid, memberIds: [ben.uid] });

  await ben.call('inviteToGroup', { groupId, friendIds: [ana.uid] });
  await ben.call('deleteGroup', { groupId });
  expect([await read(groupId), await itemsOf(ana)]).toEqual([undefined, []]);
});

it('sends requests to everyone in a group, for its members only', async () => {
  const [ana, ben, cy] = await trio();
  const place = { kind: 'group', id: await makeGroup(ana, ben, cy) } as const;
  await ben.call('requestPeopleAt', { place });
  expect(await stateOf(ben, cy)).toBe('pending');
  await cy.call('requestPeopleAt', { place });
  expect(await stateOf(ben, cy)).toBe('accepted');

  await cy.call('leaveGroup', { groupId: place.id });
  await expect(cy.call('requestPeopleAt', { place })).rejects.toThrow('gone');
});
