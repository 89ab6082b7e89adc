import { hasPremium } from '../../../domain/subscription/entitlement';
import { DAY } from '../../../domain/time';
import { auth } from '../../../functions/src/shared/firebase';
import { readAccount } from '../../../functions/src/shared/users';
import { newCaller } from '../../../functions/test/callers';
import { grantModerator, grantSubscription, reinstate, revokeModerator } from '../accounts';

test('an operator grants a role and a subscription by e-mail', async () => {
  const { uid } = await newCaller('Member', { suspended: true });
  const email = (await auth.getUser(uid)).email!;
  await grantModerator(email.toUpperCase());
  await grantModerator(email);
  await grantSubscription(email, '30');
  await reinstate(email);
  const account = (await readAccount(uid))!;
  expect(account).toMatchObject({ roles: ['moderator'], suspended: false, trialUsed: false });
  expect([29, 31].map((days) => hasPremium(account, Date.now() + days * DAY))).toEqual([
    true,
    false,
  ]);

  await revokeModerator(email);
  expect(await readAccount(uid)).toMatchObject({ roles: [] });
  await expect(grantSubscription(email, 'soon')).rejects.toThrow('whole number');
  await expect(grantModerator('nobody@example.com')).rejects.toThrow('has no account');
});
