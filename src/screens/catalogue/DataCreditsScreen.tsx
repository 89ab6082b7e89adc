import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATALOGUE_LICENCE, SOURCES } from '../../../domain/catalogue/sources';
import { GroupCaption, ListRow, Notice, Screen, Text } from '../../components/common';
import { useContactActions } from '../../hooks/catalogue/useContactActions';
import { Icon } from '../../platform/Icon';
import { colors, space } from '../../theme';

export function DataCreditsScreen() {
  const { t } = useTranslation();
  const { open } = useContactActions();
  const link = (url: string) => ({
    role: 'link' as const,
    trailing: <Icon name="open-outline" size={18} color={colors.muted} />,
    onPress: () => open(url),
  });

  return (
    <Screen title={t('catalogue.credits.title')} layout="flush">
      <View style={styles.intro}>
        <Text>{t('catalogue.credits.intro')}</Text>
        <Notice message={t('catalogue.credits.starter')} />
      </View>
      <ListRow
        title={t('catalogue.credits.licence')}
        value={CATALOGUE_LICENCE.name}
        {...link(CATALOGUE_LICENCE.url)}
      />
      <GroupCaption title={t('catalogue.credits.sources')} />
      {SOURCES.map(
        ({ id, name, credit, licence, year, url }) =>
          url && (
            <ListRow
              key={id}
              title={name}
              subtitle={`${credit}\n${[licence, year].filter(Boolean).join(' · ')}`}
              {...link(url)}
            />
          ),
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: space.xl, paddingBottom: space.sm, gap: space.lg },
});
