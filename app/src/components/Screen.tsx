import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors';
import { spacing, TAB_BUTTON_OVERHANG } from '../constants/layout';
import { Toast } from './Toast';

interface ScreenProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Pinned above the keyboard, the home indicator and the tab bar. */
  footer?: ReactNode;
  /** Set to false when `children` holds its own virtualised list; it then gets no padding. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? TAB_BUTTON_OVERHANG : insets.bottom;
  const footerPadding = { paddingBottom: spacing.md + bottomInset };
  const contentPadding = footer ? { paddingBottom: spacing.md } : footerPadding;
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both systems use padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.page}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentPadding]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <Toast bottomOffset={contentPadding.paddingBottom} />
      </View>
      {footer && <View style={[styles.footer, footerPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
