import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, space } from '@/constants/theme';

type Props = {
  children?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that holds its own virtualised list. */
  scroll?: boolean;
};

/** A page with gutters, clear of the status bar, the home bar and the keyboard. */
export function Screen({ children, footer, scroll = true }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingTop: headerHeight ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.page, clearance]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.page}
      >
        {scroll ? (
          <ScrollView
            // A keyboard can then scroll a page that has no controls.
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  content: { flexGrow: 1, gap: space.section, padding: space.gutter, paddingTop: space.gap },
  footer: {
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingVertical: space.card,
    borderTopWidth: 1,
    borderTopColor: color.border,
  },
});
