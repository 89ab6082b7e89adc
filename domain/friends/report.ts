import type { FRIENDS_FORMAT } from './friendship';

export const REPORT_REASONS = ['spam', 'harassment', 'name', 'underAge', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `reports/{id}`, as it is filed. Moderation moves it on from `pending`. */
export interface Report {
  version: typeof FRIENDS_FORMAT;
  id: string;
  authorId: string;
  targetUserId: string;
  /** The name when reported. Empty if they have blocked the author, who can read this document. */
  targetName: string;
  reason: ReportReason;
  details: string;
  state: 'pending' | 'approved' | 'rejected';
  createdAt: number;
}
