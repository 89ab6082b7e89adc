import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function LearnScreen() {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.tabs.learn')}>
      {null}
    </Screen>
  );
}
