import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { MAX_ACTIVITY_SCORE } from '../../domain/forecast/activityScore';
import type { DaySummary } from '../../domain/forecast/daySummaries';
import { containsTime, type ScoredHour } from '../../domain/forecast/scoredHours';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { HourBarChart } from '../common/HourBarChart';
import { createActivityBars, getActivityTextColor } from './activityColors';
import { DayWeatherRow } from './DayWeatherRow';
import { SunTimes } from './SunTimes';

const CHART_HEIGHT = 104;

interface ActivityCardProps {
  day: DaySummary;
  lat: number;
  now: number;
  selectedHour: ScoredHour;
  onHourSelect: (hour: ScoredHour) => void;
}

export function ActivityCard({
  day,
  lat,
  now,
  selectedHour,
  onHourSelect,
}: ActivityCardProps): ReactElement {
  const { formatActivity, formatChartSummary, formatFactors, formatSpotTime } = useWeatherFormats();
  const factorsText = formatFactors(selectedHour);

  return (
    <Card>
      <View style={styles.header}>
        <HourScore hour={selectedHour} isCurrent={containsTime(selectedHour, now)} />
        <SunTimes day={day} />
      </View>
      <HourBarChart
        bars={createActivityBars(day.hours, now)}
        summary={formatChartSummary(day)}
        maxValue={MAX_ACTIVITY_SCORE}
        height={CHART_HEIGHT}
        selection={{
          index: day.hours.indexOf(selectedHour),
          onChange: (hourIndex) => onHourSelect(day.hours[hourIndex] ?? selectedHour),
          description: joinParts(
            formatSpotTime(selectedHour),
            formatActivity(selectedHour.activity),
            factorsText,
          ),
        }}
      />
      <AppText variant="caption" color={colors.textPrimary}>
        {factorsText}
      </AppText>
      <Divider />
      <DayWeatherRow day={day} lat={lat} />
    </Card>
  );
}

function HourScore({ hour, isCurrent }: { hour: ScoredHour; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatSpotTime } = useWeatherFormats();
  const { activity } = hour;

  return (
    <View accessible style={styles.hourScore}>
      <AppText variant="label" isTabular>
        {isCurrent
          ? t('forecast.activityNow')
          : t('forecast.activityAt', { time: formatSpotTime(hour) })}
      </AppText>
      <View style={styles.score}>
        <AppText variant="title">{activity ? formatNumber(activity.score) : '–'}</AppText>
        <AppText variant="heading" color={getActivityTextColor(activity)}>
          {activity && t(`forecast.label.${activity.label}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  hourScore: { flexGrow: 1 },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
