import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { collectionOf, type RecordType } from '../../domain/catalogue/kinds';
import type { RecordOf } from '../../domain/catalogue/records';
import type { OwnedType } from '../../domain/catalogue/tables';
import {
  HISTORY_WINDOW,
  QUEUE_WINDOW,
  type Claim,
  type Suggestion,
} from '../../domain/curation/submissions';
import type { Seat } from '../../domain/curation/team';
import type { Report } from '../../domain/friends/report';
import { db } from './firebase';
import { watchDocument, watchQuery } from './watch';

const filedBy = (path: string, uid: string) =>
  query(
    collection(db, path),
    where('authorId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(HISTORY_WINDOW),
  );

const waitingIn = (path: string, ...only: QueryConstraint[]) =>
  query(
    collection(db, path),
    ...only,
    where('state', '==', 'pending'),
    orderBy('createdAt'),
    limit(QUEUE_WINDOW),
  );

export const watchMySuggestions = (uid: string) =>
  watchQuery<Suggestion>(filedBy('suggestions', uid));
export const watchMyClaims = (uid: string) => watchQuery<Claim>(filedBy('claims', uid));
export const watchMySeats = (uid: string) =>
  watchQuery<Seat>(collection(db, 'users', uid, 'producerSeats'));

export const watchWaitingSuggestions = (kind: Suggestion['kind']) =>
  watchQuery<Suggestion>(waitingIn('suggestions', where('kind', '==', kind)));
export const watchWaitingClaims = () => watchQuery<Claim>(waitingIn('claims'));
export const watchWaitingReports = () => watchQuery<Report>(waitingIn('reports'));

/** The record as the server holds it now, which the phone's catalogue may lag behind. */
export const watchRecord = <Type extends RecordType>(type: Type, id: string) =>
  watchDocument<RecordOf[Type]>(doc(db, collectionOf(type), id));

/** Retired ones too, which the phone's catalogue does not list. */
export const watchOwned = <Type extends OwnedType>(type: Type, producerId: string) =>
  watchQuery<RecordOf[Type]>(
    query(collection(db, collectionOf(type)), where('producerId', '==', producerId)),
  );
