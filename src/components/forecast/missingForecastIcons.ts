import type { MissingForecastStatus } from '../../hooks/weather/useForecast';
import type { IconName } from '../common/Icon';

export const MISSING_FORECAST_ICONS: Record<MissingForecastStatus, IconName> = {
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
  expired: 'time-outline',
};
