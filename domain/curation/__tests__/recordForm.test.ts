import fc from 'fast-check';
import type { RecordType } from '../../catalogue/kinds';
import { hoursSchema, type Hours } from '../../near_me/hours';
import { timeOf } from '../../near_me/localClock';
import type { Fields } from '../fields';
import { closesNextDay, NEW_PERIOD, toHoursValues } from '../hoursForm';
import { recordForm, toFormValues, type RecordValues } from '../recordForm';

const fillIn = (type: RecordType, present: Fields | undefined, typed: Partial<RecordValues>) =>
  recordForm(type, present).safeParse({ ...toFormValues(present ?? {}), ...typed });
const faults = (...form: Parameters<typeof fillIn>) =>
  fillIn(...form).error?.issues.map(({ path }) => path.join('.'));

describe('a record form', () => {
  it('sends only what changed, and leaves an untouched oddity unchecked', () => {
    const present = {
      name: 'Vinothek',
      phone: 'ask at the gate',
      town: 'Piesport',
      address: 'Uferweg 9',
    };
    expect(fillIn('venue', present, {}).data?.changes).toEqual({});
    expect(
      fillIn('venue', present, { name: ' Vinothek ', town: '', address: 'Uferweg  10' }).data
        ?.changes,
    ).toEqual({ town: null, address: 'Uferweg 10' });
  });

  it('names each field that a new record lacks, and lets none of them be cleared', () => {
    expect(faults('drink', undefined, {})).toEqual(['name', 'producerId', 'category']);
    expect(
      faults(
        'venue',
        { name: 'Vinothek', position: { lat: 1.5, lng: 2 } },
        { name: ' ', position: '' },
      ),
    ).toEqual(['name', 'position']);
  });

  it.each<[RecordType, keyof Fields, string, unknown]>([
    ['drink', 'abv', '12,5 %', 12.5],
    ['drink', 'abv', '１５', 15],
    ['drink', 'abv', '0', 0],
    ['drink', 'grapes', 'Syrah; Grenache,, Syrah、甲州', ['Syrah', 'Grenache', '甲州']],
    ['venue', 'website', 'grossbach.example/Besuch', 'https://grossbach.example/Besuch'],
    ['venue', 'website', 'Http://grossbach.example', 'http://grossbach.example'],
    ['venue', 'phone', '\u202a+49 6531\u2011555010\u202c', '+49 6531-555010'],
  ])("reads a %s's %s typed as %j", (type, name, text, value) => {
    expect(fillIn(type, {}, { [name]: text }).data?.changes).toEqual({ [name]: value });
  });

  it.each([
    '-33.5, 18.25',
    '-33.5,18.25',
    '(-33.5 18.25)',
    '-33,5; 18,25',
    '−33,5, 18,25',
    '-33,5 18,25',
    '33.5° S, 18.25° E',
    '33.5° S 18.25° E',
    '33°30\'00"S 18°15\'00"E',
  ])('reads the position %j', (position) =>
    expect(fillIn('venue', {}, { position }).data?.changes).toEqual({
      position: { lat: -33.5, lng: 18.25 },
    }),
  );

  it.each<[RecordType, keyof Fields, string]>([
    ['drink', 'abv', '120'],
    ['drink', 'abv', '%'],
    ['drink', 'name', '???'],
    ['venue', 'position', '49,12'],
    ['venue', 'position', '122.3, 38.3'],
    ['venue', 'position', 'Piesport'],
    ['venue', 'website', 'javascript:alert(1)'],
    ['venue', 'website', 'cellar@grossbach.example'],
    ['venue', 'phone', '*21*555010#'],
  ])("refuses a %s's %s typed as %j", (type, name, text) => {
    expect(fillIn(type, {}, { [name]: text }).error?.issues[0]?.path[0]).toBe(name);
  });
});

describe('hours in the form', () => {
  const time = fc.integer({ min: 0, max: 47 }).map((half) => timeOf(half * 30));
  const monthDay = fc.constantFrom('01-01', '02-29', '04-01', '10-31', '12-24');
  const yearly = fc.record({ from: monthDay, to: monthDay });
  const span = fc.record(
    {
      day: fc.nat(6),
      open: time,
      close: time,
      season: yearly,
      unsure: fc.constantFrom('appointment', 'openEnd', 'remark'),
    },
    { requiredKeys: ['day', 'open', 'close'] },
  );
  const anyHours = fc
    .record(
      {
        spans: fc.array(span, { maxLength: 30 }),
        closures: fc.array(
          fc.oneof(yearly, fc.constant({ from: '2020-12-30', to: '2021-01-06' })),
          { minLength: 1 },
        ),
        byAppointment: fc.constant(true),
        publicHolidays: fc.constantFrom('closed', 'vary', [{ open: '10:00', close: '14:00' }]),
      },
      { requiredKeys: ['spans'] },
    )
    .map((hours) => hoursSchema.parse(hours));
  const inAnyOrder = (hours: Hours) => ({
    ...hours,
    spans: new Set(hours.spans.map((each) => JSON.stringify(each))),
  });

  it('lose no season, closure or doubt when something else is edited', () => {
    fc.assert(
      fc.property(anyHours, (hours) => {
        const saved = fillIn(
          'venue',
          { hours },
          { hours: { ...toHoursValues(hours), remark: 'Ring' } },
        ).data?.changes.hours;
        expect(inAnyOrder(saved!)).toEqual(inAnyOrder({ ...hours, remark: 'Ring' }));
      }),
    );
  });

  it('are cleared by emptying them', () => {
    expect(
      fillIn('venue', { hours: { spans: [], remark: 'Ring' } }, { hours: toHoursValues(null) }).data
        ?.changes,
    ).toEqual({ hours: null });
  });

  it('point at the part that is wrong', () => {
    const hours = {
      ...toHoursValues(null),
      periods: [{ ...NEW_PERIOD, open: '9h30', close: '25:00' }],
      closures: [{ yearly: false, dates: { from: '2027-10-03', to: '2027-09-20' } }],
    };
    expect(faults('venue', {}, { hours })).toEqual([
      'hours.periods.0.days',
      'hours.periods.0.close',
      'hours.closures.0.dates',
    ]);
  });

  it('say when a closing time falls on the next day', () => {
    expect(['5', '5pm', '24', ''].map((close) => closesNextDay({ open: '10', close }))).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });
});
