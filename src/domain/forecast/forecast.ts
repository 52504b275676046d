import type { Coordinates } from '../records';
import type { HourlyWeather } from '../weather/weather';

/** An instant with the UTC offset of the spot at that instant. */
export interface SpotTime {
  at: number;
  utcOffsetMinutes: number;
}

export interface ForecastDay {
  /** The local date, as YYYY-MM-DD. */
  date: string;
  /** Both sun times are null in polar day and polar night. */
  sunrise: number | null;
  sunset: number | null;
  moonPhase: number;
}

/** A forecast as it is downloaded and stored. */
export interface Forecast {
  position: Coordinates;
  fetchedAt: number;
  /** Every hour of `days`, in order. */
  hours: (HourlyWeather & SpotTime)[];
  days: ForecastDay[];
  /** The sunrises and sunsets of `days`, and of the day before and the day after. */
  sunEventTimes: number[];
  credit: string;
}
