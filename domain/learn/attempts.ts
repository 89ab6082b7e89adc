import { SECOND } from '../time';
import { LEARN_FORMAT, type Asked, type Question, type Solution } from './questions';
import { QUIZZES, type QuizId } from './quizzes';

/** Lets an answer given in an exam's last moment reach the server. */
const EXAM_GRACE = 5 * SECOND;

export type Subject = QuizId | 'review';

export interface GivenAnswer {
  questionId: string;
  chosen: number;
  correct: boolean;
}

export interface AttemptPlan {
  quizId: Subject;
  questionIds: string[];
  /** Of a daily quiz. */
  date?: string;
  challengeId?: string;
  roomId?: string;
}

/** `users/{uid}/attempts/{id}` */
export interface Attempt extends AttemptPlan {
  version: typeof LEARN_FORMAT;
  answers: GivenAnswer[];
  score: number;
  startedAt: number;
  endsAt: number | null;
  finishedAt: number | null;
}

export interface Mark extends Solution {
  chosen: number;
}

/** An attempt as its player sees it, with a mark for each question answered so far. */
export interface Play {
  attemptId: string;
  quizId: Subject;
  questions: Asked[];
  marks: Mark[];
  score: number;
  finished: boolean;
  /** Of a timed quiz. A length of time, since the phone's clock may be wrong. */
  msLeft: number | null;
}

/** The reply to an answer. It has no mark if the attempt was already over. */
export interface Marked extends Pick<Play, 'score' | 'finished'> {
  mark: Mark | null;
}

export function newAttempt(plan: AttemptPlan, now: number): Attempt {
  const limit = plan.quizId === 'review' ? undefined : QUIZZES[plan.quizId].timeLimitSec;
  return {
    version: LEARN_FORMAT,
    ...plan,
    answers: [],
    score: 0,
    startedAt: now,
    endsAt: limit ? now + limit * SECOND : null,
    finishedAt: null,
  };
}

export const judge = (question: Question, chosen: number): GivenAnswer => ({
  questionId: question.id,
  chosen,
  correct: chosen === question.correctIndex,
});

/** An answer that arrives after an exam's time is kept and explained, but earns nothing and ends the exam. */
export function withAnswer(attempt: Attempt, answer: GivenAnswer, now: number): Attempt {
  const late = attempt.endsAt !== null && now > attempt.endsAt + EXAM_GRACE;
  const answers = [...attempt.answers, answer];
  return {
    ...attempt,
    answers,
    score: attempt.score + (answer.correct && !late ? 1 : 0),
    finishedAt: late || answers.length === attempt.questionIds.length ? now : null,
  };
}

/** Takes in the server's reply about a question. A reply that comes twice counts once. */
export function withMarked(
  play: Play,
  { mark, score, finished }: Marked,
  questionId?: string,
): Play {
  const isNews = mark !== null && play.questions[play.marks.length]?.id === questionId;
  return {
    ...play,
    marks: isNews ? [...play.marks, mark] : play.marks,
    score: Math.max(play.score, score),
    finished: play.finished || finished,
  };
}
