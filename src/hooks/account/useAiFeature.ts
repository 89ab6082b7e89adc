import { isAiOn, type AiToggle } from '../../../domain/account/settings';
import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../context/SettingsContext';
import { usePremium } from '../subscription/usePremium';

/** Whether to offer an AI feature: it takes a subscription, consent and its toggle. */
export function useAiFeature(toggle: AiToggle): boolean {
  const { account } = useAccount();
  const { settings } = useSettings();
  return usePremium() && isAiOn(toggle, account, settings);
}
