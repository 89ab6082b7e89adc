import { useMemo } from 'react';
import { lazily } from '../../i18n/format';
import { useFormat } from '../common/useFormat';

/** The names that a date picker needs, in the user's language. */
export function useCalendarText() {
  const { locale } = useFormat();
  return useMemo(() => {
    const writer = (options: Intl.DateTimeFormatOptions) =>
      lazily<Date>(() => new Intl.DateTimeFormat(locale, options));
    const weekday = writer({ weekday: 'short' });
    return {
      /** 0 is Sunday, as 1 January 2023 was. */
      weekday: (day: number) => weekday(new Date(2023, 0, 1 + day, 12)),
      month: writer({ month: 'long' }),
      monthAndYear: writer({ month: 'long', year: 'numeric' }),
    };
  }, [locale]);
}
