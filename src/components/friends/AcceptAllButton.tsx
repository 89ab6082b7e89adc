import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequests } from '../../hooks/friends/useInboxActions';
import { space } from '../../theme';
import { Button } from '../common';

/** Shows once several requests are waiting. */
export function AcceptAllButton() {
  const { t } = useTranslation();
  const { requests, acceptAll } = useRequests();
  if (requests.length < 2) return null;
  return (
    <Button
      compact
      variant="outline"
      icon="checkmark-done"
      label={t('friends.person.acceptAll')}
      busy={acceptAll.busy}
      onPress={acceptAll.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginHorizontal: space.xl, marginTop: space.md } });
