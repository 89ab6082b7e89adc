import { z } from 'zod';
import { hoursSchema } from '../near_me/hours';
import { CATEGORIES, PRODUCER_KINDS } from './kinds';

export const recordIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);
const label = z.string().trim().min(1).max(200);
const prose = z.string().trim().max(2000);
const website = z.url({ protocol: /^https?$/ }).max(500);
const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);

const common = z.object({
  id: recordIdSchema,
  name: label,
  aliases: z.array(label).max(40),
  /** ISO 3166-1 alpha-2. */
  country: z.string().regex(/^[A-Z]{2}$/),
  /** The data sets behind the record, or `producer` or `moderator` once one of them edits it. */
  source: z.array(z.string().max(40)).min(1).max(16),
  /** Milliseconds since 1970, like every time in the project. */
  updatedAt: z.int().nonnegative(),
  /** Left out of search and lists, but still opens from a note or a link. */
  retired: z.boolean().optional(),
});

export const producerSchema = common.extend({
  kind: z.enum(PRODUCER_KINDS),
  categories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length),
  regionId: recordIdSchema,
  town: label.optional(),
  description: prose.optional(),
  website: website.optional(),
});

export const drinkSchema = common.extend({
  producerId: recordIdSchema,
  regionId: recordIdSchema,
  category: z.enum(CATEGORIES),
  style: label.optional(),
  grapes: z.array(label).max(30),
  abv: z.number().min(0).max(96).optional(),
});

export const venueSchema = common.extend({
  producerId: recordIdSchema,
  regionId: recordIdSchema,
  lat,
  lng,
  /** The position is a town centre, not the door. */
  approximate: z.boolean().optional(),
  timeZone: z.string().max(64),
  town: label.optional(),
  address: z.string().trim().max(300).optional(),
  phone: z.string().trim().max(40).optional(),
  website: website.optional(),
  visitInfo: prose.optional(),
  hours: hoursSchema.optional(),
  /** Who gave the hours (as in `source`), and when. */
  hoursSupplied: z.object({ by: z.string().max(40), at: z.int() }).optional(),
});

/** Countries are the roots of the tree; a country's id is its code in lower case. */
export const regionSchema = common.extend({
  level: z.enum(['country', 'state', 'area']),
  parentId: recordIdSchema.optional(),
  centre: z.object({ lat, lng }).optional(),
  description: prose.optional(),
  grapes: z.array(label).max(30).optional(),
  category: z.enum(CATEGORIES).optional(),
  /** Offered on Discover as a place to explore. */
  featured: z.boolean().optional(),
});

export const recordSchemas = {
  producer: producerSchema,
  drink: drinkSchema,
  venue: venueSchema,
  region: regionSchema,
};

export type Producer = z.infer<typeof producerSchema>;
export type Drink = z.infer<typeof drinkSchema>;
export type Venue = z.infer<typeof venueSchema>;
export type Region = z.infer<typeof regionSchema>;

export interface RecordOf {
  producer: Producer;
  drink: Drink;
  venue: Venue;
  region: Region;
}

export interface Catalogue {
  producers: Producer[];
  drinks: Drink[];
  venues: Venue[];
  regions: Region[];
}
