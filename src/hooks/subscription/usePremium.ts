import { hasPremium } from '../../../domain/subscription/entitlement';
import { MINUTE } from '../../../domain/time';
import { useAccount } from '../../context/AccountContext';
import { useNow } from '../common/useNow';

/** Decides only what to show. The server checks every paid action itself. */
export function usePremium(): boolean {
  return hasPremium(useAccount().account, useNow(MINUTE));
}
