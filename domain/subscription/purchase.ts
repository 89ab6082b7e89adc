import { z } from 'zod';
import type { Account } from '../account/account';
import { PLANS } from './entitlement';

/** What a store hands the phone. Only that store's verifier on the server can read the token. */
export const receiptSchema = z.object({ store: z.string().max(40), token: z.string().max(20_000) });
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseSchema = z.object({
  userId: z.string(),
  plan: z.enum(PLANS),
  expiresAt: z.int(),
  isTrial: z.boolean(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** The store with no vendor. Its token is the purchase itself, unsigned. */
export const LOCAL_STORE = 'local';

export const addsTime = (
  account: Pick<Account, 'premiumUntil'>,
  { expiresAt }: Pick<Purchase, 'expiresAt'>,
) => expiresAt > (account.premiumUntil ?? 0);

export const entitlementAfter = (account: Account, purchase: Omit<Purchase, 'userId'>) =>
  ({
    isSubscriber: true,
    subPlan: purchase.plan,
    premiumUntil: purchase.expiresAt,
    trialUsed: account.trialUsed || purchase.isTrial,
  }) satisfies Partial<Account>;
