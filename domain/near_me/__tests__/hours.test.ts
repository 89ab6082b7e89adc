import fc from 'fast-check';
import { DAY, utcDate } from '../../time';
import { statusReader } from '../findNearby';
import { hoursSchema, type Closure, type Hours } from '../hours';
import { clockAt, clockAtWallMinutes, localDay, minutesOf, timeOf } from '../localClock';
import { describeStatus } from '../openStatus';
import { readTypedTime } from '../typedTime';
import { comingClosures, comingWeek, otherSeasons } from '../weekOfHours';
import { daily } from './venues';

const dayOf = (date: string) => localDay(Date.parse(date) / DAY);

/** The status in a few words, at a time in UTC. */
function said(hours: Hours | undefined, utc: string, timeZone = 'UTC'): string {
  const status = statusReader(Date.parse(`${utc}Z`))({ hours, timeZone });
  if (status.kind === 'open')
    return `${status.closesSoon ? 'closing' : 'open'} ${status.until ?? 'on'}`;
  if (!('opens' in status) || !status.opens) return status.kind;
  return `${status.kind} till ${utcDate(status.opens.day * DAY)} ${status.opens.time}`;
}

// 5 June 2027 is a Saturday.
describe('status', () => {
  const saturdayNight = { spans: [{ day: 6, open: '18:00', close: '02:00' }] };

  test.each([
    ['2027-06-05T01:00', 'closed till 2027-06-05 18:00'],
    ['2027-06-05T18:00', 'open 02:00'],
    ['2027-06-06T01:00', 'open 02:00'],
    ['2027-06-06T01:59', 'closing 02:00'],
    ['2027-06-06T02:00', 'closed till 2027-06-12 18:00'],
  ])('hours past midnight belong to the day they start on: %s', (at, expected) => {
    expect(said(saturdayNight, at)).toBe(expected);
  });

  test('a split day is closed over lunch', () => {
    const hours = { spans: [...daily('14:00', '18:00'), ...daily('10:00', '12:30')] };
    expect(said(hours, '2027-06-05T11:00')).toBe('open 12:30');
    expect(said(hours, '2027-06-05T12:00')).toBe('closing 12:30');
    expect(said(hours, '2027-06-05T13:00')).toBe('closed till 2027-06-05 14:00');
    expect(said(hours, '2027-06-05T18:00')).toBe('closed till 2027-06-06 10:00');
  });

  test('spans that touch or overlap are one opening', () => {
    const spans = [
      { day: 6, open: '10:00', close: '20:00' },
      { day: 6, open: '18:00', close: '00:00' },
      { day: 0, open: '00:00', close: '03:00' },
    ];
    expect(said({ spans }, '2027-06-05T19:45')).toBe('open 03:00');
    expect(said({ spans: daily('00:00', '00:00') }, '2027-06-05T23:59')).toBe('open on');
  });

  test.each([
    ['America/Los_Angeles', '2027-06-05T21:00', 'open 17:00'],
    ['Asia/Tokyo', '2027-06-05T21:00', 'closed till 2027-06-12 10:00'],
    ['Pacific/Auckland', '2027-06-04T22:00', 'open 17:00'],
    ['Asia/Kathmandu', '2027-06-05T04:14', 'closed till 2027-06-05 10:00'],
    ['Asia/Kathmandu', '2027-06-05T04:15', 'open 17:00'],
    ['America/St_Johns', '2027-06-05T12:29', 'closed till 2027-06-05 10:00'],
    ['Etc/GMT+10', '2027-06-05T20:00', 'open 17:00'],
  ])("is read on the venue's clock: %s at %s", (zone, at, expected) => {
    expect(said({ spans: [{ day: 6, open: '10:00', close: '17:00' }] }, at, zone)).toBe(expected);
  });

  test.each([
    ['Europe/Berlin', '2027-03-28T08:00', 'open 18:00'],
    ['Europe/Berlin', '2027-10-31T08:30', 'closed till 2027-10-31 10:00'],
    ['Australia/Adelaide', '2027-10-02T23:30', 'open 18:00'],
    ['Australia/Adelaide', '2027-04-04T00:00', 'closed till 2027-04-04 10:00'],
  ])('follows a clock change: %s at %s', (zone, at, expected) => {
    expect(said({ spans: [{ day: 0, open: '10:00', close: '18:00' }] }, at, zone)).toBe(expected);
  });

  test('"closes soon" counts real minutes on the night the clocks go forward', () => {
    const hours = { spans: daily('18:00', '03:00') };
    expect(said(hours, '2027-03-27T00:30', 'Europe/Berlin')).toBe('open 03:00');
    expect(said(hours, '2027-03-28T00:30', 'Europe/Berlin')).toBe('closing 03:00');
  });

  test('a closure shuts both its end days, every year or once', () => {
    const closed = (from: string, to: string) => ({
      spans: daily('10:00', '17:00'),
      closures: [{ from, to }],
    });
    expect(said(closed('09-20', '10-03'), '2027-09-25T12:00')).toBe('closed till 2027-10-04 10:00');
    expect(said(closed('09-20', '10-03'), '2029-09-19T17:00')).toBe('closed till 2029-10-04 10:00');
    expect(said(closed('12-24', '01-06'), '2028-01-06T12:00')).toBe('closed till 2028-01-07 10:00');
    expect(said(closed('2027-09-20', '2027-10-03'), '2028-09-25T12:00')).toBe('open 17:00');
    expect(said(closed('01-01', '12-31'), '2027-09-25T12:00')).toBe('closed');
  });

  test('a season may run over the new year, and its last night runs on past midnight', () => {
    const hours = { spans: daily('20:00', '02:00', { season: { from: '11-01', to: '02-29' } }) };
    expect(said(hours, '2027-01-01T21:00')).toBe('open 02:00');
    expect(said(hours, '2027-03-01T01:00')).toBe('open 02:00');
    expect(said(hours, '2027-03-01T21:00')).toBe('closed till 2027-11-01 20:00');
  });

  test('by appointment is neither open nor closed', () => {
    const alsoByAppointment = { ...saturdayNight, byAppointment: true };
    expect(said({ spans: [], byAppointment: true }, '2027-06-05T12:00')).toBe('appointment');
    expect(said(alsoByAppointment, '2027-06-05T12:00')).toBe('appointment till 2027-06-05 18:00');
    expect(said(alsoByAppointment, '2027-06-05T19:00')).toBe('open 02:00');
  });

  test('is never guessed', () => {
    const at = '2027-06-05T19:00';
    expect(said(undefined, at)).toBe('notSupplied');
    expect(said({ spans: [], remark: 'Ring at the gate' }, at)).toBe('unknown');
    expect(said({ spans: daily('17:00', '03:00', { unsure: 'openEnd' }) }, at)).toBe('openEnd');
    expect(said(saturdayNight, at, 'Mars/Olympus_Mons')).toBe('unknown');
  });

  test('reads a zone that the phone knows only by its former name', () => {
    const { DateTimeFormat } = Intl;
    const refusing = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Invalid time zone');
      return new DateTimeFormat(locale, options);
    });
    expect(clockAt(Date.parse('2027-06-05T00:00Z'), 'Asia/Kolkata')?.time).toBe('05:30');
    refusing.mockRestore();
  });

  test('matches a timetable filled in half hour by half hour', () => {
    const firstDay = dayOf('2027-12-20').number;
    const dateOf = (day: number) => utcDate((firstDay + day) * DAY).slice(5);
    const time = fc.nat(47).map((halves) => timeOf(halves * 30));
    const dates = fc
      .tuple(fc.nat(20), fc.nat(9))
      .map(([from, days]) => ({ from: dateOf(from), to: dateOf(from + days) }));
    const span = fc.record({
      day: fc.nat(6),
      open: time,
      close: time,
      season: fc.option(dates, { nil: undefined, freq: 2 }),
    });
    const anyHours = fc.record({
      spans: fc.array(span, { minLength: 1, maxLength: 12 }),
      closures: fc.array(dates, { maxLength: 2 }),
    });
    const calendar = Array.from({ length: 40 }, (_, day) => dateOf(day));
    const covers = ({ from, to }: Closure, day: number) =>
      calendar.indexOf(from) <= day && day <= calendar.indexOf(to);

    const property = fc.property(anyHours, fc.integer({ min: 48, max: 48 * 25 }), (hours, now) => {
      const open: boolean[] = [];
      for (const day of calendar.keys()) {
        for (const each of hours.spans) {
          const inSeason = !each.season || covers(each.season, day);
          const shut = hours.closures.some((closure) => covers(closure, day));
          if (each.day !== (day + 1) % 7 || !inSeason || shut) continue;
          let half = day * 48 + minutesOf(each.open) / 30;
          do open[half++] = true;
          while (half % 48 !== minutesOf(each.close) / 30);
        }
      }
      const status = describeStatus(hours, clockAtWallMinutes((firstDay * 48 + now) * 30));
      let change = now;
      while (open[change] === open[now] && change < open.length) change++;
      const changesAt = timeOf(change * 30);

      expect(status.kind).toBe(open[now] ? 'open' : 'closed');
      if (status.kind === 'open')
        expect(status.until).toBe(change - now > 48 ? undefined : changesAt);
      if (open[change]) {
        expect(status).toMatchObject({
          opens: { day: firstDay + Math.floor(change / 48), time: changesAt },
        });
      }
    });
    fc.assert(property, { numRuns: 300 });
  });
});

describe("a venue's week", () => {
  const winter = { from: '11-01', to: '06-06' };
  const summer = { from: '06-07', to: '10-31' };
  const hours: Hours = {
    spans: [
      ...daily('14:00', '18:00', { season: winter }),
      ...daily('10:00', '12:30'),
      ...daily('14:00', '20:00', { season: summer }),
    ],
    closures: [
      { from: '2027-01-01', to: '2027-06-04' },
      { from: '2027-06-08', to: '2027-06-08' },
      { from: '01-01', to: '01-06' },
    ],
  };
  const today = dayOf('2027-06-05');
  const closes = ({ spans }: Pick<Hours, 'spans'>) => spans.map(({ close }) => close).join();

  test('starts today, and gives each date its own season and closure', () => {
    const week = comingWeek(hours, today);
    expect(week.map(({ day }) => day.weekday)).toEqual([6, 0, 1, 2, 3, 4, 5]);
    expect(week.slice(1, 3).map(closes)).toEqual(['12:30,18:00', '12:30,20:00']);
    expect(week.filter(({ inClosure }) => inClosure).map(({ day }) => day.date)).toEqual([
      '2027-06-08',
    ]);
  });

  test('another season is listed whole, with the hours that hold all year', () => {
    const seasons = otherSeasons(hours, today);
    expect(seasons.map(({ season }) => season)).toEqual([summer]);
    expect(seasons[0]!.days.map(closes)).toEqual(Array(7).fill('12:30,20:00'));
  });

  test('leaves out closures that are over', () => {
    expect(comingClosures(hours, today)).toEqual(hours.closures!.slice(1));
  });
});

describe('entering hours', () => {
  test('reads times as people type them', () => {
    const typed = [
      '9',
      '930',
      ' 09:30',
      '9.30',
      '9h30',
      '9h',
      '5pm',
      '12 a.m.',
      '12:15 PM',
      '24:00',
      '９：３０',
    ];
    expect(typed.map(readTypedTime).join(' ')).toBe(
      '09:00 09:30 09:30 09:30 09:30 09:00 17:00 00:00 12:15 00:00 09:30',
    );
  });

  test.each(['', '25', '24:01', '9:60', '9:3', '13pm', '0am', 'noon', '-1'])(
    'refuses the time "%s"',
    (text) => {
      expect(readTypedTime(text)).toBeUndefined();
    },
  );

  test.each([
    { spans: [{ day: 7, open: '10:00', close: '17:00' }] },
    { spans: [{ day: 1, open: '9:00', close: '24:00' }] },
    { spans: [], closures: [{ from: '02-30', to: '03-01' }] },
    { spans: [], closures: [{ from: '2027-10-03', to: '2027-09-20' }] },
    { spans: [], closures: [{ from: '09-20', to: '2027-10-03' }] },
  ])('refuses %j', (hours) => {
    expect(hoursSchema.safeParse(hours).success).toBe(false);
  });
});
