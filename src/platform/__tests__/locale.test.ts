import { getCountry } from 'react-native-localize';
import { deviceLocale } from '../locale';

test.each([
  ['PT', 'PT'],
  ['150', undefined],
  ['UN', undefined],
])('the region %s is the country %s', (region, country) => {
  jest.mocked(getCountry).mockReturnValue(region);
  expect(deviceLocale().country).toBe(country);
});
