import { StyleSheet, View } from 'react-native';
import { categoryColors, radius } from '../../theme';
import { Text } from './Text';

const FILLS = Object.values(categoryColors);

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const characters = Array.from(name.trim());
  const fill =
    FILLS[characters.reduce((sum, character) => sum + character.charCodeAt(0), 0) % FILLS.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="title"
        color="onLight"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
