import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../../constants/theme';

interface LoadingPlaceholderProps {
  /** The height of each block. Match the cards that will replace them. */
  heights?: readonly number[];
}

const DEFAULT_HEIGHTS = [88, 176, 88];
const PULSE_OPACITY = 0.45;
const PULSE_DURATION_MS = 800;

export function LoadingPlaceholder({
  heights = DEFAULT_HEIGHTS,
}: LoadingPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulseStyle]}
    >
      {heights.map((height, blockIndex) => (
        <View key={blockIndex} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
