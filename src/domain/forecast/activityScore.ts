import { sum } from 'd3-array';
import { clampValue } from '../limits';
import { MINUTE_MS } from '../time';
import { HEAVY_RAIN_ABOVE_MM, MIN_RAIN_MM, type HourlyWeather } from '../weather/weather';

export const MAX_ACTIVITY_SCORE = 100;
const BASE_SCORE = 50;
const MIN_FAIR_SCORE = 40;
const MIN_GOOD_SCORE = 70;
const DAWN_OR_DUSK_RADIUS_MS = 90 * MINUTE_MS;

export const ACTIVITY_FACTORS = [
  { type: 'breeze', points: 15 },
  { type: 'mildTemperature', points: 10 },
  { type: 'cloud', points: 10 },
  { type: 'dawnOrDusk', points: 10 },
  { type: 'lightRain', points: 5 },
  { type: 'strongWind', points: -10 },
  { type: 'heavyRain', points: -10 },
] as const;

export type ActivityFactor = (typeof ACTIVITY_FACTORS)[number];
export type ActivityLabel = 'Low' | 'Fair' | 'Good';

export interface Activity {
  score: number;
  label: ActivityLabel;
  /** The factors that apply. A null reading contributes none. */
  factors: ActivityFactor[];
}

/** `sunEventTimes` holds the sunrises and sunsets of the hour's day and of its neighbours. */
export function calculateActivityScore(
  hourlyWeather: HourlyWeather,
  sunEventTimes: readonly number[],
): Activity {
  const { at, tempC, windKph, cloudPct, precipMm } = hourlyWeather;
  const conditions: Record<ActivityFactor['type'], boolean> = {
    breeze: isBetween(windKph, 8, 25),
    strongWind: isAbove(windKph, 40),
    mildTemperature: isBetween(tempC, 10, 24),
    cloud: isBetween(cloudPct, 40, 90),
    lightRain: isBetween(precipMm, MIN_RAIN_MM, 2),
    heavyRain: isAbove(precipMm, HEAVY_RAIN_ABOVE_MM),
    dawnOrDusk: isDawnOrDusk(at, sunEventTimes),
  };
  const factors = ACTIVITY_FACTORS.filter(({ type }) => conditions[type]);
  const total = BASE_SCORE + sum(factors, ({ points }) => points);
  const score = clampValue(total, 0, MAX_ACTIVITY_SCORE);
  return { score, label: getActivityLabel(score), factors };
}

export function getActivityLabel(score: number): ActivityLabel {
  if (score >= MIN_GOOD_SCORE) return 'Good';
  return score >= MIN_FAIR_SCORE ? 'Fair' : 'Low';
}

export function isDawnOrDusk(at: number, sunEventTimes: readonly number[]): boolean {
  return sunEventTimes.some((eventTime) => Math.abs(at - eventTime) <= DAWN_OR_DUSK_RADIUS_MS);
}

/** Includes both `min` and `max`. */
function isBetween(reading: number | null, min: number, max: number): boolean {
  return reading !== null && reading >= min && reading <= max;
}

function isAbove(reading: number | null, limit: number): boolean {
  return reading !== null && reading > limit;
}
