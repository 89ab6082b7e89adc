import { z } from 'zod';
import {
  closureSchema,
  hoursSchema,
  MAX_REMARK_LENGTH,
  spanSchema,
  type Hours,
} from '../near_me/hours';
import { readTypedTime } from '../near_me/typedTime';

const { shape: span } = spanSchema;
const typedTime = z.string().transform(readTypedTime).pipe(span.open);

/** The same times on several days. Everything a span can hold has its place here. */
const period = z.object({
  days: z.array(span.day).min(1),
  open: typedTime,
  close: typedTime,
  season: span.season.unwrap().nullable(),
  unsure: span.unsure.unwrap().nullable(),
});
export type PeriodValues = z.input<typeof period>;
export const NEW_PERIOD: PeriodValues = {
  days: [],
  open: '',
  close: '',
  season: null,
  unsure: null,
};

export const hoursForm = z
  .object({
    periods: z.array(period),
    closures: z.array(z.object({ yearly: z.boolean(), dates: closureSchema })),
    byAppointment: z.boolean(),
    publicHolidays: hoursSchema.shape.publicHolidays.unwrap().nullable(),
    remark: z.string().trim().max(MAX_REMARK_LENGTH),
  })
  .transform(({ periods, closures, byAppointment, publicHolidays, remark }): Hours | null => {
    const spans = periods.flatMap(({ days, open, close, season, unsure }) =>
      days.map((day) => ({
        day,
        open,
        close,
        ...(season && { season }),
        ...(unsure && { unsure }),
      })),
    );
    const besides = {
      ...(closures.length > 0 && { closures: closures.map(({ dates }) => dates) }),
      ...(byAppointment && { byAppointment }),
      ...(publicHolidays && { publicHolidays }),
      ...(remark && { remark }),
    };
    return spans.length > 0 || Object.keys(besides).length > 0 ? { spans, ...besides } : null;
  });
export type HoursValues = z.input<typeof hoursForm>;

export function periodsOf({ spans }: Hours): PeriodValues[] {
  const periods = new Map<string, PeriodValues>();
  for (const { day, open, close, season = null, unsure = null } of spans) {
    const key = [open, close, season?.from, season?.to, unsure].join();
    const days = [...new Set([...(periods.get(key)?.days ?? []), day])];
    periods.set(key, { days, open, close, season, unsure });
  }
  return [...periods.values()];
}

export const toHoursValues = (hours: Hours | null | undefined): HoursValues => ({
  periods: hours ? periodsOf(hours) : [],
  closures: (hours?.closures ?? []).map((dates) => ({
    yearly: dates.from.length === 'MM-DD'.length,
    dates,
  })),
  byAppointment: hours?.byAppointment ?? false,
  publicHolidays: hours?.publicHolidays ?? null,
  remark: hours?.remark ?? '',
});

export function closesNextDay(typed: Pick<PeriodValues, 'open' | 'close'>): boolean {
  const [open, close] = [typed.open, typed.close].map(readTypedTime);
  return !!open && !!close && close !== '00:00' && close <= open;
}
