import { z } from 'zod';
import { defineCall } from '../calls/defineCall';
import { codeSchema } from '../codes';
import { recipientsSchema } from '../friends/calls';
import { MAX_TITLE_LENGTH } from '../friends/limits';
import { documentIdSchema as id } from '../links';
import type { Marked, Play } from './attempts';
import { CHALLENGE_DAYS } from './challenges';
import type { TopicFeedback } from './feedback';
import { MAX_OPTIONS } from './questions';
import { LISTED_QUIZ_IDS } from './quizzes';

const quizId = z.enum(LISTED_QUIZ_IDS);
// Short enough to fit inside an attempt's id.
const madeId = id.max(64);
const ofRoom = z.object({ roomId: madeId });
const ofRound = ofRoom.extend({ index: z.int().nonnegative() });
const ofChallenge = z.object({ challengeId: madeId });

const quizSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('quiz'), quizId }),
  // The world's clocks run from 12 hours behind Greenwich to 14 ahead.
  z.object({ kind: z.literal('daily'), utcOffset: z.int().min(-720).max(840) }),
  z.object({ kind: z.literal('review') }),
  ofChallenge.extend({ kind: z.literal('challenge') }),
]);
export type QuizSource = z.infer<typeof quizSourceSchema>;

export const choiceSchema = z.object({
  attemptId: id,
  questionId: id,
  chosen: z.int().nonnegative().lt(MAX_OPTIONS),
});
export type Choice = z.infer<typeof choiceSchema>;

export const learnCalls = {
  /** Returns to an unfinished attempt if there is one. Null: no mistakes are due. */
  startQuiz: defineCall<Play | null>()({ input: quizSourceSchema, perHour: 300 }),
  answerQuestion: defineCall<Marked>()({ input: choiceSchema, perHour: 2000 }),
  handInExam: defineCall<Marked>()({ input: z.object({ attemptId: id }), perHour: 120 }),
  writeFeedback: defineCall<TopicFeedback[]>()({
    input: z.object({}),
    perHour: 120,
    needs: 'premium',
  }),

  createRoom: defineCall()({ input: ofRoom.extend({ quizId }), perHour: 30, needs: 'premium' }),
  joinRoom: defineCall<{ roomId: string }>()({
    input: z.object({ code: codeSchema('room') }),
    perHour: 60,
  }),
  leaveRoom: defineCall()({ input: ofRoom, perHour: 120 }),
  endRoom: defineCall()({ input: ofRoom, perHour: 120 }),
  openRound: defineCall()({ input: ofRound, perHour: 1000 }),
  /** Marks the question if time is up or everyone has answered. Only the host may be `early`. */
  closeRound: defineCall()({
    input: ofRound.extend({ early: z.boolean().default(false) }),
    perHour: 2000,
  }),

  createChallenge: defineCall()({
    input: ofChallenge.extend({
      ...recipientsSchema.shape,
      quizId,
      days: z.literal(CHALLENGE_DAYS),
      title: z.string().trim().max(MAX_TITLE_LENGTH),
    }),
    perHour: 30,
    needs: 'premium',
  }),
  leaveChallenge: defineCall()({ input: ofChallenge, perHour: 120 }),
  /** Publishes the results if the deadline has passed, without waiting for the sweep. */
  settleChallenge: defineCall()({ input: ofChallenge, perHour: 600 }),
};

export const learnReasons = [
  'learn.errors.quizUnavailable',
  'learn.errors.roomNotFound',
  'learn.errors.roomFull',
  'learn.errors.challengeNotFound',
  'learn.errors.challengeOver',
] as const;
