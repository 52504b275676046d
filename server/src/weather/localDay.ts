import lookUpTimeZone from '@photostructure/tz-lookup';
import { DateTime } from 'luxon';
import { getMoonIllumination, getTimes } from 'suncalc';

import type { ForecastDay } from './schemas.js';
import type { Position } from './weatherProvider.js';

export function getLocalTime({ lat, lon }: Position, time: number): DateTime<true> {
  const zone = lookUpTimeZone(lat, lon);
  const localTime = DateTime.fromMillis(time, { zone });
  if (!localTime.isValid) {
    throw new Error(`time ${time} is invalid in zone ${zone}: ${localTime.invalidReason}`);
  }
  return localTime;
}

/** Returns the sun times and the moon phase of the local day that contains `localTime`. */
export function describeLocalDay({ lat, lon }: Position, localTime: DateTime<true>): ForecastDay {
  const noon = localTime.startOf('day').set({ hour: 12 });
  const observerHeightM = 0;
  const { sunrise, sunset } = getTimes(noon.toJSDate(), lat, lon, observerHeightM, noon.offset);
  return {
    date: noon.toISODate(),
    sunrise: sunrise?.toISOString() ?? null,
    sunset: sunset?.toISOString() ?? null,
    moonPhase: getMoonIllumination(noon.toJSDate()).phase,
  };
}
