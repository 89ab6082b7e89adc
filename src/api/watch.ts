import {
  onSnapshot,
  documentId,
  query as narrowed,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { translateError } from './errors';

export interface Watcher<Value> {
  /** Only ever what the server has confirmed. */
  onValue(value: Value): void;
  /** Firestore has lost the server, or has it again. */
  onLive?(live: boolean): void;
  /** The watch is dead after this. */
  onError(error: unknown): void;
}

/** Starts listening, and returns the way to stop. */
export type Watch<Value> = (watcher: Watcher<Value>) => () => void;
export type WithId<Data> = Data & { id: string };

// Losing the network raises no error; it shows only in a snapshot's metadata.
const WITH_METADATA = { includeMetadataChanges: true };

function observe<Snapshot extends { metadata: { fromCache: boolean } }, Value>(
  watcher: Watcher<Value>,
  read: (snapshot: Snapshot) => Value,
) {
  return {
    next(snapshot: Snapshot) {
      const live = !snapshot.metadata.fromCache;
      watcher.onLive?.(live);
      if (live) watcher.onValue(read(snapshot));
    },
    error: (error: unknown) => watcher.onError(translateError(error)),
  };
}

export function watchDocument<Data>(reference: DocumentReference): Watch<WithId<Data> | undefined> {
  return (watcher) =>
    onSnapshot(
      reference,
      WITH_METADATA,
      observe(watcher, (snapshot: DocumentSnapshot) =>
        snapshot.exists() ? { ...(snapshot.data() as Data), id: snapshot.id } : undefined,
      ),
    );
}

export function watchQuery<Data>(query: Query): Watch<WithId<Data>[]> {
  return (watcher) =>
    onSnapshot(
      query,
      WITH_METADATA,
      observe(watcher, ({ docs }: QuerySnapshot) =>
        docs.map((each) => ({ ...(each.data() as Data), id: each.id })),
      ),
    );
}

/**
 * For a document that the server has yet to create, in a collection that may be listed. The
 * emulator reports one commit to each listener in turn, and a document's own listener, told last,
 * drops the creation as outdated. A query's does not.
 */
export function watchExpectedDocument<Data>(
  parent: Query,
  id: string,
): Watch<WithId<Data> | undefined> {
  const watch = watchQuery<Data>(narrowed(parent, where(documentId(), '==', id)));
  return (watcher) => watch({ ...watcher, onValue: ([found]) => watcher.onValue(found) });
}
