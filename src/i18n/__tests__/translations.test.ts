import { COUNTRY_CODES } from '../../../domain/account/account';
import { LANGUAGES } from '../../../domain/languages';
import { english } from '../locales/en';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
// Each language has its own spoken words, and may have none of a kind.
const SPOKEN_WORDS = 'aromas.spoken.';

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}
const shownStrings = (strings: object) =>
  new Map(flatten(strings).filter(([key]) => !key.startsWith(SPOKEN_WORDS)));
const placeholders = (text = '') => [...new Set(text.match(/{{.*?}}/g))].sort().join();

const original = shownStrings(english);

describe.each(LANGUAGES)('%s', (language) => {
  const translation = language === 'en' ? english : require(`../locales/${language}.json`);
  const strings = shownStrings(translation);

  test('has every key, in each of its plural forms, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const wanted = new Set(
      [...original.keys()].flatMap((key) =>
        pluralCategories.map((form) => key.replace(PLURAL_FORM, `_${form}`)),
      ),
    );
    const missing = [...wanted].filter((key) => !strings.get(key)?.trim());
    const extra = [...strings.keys()].filter((key) => !wanted.has(key));
    expect({ missing, extra }).toEqual({ missing: [], extra: [] });
  });

  test('keeps every placeholder', () => {
    const wrong = [...strings].filter(
      ([key, text]) =>
        placeholders(text) !== placeholders(original.get(key.replace(PLURAL_FORM, '_other'))),
    );
    expect(wrong).toEqual([]);
  });

  test('names every country', () => {
    expect(Object.keys(require(`../countries/${language}.json`))).toEqual(COUNTRY_CODES);
  });
});
