import fc from 'fast-check';
import type { Category } from '../../catalogue/kinds';
import { DAY } from '../../time';
import { withMarked, type Play } from '../attempts';
import { drawQuestions, localDate } from '../draw';
import { composeFeedback } from '../feedback';
import { masteryOf, NO_HISTORY, withOutcome } from '../mastery';
import { inLanguage, solutionOf, withoutSolution } from '../questions';
import { reschedule, type ReviewItem } from '../review';
import { makeQuestion, RIGHT } from './samples';

const NOW = Date.parse('2027-01-05T12:00:00Z');

describe('Mistakes review', () => {
  const answer = (item: ReviewItem | undefined, correct: boolean, day: number) =>
    reschedule(item, { questionId: 'q', chosen: 0, correct }, NOW + day * DAY);
  const dueOn = (day: number, streak: number): ReviewItem => ({
    version: 1,
    questionId: 'q',
    dueAt: NOW + day * DAY,
    streak,
  });

  test('a miss returns after 1, 2, 4 and 8 days, and then no more', () => {
    expect(answer(undefined, false, 0)).toEqual(dueOn(1, 0));
    expect(answer(dueOn(1, 0), true, 1)).toEqual(dueOn(3, 1));
    expect(answer(dueOn(3, 1), true, 3)).toEqual(dueOn(7, 2));
    expect(answer(dueOn(7, 2), true, 7)).toEqual(dueOn(15, 3));
    expect(answer(dueOn(15, 3), true, 15)).toBeUndefined();
  });

  test('another miss starts again, and an early right answer changes nothing', () => {
    expect(answer(dueOn(15, 3), false, 9)).toEqual(dueOn(10, 0));
    expect(answer(dueOn(15, 3), true, 9)).toEqual(dueOn(15, 3));
    expect(answer(undefined, true, 0)).toBeUndefined();
  });
});

describe('Insights', () => {
  type Run = [count: number, correct: boolean, category?: Category];
  const historyOf = (...runs: Run[]) =>
    runs
      .flatMap(([count, correct, category = 'wine']) =>
        Array.from({ length: count }, () => ({ correct, category })),
      )
      .reduce(
        (history, { correct, category }, index) =>
          withOutcome(history, makeQuestion(index, { category }), correct),
        NO_HISTORY,
      );
  const remarksOn = (...runs: Run[]) => composeFeedback(historyOf(...runs))[0]?.remarks;

  test.each([
    [4, 1, 80, 'strong'],
    [39, 10, 79, 'learning'],
    [3, 2, 60, 'learning'],
    [59, 41, 59, 'practise'],
    [0, 5, 0, 'practise'],
    [0, 4, 0, 'learning'],
    [0, 0, 0, 'learning'],
  ])('%i right and %i wrong is %i%%: %s', (right, wrong, percent, standing) => {
    expect(masteryOf(historyOf([right, true], [wrong, false]))[0]).toMatchObject({
      topic: 'grapes',
      percent,
      standing,
    });
  });

  test('only the last 100 answers of that topic count', () => {
    const [grapes, regions] = masteryOf(historyOf([60, false], [90, true]));
    expect(grapes).toMatchObject({ answered: 100, correct: 90 });
    expect(regions).toMatchObject({ answered: 0 });
  });

  test('feedback follows the figures', () => {
    expect(remarksOn([4, true])).toEqual([{ kind: 'tooFew' }]);
    expect(remarksOn([30, true])).toEqual([{ kind: 'strong' }, { kind: 'grapesFurther' }]);
    expect(remarksOn([10, false, 'spirits'], [10, true])).toEqual([
      { kind: 'practise' },
      { kind: 'improving' },
      { kind: 'weakSpot', category: 'spirits' },
      { kind: 'grapesBasics' },
    ]);
    expect(remarksOn([15, true], [5, false])).toEqual([
      { kind: 'learning' },
      { kind: 'slipping' },
      { kind: 'grapesBasics' },
    ]);
  });
});

test('a draw has no doubles, and repeats a seen question only when it must', () => {
  const ids = fc.uniqueArray(fc.nat(30).map(String), { maxLength: 25 });
  fc.assert(
    fc.property(ids, ids, fc.nat(20), fc.infiniteStream(fc.nat()), (pool, seen, count, dice) => {
      const drawn = drawQuestions(pool, count, seen, (limit) => dice.next().value % limit);
      const unseen = (list: string[]) => list.filter((id) => !seen.includes(id)).length;
      expect(drawn).toHaveLength(Math.min(count, pool.length));
      expect(pool.filter((id) => drawn.includes(id))).toHaveLength(drawn.length);
      expect(unseen(drawn)).toBe(Math.min(count, unseen(pool)));
    }),
  );
});

test("the date changes at the player's own midnight", () => {
  const midnightInKathmandu = Date.parse('2027-01-05T18:15:00Z');
  expect(localDate(midnightInKathmandu - 1, 345)).toBe('2027-01-05');
  expect(localDate(midnightInKathmandu, 345)).toBe('2027-01-06');
  expect(localDate(Date.parse('2027-01-01T09:59:00Z'), -600)).toBe('2026-12-31');
});

test('a question is asked in each of its languages, with nothing of its answer', () => {
  const { en } = makeQuestion(1).wording;
  const asked = withoutSolution(
    makeQuestion(1, { id: 'q', wording: { en, de: { ...en, text: 'Frage?' } } }),
  );
  expect(JSON.stringify(asked)).not.toMatch(/secret|correctIndex|wine/);
  expect(inLanguage(asked.wording, 'de').text).toBe('Frage?');
  expect(inLanguage(asked.wording, 'ja').text).toBe('Question 1?');
});

test('a reply that comes twice, or out of order, counts once', () => {
  const questions = [makeQuestion(1), makeQuestion(2)].map(withoutSolution);
  const start: Play = {
    attemptId: 'a',
    quizId: 'grapes',
    questions,
    marks: [],
    score: 0,
    finished: false,
    msLeft: null,
  };
  const mark = { ...solutionOf(makeQuestion(1)), chosen: RIGHT };
  const first = (play: Play) => withMarked(play, { mark, score: 1, finished: false }, 'secret-1');
  expect(first(first(start))).toEqual({ ...start, marks: [mark], score: 1 });
  const done = withMarked(first(start), { mark, score: 2, finished: true }, 'secret-2');
  expect(first(done)).toEqual({ ...start, marks: [mark, mark], score: 2, finished: true });
});
