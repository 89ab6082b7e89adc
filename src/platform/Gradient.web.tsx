import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from './Gradient';

const SIDES = { down: 'bottom', right: 'right', diagonal: 'bottom right' };

export function Gradient({ colors, direction = 'down', style, ...view }: GradientProps) {
  const fill = {
    overflow: 'hidden',
    backgroundImage: `linear-gradient(to ${SIDES[direction]}, ${colors.join(', ')})`,
  };
  return <View {...view} style={[style, fill as ViewStyle]} />;
}
