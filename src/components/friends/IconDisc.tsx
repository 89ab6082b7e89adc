import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius } from '../../theme';

/** Takes an avatar's place in a row that is not about a person. */
export function IconDisc({ icon, bright }: { icon: IconName; bright?: boolean }) {
  return (
    <View style={[styles.disc, bright && styles.bright]}>
      <Icon name={icon} size={22} color={bright ? colors.white : colors.onSelected} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  bright: { backgroundColor: colors.primary },
});
