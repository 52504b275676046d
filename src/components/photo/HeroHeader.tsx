import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../../constants/theme';
import { EdgeFade } from '../common/EdgeFade';
import { ScreenHeader } from '../common/ScreenHeader';

const FADE_TIMING = { duration: 150 };

// The shade keeps the buttons and the status bar legible over a bright photo.
const SHADE_HEIGHT = 2 * sizes.row;
const SHADE_OPACITY = 0.85;

interface HeroHeaderProps {
  /** `title` and `subtitle` appear once the header `isCollapsed`. */
  title: string;
  subtitle: string;
  isCollapsed: boolean;
  /** False over a picture that is always dark. */
  hasShade?: boolean;
  actions: ReactNode;
}

/** Floats over a `PhotoHero`, and becomes an opaque bar when the page scrolls under it. */
export function HeroHeader({
  title,
  subtitle,
  isCollapsed,
  hasShade = true,
  actions,
}: HeroHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, FADE_TIMING),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {hasShade && !isCollapsed && (
        <EdgeFade edge="top" height={insets.top + SHADE_HEIGHT} opacity={SHADE_OPACITY} />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.bar, barStyle]} />
      <ScreenHeader
        title={isCollapsed ? title : undefined}
        subtitle={isCollapsed ? subtitle : undefined}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
});
