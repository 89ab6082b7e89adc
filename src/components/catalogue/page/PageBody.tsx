import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space } from '../../../theme';

/** The gutters and gaps of a page's body. */
export function PageBody(props: Pick<ViewProps, 'children'>) {
  return <View style={styles.body} {...props} />;
}

export function Band() {
  return <View style={styles.band} />;
}

const styles = StyleSheet.create({
  body: { padding: space.xl, gap: space.lg },
  band: { height: 8, backgroundColor: colors.band },
});
