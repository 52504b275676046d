import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressureTrend, WeatherReadings } from '../../domain/weather/weather';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import type { IconName } from '../common/Icon';
import { ReadingIcon, WindArrow } from './ReadingIcons';

const TREND_ICONS: Record<PressureTrend, IconName> = {
  rising: 'trending-up',
  steady: 'remove',
  falling: 'trending-down',
};

export interface ReadingItem {
  icon: ReactElement;
  label: string;
  value: string | null;
}

export function useReadingItems(
  readings: WeatherReadings,
  pressureTrend: PressureTrend | null = null,
): Record<'wind' | 'pressure' | 'cloud' | 'rain', ReadingItem> {
  const { t } = useTranslation();
  const { formatWind, formatPressure, formatCloud, formatRain } = useWeatherFormats();
  const pressureIconName = pressureTrend ? TREND_ICONS[pressureTrend] : 'speedometer-outline';

  return {
    wind: {
      icon: <WindArrow windDirDeg={readings.windDirDeg} />,
      label: t('weather.reading.wind'),
      value: formatWind(readings),
    },
    pressure: {
      icon: <ReadingIcon name={pressureIconName} />,
      label: t('weather.reading.pressure'),
      value: formatPressure({ pressureHpa: readings.pressureHpa }),
    },
    cloud: {
      icon: <ReadingIcon name="cloud-outline" />,
      label: t('weather.reading.cloud'),
      value: formatCloud(readings.cloudPct),
    },
    rain: {
      icon: <ReadingIcon name="water-outline" />,
      label: t('weather.reading.rain'),
      value: formatRain(readings.precipMm),
    },
  };
}
