import { randomUUID } from 'node:crypto';
import { formatCode } from '../../domain/codes';
import { flightsOf } from '../../functions/src/tasting/flightStore';
import { test } from '../friends/camera';
import { expect, newPerson, type Person, type Phone } from '../support/phones';

const DRINKS = ['Quokka Riesling', 'Quokka Chenin', 'Quokka Stout'];

const codeOf = async ({ uid }: Person) => (await flightsOf(uid))[0]?.code ?? '';

async function score(phone: Phone, letter: string, points: string) {
  await phone.tap(new RegExp(`^Glass ${letter}`));
  await phone.fill('Score (0–100)', points);
  await phone.tap('Save');
}

test('@check8 @tasting a blind flight shows a guest only letters until the host reveals it', async ({
  camera,
  newPhone,
}) => {
  const [host, guest] = await Promise.all([
    newPhone({ name: 'Ana' }),
    newPhone({ name: 'Ben', ...camera.device }),
  ]);
  await host.tab('Taste');
  await host.tap('Start flight');
  await host.fill('Name', 'Friday night');
  await host.tap(/^Blind tasting/);
  await host.tap('Start flight');
  await host.see('Add a drink.');
  for (const drink of DRINKS) {
    await host.fill('Drink', drink);
    await host.tap('Add');
  }
  await host.shot('tasting-flight-setup');
  await host.tap('Start flight');
  await host.see('Glass C');
  await host.notSee(/Quokka/);
  await host.shot('tasting-mat-host');
  await host.tap('Invite to the flight');
  const code = formatCode(await codeOf(host.person));
  await host.see(code);

  await guest.tab('Taste');
  await guest.tap('Join a flight');
  await guest.fill('Code', 'AAAA AAAA');
  await guest.shot('tasting-join');
  await guest.tap('Continue');
  await guest.see('Flight not found');
  await guest.shot('tasting-join-unknown');
  await guest.tap('Check the code');
  await guest.fill('Code', code.toLowerCase());
  await guest.tap('Continue');
  await guest.see(/Hosted by Ana/);
  await guest.shot('tasting-join-invitation');
  await guest.tap('Back');

  await host.tap('Show QR');
  await host.see('Share picture');
  await host.shot('tasting-flight-qr');
  camera.pointAt(await host.page.screenshot());
  await host.tap('Back');
  await guest.tap('Join a flight');
  await guest.tap('Scan a QR');
  await guest.tap('Join');
  await expect(guest.text(/^Glass .$/)).toHaveText(['Glass A', 'Glass B', 'Glass C']);
  await score(guest, 'A', '90');
  await host.see('Written: 1 of 3');
  await host.shot('tasting-flight-people');
  await host.tap('Mat');
  await score(host, 'A', '85');
  await guest.see('Written: 2 of 2');
  await guest.tap(/^Glass B/);
  await guest.fill('Score (0–100)', '70');
  await guest.tap('Close');
  await expect(guest.control(/^Glass B.*Draft$/)).toBeVisible();
  await guest.shot('tasting-mat-blind');

  const onGuestsPhone = (await guest.page.content()) + (await guest.everythingStored());
  expect(onGuestsPhone.includes('Friday night · A')).toBe(true);
  expect(onGuestsPhone.includes('Quokka')).toBe(false);

  await host.tap('Reveal');
  await host.tap('A, Quokka Riesling');
  await host.shot('tasting-reveal');
  await host.tap('Quokka Chenin');
  await host.tap('Reveal to everyone');
  for (const drink of DRINKS) await guest.see(drink);
  await guest.shot('tasting-mat-revealed');
  await guest.tap('Scores');
  await expect(guest.page.getByTestId('score-card').first()).toHaveText(
    /Quokka Chenin.*87\.5.*Ana85Ben90/,
  );
  await guest.shot('tasting-scores');

  await host.tap('Close flight');
  await host.answer('Close flight');
  await guest.tap('Back');
  await guest.tap(/^Quokka Chenin/);
  await guest.see("This flight is closed, so the note can't be edited.");
  await expect(guest.control('Save')).toBeHidden();
  await guest.shot('tasting-note-closed');
});

test('@tasting an invited guest’s mat opens with no signal, and notes that miss the closing are kept', async ({
  newPhone,
}) => {
  const [host, guest] = await Promise.all([newPerson('Ana'), newPhone({ name: 'Ben' })]);
  const flightId = randomUUID();
  const drinks = DRINKS.map((drinkName) => ({ drinkName }));
  await host.call('createFlight', { flightId, name: 'Cellar', blind: true, drinks });
  const target = { kind: 'flight', id: await codeOf(host) } as const;
  await guest.openLink(`/flight/${target.id}`);
  await guest.see(/Hosted by Ana/);
  await guest.tap('Back');
  await guest.tab('Friends');
  await guest.tap('Type a code');
  await guest.fill('Friend code', target.id);
  await guest.see('Cellar');
  await guest.shot('friends-add-flight-code');
  await guest.tap('Open');
  await guest.see(/3 drinks/);
  await guest.tap('Back');
  await guest.tap('Close');

  await guest.person.call('requestFriend', { code: host.friendCode });
  await host.call('acceptFriend', { userId: guest.person.uid });
  await host.call('sendToFriends', {
    friendIds: [guest.person.uid],
    groupIds: [],
    target,
    title: 'Cellar',
  });
  await guest.tab('Friends');
  await guest.tap(/^Cellar,/);
  await guest.tap('Join');
  await score(guest, 'A', '70');
  await guest.see('Your note is in');

  await guest.goOffline();
  await guest.restart();
  await guest.tab('Taste');
  await guest.tap('Flights 1');
  await guest.shot('tasting-home-flights');
  await guest.tap(/^Cellar,/);
  await guest.see('Needs a connection');
  await score(guest, 'A', '75');
  await score(guest, 'B', '80');
  await expect(guest.text('Waiting to sync')).toHaveCount(2);
  await guest.shot('tasting-mat-offline');
  await guest.tap(/^Glass C/);
  await guest.fill('Score (0–100)', '85');

  await host.call('revealFlight', { flightId, order: [0, 1, 2] });
  await host.call('closeFlight', { flightId });
  await guest.goOnline();
  await guest.see('This flight is closed. Saving keeps this as a personal note.');
  await guest.tap('Save');
  await guest.tap('Back');
  await guest.tap('My notes 4');
  for (const note of [/Riesling.* 70$/, /Riesling.* 75$/, /Chenin.* 80$/, /Stout.* 85$/])
    await expect(guest.control(note)).toBeVisible();
});
