import fc from 'fast-check';
import { utcDate } from '../../time';
import { datePartOrder, readTypedDate, typedDateOf } from '../birthDate';
import { checkAge } from '../drinkingAge';

test.each([
  ['2009-01-06', 'FR', '2027-01-06', 'allowed'],
  ['2009-01-07', 'FR', '2027-01-06', 'underAge'],
  ['2007-01-06', 'US', '2027-01-06', 'underAge'],
  ['2006-01-06', 'US', '2027-01-06', 'allowed'],
  ['2008-01-06', 'JP', '2027-01-06', 'underAge'],
  ['2003-01-06', 'IN', '2027-01-06', 'underAge'],
  ['2008-02-29', 'DE', '2026-02-28', 'underAge'],
  ['2008-02-29', 'DE', '2026-03-01', 'allowed'],
  ['1970-01-01', 'SA', '2027-01-06', 'notAvailable'],
  ['2030-01-01', 'FR', '2027-01-06', 'impossibleDate'],
  ['1890-01-01', 'FR', '2027-01-06', 'impossibleDate'],
])('born %s in %s, on %s: %s', (birthDate, country, today, verdict) => {
  expect(checkAge({ birthDate, country }, today)).toBe(verdict);
});

test('any real date reads back as it was typed', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      dates.map((date) => utcDate(date.getTime())),
      (date) => {
        expect(readTypedDate(typedDateOf(date))).toBe(date);
      },
    ),
  );
});

test.each([
  ['1990-5-7', '1990-05-07'],
  ['１９９０-５-１７', '1990-05-17'],
  ['1990-2-30', undefined],
  ['90-5-7', undefined],
  ['1990--7', undefined],
])('typed %s reads as %s', (typed, date) => {
  expect(readTypedDate(typedDateOf(typed))).toBe(date);
});

test.each([
  ['en-US', 'month day year'],
  ['de-DE', 'day month year'],
  ['ja-JP', 'year month day'],
])('%s asks for %s', (locale, order) => {
  expect(datePartOrder(locale).join(' ')).toBe(order);
});
