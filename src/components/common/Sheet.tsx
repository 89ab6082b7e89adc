import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { nameDialogAround } from '../../platform/dialogName';
import { colors, radius, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** As a screen's: `fixed` is tall and holds its own list. */
  layout?: 'padded' | 'flush' | 'fixed';
  footer?: ReactNode;
}

/** iOS can drop a sheet that is presented in the same frame in which another is dismissed. */
const IOS_PAUSE_MS = 50;

/** Gone the moment `visible` is false, so the next sheet can open: iOS presents one at a time. */
export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
  layout = 'padded',
  footer,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const sheet = useRef<ActionSheetRef>(null);
  const tallest = useWindowDimensions().height * 0.85;

  useEffect(() => {
    // The library makes room only for a keyboard that opens after it does.
    Keyboard.dismiss();
    const show = () => sheet.current?.show();
    if (Platform.OS !== 'ios') return show();
    const timer = setTimeout(show, IOS_PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      containerStyle={styles.sheet}
      overlayColor={colors.black}
      defaultOverlayOpacity={0.6}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
    >
      <View
        testID="sheet"
        ref={(frame) => nameDialogAround(frame, title)}
        style={[styles.frame, layout === 'fixed' ? { height: tallest } : { maxHeight: tallest }]}
      >
        <View style={styles.head}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => sheet.current?.hide()}
          />
        </View>
        {layout === 'fixed' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, layout === 'padded' && styles.padded]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View testID="footer" style={styles.footer}>
            {footer}
          </View>
        ) : null}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  frame: { flexShrink: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.xl },
  fill: { flex: 1 },
  content: { paddingBottom: space.xl },
  padded: { paddingHorizontal: space.xl, gap: space.lg },
  footer: { paddingHorizontal: space.xl, paddingVertical: space.md, gap: space.sm },
});
