import { z } from 'zod';
import { defineCall } from '../calls/defineCall';
import { RECORD_TYPES } from '../catalogue/kinds';
import { recordIdSchema } from '../catalogue/records';
import { codeSchema } from '../codes';
import { documentIdSchema } from '../links';
import { changesSchema, fieldsSchema, isWholeRecord, namesIn, suitsType } from './fields';
import {
  MAX_CLAIM_LINE_LENGTH,
  MAX_COMMENT_LENGTH,
  VERDICTS,
  type FlaggedQuestion,
  type ReportedPerson,
} from './submissions';
import type { Teammate } from './team';

/** The records that a producer has, and that anyone may suggest. */
export const LISTING_TYPES = ['drink', 'producer', 'venue'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const commentSchema = z.string().trim().max(MAX_COMMENT_LENGTH);
const claimLine = z.string().trim().min(1).max(MAX_CLAIM_LINE_LENGTH);

export const claimForm = z.object({
  role: claimLine,
  contact: claimLine,
  evidence: commentSchema.min(1),
});
export const questionFlagForm = z.object({ comment: commentSchema.min(1) });

/** The phone names what it files, so that sending it again files nothing new. */
const filing = z.object({ id: z.uuid() });
const proposal = filing.extend({ changes: changesSchema, comment: commentSchema });
const aboutProducer = z.object({ producerId: recordIdSchema });
const decision = z.object({ id: documentIdSchema, verdict: z.enum(VERDICTS) });
const answeredDecision = decision.extend({ reply: commentSchema.default('') });

export const curationCalls = {
  suggestRecord: defineCall()({
    input: proposal
      .extend({ type: z.enum(LISTING_TYPES) })
      .refine(
        ({ type, changes }) =>
          suitsType(type, changes) && isWholeRecord(type, changes) && !changes.retired,
      ),
    perHour: 60,
  }),
  flagRecord: defineCall()({
    input: proposal
      .extend({ type: z.enum(RECORD_TYPES), recordId: recordIdSchema })
      .refine(({ type, changes }) => suitsType(type, changes) && !changes.producerId)
      .refine(({ changes, comment }) => comment !== '' || namesIn(changes).length > 0),
    perHour: 60,
  }),
  flagQuestion: defineCall()({
    input: filing.extend({ questionId: documentIdSchema, ...questionFlagForm.shape }),
    perHour: 60,
  }),
  claimProducer: defineCall()({
    input: filing.extend({ ...aboutProducer.shape, ...claimForm.shape }),
    perHour: 20,
  }),

  saveListing: defineCall()({
    input: z
      .object({
        type: z.enum(LISTING_TYPES),
        id: recordIdSchema,
        changes: changesSchema,
        /** The changed fields as the editor found them. */
        seen: fieldsSchema,
      })
      .refine(({ type, changes }) => suitsType(type, changes)),
    perHour: 300,
  }),
  listTeam: defineCall<Teammate[]>()({ input: aboutProducer, perHour: 2000 }),
  addTeammate: defineCall()({
    input: aboutProducer.extend({ code: codeSchema('friend') }),
    perHour: 60,
  }),
  removeTeammate: defineCall()({
    input: aboutProducer.extend({ userId: documentIdSchema }),
    perHour: 60,
  }),

  decideSuggestion: defineCall()({
    input: answeredDecision.extend({ seen: fieldsSchema.default({}) }),
    perHour: 1000,
    needs: 'moderator',
  }),
  decideClaim: defineCall()({
    input: answeredDecision.extend({ replaceTeam: z.boolean().default(false) }),
    perHour: 1000,
    needs: 'moderator',
  }),
  decideReport: defineCall()({
    input: decision.extend({ suspend: z.boolean().default(false) }),
    perHour: 1000,
    needs: 'moderator',
  }),
  readReportedPerson: defineCall<ReportedPerson>()({
    input: z.object({ reportId: documentIdSchema }),
    perHour: 2000,
    needs: 'moderator',
  }),
  readFlaggedQuestion: defineCall<FlaggedQuestion>()({
    input: z.object({ questionId: documentIdSchema }),
    perHour: 2000,
    needs: 'moderator',
  }),
};

export const curationReasons = [
  'curation.errors.notOnTeam',
  'curation.errors.teamFull',
  'curation.errors.alreadyClaimed',
  'curation.errors.alreadyListed',
  'curation.errors.alreadyDecided',
  'curation.errors.changedMeanwhile',
  'curation.errors.nothingChanged',
  'curation.errors.ownCase',
] as const;
