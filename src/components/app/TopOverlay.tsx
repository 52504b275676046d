import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';

/** Floats below the status bar, above the current screen, without moving its content. */
export function TopOverlay({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      role="alert"
      aria-live="assertive"
      entering={FadeInUp}
      style={[styles.overlay, { top: insets.top + spacing.xs }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
});
