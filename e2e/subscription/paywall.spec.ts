import { userRef } from '../../functions/src/shared/users';
import { expect, test, type Phone } from '../support/phones';

async function setStore(phone: Phone, from: string, to: string) {
  await phone.tap(from);
  await phone.tap(to);
}

test('a trial is bought once, lapses, and is followed by a paid plan @subscription', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tab('Profile');
  await phone.goOffline();
  await phone.tap(/^Voice notes/);
  await phone.see('Needs a connection');
  await phone.shot('paywall-offline');
  await phone.goOnline();
  await phone.see('Monthly');
  await phone.see('Yearly');
  await phone.shot('paywall');

  await phone.tap('Restore purchase');
  await phone.see('There is no purchase to restore.');
  await phone.answer('OK');
  await setStore(phone, 'Normal', 'Failing');
  await phone.tap('Start 7-day free trial');
  await phone.see(/nothing was charged/);
  await phone.answer('OK');
  await setStore(phone, 'Failing', 'Cancelled');
  await phone.tap('Start 7-day free trial');
  await setStore(phone, 'Cancelled', 'Slow');
  await phone.tap('Start 7-day free trial');
  await expect(phone.control('Start 7-day free trial')).toHaveAttribute('aria-busy', 'true');
  await phone.see("You're a subscriber");
  await phone.shot('paywall-subscribed');

  await phone.restart();
  await userRef(phone.person.uid).update({ premiumUntil: Date.now() - 60_000 });
  await phone.tab('Profile');
  await phone.tap(/Everything you made is still yours/);
  await phone.tap(/^Monthly/);
  await phone.notSee('Start 7-day free trial');
  await phone.tap('Subscribe');
  await phone.see("You're a subscriber");
  expect((await userRef(phone.person.uid).get()).data()).toMatchObject({
    subPlan: 'monthly',
    trialUsed: true,
  });
});

test('a purchase cut off from the server is redeemed on reconnecting @subscription', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tab('Profile');
  await phone.tap(/^Go further/);
  await setStore(phone, 'Normal', 'Slow');
  await phone.tap('Start 7-day free trial');
  await phone.goOffline();
  await phone.see('Needs a connection');
  await phone.answer('OK');
  await phone.notSee("You're a subscriber");
  await phone.goOnline();
  await phone.see("You're a subscriber");
});
