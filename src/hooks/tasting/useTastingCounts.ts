import { useMemo } from 'react';
import { useTasting } from '../../context/TastingContext';
import { useEntries } from './useEntries';

/** `saves` counts records, however many ways each is saved. `unsynced` counts notes in the outbox. */
export function useTastingCounts() {
  const tasting = useTasting();
  const noteEntries = useEntries(tasting.notes);
  const saveEntries = useEntries(tasting.saves);
  return useMemo(() => {
    const notes = [...(noteEntries?.values() ?? [])];
    const saved = [...(saveEntries?.values() ?? [])].flatMap(({ body }) =>
      body ? `${body.targetType}/${body.targetId}` : [],
    );
    return {
      notes: notes.filter(({ body }) => body).length,
      saves: new Set(saved).size,
      unsynced: notes.filter(({ waiting }) => waiting).length,
    };
  }, [noteEntries, saveEntries]);
}
