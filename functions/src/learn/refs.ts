import type { CollectionReference, DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { Attempt } from '../../../domain/learn/attempts';
import type { Challenge } from '../../../domain/learn/challenges';
import type { History } from '../../../domain/learn/mastery';
import type { Progress } from '../../../domain/learn/progress';
import type { LEARN_FORMAT, Question } from '../../../domain/learn/questions';
import type { Quiz } from '../../../domain/learn/quizzes';
import type { ReviewItem } from '../../../domain/learn/review';
import type { Room, RoomAnswer, Round } from '../../../domain/learn/rooms';
import { db } from '../shared/firebase';
import { userRef } from '../shared/users';

export interface StoredQuestion extends Question {
  version: typeof LEARN_FORMAT;
  /** Its id in `content/questions`. That can hint at the answer, so `id` is a digest of it. */
  slug: string;
  /** Of its content when published. Null once it has left the content files. */
  hash: string | null;
  withdrawn: boolean;
}

interface QuestionList {
  version: typeof LEARN_FORMAT;
  questionIds: string[];
}

export const questions = db.collection('questions') as CollectionReference<StoredQuestion>;
export const quizzes = db.collection('quizzes') as CollectionReference<
  QuestionList & Omit<Quiz, 'takes'>
>;
export const dailyQuizzes = db.collection('dailyQuizzes') as CollectionReference<
  QuestionList & { date: string }
>;
export const rooms = db.collection('rooms') as CollectionReference<Room>;
export const challenges = db.collection('challenges') as CollectionReference<Challenge>;

export const attemptsOf = (uid: string) =>
  userRef(uid).collection('attempts') as CollectionReference<Attempt>;
export const reviewItemsOf = (uid: string) =>
  userRef(uid).collection('reviewItems') as CollectionReference<ReviewItem>;
export const progressRef = (uid: string) =>
  userRef(uid).collection('learning').doc('progress') as DocumentReference<Progress>;
export const historyRef = (uid: string) =>
  userRef(uid).collection('learning').doc('history') as DocumentReference<History>;

export const roomsOf = (uid: string) => rooms.where('memberIds', 'array-contains', uid);
export const challengesOf = (uid: string) => challenges.where('memberIds', 'array-contains', uid);
export const roundRef = (roomId: string, index: number) =>
  rooms.doc(roomId).collection('rounds').doc(String(index)) as DocumentReference<Round>;
export const answersIn = (roomId: string) =>
  rooms.doc(roomId).collection('answers') as CollectionReference<RoomAnswer<Timestamp>>;
