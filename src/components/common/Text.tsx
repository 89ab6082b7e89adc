import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        color && { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
