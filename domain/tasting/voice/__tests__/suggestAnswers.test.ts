import fc from 'fast-check';
import english from '../../../../src/i18n/locales/en/aromas.json';
import { AROMA_IDS, COMMON_AROMAS } from '../../aromas';
import { standardFields, type GridField } from '../../grids';
import { answerSchema } from '../../notes';
import { suggestAnswers, withSuggestion } from '../suggestAnswers';

const wine = standardFields('wine', (id) => id).filter(({ type }) => type !== 'text');
const heard = (speech: string, words: unknown = english, fields: GridField[] = wine) =>
  Object.fromEntries(
    suggestAnswers(speech, fields, words).map(({ fieldId, value }) => [fieldId, value]),
  );

test.each<[string, object]>([
  [
    'Black cherries and violets, no oak, high acidity',
    { aromas: ['blackCherry', 'violet'], acidity: 4 },
  ],
  ['notes of green apple and pineapple', { aromas: ['greenApple', 'pineapple'] }],
  ['no oak or vanilla but smoky', { aromas: ['smoke'] }],
  ['no oak lots of lemon', { aromas: ['lemon'] }],
  ['I don’t get any cedar, and leather is absent', {}],
  ['peach, no wait, not peach, apricot', { aromas: ['apricot'] }],
  ['a pale rosé', {}],
  [
    'high acidity low tannins full-bodied very long finish',
    { acidity: 4, tannin: 2, body: 4, finish: 5 },
  ],
  ['acidity is high tannins are soft', { acidity: 4, tannin: 2 }],
  ['nice acidity high tannin light body', { tannin: 4, body: 2 }],
  ['bone dry, no tannin, acidity is not high', { sweetness: 1, tannin: 1, acidity: 2 }],
  ['not very sweet, really crisp', { sweetness: 2, acidity: 5 }],
  ['sour cherry and brown sugar, body 3', { aromas: ['sourCherry', 'brownSugar'], body: 3 }],
])('%s', (speech, expected) => expect(heard(speech)).toEqual(expected));

test('each of 200 or more aromas is heard by its name, and not when denied', () => {
  const { spoken: _spoken, ...names } = english;
  expect(Object.keys(names)).toEqual(AROMA_IDS);
  expect(AROMA_IDS.length).toBeGreaterThanOrEqual(200);
  expect(AROMA_IDS).toEqual(expect.arrayContaining(Object.values(COMMON_AROMAS).flat()));
  for (let from = 0; from < AROMA_IDS.length; from += 50) {
    const said = Object.values(names).slice(from, from + 50);
    expect(heard(said.join(', '))).toEqual({ aromas: AROMA_IDS.slice(from, from + 50) });
    expect(heard(said.map((name) => `no ${name}`).join(' '))).toEqual({});
  }
});

test('a language with no spaces, whose negation follows the noun', () => {
  const spoken = {
    ...english.spoken,
    notAfter: 'ない、なし',
    level4: '高い',
    traits: { acidity: '酸味' },
  };
  const japanese = { greenApple: '青リンゴ', apple: 'リンゴ', melon: 'メロン', oak: '樽', spoken };
  expect(heard('青りんごとメロンの香り樽香はない酸味が高い', japanese)).toEqual({
    aromas: ['greenApple', 'melon'],
    acidity: 4,
  });
});

test('a custom grid is filled by its own labels', () => {
  const fields: GridField[] = [
    { id: 'a', label: 'Head retention', type: 'scale' },
    { id: 'b', label: 'Sweetness', type: 'scale' },
    { id: 'c', label: 'Verdict', type: 'text' },
  ];
  const speech = 'Dry, with low head retention';
  expect(heard(speech, english, fields)).toEqual({ a: 2, b: 1, c: speech });
});

test('any jumble of tasting words gives answers that a note can hold', () => {
  const word = fc.constantFrom(
    ...'no or very high low acidity tannin dry sweet oak absent , the 5 酸'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 20 }), (words) =>
      Object.values(heard(words.join(' '))).every((value) => answerSchema.safeParse(value).success),
    ),
  );
});

test('keeping a suggestion loses nothing already entered', () => {
  expect(withSuggestion(['oak', 'plum'], ['plum', 'fig'])).toEqual(['oak', 'plum', 'fig']);
  expect(withSuggestion('Typed', 'Spoken')).toBe('Typed\nSpoken');
  expect(withSuggestion(2, 4)).toBe(4);
});
