import { z } from 'zod';
import type { RecordType } from '../catalogue/kinds';
import type { AnyRecord } from '../catalogue/packs/catalogues';
import { drinkSchema, producerSchema, venueSchema } from '../catalogue/records';

const { shape: producer } = producerSchema;
const { shape: drink } = drinkSchema;
const { shape: venue } = venueSchema;

const clearable = <Value extends z.ZodType>(field: z.ZodOptional<Value>) =>
  field.unwrap().nullable();

/** All that people may edit, across the record types. Null clears a field. */
const stored = {
  producerId: drink.producerId,
  name: producer.name,
  kind: producer.kind,
  categories: producer.categories,
  category: drink.category,
  style: clearable(drink.style),
  grapes: drink.grapes,
  abv: clearable(drink.abv),
  regionId: producer.regionId,
  address: clearable(venue.address),
  town: clearable(venue.town),
  position: venueSchema.pick({ lat: true, lng: true }),
  phone: clearable(venue.phone),
  website: clearable(venue.website),
  description: clearable(producer.description),
  visitInfo: clearable(venue.visitInfo),
  hours: clearable(venue.hours),
  retired: z.boolean(),
};

export const fieldsSchema = z.object(stored).partial();
export type Fields = z.infer<typeof fieldsSchema>;
export type FieldName = keyof Fields;

const ONE_LINE = /^(?=.*[\p{L}\p{N}])[^\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]+$/u;
const PHONE = /^(?=(\D*\d){6})[\d ()+./-]+$/;
const WEBSITE = /^https?:\/\/[^\s/@.]+(\.[^\s/@.]+)+(\/\S*)?$/;
const fits = (pattern: RegExp) => (text: string | null) => text === null || pattern.test(text);
const distinct = (items: string[]) => new Set(items).size === items.length;

/** What a person enters is held to more than what an import brought. */
export const fieldRules = {
  ...stored,
  name: stored.name.refine(fits(ONE_LINE)),
  categories: stored.categories.refine(distinct),
  style: stored.style.refine(fits(ONE_LINE)),
  grapes: stored.grapes.refine((grapes) => distinct(grapes) && grapes.every(fits(ONE_LINE))),
  address: stored.address.refine(fits(ONE_LINE)),
  town: stored.town.refine(fits(ONE_LINE)),
  position: stored.position.refine(({ lat, lng }) => lat !== 0 || lng !== 0),
  phone: stored.phone.refine(fits(PHONE)),
  website: stored.website.refine(fits(WEBSITE)),
};
export const changesSchema = z.strictObject(fieldRules).partial();

export type SectionName = 'basics' | 'location' | 'details' | 'visiting' | 'hours';
export interface FieldSection {
  name: SectionName;
  fields: FieldName[];
}

/** Each type's fields, grouped as its form shows them. */
export const SECTIONS: Record<RecordType, FieldSection[]> = {
  producer: [
    { name: 'basics', fields: ['name', 'kind', 'categories', 'retired'] },
    { name: 'location', fields: ['regionId', 'town'] },
    { name: 'details', fields: ['website', 'description'] },
  ],
  drink: [
    { name: 'basics', fields: ['name', 'producerId', 'category', 'retired'] },
    { name: 'details', fields: ['style', 'grapes', 'abv', 'regionId'] },
  ],
  venue: [
    { name: 'basics', fields: ['name', 'producerId', 'retired'] },
    { name: 'location', fields: ['address', 'town', 'regionId', 'position'] },
    { name: 'visiting', fields: ['phone', 'website', 'visitInfo'] },
    { name: 'hours', fields: ['hours'] },
  ],
  region: [{ name: 'basics', fields: ['name', 'grapes', 'description'] }],
};

export const editableFields = (type: RecordType) => SECTIONS[type].flatMap(({ fields }) => fields);

/** What a new record cannot do without. */
export const REQUIRED: Record<RecordType, FieldName[]> = {
  producer: ['name', 'kind', 'regionId'],
  drink: ['name', 'producerId', 'category'],
  venue: ['name', 'producerId', 'position'],
  region: ['name'],
};

/** In the order of `stored`, whatever order Firestore returned them in. */
export const namesIn = (fields: Fields) =>
  (Object.keys(stored) as FieldName[]).filter((name) => fields[name] !== undefined);

export const suitsType = (type: RecordType, changes: Fields) =>
  namesIn(changes).every((name) => editableFields(type).includes(name));

export const isWholeRecord = (type: RecordType, fields: Fields) =>
  REQUIRED[type].every((name) => fields[name] !== undefined);

export const fieldsOf = (record: AnyRecord): Fields =>
  fieldsSchema.parse({ retired: false, ...record, position: 'lat' in record ? record : undefined });

export const pickFields = (fields: Fields, names: FieldName[]): Fields =>
  Object.fromEntries(names.map((name) => [name, fields[name]]));

/** For values that came through the same schema, which puts their keys in one order. */
export const isSame = (a: unknown, b: unknown) =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** Those of `wanted` that are not so already. */
export const differingFrom = (present: Fields, wanted: Fields) =>
  pickFields(
    wanted,
    namesIn(wanted).filter((name) => !isSame(wanted[name], present[name])),
  );
