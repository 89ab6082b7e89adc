import { useTranslation } from 'react-i18next';
import type { AiToggle } from '../../../domain/account/settings';
import { useAiToggle } from '../../hooks/account/useAiToggle';
import { ToggleRow } from '../common';

interface Props {
  toggle: AiToggle;
  subscribed: boolean;
  onSubscribe: () => void;
}

export function AiToggleRow({ toggle, subscribed, onSubscribe }: Props) {
  const { t } = useTranslation();
  const { on, turnOn, turnOff } = useAiToggle(toggle);
  const start = subscribed ? turnOn : onSubscribe;
  return (
    <ToggleRow
      icon={toggle === 'aiVoiceOn' ? 'mic-outline' : 'sparkles-outline'}
      title={t(`profile.ai.${toggle}.title`)}
      subtitle={t(subscribed ? `profile.ai.${toggle}.hint` : 'profile.ai.needsSubscription')}
      value={on}
      onChange={(wanted) => (wanted ? start() : turnOff())}
    />
  );
}
