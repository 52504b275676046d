import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, sizes, spacing } from '../../constants/theme';
import type { Distance, MarkerPlan, SetupPlan } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { DistanceBar } from './DistanceBar';
import { calculateChartLayout, LABEL_HEIGHT, PLOT_HEIGHT } from './distanceChartLayout';

/** More rods leave no width for a marker's name, so it is labelled with its number in the list. */
const MAX_ROD_COUNT_WITH_MARKER_NAMES = 3;

/** Keeps the top line's stroke inside the drawing. */
const LINE_OFFSET = sizes.border / 2;

/** Draws each rod as a bar from the bank, against a dashed line for each marker. */
export function DistanceChart({ plan }: { plan: SetupPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatDepth, formatDistance, formatNumber, unitDistance } = useFormatter();
  const { ticks, rodBars, markerLines } = calculateChartLayout(plan, unitDistance);
  const hasMarkerNames = rodBars.length <= MAX_ROD_COUNT_WITH_MARKER_NAMES;

  const describePosition = (name: string, distance: Distance): string =>
    t('setup.chart.position', { name, distance: formatDistance(distance) });
  const formatMarkerName = ({ label, depthM }: MarkerPlan): string =>
    joinParts(label, depthM !== null && formatDepth(depthM));
  const summary = [
    ...plan.rods.map((rod) => describePosition(rod.name, rod)),
    ...plan.markers.map((marker) => describePosition(marker.label, marker)),
  ].join(' ');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.lines}>
        <Svg width="100%" height={PLOT_HEIGHT + sizes.border}>
          {ticks.map(({ value, y }) => (
            <Line
              key={value}
              x2="100%"
              y1={y + LINE_OFFSET}
              y2={y + LINE_OFFSET}
              stroke={colors.border}
            />
          ))}
          {markerLines.map(({ marker, y }) => (
            <Line
              key={marker.id}
              x2="100%"
              y1={y + LINE_OFFSET}
              y2={y + LINE_OFFSET}
              stroke={colors.accent}
              strokeDasharray="3 4"
            />
          ))}
        </Svg>
      </View>
      <View style={styles.axis}>
        {ticks.map(({ value, y }) => (
          <ChartLabel key={value} text={formatNumber(value)} top={y - LABEL_HEIGHT / 2} />
        ))}
      </View>
      {rodBars.map(({ rod, y }) => (
        <DistanceBar key={rod.colour} rod={rod} y={y} />
      ))}
      {markerLines.length > 0 && (
        <View style={hasMarkerNames ? styles.markerNames : styles.markerNumbers}>
          {markerLines.map(
            ({ marker, labelTop }, markerIndex) =>
              labelTop !== null && (
                <ChartLabel
                  key={marker.id}
                  text={hasMarkerNames ? formatMarkerName(marker) : formatNumber(markerIndex + 1)}
                  top={labelTop}
                  color={colors.accent}
                />
              ),
          )}
        </View>
      )}
    </View>
  );
}

/** Keeps its size under large text. The lists below the chart repeat every value. */
function ChartLabel({
  text,
  top,
  color,
}: {
  text: string;
  top: number;
  color?: string;
}): ReactElement {
  return (
    <AppText
      variant="axis"
      color={color}
      align="right"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.label, { top }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.sm },
  lines: { position: 'absolute', top: 0, left: spacing.xl + spacing.sm, right: 0 },
  axis: { width: spacing.xl, marginRight: spacing.sm },
  markerNames: { width: '32%' },
  markerNumbers: { width: spacing.lg },
  label: { position: 'absolute', left: 0, right: 0 },
});
