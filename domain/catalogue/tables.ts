import type { Category, ProducerKind, RecordType } from './kinds';
import type { Catalogue } from './records';

/** Pack name to JSON text of at most `MAX_PACK_BYTES`. */
export type PackFiles = Record<string, string>;
export const MAX_PACK_BYTES = 500_000;

/** The records that belong to a producer. */
export type OwnedType = 'drink' | 'venue';

/** What a list row shows of a record. Every phone holds all of these. */
export interface Summary {
  type: RecordType;
  id: string;
  name: string;
  country: string;
  /** For a region, its parent. */
  regionId?: string;
  /** A drink or venue carries its producer's kind. */
  kind?: ProducerKind;
  categories: Category[];
  town?: string;
  producerId?: string;
  producerName?: string;
  style?: string;
  retired?: boolean;
}

/**
 * The packed catalogue as search and Near me read it. A record's ordinal is its place
 * in the name-ordered list that the indexes were built from.
 */
export interface CatalogueTables {
  readPack(name: string): string;
  count(type: RecordType): number;
  /** The record as packed; only what it takes from its producer follows an edit. */
  summaryAt(type: RecordType, ordinal: number): Summary;
  ordinalOf(type: RecordType, id: string): number | undefined;
  /** Knows edited and new records too. */
  summary(type: RecordType, id: string): Summary | undefined;
  /** A producer's drinks or venues in name order, edits included and retired ones left out. */
  ownedBy(type: OwnedType, producerId: string): Summary[];
  /** Records changed or added since the packs were built. Each replaces its packed self. */
  edits: Catalogue;
}
