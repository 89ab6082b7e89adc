import { FieldValue } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { flightNoteId, glassFacts, markFor } from '../../../domain/tasting/flights';
import type { Note } from '../../../domain/tasting/notes';
import type { Version } from '../../../domain/tasting/sync/types';
import { MINUTE } from '../../../domain/time';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { holdAccount } from '../shared/users';
import { flights, noteIn, noteRef, readFlightAsTaster, writeNote } from './flightStore';

/** As in the rules for personal notes. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/** Takes a note from a phone's outbox, and gives what the server holds as a result. */
export async function saveFlightNote(
  { flightId, slot, updatedAt, body }: CheckedInput<'saveFlightNote'>,
  { uid, now, account }: CallContext,
): Promise<Version<Note>[]> {
  if (updatedAt > now + CLOCK_TOLERANCE) throw new Refusal('common.errors.badInput');
  // A note on a custom grid outlives the subscription, so any past one will do.
  if (body?.customGrid && account.premiumUntil === null)
    throw new Refusal('common.errors.needsSubscription');
  const id = flightNoteId(flightId, slot);

  return db.runTransaction(async (transaction) => {
    await holdAccount(transaction, uid);
    const held = noteIn(await transaction.get(noteRef(uid, id)));
    if (held && held.updatedAt >= updatedAt) return [held];
    const store = (storedId: string, note: Note | null) => {
      const version = { id: storedId, updatedAt, body: note };
      writeNote(transaction, uid, version);
      return version;
    };

    const flight = await readFlightAsTaster(transaction, flightId);
    const taster = flight?.slots.some(({ label }) => label === slot)
      ? flight.tasters[uid]
      : undefined;
    if (!flight || !taster) return [store(id, body && { ...body, flight: undefined })];

    const note = body?.flight ? { ...body, ...glassFacts(flight, slot) } : body;
    if (note && flight.state === 'closed') {
      const personal = { ...note, flight: undefined };
      if (!held?.body?.flight) return [store(id, personal)];
      const copyId = `${flightId}-${slot}-${updatedAt}`;
      return [held, noteIn(await transaction.get(noteRef(uid, copyId))) ?? store(copyId, personal)];
    }

    const mark = note?.flight ? markFor(flight, note) : undefined;
    if (mark !== taster.marks[slot]) {
      const path = `tasters.${uid}.marks.${slot}`;
      transaction.update(
        flights.doc(flightId),
        path,
        mark === undefined ? FieldValue.delete() : mark,
      );
    }
    return [store(id, note)];
  });
}
