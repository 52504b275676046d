import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { clampValue } from '../../domain/limits';

interface ProgressBarProps {
  /** The filled fraction, clamped to between 0 and 1. */
  progress: number;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** Illustrates a figure that is written beside it, so screen readers skip it. */
export function ProgressBar({
  progress,
  color = colors.accent,
  style,
}: ProgressBarProps): ReactElement {
  const percentage = clampValue(progress, 0, 1) * 100;

  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.progressBar,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
