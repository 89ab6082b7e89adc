import { z } from 'zod';
import type { RecordType } from '../catalogue/kinds';
import { commentSchema } from './calls';
import {
  differingFrom,
  editableFields,
  fieldRules,
  isSame,
  REQUIRED,
  type FieldName,
  type Fields,
} from './fields';
import { hoursForm, toHoursValues } from './hoursForm';
import { readTypedPosition, writePosition } from './typedPosition';

/** A record as its form holds it: mostly text. */
export const toFormValues = (fields: Fields) => ({
  producerId: fields.producerId ?? '',
  name: fields.name ?? '',
  kind: fields.kind ?? null,
  categories: fields.categories ?? [],
  category: fields.category ?? null,
  style: fields.style ?? '',
  grapes: fields.grapes?.join(', ') ?? '',
  abv: String(fields.abv ?? ''),
  regionId: fields.regionId ?? '',
  address: fields.address ?? '',
  town: fields.town ?? '',
  position: fields.position ? writePosition(fields.position) : '',
  phone: fields.phone ?? '',
  website: fields.website ?? '',
  description: fields.description ?? '',
  visitInfo: fields.visitInfo ?? '',
  hours: toHoursValues(fields.hours),
  retired: fields.retired ?? false,
  comment: '',
});
export type RecordValues = ReturnType<typeof toFormValues>;

export interface Proposal {
  changes: Fields;
  comment: string;
}

const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();
const narrow = (text: string) => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

/** Typing nothing clears the field. */
const typed = (read: (text: string) => unknown) =>
  z
    .string()
    .trim()
    .transform((text) => (text ? read(text) : null));

function readWebsite(text: string) {
  const [scheme] = /^[a-z]+:\/\//i.exec(text) ?? [];
  return scheme ? scheme.toLowerCase() + text.slice(scheme.length) : `https://${text}`;
}

const readAbv = (text: string) =>
  Number(/^(\d+(?:[.,]\d+)?)\s*%?$/.exec(narrow(text))?.[1]?.replace(',', '.'));

/** From what was typed to what the field's rule checks. */
const READERS: Partial<Record<FieldName, z.ZodType>> = {
  name: typed(oneLine),
  style: typed(oneLine),
  grapes: z.string().transform((text) => [
    ...new Set(
      text
        .split(/[,;，、\n]/)
        .map(oneLine)
        .filter(Boolean),
    ),
  ]),
  abv: typed(readAbv),
  address: typed(oneLine),
  town: typed(oneLine),
  position: typed(readTypedPosition),
  phone: typed((text) => oneLine(narrow(text)).replace(/\p{Pd}/gu, '-')),
  website: typed(readWebsite),
  description: typed(String),
  visitInfo: typed(String),
  hours: hoursForm,
};

const readerOf = (name: FieldName) => (READERS[name] ?? z.unknown()).pipe(fieldRules[name]);

/** Those of the values that can be read so far, for a preview. */
export const readSoFar = (values: Partial<Omit<RecordValues, 'comment'>>): Fields =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      readerOf(name as FieldName).safeParse(value).data,
    ]),
  );

/**
 * Reads the form into changes to `present`, or without it into a new record. A field that was not
 * touched is neither checked nor sent, so an oddity in imported data blocks no other edit.
 */
export function recordForm(type: RecordType, present?: Fields) {
  const start = toFormValues(present ?? {});
  const field = (name: FieldName) => {
    const read = readerOf(name);
    if (!present && REQUIRED[type].includes(name)) return read;
    return z.preprocess(
      (value) => (isSame(value, start[name]) ? undefined : value),
      read.optional(),
    );
  };
  const fields = Object.fromEntries(editableFields(type).map((name) => [name, field(name)]));
  return z
    .object({ ...fields, comment: commentSchema })
    .transform(({ comment, ...wanted }): Proposal => ({
      comment,
      changes: differingFrom(present ?? {}, wanted),
    })) as unknown as z.ZodType<Proposal, RecordValues>;
}
