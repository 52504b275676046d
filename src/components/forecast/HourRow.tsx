import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { colors, sizes, spacing, typography } from '../../constants/theme';
import type { ScoredHour } from '../../domain/forecast/scoredHours';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SkyIcon } from '../weather/SkyIcon';
import { useReadingItems, type ReadingItem } from '../weather/useReadingItems';

const BADGE_TONES = { Low: 'error', Fair: 'neutral', Good: 'good' } as const;

/** At the default text size, the four columns fit a 360 pt screen. Larger text wraps them. */
const COLUMN_WIDTHS = { time: 50, wind: 98, cloud: 71, activity: 72 };

interface HourRowProps {
  hour: ScoredHour;
  isCurrent: boolean;
}

/** Memoized, because a drag across the activity chart renders its parent for each bar. */
export const HourRow = memo(function HourRow({ hour, isCurrent }: HourRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatActivity, formatSpotTime, formatTemperature, formatWeather } = useWeatherFormats();
  const { wind, pressure, cloud, rain } = useReadingItems(hour, hour.pressureTrend);
  const { fontScale } = useWindowDimensions();
  const getColumnStyle = (column: keyof typeof COLUMN_WIDTHS): ViewStyle => ({
    flexGrow: 1,
    flexBasis: COLUMN_WIDTHS[column] * Math.max(fontScale, 1),
  });
  const description = joinParts(
    formatSpotTime(hour),
    formatActivity(hour.activity),
    formatWeather(hour),
    ...[cloud, rain].map(
      ({ label, value }) => value && t('weather.labelledReading', { label, value }),
    ),
  );

  return (
    <View accessible role="listitem" aria-label={description} style={styles.row}>
      <View style={getColumnStyle('time')}>
        <AppText variant="control" color={isCurrent ? colors.accent : colors.textPrimary} isTabular>
          {formatSpotTime(hour)}
        </AppText>
        <View style={styles.reading}>
          <SkyIcon sky={hour.sky} size={sizes.iconSmall} color={colors.textPrimary} />
          <AppText variant="control">{formatTemperature(hour.tempC)}</AppText>
        </View>
      </View>
      <View style={getColumnStyle('wind')}>
        <Reading {...wind} />
        <Reading {...pressure} />
      </View>
      <View style={getColumnStyle('cloud')}>
        <Reading {...cloud} />
        <Reading {...rain} />
      </View>
      <Badge
        label={formatActivity(hour.activity)}
        tone={hour.activity ? BADGE_TONES[hour.activity.label] : 'neutral'}
        style={[styles.badge, getColumnStyle('activity')]}
      />
    </View>
  );
});

function Reading({ icon, value }: ReadingItem): ReactElement | null {
  if (value === null) return null;

  return (
    <View style={styles.reading}>
      {icon}
      <AppText variant="caption">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  badge: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: typography.control.lineHeight,
  },
});
