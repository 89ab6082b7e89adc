import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import { drawQuestions } from '../../../domain/learn/draw';
import { LEARN_FORMAT } from '../../../domain/learn/questions';
import type { QuizId } from '../../../domain/learn/quizzes';
import { deleteMatches } from '../shared/deleteMatches';
import { db } from '../shared/firebase';
import { dailyQuizzes, questions, quizzes, type StoredQuestion } from './refs';

const DAYS_WITHOUT_REPEAT = 21;

/** With its answer: for marking, and for moderators. */
export async function readQuestion(id: string | undefined): Promise<StoredQuestion> {
  const question = id && (await questions.doc(id).get()).data();
  if (!question) throw new Refusal('common.errors.notFound');
  return question;
}

/** For ids that were drawn. A published question is never deleted, so each is there. */
export async function readDrawn(ids: readonly string[]): Promise<StoredQuestion[]> {
  const snapshots = await db.getAll(...ids.map((id) => questions.doc(id)));
  return snapshots.map((snapshot) => snapshot.data() as StoredQuestion);
}

export async function drawFrom(quizId: QuizId, seenIds: readonly string[]): Promise<string[]> {
  const quiz = (await quizzes.doc(quizId).get()).data();
  if (!quiz?.questionIds.length) throw new Refusal('learn.errors.quizUnavailable');
  return drawQuestions(quiz.questionIds, quiz.length, seenIds, (limit) => randomInt(limit));
}

/** Drawn by the date's first player and then kept, so that publishing cannot change it halfway. */
export async function dailyQuestionIds(date: string): Promise<string[]> {
  const ref = dailyQuizzes.doc(date);
  const kept = (await ref.get()).data();
  if (kept) return kept.questionIds;

  const { docs } = await dailyQuizzes.orderBy('date', 'desc').limit(DAYS_WITHOUT_REPEAT).get();
  const questionIds = await drawFrom(
    'daily',
    docs.flatMap((day) => day.data().questionIds),
  );
  try {
    await ref.create({ version: LEARN_FORMAT, date, questionIds });
    return questionIds;
  } catch (error) {
    const drawnMeanwhile = (await ref.get()).data();
    if (!drawnMeanwhile) throw error;
    return drawnMeanwhile.questionIds;
  }
}

/** No quiz draws it again and no review asks it, until a corrected version is published. */
export async function withdrawQuestion(id: string): Promise<void> {
  await readQuestion(id);
  const { docs } = await quizzes.where('questionIds', 'array-contains', id).get();
  const batch = db.batch().update(questions.doc(id), { withdrawn: true });
  for (const { ref } of docs) batch.update(ref, { questionIds: FieldValue.arrayRemove(id) });
  await batch.commit();
  await deleteMatches(db.collectionGroup('reviewItems').where('questionId', '==', id));
}
