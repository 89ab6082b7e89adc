import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  type FieldValue,
} from 'firebase/firestore';
import type { Challenge } from '../../domain/learn/challenges';
import type { History } from '../../domain/learn/mastery';
import type { Progress } from '../../domain/learn/progress';
import { LEARN_FORMAT } from '../../domain/learn/questions';
import { REVIEW_LENGTH, type ReviewItem } from '../../domain/learn/review';
import { roomAnswerId, type Room, type RoomAnswer, type Round } from '../../domain/learn/rooms';
import { rethrowTranslated } from './errors';
import { db } from './firebase';
import { watchDocument, watchExpectedDocument, watchQuery } from './watch';
import { withMember } from './withMember';

const CHALLENGES_LISTED = 50;

const answerRef = (roomId: string, index: number, uid: string) =>
  doc(db, 'rooms', roomId, 'answers', roomAnswerId(index, uid));

export const watchProgress = (uid: string) =>
  watchExpectedDocument<Progress>(collection(db, 'users', uid, 'learning'), 'progress');
export const watchHistory = (uid: string) =>
  watchExpectedDocument<History>(collection(db, 'users', uid, 'learning'), 'history');

/** Soonest first, and one more than a sitting holds, to tell whether more are waiting. */
export const watchReviewItems = (uid: string) =>
  watchQuery<ReviewItem>(
    query(collection(db, 'users', uid, 'reviewItems'), orderBy('dueAt'), limit(REVIEW_LENGTH + 1)),
  );

export const watchChallenge = (id: string) => watchDocument<Challenge>(doc(db, 'challenges', id));
export const watchChallenges = (uid: string) =>
  watchQuery<Challenge>(
    query(
      collection(db, 'challenges'),
      withMember(uid),
      orderBy('createdAt', 'desc'),
      limit(CHALLENGES_LISTED),
    ),
  );

export const watchRooms = (uid: string) =>
  watchQuery<Room>(query(collection(db, 'rooms'), withMember(uid)));
export const watchRoom = (id: string) => watchDocument<Room>(doc(db, 'rooms', id));
export const watchRound = (roomId: string, index: number) =>
  watchDocument<Round>(doc(db, 'rooms', roomId, 'rounds', String(index)));
export const watchRoomAnswer = (roomId: string, index: number, uid: string) =>
  watchDocument<Pick<RoomAnswer, 'chosen'>>(answerRef(roomId, index, uid));

/** Offline it waits, and is sent when the connection returns. The rules refuse it if that is too late. */
export function sendRoomAnswer(
  roomId: string,
  index: number,
  uid: string,
  chosen: number,
): Promise<void> {
  const answer: RoomAnswer<FieldValue> = {
    version: LEARN_FORMAT,
    authorId: uid,
    index,
    chosen,
    at: serverTimestamp(),
  };
  return setDoc(answerRef(roomId, index, uid), answer).catch(rethrowTranslated);
}
