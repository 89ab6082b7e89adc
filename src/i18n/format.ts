import { deviceLocale } from '../platform/locale';
import { i18next } from '.';
import regionNames from './regionNames.json';

/** By language and id. The catalogue names Japan's prefectures in Latin letters. */
const REGION_NAMES: Record<string, Record<string, string> | undefined> = regionNames;

/** The app's language with the phone's region, so English in Britain gets British dates. */
function localeOf(language: string): string {
  const { country } = deviceLocale();
  return country ? `${language}-${country}` : language;
}

/** Making an Intl formatter is slow on a phone, so each is made once, when first used. */
export function lazily<Value>(make: () => { format(value: Value): string }) {
  let formatter: ReturnType<typeof make> | undefined;
  return (value: Value) => (formatter ??= make()).format(value);
}

function makeFormat(language: string) {
  const locale = localeOf(language);
  const day = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  return {
    locale,
    number: lazily<number>(() => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })),
    tenths: lazily<number>(
      () => new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    ),
    /** Takes a fraction: 0.125 is 12.5%. */
    percent: lazily<number>(
      () => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 }),
    ),
    date: lazily<number>(() => new Intl.DateTimeFormat(locale, day)),
    dateTime: lazily<number>(
      () => new Intl.DateTimeFormat(locale, { ...day, hour: 'numeric', minute: '2-digit' }),
    ),
    money: (amount: number, currency: string) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
    country: (code: string): string => i18next.getResource(language, 'countries', code) ?? code,
    region: ({ id, name }: { id: string; name: string }) => REGION_NAMES[language]?.[id] ?? name,
  };
}

export type Format = ReturnType<typeof makeFormat>;
const formats: Record<string, Format> = {};

export const formatFor = (language: string) => (formats[language] ??= makeFormat(language));
