import { randomUUID } from 'node:crypto';
import { db } from '../../functions/src/shared/firebase';
import { expect, newPerson, SUBSCRIBER, test } from '../support/phones';

test('@friends invites opened with no signal are kept, and a mat notices a dead spot', async ({
  newPhone,
}) => {
  const host = await newPerson('Host', SUBSCRIBER);
  const id = randomUUID();
  await host.call('createRoom', { roomId: id, quizId: 'fun-pub' });
  await host.call('createFlight', {
    flightId: id,
    name: 'Cellar',
    blind: true,
    drinks: [{ drinkName: 'Barrel sample' }],
  });
  const guest = await newPhone();

  await guest.goOffline();
  for (const kind of ['flight', 'room']) {
    await guest.openLink(`/${kind}/${(await db.doc(`${kind}s/${id}`).get()).get('code')}`);
    await guest.see('Needs a connection');
    await guest.tap('Back');
  }
  await guest.tab('Friends');
  await guest.see('Codes kept for later');
  await guest.shot('friends-kept-codes');
  await guest.goOnline();
  await guest.restart();
  await guest.tab('Friends');
  await guest.tap(/, Join room$/);
  await guest.see('Waiting for the host');
  await guest.tap('Back');
  await guest.see('Join a flight');
  await expect(guest.control(/, Join room$/)).toHaveCount(0);
  await guest.tap(/, Join a flight$/);
  await guest.tap('Join');
  await guest.see('Glass A');

  await guest.loseSignal();
  await guest.see('Needs a connection');
  await host.call('revealFlight', { flightId: id, order: [0] });
  await guest.goOnline();
  await guest.see('Barrel sample');
});
