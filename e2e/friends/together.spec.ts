import { RECORD_TYPES } from '../../domain/catalogue/kinds';
import { friendIdsOf } from '../../functions/src/friends/people';
import { friendListRef, groupsOf, reports } from '../../functions/src/friends/refs';
import { db } from '../../functions/src/shared/firebase';
import { makeFriends } from '../../functions/test/makeFriends';
import { expect, newPerson, test } from '../support/phones';

test('a group makes a table of six friends; then a report and a block @friends', async ({
  newPhone,
}) => {
  const [ana, ben, ...others] = await Promise.all([
    newPhone({ name: 'Ana' }),
    newPhone({ name: 'Ben' }),
    ...['Cy', 'Dee', 'Élodie-Marguerite de la Rochefoucauld', 'Finn'].map((name) =>
      newPerson(name),
    ),
  ]);
  await ana.tab('Friends');
  await ana.see('No friends yet');
  await Promise.all(
    [ben.person, ...others].map((person) =>
      person.call('requestFriend', { code: ana.person.friendCode }),
    ),
  );
  await expect(ana.control('Friends, 5 new')).toBeVisible();
  await ana.shot('friends-tab-requests');
  await ana.tap('Accept all');
  await expect(ana.control('Friends 5')).toBeVisible();
  await ana.shot('friends-tab-list');

  await ana.tap('Groups');
  await ana.tap('New group');
  await ana.tap('Create');
  await ana.see('Fill this in.');
  await ana.shot('friends-group-name');
  await ana.fill('Name', 'Tuesday');
  await ana.tap('Create');
  await ana.tap('Invite friends');
  for (const { name } of [ben.person, ...others]) await ana.tap(name);
  await ana.shot('friends-picker');
  await ana.tap('Send');
  await ana.see('Invited');
  await ana.see('1 member');
  await ana.tap('Group options');
  await ana.tap('Rename');
  await ana.fill('Name', 'Cellar club');
  await ana.tap('Save');

  await ben.tab('Friends');
  await ben.see('Cellar club');
  const groupId = (await groupsOf(ana.person.uid).get()).docs[0]!.id;
  for (const person of others) await person.call('joinGroup', { groupId });
  await ben.tap('Accept, Cellar club');
  await ben.see('6 members');
  await ben.shot('friends-group');
  await ben.tap('Add everyone here');
  await expect(ben.text('Request sent')).toHaveCount(4);
  for (const person of others)
    await person.call('requestPeopleAt', { place: { kind: 'group', id: groupId } });
  await expect(ben.text('You are friends')).toHaveCount(5);
  for (const { uid } of others) expect((await friendIdsOf(uid)).size).toBe(5);

  await ana.tap(/^Ben,/);
  await ana.tap('Report');
  await ana.tap('Spam');
  await ana.fill('Details (optional)', 'Sends the same thing every hour.');
  await ana.tap('Also block this person');
  await ana.shot('friends-report');
  await ana.tap('Send');
  await ben.see('You are no longer in this group');
  await ben.openLink(`/friend/${ana.person.friendCode}`);
  await ben.see('Code not found. Check it, or ask for a new one.');
  expect((await reports.where('targetUserId', '==', ben.person.uid).get()).size).toBe(1);

  await ana.tap(/^Finn,/);
  await ana.tap('Remove from group');
  await ana.answer('Remove from group');
  await ana.see('4 members');
  await ana.tap('Group options');
  await ana.tap('Delete group');
  await ana.answer('Delete group');
  await ana.see('No study groups yet');
  await ana.shot('friends-groups-empty');
  await ana.tap('Blocked people');
  await ana.see('Ben');
  await ana.shot('friends-blocked');
  await ana.tap('Unblock, Ben');
  await ana.see('Nobody is blocked');
  await ana.shot('friends-blocked-empty');
});

test('a catalogue page sent to a friend opens from their inbox @friends', async ({ newPhone }) => {
  const [sender, friend] = await Promise.all([newPerson('Ana'), newPerson('Ben')]);
  await makeFriends(sender, friend);
  const [ana, ben] = await Promise.all([
    newPhone({ person: sender }),
    newPhone({ person: friend }),
  ]);
  const names: string[] = [];
  for (const type of RECORD_TYPES) {
    const record = (await db.collection(`${type}s`).offset(names.length).limit(1).get()).docs[0]!;
    names.push(record.get('name'));
    await ana.openLink(`/${type}/${record.id}`);
    await ana.see(record.get('name'));
    await ana.tap('Send to friend');
    await ana.tap('Ben');
    await ana.tap('Send');
    await expect(ana.page.getByTestId('sheet')).toHaveCount(0);
  }

  await ben.tap('Friends, 4 new');
  await ben.tap(`${names[0]}, New · From Ana`);
  await ben.see('Send to friend');
  await ben.see(names[0]!);
  await ben.tap('Back');
  await expect(ben.control('Friends, 3 new')).toBeVisible();
  await ben.shot('friends-inbox');
  await ben.tap(`Remove, ${names[1]}`);
  await ben.notSee(names[1]!);
});

test('a list of 1,000 friends draws only what is in view, and is searched offline @friends', async ({
  newPhone,
}) => {
  const [person, newcomer] = await Promise.all([newPerson('Popular'), newPerson('Zoë O’Neill')]);
  const names = Object.fromEntries(
    Array.from({ length: 999 }, (_, n) => [`friend${n}`, `Taster ${n + 1}`]),
  );
  await friendListRef(person.uid).set({ version: 1, names });
  const phone = await newPhone({ person });
  await phone.tab('Friends');
  await phone.see('Taster 1');
  await makeFriends(person, newcomer);
  await expect(phone.control('Friends 1,000')).toBeVisible();
  await phone.text('Taster 1').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    await expect(phone.text('Zoë O’Neill')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await phone.page.getByText(/^Taster \d+$/).count()).toBeLessThan(60);

  await phone.goOffline();
  await phone.restart();
  await phone.tab('Friends');
  await phone.fill('Search by name', 'oneill zoe');
  await phone.see('Zoë O’Neill');
  await phone.notSee('Taster 1');
  await phone.shot('friends-search');
  await phone.fill('Search by name', 'nobody');
  await phone.see('No matches');
});
