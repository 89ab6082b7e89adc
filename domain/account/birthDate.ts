import { z } from 'zod';

export type DatePart = 'day' | 'month' | 'year';
export type TypedDate = Record<DatePart, string>;

/** `YYYY-MM-DD`, or undefined when the three fields make no date. Takes full-width digits too. */
export function readTypedDate(typed: TypedDate): string | undefined {
  const read = (part: DatePart) => typed[part].normalize('NFKC').trim().padStart(2, '0');
  return z.iso.date().safeParse(`${read('year')}-${read('month')}-${read('day')}`).data;
}

export function typedDateOf(date = ''): TypedDate {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day };
}

/** The order in which a locale writes the parts of a date. */
export function datePartOrder(locale: string): DatePart[] {
  const sample = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(new Date(2033, 10, 22));
  const place = {
    day: sample.indexOf('22'),
    month: sample.indexOf('11'),
    year: sample.indexOf('2033'),
  };
  const parts: DatePart[] = ['day', 'month', 'year'];
  return parts.sort((a, b) => place[a] - place[b]);
}
