import type { Editor } from '../catalogue/editors';
import { CATEGORY_OF_KIND } from '../catalogue/kinds';
import type { AnyRecord } from '../catalogue/packs/catalogues';
import type { Producer } from '../catalogue/records';
import type { Fields } from './fields';

interface Circumstances {
  by: Editor;
  now: number;
  /** Of the region that the changes name, if they name one. */
  country: string | undefined;
  timeZoneAt(lat: number, lng: number): string;
}

/** What a new record starts from. A drink or venue lies where its producer does, until told otherwise. */
export function blankRecord(id: string, { kind }: Fields, owner: Producer | undefined) {
  const category = kind && CATEGORY_OF_KIND[kind];
  return {
    id,
    aliases: [],
    grapes: [],
    categories: category ? [category] : [],
    regionId: owner?.regionId,
    country: owner?.country,
  };
}

/** The record with the changes and all that follows from them. Saving checks it against its schema. */
export function applyChanges(
  record: AnyRecord | ReturnType<typeof blankRecord>,
  { position, ...changes }: Fields,
  { by, now, country, timeZoneAt }: Circumstances,
): Record<string, unknown> {
  const changed = {
    ...record,
    ...changes,
    ...(country && { country }),
    ...(position && {
      ...position,
      timeZone: timeZoneAt(position.lat, position.lng),
      approximate: null,
    }),
    ...(changes.hours !== undefined && { hoursSupplied: changes.hours && { by, at: now } }),
    ...(changes.retired === false && { retired: null }),
  };
  return Object.fromEntries(Object.entries(changed).filter(([, value]) => value !== null));
}
