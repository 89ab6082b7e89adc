import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../../domain/calls/refusal';
import type { Room } from '../../../../domain/learn/rooms';
import { withdrawInvites } from '../../friends/inbox';
import { codeRef } from '../../shared/codes';
import { db } from '../../shared/firebase';
import { rooms } from '../refs';
import { fileAttempts } from './fileAttempts';

/** The room, for one of its players. Anyone else is told what a wrong code is told. */
export function asMember(room: Room | undefined, uid: string): Room {
  if (!room?.memberIds.includes(uid)) throw new Refusal('learn.errors.roomNotFound');
  return room;
}

export function requireHost(room: Room, uid: string): void {
  if (room.hostId !== uid) throw new Refusal('common.errors.notAllowed');
}

/** What follows the end of a room. Repeating it does no harm. */
export async function windUp(roomId: string, room: Room, now: number): Promise<void> {
  await Promise.all([
    withdrawInvites({ kind: 'room', id: room.code }),
    fileAttempts(roomId, room, now),
  ]);
}

/** Rewrites a room, if it still exists. However a change ends it, its code is freed and it is wound up. */
export async function changeRoom(
  roomId: string,
  now: number,
  change: (room: Room, transaction: Transaction) => Room | Promise<Room>,
): Promise<void> {
  const ref = rooms.doc(roomId);
  const justEnded = await db.runTransaction(async (transaction) => {
    const before = (await transaction.get(ref)).data();
    if (!before) return undefined;
    const after = await change(before, transaction);
    if (after !== before) transaction.set(ref, after);
    if (after.state !== 'ended' || before.state === 'ended') return undefined;
    transaction.delete(codeRef('room', after.code));
    return after;
  });
  if (justEnded) await windUp(roomId, justEnded, now);
}
