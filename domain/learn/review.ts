import { addDays } from 'date-fns/addDays';
import type { GivenAnswer } from './attempts';
import { LEARN_FORMAT } from './questions';

/** The most questions in one sitting of Mistakes review. */
export const REVIEW_LENGTH = 20;
const LAST_STREAK = 3;

/** `users/{uid}/reviewItems/{questionId}` */
export interface ReviewItem {
  version: typeof LEARN_FORMAT;
  questionId: string;
  dueAt: number;
  streak: number;
}

/** A question's place in the review after an answer. Being right before it is due changes nothing. */
export function reschedule(
  item: ReviewItem | undefined,
  { questionId, correct }: GivenAnswer,
  now: number,
): ReviewItem | undefined {
  const atStreak = (streak: number): ReviewItem => ({
    version: LEARN_FORMAT,
    questionId,
    streak,
    dueAt: addDays(now, 2 ** streak).getTime(),
  });
  if (!correct) return atStreak(0);
  if (!item || item.dueAt > now) return item;
  return item.streak < LAST_STREAK ? atStreak(item.streak + 1) : undefined;
}
