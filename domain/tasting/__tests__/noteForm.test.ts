import { standardFields } from '../grids';
import {
  blankForm,
  carryOver,
  changesNote,
  formOf,
  noteFormSchema,
  noteOf,
  withAnswer,
} from '../noteForm';
import { noteSchema, type Note } from '../notes';

const check = (typed: object) =>
  noteFormSchema.safeParse({ ...blankForm(undefined, 'cider'), drinkName: ' Perry ', ...typed });
const faultsOf = (typed: object) => check(typed).error?.issues.map(({ path }) => path[0]);

test('a drink’s name alone makes a note', () => {
  const note = noteOf(check({}).data!, 5);
  expect(noteSchema.parse(note)).toEqual({
    drinkName: 'Perry',
    category: 'cider',
    gridId: 'cider',
    values: {},
    createdAt: 5,
  });
});

test.each([
  ['0', 0],
  [' 100 ', 100],
  ['８８', 88],
])('the score %j is read as %d', (score, expected) => {
  expect(check({ score }).data?.score).toBe(expected);
});

test.each(['101', '-1', '8.5', '8,5', '1e2', 'ninety'])('the score %j is refused', (score) => {
  expect(faultsOf({ score })).toEqual(['score']);
});

test('every fault is reported at once', () => {
  expect(faultsOf({ drinkName: ' ', vintage: '19', score: 'x' })?.sort()).toEqual([
    'drinkName',
    'score',
    'vintage',
  ]);
});

test('opening and saving a note changes nothing in it', () => {
  const note: Note = {
    drinkId: 'd',
    drinkName: 'Junmai',
    producerName: 'P',
    category: 'sake',
    gridId: 'wine',
    vintage: 2020,
    score: 0,
    values: { body: 2, aromas: ['pear'], comments: ' Soft\n' },
    createdAt: 7,
  };
  expect(noteOf(noteFormSchema.parse(formOf(note)), 7)).toEqual(note);
});

test('another grid keeps the answers it has a place for, and says when it has none', () => {
  const beer = standardFields('beer', String);
  const answers = { tannin: 4, body: 3, comments: 'Firm' };
  expect(carryOver(answers, beer)).toEqual({ kept: { body: 3, comments: 'Firm' }, loses: true });
  expect(carryOver(withAnswer(answers, 'tannin', undefined), beer).loses).toBe(false);
});

test('a draft that was already saved changes nothing, so it cannot undo a later edit', () => {
  const values = { fizz: 2, aromas: ['pear'] };
  const draft = { ...blankForm(undefined, 'cider'), drinkName: ' Perry ', score: '88 ', values };
  const saved = { ...noteOf(check(draft).data!, 5), values: { aromas: ['pear'], fizz: 2 } };
  expect(changesNote(draft, saved)).toBe(false);
  for (const typed of [{ score: '89' }, { score: '8x' }, { drinkName: 'Cider' }, { values: {} }])
    expect(changesNote({ ...draft, ...typed }, saved)).toBe(true);
});
