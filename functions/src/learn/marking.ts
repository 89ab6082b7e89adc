import type { Transaction } from 'firebase-admin/firestore';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { judge, withAnswer, type Attempt, type Marked } from '../../../domain/learn/attempts';
import type { Choice } from '../../../domain/learn/calls';
import { afterFinishing } from '../../../domain/learn/progress';
import { solutionOf } from '../../../domain/learn/questions';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { reportFinish } from './challenges';
import { learnFrom, readProgress } from './learner';
import { readQuestion } from './questionBank';
import { attemptsOf, progressRef } from './refs';

/** Changes an attempt unless it is finished, and does all that follows from finishing one. */
async function advance(
  attemptId: string,
  { uid, now }: CallContext,
  change: (attempt: Attempt, transaction: Transaction) => Promise<Attempt> | Attempt,
): Promise<Attempt> {
  const ref = attemptsOf(uid).doc(attemptId);
  const attempt = await db.runTransaction(async (transaction) => {
    const [snapshot, progress] = await Promise.all([
      transaction.get(ref),
      readProgress(transaction, uid),
    ]);
    const before = snapshot.data();
    if (!before) throw new Refusal('common.errors.notFound');
    if (before.finishedAt !== null) return before;
    const after = await change(before, transaction);
    if (after !== before) transaction.set(ref, after);
    if (after.finishedAt !== null)
      transaction.set(progressRef(uid), afterFinishing(progress, attemptId, after));
    return after;
  });
  // Also on a repeated call, which is how a failure between the two steps is made good.
  if (attempt.challengeId && attempt.finishedAt !== null)
    await reportFinish(attempt.challengeId, uid, attempt, now);
  return attempt;
}

/** The first answer stands: sending another returns the first one's mark. */
export async function answerQuestion(
  { attemptId, questionId, chosen }: Choice,
  context: CallContext,
): Promise<Marked> {
  const question = await readQuestion(questionId);
  if (chosen >= question.wording.en.options.length) throw new Refusal('common.errors.badInput');
  const answerIn = ({ answers }: Attempt) =>
    answers.find((answer) => answer.questionId === questionId);

  const attempt = await advance(attemptId, context, async (before, transaction) => {
    if (answerIn(before)) return before;
    if (before.questionIds[before.answers.length] !== questionId)
      throw new Refusal('common.errors.badInput');
    const answer = judge(question, chosen);
    await learnFrom(transaction, context.uid, [{ question, answer }], context.now);
    return withAnswer(before, answer, context.now);
  });

  const recorded = answerIn(attempt);
  return {
    mark: recorded ? { ...solutionOf(question), chosen: recorded.chosen } : null,
    score: attempt.score,
    finished: attempt.finishedAt !== null,
  };
}

export async function handInExam(
  { attemptId }: CheckedInput<'handInExam'>,
  context: CallContext,
): Promise<Marked> {
  const { score } = await advance(attemptId, context, (attempt) => {
    if (attempt.endsAt === null) throw new Refusal('common.errors.notAllowed');
    return { ...attempt, finishedAt: Math.min(context.now, attempt.endsAt) };
  });
  return { mark: null, score, finished: true };
}
