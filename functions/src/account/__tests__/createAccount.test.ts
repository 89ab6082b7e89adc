import { DAY } from '../../../../domain/time';
import { newCaller, newSignIn } from '../../../test/callers';
import { lookUpCode } from '../../shared/codes';
import { db } from '../../shared/firebase';
import { readAccount, readDisplayName } from '../../shared/users';
import { signInExists, sweepAbandonedSignIns } from '../signIns';

const NOW = Date.parse('2027-06-15T12:00:00Z');
const adult = { displayName: ' Ana ', birthDate: '2009-06-15', country: 'FR' };

test('an adult gets a free account, a name and a friend code', async () => {
  const { uid, call } = await newSignIn();
  const account = await call(
    'createAccount',
    { ...adult, roles: ['moderator'], isSubscriber: true } as never,
    NOW,
  );

  expect(await readAccount(uid)).toEqual(account);
  expect(account).toMatchObject({ roles: [], isSubscriber: false, trialUsed: false });
  expect(await readDisplayName(uid)).toBe('Ana');
  expect(await lookUpCode('friend', account.friendCode)).toBe(uid);
});

test.each([
  ['2009-06-16', 'FR', 'underAge'],
  ['2007-01-01', 'US', 'underAge'],
  ['1980-01-01', 'SA', 'notAvailable'],
])('born %s in %s: %s, and the sign-in is deleted', async (birthDate, country, reason) => {
  const { uid, call } = await newSignIn();
  await expect(call('createAccount', { ...adult, birthDate, country }, NOW)).rejects.toThrow(
    reason,
  );

  expect(await signInExists(uid)).toBe(false);
  await expect(call('createAccount', adult, NOW)).rejects.toThrow('signedOut');
  expect(await readAccount(uid)).toBeUndefined();
});

test('repeating the call changes neither the birth date nor the code', async () => {
  const { uid, call } = await newSignIn();
  const first = await call('createAccount', adult, NOW);

  expect(await call('createAccount', { ...adult, birthDate: '2020-01-01' }, NOW)).toEqual(first);
  expect((await db.collection('codes').where('targetId', '==', uid).get()).size).toBe(1);
});

test('the sweep removes a sign-up abandoned for a week, and no account', async () => {
  const [abandoned, member] = await Promise.all([newSignIn(), newCaller('Ben')]);
  await sweepAbandonedSignIns(Date.now() + DAY);
  expect(await signInExists(abandoned.uid)).toBe(true);

  await sweepAbandonedSignIns(Date.now() + 8 * DAY);
  expect(await signInExists(abandoned.uid)).toBe(false);
  expect(await signInExists(member.uid)).toBe(true);
});
