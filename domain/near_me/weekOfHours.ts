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

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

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

/** The seasons that do not hold today, for someone planning a later visit. */
export function otherSeasons(hours: Hours, today: LocalDay): SeasonOfHours[] {
  const seasons = new Map<string, { season: Closure; spans: Span[] }>();
  for (const span of hours.spans) {
    if (!span.season || coversDay(span.season, today)) continue;
    const key = span.season.from + span.season.to;
    seasons.set(key, { season: span.season, spans: [...(seasons.get(key)?.spans ?? []), span] });
  }
  return [...seasons.values()]
    .sort((a, b) => (a.season.from < b.season.from ? -1 : 1))
    .map(({ season, spans }) => ({
      season,
      days: FROM_MONDAY.map((weekday) => ({
        weekday,
        spans: worthShowing(spans.filter((span) => span.day === weekday)),
      })).filter((day) => day.spans.length > 0),
    }));
}

/** The yearly closures, and the dated ones that are not over. */
export const comingClosures = (hours: Hours, today: LocalDay): Closure[] =>
  (hours.closures ?? []).filter(({ to }) => to.length < today.date.length || to >= today.date);
