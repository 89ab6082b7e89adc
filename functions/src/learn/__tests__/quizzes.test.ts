import { collection, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { DAY, HOUR, MINUTE } from '../../../../domain/time';
import { newCaller, SUBSCRIBER } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { settingsRef } from '../../shared/users';
import { publishQuizzes } from '../publishQuizzes';
import { readQuestion, withdrawQuestion } from '../questionBank';
import { progressRef } from '../refs';
import { answer, BANK, DENIED, idsIn, play, RIGHT, start, WRONG } from './support';

const NOON = Date.parse('2021-01-05T12:00:00Z');
const SHORT = { kind: 'quiz', quizId: 'regions' } as const;
const EXAM = { kind: 'quiz', quizId: 'mock-foundation' } as const;
const REVIEW = { kind: 'review' } as const;

beforeAll(() => publishQuizzes(BANK));

test('an answer reaches a phone only after the player has given theirs', async () => {
  const ana = await newCaller('Ana');
  const quiz = await start(ana, SHORT);
  const phone = clientOf(ana.uid);
  const readable = await Promise.all(
    ['quizzes', `users/${ana.uid}/attempts`].map((path) => getDocs(collection(phone, path))),
  );
  expect(
    JSON.stringify([quiz, readable.map(({ docs }) => docs.map((each) => each.data()))]),
  ).not.toMatch(/secret|correctIndex/);
  await expect(getDoc(doc(phone, `questions/${idsIn(quiz)[0]}`))).rejects.toMatchObject(DENIED);
  await expect(getDocs(collection(phone, 'questions'))).rejects.toMatchObject(DENIED);
  await expect(answer(ana, quiz, 1, RIGHT)).rejects.toThrow('badInput');
  await expect(answer(ana, quiz, 0, 3)).rejects.toThrow('badInput');

  const marked = {
    mark: { chosen: WRONG, correctIndex: RIGHT, explanation: { en: 'The secret.' } },
    score: 0,
    finished: false,
  };
  expect(await answer(ana, quiz, 0, WRONG)).toEqual(marked);
  expect(await answer(ana, quiz, 0, RIGHT)).toEqual(marked);
  expect(await start(ana, SHORT)).toEqual({ ...quiz, marks: [marked.mark] });

  await answer(ana, quiz, 1, RIGHT);
  const other = await start(ana, { kind: 'quiz', quizId: 'grapes' });
  expect(await answer(ana, { ...other, attemptId: quiz.attemptId }, 0, RIGHT)).toMatchObject({
    mark: null,
  });
});

test('a free account cannot start a premium quiz alone, host, or write a score', async () => {
  const ana = await newCaller('Ana');
  await expect(start(ana, EXAM)).rejects.toThrow('needsSubscription');
  await expect(ana.call('createRoom', { roomId: 'r', quizId: 'grapes' })).rejects.toThrow(
    'needsSubscription',
  );
  await expect(
    ana.call('createChallenge', {
      challengeId: 'c',
      quizId: 'grapes',
      days: 1,
      title: '',
      friendIds: [],
      groupIds: [],
    }),
  ).rejects.toThrow('needsSubscription');

  const { attemptId } = await start(ana, SHORT);
  const own = (path: string) => doc(clientOf(ana.uid), `users/${ana.uid}/${path}`);
  await expect(updateDoc(own(`attempts/${attemptId}`), { score: 2 })).rejects.toMatchObject(DENIED);
  for (const path of ['attempts/new', 'learning/progress', 'learning/history', 'reviewItems/q'])
    await expect(setDoc(own(path), { version: 1, score: 2 })).rejects.toMatchObject(DENIED);
});

test('a finished quiz counts once, keeps the best score, and can be played again', async () => {
  const ana = await newCaller('Ana');
  const first = await play(ana, SHORT, [RIGHT, RIGHT]);
  expect(await answer(ana, first, 1, RIGHT)).toMatchObject({ score: 2, finished: true });
  await play(ana, SHORT, [RIGHT, WRONG]);

  expect((await progressRef(ana.uid).get()).data()).toEqual({
    version: 1,
    finished: 2,
    best: { regions: 2 },
    open: {},
    daily: null,
  });
  const exported = JSON.parse((await ana.call('exportMyData', {})).json);
  expect(exported.attempts.map(({ score }: { score: number }) => score).sort()).toEqual([1, 2]);
  expect(exported.mastery[1]).toMatchObject({ topic: 'regions', answered: 4, percent: 75 });
});

test("the daily quiz is the same ten for everyone on a date, and changes at the player's midnight", async () => {
  const [tokyo, lisbon] = await Promise.all([newCaller('Aoi'), newCaller('Rui')]);
  const inTokyo = (now: number) => start(tokyo, { kind: 'daily', utcOffset: 540 }, now);
  const inLisbon = (now: number) => start(lisbon, { kind: 'daily', utcOffset: 0 }, now);
  const midnightInTokyo = NOON + 3 * HOUR;

  const [fifth, alsoFifth] = await Promise.all([
    inTokyo(midnightInTokyo - 1),
    inLisbon(midnightInTokyo),
  ]);
  expect(fifth.questions).toHaveLength(10);
  expect(idsIn(alsoFifth)).toEqual(idsIn(fifth));

  const sixth = await inTokyo(midnightInTokyo);
  expect(idsIn(sixth).filter((id) => idsIn(fifth).includes(id))).toEqual([]);
  expect(idsIn(await inLisbon(NOON + DAY))).toEqual(idsIn(sixth));
});

test('a missed question comes back the next day, until it is known', async () => {
  const ana = await newCaller('Ana');
  const [missed] = idsIn(await play(ana, SHORT, [WRONG, RIGHT], NOON));
  for (const day of [1, 3, 7, 15]) {
    expect(await start(ana, REVIEW, NOON + day * DAY - 1)).toBeNull();
    expect(idsIn(await play(ana, REVIEW, [RIGHT], NOON + day * DAY))).toEqual([missed]);
  }
  expect(await start(ana, REVIEW, NOON + 300 * DAY)).toBeNull();
});

test("an exam runs on the server's clock", async () => {
  const ana = await newCaller('Ana', SUBSCRIBER);
  const exam = await play(ana, EXAM, [RIGHT], NOON);
  expect(await start(ana, EXAM, NOON + 15 * MINUTE)).toMatchObject({
    attemptId: exam.attemptId,
    msLeft: 5 * MINUTE,
  });
  expect(await answer(ana, exam, 1, RIGHT, NOON + 21 * MINUTE)).toMatchObject({
    mark: { chosen: RIGHT },
    score: 1,
    finished: true,
  });
  expect(await answer(ana, exam, 2, RIGHT, NOON + 21 * MINUTE)).toEqual({
    mark: null,
    score: 1,
    finished: true,
  });

  const { attemptId } = await play(ana, EXAM, [RIGHT, RIGHT], NOON + HOUR);
  expect(await ana.call('handInExam', { attemptId }, NOON + DAY)).toEqual({
    mark: null,
    score: 2,
    finished: true,
  });
});

test('written feedback takes a subscription, consent and the toggle', async () => {
  const [free, ana] = await Promise.all([newCaller('Fay'), newCaller('Ana', SUBSCRIBER)]);
  await expect(free.call('writeFeedback', {})).rejects.toThrow('needsSubscription');
  await ana.call('setAiConsent', { given: true });
  await expect(ana.call('writeFeedback', {})).rejects.toThrow('aiOff');

  await settingsRef(ana.uid).set({ aiFeedbackOn: true }, { merge: true });
  await play(ana, { kind: 'quiz', quizId: 'grapes' }, Array(5).fill(WRONG));
  expect((await ana.call('writeFeedback', {}))[0]).toEqual({
    topic: 'grapes',
    remarks: [{ kind: 'practise' }, { kind: 'grapesBasics' }],
  });

  await ana.call('setAiConsent', { given: false });
  await expect(ana.call('writeFeedback', {})).rejects.toThrow('aiOff');
});

test('a withdrawn question stays out of quizzes and reviews until it is edited', async () => {
  const ana = await newCaller('Ana');
  const [flagged = '', sound] = idsIn(await play(ana, SHORT, [WRONG, RIGHT], NOON));
  const { slug } = await readQuestion(flagged);
  await withdrawQuestion(flagged);
  expect(await start(ana, REVIEW, NOON + DAY)).toBeNull();
  expect(idsIn(await play(ana, SHORT, [RIGHT]))).toEqual([sound]);

  expect(await publishQuizzes(BANK)).toEqual({ written: 0, removed: 0, withdrawn: [slug] });
  expect(idsIn(await play(ana, SHORT, [RIGHT]))).toEqual([sound]);

  const edited = BANK.slice(1).map((question) =>
    question.id === slug ? { ...question, correctIndex: 2 } : question,
  );
  expect(await publishQuizzes(edited)).toEqual({ written: 1, removed: 1, withdrawn: [] });
  expect(idsIn(await start(ana, SHORT))).toContain(flagged);
  expect(await publishQuizzes(BANK)).toEqual({ written: 2, removed: 0, withdrawn: [] });
});
