import { useSyncExternalStore } from 'react';
import type { SyncedCollection } from '../../../domain/tasting/sync/SyncedCollection';

/** Undefined until the phone's storage has been read. */
export const useEntries = <Body>({ subscribe, snapshot }: SyncedCollection<Body>) =>
  useSyncExternalStore(subscribe, snapshot);
