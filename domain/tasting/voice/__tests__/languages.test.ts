import { english } from '../../../../src/i18n/locales/en';
import { LANGUAGES } from '../../../languages';
import { AROMA_IDS } from '../../aromas';
import { aromasIn, levelsIn } from '../understand';
import { Vocabulary } from '../vocabulary';

describe.each(LANGUAGES)('%s', (language) => {
  const { aromas } =
    language === 'en' ? english : require(`../../../../src/i18n/locales/${language}.json`);

  test('hears each aroma by its own name', () => {
    const vocabulary = new Vocabulary(aromas);
    const heard = (id: string) => aromasIn(vocabulary.read(aromas[id])).join();
    expect(AROMA_IDS.filter((id) => heard(id) !== id).map((id) => `${id} as ${heard(id)}`)).toEqual(
      [],
    );
  });

  test('understands "no oak", "high acidity" and "light body"', () => {
    const vocabulary = new Vocabulary(aromas);
    const [noOak, highAcidity, lightBody] = require(`./spoken/${language}.json`).map(
      (sentence: string) => vocabulary.read(sentence),
    );
    expect(noOak).toContainEqual(expect.objectContaining({ id: 'oak' }));
    expect(aromasIn(noOak)).toEqual(['cherry', 'vanilla']);
    expect([...levelsIn(highAcidity), ...levelsIn(lightBody)]).toEqual([
      ['acidity', 4],
      ['body', 2],
    ]);
  });
});
