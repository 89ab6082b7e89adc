import type { Attempt } from './attempts';
import type { LEARN_FORMAT } from './questions';
import type { QuizId } from './quizzes';

export const CHALLENGE_DAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** `challenges/{id}` */
export interface Challenge {
  version: typeof LEARN_FORMAT;
  /** Null once the host has left. The others play on. */
  hostId: string | null;
  quizId: QuizId;
  questionIds: string[];
  /** The host and the invitees. */
  memberIds: string[];
  names: Record<string, string>;
  finishedIds: string[];
  state: 'open' | 'complete' | 'expired';
  /** Empty while the Challenge is open. */
  scores: Record<string, number>;
  createdAt: number;
  deadline: number;
}

/** One id for each player and Challenge, which is what allows only one attempt. */
export const challengeAttemptId = (challengeId: string) => `challenge-${challengeId}`;

/** Nobody waits for the host, who may still play until the deadline. */
export function stateAt(challenge: Challenge, now: number): Challenge['state'] {
  const { state, hostId, memberIds, finishedIds, deadline } = challenge;
  if (state !== 'open') return state;
  if (memberIds.every((id) => id === hostId || finishedIds.includes(id))) return 'complete';
  return now >= deadline ? 'expired' : 'open';
}

export const finishedInTime = ({ deadline }: Challenge, { finishedAt }: Attempt) =>
  finishedAt !== null && finishedAt < deadline;

export function withFinisher(challenge: Challenge, uid: string, attempt: Attempt): Challenge {
  const { memberIds, finishedIds } = challenge;
  const counts =
    memberIds.includes(uid) && !finishedIds.includes(uid) && finishedInTime(challenge, attempt);
  return counts ? { ...challenge, finishedIds: [...finishedIds, uid] } : challenge;
}

export function withoutMember(challenge: Challenge, uid: string): Challenge {
  const { [uid]: _name, ...names } = challenge.names;
  const { [uid]: _score, ...scores } = challenge.scores;
  return {
    ...challenge,
    hostId: challenge.hostId === uid ? null : challenge.hostId,
    memberIds: challenge.memberIds.filter((id) => id !== uid),
    finishedIds: challenge.finishedIds.filter((id) => id !== uid),
    names,
    scores,
  };
}
