import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { Glyph, Icon, type GlyphName } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Cropped at the bottom corner. */
  glyph?: GlyphName;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Hero({ title, subtitle, glyph, action, children }: Props) {
  const cramped = useCramped();
  return (
    <View style={[styles.hero, cramped && styles.tight]}>
      <View style={styles.art} aria-hidden>
        {glyph && <Glyph name={glyph} size={160} color={colors.veil} />}
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="white" style={!cramped && styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      {action && (
        <Touchable {...action} style={styles.pill}>
          <Text variant="label" color="primary" style={styles.pillLabel}>
            {action.label}
          </Text>
          <Icon name="chevron-forward" size={16} color={colors.primary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: 190,
    justifyContent: 'space-between',
    gap: space.lg,
    padding: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  tight: { padding: space.lg },
  art: { position: 'absolute', end: -20, bottom: -24, pointerEvents: 'none' },
  words: { gap: space.sm },
  subtitle: { maxWidth: '72%' },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 18,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
  pillLabel: { flexShrink: 1 },
});
