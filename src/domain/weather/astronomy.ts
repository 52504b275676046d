import { getMoonIllumination, getPosition } from 'suncalc';
import type { Coordinates } from '../records';

const MOON_PHASE_NAMES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

/** The apparent altitude of the sun's centre when its upper edge is on the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.3;

export function isSunUp(at: number, { lat, lon }: Coordinates): boolean {
  return getPosition(new Date(at), lat, lon).altitude > SUNRISE_ALTITUDE_DEG;
}

/** Whether the sun is in the eastern half of the sky, in either hemisphere. */
export function isBeforeSolarNoon(at: number, { lat, lon }: Coordinates): boolean {
  return getPosition(new Date(at), lat, lon).azimuth < 180;
}

/** Returns 0 for new, 0.25 for first quarter, 0.5 for full and 0.75 for last quarter. */
export function getMoonPhase(at: number): number {
  return getMoonIllumination(new Date(at)).phase;
}

export function getMoonPhaseName(moonPhase: number): (typeof MOON_PHASE_NAMES)[number] {
  // A phase near 1 rounds to the index after the last.
  return MOON_PHASE_NAMES[Math.round(moonPhase * MOON_PHASE_NAMES.length)] ?? 'new';
}
