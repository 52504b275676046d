import { createForecastFormats, type ForecastFormats } from '../../i18n/formats/forecastFormats';
import { createWeatherFormats, type WeatherFormats } from '../../i18n/formats/weatherFormats';
import { useFormatter } from '../common/useFormatter';

export function useWeatherFormats(): WeatherFormats & ForecastFormats {
  const formatter = useFormatter();
  return { ...createWeatherFormats(formatter), ...createForecastFormats(formatter) };
}
