import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function TasteScreen() {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.tabs.taste')}>
      {null}
    </Screen>
  );
}
