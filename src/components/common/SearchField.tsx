import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { Icon } from '../../platform/Icon';
import { colors, fonts, radius, space, TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, placeholder = label, style, ...input }: Props) {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={20} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={cramped ? t('common.search') : placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={1.6}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    color: colors.title,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
