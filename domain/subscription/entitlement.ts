import type { Account } from '../account/account';

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];
export const TRIAL_DAYS = 7;

/** The one check behind every paid feature. A trial counts as a subscription. */
export function hasPremium(
  account: Pick<Account, 'isSubscriber' | 'premiumUntil'>,
  now: number,
): boolean {
  return account.isSubscriber && (account.premiumUntil ?? 0) > now;
}
