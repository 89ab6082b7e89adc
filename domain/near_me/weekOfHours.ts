import type { Closure, Hours, Span } from './hours';
import { localDay, type LocalDay } from './localClock';
import { coversDay, isClosedOn, startsOn } from './openStatus';

export interface DayOfHours {
  day: LocalDay;
  /** The usual hours, even on a day that a closure shuts. */
  spans: Span[];
  inClosure: boolean;
}

export interface SeasonOfHours {
  season: Closure;
  /** From Monday, without the days that the season leaves alone. */
  days: { weekday: number; spans: Span[] }[];
}

export const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** In order, without the "ask us" filler that lies between a day's real hours. */
function worthShowing(spans: Span[]): Span[] {
  const fillsTheDay = spans.some((span) => span.unsure && span.open === '00:00');
  const real = spans.filter((span) => !span.unsure || span.unsure === 'openEnd');
  return (fillsTheDay && real.length > 0 ? real : spans).sort((a, b) => (a.open < b.open ? -1 : 1));
}

/** Today and the six days after it, each with the season that holds on its date. */
export const comingWeek = (hours: Hours, today: LocalDay): DayOfHours[] =>
  Array.from({ length: 7 }, (_, ahead) => {
    const day = localDay(today.number + ahead);
    const spans = worthShowing(hours.spans.filter((span) => startsOn(span, day)));
    return { day, spans, inClosure: isClosedOn(hours, day) };
  });

/** Days since 1970 of 1 January 2000, a year that has every date. */
const LEAP_YEAR_START = 10_957;

/** The parts of the year whose hours differ from today's, for someone planning a later visit. */
export function otherSeasons(hours: Hours, today: LocalDay): SeasonOfHours[] {
  if (!hours.spans.some((span) => span.season)) return [];
  const holdsOn = (day: LocalDay) => (span: Span) => !span.season || coversDay(span.season, day);
  const patternOn = (day: LocalDay) => hours.spans.map(holdsOn(day)).join();

  const parts: { pattern: string; first: LocalDay; last: LocalDay }[] = [];
  for (let ahead = 0; ahead < 366; ahead++) {
    const day = localDay(LEAP_YEAR_START + ahead);
    if (isClosedOn(hours, day)) continue;
    const pattern = patternOn(day);
    const part = parts.at(-1);
    if (part?.pattern === pattern) part.last = day;
    else parts.push({ pattern, first: day, last: day });
  }
  if (parts.length > 1 && parts[0]!.pattern === parts.at(-1)!.pattern) {
    const { last } = parts.shift()!;
    parts.at(-1)!.last = last;
  }

  return parts
    .filter(({ pattern }) => pattern !== patternOn(today))
    .map(({ first, last }) => {
      const spans = hours.spans.filter(holdsOn(first));
      return {
        season: { from: first.monthDay, to: last.monthDay },
        days: FROM_MONDAY.map((weekday) => ({
          weekday,
          spans: worthShowing(spans.filter((span) => span.day === weekday)),
        })).filter((day) => day.spans.length > 0),
      };
    })
    .filter(({ days }) => days.length > 0);
}

/** The yearly closures, and the dated ones that are not over. */
export const comingClosures = (hours: Hours, today: LocalDay): Closure[] =>
  (hours.closures ?? []).filter(({ to }) => to.length < today.date.length || to >= today.date);
