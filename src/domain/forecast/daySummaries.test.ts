import {
  buildForecast,
  buildForecastDay,
  buildHours,
  MIDNIGHT,
  NULL_READINGS,
} from '../../../test/weather/weatherBuilders';
import { DAY_MS, HOUR_MS } from '../time';
import { listRemainingDays, summarizeDays } from './daySummaries';
import type { Forecast } from './forecast';

function summarizeFirstDay(overrides: Partial<Forecast>) {
  return summarizeDays(buildForecast(overrides))[0];
}

describe('a day when the clocks change', () => {
  const springForecast = {
    hours: buildHours(
      48,
      (hourIndex) => ({ utcOffsetMinutes: hourIndex < 1 ? 0 : 60 }),
      Date.parse('2026-03-29T00:00Z'),
    ),
    days: [buildForecastDay({ date: '2026-03-29', sunrise: Date.parse('2026-03-29T05:48Z') })],
  };

  it('has 23 hours in spring', () => {
    expect(summarizeFirstDay(springForecast).hours).toHaveLength(23);
  });

  it('has 25 hours in autumn', () => {
    const hours = buildHours(
      48,
      (hourIndex) => ({ utcOffsetMinutes: hourIndex < 2 ? 60 : 0 }),
      Date.parse('2026-10-24T23:00Z'),
    );

    const day = summarizeFirstDay({ hours, days: [buildForecastDay({ date: '2026-10-25' })] });

    expect(day.hours).toHaveLength(25);
  });

  it('gives sunrise the new offset', () => {
    expect(summarizeFirstDay(springForecast).sunrise?.utcOffsetMinutes).toBe(60);
  });

  it('ends the hour before the change at the new offset', () => {
    expect(summarizeFirstDay(springForecast).hours[0].end.utcOffsetMinutes).toBe(60);
  });
});

describe('null readings', () => {
  it('are left out of the temperature range', () => {
    const hours = buildHours(24, (hourIndex) => ({ tempC: hourIndex < 8 ? null : hourIndex }));

    expect(summarizeFirstDay({ hours })).toMatchObject({ minTempC: 8, maxTempC: 23 });
  });

  it('rank an hour below a storm', () => {
    const storm = { windKph: 48, precipMm: 6.5 };
    const hours = buildHours(2, (hourIndex) => (hourIndex === 0 ? NULL_READINGS : storm));

    expect(summarizeFirstDay({ hours }).bestHour.at).toBe(hours[1].at);
  });

  it('leave a whole day with no score and no weather', () => {
    expect(summarizeFirstDay({ hours: buildHours(24, () => NULL_READINGS) })).toMatchObject({
      bestHour: { activity: null },
      sky: null,
      maxTempC: null,
      totalPrecipMm: null,
    });
  });
});

describe('the sky of a day', () => {
  it.each([
    [0.9, 'clear'],
    [1, 'rain'],
  ])('with %d mm in total is %s', (precipMm, expectedSky) => {
    const hours = buildHours(24, (hourIndex) => (hourIndex === 3 ? { precipMm } : {}));

    expect(summarizeFirstDay({ hours }).sky).toBe(expectedSky);
  });
});

describe('the sun', () => {
  it('divides a day into night, dawn, day and dusk', () => {
    const sunEventTimes = [MIDNIGHT + 6.4 * HOUR_MS, MIDNIGHT + 17.4 * HOUR_MS];

    const { hours } = summarizeFirstDay({ sunEventTimes });

    const dayParts = [2, 6, 12, 18].map((hourIndex) => hours[hourIndex].dayPart);
    expect(dayParts).toEqual(['night', 'dawn', 'day', 'dusk']);
  });

  it('gives midnight the bonus of the previous day’s sunset', () => {
    const { hours } = summarizeFirstDay({ sunEventTimes: [MIDNIGHT - HOUR_MS] });

    expect(hours[0].activity?.score).toBe(60);
  });

  it('marks a day at 69.6° N in December as polar night', () => {
    const day = summarizeFirstDay({
      position: { lat: 69.6, lon: 18.9 },
      hours: buildHours(24, undefined, Date.parse('2026-12-21T00:00Z')),
      days: [buildForecastDay({ date: '2026-12-21' })],
    });

    expect(day.polarState).toBe('polarNight');
  });
});

describe('listRemainingDays', () => {
  it.each([
    [-1, 1],
    [0, 0],
  ])('%d ms after the end of the only day returns %d days', (offsetMs, expectedCount) => {
    const days = summarizeDays(buildForecast());

    expect(listRemainingDays(days, MIDNIGHT + DAY_MS + offsetMs)).toHaveLength(expectedCount);
  });
});
