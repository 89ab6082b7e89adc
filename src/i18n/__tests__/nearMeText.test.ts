import { distanceUnit } from '../../../domain/near_me/distanceUnits';
import { DAY } from '../../../domain/time';
import { uses24HourClock } from '../../platform/clock';
import { deviceLocale } from '../../platform/locale';
import { distanceTextFor } from '../distanceText';
import { hoursTextFor } from '../hoursText';

jest.mock('../../platform/clock', () => ({ uses24HourClock: jest.fn(() => true) }));
jest.mock('../../platform/locale', () => ({ deviceLocale: jest.fn(() => ({ country: 'US' })) }));

describe('distances', () => {
  test.each([
    ['en', 'US', 8.1, '5.0 mi'],
    ['de', 'DE', 8.1, '8,1 km'],
    ['en', 'GB', 8.1, '5.0 mi'],
    ['en', 'AU', 9.96, '10 km'],
    ['en', 'AU', 0.347, '350 m'],
    ['en', 'AU', 0.997, '1.0 km'],
    ['en', 'US', 0.01, '0.1 mi'],
    ['de', 'DE', 2345.6, '2.346 km'],
  ])('in %s-%s, %d km reads "%s"', (language, country, km, expected) => {
    jest.mocked(deviceLocale).mockReturnValue({ country, languageTags: [], timeZone: 'UTC' });
    expect(distanceTextFor(language, distanceUnit('auto', country)).distance(km)).toBe(expected);
  });

  test("the user's own choice of unit wins, and an approximate distance claims no tenths", () => {
    expect(distanceTextFor('en', distanceUnit('km', 'US')).distance(8.1, true)).toBe('about 8 km');
    expect([5, 25, 50].map(distanceTextFor('en', 'mi').radius)).toEqual(['3 mi', '16 mi', '31 mi']);
  });
});

describe('hours', () => {
  test.each([
    [0, 'Opens 10:00'],
    [6, 'Opens Sat 10:00'],
    [7, 'Opens Jun 5'],
  ])('an opening %d days ahead reads "%s"', (daysAhead, expected) => {
    const opens = { day: Date.parse('2027-06-05') / DAY, daysAhead, time: '10:00' };
    expect(hoursTextFor('en').status({ kind: 'closed', opens }).detail).toBe(expected);
  });

  test("times follow the phone's 12-hour clock", () => {
    jest.mocked(uses24HourClock).mockReturnValueOnce(false);
    const { label } = hoursTextFor('en').status({
      kind: 'open',
      until: '17:00',
      closesSoon: false,
    });
    expect(label).toMatch(/^Open until 5:00\sPM$/);
  });

  test('a closure names its year only if it has one', () => {
    const { dates } = hoursTextFor('en');
    expect(dates({ from: '12-24', to: '02-29' })).toBe('Dec 24 – Feb 29');
    expect(dates({ from: '2027-09-20', to: '2027-09-20' })).toBe('Sep 20, 2027');
  });
});
