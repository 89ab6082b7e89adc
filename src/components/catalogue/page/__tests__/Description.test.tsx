import { renderAsync, screen } from '@testing-library/react-native';
import { aProducer, aRegion } from '../../../../../domain/catalogue/packs/__tests__/samples';
import { i18next } from '../../../../i18n';
import { Description } from '../Description';

const region = aRegion('mosel', { description: 'Steep slate.' });
const ownWords = aProducer('adler', { source: ['starter', 'producer'] });

test.each([
  ['a region', 'de', true, region],
  ['a region', 'en', false, region],
  ["a producer's own words", 'de', false, ownWords],
])('%s, read in %s, is said to be in English: %s', async (_what, language, said, record) => {
  await i18next.changeLanguage(language);
  await renderAsync(<Description record={record} />);
  expect(screen.getByText(record.description!)).toBeTruthy();
  expect(screen.queryByText(i18next.t('catalogue.page.inEnglish')) !== null).toBe(said);
});
