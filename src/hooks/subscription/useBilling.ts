import { useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { billingFor } from '../../platform/billing';

export function useBilling() {
  const { uid, account } = useAccount();
  const { trialUsed } = account;
  return useMemo(() => billingFor({ userId: uid, trialUsed }), [trialUsed, uid]);
}
