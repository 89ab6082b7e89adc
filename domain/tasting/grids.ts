import { z } from 'zod';
import { CATEGORIES, type Category } from '../catalogue/kinds';

export const GRID_LIMITS = { fields: 12, label: 40, perAccount: 50 } as const;
export const FIELD_TYPES = ['scale', 'text', 'aroma'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** Made on the phone, so that sending something twice makes it once. */
export const madeIdSchema = z.string().regex(/^[A-Za-z0-9-]{8,40}$/);

const label = z.string().trim().min(1).max(GRID_LIMITS.label);

export const customGridSchema = z.object({
  id: madeIdSchema,
  name: label,
  fields: z
    .array(z.object({ id: madeIdSchema, label, type: z.enum(FIELD_TYPES) }))
    .min(1)
    .max(GRID_LIMITS.fields)
    .refine((fields) => new Set(fields.map(({ id }) => id)).size === fields.length),
});
export type Grid = z.infer<typeof customGridSchema>;
export type GridField = Grid['fields'][number];

/** What the Standard grids rate from 1 to 5. */
export const TRAITS = [
  'sweetness',
  'acidity',
  'tannin',
  'bitterness',
  'umami',
  'fizz',
  'warmth',
  'body',
  'finish',
] as const;
export type Trait = (typeof TRAITS)[number];
export type StandardFieldId = Trait | 'look' | 'aromas' | 'comments';

// Notes refer to these by id: a trait can be added to a grid, but never taken out.
const TRAITS_OF: Record<Category, Trait[]> = {
  wine: ['sweetness', 'acidity', 'tannin', 'body', 'finish'],
  beer: ['sweetness', 'bitterness', 'fizz', 'body', 'finish'],
  spirits: ['sweetness', 'warmth', 'body', 'finish'],
  sake: ['sweetness', 'acidity', 'umami', 'body', 'finish'],
  mead: ['sweetness', 'acidity', 'warmth', 'body', 'finish'],
  cider: ['sweetness', 'acidity', 'tannin', 'fizz', 'finish'],
};

/** A Standard grid's id is its category. */
export const categoryOfGrid = (gridId: string) =>
  CATEGORIES.find((category) => category === gridId);

export function standardFields(
  category: Category,
  labelOf: (id: StandardFieldId) => string,
): GridField[] {
  const field = (id: StandardFieldId, type: FieldType) => ({ id, type, label: labelOf(id) });
  return [
    field('aromas', 'aroma'),
    ...TRAITS_OF[category].map((trait) => field(trait, 'scale')),
    field('look', 'text'),
    field('comments', 'text'),
  ];
}

/** A note carries its own copy of a custom grid, as text, whose size the rules can check. */
export const freezeGrid = ({ id, name, fields }: Grid) => JSON.stringify({ id, name, fields });

export function thawGrid(text: string | undefined): Grid | undefined {
  if (!text) return undefined;
  try {
    return customGridSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
