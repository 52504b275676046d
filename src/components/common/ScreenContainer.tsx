import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/common/useIsKeyboardVisible';
import { AppRefreshControl } from './AppRefreshControl';

interface ScreenContainerProps {
  children: ReactNode;
  /** Pinned above the body. */
  header?: ReactNode;
  /** Pinned below the body, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Drawn behind the whole screen, status bar included. */
  background?: ReactNode;
  /** The safe-area edges to keep clear. A tab screen passes `['top']`: the tab bar has the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  /** False for a body that scrolls itself, such as a list or a map. */
  isScrollable?: boolean;
  /** False removes the body's margins and the gap between its children. */
  isPadded?: boolean;
  /** Enables pull to refresh on a scrollable body. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** The root of every screen. It must start at the top of the window for keyboard avoidance. */
export function ScreenContainer({
  children,
  header,
  footer,
  background,
  edges = ['top', 'bottom'],
  isScrollable = true,
  isPadded = true,
  onRefresh,
  isRefreshing = false,
}: ScreenContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') && !isKeyboardVisible ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const refreshControl = onRefresh && (
    <AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
  );

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, isPadded && styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, isPadded && styles.padded]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
