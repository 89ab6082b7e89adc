import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Columns, Text } from '../../common';

interface Props {
  label: string;
  present: string[];
  proposed: string[];
}

/** A value as it stands beside what it would become. Lines that both share are quieter. */
export function Comparison({ label, ...values }: Props) {
  const { t } = useTranslation();
  const isShared = (line: string) =>
    values.present.includes(line) && values.proposed.includes(line);
  return (
    <View style={styles.field}>
      <Text variant="label" color="body">
        {label}
      </Text>
      <Columns>
        {(['present', 'proposed'] as const).map((side) => (
          <View key={side} testID={side} style={[styles.side, styles[side]]}>
            <Text variant="caption" color={side === 'proposed' ? 'onSelected' : 'muted'}>
              {t(`curation.moderation.${side}`)}
            </Text>
            {values[side].length === 0 && <Text variant="secondary">–</Text>}
            {values[side].map((line, at) => (
              <Text key={at} selectable variant={isShared(line) ? 'secondary' : 'label'}>
                {line}
              </Text>
            ))}
          </View>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  side: { flexGrow: 1, gap: space.xs, padding: space.sm, borderRadius: radius.input },
  present: { backgroundColor: colors.page },
  proposed: { backgroundColor: colors.selected },
});
