import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { daily } from '../../../../domain/near_me/__tests__/venues';
import { hoursSchema, MAX_REMARK_LENGTH, type Hours } from '../../../../domain/near_me/hours';
import { clockOnPhone } from '../../../../domain/near_me/localClock';
import { openState } from '../../../../domain/near_me/openStatus';
import { convertOsmHours } from '../convertOsmHours';

const saturday = (open: string, close: string) => [{ day: 6, open, close }];

test.each<[string, Hours]>([
  ['24/7', { spans: daily('00:00', '00:00') }],
  ['Sa 18:00-02:00', { spans: saturday('18:00', '02:00') }],
  ['Sa 18:00-26:00', { spans: saturday('18:00', '02:00') }],
  ['Sat 10am-5pm', { spans: saturday('10:00', '17:00') }],
  [
    'Sa 10:00-12:30,14:00-18:00',
    { spans: [...saturday('10:00', '12:30'), ...saturday('14:00', '18:00')] },
  ],
  ['Fr-Sa 10:00-17:00; Fr off', { spans: saturday('10:00', '17:00') }],
  [
    '10:00-17:00; Sep 20-Oct 03 off',
    { spans: daily('10:00', '17:00'), closures: [{ from: '09-20', to: '10-03' }] },
  ],
  [
    'Apr-Oct Sa 10:00-17:00',
    { spans: saturday('10:00', '17:00'), closures: [{ from: '11-01', to: '03-31' }] },
  ],
  [
    'Sa 10:00-17:00; 2027 Sep 20-2027 Oct 03 off',
    { spans: saturday('10:00', '17:00'), closures: [{ from: '2027-09-20', to: '2027-10-03' }] },
  ],
  ['Sa 10:00-17:00; PH off', { spans: saturday('10:00', '17:00'), publicHolidays: 'closed' }],
  [
    'Sa,PH 10:00-17:00',
    { spans: saturday('10:00', '17:00'), publicHolidays: [{ open: '10:00', close: '17:00' }] },
  ],
  [
    'Sa 10:00-17:00 || "by appointment"',
    { spans: saturday('10:00', '17:00'), byAppointment: true, remark: 'by appointment' },
  ],
  [
    '"visite sur rendez-vous"',
    { spans: [], byAppointment: true, remark: 'visite sur rendez-vous' },
  ],
])('converts %s', (text, hours) => {
  expect(convertOsmHours(text)).toEqual(hours);
});

test.each([
  'Ring at the yard gate',
  'No appointment needed',
  'Su[1] 11:15-16:45',
  'sunrise-sunset',
  'easter-Oct 15 10:00-17:00',
  'week 10-20/2 Sa 10:00-17:00',
  '18:00-02:00; 2027 Aug 01-2027 Aug 15 off',
  '10:00-15:00 "call first" || Nov-Feb 00:00-24:00',
  '<script>alert(1)</script>',
])('keeps as text what our hours cannot hold: %s', (text) => {
  expect(convertOsmHours(text)).toEqual({ spans: [], remark: text });
});

test('gives no hours for blank text, and cuts very long text short', () => {
  expect(convertOsmHours(' \n')).toBeUndefined();
  expect(convertOsmHours('Mo 10:00-11:00; '.repeat(5000))?.remark).toHaveLength(MAX_REMARK_LENGTH);
});

test('a known status never differs from that of the opening_hours package', () => {
  const dates = fc.constantFrom(
    '',
    '',
    '',
    'Apr-Oct ',
    'Nov-Feb ',
    'Dec 20-Jan 06 ',
    'Jul 14 ',
    'Mar 15-Jun 01 ',
  );
  const days = fc.constantFrom('', 'Mo-Fr ', 'Sa ', 'Su ', 'Fr-Mo ', 'Tu,Th ');
  const times = fc.constantFrom(
    ...['09:00-17:00', '10:00-12:30,14:00-18:00', '18:00-02:00', '16:00-24:00', '00:00-24:00'],
    ...['17:00+', 'off', '12:00-13:00 off', '10:00-15:00 "call first"', '"by appointment"'],
  );
  const rule = fc.tuple(dates, days, times).map((parts) => parts.join(''));
  const laterRule = fc
    .tuple(fc.constantFrom('; ', '; ', ', ', ' || '), rule)
    .map((parts) => parts.join(''));
  const ending = fc.constantFrom('', '', '; 2027 Aug 01-2027 Aug 15 off');
  const values = fc
    .tuple(rule, fc.array(laterRule, { maxLength: 3 }), ending)
    .map((parts) => parts.flat().join(''));
  // Days of the year, many of them on the edges of the dates above.
  const edges = [6, 59, 74, 91, 152, 195, 213, 227, 304, 354, 365].flatMap((day) => [day, day + 1]);
  const moments = fc.array(fc.tuple(fc.oneof(fc.nat(730), fc.constantFrom(...edges)), fc.nat(47)), {
    minLength: 40,
    maxLength: 40,
  });

  let known = 0;
  const property = fc.property(values, moments, (text, asked) => {
    const hours = hoursSchema.parse(convertOsmHours(text));
    const reference = new OpeningHours(text);
    for (const [day, halfHours] of asked) {
      const date = new Date(2027, 0, day, 0, halfHours * 30);
      const ours = openState(hours, clockOnPhone(date.getTime()));
      if (ours === 'unknown') continue;
      known++;
      const theirs = reference.getStateString(date, true);
      if (ours !== theirs) throw new Error(`${ours}, not ${theirs}, on ${date}`);
    }
  });
  const numRuns = 50;
  fc.assert(property, { numRuns });
  expect(known).toBeGreaterThan(numRuns * 40 * 0.6);
});
