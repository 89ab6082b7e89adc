import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

/** Large text at most doubles. Titles stop at the size that body text reaches, as the system's do. */
const LARGEST_SIZE = typography.body.fontSize * 2;

export function Text({ variant = 'body', color, centered, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / typography[variant].fontSize)}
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
