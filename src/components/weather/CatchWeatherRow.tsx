import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { CatchWeather } from '../../domain/weather/catchWeather';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { AppText } from '../common/AppText';
import { ReadingIcon } from './ReadingIcons';
import { SkyIcon } from './SkyIcon';

export function CatchWeatherRow({ weather }: { weather: CatchWeather }): ReactElement {
  const { t } = useTranslation();
  const { formatWeather } = useWeatherFormats();
  const isAvailable = weather.status === 'available';

  return (
    <View style={styles.row}>
      {isAvailable ? (
        <SkyIcon sky={weather.sky} size={sizes.iconSmall} color={colors.accent} />
      ) : (
        <ReadingIcon name="cloud-offline-outline" />
      )}
      <AppText variant="caption" style={styles.text}>
        {isAvailable ? formatWeather(weather.snapshot) : t(`weather.catch.${weather.status}.row`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
