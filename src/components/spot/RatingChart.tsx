import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text } from 'react-native-svg';
import { colors, typography } from '../../constants/theme';
import { RATING_RANGE } from '../../domain/limits';
import type { RatedSession } from '../../domain/spots/ratingHistory';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';

const CHART_HEIGHT = 88;
const AXIS_WIDTH = 18;
const PLOT_INSET = 8;
const POINT_RADIUS = 3.5;
const AXIS_RATINGS = [1, 3, 5];

/** Points are spaced evenly, so that a winter without sessions does not crowd the others. */
export function RatingChart({ points }: { points: RatedSession[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);

  const getX = scaleLinear([0, points.length - 1], [AXIS_WIDTH + PLOT_INSET, width - PLOT_INSET]);
  const getY = scaleLinear(
    [RATING_RANGE.min, RATING_RANGE.max],
    [CHART_HEIGHT - PLOT_INSET, PLOT_INSET],
  );
  const vertices = points.map(({ rating, startedAt, utcOffsetMinutes }, index) => ({
    x: getX(index),
    y: getY(rating),
    date: formatDate(startedAt, 'dayWithYear', utcOffsetMinutes),
    rating: formatNumber(rating, 1),
  }));
  const summary = vertices
    .map(({ date, rating }) => t('spots.ratingHistory.pointLabel', { date, rating }))
    .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {AXIS_RATINGS.map((rating) => (
          <Fragment key={rating}>
            <Text
              y={getY(rating)}
              alignmentBaseline="central"
              fill={colors.textSecondary}
              fontFamily={typography.axis.fontFamily}
              fontSize={typography.axis.fontSize}
            >
              {formatNumber(rating)}
            </Text>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(rating)}
              y2={getY(rating)}
              stroke={colors.border}
            />
          </Fragment>
        ))}
        <Polyline
          points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {vertices.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={POINT_RADIUS} fill={colors.accent} />
        ))}
      </Svg>
      <View style={styles.dates}>
        <AppText variant="axis">{vertices.at(0)?.date}</AppText>
        <AppText variant="axis">{vertices.at(-1)?.date}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
