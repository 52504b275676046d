import { curveBasisClosed, lineRadial } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

const MAX_RING_COUNT = 16;
const POINTS_PER_RING = 48;
const INNER_RADIUS = 38;
const RING_SPACING = 20;
const INNER_RING_OPACITY = 0.65;

/** Sums sine waves whose phase drifts with `ringIndex`, so rings differ but never cross. */
function getRingRadius(ringIndex: number, angle: number): number {
  const elongation = -0.12 * Math.cos(2 * angle);
  const distortion =
    0.085 * Math.sin(3 * angle + 1.2 + 0.24 * ringIndex) +
    0.04 * Math.sin(5 * angle + 2 - 0.3 * ringIndex);
  return (INNER_RADIUS + RING_SPACING * ringIndex) * (1 + elongation + distortion);
}

function createRingPath(ringIndex: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex): [number, number] => {
    const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
    return [angle, getRingRadius(ringIndex, angle)];
  });
  return lineRadial().curve(curveBasisClosed)(points) ?? '';
}

const RING_PATHS = Array.from({ length: MAX_RING_COUNT }, (_, index) => createRingPath(index));

interface DepthContoursProps {
  /** The centre of the rings, as fractions of the parent's width and height. */
  centerX?: number;
  centerY?: number;
  /** At most 16. The rings fade out towards the last. */
  ringCount?: number;
  scale?: number;
  opacity?: number;
}

/** A decorative background. It fills its parent, behind the siblings that follow it. */
export function DepthContours({
  centerX = 0.85,
  centerY = 0.2,
  ringCount = MAX_RING_COUNT,
  scale = 1,
  opacity = 1,
}: DepthContoursProps): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {frame && (
        <Svg width={frame.width} height={frame.height}>
          <G
            transform={`translate(${centerX * frame.width} ${centerY * frame.height}) scale(${scale})`}
            fill="none"
            stroke={colors.chartBar}
            strokeWidth={1 / scale}
          >
            {RING_PATHS.slice(0, ringCount).map((path, ringIndex) => (
              <Path
                key={ringIndex}
                d={path}
                strokeOpacity={opacity * INNER_RING_OPACITY * (1 - ringIndex / ringCount)}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
