import type { WeatherSnapshot } from '../records';

const READING_NAMES = [
  'tempC',
  'windKph',
  'windDirDeg',
  'cloudPct',
  'precipMm',
  'pressureHpa',
] as const;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const MIN_RAIN_MM = 0.1;
export const HEAVY_RAIN_ABOVE_MM = 5;
const MIN_PARTLY_CLOUDY_PCT = 25;
const MIN_CLOUDY_PCT = 75;
const PRESSURE_TREND_HOURS = 3;
const MIN_PRESSURE_CHANGE_HPA = 1;

/** Any reading can be null. `windDirDeg` is the direction that the wind blows from. */
export type WeatherReadings = Pick<WeatherSnapshot, (typeof READING_NAMES)[number]>;

export type HourlyWeather = WeatherReadings & { at: number };

export type PressureTrend = 'rising' | 'steady' | 'falling';

export type Sky =
  | 'clear'
  | 'clearNight'
  | 'partlyCloudy'
  | 'partlyCloudyNight'
  | 'cloudy'
  | 'rain'
  | 'heavyRain'
  | 'snow';

export function hasReadings(readings: WeatherReadings): boolean {
  return READING_NAMES.some((name) => readings[name] !== null);
}

/** Returns null when it is dry and `cloudPct` is unknown. */
export function classifySky(
  { tempC, cloudPct, precipMm }: Pick<WeatherReadings, 'tempC' | 'cloudPct' | 'precipMm'>,
  isDaylight: boolean,
): Sky | null {
  if (precipMm !== null && precipMm >= MIN_RAIN_MM) {
    if (tempC !== null && tempC <= 0) return 'snow';
    return precipMm > HEAVY_RAIN_ABOVE_MM ? 'heavyRain' : 'rain';
  }
  if (cloudPct === null) return null;
  if (cloudPct >= MIN_CLOUDY_PCT) return 'cloudy';
  if (cloudPct >= MIN_PARTLY_CLOUDY_PCT) return isDaylight ? 'partlyCloudy' : 'partlyCloudyNight';
  return isDaylight ? 'clear' : 'clearNight';
}

export function getCompassPoint(directionDeg: number): (typeof COMPASS_POINTS)[number] {
  const pointIndex = Math.round((directionDeg / 360) * COMPASS_POINTS.length);
  // A direction near 360° rounds to the index after the last.
  return COMPASS_POINTS[pointIndex] ?? 'n';
}

/** Compares the 3 hours up to `hourIndex`. The first hours of a series share its first 3. */
export function getPressureTrend(
  hours: readonly WeatherReadings[],
  hourIndex: number,
): PressureTrend | null {
  const endIndex = Math.max(hourIndex, PRESSURE_TREND_HOURS);
  const startHpa = hours[endIndex - PRESSURE_TREND_HOURS]?.pressureHpa ?? null;
  const endHpa = hours[endIndex]?.pressureHpa ?? null;
  if (startHpa === null || endHpa === null) return null;
  if (Math.abs(endHpa - startHpa) < MIN_PRESSURE_CHANGE_HPA) return 'steady';
  return endHpa > startHpa ? 'rising' : 'falling';
}
