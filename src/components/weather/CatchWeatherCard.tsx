import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { Coordinates } from '../../domain/records';
import { getMoonPhase } from '../../domain/weather/astronomy';
import type {
  AvailableWeather,
  CatchWeather,
  MissingWeatherStatus,
} from '../../domain/weather/catchWeather';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MoonPhase } from './MoonPhase';
import { ReadingGrid } from './ReadingGrid';
import { LARGE_SKY_ICON_SIZE, SkyIcon } from './SkyIcon';
import { WeatherCredit } from './WeatherCredit';

interface CatchWeatherCardProps {
  weather: CatchWeather;
  caughtAt: number;
  spot: Coordinates | null;
}

export function CatchWeatherCard({ weather, caughtAt, spot }: CatchWeatherCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {t('weather.catch.heading')}
        </AppText>
        {spot && <MoonPhase moonPhase={getMoonPhase(caughtAt)} lat={spot.lat} />}
      </View>
      {weather.status === 'available' ? (
        <Conditions weather={weather} />
      ) : (
        <MissingConditions status={weather.status} />
      )}
    </Card>
  );
}

function Conditions({ weather: { snapshot, sky } }: { weather: AvailableWeather }): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature } = useWeatherFormats();

  return (
    <>
      <View accessible style={styles.summary}>
        <SkyIcon sky={sky} size={LARGE_SKY_ICON_SIZE} color={colors.accent} />
        <AppText variant="title">{formatTemperature(snapshot.tempC)}</AppText>
        <AppText color={colors.textSecondary} style={styles.text}>
          {sky && t(`weather.sky.${sky}`)}
        </AppText>
      </View>
      <ReadingGrid readings={snapshot} />
      <WeatherCredit sources={[snapshot]} />
    </>
  );
}

function MissingConditions({ status }: { status: MissingWeatherStatus }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.summary}>
      <Icon name="cloud-offline-outline" size={sizes.iconLarge} color={colors.textSecondary} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`weather.catch.${status}.title`)}</AppText>
        <AppText variant="caption">{t(`weather.catch.${status}.message`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
