import type { Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import {
  SLOT_LABELS,
  glassFacts,
  isArrangement,
  isHidden,
  markFor,
  sharedCategory,
  type Flight,
} from '../../../domain/tasting/flights';
import type { Poured } from '../../../domain/tasting/notes';
import { withdrawInvites } from '../friends/inbox';
import { issueCode } from '../shared/codes';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { readDisplayName } from '../shared/users';
import {
  excludeTasters,
  flights,
  readFlight,
  readHostedFlight,
  rewriteNotes,
  secretRef,
} from './flightStore';

export async function createFlight(
  { flightId, name, blind, drinks }: CheckedInput<'createFlight'>,
  { uid, now }: CallContext,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const hostName = await readDisplayName(uid, transaction);
    const existing = await readFlight(transaction, flightId);
    if (existing?.hostId === uid) return;
    if (existing) throw new Refusal('common.errors.notAllowed');
    const flight: Flight = {
      version: 1,
      id: flightId,
      code: await issueCode(transaction, 'flight', flightId),
      hostId: uid,
      name,
      blind,
      state: 'tasting',
      createdAt: now,
      category: sharedCategory(drinks),
      slots: SLOT_LABELS.slice(0, drinks.length).map((label, index) =>
        blind ? { label } : { label, drink: drinks[index] },
      ),
      memberIds: [uid],
      tasters: { [uid]: { name: hostName, marks: {} } },
    };
    transaction.create(flights.doc(flightId), flight);
    if (blind) transaction.set(secretRef(flightId), { version: 1, drinks });
  });
}

async function readBottles(transaction: Transaction, flightId: string): Promise<Poured[]> {
  return (await transaction.get(secretRef(flightId))).get('drinks') ?? [];
}

export function listFlightBottles(
  { flightId }: CheckedInput<'listFlightBottles'>,
  { uid }: CallContext,
) {
  return db.runTransaction(async (transaction) => {
    await readHostedFlight(transaction, flightId, uid);
    return readBottles(transaction, flightId);
  });
}

/** Stores the flight in its new state, with every note and score brought into line with it. */
async function advance(transaction: Transaction, flight: Flight): Promise<void> {
  await rewriteNotes(transaction, flight, flight.memberIds, (note, slot, uid) => {
    const taster = flight.tasters[uid];
    if (taster) taster.marks[slot] = markFor(flight, note);
    return { ...note, ...glassFacts(flight, slot) };
  });
  excludeTasters(transaction, flight.id);
  transaction.set(flights.doc(flight.id), flight);
}

export function revealFlight(
  { flightId, order }: CheckedInput<'revealFlight'>,
  { uid }: CallContext,
) {
  return db.runTransaction(async (transaction) => {
    const flight = await readHostedFlight(transaction, flightId, uid);
    if (!isHidden(flight)) return;
    const bottles = await readBottles(transaction, flightId);
    if (!isArrangement(order, bottles.length)) throw new Refusal('common.errors.badInput');
    const poured = order.map((bottle) => bottles[bottle]);
    const slots = flight.slots.map(({ label }, index) => ({ label, drink: poured[index] }));
    await advance(transaction, { ...flight, slots, state: 'revealed' });
    transaction.delete(secretRef(flightId));
  });
}

export async function closeFlight({ flightId }: CheckedInput<'closeFlight'>, { uid }: CallContext) {
  const code = await db.runTransaction(async (transaction) => {
    const flight = await readHostedFlight(transaction, flightId, uid);
    // Closed unrevealed, its notes would never learn their drinks.
    if (isHidden(flight)) throw new Refusal('common.errors.notAllowed');
    if (flight.state !== 'closed') await advance(transaction, { ...flight, state: 'closed' });
    return flight.code;
  });
  await withdrawInvites({ kind: 'flight', id: code });
}
