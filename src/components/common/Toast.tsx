import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';

const CLEAR_OF_BARS = 88;

export function Toast({ message }: { message: string }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(250)}
      style={[styles.toast, { bottom: bottom + CLEAR_OF_BARS }]}
    >
      <Text role="status" variant="label" color="onLight" centered>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
