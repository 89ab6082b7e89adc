import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CATEGORIES } from '../../../domain/catalogue/kinds';
import { makeQuestion } from '../../../domain/learn/__tests__/samples';
import { TOPICS, type Question } from '../../../domain/learn/questions';
import { QUIZ_TYPES, QUIZZES } from '../../../domain/learn/quizzes';
import { readQuestionFiles } from '../questionFiles';

describe('the questions', () => {
  const questions = readQuestionFiles();
  const optionsOf = (question: Question) => question.wording.en.options;
  const mean = (worth: (question: Question) => number) =>
    questions.reduce((sum, question) => sum + worth(question), 0) / questions.length;

  /** How much better than luck a player does who knows nothing and takes the option rated highest. */
  const edgeOf = (rate: (option: string, place: number) => number) =>
    mean((question) => {
      const ratings = optionsOf(question).map(rate);
      const favourites = ratings.filter((rating) => rating === Math.max(...ratings));
      const chance = ratings[question.correctIndex] === favourites[0] ? 1 / favourites.length : 0;
      return chance - 1 / ratings.length;
    });

  test('are 360 or more, all different, over every topic and category', () => {
    expect(questions.length).toBeGreaterThanOrEqual(360);
    expect(new Set(questions.map(({ wording }) => wording.en.text)).size).toBe(questions.length);
    expect(new Set(questions.map(({ topic }) => topic))).toEqual(new Set(TOPICS));
    expect(new Set(questions.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });

  test.each([0, 1, 2, 3])('do not favour position %i', (favoured) => {
    expect(Math.abs(edgeOf((_, place) => Number(place === favoured)))).toBeLessThan(0.05);
  });

  test('favour neither the longest nor the shortest option', () => {
    expect(Math.abs(edgeOf((option) => option.length))).toBeLessThan(0.05);
    expect(Math.abs(edgeOf((option) => -option.length))).toBeLessThan(0.05);
  });

  test('fill quizzes of all six types, and each is in one', () => {
    const quizzes = Object.values(QUIZZES);
    expect(new Set(quizzes.map(({ type }) => type))).toEqual(new Set(QUIZ_TYPES));
    expect(
      Object.entries(QUIZZES).filter(
        ([, { takes, length }]) => questions.filter(takes).length < length,
      ),
    ).toEqual([]);
    expect(questions.filter((question) => !quizzes.some(({ takes }) => takes(question)))).toEqual(
      [],
    );
  });
});

describe('a question file', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'questions-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const good = makeQuestion(1);
  const { en } = good.wording;

  function read(...questions: object[]) {
    // With the mark that some editors put at the start of a file.
    writeFileSync(
      path.join(folder, 'a.json'),
      `\ufeff${JSON.stringify({ version: 1, origin: 'model-written', questions })}`,
    );
    return readQuestionFiles(folder);
  }

  test('may hold translations', () => {
    const translated = { ...good, wording: { en, de: { ...en, text: 'Frage?' } } };
    expect(read(translated)).toEqual([translated]);
  });

  test.each([
    [{ correctIndex: 3 }, 'past the last option'],
    [{ wording: { en: { ...en, options: ['A', 'B', 'A'] } } }, 'Two options are the same'],
    [{ wording: { en, de: { ...en, options: ['A', 'B'] } } }, 'the same options'],
    [{ wording: { en, german: en } }, 'does not speak'],
    [{ wording: { de: en } }, 'wording.en'],
    [{ topic: 'history' }, 'questions[0].topic'],
  ])('is refused for %j', (fault, cause) => {
    expect(() => read({ ...good, ...fault })).toThrow(cause);
  });

  test('is refused when empty or when it repeats an id', () => {
    expect(() => read()).toThrow('holds no questions');
    expect(() => read(good, good)).toThrow('Two questions have the id');
  });
});
