import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isModerator } from '../../../domain/account/account';
import { AI_TOGGLES } from '../../../domain/account/settings';
import { AiToggleRow } from '../../components/account/AiToggleRow';
import { ProfileCounts } from '../../components/account/ProfileCounts';
import {
  Avatar,
  Chip,
  GroupCaption,
  IconButton,
  ListRow,
  Screen,
  Text,
} from '../../components/common';
import { PlanCard } from '../../components/subscription/PlanCard';
import { useAccount } from '../../context/AccountContext';
import { useProfileCounts } from '../../hooks/account/useProfileCounts';
import { usePlanSummary } from '../../hooks/subscription/usePlanSummary';
import { space } from '../../theme';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { displayName, account } = useAccount();
  const plan = usePlanSummary();
  const counts = useProfileCounts();
  const openPaywall = () => navigate('Paywall');

  return (
    <Screen
      root
      layout="flush"
      title={t('common.tabs.profile')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('profile.settings.title')}
          onPress={() => navigate('Settings')}
        />
      }
    >
      <View style={styles.top}>
        <View style={styles.person}>
          <Avatar name={displayName} size={80} />
          <View style={styles.name}>
            <Text variant="title">{displayName}</Text>
            <Chip
              icon="pencil"
              label={t('profile.editName')}
              onPress={() => navigate('EditName')}
            />
          </View>
        </View>
        <ProfileCounts
          counts={[
            {
              label: t('profile.counts.notes'),
              count: counts.notes,
              onPress: () => navigate('Tabs', { screen: 'Taste' }),
            },
            {
              label: t('profile.counts.saved'),
              count: counts.saves,
              onPress: () => navigate('Saved'),
            },
            {
              label: t('profile.counts.friends'),
              count: counts.friends,
              onPress: () => navigate('Tabs', { screen: 'Friends' }),
            },
            {
              label: t('profile.counts.quizzes'),
              count: counts.quizzes,
              onPress: () => navigate('Tabs', { screen: 'Learn' }),
            },
          ]}
        />
        <PlanCard title={plan.title} subtitle={plan.subtitle} onPress={openPaywall} />
      </View>

      <GroupCaption title={t('profile.ai.title')} />
      {AI_TOGGLES.map((toggle) => (
        <AiToggleRow
          key={toggle}
          toggle={toggle}
          subscribed={plan.active}
          onSubscribe={openPaywall}
        />
      ))}

      <GroupCaption title={t('profile.contribute.title')} />
      <ListRow
        icon="add-circle-outline"
        title={t('profile.contribute.suggest')}
        onPress={() => navigate('Suggest')}
      />
      <ListRow
        icon="file-tray-outline"
        title={t('profile.contribute.mine')}
        onPress={() => navigate('MySuggestions')}
      />
      <ListRow
        icon="storefront-outline"
        title={t('profile.contribute.console')}
        onPress={() => navigate('ProducerConsole')}
      />
      {isModerator(account) && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('profile.contribute.moderation')}
          onPress={() => navigate('Moderation')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xl },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  name: { flex: 1, alignItems: 'flex-start' },
});
