import { lightFormat } from 'date-fns/lightFormat';
import { subMinutes } from 'date-fns/subMinutes';
import OpeningHours from 'opening_hours';
import type { Closure, Hours } from '../../../domain/near_me/hours';
import { minutesOf, timeOf } from '../../../domain/near_me/localClock';

/** An `opening_hours` value, split into the part that repeats every year and the rest. */
export interface OsmRules {
  yearly: OpeningHours;
  /** The yearly part in standard spelling, without its comments. */
  selectors: string;
  /** Whether any rule runs into the next day, even one that a later rule overrides. */
  overnight: boolean;
  comments: string[];
  datedClosures: Closure[];
  publicHolidays: Hours['publicHolidays'];
}

/** The package reads `PH` only for a country whose holidays it knows. We never ask for them. */
const ANY_PLACE = { lat: 50, lon: 8, address: { country_code: 'de', state: 'Hessen' } };
const ALWAYS = '24/7';
const NEVER = '2999';

const COMMENT = /"[^"]*"/g;
const HOLIDAY = String.raw`PH(?: [+-]\d+ days?)?`;
const HOLIDAY_IN_LIST = new RegExp(`${HOLIDAY},(?=[A-Z])|(?<=[a-z]),${HOLIDAY}`, 'g');
const LAST_DATED_CLOSURE =
  /; (\d{4}[\w ,-]*?):? (?:off|closed)(?: "[^"]*")?((?:; [^;"]*(?:off|closed))*)$/;
/** Rules whose days or times move from one year to the next. */
const MOVING = /\d{4}|[[/]|\bdays?\b|easter|week|SH|sunrise|sunset|dawn|dusk/;

const parse = (text: string) => new OpeningHours(text, ANY_PLACE);

const isOvernight = (selectors: string) =>
  /\d\+/.test(selectors) ||
  [...selectors.matchAll(/(\d\d:\d\d)-(\d\d:\d\d)/g)].some(
    ([, open, close]) => close! <= open! || close! > '24:00',
  );

function holidayRule(selectors: string): Hours['publicHolidays'] {
  const [, rule, ...others] = selectors.split('PH');
  if (rule === undefined) return undefined;
  const [, says] = /^[A-Za-z,-]* (off|closed|[\d:,-]+?)(?:$|[;,] | \|)/.exec(rule) ?? [];
  if (!says || others.length > 0) return 'vary';
  if (says === 'off' || says === 'closed') return 'closed';
  return says.split(',').map((range) => ({
    open: timeOf(minutesOf(range.slice(0, 5))),
    close: timeOf(minutesOf(range.slice(6))),
  }));
}

const withoutHolidays = (text: string) =>
  text.replace(/"[^"]*"|[^"]+/g, (part) =>
    part.startsWith('"')
      ? part
      : part.replace(HOLIDAY_IN_LIST, '').replace(new RegExp(HOLIDAY, 'g'), NEVER),
  );

function datesOf(selector: string): Closure[] {
  const years = (selector.match(/\d{4}/g) ?? []).map(Number);
  return parse(selector)
    .getOpenIntervals(new Date(Math.min(...years), 0), new Date(Math.max(...years) + 2, 0))
    .map(([from, to]) => ({
      from: lightFormat(from, 'yyyy-MM-dd'),
      to: lightFormat(subMinutes(to, 1), 'yyyy-MM-dd'),
    }));
}

/** Takes closures with a year off the end, where no later rule can reopen their days. */
function splitDatedClosures(text: string): [rest: string, closures: Closure[]] {
  const [, selector] = LAST_DATED_CLOSURE.exec(text) ?? [];
  const isPlainDates = (dates: string) =>
    /^(?:\d{4} [A-Z][a-z]{2}[\d -]*)(?:[A-Z][a-z]{2}[\d ]*)?$/.test(dates);
  if (!selector?.split(',').every(isPlainDates)) return [text, []];
  const [rest, later] = splitDatedClosures(text.replace(LAST_DATED_CLOSURE, '$2'));
  return [rest, [...datesOf(selector), ...later]];
}

/** Gives nothing for a value that our model cannot hold, and throws for one that is no rule. */
export function readOsmRules(text: string): OsmRules | undefined {
  const whole = parse(text);
  const standard = whole.prettifyValue();
  const [repeating, datedClosures] = splitDatedClosures(standard);
  const selectors = repeating.replace(COMMENT, '');
  if (MOVING.test(selectors.replaceAll(ALWAYS, ''))) return undefined;
  const yearly = withoutHolidays(repeating);
  return {
    yearly: yearly === standard ? whole : parse(yearly),
    selectors,
    overnight: isOvernight(selectors),
    comments: [...new Set(standard.match(COMMENT))].map((comment) => comment.slice(1, -1)),
    datedClosures,
    publicHolidays: holidayRule(selectors),
  };
}
