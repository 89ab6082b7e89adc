import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** A tab's first screen: title on the left, and no way back. */
  root?: boolean;
  /** Takes the title's place, as a search field or progress bar does. */
  middle?: ReactNode;
  action?: ReactNode;
  /** Shows a cross in place of the back arrow. */
  closes?: boolean;
  onBack?: () => void;
}

export function Header({ title, root, middle, action, closes, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, root && styles.rootBar]}>
      {!root && (
        <IconButton
          icon={closes ? 'close' : 'arrow-back'}
          label={t(closes ? 'common.close' : 'common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={[styles.middle, !!middle && !action && styles.lastInBar]}>
        {middle ??
          (title ? (
            <Text
              role="heading"
              variant={root ? 'title' : 'heading'}
              centered={!root}
              numberOfLines={2}
              maxFontSizeMultiplier={root ? 1.4 : 1.15}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      {(action || !middle) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    gap: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  rootBar: { paddingStart: space.xl },
  middle: { flex: 1 },
  lastInBar: { marginEnd: space.sm },
  action: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
