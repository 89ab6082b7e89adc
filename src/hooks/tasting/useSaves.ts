import { useMemo } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { saveId, type SaveKind } from '../../../domain/tasting/saves';
import { useTasting } from '../../context/TastingContext';
import { useEntries } from './useEntries';

/** What the member has liked, tasted and visited, newest first. Works offline. */
export function useSaves() {
  const collection = useTasting().saves;
  const entries = useEntries(collection);
  return useMemo(() => {
    const has = (type: RecordType, id: string, kind: SaveKind) =>
      Boolean(entries?.get(saveId(type, id, kind))?.body);
    return {
      saves: [...(entries?.values() ?? [])]
        .flatMap(({ body }) => body ?? [])
        .sort((a, b) => b.at - a.at),
      has,
      toggle: (type: RecordType, id: string, kind: SaveKind) =>
        collection.put(
          saveId(type, id, kind),
          has(type, id, kind) ? null : { kind, targetType: type, targetId: id, at: Date.now() },
        ),
    };
  }, [collection, entries]);
}
