import { useMemo, type ReactNode } from 'react';
import type { Note } from '../../domain/tasting/notes';
import type { Save } from '../../domain/tasting/saves';
import { SyncedCollection } from '../../domain/tasting/sync/SyncedCollection';
import { remoteNotes, remoteSaves, type WatchedRemote } from '../api/tasting';
import { useKeptInSync } from '../hooks/tasting/useKeptInSync';
import { userStore } from '../storage/stores';
import { syncedDisk } from '../storage/syncedDisk';
import { useAccount } from './AccountContext';
import { requiredContext } from './requiredContext';

interface Tasting {
  notes: SyncedCollection<Note>;
  saves: SyncedCollection<Save>;
}

const [Context, useTasting] = requiredContext<Tasting>('Tasting');
export { useTasting };

function useSynced<Body>(name: string, remoteOf: (uid: string) => WatchedRemote<Body>) {
  const { uid } = useAccount();
  const remote = useMemo(() => remoteOf(uid), [remoteOf, uid]);
  const collection = useMemo(
    () => new SyncedCollection(syncedDisk<Body>(userStore(uid), name), remote, () => Date.now()),
    [name, remote, uid],
  );
  useKeptInSync(collection, remote);
  return collection;
}

/** The member's notes and saves: read from the phone, and synced behind the screens. */
export function TastingProvider({ children }: { children: ReactNode }) {
  const notes = useSynced('notes', remoteNotes);
  const saves = useSynced('saves', remoteSaves);
  const tasting = useMemo(() => ({ notes, saves }), [notes, saves]);
  return <Context value={tasting}>{children}</Context>;
}
