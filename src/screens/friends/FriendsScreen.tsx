import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';

export function FriendsScreen() {
  const { t } = useTranslation();
  return (
    <Screen root title={t('common.tabs.friends')}>
      {null}
    </Screen>
  );
}
