import { useMemo } from 'react';
import { newestFirst } from '../../../domain/tasting/noteList';
import { useTasting } from '../../context/TastingContext';
import { useEntries } from './useEntries';

/** Newest first. Undefined until the phone's storage has been read. */
export function useNotes() {
  const entries = useEntries(useTasting().notes);
  return useMemo(() => entries && newestFirst(entries.values()), [entries]);
}
