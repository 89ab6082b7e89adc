import { utcDate } from '../../domain/time';
import { auth } from '../../functions/src/shared/firebase';
import { readAccount } from '../../functions/src/shared/users';
import { newEmail } from '../support/people';
import { expect, newPerson, signIn, test } from '../support/phones';
import { chooseName, createSignIn, enterBirthDate, passAgeGate } from '../support/signUp';

const TOO_YOUNG = "You're not old enough to use this app";
const yearsAgo = (years: number) =>
  utcDate(new Date().setUTCFullYear(new Date().getUTCFullYear() - years));

test('a 17-year-old is blocked, and stays so for the day @check1 @account', async ({
  newInstall,
}) => {
  const phone = await newInstall();
  await phone.see('Get started');
  await phone.shot('account-welcome');
  await phone.tap('Get started');
  await enterBirthDate(phone, yearsAgo(17));
  await phone.see(TOO_YOUNG);
  await phone.shot('account-under-age');

  await phone.tap('Back');
  await phone.tap('Get started');
  await phone.see(TOO_YOUNG);
  await phone.restart();
  await phone.tap('Get started');
  await phone.see(TOO_YOUNG);
  await expect(phone.field('Year')).toHaveCount(0);
});

test('sign-up resumes after each interruption, and survives a restart @account', async ({
  newInstall,
}) => {
  const phone = await newInstall();
  await phone.tap('Get started');
  await enterBirthDate(phone, '1990-2-30');
  await phone.see('Check the date. The year has four digits.');
  await phone.tap('Country, Ireland');
  await phone.fill('Search', 'uk');
  await phone.shot('account-country');
  await phone.tap('United Kingdom');
  await phone.shot('account-age-gate');
  await enterBirthDate(phone, '1990-2-28');
  await phone.see('Create your account');

  await phone.restart();
  await phone.tap('Create account');
  await phone.see('Enter a valid e-mail address.');
  const email = newEmail();
  await phone.goOffline();
  await createSignIn(phone, email);
  await phone.see('Needs a connection');
  await phone.shot('account-sign-up-offline');
  await phone.goOnline();
  await phone.tap('Create account');
  await phone.see('What should friends call you?');

  await phone.restart();
  await phone.see('What should friends call you?');
  await phone.shot('account-name');
  await chooseName(phone, 'Newcomer');
  await phone.tab('Profile');
  const { uid } = await auth.getUserByEmail(email);
  expect(await readAccount(uid)).toMatchObject({ birthDate: '1990-02-28', country: 'GB' });

  await phone.loseSignal();
  await phone.restart();
  await phone.tab('Profile');
});

test('the server refuses a child whose phone has a wrong clock @account', async ({
  newInstall,
}) => {
  const phone = await newInstall();
  await phone.page.clock.setSystemTime(yearsAgo(-2));
  await phone.tap('Get started');
  await enterBirthDate(phone, yearsAgo(17));
  const email = newEmail();
  await createSignIn(phone, email);
  await chooseName(phone, 'Too young');
  await phone.see(TOO_YOUNG);
  await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a first Google sign-in still meets the age gate @account', async ({ newInstall }) => {
  const phone = await newInstall();
  phone.page.on('dialog', (prompt) => prompt.accept(newEmail()));
  await phone.tap('I already have an account');
  await phone.tap('Continue with Google');
  await enterBirthDate(phone, '1985-1-1');
  await chooseName(phone, 'Newcomer');
  await expect(phone.control('Discover')).toBeVisible();
});

test('refusals say why, and a password can be reset @account', async ({ newInstall, request }) => {
  const [phone, { email }] = await Promise.all([newInstall(), newPerson('Forgetful')]);
  await signIn(phone, email, 'not the password');
  await phone.see('Wrong e-mail or password.');
  await phone.shot('account-sign-in-refused');
  await phone.tap('Forgot your password?');
  await phone.tap('Send link');
  await phone.see(`If ${email} has an account, a link is on its way.`);
  await phone.shot('account-reset');
  const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = process.env;
  const sent = await (
    await request.get(`http://${host}/emulator/v1/projects/${project}/oobCodes`)
  ).json();
  expect(sent.oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );

  await phone.restart();
  await passAgeGate(phone);
  await createSignIn(phone, email);
  await phone.see('That e-mail already has an account. Sign in instead.');
});
