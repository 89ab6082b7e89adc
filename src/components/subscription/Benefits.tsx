import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { Text } from '../common';

const BENEFITS = ['quizzes', 'hosting', 'feedback', 'voice', 'grids'] as const;

export function Benefits() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={20} color={colors.white} />
          <Text variant="label" style={styles.words}>
            {t(`subscription.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
