import {
  doc,
  documentId,
  FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  type CollectionReference,
} from 'firebase/firestore';
import type { z } from 'zod';
import { fromDocument, toDocument } from '../../domain/tasting/sync/documents';
import type { Cursor, Version } from '../../domain/tasting/sync/types';
import { SECOND } from '../../domain/time';
import { answeredWithin } from './answeredWithin';

const PAGE = 500;
const WRITE_WAIT = 15 * SECOND;

/** The server's side of the outbox. Reads never use the cache, which answers offline with no rows. */
export function syncedDocuments<Body extends object>(
  collection: CollectionReference,
  schema: z.ZodType<Body>,
) {
  return {
    async push(version: Version<Body>): Promise<Version<Body>[]> {
      const ref = doc(collection, version.id);
      try {
        await answeredWithin(
          WRITE_WAIT,
          setDoc(ref, { ...toDocument(version), syncedAt: serverTimestamp() }),
        );
        return [version];
      } catch (error) {
        if ((error as FirestoreError).code !== 'permission-denied') throw error;
        // Only a version at least as new may replace ours. Refused for any other reason, it waits.
        const held = fromDocument(schema, version.id, (await getDocFromServer(ref)).data());
        return held && held.updatedAt >= version.updatedAt ? [held] : [];
      }
    },

    async pull(after?: Cursor) {
      const start = after
        ? [startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)]
        : [];
      const page = await getDocsFromServer(
        query(collection, orderBy('syncedAt'), orderBy(documentId()), ...start, limit(PAGE)),
      );
      const stored = page.docs.filter(({ metadata }) => !metadata.hasPendingWrites);
      const last = stored.at(-1);
      const syncedAt: Timestamp | undefined = last?.get('syncedAt');
      return {
        versions: stored.flatMap(
          (snapshot) => fromDocument(schema, snapshot.id, snapshot.data()) ?? [],
        ),
        cursor: last &&
          syncedAt && { seconds: syncedAt.seconds, nanoseconds: syncedAt.nanoseconds, id: last.id },
        more: page.size === PAGE && last !== undefined,
      };
    },

    /** Watches only the latest change, so that listening costs one read however much is stored. */
    watch(onChange: () => void, onDropped: () => void) {
      return onSnapshot(
        query(collection, orderBy('syncedAt', 'desc'), limit(1)),
        { includeMetadataChanges: true },
        ({ metadata }) => !metadata.fromCache && !metadata.hasPendingWrites && onChange(),
        onDropped,
      );
    },
  };
}
