import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { MAX_ACTIVITY_SCORE } from '../../domain/forecast/activityScore';
import { getOutlook } from '../../domain/forecast/outlook';
import { containsTime } from '../../domain/forecast/scoredHours';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { ReadyForecast } from '../../hooks/weather/useForecast';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HourBarChart } from '../common/HourBarChart';
import { LARGE_SKY_ICON_SIZE, SkyIcon } from '../weather/SkyIcon';
import { WeatherCredit } from '../weather/WeatherCredit';
import { createActivityBars } from './activityColors';

const CHART_HEIGHT = 64;

interface OutlookCardProps {
  state: ReadyForecast;
  onPress: () => void;
}

export function OutlookCard({ state, onPress }: OutlookCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { formatChartSummary, formatOutlook, formatWeather } = useWeatherFormats();
  const { forecast, today, days, now } = state;
  const currentHour = today.hours.find((hour) => containsTime(hour, now));

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="heading">{formatOutlook(getOutlook(days, now))}</AppText>
          {currentHour && <AppText variant="caption">{formatWeather(currentHour)}</AppText>}
        </View>
        {currentHour && (
          <SkyIcon sky={currentHour.sky} size={LARGE_SKY_ICON_SIZE} color={colors.accent} />
        )}
      </View>
      <HourBarChart
        bars={createActivityBars(today.hours, now)}
        summary={formatChartSummary(today)}
        maxValue={MAX_ACTIVITY_SCORE}
        height={CHART_HEIGHT}
      />
      <View style={styles.footer}>
        <WeatherCredit sources={[forecast]} />
        <AppText variant="axis" color={colors.textMuted}>
          {t('forecast.updated', { age: formatAge(forecast.fetchedAt, now) })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
