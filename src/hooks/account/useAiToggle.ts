import { useTranslation } from 'react-i18next';
import { AI_TOGGLES, isAiOn, type AiToggle } from '../../../domain/account/settings';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSettings } from '../../context/SettingsContext';
import { explain } from '../common/remote';
import { useAction } from '../common/useAction';

export function useAiToggle(toggle: AiToggle) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { settings, change } = useSettings();
  const { confirm } = useFeedback();

  // Each feature sends something different, so each asks for itself.
  const turnOn = useAction(async () => {
    const question = {
      title: t(`profile.ai.${toggle}.title`),
      message: t(`profile.ai.${toggle}.consent`),
      confirmLabel: t('profile.ai.allow'),
    };
    if (!(await confirm(question))) return;
    await call('setAiConsent', { given: true });
    await change({ [toggle]: true });
  });

  /** Works offline too: the toggle alone stops the feature. */
  async function turnOff() {
    await change({ [toggle]: false });
    const wasLastOn = AI_TOGGLES.every((each) => each === toggle || !settings[each]);
    if (wasLastOn) await call('setAiConsent', { given: false }).catch(explain);
  }

  return { on: isAiOn(toggle, account, settings), turnOn: turnOn.run, turnOff };
}
