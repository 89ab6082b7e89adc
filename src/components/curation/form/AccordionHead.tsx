import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../platform/Icon';
import { colors, radius, space } from '../../../theme';
import { Text, Touchable } from '../../common';

interface Props {
  number: number;
  title: string;
  summary: string;
  open: boolean;
  mark?: 'done' | 'faulty';
  onPress: () => void;
}

export function AccordionHead({ number, title, summary, open, mark, onPress }: Props) {
  return (
    <Touchable
      label={title}
      accessibilityHint={summary}
      aria-expanded={open}
      onPress={onPress}
      style={styles.head}
    >
      <View style={[styles.disc, open && styles.current, mark && styles[mark]]}>
        {mark ? (
          <Icon name={mark === 'done' ? 'checkmark' : 'alert'} size={16} color={colors.onLight} />
        ) : (
          <Text variant="caption" color="white" allowFontScaling={false}>
            {number}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {summary && !open ? <Text variant="secondary">{summary}</Text> : null}
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  current: { backgroundColor: colors.primary },
  done: { backgroundColor: colors.success },
  faulty: { backgroundColor: colors.danger },
  words: { flex: 1 },
});
