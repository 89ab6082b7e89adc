import type { RecordType } from '../catalogue/kinds';
import type { Fields } from './fields';

/** The version of every document that curation stores. */
export const CURATION_FORMAT = 1;

export const MAX_COMMENT_LENGTH = 1000;
export const MAX_CLAIM_LINE_LENGTH = 200;
/** A queue shows its oldest cases; the next move up as these are decided. */
export const QUEUE_WINDOW = 30;
export const HISTORY_WINDOW = 100;

export const VERDICTS = ['approved', 'rejected'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Its author can read it, so it names no moderator and holds no quiz answer. */
export interface Submission {
  version: typeof CURATION_FORMAT;
  id: string;
  authorId: string;
  /** The record's name, or the question's text, when this was filed. */
  targetName: string;
  state: 'pending' | Verdict;
  createdAt: number;
  decidedAt?: number;
  reply?: string;
}

/** `suggestions/{id}`: a missing record, or a flag on a record or a question. */
export interface Suggestion extends Submission {
  kind: 'addition' | 'flag';
  targetType: RecordType | 'question';
  /** An addition gets one when it is approved. */
  targetId?: string;
  payload: Fields;
  comment: string;
  /** Approved, but its question may still be in play. */
  withdrawing?: boolean;
}

/** `claims/{id}`: a request to manage the producer `targetId`. */
export interface Claim extends Submission {
  kind: 'claim';
  targetId: string;
  authorName: string;
  role: string;
  contact: string;
  evidence: string;
}

/** What only a moderator may know of a flagged question. */
export interface FlaggedQuestion {
  slug: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

/** How a reported account stands now. */
export interface ReportedPerson {
  name: string;
  suspended: boolean;
  /** Earlier reports about them that were upheld. */
  upheld: number;
}
