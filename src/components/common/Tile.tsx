import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped, USUAL_PHONE } from '../../hooks/common/useCramped';
import { Glyph, type GlyphName } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  glyph: GlyphName;
  onPress: () => unknown;
}

export function Tile({ title, subtitle, glyph, onPress }: Props) {
  const cramped = useCramped(USUAL_PHONE);
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[styles.tile, cramped ? styles.wide : styles.share]}
    >
      <View style={styles.disc}>
        <Glyph name={glyph} size={24} color={colors.onSelected} />
      </View>
      <View style={cramped && styles.share}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </Touchable>
  );
}

export function TileRow({ children }: { children: ReactNode }) {
  return <View style={useCramped(USUAL_PHONE) ? styles.stack : styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  stack: { gap: space.md },
  share: { flex: 1 },
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  tile: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
});
