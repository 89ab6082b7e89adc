import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';
import { calls, type CallName } from '../../../domain/calls';
import { HOUR } from '../../../domain/time';
import { MODERATOR, newCaller, SUBSCRIBER } from '../../test/callers';
import { makeFriends } from '../../test/makeFriends';
import { clientOf } from '../../test/rules';
import { documentsMentioning } from '../../test/scanDatabase';
import { account as accountFeature } from '../account';
import { features } from '../features';
import { BANK } from '../learn/__tests__/support';
import { publishQuizzes } from '../learn/publishQuizzes';
import { auth, db } from '../shared/firebase';
import { readAccount } from '../shared/users';
import * as life from './fullLife';

const sweepLater = () => accountFeature.sweep!(Date.now() + 2 * HOUR, features);

async function liveFully(firstName: string, laterName: string) {
  const [leaver, friend] = await Promise.all([
    newCaller(firstName, MODERATOR),
    newCaller('Ana', { ...MODERATOR, ...SUBSCRIBER }),
  ]);
  const { calls: callsMade } = jest.spyOn(leaver, 'call').mock;
  const { email = '' } = await auth.getUser(leaver.uid);
  const cast = { leaver, friend, email };
  await Promise.all([life.subscribe(cast), makeFriends(friend, leaver)]);
  const parts = [life.meetPeople, life.studyInGroups, life.taste, life.learn, life.curate];
  await Promise.all(parts.map((part) => part(cast)));
  const laterCode = await life.changeNameAndCode(cast, laterName);
  const traces = () =>
    documentsMentioning(leaver.uid, email, firstName, laterName, leaver.friendCode, laterCode);
  return { ...cast, callsMade, traces };
}

beforeAll(async () => {
  process.env.FUNCTIONS_EMULATOR = 'true';
  await publishQuizzes(BANK);
});
afterEach(() => jest.restoreAllMocks());

test('someone who has made every call gets their data, and then leaves no trace', async () => {
  const { leaver, friend, email, callsMade, traces } = await liveFully('Zephyrine', 'Quillon');
  const account = await readAccount(leaver.uid);
  const { json } = await leaver.call('exportMyData', {});
  await leaver.call('exportMore', { list: 'notes', after: 'a' });
  const exported: Record<string, unknown> = JSON.parse(json);
  expect(exported.account).toMatchObject({ email, displayName: 'Quillon', trialUsed: true });
  const lists = Object.entries(exported).filter(
    ([, list]) => Array.isArray(list) && list.length > 0,
  );
  expect(
    lists
      .map(([name]) => name)
      .sort()
      .join(' '),
  ).toBe(
    'attempts blocks challenges claims flights friends grids groups inbox mastery notes ' +
      'producerSeats reports reviewItems saves suggestions',
  );
  expect(json).not.toContain(friend.uid);
  expect(await traces()).toEqual(
    expect.arrayContaining([
      `users/${friend.uid}/friendList/all`,
      expect.stringMatching(/^rooms\/.+\/answers\//),
    ]),
  );

  const earlierCalls = [...callsMade];
  await leaver.call('deleteAccount', {});
  expect(await traces()).toEqual([]);
  await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  const { notes } = JSON.parse((await friend.call('exportMyData', {})).json);
  expect(notes).toHaveLength(5);

  // A new call fails this until the leaver makes it in fullLife.ts.
  const made = new Set<CallName>(['createAccount', ...callsMade.map(([name]) => name)]);
  expect(made).toEqual(new Set(Object.keys(calls)));

  // Each call again, as if from a second phone whose account was checked just before the deletion.
  const handlers = Object.assign({}, ...features.map((feature) => feature.handlers));
  const context = { uid: leaver.uid, now: Date.now(), account, features };
  for (const [name, input] of earlierCalls)
    await handlers[name](calls[name].input.parse(input), context).catch(() => undefined);
  expect(await traces()).toEqual([]);
}, 180_000);

test('a deletion cut off at every step ends access at once, and the sweep finishes it', async () => {
  const { leaver, email, traces } = await liveFully('Ysolde', 'Xanthippe');
  const steps = [
    jest.spyOn(auth, 'deleteUser'),
    ...features.filter(({ eraseUser }) => eraseUser).map((each) => jest.spyOn(each, 'eraseUser')),
    jest.spyOn(db, 'recursiveDelete'),
  ];
  for (const step of steps) step.mockRejectedValueOnce(new Error('Cut off'));

  await expect(leaver.call('deleteAccount', {})).rejects.toThrow('Cut off');
  await expect(leaver.call('serverTime', {})).rejects.toThrow('noAccount');
  const details = { displayName: 'Ysolde', birthDate: '1990-05-17', country: 'FR' };
  await expect(leaver.call('createAccount', details)).rejects.toThrow('signedOut');
  await assertFails(getDoc(doc(clientOf(leaver.uid), `users/${leaver.uid}/notes/one`)));

  for (let left = steps.length - 1; left > 0; left--)
    await expect(sweepLater()).rejects.toThrow('Cut off');
  await sweepLater();
  expect(await traces()).toEqual([]);
  await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}, 180_000);

test('a deletion that keeps failing holds up no other', async () => {
  const [stuck, later] = await Promise.all([newCaller('Ana'), newCaller('Ben')]);
  const deleteUser = auth.deleteUser.bind(auth);
  const step = jest.spyOn(auth, 'deleteUser').mockRejectedValue(new Error('Cut off'));
  for (const leaver of [stuck, later])
    await expect(leaver.call('deleteAccount', {})).rejects.toThrow('Cut off');

  step.mockImplementation((uid) =>
    uid === stuck.uid ? Promise.reject(new Error('Stuck')) : deleteUser(uid),
  );
  await expect(sweepLater()).rejects.toThrow('Stuck');
  expect((await db.collection('deletions').get()).docs.map(({ id }) => id)).toEqual([stuck.uid]);
});
