import { minutesInDay } from 'date-fns/constants';
import type { Closure, Hours, Span } from './hours';
import {
  clockAtWallMinutes,
  localDay,
  wallMinutes,
  type LocalClock,
  type LocalDay,
} from './localClock';

export type OpenState = 'open' | 'closed' | 'unknown';

export interface Opening {
  /** Days since 1970, on the venue's calendar. */
  day: number;
  daysAhead: number;
  time: string;
}

export type OpenStatus =
  /** `until` is absent when the venue stays open for more than a day. */
  | { kind: 'open'; until?: string; closesSoon: boolean }
  | { kind: 'closed' | 'appointment'; opens?: Opening }
  | { kind: 'openEnd'; from: string }
  /** The hours are free text, or the phone cannot read the venue's zone. */
  | { kind: 'unknown' }
  | { kind: 'notSupplied' };

export const CLOSES_SOON_MINUTES = 45;
/** A yearly season has come round by then, on every weekday. */
const DAYS_SEARCHED = 366 + 7;

export function coversDay({ from, to }: Closure, day: LocalDay): boolean {
  const date = from.length === day.date.length ? day.date : day.monthDay;
  return from <= to ? from <= date && date <= to : date >= from || date <= to;
}

export const isClosedOn = (hours: Hours, day: LocalDay) =>
  hours.closures?.some((closure) => coversDay(closure, day)) ?? false;

export const startsOn = (span: Span, day: LocalDay) =>
  span.day === day.weekday && (!span.season || coversDay(span.season, day));

/** The span that holds the clock's time. A certain one wins over an unsure one. */
function spanAt(hours: Hours, { today, yesterday, time }: LocalClock): Span | undefined {
  let unsure: Span | undefined;
  for (const span of hours.spans) {
    let holds = false;
    if (span.day === today.weekday) {
      holds =
        span.open <= time &&
        (time < span.close || span.close <= span.open) &&
        startsOn(span, today);
    } else if (span.day === yesterday.weekday && span.close <= span.open && time < span.close) {
      holds = startsOn(span, yesterday) && !isClosedOn(hours, yesterday);
    }
    if (!holds || (span.day === today.weekday && isClosedOn(hours, today))) continue;
    if (!span.unsure) return span;
    unsure = span;
  }
  return unsure;
}

/** Quick enough to run on every venue in range; `describeStatus` is for the rows on screen. */
export function openState(hours: Hours | undefined, clock: LocalClock | undefined): OpenState {
  if (!hours || !clock) return 'unknown';
  const span = spanAt(hours, clock);
  if (span) return span.unsure ? 'unknown' : 'open';
  if (isClosedOn(hours, clock.today)) return 'closed';
  return hours.byAppointment || hours.spans.length === 0 ? 'unknown' : 'closed';
}

/** Follows spans that touch or overlap to their end, in wall minutes, for at most a day. */
function closingTime(hours: Hours, now: LocalClock): number | undefined {
  const start = wallMinutes(now.today, now.time);
  for (let at = start; at - start <= minutesInDay;) {
    const clock = clockAtWallMinutes(at);
    const span = spanAt(hours, clock);
    if (!span || span.unsure) return at;
    at = wallMinutes(clock.today, span.close) + (span.close <= clock.time ? minutesInDay : 0);
  }
  return undefined;
}

function nextOpening(hours: Hours, now: LocalClock): Opening | undefined {
  const spans = hours.spans.filter((span) => !span.unsure || span.unsure === 'openEnd');
  for (let ahead = 0; ahead <= DAYS_SEARCHED && spans.length > 0; ahead++) {
    const day = localDay(now.today.number + ahead);
    if (isClosedOn(hours, day)) continue;
    const [first] = spans
      .filter((span) => startsOn(span, day) && (ahead > 0 || span.open > now.time))
      .map((span) => span.open)
      .sort();
    if (first) return { day: day.number, daysAhead: ahead, time: first };
  }
  return undefined;
}

/**
 * @param soon The wall clock `CLOSES_SOON_MINUTES` from now, which a clock change may move.
 *   Left out for a planned visit, where nothing closes "soon".
 */
export function describeStatus(
  hours: Hours | undefined,
  clock: LocalClock | undefined,
  soon?: LocalClock,
): OpenStatus {
  if (!hours) return { kind: 'notSupplied' };
  if (!clock) return { kind: 'unknown' };

  const state = openState(hours, clock);
  if (state === 'closed') return { kind: 'closed', opens: nextOpening(hours, clock) };
  if (state === 'open') {
    const closes = closingTime(hours, clock);
    if (closes === undefined) return { kind: 'open', closesSoon: false };
    const closing = clockAtWallMinutes(closes);
    const mayStayOpen = spanAt(hours, closing)?.unsure === 'openEnd';
    const closesSoon = !!soon && !mayStayOpen && closes <= wallMinutes(soon.today, soon.time);
    return { kind: 'open', until: closing.time, closesSoon };
  }

  const span = spanAt(hours, clock);
  if (span?.unsure === 'openEnd') return { kind: 'openEnd', from: span.open };
  if (span?.unsure === 'appointment' || hours.byAppointment) {
    return { kind: 'appointment', opens: nextOpening(hours, clock) };
  }
  return { kind: span || hours.remark ? 'unknown' : 'notSupplied' };
}
