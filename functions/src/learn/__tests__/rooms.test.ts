import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { MAX_PLAYERS, newPlayer, roomAnswerId, type Room } from '../../../../domain/learn/rooms';
import { HOUR, MINUTE } from '../../../../domain/time';
import { newCaller, SUBSCRIBER, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { lookUpCode } from '../../shared/codes';
import { publishQuizzes } from '../publishQuizzes';
import { answersIn, attemptsOf, progressRef, reviewItemsOf, rooms } from '../refs';
import { sweepRooms } from '../rooms/lifecycle';
import { renamePlayer } from '../userData';
import { BANK, DENIED, RIGHT, WRONG } from './support';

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
});

/** A room for a premium quiz of two questions. */
async function openRoom(...guests: Caller[]) {
  const roomId = randomUUID();
  await host.call('createRoom', { roomId, quizId: 'expert' });
  const read = async () => (await rooms.doc(roomId).get()).data() as Room;
  const { code } = await read();
  for (const guest of guests) await guest.call('joinRoom', { code });
  const answerPath = ({ uid }: Caller, index: number) =>
    `rooms/${roomId}/answers/${roomAnswerId(index, uid)}`;
  return {
    roomId,
    code,
    read,
    answerPath,
    ask: (index: number, now?: number) => host.call('openRound', { roomId, index }, now),
    answer: (
      player: Caller,
      index: number,
      chosen: number,
      fields = {},
      path = answerPath(player, index),
    ) =>
      setDoc(doc(clientOf(player.uid), path), {
        version: 1,
        authorId: player.uid,
        index,
        chosen,
        at: serverTimestamp(),
        ...fields,
      }),
  };
}

test('a free guest plays a premium quiz, and the room is written once a question', async () => {
  const { roomId, code, read, ask, answer } = await openRoom(ben);
  const lastWritten = async () => (await rooms.doc(roomId).get()).updateTime;
  await expect(ben.call('openRound', { roomId, index: 0 })).rejects.toThrow('notAllowed');
  await expect(ask(1)).rejects.toThrow('badInput');
  await ask(0);
  const seen = await Promise.all(
    ['', '/rounds/0'].map((path) => getDoc(doc(clientOf(ben.uid), `rooms/${roomId}${path}`))),
  );
  expect(seen[1]?.get('question.wording.en.options')).toHaveLength(3);
  expect(JSON.stringify(seen.map((each) => each.data()))).not.toMatch(/secret|correctIndex/);

  await answer(ben, 0, RIGHT);
  await ben.call('closeRound', { roomId, index: 0 });
  await expect(ben.call('closeRound', { roomId, index: 0, early: true })).rejects.toThrow(
    'notAllowed',
  );
  expect(await read()).toMatchObject({ currentIndex: 0, reveal: null });
  await answer(host, 0, WRONG);
  await host.call('closeRound', { roomId, index: 0 });
  const afterFirst = await read();
  expect(afterFirst).toMatchObject({
    currentIndex: 1,
    reveal: { correctIndex: RIGHT },
    players: { [host.uid]: { score: 0 } },
  });
  expect(afterFirst.players[ben.uid]?.score).toBeGreaterThanOrEqual(500);

  const written = await lastWritten();
  await ben.call('closeRound', { roomId, index: 0 });
  await ben.call('joinRoom', { code });
  await ask(1);
  await answer(ben, 1, WRONG);
  expect(await lastWritten()).toEqual(written);

  // The host has dropped out, so it falls to the guest once time is up.
  await ben.call('closeRound', { roomId, index: 1 }, Date.now() + MINUTE);
  expect(await read()).toMatchObject({ state: 'ended', currentIndex: 2 });
  await sweepRooms(Date.now() + 3 * HOUR);
  expect((await progressRef(ben.uid).get()).data()).toMatchObject({
    finished: 1,
    best: { expert: 1 },
  });
  expect((await reviewItemsOf(ben.uid).get()).size).toBe(1);
});

test('an answer is written by its author, once, while the question is open', async () => {
  const { roomId, ask, answer, answerPath } = await openRoom(ben);
  const refused = (attempt: Promise<unknown>) => expect(attempt).rejects.toMatchObject(DENIED);
  await refused(answer(ben, 0, RIGHT));
  await ask(0);
  await refused(answer(ben, 1, RIGHT));
  await refused(answer(cy, 0, RIGHT));
  await refused(answer(ben, 0, RIGHT, {}, answerPath(host, 0)));
  for (const fields of [
    { chosen: 3 },
    { chosen: -1 },
    { chosen: '1' },
    { at: new Date(0) },
    { score: 1000 },
    { authorId: host.uid },
  ])
    await refused(answer(ben, 0, RIGHT, fields));

  await answer(ben, 0, WRONG);
  await refused(answer(ben, 0, RIGHT));
  await refused(deleteDoc(doc(clientOf(ben.uid), answerPath(ben, 0))));
  expect((await getDoc(doc(clientOf(ben.uid), answerPath(ben, 0)))).get('chosen')).toBe(WRONG);
  const hostsPhone = clientOf(host.uid);
  await refused(getDoc(doc(hostsPhone, answerPath(ben, 0))));
  await refused(getDocs(collection(hostsPhone, `rooms/${roomId}/answers`)));
  await refused(
    updateDoc(doc(hostsPhone, `rooms/${roomId}`), { [`players.${host.uid}.score`]: 1000 }),
  );
  await refused(updateDoc(doc(hostsPhone, `rooms/${roomId}/rounds/0`), { closesAt: 0 }));
  await refused(getDoc(doc(clientOf(cy.uid), `rooms/${roomId}/rounds/0`)));

  await host.call('closeRound', { roomId, index: 0, early: true });
  await refused(answer(host, 0, RIGHT));
  await ask(1, Date.now() - MINUTE);
  await refused(answer(ben, 1, RIGHT));
});

test('an unknown, ended or idle code finds no room', async () => {
  await expect(ben.call('joinRoom', { code: 'ZZZZZZ' })).rejects.toThrow('roomNotFound');
  const ended = await openRoom(cy);
  await expect(cy.call('endRoom', { roomId: ended.roomId })).rejects.toThrow('notAllowed');
  await host.call('endRoom', { roomId: ended.roomId });
  await expect(ben.call('joinRoom', { code: ended.code })).rejects.toThrow('roomNotFound');

  const { code, read } = await openRoom();
  const { expiresAt } = await read();
  expect((expiresAt - Date.now()) / HOUR).toBeCloseTo(2, 1);
  await expect(ben.call('joinRoom', { code }, expiresAt)).rejects.toThrow('roomNotFound');
  await ben.call('joinRoom', { code }, expiresAt - 1);
});

test('the sweep deletes an abandoned room, and its players keep their answers', async () => {
  const { roomId, code, read, ask, answer } = await openRoom(ben);
  await ask(0);
  await answer(ben, 0, RIGHT);
  await host.call('closeRound', { roomId, index: 0, early: true });
  await sweepRooms(Date.now() + HOUR);
  expect(await read()).toMatchObject({ state: 'live' });

  await sweepRooms(Date.now() + 2 * HOUR);
  expect([
    await read(),
    await lookUpCode('room', code),
    await rooms.doc(roomId).listCollections(),
  ]).toEqual([undefined, undefined, []]);
  expect((await attemptsOf(ben.uid).get()).docs.map((attempt) => attempt.data())).toMatchObject([
    { roomId, score: 1 },
  ]);
});

test('of ten who rush for the last nine seats, exactly one is refused', async () => {
  const { roomId, code, read } = await openRoom();
  const seated = [
    host.uid,
    ...Array.from({ length: MAX_PLAYERS - 10 }, (_, seat) => `guest${seat}`),
  ];
  await rooms.doc(roomId).update({
    memberIds: seated,
    players: Object.fromEntries(seated.map((id) => [id, newPlayer(id)])),
  });
  const crowd = await Promise.all(Array.from({ length: 10 }, () => newCaller('Guest')));

  const outcomes = await Promise.all(
    crowd.map((guest) => guest.call('joinRoom', { code }).then(() => guest.uid, String)),
  );
  const { memberIds, players } = await read();
  expect(outcomes.filter((outcome) => !memberIds.includes(outcome))).toEqual([
    'Error: learn.errors.roomFull',
  ]);
  expect([memberIds.length, Object.keys(players).length]).toEqual([MAX_PLAYERS, MAX_PLAYERS]);
});

test('a block puts the guest out and keeps them out', async () => {
  const { code, read } = await openRoom(ben, cy);
  await host.call('blockUser', { userId: ben.uid });
  await cy.call('blockUser', { userId: host.uid });
  expect((await read()).memberIds).toEqual([host.uid]);
  await expect(ben.call('joinRoom', { code })).rejects.toThrow('roomNotFound');
});

test('a new name shows, and a deleted account leaves no trace', async () => {
  const { roomId, read, ask, answer } = await openRoom(ben);
  await ask(0);
  await answer(host, 0, RIGHT);
  await host.call('closeRound', { roomId, index: 0, early: true });
  await renamePlayer(ben.uid, 'Benedict');
  await host.call('deleteAccount', {});

  expect(await read()).toMatchObject({
    state: 'ended',
    players: { [ben.uid]: { name: 'Benedict' } },
  });
  expect(JSON.stringify(await read())).not.toContain(host.uid);
  expect((await answersIn(roomId).get()).size).toBe(0);
});
