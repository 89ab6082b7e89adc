export const CATEGORIES = ['wine', 'beer', 'spirits', 'sake', 'mead', 'cider'] as const;
export type Category = (typeof CATEGORIES)[number];

export const PRODUCER_KINDS = [
  'winery',
  'brewery',
  'distillery',
  'sake_brewery',
  'meadery',
  'cidery',
  'other',
] as const;
export type ProducerKind = (typeof PRODUCER_KINDS)[number];

export const CATEGORY_OF_KIND: Record<ProducerKind, Category | undefined> = {
  winery: 'wine',
  brewery: 'beer',
  distillery: 'spirits',
  sake_brewery: 'sake',
  meadery: 'mead',
  cidery: 'cider',
  other: undefined,
};

export const RECORD_TYPES = ['producer', 'drink', 'venue', 'region'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** A type's Firestore collection, which is also its list in a `Catalogue`. */
export const collectionOf = <T extends RecordType>(type: T) => `${type}s` as const;

/** A country's id is its code in lower case. */
export const isCountry = (region: { id: string; country: string }) =>
  region.id === region.country.toLowerCase();
