import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { colors, radius, space } from '../../theme';
import { Text } from '../common';

interface Props {
  day: string;
  lines: string[];
  today?: boolean;
  quiet?: boolean;
}

export function HoursRow({ day, lines, today, quiet }: Props) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const variant = today ? 'label' : 'secondary';
  return (
    <View
      accessible
      testID={today ? 'hours-today' : undefined}
      style={[styles.row, cramped && styles.stacked, today && styles.today]}
    >
      <View style={styles.day}>
        <Text variant={variant}>{day}</Text>
        {today && (
          <Text variant="caption" color="onSelected">
            {t('nearMe.hours.today')}
          </Text>
        )}
      </View>
      <View style={styles.lines}>
        {lines.map((line, at) => (
          <Text
            key={at}
            variant={variant}
            color={quiet ? undefined : 'title'}
            style={[styles.line, !cramped && styles.atEnd]}
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    columnGap: space.md,
    padding: space.sm,
    borderRadius: radius.input,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  today: { backgroundColor: colors.selected },
  day: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
  line: { fontVariant: ['tabular-nums'] },
  atEnd: { textAlign: 'right' },
});
