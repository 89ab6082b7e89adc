import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../context/CatalogueContext';
import { useCatalogueDownload } from '../../hooks/catalogue/useCatalogueDownload';
import { Icon } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { ProgressBar, Text, Touchable } from '../common';

/** Leads to "Download catalogue" until the phone has all of it. */
export function DownloadOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tables } = useCatalogue();
  const { status, size, progress, fraction, problem } = useCatalogueDownload();
  if (!tables || status === 'done') return null;

  const title = t('catalogue.download.offer');
  return (
    <Touchable
      label={title}
      onPress={() => navigation.navigate('CatalogueDownload')}
      style={styles.card}
    >
      <View style={styles.disc}>
        <Icon name="cloud-download-outline" size={24} color={colors.onSelected} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">
          {status === 'none' ? t('catalogue.download.offerHint', { size }) : (problem ?? progress)}
        </Text>
        {status !== 'none' && <ProgressBar fraction={fraction} label={progress} />}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  words: { flex: 1, gap: space.xs },
});
