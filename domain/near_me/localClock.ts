import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

/** A date on a wall calendar, in no zone. */
export interface LocalDay {
  /** Days since 1970. */
  number: number;
  /** 0 is Sunday. */
  weekday: number;
  /** `YYYY-MM-DD` */
  date: string;
  /** `MM-DD` */
  monthDay: string;
}

/** What the clock on a venue's wall shows. */
export interface LocalClock {
  today: LocalDay;
  yesterday: LocalDay;
  /** `HH:MM`, which compares as text. */
  time: string;
}

/** Reads a zone's wall clock, or nothing where the phone does not know the zone. */
export type ZoneClocks = (timeZone: string) => LocalClock | undefined;

/** Some iOS versions know these zones only by their former names. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
};

export function localDay(number: number): LocalDay {
  const midnight = new Date(number * millisecondsInDay);
  const date = midnight.toISOString().slice(0, 10);
  return { number, weekday: midnight.getUTCDay(), date, monthDay: date.slice(5) };
}

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeOf = (minutes: number) =>
  new Date(minutes * millisecondsInMinute).toISOString().slice(11, 16);

export const clockOn = (day: number, time: string): LocalClock => ({
  today: localDay(day),
  yesterday: localDay(day - 1),
  time,
});

/** Wall minutes count from 1970 on the wall clock, so they skip and repeat when it changes. */
export const wallMinutes = (day: LocalDay, time: string) =>
  day.number * minutesInDay + minutesOf(time);

export const clockAtWallMinutes = (minutes: number) =>
  clockOn(Math.floor(minutes / minutesInDay), timeOf(minutes));

function minutesAheadOfUtc(at: number, timeZone: string): number {
  // Zones at sea are named with the opposite sign, which tzOffset misreads if the phone lacks them.
  const hoursBehind = /^Etc\/GMT([+-]\d+)$/.exec(timeZone)?.[1];
  return hoursBehind ? -60 * Number(hoursBehind) : tzOffset(timeZone, new Date(at));
}

export const clockOnPhone = (at: number) =>
  clockAtWallMinutes(Math.floor(at / millisecondsInMinute - new Date(at).getTimezoneOffset()));

export function clockAt(at: number, timeZone: string): LocalClock | undefined {
  const offset = minutesAheadOfUtc(at, timeZone);
  if (Number.isFinite(offset)) {
    return clockAtWallMinutes(Math.floor(at / millisecondsInMinute + offset));
  }
  const formerName = FORMER_ZONE_NAMES[timeZone];
  return typeof formerName === 'string' ? clockAt(at, formerName) : undefined;
}

/** Looks each zone up once: on a phone that is a slow call into native code. */
export function zoneClocks(at: number): ZoneClocks {
  const clocks = new Map<string, LocalClock | undefined>();
  return (timeZone) => {
    if (!clocks.has(timeZone)) clocks.set(timeZone, clockAt(at, timeZone));
    return clocks.get(timeZone);
  };
}
