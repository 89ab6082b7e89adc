import type { Attempt, Subject } from './attempts';
import { LEARN_FORMAT } from './questions';

/** `users/{uid}/learning/progress`: what Learn and Profile show, in one read however much was played. */
export interface Progress {
  version: typeof LEARN_FORMAT;
  finished: number;
  best: Partial<Record<Subject, number>>;
  /** The attempt to return to, for each quiz left halfway. */
  open: Partial<Record<Subject, string>>;
  daily: { date: string; score: number } | null;
}

export const NO_PROGRESS: Progress = {
  version: LEARN_FORMAT,
  finished: 0,
  best: {},
  open: {},
  daily: null,
};

export function afterFinishing(
  progress: Progress,
  attemptId: string,
  { quizId, score, date }: Attempt,
): Progress {
  const open = Object.fromEntries(
    Object.entries(progress.open).filter(([, id]) => id !== attemptId),
  );
  if (quizId === 'review') return { ...progress, open };
  return {
    ...progress,
    open,
    finished: progress.finished + 1,
    best: { ...progress.best, [quizId]: Math.max(score, progress.best[quizId] ?? 0) },
    daily: date && date >= (progress.daily?.date ?? '') ? { date, score } : progress.daily,
  };
}
