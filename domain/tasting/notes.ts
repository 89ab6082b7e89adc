import { z } from 'zod';
import { CATEGORIES } from '../catalogue/kinds';
import { recordIdSchema } from '../catalogue/records';
import { GRID_LIMITS } from './grids';

export const NOTE_LIMITS = { name: 200, text: 4000, aromas: 100 } as const;
export const SCALE = [1, 2, 3, 4, 5] as const;

export const scoreSchema = z.int().min(0).max(100);
export const vintageSchema = z.int().min(1700).max(2200);

/** A catalogue drink, or free text. The names are copied, so a note outlives its record. */
export const pouredSchema = z.object({
  drinkId: recordIdSchema.optional(),
  drinkName: z.string().trim().min(1).max(NOTE_LIMITS.name),
  producerName: z.string().max(NOTE_LIMITS.name).optional(),
  category: z.enum(CATEGORIES).optional(),
});
export type Poured = z.infer<typeof pouredSchema>;

export const answerSchema = z.union([
  z.int().min(1).max(SCALE.length),
  z.string().max(NOTE_LIMITS.text),
  z.array(z.string().max(32)).max(NOTE_LIMITS.aromas),
]);
export type Answer = z.infer<typeof answerSchema>;

export const noteSchema = pouredSchema.extend({
  createdAt: z.int(),
  vintage: vintageSchema.optional(),
  gridId: z.string().max(40),
  customGrid: z.string().max(6000).optional(),
  values: z
    .record(z.string().max(40), answerSchema)
    .refine((values) => Object.keys(values).length <= GRID_LIMITS.fields),
  score: scoreSchema.optional(),
  /** Absent from a personal note. While a flight is blind, `drinkName` is its name and the letter. */
  flight: z
    .object({ id: z.string().max(40), slot: z.string().length(1), closed: z.boolean() })
    .optional(),
});
export type Note = z.infer<typeof noteSchema>;

export const pouredOf = ({ drinkId, drinkName, producerName, category }: Poured): Poured => ({
  drinkId,
  drinkName,
  producerName,
  category,
});
