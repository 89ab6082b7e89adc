import { FieldPath, FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import type { FlightInvitation } from '../../../domain/tasting/calls';
import {
  FLIGHT_LIMITS,
  flightNoteId,
  glassFacts,
  markFor,
  type Flight,
} from '../../../domain/tasting/flights';
import { isBlocked } from '../friends/blocks';
import { withdrawInvites } from '../friends/inbox';
import { codeRef, lookUpCode } from '../shared/codes';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { hostedBetween } from '../shared/hostedBetween';
import { readDisplayName } from '../shared/users';
import {
  excludeTasters,
  flights,
  flightsOf,
  gateRef,
  noteIn,
  noteRef,
  readFlight,
  readFlightAsTaster,
  rewriteNotes,
  secretRef,
  writeNote,
} from './flightStore';

async function readJoinable(transaction: Transaction, code: string, uid: string): Promise<Flight> {
  const flightId = await lookUpCode('flight', code);
  const flight = flightId ? await readFlightAsTaster(transaction, flightId) : undefined;
  // A blocked person is told no more than someone who mistyped the code.
  if (!flight || (await isBlocked(uid, flight.hostId, transaction)))
    throw new Refusal('tasting.errors.flightNotFound');
  if (flight.memberIds.includes(uid)) return flight;
  if (flight.state === 'closed') throw new Refusal('tasting.errors.flightClosed');
  if (flight.memberIds.length >= FLIGHT_LIMITS.tasters)
    throw new Refusal('tasting.errors.flightFull');
  return flight;
}

export async function previewFlight(
  { code }: CheckedInput<'previewFlight'>,
  { uid }: CallContext,
): Promise<FlightInvitation> {
  const flight = await db.runTransaction((transaction) => readJoinable(transaction, code, uid), {
    readOnly: true,
  });
  return {
    flightId: flight.id,
    name: flight.name,
    hostName: flight.tasters[flight.hostId]?.name ?? '',
    blind: flight.blind,
    drinks: flight.slots.length,
    joined: flight.memberIds.includes(uid),
  };
}

/** Someone who left and returns has their notes back on the mat. Gives the marks for them. */
async function takeBackNotes(transaction: Transaction, flight: Flight, uid: string) {
  const snapshots = await transaction.getAll(
    ...flight.slots.map(({ label }) => noteRef(uid, flightNoteId(flight.id, label))),
  );
  const versions = snapshots.map(noteIn);
  const marks: Flight['tasters'][string]['marks'] = {};
  flight.slots.forEach(({ label }, index) => {
    const version = versions[index];
    if (!version?.body) return;
    const body = { ...version.body, ...glassFacts(flight, label) };
    writeNote(transaction, uid, { ...version, body });
    marks[label] = markFor(flight, body);
  });
  return marks;
}

export async function joinFlight({ code }: CheckedInput<'joinFlight'>, { uid }: CallContext) {
  const flightId = await db.runTransaction(async (transaction) => {
    const name = await readDisplayName(uid, transaction);
    const flight = await readJoinable(transaction, code, uid);
    const { id, memberIds } = flight;
    if (!memberIds.includes(uid)) {
      const marks = await takeBackNotes(transaction, flight, uid);
      transaction.update(flights.doc(id), {
        memberIds: FieldValue.arrayUnion(uid),
        [`tasters.${uid}`]: { name, marks },
      });
    }
    return id;
  });
  // Whoever lost a race for the last seat is taken back out.
  const seated: string[] = (await flights.doc(flightId).get()).get('memberIds') ?? [];
  if (seated.indexOf(uid) < FLIGHT_LIMITS.tasters) return { flightId };
  await removeTaster(flightId, uid);
  throw new Refusal('tasting.errors.flightFull');
}

/** Their notes become personal ones. A flight ends with its host, and everyone keeps their notes. */
async function removeTaster(flightId: string, uid: string): Promise<void> {
  const endedCode = await db.runTransaction(async (transaction) => {
    const flight = await readFlight(transaction, flightId);
    if (!flight?.memberIds.includes(uid)) return undefined;
    const isHost = flight.hostId === uid;
    await rewriteNotes(transaction, flight, isHost ? flight.memberIds : [uid], (note) => ({
      ...note,
      flight: undefined,
    }));
    if (isHost) {
      transaction
        .delete(flights.doc(flightId))
        .delete(secretRef(flightId))
        .delete(gateRef(flightId))
        .delete(codeRef('flight', flight.code));
      return flight.code;
    }
    excludeTasters(transaction, flightId);
    const { [uid]: _gone, ...tasters } = flight.tasters;
    transaction.update(flights.doc(flightId), {
      tasters,
      memberIds: flight.memberIds.filter((id) => id !== uid),
    });
    return undefined;
  });
  if (endedCode) await withdrawInvites({ kind: 'flight', id: endedCode });
}

export const leaveFlight = ({ flightId }: CheckedInput<'leaveFlight'>, { uid }: CallContext) =>
  removeTaster(flightId, uid);

export async function leaveAllFlights(uid: string): Promise<void> {
  for (const { id } of await flightsOf(uid)) await removeTaster(id, uid);
}

/** Whichever of the two is the guest leaves the other's flights. */
export async function separateTasters(one: string, other: string): Promise<void> {
  for (const { id, guestId } of await hostedBetween(flights, one, other))
    await removeTaster(id, guestId);
}

export async function renameTaster(uid: string, name: string): Promise<void> {
  for (const { id } of await flightsOf(uid)) {
    await db.runTransaction(async (transaction) => {
      const flight = await readFlight(transaction, id);
      if (flight?.tasters[uid])
        transaction.update(flights.doc(id), new FieldPath('tasters', uid, 'name'), name);
    });
  }
}
