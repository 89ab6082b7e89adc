import { readFileSync } from 'node:fs';
import { formatCode } from '../../domain/codes';
import { friendshipsOf } from '../../functions/src/friends/refs';
import { functionUrl, TEST_OFFSET } from '../../scripts/stack/ports';
import { expect, newPerson, ORIGIN, Phone } from '../support/phones';
import { chooseName, createSignIn, passAgeGate } from '../support/signUp';
import { findQr, test } from './camera';

const NOT_FOUND = 'Code not found. Check it, or ask for a new one.';
const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

test('by code, through the whole life of a friendship @friends', async ({ newPhone }) => {
  const [ana, ben] = await Promise.all([newPhone({ name: 'Ana' }), newPhone({ name: 'Ben' })]);
  await ana.tab('Friends');
  await ana.see('No friends yet');
  await ana.shot('friends-tab-empty');
  await ana.tap('Copy');
  await ana.see('Copied');
  const code = await ana.clipboard();

  await ben.tab('Friends');
  await ben.tap('Type a code');
  await ben.fill('Friend code', 'K7M2');
  await ben.page.keyboard.press('Enter');
  await ben.see('A friend code has eight letters and digits.');
  await ben.shot('friends-add-invalid');
  await ben.fill('Friend code', ben.person.friendCode);
  await ben.see("That's your own code");
  await ben.fill('Friend code', 'oooo-oooo');
  await ben.see(NOT_FOUND);
  await ben.shot('friends-add-unknown');
  await ben.fill('Friend code', fullWidth(code.toLowerCase().replace(' ', '-')));
  await ben.see('Ana');
  await ben.shot('friends-add-card');
  expect((await friendshipsOf(ben.person.uid).get()).size).toBe(0);

  await ben.tap('Add friend, Ana');
  await ben.see('Request sent');
  await expect(ana.control('Friends, 1 new')).toBeVisible();
  await ana.shot('friends-tab-request');
  await ana.tap('Decline, Ben');
  await ben.tap('Add friend, Ana');
  await ana.see('Wants to be friends');
  await ben.tap('More about Ana');
  await ben.tap('Cancel request');
  await ana.notSee('Wants to be friends');

  await ben.tap('Add friend, Ana');
  await ana.tap('Accept, Ben');
  await ben.see('You are friends');
  await ana.openLink(`/friend/${ben.person.friendCode}`);
  await ana.see('You are already friends');
  await ana.tap('Close');
  await ana.tap('Ben');
  await ana.shot('friends-person');
  await ana.tap('Remove friend');
  await ana.answer('Remove');
  await ben.see('Not friends yet');

  await ana.tap('Show QR');
  await ana.tap('Reset code');
  await ana.answer('Reset code');
  await ana.notSee(code);
  await ben.tap('Add friend, Ana');
  await ben.see(NOT_FOUND);
});

test('by link: before sign-up, from a cold start, pasted and offline @friends', async ({
  newPhone,
  newInstall,
}) => {
  const [ana, cy, dee] = await Promise.all([
    newPhone({ name: 'Ana' }),
    newPerson('Cy'),
    newPerson('Dee'),
  ]);
  await ana.tab('Friends');
  await ana.tap('Share link');
  const link = `${ORIGIN}/friend/${ana.person.friendCode}`;
  await expect.poll(ana.clipboard).toContain(link);
  const message = await ana.clipboard();

  const ben = await newInstall({ link: `${link}/?fbclid=abc&utm_source=x` });
  await ben.see('An invite is waiting. It opens once you are signed in.');
  await ben.shot('friends-invite-waiting');
  await ben.openLink(link);
  await ben.openLink(`/friend/${cy.friendCode}`);
  await passAgeGate(ben);
  await createSignIn(ben);
  await ben.see('What should friends call you?');
  await ben.restart();
  await chooseName(ben, 'Ben');

  await ben.tap('Add friend, Ana');
  await ana.tap('Accept, Ben');
  await ben.see('You are friends');
  await ben.tap('Close');
  await ben.tap('Add friend, Cy');
  await ben.see('Request sent');
  await ben.tap('Close');
  await ben.tab('Friends');

  await ben.goOffline();
  await ben.restart(`/friend/${dee.friendCode}`);
  await ben.see('The code is kept in your inbox for later.');
  await ben.see('Needs a connection');
  await ben.shot('friends-add-offline');
  await ben.tap('Close');
  await ben.tab('Friends');
  await ben.restart();
  await ben.tab('Friends');
  await ben.see(formatCode(dee.friendCode));
  await ben.shot('friends-tab-offline');
  expect(findQr(await ben.page.screenshot())?.text).toContain(`${ORIGIN}/friend/`);
  await ben.tap(`${formatCode(dee.friendCode)}, Add friend`);
  await ben.goOnline();
  await ben.tap('Add friend, Dee');
  await ben.see('Request sent');

  await ben.fill('Friend code', `Hi!\n${message}\nSee you there.`);
  await ben.see('You are already friends');
  await expect(ben.field('Friend code')).toHaveValue(formatCode(ana.person.friendCode));
  await ben.tap('Close');
  await ben.tap('Inbox');
  await ben.see('Requests sent');
  await ben.notSee('Codes kept for later');
});

test('by QR: one tap on each phone, from a real screenshot @friends', async ({
  camera,
  newPhone,
}) => {
  const [ana, ben] = await Promise.all([
    newPhone({ name: 'Ana' }),
    newPhone({ name: 'Ben', ...camera.device }),
  ]);
  await ana.tab('Friends');
  await ana.see('No friends yet');
  const link = `${ORIGIN}/friend/${ana.person.friendCode}`;
  const onTheTab = findQr(await ana.page.screenshot());
  expect(onTheTab?.text).toBe(link);
  expect(onTheTab?.marginInModules).toBeGreaterThanOrEqual(4);

  await ana.tap('Show QR');
  await ana.see('Share picture');
  await ana.shot('friends-my-code');
  camera.pointAt(await ana.page.screenshot());
  await ben.tab('Friends');
  await ben.tap('Scan a QR');
  await ben.see('Ana');
  await ben.shot('friends-scan-card');

  await ben.tap('Add friend, Ana');
  await ana.see('Ben');
  await ana.shot('friends-my-code-request');
  await ana.tap('Accept, Ben');
  await ben.see('You are friends');
  await expect(ben.page.getByTestId('friend-card')).toHaveCount(1);
  await expect(ben.page.locator('video')).toBeVisible();

  const [download] = await Promise.all([
    ana.page.waitForEvent('download'),
    ana.tap('Share picture'),
  ]);
  expect(findQr(readFileSync(await download.path()))?.text).toBe(link);

  // Ana's phone has not been allowed its camera.
  await ana.tap('Back');
  await ana.tap('Scan a QR');
  await ana.see('Camera access is off');
  await ana.shot('friends-scan-denied');
  await ana.tap('Type a code');
  await expect(ana.field('Friend code')).toBeVisible();
});

test('without the app, a link shows its code and names nobody @friends', async ({
  page,
  request,
}) => {
  const { friendCode, name } = await newPerson('Anastasia');
  const link = `${functionUrl(TEST_OFFSET, 'links')}/friend/${friendCode}`;
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${link}/?fbclid=abc`);
  await expect(page.getByText(formatCode(friendCode))).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `winebeerguide://friend/${friendCode}`,
  );
  expect(await page.content()).not.toContain(name);
  await new Phone(page).shot('friends-landing');

  const german = await request.get(link, { headers: { 'Accept-Language': 'de-AT,en;q=0.5' } });
  expect(await german.text()).toContain('<html lang="de">');
});
