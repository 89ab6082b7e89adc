import { StyleSheet, View, type ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export interface GradientProps extends ViewProps {
  /** Two or more, evenly spaced. */
  colors: readonly string[];
  /** `diagonal` runs from the top left to the bottom right. The default is `down`. */
  direction?: 'down' | 'right' | 'diagonal';
}

const START = { x: 0, y: 0 };
const ENDS = { down: { x: 0, y: 1 }, right: { x: 1, y: 0 }, diagonal: { x: 1, y: 1 } };

export function Gradient({ colors, direction = 'down', style, children, ...view }: GradientProps) {
  // The library's view predates the New Architecture, under which padding would inset its fill.
  return (
    <View {...view} style={[styles.clip, style]}>
      <LinearGradient
        colors={[...colors]}
        start={START}
        end={ENDS[direction]}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
