import { StyleSheet, View } from 'react-native';
import { CATEGORY_OF_KIND, type ProducerKind } from '../../../domain/catalogue/kinds';
import { Glyph, type GlyphName } from '../../platform/Icon';
import { categoryColors, colors, fonts, radius, TOUCH_TARGET } from '../../theme';
import { mapColors } from '../../theme/map';
import { Text } from '../common';

const GLYPHS: Record<ProducerKind, GlyphName> = {
  winery: 'glass-wine',
  brewery: 'glass-mug-variant',
  distillery: 'liquor',
  sake_brewery: 'cup',
  meadery: 'beehive-outline',
  cidery: 'food-apple',
  other: 'storefront',
};

interface PlacePinProps {
  kind: ProducerKind;
  selected?: boolean;
  /** Under an open filter, a place that only may be open is drawn hollow. */
  unsure?: boolean;
}

export function PlacePin({ kind, selected, unsure }: PlacePinProps) {
  const color = categoryColors[CATEGORY_OF_KIND[kind] ?? 'other'];
  const fill = unsure ? styles.hollow : { backgroundColor: color };
  return (
    <View style={styles.target}>
      <View style={[styles.disc, fill, selected && styles.selected]}>
        <Glyph
          name={GLYPHS[kind]}
          size={selected ? 24 : 18}
          color={unsure ? color : colors.onLight}
        />
      </View>
    </View>
  );
}

/** @param open Under an open filter, how many of the places are known to be open. */
export function ClusterPin({ count, open }: { count: number; open?: number }) {
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.disc,
          styles.cluster,
          count >= 10 && styles.large,
          open !== undefined && styles.hollow,
        ]}
      >
        <Text variant="caption" color="white" allowFontScaling={false} style={styles.figure}>
          {count}
        </Text>
      </View>
      {open ? (
        <View style={styles.badge}>
          <Text variant="caption" color="onLight" allowFontScaling={false} style={styles.figure}>
            {open}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function UserDot() {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const round = { ...centred, borderRadius: radius.round };

const styles = StyleSheet.create({
  target: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: { ...round, width: 32, height: 32, borderWidth: 2, borderColor: colors.page },
  hollow: { backgroundColor: colors.page, borderColor: colors.inputBorder },
  selected: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderWidth: 3,
    borderColor: colors.white,
  },
  cluster: { backgroundColor: colors.primary },
  large: { width: 38, height: 38 },
  figure: { fontFamily: fonts.bold },
  badge: {
    ...round,
    position: 'absolute',
    top: 0,
    end: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    backgroundColor: colors.success,
  },
  // Wider than any pin, since a pin often stands on it.
  halo: {
    ...round,
    width: 60,
    height: 60,
    borderWidth: 1,
    borderColor: mapColors.user,
    backgroundColor: mapColors.userHalo,
  },
  dot: {
    ...round,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: mapColors.user,
  },
});
