import { useCallback } from 'react';
import { Refusal } from '../../../domain/calls/refusal';
import type { Plan } from '../../../domain/subscription/entitlement';
import { LOCAL_STORE } from '../../../domain/subscription/purchase';
import { call } from '../../api/call';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';
import { useBilling } from './useBilling';

export function usePaywall() {
  const billing = useBilling();
  const shop = useFetched(
    useCallback(async () => {
      const [offers, stores] = await Promise.all([billing.getOffers(), call('acceptedStores', {})]);
      return { offers, onSale: stores.includes(billing.store) };
    }, [billing]),
  );

  const buy = useAction(
    async (plan: Plan) => {
      const bought = await billing.purchase(plan);
      if (!bought) return;
      await call('redeemReceipt', bought.receipt);
      haptics.success();
    },
    { needsConnection: true },
  );

  const restore = useAction(
    async () => {
      const held = await billing.restore();
      if (!held) throw new Refusal('subscription.errors.nothingToRestore');
      await call('redeemReceipt', held.receipt);
    },
    { needsConnection: true },
  );

  return { shop, buy, restore, isTestStore: billing.store === LOCAL_STORE };
}
