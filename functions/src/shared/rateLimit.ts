import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import { HOUR } from '../../../domain/time';
import { deleteMatches } from './deleteMatches';
import { db } from './firebase';

export const rateLimits = db.collection('rateLimits');

/** Counting before reading needs no transaction, and simultaneous calls cannot slip under the limit. */
export async function countCall(
  uid: string,
  name: string,
  perHour: number,
  now: number,
): Promise<void> {
  const hour = Math.floor(now / HOUR);
  const counter = rateLimits.doc(`${uid}-${name}-${hour}`);
  await counter.set(
    { uid, count: FieldValue.increment(1), expiresAt: (hour + 1) * HOUR },
    { merge: true },
  );
  if ((await counter.get()).get('count') > perHour) throw new Refusal('common.errors.tooFast');
}

export const sweepCounters = (now: number) =>
  deleteMatches(rateLimits.where('expiresAt', '<=', now));
