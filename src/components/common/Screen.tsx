import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children: ReactNode;
  /** `padded` scrolls with gutters and gaps, `flush` scrolls without, `fixed` holds its own list or map. */
  layout?: 'padded' | 'flush' | 'fixed';
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ children, layout = 'padded', footer, scrollRef, ...header }: Props) {
  const insets = useSafeAreaInsets();
  return (
    // Under a tab's first screen, the tab bar keeps clear of the home bar.
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: header.root ? 0 : insets.bottom },
      ]}
    >
      <Header {...header} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {layout === 'fixed' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, layout === 'padded' && styles.padded]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <ScrollView
            testID="footer"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.footerFrame}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.section },
  padded: { paddingHorizontal: space.xl, paddingTop: space.xl, gap: space.lg },
  // With the keyboard up and large text, a tall footer would leave the field no room.
  footerFrame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footer: { paddingHorizontal: space.xl, paddingVertical: space.md, gap: space.sm },
});
