import {
  getCompassPoint,
  type PressureTrend,
  type WeatherReadings,
} from '../../domain/weather/weather';
import type { Formatter } from '../formatter';
import { joinParts } from './joinParts';

type PressureReading = { pressureHpa: number | null; pressureTrend?: PressureTrend | null };

/** A function that formats one reading returns null if that reading is null. */
export interface WeatherFormats {
  /** "14°" */
  formatTemperature: (tempC: number | null) => string | null;
  /** "SW 12 km/h" */
  formatWind: (readings: WeatherReadings) => string | null;
  /** "60%" */
  formatCloud: (cloudPct: number | null) => string | null;
  /** "0.4 mm" */
  formatRain: (precipMm: number | null) => string | null;
  /** "1009 hPa", or with a trend "1009 hPa, falling" */
  formatPressure: (reading: PressureReading) => string | null;
  /** "14° · SW 12 km/h · 1009 hPa" */
  formatWeather: (readings: WeatherReadings & PressureReading) => string;
}

export function createWeatherFormats(formatter: Formatter): WeatherFormats {
  const { t, formatNumber, formatPercent } = formatter;

  function formatTemperature(tempC: number | null): string | null {
    if (tempC === null) return null;
    // Adding 0 turns the -0 that -0.4 rounds to into 0.
    return t('weather.temperature', { value: formatNumber(Math.round(tempC) + 0) });
  }

  function formatWind({ windKph, windDirDeg }: WeatherReadings): string | null {
    if (windKph === null) return null;
    const value = formatNumber(windKph);
    if (windDirDeg === null) return t('weather.windSpeed', { value });
    const direction = t(`weather.compass.${getCompassPoint(windDirDeg)}`);
    return t('weather.windWithDirection', { direction, value });
  }

  function formatPressure({ pressureHpa, pressureTrend }: PressureReading): string | null {
    if (pressureHpa === null) return null;
    // Pressure is written without a grouping separator in every language.
    const value = Math.round(pressureHpa);
    return pressureTrend
      ? t(`weather.pressureWithTrend.${pressureTrend}`, { value })
      : t('weather.pressure', { value });
  }

  return {
    formatTemperature,
    formatWind,
    formatPressure,
    formatCloud: (cloudPct) => (cloudPct === null ? null : formatPercent(cloudPct / 100)),
    formatRain: (precipMm) =>
      precipMm === null ? null : t('weather.rain', { value: formatNumber(precipMm, 1) }),
    formatWeather: (readings) =>
      joinParts(formatTemperature(readings.tempC), formatWind(readings), formatPressure(readings)),
  };
}
