import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useExport } from '../../hooks/account/useExport';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { signOut } = useSession();
  const exportData = useExport();
  return (
    <Screen root title={t('common.appName')}>
      <EmptyState
        icon="hand-left-outline"
        title={t('common.errors.suspended')}
        hint={t('profile.suspended')}
      />
      <Button
        variant="neutral"
        label={t('profile.settings.export')}
        busy={exportData.busy}
        onPress={exportData.run}
      />
      <Button
        variant="neutral"
        label={t('profile.delete.title')}
        onPress={() => navigate('DeleteAccount')}
      />
      <Button variant="text" label={t('account.signOut')} onPress={signOut} />
    </Screen>
  );
}
