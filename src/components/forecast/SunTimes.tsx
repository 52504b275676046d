import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySummary } from '../../domain/forecast/daySummaries';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { AppText } from '../common/AppText';

export function SunTimes({ day }: { day: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatSpotTime } = useWeatherFormats();
  const { sunrise, sunset, polarState } = day;
  const lines = polarState
    ? [t(`forecast.${polarState}`), t('forecast.noDawnOrDusk')]
    : [
        sunrise && t('forecast.sunrise', { time: formatSpotTime(sunrise) }),
        sunset && t('forecast.sunset', { time: formatSpotTime(sunset) }),
      ];

  return (
    <AppText variant="caption" align="right" isTabular>
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}
