import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import { flightNoteId, type Flight } from '../../../domain/tasting/flights';
import { noteSchema, type Note } from '../../../domain/tasting/notes';
import { fromDocument, toDocument } from '../../../domain/tasting/sync/documents';
import type { Version } from '../../../domain/tasting/sync/types';
import { db } from '../shared/firebase';
import { userRef } from '../shared/users';

export const flights = db.collection('flights');
export const secretRef = (flightId: string) => db.collection('flightSecrets').doc(flightId);
export const gateRef = (flightId: string) => db.collection('flightGates').doc(flightId);
export const noteRef = (uid: string, id: string) => userRef(uid).collection('notes').doc(id);

export async function readFlight(transaction: Transaction, flightId: string) {
  return (await transaction.get(flights.doc(flightId))).data() as Flight | undefined;
}

/**
 * A whole table joins or saves at once, and transactions that each locked the flight would time
 * out. So these hold its gate, which they can share, and write only the caller's own fields.
 */
export async function readFlightAsTaster(transaction: Transaction, flightId: string) {
  await transaction.get(gateRef(flightId));
  return (await flights.doc(flightId).get()).data() as Flight | undefined;
}

/** For a change of state or a removal: no `readFlightAsTaster` can straddle this transaction. */
export function excludeTasters(transaction: Transaction, flightId: string): void {
  transaction.set(gateRef(flightId), { version: 1, changedAt: FieldValue.serverTimestamp() });
}

export async function readHostedFlight(transaction: Transaction, flightId: string, uid: string) {
  const flight = await readFlight(transaction, flightId);
  if (flight?.hostId !== uid) throw new Refusal('common.errors.notAllowed');
  return flight;
}

export async function flightsOf(uid: string): Promise<Flight[]> {
  const { docs } = await flights.where('memberIds', 'array-contains', uid).get();
  return docs.map((snapshot) => snapshot.data() as Flight);
}

export const noteIn = (snapshot: DocumentSnapshot) =>
  fromDocument(noteSchema, snapshot.id, snapshot.data());

export function writeNote(transaction: Transaction, uid: string, version: Version<Note>): void {
  transaction.set(noteRef(uid, version.id), {
    ...toDocument(version),
    syncedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Changes the notes that these people wrote in a flight. `updatedAt` stays, so an edit waiting
 * on a phone still wins. It reads and then writes: call it after the transaction's other reads.
 */
export async function rewriteNotes(
  transaction: Transaction,
  flight: Flight,
  uids: string[],
  change: (note: Note, slot: string, uid: string) => Note,
): Promise<void> {
  const written = uids.flatMap((uid) =>
    Object.keys(flight.tasters[uid]?.marks ?? {}).map((slot) => ({ uid, slot })),
  );
  if (written.length === 0) return;
  const snapshots = await transaction.getAll(
    ...written.map(({ uid, slot }) => noteRef(uid, flightNoteId(flight.id, slot))),
  );
  const versions = snapshots.map(noteIn);
  written.forEach(({ uid, slot }, index) => {
    const version = versions[index];
    if (version?.body)
      writeNote(transaction, uid, { ...version, body: change(version.body, slot, uid) });
  });
}
