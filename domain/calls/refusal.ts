import { accountReasons } from '../account/calls';
import { curationReasons } from '../curation/calls';
import { friendsReasons } from '../friends/calls';
import { learnReasons } from '../learn/calls';
import { subscriptionReasons } from '../subscription/calls';
import { tastingReasons } from '../tasting/calls';

/** Each reason is also the key of its translation. */
export const REASONS = [
  'common.errors.offline',
  'common.errors.unknown',
  'common.errors.signedOut',
  'common.errors.noAccount',
  'common.errors.suspended',
  'common.errors.badInput',
  'common.errors.tooLarge',
  'common.errors.tooFast',
  'common.errors.notAllowed',
  'common.errors.notFound',
  'common.errors.needsSubscription',
  'common.errors.aiOff',
  ...accountReasons,
  ...curationReasons,
  ...friendsReasons,
  ...learnReasons,
  ...subscriptionReasons,
  ...tastingReasons,
] as const;
export type Reason = (typeof REASONS)[number];

/** A "no" that the user can be told about in their own language. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason);
    this.reason = reason;
  }
}

export const isReason = (value: unknown): value is Reason => REASONS.includes(value as Reason);

export const reasonOf = (error: unknown): Reason =>
  error instanceof Refusal ? error.reason : 'common.errors.unknown';
