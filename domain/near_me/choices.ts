import { z } from 'zod';
import { CATEGORIES } from '../catalogue/kinds';
import { spanSchema } from './hours';

export const RADII_KM = [5, 25, 50] as const;

const filtersSchema = z.object({
  /** Empty means every category. */
  categories: z.array(z.enum(CATEGORIES)),
  saved: z.boolean(),
  notVisited: z.boolean(),
  /** A planned visit is a day (counted from 1970) and a time on each venue's own clock. */
  open: z.union([z.enum(['any', 'now']), z.object({ day: z.int(), time: spanSchema.shape.open })]),
});

/** What Near me remembers between visits. It never holds a position. */
export const choicesSchema = z.object({
  view: z.enum(['list', 'map']),
  km: z.literal(RADII_KM),
  filters: filtersSchema,
  /** The region last picked, offered again when there is no position. */
  regionId: z.string().optional(),
});

export type Filters = z.infer<typeof filtersSchema>;
export type PlannedVisit = Exclude<Filters['open'], string>;
export type Choices = z.infer<typeof choicesSchema>;

export const NO_FILTERS: Filters = { categories: [], saved: false, notVisited: false, open: 'any' };
export const FIRST_CHOICES: Choices = { view: 'list', km: 25, filters: NO_FILTERS };

export const isFiltered = ({ categories, saved, notVisited, open }: Filters) =>
  categories.length > 0 || saved || notVisited || open !== 'any';

/** A visit planned for a day that has passed no longer filters anything. */
export function withoutPastVisit(choices: Choices, today: number): Choices {
  const { open } = choices.filters;
  if (typeof open === 'string' || open.day >= today) return choices;
  return { ...choices, filters: { ...choices.filters, open: 'any' } };
}
