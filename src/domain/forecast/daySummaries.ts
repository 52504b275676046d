import { group, max, mean, min, sum } from 'd3-array';
import { getLocalDay } from '../dateRange';
import { classifySky, type Sky } from '../weather/weather';
import { findBestWindows, type BestWindow } from './bestWindows';
import type { Forecast, ForecastDay, SpotTime } from './forecast';
import { containsTime, findBestHour, scoreHours, type ScoredHour } from './scoredHours';

/** A day with less rain in total takes its sky from the cloud cover. */
const MIN_RAINY_DAY_MM = 1;

/** A reading is null if no hour of the day has it. */
interface DayWeather {
  sky: Sky | null;
  minTempC: number | null;
  maxTempC: number | null;
  totalPrecipMm: number | null;
}

export interface DaySummary extends DayWeather, Pick<ForecastDay, 'date' | 'moonPhase'> {
  /** 24 hours, or 23 or 25 on a day when the clocks change. */
  hours: ScoredHour[];
  bestHour: ScoredHour;
  bestWindows: BestWindow[];
  sunrise: SpotTime | null;
  sunset: SpotTime | null;
  /** Null on a day with a sunrise or a sunset. */
  polarState: 'polarDay' | 'polarNight' | null;
}

/** Groups the forecast by the spot's local date. */
export function summarizeDays(forecast: Forecast): DaySummary[] {
  const hoursByDate = group(scoreHours(forecast), (hour) =>
    getLocalDay(hour.at, hour.utcOffsetMinutes),
  );
  return forecast.days.flatMap((day) => summarizeDay(day, hoursByDate.get(day.date) ?? []) ?? []);
}

/** Leaves out the days of a stored forecast that have ended. */
export function listRemainingDays(days: readonly DaySummary[], now: number): DaySummary[] {
  return days.filter(({ hours }) => hours.some((hour) => hour.end.at > now));
}

function summarizeDay(day: ForecastDay, hours: ScoredHour[]): DaySummary | null {
  const bestHour = findBestHour(hours);
  if (bestHour === undefined) return null;

  const createSpotTime = (at: number): SpotTime => {
    // Near the polar circles, the sun can set after the day's last hour.
    const { utcOffsetMinutes } = hours.find((hour) => containsTime(hour, at)) ?? bestHour;
    return { at, utcOffsetMinutes };
  };
  return {
    ...day,
    ...summarizeWeather(hours),
    hours,
    bestHour,
    bestWindows: findBestWindows(hours),
    sunrise: day.sunrise === null ? null : createSpotTime(day.sunrise),
    sunset: day.sunset === null ? null : createSpotTime(day.sunset),
    polarState: getPolarState(day, hours),
  };
}

function getPolarState(day: ForecastDay, hours: readonly ScoredHour[]): DaySummary['polarState'] {
  if (day.sunrise !== null || day.sunset !== null) return null;
  const daylightHours = hours.filter(({ dayPart }) => dayPart === 'day');
  return daylightHours.length > hours.length / 2 ? 'polarDay' : 'polarNight';
}

function summarizeWeather(hours: readonly ScoredHour[]): DayWeather {
  const minTempC = min(hours, ({ tempC }) => tempC) ?? null;
  const maxTempC = max(hours, ({ tempC }) => tempC) ?? null;
  const cloudPct = mean(hours, (hour) => hour.cloudPct) ?? null;
  const maxPrecipMm = max(hours, ({ precipMm }) => precipMm) ?? null;
  const totalPrecipMm = maxPrecipMm === null ? null : sum(hours, ({ precipMm }) => precipMm);
  const isRainy = totalPrecipMm !== null && totalPrecipMm >= MIN_RAINY_DAY_MM;
  const sky = classifySky({ tempC: maxTempC, cloudPct, precipMm: isRainy ? maxPrecipMm : 0 }, true);
  return { sky, minTempC, maxTempC, totalPrecipMm };
}
