import type { CheckedInput } from '../../../../domain/calls';
import { LEARN_FORMAT } from '../../../../domain/learn/questions';
import { newPlayer, ROOM_IDLE_LIMIT, type Room } from '../../../../domain/learn/rooms';
import { issueCode } from '../../shared/codes';
import type { CallContext } from '../../shared/feature';
import { db } from '../../shared/firebase';
import { readDisplayName } from '../../shared/users';
import { drawFor } from '../learner';
import { rooms } from '../refs';
import { changeRoom, requireHost, windUp } from './changeRoom';

const SWEEP_SIZE = 300;

const ended = (room: Room): Room => ({ ...room, state: 'ended' });

export async function createRoom(
  { roomId, quizId }: CheckedInput<'createRoom'>,
  { uid, now }: CallContext,
): Promise<void> {
  const questionIds = await drawFor(uid, quizId);
  await db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(rooms.doc(roomId))).data();
    if (existing) return requireHost(existing, uid);
    const name = await readDisplayName(uid, transaction);
    const code = await issueCode(transaction, 'room', roomId);
    transaction.create(rooms.doc(roomId), {
      version: LEARN_FORMAT,
      hostId: uid,
      code,
      quizId,
      questionIds,
      state: 'lobby',
      currentIndex: 0,
      reveal: null,
      memberIds: [uid],
      players: { [uid]: newPlayer(name) },
      expiresAt: now + ROOM_IDLE_LIMIT,
    });
  });
}

export const endRoom = ({ roomId }: CheckedInput<'endRoom'>, { uid, now }: CallContext) =>
  changeRoom(roomId, now, (room) => {
    requireHost(room, uid);
    return ended(room);
  });

/** Deletes idle rooms, ended or not, once their answers are safe in the players' attempts. */
export async function sweepRooms(now: number): Promise<void> {
  const { docs } = await rooms.where('expiresAt', '<=', now).limit(SWEEP_SIZE).get();
  for (const idle of docs) {
    if (idle.data().state === 'ended') await windUp(idle.id, idle.data(), now);
    else await changeRoom(idle.id, now, ended);
    await db.recursiveDelete(idle.ref);
  }
}
