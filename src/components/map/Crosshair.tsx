import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** Marks the centre of the map. */
export function Crosshair(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.crosshair]}>
      <Svg width={64} height={64} viewBox="-32 -32 64 64">
        <Circle r={20} fill="none" stroke={colors.accent} strokeWidth={2} />
        <Path
          d="M-30 0h18M30 0h-18M0-30v18M0 30v-18"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle r={2.5} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
