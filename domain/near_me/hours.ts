import { z } from 'zod';

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const monthDay = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

/** Day 0 is Sunday. A close at or before the open falls on the next day. */
export const spanSchema = z.object({
  day: z.int().min(0).max(6),
  open: clockTime,
  close: clockTime,
  /** Both ends count, and a season may run over the new year. Absent: all year. */
  season: z.object({ from: monthDay, to: monthDay }).optional(),
});

/** Both ends count. `MM-DD` repeats every year; `YYYY-MM-DD` happens once. */
export const closureSchema = z.union([
  z.object({ from: monthDay, to: monthDay }),
  z.object({ from: z.iso.date(), to: z.iso.date() }).refine(({ from, to }) => from <= to),
]);

export const hoursSchema = z.object({
  /** Empty when the hours are only a remark or by appointment. */
  spans: z.array(spanSchema).max(120),
  closures: z.array(closureSchema).max(40).optional(),
  byAppointment: z.boolean().optional(),
  remark: z.string().max(500).optional(),
});

export type Span = z.infer<typeof spanSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type Hours = z.infer<typeof hoursSchema>;
