import type { Readings } from './schemas.js';

export interface Position {
  lat: number;
  lon: number;
}

/** The times are epoch milliseconds, and both are inclusive. */
export interface SeriesRequest extends Position {
  startTime: number;
  endTime: number;
}

export interface WeatherHour {
  /** A whole UTC hour, in epoch milliseconds. */
  time: number;
  /** `precipMm` covers the hour that starts at `time`. The other readings are instantaneous. */
  readings: Readings;
}

export interface WeatherSeries {
  hours: WeatherHour[];
  credit: string;
}

export interface WeatherProvider {
  /** May return more hours than requested. Throws `weather_unavailable` or `weather_timeout`. */
  fetchSeries(request: SeriesRequest): Promise<WeatherSeries>;
}
