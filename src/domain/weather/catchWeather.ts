import type { Coordinates, WeatherSnapshot } from '../records';
import { isSunUp } from './astronomy';
import { classifySky, hasReadings, type Sky } from './weather';

export type MissingWeatherStatus = 'pending' | 'unavailable';

export interface AvailableWeather {
  status: 'available';
  snapshot: WeatherSnapshot;
  sky: Sky | null;
}

export type CatchWeather = AvailableWeather | { status: MissingWeatherStatus };

/** `spot` is null until sync has delivered it. */
export function describeCatchWeather(
  snapshot: WeatherSnapshot | null,
  spot: Coordinates | null,
): CatchWeather {
  if (snapshot === null) return { status: 'pending' };
  if (!hasReadings(snapshot)) return { status: 'unavailable' };
  const isDaylight = spot === null || isSunUp(snapshot.at, spot);
  return { status: 'available', snapshot, sky: classifySky(snapshot, isDaylight) };
}
