import { z } from 'zod';
import { CATEGORIES, PRODUCER_KINDS } from '../../../domain/catalogue/kinds';
import { drinkSchema, producerSchema } from '../../../domain/catalogue/records';

const { name, country, website } = producerSchema.shape;
const names = z.array(name);
const key = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const category = z.enum(CATEGORIES);
const description = z.string().min(1).max(400);
/** A GeoNames admin1 code, which tells towns of one name apart. */
const state = z.string();

export const starterRegionSchema = z.strictObject({
  key,
  name,
  aliases: names,
  country,
  parent: key.optional(),
  category,
  description,
  grapes: names,
  /** A town in the gazetteer. */
  centre: name,
  state,
  towns: names,
  wholeState: z.boolean().optional(),
  featured: z.boolean().optional(),
});

/** Strict, so that no hours, phone number, address or position can be written from memory. */
export const starterProducerSchema = z.strictObject({
  name,
  aliases: names.optional(),
  kind: z.enum(PRODUCER_KINDS),
  country,
  town: name,
  state: state.optional(),
  /** Gives the position where the gazetteers lack or misplace its own town. */
  near: name.optional(),
  noVenue: z.boolean().optional(),
  region: key.optional(),
  website,
  description,
  drinks: z.array(
    z.strictObject({
      name,
      aliases: names.optional(),
      category,
      style: name,
      grapes: names.optional(),
      abv: drinkSchema.shape.abv,
    }),
  ),
});
