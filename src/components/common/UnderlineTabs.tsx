import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

export function UnderlineTabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>) {
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [middles, setMiddles] = useState<Partial<Record<Key, number>>>({});
  const middle = middles[selected] ?? 0;
  // Where the tabs outrun the screen, the chosen one stays in sight.
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, middle - width / 2), animated: false });
  }, [middle, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" style={[styles.grow, styles.bar]}>
        {tabs.map(({ key, label, count }) => {
          const active = key === selected;
          const figure = count === undefined ? '' : format.number(count);
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              label={`${label} ${figure}`.trim()}
              onPress={() => onSelect(key)}
              onLayout={({ nativeEvent: { layout } }) =>
                setMiddles((known) => ({ ...known, [key]: layout.x + layout.width / 2 }))
              }
              style={[styles.tab, active && styles.active]}
            >
              <Text maxFontSizeMultiplier={1.3} variant="label" color={active ? 'title' : 'muted'}>
                {label}
              </Text>
              {figure ? (
                <Text
                  maxFontSizeMultiplier={1.3}
                  variant="caption"
                  color={active ? 'accent' : 'muted'}
                >
                  {figure}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  grow: { flexGrow: 1 },
  bar: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  active: { borderBottomColor: colors.accent },
});
