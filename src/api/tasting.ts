import { collection, doc, limit, orderBy, query } from 'firebase/firestore';
import type { z } from 'zod';
import { reasonOf, Refusal } from '../../domain/calls/refusal';
import { FLIGHT_LIMITS, glassOf, type Flight } from '../../domain/tasting/flights';
import type { Grid } from '../../domain/tasting/grids';
import { noteSchema, type Note } from '../../domain/tasting/notes';
import { saveSchema } from '../../domain/tasting/saves';
import type { Remote } from '../../domain/tasting/sync/types';
import { reportError } from '../platform/crashReports';
import { call } from './call';
import { rethrowTranslated } from './errors';
import { db } from './firebase';
import { serverTime } from './serverClock';
import { syncedDocuments } from './syncedDocuments';
import { watchDocument, watchQuery } from './watch';
import { withMember } from './withMember';

export interface WatchedRemote<Body> extends Remote<Body> {
  watch(onChange: () => void, onDropped: () => void): () => void;
}

/** What the server will not or cannot take waits in the outbox, without holding up the rest. */
function leaveWaiting(error: unknown): [] {
  if (reasonOf(error) === 'common.errors.offline') throw error;
  if (!(error instanceof Refusal)) reportError(error);
  return [];
}

function remoteOf<Body extends object>(
  uid: string,
  name: string,
  schema: z.ZodType<Body>,
): WatchedRemote<Body> {
  const { push, pull, watch } = syncedDocuments(collection(db, 'users', uid, name), schema);
  return {
    now: serverTime,
    push: (version) => push(version).catch(rethrowTranslated).catch(leaveWaiting),
    pull: (after) => pull(after).catch(rethrowTranslated),
    watch,
  };
}

export const remoteSaves = (uid: string) => remoteOf(uid, 'saves', saveSchema);

/** A flight's note goes through the server, which also marks it on the mat. */
export function remoteNotes(uid: string): WatchedRemote<Note> {
  const personal = remoteOf(uid, 'notes', noteSchema);
  return {
    ...personal,
    push({ id, ...version }) {
      const glass = glassOf(id);
      return glass
        ? call('saveFlightNote', { ...glass, ...version }).catch(leaveWaiting)
        : personal.push({ id, ...version });
    },
  };
}

export const watchFlight = (flightId: string) =>
  watchDocument<Flight>(doc(db, 'flights', flightId));

export const watchFlights = (uid: string) =>
  watchQuery<Flight>(
    query(
      collection(db, 'flights'),
      withMember(uid),
      orderBy('createdAt', 'desc'),
      limit(FLIGHT_LIMITS.listed),
    ),
  );

export const watchGrids = (uid: string) => watchQuery<Grid>(collection(db, 'users', uid, 'grids'));
