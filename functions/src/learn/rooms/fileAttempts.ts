import { judge, newAttempt, type Attempt } from '../../../../domain/learn/attempts';
import { afterFinishing } from '../../../../domain/learn/progress';
import { roomAnswerId, wasPlayedOut, type Room } from '../../../../domain/learn/rooms';
import { db } from '../../shared/firebase';
import { userRef } from '../../shared/users';
import { learnFrom, readProgress } from '../learner';
import { readDrawn } from '../questionBank';
import { answersIn, attemptsOf, progressRef } from '../refs';

/** Turns each player's marked answers into an attempt, so that a room feeds Insights and Mistakes review. */
export async function fileAttempts(roomId: string, room: Room, now: number): Promise<void> {
  const { docs } = await answersIn(roomId).where('index', '<', room.currentIndex).get();
  if (docs.length === 0) return;
  const { quizId, questionIds } = room;
  const questions = await readDrawn(questionIds);
  const choices = new Map(docs.map((answer) => [answer.id, answer.data().chosen]));

  function fileFor(uid: string) {
    const given = questions.flatMap((question, index) => {
      const chosen = choices.get(roomAnswerId(index, uid));
      return chosen === undefined ? [] : [{ question, answer: judge(question, chosen) }];
    });
    const answers = given.map(({ answer }) => answer);
    const attempt: Attempt = {
      ...newAttempt({ quizId, questionIds, roomId }, now),
      answers,
      score: answers.filter(({ correct }) => correct).length,
      endsAt: null,
      finishedAt: now,
    };
    const ref = attemptsOf(uid).doc(`room-${roomId}`);
    return db.runTransaction(async (transaction) => {
      const [account, filed, progress] = await Promise.all([
        transaction.get(userRef(uid)),
        transaction.get(ref),
        readProgress(transaction, uid),
      ]);
      if (!account.exists || filed.exists) return;
      await learnFrom(transaction, uid, given, now);
      transaction.create(ref, attempt);
      if (wasPlayedOut(room) && room.memberIds.includes(uid))
        transaction.set(progressRef(uid), afterFinishing(progress, ref.id, attempt));
    });
  }

  await Promise.all([...new Set(docs.map((answer) => answer.data().authorId))].map(fileFor));
}
