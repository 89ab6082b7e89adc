import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Loaded, LoadingState } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import type { Remote } from '../../hooks/common/remote';
import { space } from '../../theme';

export function CheckingAccountScreen({ progress }: { progress: Remote<unknown> }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const stuck = progress.status === 'ready' ? progress.stale : progress.status !== 'loading';
  return (
    <SafeAreaView style={styles.page}>
      <Loaded from={progress}>{() => <LoadingState />}</Loaded>
      {stuck && <Button variant="text" label={t('account.signOut')} onPress={signOut} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: space.xl } });
