import type { CheckedInput } from '../../../../domain/calls';
import { Refusal } from '../../../../domain/calls/refusal';
import {
  afterRound,
  ANSWER_GRACE,
  isRunning,
  newRound,
  ROOM_IDLE_LIMIT,
  type Room,
} from '../../../../domain/learn/rooms';
import type { CallContext } from '../../shared/feature';
import { db } from '../../shared/firebase';
import { readQuestion } from '../questionBank';
import { answersIn, rooms, roundRef } from '../refs';
import { asMember, changeRoom, requireHost } from './changeRoom';

const answersTo = (roomId: string, index: number) => answersIn(roomId).where('index', '==', index);
const isAt = (room: Room, index: number) => room.state === 'live' && room.currentIndex === index;

export function openRound(
  { roomId, index }: CheckedInput<'openRound'>,
  { uid, now }: CallContext,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [stored, round] = await Promise.all([
      transaction.get(rooms.doc(roomId)),
      transaction.get(roundRef(roomId, index)),
    ]);
    const room = asMember(stored.data(), uid);
    requireHost(room, uid);
    if (round.exists) return;
    if (!isRunning(room, now)) throw new Refusal('learn.errors.roomNotFound');
    if (index !== room.currentIndex) throw new Refusal('common.errors.badInput');
    transaction.create(round.ref, newRound(await readQuestion(room.questionIds[index]), now));
    if (room.state === 'lobby')
      transaction.update(stored.ref, { state: 'live', expiresAt: now + ROOM_IDLE_LIMIT });
  });
}

async function hasEveryoneAnswered(
  roomId: string,
  { currentIndex, memberIds }: Room,
): Promise<boolean> {
  const answers = answersTo(roomId, currentIndex);
  // A count costs one read, and settles it for all but the last player.
  if ((await answers.count().get()).data().count < memberIds.length) return false;
  const authors = (await answers.get()).docs.map((answer) => answer.data().authorId);
  return memberIds.every((id) => authors.includes(id));
}

/** Any player's phone may ask, so a question is marked on time even while the host is away. */
export async function closeRound(
  { roomId, index, early }: CheckedInput<'closeRound'>,
  { uid, now }: CallContext,
): Promise<void> {
  // Most calls come too soon or too late, and learn so here without locking the room.
  const [storedRoom, storedRound] = await Promise.all([
    rooms.doc(roomId).get(),
    roundRef(roomId, index).get(),
  ]);
  const seen = asMember(storedRoom.data(), uid);
  if (early) requireHost(seen, uid);
  const round = storedRound.data();
  if (!round || !isAt(seen, index) || !isRunning(seen, now)) return;
  const isDue =
    early || now >= round.closesAt + ANSWER_GRACE || (await hasEveryoneAnswered(roomId, seen));
  if (!isDue) return;

  const question = await readQuestion(round.question.id);
  await changeRoom(roomId, now, async (room, transaction) => {
    if (!isAt(room, index)) return room;
    const { docs } = await transaction.get(answersTo(roomId, index));
    const answers = docs.map((answer) => ({ ...answer.data(), at: answer.data().at.toMillis() }));
    return afterRound(room, { round, question, answers }, now);
  });
}
