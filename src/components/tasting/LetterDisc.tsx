import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Text } from '../common';

/** A glass's ring on the mat. */
export function LetterDisc({ letter, size = 44 }: { letter: string; size?: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="title"
        color="onSelected"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.selected,
  },
});
