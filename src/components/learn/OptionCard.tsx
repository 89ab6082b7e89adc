import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text, Touchable } from '../common';

const LOOKS = {
  plain: { icon: 'ellipse-outline', tint: colors.inputBorder, border: colors.border },
  chosen: { icon: 'radio-button-on', tint: colors.onSelected, border: colors.accent },
  right: { icon: 'checkmark-circle', tint: colors.success, border: colors.success },
  wrong: { icon: 'close-circle', tint: colors.danger, border: colors.danger },
} satisfies Record<string, { icon: IconName; tint: string; border: string }>;
export type OptionState = keyof typeof LOOKS;

interface Props {
  text: string;
  state: OptionState;
  /** Absent once no choice can be made. */
  onPress?: () => unknown;
}

export function OptionCard({ text, state, onPress }: Props) {
  const { t } = useTranslation();
  const { icon, tint, border } = LOOKS[state];
  const style = [styles.card, { borderColor: border }, state === 'chosen' && styles.chosen];
  const content = (
    <>
      <Text
        variant="strong"
        color={state === 'plain' && !onPress ? 'muted' : 'title'}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon name={icon} size={24} color={tint} />
    </>
  );
  if (onPress)
    return (
      <Touchable label={text} onPress={onPress} style={style}>
        {content}
      </Touchable>
    );

  const spoken =
    state === 'plain'
      ? text
      : t(state === 'right' ? 'learn.player.rightAnswer' : 'learn.player.yourAnswer', {
          answer: text,
        });
  return (
    <View accessible tabIndex={0} role="group" aria-label={spoken} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.selected },
  text: { flex: 1 },
});
