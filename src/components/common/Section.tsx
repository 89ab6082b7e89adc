import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, space } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, action, children, style }: Props) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <View style={styles.bar} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

/** The muted caption over a group of rows in a flush screen. */
export function GroupCaption({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="muted" style={styles.caption}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { width: 3, height: 18, borderRadius: 2, backgroundColor: colors.primary },
  title: { flex: 1 },
  caption: { paddingHorizontal: space.xl, paddingTop: space.xxl, paddingBottom: space.xs },
});
