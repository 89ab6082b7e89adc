import { z } from 'zod';

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const monthDay = z.string().regex(/^(?!02-3|(0[469]|11)-31)(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/** Day 0 is Sunday. A close at or before the open falls on the next day. */
export const spanSchema = z.object({
  day: z.int().min(0).max(6),
  open: clockTime,
  close: clockTime,
  /** Both ends count, and a season may run over the new year. Absent: all year. */
  season: z.object({ from: monthDay, to: monthDay }).optional(),
  /** Why the status is unknown during this span. An open end has no real closing time. */
  unsure: z.enum(['appointment', 'openEnd', 'remark']).optional(),
});

/** Both ends count. `MM-DD` repeats every year; `YYYY-MM-DD` happens once. */
export const closureSchema = z.union([
  z.object({ from: monthDay, to: monthDay }),
  z.object({ from: z.iso.date(), to: z.iso.date() }).refine(({ from, to }) => from <= to),
]);

export const MAX_REMARK_LENGTH = 500;

export const hoursSchema = z.object({
  /** Empty when the hours are only a remark or by appointment. */
  spans: z.array(spanSchema).max(120),
  closures: z.array(closureSchema).max(40).optional(),
  /** Outside the spans, a visit can be arranged. */
  byAppointment: z.boolean().optional(),
  /** Shown as a remark only: the app has no calendar of holidays. */
  publicHolidays: z
    .union([
      z.enum(['closed', 'vary']),
      z.array(z.object({ open: clockTime, close: clockTime })).max(6),
    ])
    .optional(),
  remark: z.string().max(MAX_REMARK_LENGTH).optional(),
});

export type Span = z.infer<typeof spanSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type Hours = z.infer<typeof hoursSchema>;
