import { isDeepStrictEqual } from 'node:util';
import type OpeningHours from 'opening_hours';
import type { Closure, Span } from '../../../domain/near_me/hours';
import type { OsmRules } from './osmRules';
import { datesBesideLeapDay, datesIn, periodsOf, runsOf, type Period } from './yearPeriods';

type DaySpan = Pick<Span, 'open' | 'close' | 'unsure'>;

export const APPOINTMENT =
  /^(?!.*\b(?:no|not|without|ohne|keine|sans|senza|sin)\b).*(?:appointment|request|vereinbarung|absprache|anmeldung|anfrage|rendez|\brdv\b|appuntamento|prenotazione|\bcita\b|marcação|afspraak|objednávk|r[eé]serva)/is;

const MIDNIGHT = '00:00';
const wallTime = (date: Date) => date.toTimeString().slice(0, 5);
const dayAfter = (date: Date, days: number) =>
  new Date(date.getFullYear(), date.getMonth(), date.getDate() + days);

/** What the package says of one calendar day, from midnight to midnight. */
function calendarDay(yearly: OpeningHours, comments: string[], date: Date): DaySpan[] {
  const spans: DaySpan[] = [];
  for (const [from, to, unknown, comment] of yearly.getOpenIntervals(date, dayAfter(date, 1))) {
    if (from >= to) continue;
    let unsure: Span['unsure'];
    // The only comment that the package writes itself is the one on an open end.
    if (unknown && comment && !comments.includes(comment)) unsure = 'openEnd';
    else if (unknown) unsure = APPOINTMENT.test(comment ?? '') ? 'appointment' : 'remark';
    const last = spans.at(-1);
    if (last?.close === wallTime(from) && last.unsure === unsure) last.close = wallTime(to);
    else spans.push({ open: wallTime(from), close: wallTime(to), ...(unsure && { unsure }) });
  }
  return spans;
}

/** Whether an evening and the next morning are one span of less than a day. */
const runsOn = (evening: DaySpan | undefined, morning: DaySpan | undefined) =>
  evening?.close === MIDNIGHT &&
  morning?.open === MIDNIGHT &&
  morning.close !== MIDNIGHT &&
  morning.close <= evening.open &&
  evening.unsure === morning.unsure &&
  (!evening.unsure || evening.unsure === 'openEnd');

/** Reads the spans that start on a date, each with the small hours that belong to it. */
function spanReader({ yearly, comments }: OsmRules) {
  const days = new Map<number, DaySpan[]>();
  const read = (date: Date) => {
    const spans = days.get(date.getTime()) ?? calendarDay(yearly, comments, date);
    days.set(date.getTime(), spans);
    return spans;
  };
  return (date: Date): Span[] =>
    read(date)
      .filter((span) => span.open !== MIDNIGHT || !runsOn(read(dayAfter(date, -1)).at(-1), span))
      .map((span) => {
        const morning = span.close === MIDNIGHT ? read(dayAfter(date, 1))[0] : undefined;
        const close = morning && runsOn(span, morning) ? morning.close : span.close;
        return { day: date.getDay(), ...span, close };
      });
}

/** Whether every moment that is not open is by appointment, as after `|| "by appointment"`. */
const isOtherwiseByAppointment = (week: Span[]) =>
  week.some((span) => span.unsure) &&
  week.every(({ day, open, close, unsure }) => {
    const lastDay = close <= open ? (day + 1) % 7 : day;
    const followed = week.some((next) => next.day === lastDay && next.open === close);
    return followed && (!unsure || unsure === 'appointment');
  });

/**
 * Asks the package about each weekday in each part of the year, so that its reading of the rules
 * (which override and add to each other in many ways) is the only one. Gives nothing for hours
 * that differ in leap years.
 */
export function sampleYear(rules: OsmRules) {
  const spansOn = spanReader(rules);
  const sample = (periods: Period[]) =>
    periods.map((period) => ({ ...period, week: datesIn(period).flatMap(spansOn) }));

  let year = sample(periodsOf(rules.selectors, [0]));
  const touchesMidnight = ({ open, close }: Span) => open === MIDNIGHT || close <= open;
  // Hours past midnight make the days on both sides of a change differ from their neighbours.
  if (rules.overnight || year.some(({ week }) => week.some(touchesMidnight))) {
    year = sample(periodsOf(rules.selectors, [-1, 0, 1]));
    const holdsEveryYear = (period: (typeof year)[number]) =>
      datesBesideLeapDay(period).every((date) =>
        isDeepStrictEqual(
          spansOn(date),
          period.week.filter(({ day }) => day === date.getDay()),
        ),
      );
    if (year.length > 1 && !year.every(holdsEveryYear)) return undefined;
  }

  const trading = year.filter(({ week }) => week.length > 0);
  const byAppointment =
    trading.length > 0 && trading.every(({ week }) => isOtherwiseByAppointment(week));
  const periodsOfSpan = new Map<string, { span: Span; periods: Period[] }>();
  for (const period of trading) {
    for (const span of period.week.filter(({ unsure }) => !(byAppointment && unsure))) {
      const key = JSON.stringify(span);
      periodsOfSpan.set(key, {
        span,
        periods: [...(periodsOfSpan.get(key)?.periods ?? []), period],
      });
    }
  }

  const spans = [...periodsOfSpan.values()].flatMap(({ span, periods }) =>
    periods.length === trading.length
      ? [span]
      : runsOf(periods).map((season) => ({ ...span, season })),
  );
  const closures: Closure[] = runsOf(year.filter(({ week }) => week.length === 0));
  return { spans, closures, byAppointment };
}
