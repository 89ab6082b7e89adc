import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { haptics } from '../../platform/haptics';
import { colors, radius } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'inset'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, since a bare one is smaller than a thumb. */
export function ToggleRow({ value, onChange, icon, ...row }: Props) {
  const cramped = useCramped();
  return (
    <ListRow
      {...row}
      icon={cramped ? undefined : icon}
      role="switch"
      checked={value}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.white },
});
