import type { CatalogueTables } from '../catalogue/tables';
import type { Save, SaveKind } from '../tasting/saves';
import { keyOf, type Place, type RecordKey } from './placeStrips';

/** Venues that the user marked, themselves or through their producer. */
export interface Marks {
  venue: Set<RecordKey>;
  producer: Set<RecordKey>;
}

export function marksOf(tables: CatalogueTables, saves: Save[], wanted: SaveKind): Marks {
  const marks: Marks = { venue: new Set(), producer: new Set() };
  for (const { kind, targetType, targetId } of saves) {
    if (kind === wanted && (targetType === 'venue' || targetType === 'producer')) {
      marks[targetType].add(keyOf(tables, targetType, targetId));
    }
  }
  return marks;
}

export const isMarked = (marks: Marks | undefined, place: Place) =>
  !!marks && (marks.venue.has(place.key) || marks.producer.has(place.producerKey));
