import { Refusal } from '../../../domain/calls/refusal';
import type { subscriptionCalls } from '../../../domain/subscription/calls';
import type { Feature } from '../shared/feature';
import { grantPurchase } from './grantPurchase';
import { verifiers } from './verifiers';

export const subscription: Feature<typeof subscriptionCalls> = {
  handlers: {
    acceptedStores: async () => [...verifiers().keys()],
    async redeemReceipt({ store, token }, { uid }) {
      const verify = verifiers().get(store);
      if (!verify) throw new Refusal('subscription.errors.notOnSale');
      const purchase = await verify(token);
      if (purchase?.userId !== uid) throw new Refusal('subscription.errors.badReceipt');
      await grantPurchase(purchase);
    },
  },
};
