/** Days of a leap year, counted from 0. Both ends count. */
export interface Period {
  first: number;
  last: number;
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const DAYS_IN_YEAR = 366;
/**
 * The package works in the computer's own zone. No clock anywhere changed in the 28 years from
 * this leap year, in which every date falls on every weekday, so all computers agree.
 */
const FIRST_YEAR = 1804;
const CALENDAR_CYCLE = 28;

const LEAP_YEAR = Array.from({ length: DAYS_IN_YEAR }, (_, day) => {
  const date = new Date(Date.UTC(FIRST_YEAR, 0, day + 1));
  return {
    month: date.getUTCMonth(),
    day: date.getUTCDate(),
    name: date.toISOString().slice(5, 10),
  };
});

/**
 * Cuts the year wherever the rules could change, and at each of `shifts` days from there.
 * A needless cut does no harm, since equal neighbours are joined again.
 */
export function periodsOf(selectors: string, shifts: number[]): Period[] {
  const cuts = new Set([0]);
  const cutAround = (month: number, day?: number) => {
    const named = (date: (typeof LEAP_YEAR)[number]) =>
      date.month === month && (day === undefined || date.day === day);
    for (const edge of [LEAP_YEAR.findIndex(named), LEAP_YEAR.findLastIndex(named) + 1]) {
      for (const shift of shifts) cuts.add((edge + shift + DAYS_IN_YEAR) % DAYS_IN_YEAR);
    }
  };
  let month = -1;
  for (const word of selectors.replace(/\d+:\d+/g, '').match(/[A-Za-z]+|\d+/g) ?? []) {
    if (MONTHS.includes(word)) cutAround((month = MONTHS.indexOf(word)));
    else if (month >= 0 && Number(word) > 0) cutAround(month, Number(word));
  }
  const firsts = [...cuts].sort((a, b) => a - b);
  return firsts.map((first, at) => ({ first, last: (firsts[at + 1] ?? DAYS_IN_YEAR) - 1 }));
}

/** A date in the period for each weekday, from Sunday. */
export function datesIn({ first, last }: Period): Date[] {
  const dates = new Map<number, Date>();
  const days = LEAP_YEAR.slice(first, Math.min(last + 1, first + 7));
  for (let year = FIRST_YEAR; dates.size < 7 && year < FIRST_YEAR + CALENDAR_CYCLE; year++) {
    for (const { month, day } of days) {
      const date = new Date(year, month, day);
      if (date.getMonth() === month) dates.set(date.getDay(), date);
    }
  }
  return [...dates.values()].sort((a, b) => a.getDay() - b.getDay());
}

/** Every date of the period that has a leap day beside it in some years only. */
export function datesBesideLeapDay({ first, last }: Period): Date[] {
  return LEAP_YEAR.slice(first, last + 1)
    .filter(({ name }) => name === '02-28' || name === '03-01')
    .flatMap(({ month, day }) =>
      Array.from(
        { length: CALENDAR_CYCLE },
        (_, years) => new Date(FIRST_YEAR + years, month, day),
      ),
    );
}

/** Joins periods that touch, over the new year too, and names their ends as `MM-DD`. */
export function runsOf(periods: Period[]): { from: string; to: string }[] {
  const runs: Period[] = [];
  for (const { first, last } of periods) {
    const previous = runs.at(-1);
    if (previous?.last === first - 1) previous.last = last;
    else runs.push({ first, last });
  }
  if (runs.length > 1 && runs[0]!.first === 0 && runs.at(-1)!.last === DAYS_IN_YEAR - 1) {
    runs[0]!.first = runs.pop()!.first;
  }
  return runs.map(({ first, last }) => ({
    from: LEAP_YEAR[first]!.name,
    to: LEAP_YEAR[last]!.name,
  }));
}
