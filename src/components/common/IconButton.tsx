import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, color = 'title', style, ...rest }: Props) {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
