import { StyleSheet } from 'react-native';
import { formatCode } from '../../../domain/codes';
import type { ColorName } from '../../theme';
import { Text } from '../common';

export function CodeText({ code, color }: { code: string; color: ColorName }) {
  return (
    <Text
      testID="code"
      role="heading"
      // Spelled out, as a screen reader would try to say it as words.
      aria-label={[...code].join(' ')}
      variant="display"
      color={color}
      numberOfLines={2}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      style={styles.code}
    >
      {formatCode(code)}
    </Text>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, lineHeight: 38, letterSpacing: 2 } });
