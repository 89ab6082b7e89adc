import { HOUR, SECOND } from '../time';
import {
  LEARN_FORMAT,
  solutionOf,
  withoutSolution,
  type Asked,
  type Question,
  type Solution,
} from './questions';
import type { QuizId } from './quizzes';

export const MAX_PLAYERS = 50;
export const ROOM_IDLE_LIMIT = 2 * HOUR;
/** How long after the countdown an answer may still arrive. The rules hold the same figure. */
export const ANSWER_GRACE = SECOND;
const ANSWER_TIME = { fact: 20 * SECOND, fun: 20 * SECOND, blind: 35 * SECOND };
const POINTS = { correct: 500, speed: 500 };

export interface Player {
  name: string;
  score: number;
  /** From the last question. */
  gained: number;
}

export interface Reveal extends Solution {
  question: Asked;
}

/** `rooms/{id}`. During play it is written once a question, when that question is marked. */
export interface Room {
  version: typeof LEARN_FORMAT;
  /** Null once the host has left, which ends the room. */
  hostId: string | null;
  code: string;
  quizId: QuizId;
  questionIds: string[];
  state: 'lobby' | 'live' | 'ended';
  /** The first question not yet marked. It is open once its round exists. */
  currentIndex: number;
  /** Of the question before `currentIndex`. */
  reveal: Reveal | null;
  /** In order of joining. */
  memberIds: string[];
  players: Record<string, Player>;
  expiresAt: number;
}

/** `rooms/{id}/rounds/{index}`, created when the host asks that question. */
export interface Round {
  version: typeof LEARN_FORMAT;
  question: Asked;
  openedAt: number;
  closesAt: number;
}

/** `rooms/{id}/answers/{roomAnswerId}`. `at` is stored as the server's own timestamp. */
export interface RoomAnswer<Time = number> {
  version: typeof LEARN_FORMAT;
  authorId: string;
  index: number;
  chosen: number;
  at: Time;
}

export const roomAnswerId = (index: number, uid: string) => `${index}_${uid}`;
export const newPlayer = (name: string): Player => ({ name, score: 0, gained: 0 });
export const isRunning = (room: Room, now: number) =>
  room.state !== 'ended' && now < room.expiresAt;
export const wasPlayedOut = (room: Room) => room.currentIndex === room.questionIds.length;

export const playersOf = ({ memberIds, players }: Room) =>
  memberIds.flatMap((id) => (players[id] ? [{ id, ...players[id] }] : []));

export const newRound = (question: Question, now: number): Round => ({
  version: LEARN_FORMAT,
  question: withoutSolution(question),
  openedAt: now,
  closesAt: now + ANSWER_TIME[question.kind],
});

function pointsAt(time: number, { openedAt, closesAt }: Round): number {
  const timeLeft = Math.min(1, Math.max(0, (closesAt - time) / (closesAt - openedAt)));
  return POINTS.correct + Math.round(POINTS.speed * timeLeft);
}

/** The room once its current question is marked. */
export function afterRound(
  room: Room,
  {
    round,
    question,
    answers,
  }: { round: Round; question: Question; answers: readonly RoomAnswer[] },
  now: number,
): Room {
  const players = playersOf(room).map(({ id, name, score }) => {
    const answer = answers.find(({ authorId }) => authorId === id);
    const gained = answer?.chosen === question.correctIndex ? pointsAt(answer.at, round) : 0;
    return [id, { name, score: score + gained, gained }] as const;
  });
  const next: Room = {
    ...room,
    currentIndex: room.currentIndex + 1,
    reveal: { question: round.question, ...solutionOf(question) },
    players: Object.fromEntries(players),
    expiresAt: now + ROOM_IDLE_LIMIT,
  };
  return wasPlayedOut(next) ? { ...next, state: 'ended' } : next;
}

export function withoutPlayer(room: Room, uid: string): Room {
  const { [uid]: _gone, ...players } = room.players;
  const rest = { ...room, players, memberIds: room.memberIds.filter((id) => id !== uid) };
  return room.hostId === uid ? { ...rest, hostId: null, state: 'ended' } : rest;
}
