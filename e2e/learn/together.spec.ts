import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../domain/time';
import { challengesOf, rooms, roomsOf } from '../../functions/src/learn/refs';
import { makeFriends } from '../../functions/test/makeFriends';
import { expect, newPerson, SUBSCRIBER, test } from '../support/phones';
import { choose, playToSummary, playUnseen, rightAndWrong } from './playing';

test('a guest joins by code, and questions advance on both phones @check6 @learn', async ({
  newPhone,
}) => {
  const [host, guest] = await Promise.all([
    newPhone({ name: 'Hana', grants: SUBSCRIBER }),
    newPhone({ name: 'Ben' }),
  ]);
  await host.tab('Learn');
  await host.tap(/^Host room/);
  await host.shot('learn-room-choose-quiz');
  await host.tap(/^Name the wine, Blind tasting/);
  const code = await host.page.getByTestId('code').innerText();

  await guest.tab('Learn');
  await guest.tap(/^Join room/);
  await guest.fill('Code', code.toLowerCase());
  await guest.shot('learn-room-join');
  await guest.tap('Join room');
  await guest.see('Waiting for the host');
  await host.see('Ben');
  await host.shot('learn-room-lobby');
  await host.tap('Show QR');
  await expect(host.control('Share picture')).toBeVisible();
  await host.shot('learn-room-qr');
  await host.tap('Back');

  await host.tap('Start');
  const first = await choose(guest, 1, true);
  await guest.see('Your answer is in');
  await guest.notSee(first.explanation);
  expect((await choose(host, 1, false)).text).toBe(first.text);
  await guest.see('Correct');
  await host.see('Not quite');
  await host.shot('learn-room-leaderboard');

  // Both drop out, and come back: one from Learn, the other by the room's link.
  await Promise.all([host.restart(), guest.restart(`/room/${code.replace(/\s/g, '')}`)]);
  await host.tab('Learn');
  await host.see('Rejoin');
  await host.shot('learn-home-in-room');
  await host.tap('Rejoin');
  for (const phone of [host, guest])
    await expect(phone.control(/^1, Ben, [\d,]{3,5}$/)).toBeVisible();

  await host.tap('Next question');
  await guest.see((await choose(host, 2, true)).text);
  await host.see('Your answer is in');
  await host.tap('Show the answer');
  await guest.see("Time's up");
  await host.see('Correct');

  // A question asked a minute ago is out of time, and the phones have it marked by themselves.
  const roomId = (await roomsOf(host.person.uid).get()).docs[0]?.id ?? '';
  await host.person.call('openRound', { roomId, index: 2 }, Date.now() - MINUTE);
  await host.see("Time's up");

  // Last, because an audit of this screen can outlast the question.
  await host.tap('Next question');
  await choose(guest, 4, true);
  await guest.see('Your answer is in');
  await guest.shot('learn-room-question');
  await host.tap('End room');
  await host.answer('End room');
  await guest.see('Final scores');
  await guest.see('Add everyone here');
  await guest.shot('learn-room-final');
});

test('someone the host has blocked cannot join the room @check12 @learn', async ({ newPhone }) => {
  const [host, guest] = await Promise.all([
    newPhone({ name: 'Hana', grants: SUBSCRIBER }),
    newPhone({ name: 'Ben' }),
  ]);
  const roomId = randomUUID();
  await host.person.call('createRoom', { roomId, quizId: 'fun-pub' });
  const code = String((await rooms.doc(roomId).get()).data()?.code);
  await Promise.all([host.openLink(`/room/${code}`), guest.openLink(`/room/${code}`)]);
  await guest.see('2 players');

  await host.tap('Ben');
  await host.tap('Block');
  await host.answer('Block');
  await host.see('1 player');
  await guest.see('Room not found');
  await guest.shot('learn-room-gone');
  await guest.tap('Close');

  await guest.tab('Learn');
  await guest.tap(/^Join room/);
  await guest.fill('Code', 'AB1');
  await guest.tap('Join room');
  await guest.see('A room code has 6 letters and digits.');
  await guest.fill('Code', code);
  await guest.tap('Join room');
  await guest.see('Room not found');
  await guest.shot('learn-room-refused');
  await host.see('1 player');
});

test('a Challenge shows its results to all three when the second friend finishes @check7 @learn', async ({
  newPhone,
}) => {
  const hana = await newPerson('Hana', SUBSCRIBER);
  const friends = await Promise.all([newPerson('Ben'), newPerson('Cy')]);
  for (const friend of friends) await makeFriends(hana, friend);
  const phones = await Promise.all([
    newPhone({ person: hana }),
    newPhone({ person: friends[0] }),
    newPhone({ person: friends[1] }),
  ]);
  const [host, ben, cy] = phones;

  await host.tab('Learn');
  await host.tap(/^Challenges/);
  await host.see('No Challenges yet');
  await host.shot('learn-challenges-empty');
  await host.tap('New Challenge');
  await host.tap(/^Quiz,/);
  await host.tap(/^Top shelf, General/);
  await host.tap('2 days');
  await host.shot('learn-challenge-new');
  await host.tap('Invite friends');
  await host.tap('Ben');
  await host.tap('Cy');
  await host.tap('Send Challenge');
  await host.see('3 players');

  const { docs } = await challengesOf(host.person.uid).get();
  const source = { kind: 'challenge', challengeId: docs[0]?.id ?? '' } as const;
  await Promise.all([
    playUnseen(ben.person, source, rightAndWrong(5, 3)),
    playUnseen(cy.person, source, rightAndWrong(7, 1)),
  ]);

  await ben.tab('Friends');
  await ben.tap(/^Top shelf,/);
  await ben.tap('Play');
  await playToSummary(ben, 9, 10);
  await ben.shot('learn-challenge-played');
  await ben.tap('Done');
  await expect(host.control('Ben, Finished')).toBeVisible();
  await host.notSee('7 of 10');
  await host.shot('learn-challenge-open');

  await cy.tab('Learn');
  await cy.tap(/^Challenges/);
  await cy.see('Your turn');
  await cy.shot('learn-challenges');
  await cy.tap(/Your turn$/);
  await cy.tap('Play');
  await playToSummary(cy, 9, 10);
  await cy.tap('Done');

  for (const phone of phones) {
    await expect(phone.control('1, Cy, 9 of 10')).toBeVisible();
    await expect(phone.control('2, Ben, 7 of 10')).toBeVisible();
  }
  await ben.notSee('Play');
  await ben.shot('learn-challenge-results');
});
