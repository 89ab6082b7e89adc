import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useFormat } from '../common/useFormat';
import { usePremium } from './usePremium';

/** The state of the subscription, in words. */
export function usePlanSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const active = usePremium();
  const { premiumUntil } = useAccount().account;
  const title = t(active ? 'subscription.active' : 'subscription.pitch');
  if (premiumUntil === null) return { active, title, subtitle: t('subscription.pitchHint') };
  const date = format.date(premiumUntil);
  return {
    active,
    title,
    subtitle: t(active ? 'subscription.until' : 'subscription.ended', { date }),
  };
}
