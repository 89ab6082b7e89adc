import type { CollectionReference, Query } from 'firebase-admin/firestore';
import type { Claim, Suggestion } from '../../../domain/curation/submissions';
import type { Seat } from '../../../domain/curation/team';
import { db } from '../shared/firebase';
import { userRef } from '../shared/users';

export const suggestions = db.collection('suggestions') as CollectionReference<Suggestion>;
export const claims = db.collection('claims') as CollectionReference<Claim>;

export const suggestionsBy = (uid: string) => suggestions.where('authorId', '==', uid);
export const claimsBy = (uid: string) => claims.where('authorId', '==', uid);
export const seatsOf = (uid: string) =>
  userRef(uid).collection('producerSeats') as CollectionReference<Seat>;
export const seatsAt = (producerId: string) =>
  db.collectionGroup('producerSeats').where('producerId', '==', producerId) as Query<Seat>;
