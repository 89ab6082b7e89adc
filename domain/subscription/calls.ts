import { z } from 'zod';
import { defineCall } from '../calls/defineCall';
import { receiptSchema } from './purchase';

export const subscriptionCalls = {
  /** Asked before anyone pays, so that nobody buys what the server could not verify. */
  acceptedStores: defineCall<string[]>()({ input: z.object({}), perHour: 240 }),
  redeemReceipt: defineCall()({ input: receiptSchema, perHour: 60 }),
};

export const subscriptionReasons = [
  'subscription.errors.notOnSale',
  'subscription.errors.badReceipt',
  'subscription.errors.trialUsed',
  'subscription.errors.storeFailed',
  'subscription.errors.nothingToRestore',
] as const;
