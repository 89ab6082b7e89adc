import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
