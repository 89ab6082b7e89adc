import type { Transaction } from 'firebase-admin/firestore';
import { isModerator } from '../../../domain/account/account';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { CURATION_FORMAT } from '../../../domain/curation/submissions';
import { MAX_TEAM_SIZE, mayRemove, type Seat, type Teammate } from '../../../domain/curation/team';
import { readBlocks } from '../friends/blocks';
import { findOwner } from '../friends/friendCodes';
import { readContacts, readPeople } from '../friends/people';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { seatsAt, seatsOf } from './refs';

export async function requireSeat(transaction: Transaction, uid: string, producerId: string) {
  if (!(await transaction.get(seatsOf(uid).doc(producerId))).exists)
    throw new Refusal('curation.errors.notOnTeam');
}

export function giveSeat(transaction: Transaction, uid: string, seat: Omit<Seat, 'version'>) {
  transaction.set(seatsOf(uid).doc(seat.producerId), { version: CURATION_FORMAT, ...seat });
}

/** Each seat by its holder's uid, longest-serving first. */
export async function readSeats(transaction: Transaction, producerId: string) {
  const { docs } = await transaction.get(seatsAt(producerId));
  const inOrder = [...docs].sort((a, b) => a.data().since - b.data().since);
  return new Map(inOrder.map((seat) => [seat.ref.parent.parent!.id, seat.data()]));
}

/** For the team itself, and for a moderator weighing a claim. */
export function listTeam(
  { producerId }: CheckedInput<'listTeam'>,
  { uid, account }: CallContext,
): Promise<Teammate[]> {
  return db.runTransaction(
    async (transaction) => {
      if (!isModerator(account)) await requireSeat(transaction, uid, producerId);
      const seats = await readSeats(transaction, producerId);
      const people = await readPeople(transaction, [...seats.keys()]);
      const blocks = await readBlocks(
        uid,
        people.map(({ id }) => id),
        transaction,
      );
      return people.map(({ id, name }, index) => ({
        id,
        name: blocks[index]?.byThem ? '' : name,
        isOwner: seats.get(id)?.isOwner === true,
      }));
    },
    { readOnly: true },
  );
}

export function addTeammate(
  { producerId, code }: CheckedInput<'addTeammate'>,
  { uid, now }: CallContext,
) {
  return db.runTransaction(async (transaction) => {
    await requireSeat(transaction, uid, producerId);
    const { id, blockedByMe } = await findOwner(code, uid);
    if (blockedByMe) throw new Refusal('friends.errors.youBlocked');
    const { others } = await readContacts(transaction, uid, [id]);
    if (others.length === 0) throw new Refusal('friends.errors.unknownCode');

    const seats = await readSeats(transaction, producerId);
    if (seats.has(id)) return;
    if (seats.size >= MAX_TEAM_SIZE) throw new Refusal('curation.errors.teamFull');
    giveSeat(transaction, id, { producerId, isOwner: false, since: now });
  });
}

export function removeTeammate(
  { producerId, userId }: CheckedInput<'removeTeammate'>,
  { uid }: CallContext,
) {
  const ref = seatsOf(userId).doc(producerId);
  return db.runTransaction(async (transaction) => {
    if (userId !== uid) await requireSeat(transaction, uid, producerId);
    const seat = (await transaction.get(ref)).data();
    if (!seat) return;
    if (!mayRemove(uid, { id: userId, isOwner: seat.isOwner }))
      throw new Refusal('common.errors.notAllowed');
    transaction.delete(ref);
  });
}
