import { Refusal } from '../../../domain/calls/refusal';
import {
  newAttempt,
  type Attempt,
  type AttemptPlan,
  type Play,
  type Subject,
} from '../../../domain/learn/attempts';
import type { QuizSource } from '../../../domain/learn/calls';
import { challengeAttemptId } from '../../../domain/learn/challenges';
import { localDate } from '../../../domain/learn/draw';
import { solutionOf, withoutSolution } from '../../../domain/learn/questions';
import { QUIZZES } from '../../../domain/learn/quizzes';
import { REVIEW_LENGTH } from '../../../domain/learn/review';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { holdAccount, requirePremium } from '../shared/users';
import { readOwnChallenge } from './challenges';
import { drawFor, readProgress } from './learner';
import { dailyQuestionIds, readDrawn } from './questionBank';
import { attemptsOf, progressRef, reviewItemsOf } from './refs';

interface Started {
  attemptId: string;
  attempt: Attempt;
}

/** For what can be played only once: the attempt under this id, finished or not, or else a new one. */
function onlyAttempt(
  attemptId: string,
  plan: AttemptPlan,
  { uid, now }: CallContext,
): Promise<Started> {
  const ref = attemptsOf(uid).doc(attemptId);
  return db.runTransaction(async (transaction) => {
    const [stored] = await Promise.all([transaction.get(ref), holdAccount(transaction, uid)]);
    const existing = stored.data();
    const attempt = existing ?? newAttempt(plan, now);
    if (!existing) transaction.create(ref, attempt);
    return { attemptId, attempt };
  });
}

/** For what can be played again: the attempt left halfway, or else a new one. */
function openAttempt(
  quizId: Subject,
  questionIds: string[],
  { uid, now }: CallContext,
): Promise<Started | undefined> {
  return db.runTransaction(async (transaction) => {
    const [progress] = await Promise.all([
      readProgress(transaction, uid),
      holdAccount(transaction, uid),
    ]);
    const openId = progress.open[quizId];
    const unfinished = openId && (await transaction.get(attemptsOf(uid).doc(openId))).data();
    if (unfinished) return { attemptId: openId, attempt: unfinished };
    if (questionIds.length === 0) return undefined;

    const ref = attemptsOf(uid).doc();
    const attempt = newAttempt({ quizId, questionIds }, now);
    transaction.create(ref, attempt);
    transaction.set(progressRef(uid), {
      ...progress,
      open: { ...progress.open, [quizId]: ref.id },
    });
    return { attemptId: ref.id, attempt };
  });
}

async function attemptAt(source: QuizSource, context: CallContext): Promise<Started | undefined> {
  const { uid, now } = context;
  switch (source.kind) {
    case 'quiz':
      if (QUIZZES[source.quizId].premium) requirePremium(context);
      return openAttempt(source.quizId, await drawFor(uid, source.quizId), context);
    case 'review': {
      const due = await reviewItemsOf(uid)
        .where('dueAt', '<=', now)
        .orderBy('dueAt')
        .limit(REVIEW_LENGTH)
        .get();
      return openAttempt(
        'review',
        due.docs.map(({ id }) => id),
        context,
      );
    }
    case 'daily': {
      const date = localDate(now, source.utcOffset);
      const questionIds = await dailyQuestionIds(date);
      return onlyAttempt(`daily-${date}`, { quizId: 'daily', questionIds, date }, context);
    }
    case 'challenge': {
      const { challengeId } = source;
      const { quizId, questionIds, deadline } = await readOwnChallenge(challengeId, uid);
      if (now >= deadline) throw new Refusal('learn.errors.challengeOver');
      return onlyAttempt(
        challengeAttemptId(challengeId),
        { quizId, questionIds, challengeId },
        context,
      );
    }
  }
}

export async function startQuiz(source: QuizSource, context: CallContext): Promise<Play | null> {
  const started = await attemptAt(source, context);
  if (!started) return null;
  const { quizId, questionIds, answers, score, endsAt, finishedAt } = started.attempt;
  const questions = await readDrawn(questionIds);
  return {
    attemptId: started.attemptId,
    quizId,
    questions: questions.map(withoutSolution),
    marks: questions.flatMap((question, index) => {
      const answer = answers[index];
      return answer ? [{ ...solutionOf(question), chosen: answer.chosen }] : [];
    }),
    score,
    finished: finishedAt !== null,
    msLeft: endsAt === null ? null : Math.max(0, endsAt - context.now),
  };
}
