import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/common/useFormat';
import { Icon } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TabLook<Name> {
  name: Name;
  label: string;
  icon: 'compass' | 'wine' | 'school' | 'people' | 'person';
  /** How many things are waiting there. */
  badge?: number;
}

interface Props<Name> {
  tabs: TabLook<Name>[];
  selectedIndex: number;
  onSelect: (name: Name) => void;
}

export function TabBar<Name extends string>({ tabs, selectedIndex, onSelect }: Props<Name>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, label, icon, badge }, index) => {
        const selected = index === selectedIndex;
        const ink = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={selected}
            label={badge ? t('common.tabs.waiting', { tab: label, count: badge }) : label}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={selected ? icon : `${icon}-outline`} size={24} color={colors[ink]} />
              {badge ? (
                <View style={styles.badge}>
                  <Text variant="caption" color="white" allowFontScaling={false}>
                    {format.number(Math.min(badge, 99))}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              variant="caption"
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  // A long label takes room from its neighbours before it is cut short.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 54,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -5,
    start: 15,
    width: 22,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
