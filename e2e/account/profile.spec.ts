import { readFile } from 'node:fs/promises';
import { readAccount, settingsRef, userRef } from '../../functions/src/shared/users';
import { PASSWORD } from '../support/people';
import { expect, newPerson, signIn, SUBSCRIBER, test, type Phone } from '../support/phones';
import { startNote } from '../tasting/steps';

async function openSettings(phone: Phone) {
  await phone.tab('Profile');
  await phone.tap('Settings');
}

test('name, AI consent, units and icon are changed and kept @account', async ({ newPhone }) => {
  const phone = await newPhone({ grants: SUBSCRIBER });
  const { uid } = phone.person;
  await phone.tab('Profile');
  await phone.tap('Edit name');
  await phone.fill('Name', 'Cellar rat');
  await phone.tap('Back');
  await phone.answer('Keep editing');
  await phone.shot('profile-edit-name');
  await phone.tap('Save');
  await phone.see('Cellar rat');

  await phone.tap(/^Voice notes/);
  await phone.see(/may send the audio to Apple or Google/);
  await phone.shot('profile-consent');
  await phone.answer('Cancel');
  expect(await readAccount(uid)).toMatchObject({ aiConsentAt: null });
  await phone.tap(/^Voice notes/);
  await phone.answer('Allow');
  await expect(phone.control(/^Voice notes/)).toBeChecked();
  await phone.shot('profile');

  await phone.tap('Settings');
  await phone.tap('App icon, Classic');
  await phone.shot('profile-icon');
  await phone.tap('Seasonal');
  await expect(phone.page.locator('link[rel=icon]')).toHaveAttribute('data-variant', 'seasonal');
  await phone.tap('About');
  await phone.see("We don't sell or deliver alcohol");
  await phone.shot('profile-about');
  await phone.tap('Back');

  await phone.goOffline();
  await phone.tap(/^Distances/);
  await phone.tap('Miles');
  await phone.see('Miles');
  await phone.restart();
  await openSettings(phone);
  await phone.see('Miles');
  await phone.shot('profile-settings');
  await phone.goOnline();
  await expect
    .poll(async () => (await settingsRef(uid).get()).data())
    .toMatchObject({ units: 'mi', iconVariant: 'seasonal', aiVoiceOn: true });
});

test('data is exported, and deleting the account clears every phone @account', async ({
  newPhone,
}) => {
  const phone = await newPhone({ name: 'Leaver' });
  const { uid, email } = phone.person;
  const [second, switchedOff] = await Promise.all([
    newPhone({ person: phone.person }),
    newPhone({ person: phone.person }),
  ]);
  await expect.poll(() => switchedOff.everythingStored()).toContain(`user-${uid}`);
  await switchedOff.page.goto('about:blank');
  await openSettings(phone);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export my data'),
  ]);
  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported).toMatchObject({ account: { email, displayName: 'Leaver' }, notes: [] });
  expect(await phone.everythingStored()).toContain(uid);

  await phone.tap('Delete account');
  await phone.fill('Password', 'not the password');
  await phone.tap('Delete account');
  await phone.see('Wrong e-mail or password.');
  await phone.shot('profile-delete');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Delete account');
  await phone.answer('Delete');
  await phone.see('Your account has been deleted.');

  await switchedOff.restart();
  for (const each of [phone, second, switchedOff]) {
    await each.see('Get started');
    await expect.poll(() => each.everythingStored()).not.toContain(uid);
  }
  await signIn(phone, email);
  await phone.see('Wrong e-mail or password.');
});

test('a suspended account is shut out at once, and can be reinstated @account', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await userRef(phone.person.uid).update({ suspended: true });
  await phone.see('This account is suspended.');
  await phone.see('Export my data');
  await phone.shot('account-suspended');
  await userRef(phone.person.uid).update({ suspended: false });
  await phone.tab('Profile');
  await phone.see('Taster');

  await settingsRef(phone.person.uid).update({ language: 'de' });
  await phone.see('Profil');
  await userRef(phone.person.uid).update({ suspended: true });
  await phone.see('Abmelden');
  await phone.restart();
  await phone.see('Abmelden');
});

test('signing out warns of an unsynced note, and keeps it for that account only @account', async ({
  newPhone,
}) => {
  const [phone, other] = await Promise.all([newPhone(), newPerson('Other')]);
  async function signOut() {
    await openSettings(phone);
    await phone.tap(/^Sign out/);
  }
  async function switchTo(email: string) {
    await phone.answer('Sign out');
    await phone.see('Get started');
    await phone.goOnline();
    await signIn(phone, email);
    await phone.tab('Taste');
  }

  await phone.goOffline();
  await startNote(phone, 'Barrel sample');
  await phone.tap('Save');
  await signOut();
  await phone.see("1 change hasn't synced yet");
  await phone.shot('profile-sign-out');
  await switchTo(other.email);
  await phone.see('No notes yet');

  await signOut();
  await switchTo(phone.person.email);
  await phone.see('Barrel sample');
  const notesOf = async (uid: string) => (await userRef(uid).collection('notes').get()).size;
  await expect.poll(() => notesOf(phone.person.uid)).toBe(1);
  expect(await notesOf(other.uid)).toBe(0);
});
