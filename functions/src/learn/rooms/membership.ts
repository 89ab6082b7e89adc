import { FieldValue } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../../domain/calls';
import { Refusal } from '../../../../domain/calls/refusal';
import {
  isRunning,
  MAX_PLAYERS,
  newPlayer,
  ROOM_IDLE_LIMIT,
  withoutPlayer,
} from '../../../../domain/learn/rooms';
import { isBlocked } from '../../friends/blocks';
import { lookUpCode } from '../../shared/codes';
import type { CallContext } from '../../shared/feature';
import { readDisplayName } from '../../shared/users';
import { rooms } from '../refs';
import { changeRoom } from './changeRoom';

export const removePlayer = (roomId: string, uid: string, now: number) =>
  changeRoom(roomId, now, (room) =>
    room.memberIds.includes(uid) ? withoutPlayer(room, uid) : room,
  );

/** Refuses unless the room has a seat for this person. Says whether they are already in it. */
async function checkSeat(roomId: string, { uid, now }: CallContext): Promise<boolean> {
  const room = (await rooms.doc(roomId).get()).data();
  // A blocked person is told no more than someone who mistyped the code.
  if (!room?.hostId || !isRunning(room, now) || (await isBlocked(uid, room.hostId)))
    throw new Refusal('learn.errors.roomNotFound');
  const seated = room.memberIds.includes(uid);
  const seat = seated ? room.memberIds.indexOf(uid) : room.memberIds.length;
  if (seat >= MAX_PLAYERS) throw new Refusal('learn.errors.roomFull');
  return seated;
}

/**
 * A whole class scans the code at once, and transactions on one document would time out. So each
 * player is appended without one, and then checked again: whoever lost a race is taken back out.
 */
export async function joinRoom({ code }: CheckedInput<'joinRoom'>, context: CallContext) {
  const { uid, now } = context;
  const [roomId, name] = await Promise.all([lookUpCode('room', code), readDisplayName(uid)]);
  if (!roomId) throw new Refusal('learn.errors.roomNotFound');
  if (await checkSeat(roomId, context)) return { roomId };

  await rooms.doc(roomId).update({
    memberIds: FieldValue.arrayUnion(uid),
    [`players.${uid}`]: newPlayer(name),
    expiresAt: now + ROOM_IDLE_LIMIT,
  });
  try {
    await Promise.all([checkSeat(roomId, context), readDisplayName(uid)]);
  } catch (error) {
    await removePlayer(roomId, uid, now);
    throw error;
  }
  return { roomId };
}

export const leaveRoom = ({ roomId }: CheckedInput<'leaveRoom'>, { uid, now }: CallContext) =>
  removePlayer(roomId, uid, now);
