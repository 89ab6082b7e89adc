import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isEdited } from '../../../../domain/catalogue/editors';
import type { Producer, Region } from '../../../../domain/catalogue/records';
import { space } from '../../../theme';
import { Text } from '../../common/Text';

export function Description({ record }: { record?: Producer | Region }) {
  const { t, i18n } = useTranslation();
  if (!record?.description) return null;
  // A producer's own words can be in any language.
  const inEnglish = 'level' in record || (record.source.includes('starter') && !isEdited(record));
  return (
    <View style={styles.block}>
      <Text selectable accessibilityLanguage={inEnglish ? 'en' : undefined}>
        {record.description}
      </Text>
      {inEnglish && i18n.language !== 'en' && (
        <Text variant="caption">{t('catalogue.page.inEnglish')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs } });
