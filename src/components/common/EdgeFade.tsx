import { type ReactElement, useId } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';

interface EdgeFadeProps {
  edge?: 'top' | 'bottom';
  height?: DimensionValue;
  /** The opacity at `edge`. */
  opacity?: number;
}

/** Fades a photo, a map or contours into the background at one edge of the parent, under text. */
export function EdgeFade({
  edge = 'bottom',
  height = '100%',
  opacity = 1,
}: EdgeFadeProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={colors.background}
              stopOpacity={edge === 'top' ? opacity : 0}
            />
            <Stop
              offset="1"
              stopColor={colors.background}
              stopOpacity={edge === 'bottom' ? opacity : 0}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
