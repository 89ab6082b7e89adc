import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Text, Touchable } from '../../common';

interface Props {
  title: string;
  lines?: string[];
  picture: ReactNode;
  pictureHeight: number;
  onPress: () => unknown;
  style: StyleProp<ViewStyle>;
}

export function PictureCard({ title, lines = [], picture, pictureHeight, onPress, style }: Props) {
  return (
    <Touchable label={[title, ...lines].join(', ')} onPress={onPress} style={[styles.card, style]}>
      <View style={{ height: pictureHeight }}>{picture}</View>
      <View style={[styles.words, lines.length === 0 && styles.nameAlone]}>
        <Text variant="label" centered={lines.length === 0} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  nameAlone: { paddingHorizontal: space.xs },
  words: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
});
