import { StyleSheet, View } from 'react-native';
import type { Category } from '../../../domain/catalogue/kinds';
import { Glyph, type GlyphName } from '../../platform/Icon';
import { categoryColors, colors, radius } from '../../theme';

const GLYPHS: [Category, GlyphName][] = [
  ['wine', 'glass-wine'],
  ['beer', 'glass-mug-variant'],
  ['spirits', 'liquor'],
  ['sake', 'cup'],
  ['mead', 'beehive-outline'],
  ['cider', 'food-apple'],
];
const SIZE = 248;
const DISC = 60;
const ORBIT = (SIZE - DISC) / 2;

/** The six kinds of drink around a map pin. */
export function WelcomeArt() {
  return (
    <View aria-hidden style={styles.stage}>
      <View style={styles.ring} />
      <View style={[styles.disc, styles.centre]}>
        <Glyph name="map-marker-radius" size={52} color={colors.white} />
      </View>
      {GLYPHS.map(([category, glyph], index) => {
        const angle = (index / GLYPHS.length) * 2 * Math.PI;
        const place = { left: ORBIT * (1 + Math.sin(angle)), top: ORBIT * (1 - Math.cos(angle)) };
        return (
          <View
            key={category}
            style={[styles.disc, place, { backgroundColor: categoryColors[category] }]}
          >
            <Glyph name={glyph} size={32} color={colors.onLight} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: ORBIT * 2,
    height: ORBIT * 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.veil,
  },
  disc: {
    position: 'absolute',
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  centre: { width: 92, height: 92, backgroundColor: colors.primary },
});
