import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { DaySummary } from '../../domain/forecast/daySummaries';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { MoonPhase } from '../weather/MoonPhase';

/** The day's temperature range, total rain and moon phase. */
export function DayWeatherRow({ day, lat }: { day: DaySummary; lat: number }): ReactElement {
  const { t } = useTranslation();
  const { formatRain, formatTemperature } = useWeatherFormats();
  const min = formatTemperature(day.minTempC);
  const max = formatTemperature(day.maxTempC);
  const amount = formatRain(day.totalPrecipMm);

  return (
    <View accessible style={styles.row}>
      <AppText variant="caption">
        {joinParts(
          min && max && t('forecast.temperatureRange', { min, max }),
          day.totalPrecipMm === 0
            ? t('forecast.dry')
            : amount && t('forecast.rainTotal', { amount }),
        )}
      </AppText>
      <MoonPhase moonPhase={day.moonPhase} lat={lat} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
});
