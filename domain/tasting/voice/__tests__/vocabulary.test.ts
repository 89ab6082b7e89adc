import { english } from '../../../../src/i18n/locales/en';
import { aromasIn } from '../understand';
import { Vocabulary } from '../vocabulary';

function hear(language: string, ignored: string, speech: string) {
  const { aromas } =
    language === 'en' ? english : require(`../../../../src/i18n/locales/${language}.json`);
  const vocabulary = new Vocabulary({ ...aromas, spoken: { ...aromas.spoken, ignored } });
  return aromasIn(vocabulary.read(speech));
}

test.each([
  ['sv', 'vet', 'Vet du, vete', ['wheat']],
  ['en', 'pine', 'pineapple', ['pineapple']],
  ['en', 'van', 'vanilla', ['vanilla']],
  ['en', 'a pea', 'vanilla peach', ['vanilla', 'peach']],
])('%s: ignoring "%s" cuts nothing out of a longer word', (language, ignored, speech, aromas) => {
  expect(hear(language, ignored, speech)).toEqual(aromas);
});

test.each([
  ['en', 'rosé', 'A Rosé, with cherry'],
  ['en', 'rosé', 'both rosés have cherry'],
  ['fi', 'voi olla', 'voi olla kirsikka'],
  ['ja', 'バランス', 'IPAバランスのよいチェリー'],
])('%s: "%s" is not heard as an aroma in "%s"', (language, ignored, speech) => {
  expect(hear(language, '', speech)).toHaveLength(2);
  expect(hear(language, ignored, speech)).toEqual(['cherry']);
});
