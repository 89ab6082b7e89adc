import { collectionOf, RECORD_TYPES, type RecordType } from '../kinds';
import type { Catalogue, RecordOf } from '../records';

export type AnyRecord = RecordOf[RecordType];

export const recordsOf = <T extends RecordType>(catalogue: Catalogue, type: T) =>
  catalogue[collectionOf<RecordType>(type)] as RecordOf[T][];

export const perType = <Value>(valueFor: (type: RecordType) => Value) =>
  Object.fromEntries(RECORD_TYPES.map((type) => [type, valueFor(type)])) as Record<
    RecordType,
    Value
  >;

/** `listFor` must answer with records of the type that it is asked for. */
export const catalogueFrom = (listFor: (type: RecordType) => AnyRecord[]) =>
  ({
    producers: listFor('producer'),
    drinks: listFor('drink'),
    venues: listFor('venue'),
    regions: listFor('region'),
  }) as Catalogue;

export async function gatherCatalogue(listFor: (type: RecordType) => Promise<AnyRecord[]>) {
  const lists = await Promise.all(RECORD_TYPES.map((type) => listFor(type)));
  return catalogueFrom((type) => lists[RECORD_TYPES.indexOf(type)]!);
}

export const emptyCatalogue = () => catalogueFrom(() => []);

export const countRecords = (catalogue: Catalogue) =>
  RECORD_TYPES.reduce((sum, type) => sum + recordsOf(catalogue, type).length, 0);

export const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

/** Each record of `upper` replaces the one with its id in `lower`, or is added. */
export const layOver = (lower: Catalogue, upper: Catalogue) =>
  catalogueFrom((type) => [
    ...byId(recordsOf(lower, type).concat(recordsOf(upper, type))).values(),
  ]);
