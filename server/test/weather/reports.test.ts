import { afterAll, describe, expect, it } from 'vitest';

import { getForecast, getWeather } from '../../src/weather/reports.js';
import { NULL_READINGS } from '../../src/weather/series.js';
import { DAY_MS, HOUR_MS, listHourTimes } from '../../src/weather/time.js';
import type { WeatherProvider } from '../../src/weather/weatherProvider.js';
import { startTestServer } from '../support/testServer.js';

const UTRECHT = { lat: 52.1, lon: 5.1 };
const TROMSO = { lat: 69.6, lon: 18.9 };
const NOW = Date.parse('2026-06-21T23:00:00Z');

/** Reports the UTC hour of day as the temperature and the rain, which identifies the hour used. */
const weatherProvider: WeatherProvider = {
  async fetchSeries({ startTime, endTime }) {
    const hours = listHourTimes(startTime, endTime + HOUR_MS).map((time) => {
      const utcHour = new Date(time).getUTCHours();
      return { time, readings: { ...NULL_READINGS, tempC: utcHour, precipMm: utcHour } };
    });
    return { hours, credit: 'Test credit' };
  },
};

const { dependencies, stop } = await startTestServer({ weatherProvider });
afterAll(stop);

describe('getWeather', () => {
  it.each([
    ['14:20', { tempC: 14, precipMm: 14 }],
    ['14:40', { tempC: 15, precipMm: 14 }],
    ['23:50', { tempC: 0, precipMm: 23 }],
  ])('reads %s from the nearest hour, with the rain of its own hour', async (clock, expected) => {
    const time = Date.parse(`2026-06-20T${clock}Z`);

    expect(await getWeather(dependencies, UTRECHT, time, NOW)).toMatchObject(expected);
  });

  it('returns the credit of the provider', async () => {
    const weather = await getWeather(dependencies, UTRECHT, NOW - 92 * DAY_MS, NOW);

    expect(weather.credit).toBe('Test credit');
  });

  it.each([-93, 20])('returns null readings %i days from now', async (dayOffset) => {
    const weather = await getWeather(dependencies, UTRECHT, NOW + dayOffset * DAY_MS, NOW);

    expect(weather).toMatchObject({ ...NULL_READINGS, credit: null });
  });

  it('returns the sun times of the local day', async () => {
    const weather = await getWeather(dependencies, UTRECHT, NOW, NOW);

    expect(weather.sunrise).toMatch('2026-06-22T03:1');
    expect(weather.sunset).toMatch('2026-06-22T20:0');
  });
});

describe('getForecast', () => {
  it.each([
    ['Utrecht', UTRECHT, '2026-06-21T22:00:00.000Z'],
    ['Delhi', { lat: 28.6, lon: 77.2 }, '2026-06-21T18:30:00.000Z'],
    ['Honolulu', { lat: 21.3, lon: -157.9 }, '2026-06-21T10:00:00.000Z'],
  ])('starts at local midnight in %s', async (_name, position, expectedStart) => {
    const { hours } = await getForecast(dependencies, position, 7, NOW);

    expect(hours[0]?.at).toBe(expectedStart);
  });

  it('has readings for every hour of seven days', async () => {
    const { hours } = await getForecast(dependencies, UTRECHT, 7, NOW);

    expect(hours.filter((hour) => hour.tempC !== null)).toHaveLength(7 * 24);
  });

  it.each([
    ['2026-03-29', [...Array(2).fill(60), ...Array(21).fill(120)]],
    ['2026-10-25', [...Array(3).fill(120), ...Array(22).fill(60)]],
  ])('follows the daylight-saving change on %s', async (date, expectedOffsets) => {
    const { hours } = await getForecast(dependencies, UTRECHT, 1, Date.parse(`${date}T12:00Z`));

    expect(hours.map((hour) => hour.utcOffsetMinutes)).toEqual(expectedOffsets);
  });

  it('includes the sun events of the neighbouring days', async () => {
    const { sunEventTimes } = await getForecast(dependencies, UTRECHT, 1, NOW);

    expect(sunEventTimes.map((time) => new Date(time).getUTCDate())).toEqual([
      21, 21, 22, 22, 23, 23,
    ]);
  });

  it.each(['2026-06-21', '2026-12-21'])('has no sun events at 69.6° N on %s', async (date) => {
    const forecast = await getForecast(dependencies, TROMSO, 1, Date.parse(date));

    expect(forecast).toMatchObject({ days: [{ sunrise: null, sunset: null }], sunEventTimes: [] });
  });
});
