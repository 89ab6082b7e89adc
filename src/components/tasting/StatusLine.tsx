import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, space, type ColorName } from '../../theme';
import { Text } from '../common';

interface Props {
  icon: IconName;
  color: ColorName;
  text: string;
}

export const WAITING_LOOK = { icon: 'cloud-upload-outline', color: 'warning' } as const;

export function StatusLine({ icon, color, text }: Props) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={colors[color]} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
