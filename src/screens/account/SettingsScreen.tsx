import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ICON_VARIANTS, UNITS } from '../../../domain/account/settings';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/languages';
import classic from '../../assets/icon-classic.png';
import seasonal from '../../assets/icon-seasonal.png';
import { ChoiceRow } from '../../components/account/ChoiceRow';
import { GroupCaption, ListRow, Notice, Screen } from '../../components/common';
import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../context/SettingsContext';
import { useAppIcon } from '../../hooks/account/useAppIcon';
import { useExport } from '../../hooks/account/useExport';
import { useSignOut } from '../../hooks/account/useSignOut';
import type { ScreenProps } from '../../navigation/types';
import { appVersion } from '../../platform/appInfo';
import { Picture } from '../../platform/Picture';
import { colors, radius, space } from '../../theme';

const ICON_PICTURES = { classic, seasonal };

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const { t, i18n } = useTranslation();
  const { email } = useAccount();
  const { settings, change } = useSettings();
  const chooseIcon = useAppIcon();
  const exportData = useExport();
  const signOut = useSignOut();

  return (
    <Screen layout="flush" title={t('profile.settings.title')}>
      <GroupCaption title={t('profile.settings.app')} />
      <ChoiceRow
        icon="language-outline"
        title={t('profile.settings.language')}
        options={[
          { key: 'auto', title: t('profile.settings.auto') },
          ...LANGUAGES.map((key) => ({ key, title: LANGUAGE_NAMES[key] })),
        ]}
        selected={settings.language}
        onSelect={(language) => change({ language })}
      />
      <ChoiceRow
        icon="speedometer-outline"
        title={t('profile.settings.units')}
        options={UNITS.map((key) => ({ key, title: t(`profile.settings.${key}`) }))}
        selected={settings.units}
        onSelect={(units) => change({ units })}
      />
      <ChoiceRow
        icon="color-palette-outline"
        title={t('profile.icon.title')}
        options={ICON_VARIANTS.map((key) => ({
          key,
          title: t(`profile.icon.${key}`),
          leading: <Picture source={ICON_PICTURES[key]} style={styles.appIcon} />,
        }))}
        selected={settings.iconVariant}
        onSelect={chooseIcon.run}
      />
      <ListRow
        icon="cloud-download-outline"
        title={t('profile.settings.download')}
        onPress={() => navigate('CatalogueDownload')}
      />
      {i18n.language !== 'en' && (
        <Notice message={t('profile.settings.translated')} style={styles.notice} />
      )}

      <GroupCaption title={t('common.appName')} />
      <ListRow
        icon="information-circle-outline"
        title={t('profile.about.title')}
        onPress={() => navigate('About')}
      />
      <ListRow
        icon="library-outline"
        title={t('profile.settings.credits')}
        onPress={() => navigate('DataCredits')}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={t('profile.settings.version')}
        value={appVersion}
      />

      <GroupCaption title={t('profile.settings.account')} />
      <ListRow
        icon="ban-outline"
        title={t('profile.settings.blocked')}
        onPress={() => navigate('Blocked')}
      />
      <ListRow
        icon="share-outline"
        title={t('profile.settings.export')}
        onPress={exportData.run}
        trailing={
          exportData.busy ? (
            <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
          ) : undefined
        }
      />
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut')}
        subtitle={email ?? undefined}
        onPress={signOut.run}
      />
      <ListRow
        danger
        icon="trash-outline"
        title={t('profile.delete.title')}
        onPress={() => navigate('DeleteAccount')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  appIcon: { width: 52, height: 52, borderRadius: radius.button },
  notice: { marginHorizontal: space.xl, marginTop: space.lg },
});
