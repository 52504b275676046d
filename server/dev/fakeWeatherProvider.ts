import { getLocalTime } from '../src/weather/localDay.js';
import type { Readings } from '../src/weather/schemas.js';
import { HOUR_MS, listHourTimes } from '../src/weather/time.js';
import type { WeatherProvider } from '../src/weather/weatherProvider.js';

/** 13:00 tomorrow, in hours since local midnight today. */
const STORM_PEAK_HOUR = 37;
/** Seven storm hours outlast the dawn and dusk bonuses together, so one always scores Low. */
const STORM_RADIUS_HOURS = 3;

const STORM_READINGS = { tempC: 8, windKph: 48, cloudPct: 100, precipMm: 6.5 };
/** Scores Fair with or without the dawn or dusk bonus. */
const STORM_EDGE_READINGS = { tempC: 9, windKph: 31, cloudPct: 95, precipMm: 2.8 };

/** In days from today. Only the dawn or dusk bonus applies, so they have no best window. */
const COLD_DAY_INDEXES = [2, 3];
const COLD_DAY_READINGS = { windKph: 4, cloudPct: 10, precipMm: 0 };
const COLD_DAY_COOLING_C = 10;

/**
 * Readings depend only on the hours since local midnight today, so every position and date has the
 * same week. Tomorrow has Low, Fair and Good hours.
 */
export const fakeWeatherProvider: WeatherProvider = {
  async fetchSeries(request) {
    const midnight = getLocalTime(request, Date.now()).startOf('day').toMillis();
    const hours = listHourTimes(request.startTime, request.endTime + HOUR_MS).map((time) => ({
      time,
      readings: generateReadings(Math.floor((time - midnight) / HOUR_MS)),
    }));
    return { hours, credit: 'Sample weather data' };
  },
};

function generateReadings(hour: number): Readings {
  const readings = generateCalmReadings(hour);
  const hoursFromStorm = Math.abs(hour - STORM_PEAK_HOUR);
  if (hoursFromStorm <= STORM_RADIUS_HOURS) {
    return { ...readings, ...STORM_READINGS };
  }
  if (hoursFromStorm === STORM_RADIUS_HOURS + 1) {
    return { ...readings, ...STORM_EDGE_READINGS };
  }
  if (COLD_DAY_INDEXES.includes(Math.floor(hour / 24))) {
    const tempC = readings.tempC - COLD_DAY_COOLING_C;
    return { ...readings, ...COLD_DAY_READINGS, tempC };
  }
  return readings;
}

function generateCalmReadings(hour: number): Record<keyof Readings, number> {
  const getCosine = (periodHours: number, peakHour: number): number =>
    Math.cos((2 * Math.PI * (hour - peakHour)) / periodHours);
  const cloudPct = Math.round(40 + 24 * getCosine(12, 6) + 16 * getCosine(90, 30));
  return {
    tempC: Math.round(12 + 5 * getCosine(24, 15) + 2 * getCosine(120, 80)),
    windKph: Math.round(8 + 4 * getCosine(12, 6) + 3 * getCosine(100, 30)),
    windDirDeg: Math.round(230 + 60 * getCosine(80, 50)),
    cloudPct,
    precipMm: cloudPct > 74 ? 0.4 : 0,
    pressureHpa: Math.round(1011 - 12 * getCosine(110, STORM_PEAK_HOUR)),
  };
}
