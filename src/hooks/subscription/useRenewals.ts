import { useEffect } from 'react';
import { addsTime } from '../../../domain/subscription/purchase';
import { HOUR } from '../../../domain/time';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useOnline } from '../../context/ConnectivityContext';
import { explain } from '../common/remote';
import { useNow } from '../common/useNow';
import { useBilling } from './useBilling';

/** Tells the server of a renewal, or of a purchase whose receipt was cut off on its way. */
export function useRenewals(): void {
  const billing = useBilling();
  const online = useOnline();
  const checkedAt = useNow(HOUR);
  const { premiumUntil } = useAccount().account;

  useEffect(() => {
    async function catchUp() {
      const held = await billing.getEntitlement();
      if (held && addsTime({ premiumUntil }, held)) await call('redeemReceipt', held.receipt);
    }
    if (online) catchUp().catch(explain);
  }, [billing, checkedAt, online, premiumUntil]);
}
