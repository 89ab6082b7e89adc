import { randomUUID } from 'node:crypto';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import type { CallInput } from '../../../../domain/calls';
import type { Challenge } from '../../../../domain/learn/challenges';
import { DAY } from '../../../../domain/time';
import { newCaller, SUBSCRIBER, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { itemsOf, makeFriends, makeGroup } from '../../friends/__tests__/support';
import { sweepChallenges } from '../challenges';
import { publishQuizzes } from '../publishQuizzes';
import { challenges } from '../refs';
import { renamePlayer } from '../userData';
import { answer, BANK, DENIED, idsIn, play, RIGHT, start, WRONG } from './support';

let host: Caller;
let ben: Caller;
let cy: Caller;

beforeAll(() => publishQuizzes(BANK));
beforeEach(async () => {
  [host, ben, cy] = await Promise.all([
    newCaller('Hana', SUBSCRIBER),
    newCaller('Ben'),
    newCaller('Cy'),
  ]);
  for (const friend of [ben, cy]) await makeFriends(host, friend);
});

/** A premium quiz of two questions, sent to Ben and Cy. */
async function send(changes: Partial<CallInput<'createChallenge'>> = {}) {
  const challengeId = changes.challengeId ?? randomUUID();
  await host.call('createChallenge', {
    challengeId,
    quizId: 'expert',
    days: 2,
    title: 'Top shelf',
    friendIds: [ben.uid, cy.uid],
    groupIds: [],
    ...changes,
  });
  return {
    challengeId,
    source: { kind: 'challenge', challengeId } as const,
    read: async () => (await challenges.doc(challengeId).get()).data() as Challenge,
  };
}

test('results appear the moment the last invitee finishes, and the host may still play', async () => {
  const { challengeId, source, read } = await send();
  expect(await itemsOf(ben)).toMatchObject([{ target: { kind: 'challenge', id: challengeId } }]);
  const bens = await play(ben, source, [RIGHT, WRONG]);
  await send({ challengeId });
  expect(await itemsOf(ben)).toEqual([]);
  const onCysPhone = doc(clientOf(cy.uid), 'challenges', challengeId);
  expect((await getDoc(onCysPhone)).data()).toEqual(
    expect.objectContaining({ state: 'open', finishedIds: [ben.uid], scores: {} }),
  );
  await expect(updateDoc(onCysPhone, { scores: { [cy.uid]: 2 } })).rejects.toMatchObject(DENIED);

  expect(await play(ben, source, [RIGHT, RIGHT])).toMatchObject({ finished: true, score: 1 });
  expect(idsIn(await play(cy, source, [RIGHT, RIGHT]))).toEqual(idsIn(bens));
  expect(await read()).toMatchObject({ state: 'complete', scores: { [ben.uid]: 1, [cy.uid]: 2 } });

  await play(host, source, [WRONG, WRONG]);
  expect((await read()).scores).toEqual({ [ben.uid]: 1, [cy.uid]: 2, [host.uid]: 0 });
});

test('only an attempt at that Challenge counts, and only its members can make one', async () => {
  const [mine, other] = [
    await send({ quizId: 'regions', friendIds: [ben.uid] }),
    await send({ quizId: 'regions' }),
  ];
  await play(ben, { kind: 'quiz', quizId: 'regions' }, [RIGHT, RIGHT]);
  await play(ben, other.source, [RIGHT, RIGHT]);
  expect(await mine.read()).toMatchObject({ state: 'open', finishedIds: [] });
  await expect(start(cy, mine.source)).rejects.toThrow('challengeNotFound');
});

test('at the deadline the results hold those who finished', async () => {
  const { challengeId, source, read } = await send();
  const unwatched = await send({ days: 1 });
  const { createdAt, deadline } = await read();
  expect(deadline).toBe(createdAt + 2 * DAY);
  await play(ben, source, [RIGHT, WRONG]);
  const halfway = await play(cy, source, [RIGHT]);

  await ben.call('settleChallenge', { challengeId }, deadline - 1);
  expect((await read()).state).toBe('open');
  await ben.call('settleChallenge', { challengeId }, deadline);
  expect((await read()).state).toBe('expired');
  await answer(cy, halfway, 1, RIGHT, deadline);
  expect((await read()).scores).toEqual({ [ben.uid]: 1 });
  await expect(start(host, source, deadline)).rejects.toThrow('challengeOver');

  await sweepChallenges(deadline);
  expect((await unwatched.read()).state).toBe('expired');
  expect(await itemsOf(cy)).toEqual([]);
});

test.each<[string, (challengeId: string) => Promise<unknown>]>([
  ['is blocked by the host', () => host.call('blockUser', { userId: cy.uid })],
  ['blocks the host', () => cy.call('blockUser', { userId: host.uid })],
  ['deletes their account', () => cy.call('deleteAccount', {})],
  ['leaves', (challengeId) => cy.call('leaveChallenge', { challengeId })],
])('nobody waits for an invitee who %s', async (_, dropOut) => {
  const { challengeId, source, read } = await send();
  await play(ben, source, [RIGHT, RIGHT]);
  await dropOut(challengeId);
  expect(await read()).toMatchObject({ state: 'complete', scores: { [ben.uid]: 2 } });
  expect(JSON.stringify(await read())).not.toContain(cy.uid);
});

test('a Challenge outlives its host, and goes with its last member', async () => {
  const { challengeId, source, read } = await send({ friendIds: [ben.uid] });
  await host.call('deleteAccount', {});
  await renamePlayer(ben.uid, 'Benedict');
  await play(ben, source, [RIGHT, RIGHT]);
  expect(await read()).toMatchObject({ state: 'complete', names: { [ben.uid]: 'Benedict' } });
  expect(JSON.stringify(await read())).not.toContain(host.uid);
  await ben.call('leaveChallenge', { challengeId });
  expect(await read()).toBeUndefined();
});

test('it goes to a group, but not to a stranger, and lasts at most 7 days', async () => {
  const dee = await newCaller('Dee');
  await expect(send({ friendIds: [dee.uid] })).rejects.toThrow('nobody');
  await expect(send({ days: 8 as 7 })).rejects.toThrow('badInput');
  const { read } = await send({ friendIds: [], groupIds: [await makeGroup(host, dee)] });
  expect((await read()).memberIds).toEqual([host.uid, dee.uid]);
});
