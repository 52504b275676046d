import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';

export const HOUR_AXIS_LABELS = ['00', '06', '12', '18', '24'];
const MIN_BAR_HEIGHT = 4;
const DEFAULT_HEIGHT = 88;

interface BarSelection {
  index: number;
  onChange: (index: number) => void;
  /** Describes the selected bar to screen readers. */
  description: string;
}

interface HourBarChartProps {
  /** One bar for each hour, from midnight. */
  bars: readonly { value: number; color: string }[];
  /** The chart's conclusion, for screen readers. */
  summary: string;
  /** The value of a full-height bar. Defaults to the largest value. */
  maxValue?: number;
  height?: number;
  /** Lets a touch, a drag or a screen reader's adjust gesture select a bar. */
  selection?: BarSelection;
}

/** A bar is too narrow to be a touch target, so the whole chart acts as one slider. */
function getSliderProps(selection: BarSelection, barCount: number, chartWidth: number): ViewProps {
  function selectBar(index: number): void {
    if (index >= 0 && index < barCount && index !== selection.index) selection.onChange(index);
  }

  function selectBarAt(locationX: number): void {
    selectBar(Math.floor((locationX / chartWidth) * barCount));
  }

  return {
    role: 'slider',
    'aria-valuemin': 0,
    'aria-valuemax': barCount - 1,
    'aria-valuenow': selection.index,
    'aria-valuetext': selection.description,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      selectBar(selection.index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => selectBarAt(nativeEvent.locationX),
    onResponderMove: ({ nativeEvent }) => selectBarAt(nativeEvent.locationX),
  };
}

export function HourBarChart({
  bars,
  summary,
  maxValue = Math.max(...bars.map((bar) => bar.value)),
  height = DEFAULT_HEIGHT,
  selection,
}: HourBarChartProps): ReactElement {
  const [chartWidth, setChartWidth] = useState(0);
  const heightPerUnit = maxValue > 0 ? height / maxValue : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      style={styles.chart}
      {...(selection && getSliderProps(selection, bars.length, chartWidth))}
    >
      <View style={[styles.bars, { height }]}>
        {bars.map(({ value, color }, barIndex) => {
          const isSelected = barIndex === selection?.index;
          const barStyle = {
            height: Math.max(MIN_BAR_HEIGHT, value * heightPerUnit),
            backgroundColor: isSelected ? colors.textPrimary : color,
          };
          return (
            <View key={barIndex} style={styles.column}>
              <View style={[styles.bar, barStyle]} />
              {isSelected && <View style={styles.selectionDot} />}
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {HOUR_AXIS_LABELS.map((label) => (
          <AppText key={label} variant="axis" isTabular>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, a touch's locationX is relative to the chart and never to a bar.
  chart: { gap: spacing.sm, pointerEvents: 'box-only' },
  bars: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '72%', borderRadius: radii.pill },
  selectionDot: {
    position: 'absolute',
    bottom: -spacing.sm,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
