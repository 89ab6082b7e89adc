import type { Closure, Span } from '../../domain/near_me/hours';
import { minutesOf } from '../../domain/near_me/localClock';
import type { Opening, OpenStatus } from '../../domain/near_me/openStatus';
import { DAY, MINUTE } from '../../domain/time';
import { uses24HourClock } from '../platform/clock';
import { i18next } from '.';
import { formatFor, lazily } from './format';

export interface StatusText {
  label: string;
  detail?: string;
  tone: 'success' | 'warning' | 'danger' | 'accent' | 'muted';
}

/** 4 January 1970. */
const A_SUNDAY = 3;
const A_LEAP_YEAR = 2000;

function makeHoursText(language: string, twentyFourHours: boolean) {
  const t = i18next.getFixedT(language);
  const { locale } = formatFor(language);
  // Hours are wall times, so they are written as if at Greenwich, wherever the phone is.
  const writer = (options: Intl.DateTimeFormatOptions) =>
    lazily<number>(() => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  const twelveHourTime = writer({ hour: 'numeric', minute: '2-digit', hour12: true });
  const longWeekday = writer({ weekday: 'long' });
  const shortWeekday = writer({ weekday: 'short' });
  const monthDay = writer({ month: 'short', day: 'numeric' });
  const fullDate = writer({ year: 'numeric', month: 'short', day: 'numeric' });
  const weekdayDate = writer({ weekday: 'short', month: 'short', day: 'numeric' });

  const time = (wall: string) =>
    twentyFourHours ? wall : twelveHourTime(minutesOf(wall) * MINUTE);
  const date = (text: string) =>
    /^\d{4}/.test(text)
      ? fullDate(Date.parse(text))
      : monthDay(Date.parse(`${A_LEAP_YEAR}-${text}`));

  function opening(opens: Opening | undefined): string | undefined {
    if (!opens) return undefined;
    const midnight = opens.day * DAY;
    if (opens.daysAhead === 0) return t('nearMe.status.opensAt', { time: time(opens.time) });
    if (opens.daysAhead >= 7) return t('nearMe.status.opensOnDate', { date: monthDay(midnight) });
    return t('nearMe.status.opensOnWeekday', {
      day: shortWeekday(midnight),
      time: time(opens.time),
    });
  }

  function status(is: OpenStatus): StatusText {
    switch (is.kind) {
      case 'open':
        if (!is.until) return { tone: 'success', label: t('nearMe.status.openAllDay') };
        return is.closesSoon
          ? { tone: 'warning', label: t('nearMe.status.closesSoon'), detail: time(is.until) }
          : { tone: 'success', label: t('nearMe.status.openUntil', { time: time(is.until) }) };
      case 'closed':
        return { tone: 'danger', label: t('nearMe.status.closed'), detail: opening(is.opens) };
      case 'appointment':
        return { tone: 'accent', label: t('nearMe.status.appointment'), detail: opening(is.opens) };
      case 'openEnd':
        return { tone: 'accent', label: t('nearMe.status.openEnd', { time: time(is.from) }) };
      default:
        return { tone: 'muted', label: t(`nearMe.status.${is.kind}`) };
    }
  }

  /** The lines that describe one span. */
  function span({ open, close, unsure }: Omit<Span, 'day'>): string[] {
    if (unsure === 'openEnd') return [t('nearMe.status.openEnd', { time: time(open) })];
    const allDay = open === '00:00' && close === open;
    const times = allDay ? [] : [`${time(open)} – ${time(close)}`];
    if (!unsure) return allDay ? [t('nearMe.status.openAllDay')] : times;
    return [...times, t(`nearMe.status.${unsure === 'appointment' ? unsure : 'unknown'}`)];
  }

  return {
    time,
    status,
    span,
    /** 0 is Sunday. */
    weekday: (weekday: number) => longWeekday((A_SUNDAY + weekday) * DAY),
    /** Takes days since 1970. */
    day: (day: number) => weekdayDate(day * DAY),
    dates: ({ from, to }: Closure) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
  };
}

const made: Record<string, ReturnType<typeof makeHoursText>> = {};

export function hoursTextFor(language: string) {
  const twentyFourHours = uses24HourClock();
  return (made[language + twentyFourHours] ??= makeHoursText(language, twentyFourHours));
}
