import type { Transaction } from 'firebase-admin/firestore';
import type { GivenAnswer } from '../../../domain/learn/attempts';
import { NO_HISTORY, seenIn, withOutcome, type History } from '../../../domain/learn/mastery';
import { NO_PROGRESS, type Progress } from '../../../domain/learn/progress';
import type { QuizId } from '../../../domain/learn/quizzes';
import { reschedule } from '../../../domain/learn/review';
import { drawFrom } from './questionBank';
import { historyRef, progressRef, reviewItemsOf, type StoredQuestion } from './refs';

export async function readHistory(uid: string): Promise<History> {
  return (await historyRef(uid).get()).data() ?? NO_HISTORY;
}

export async function readProgress(transaction: Transaction, uid: string): Promise<Progress> {
  return (await transaction.get(progressRef(uid))).data() ?? NO_PROGRESS;
}

/** Prefers questions that this player has not met lately. */
export const drawFor = async (uid: string, quizId: QuizId) =>
  drawFrom(quizId, seenIn(await readHistory(uid)));

/**
 * Counts answers towards mastery and Mistakes review, wherever they were given.
 * It reads and then writes: call it after the transaction's other reads.
 */
export async function learnFrom(
  transaction: Transaction,
  uid: string,
  given: readonly { question: StoredQuestion; answer: GivenAnswer }[],
  now: number,
): Promise<void> {
  const itemRef = (question: StoredQuestion) => reviewItemsOf(uid).doc(question.id);
  const [stored, items] = await Promise.all([
    transaction.get(historyRef(uid)),
    Promise.all(given.map(({ question }) => transaction.get(itemRef(question)))),
  ]);

  let history = stored.data() ?? NO_HISTORY;
  for (const [index, { question, answer }] of given.entries()) {
    if (question.withdrawn) continue;
    history = withOutcome(history, question, answer.correct);
    const item = items[index]?.data();
    const next = reschedule(item, answer, now);
    if (next === item) continue;
    if (next) transaction.set(itemRef(question), next);
    else transaction.delete(itemRef(question));
  }
  transaction.set(historyRef(uid), history);
}
