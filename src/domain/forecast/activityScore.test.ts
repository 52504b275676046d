import { NOW } from '../../../test/builders';
import { buildReadings, NULL_READINGS } from '../../../test/weather/weatherBuilders';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { WeatherReadings } from '../weather/weather';
import { calculateActivityScore, getActivityLabel } from './activityScore';

function scoreWeather(readings: Partial<WeatherReadings>, sunEventTimes: number[] = []) {
  return calculateActivityScore({ at: NOW, ...buildReadings(readings) }, sunEventTimes);
}

describe('calculateActivityScore', () => {
  it.each([
    ['windKph', 7.9, 50],
    ['windKph', 8, 65],
    ['windKph', 25, 65],
    ['windKph', 25.1, 50],
    ['windKph', 40, 50],
    ['windKph', 40.1, 40],
    ['tempC', 9.9, 50],
    ['tempC', 10, 60],
    ['tempC', 24, 60],
    ['tempC', 24.1, 50],
    ['cloudPct', 39, 50],
    ['cloudPct', 40, 60],
    ['cloudPct', 90, 60],
    ['cloudPct', 91, 50],
    ['precipMm', 0.09, 50],
    ['precipMm', 0.1, 55],
    ['precipMm', 2, 55],
    ['precipMm', 2.1, 50],
    ['precipMm', 5, 50],
    ['precipMm', 5.1, 40],
  ])('scores %s of %d as %d', (readingName, value, expectedScore) => {
    expect(scoreWeather({ [readingName]: value }).score).toBe(expectedScore);
  });

  it.each([
    [-91, 50],
    [-90, 60],
    [90, 60],
    [91, 50],
  ])('scores an hour %d minutes from a sun event as %d', (offsetMinutes, expectedScore) => {
    expect(scoreWeather({}, [NOW + offsetMinutes * MINUTE_MS]).score).toBe(expectedScore);
  });

  it('adds the bonus once when sunset and sunrise are both near', () => {
    expect(scoreWeather({}, [NOW - HOUR_MS, NOW + HOUR_MS]).score).toBe(60);
  });

  it('reaches 100 when every bonus applies', () => {
    const activity = scoreWeather({ windKph: 12, tempC: 14, cloudPct: 60, precipMm: 0.2 }, [NOW]);

    expect(activity).toMatchObject({ score: 100, label: 'Good' });
  });

  it('scores a storm Low and lists its factors', () => {
    expect(scoreWeather({ windKph: 48, precipMm: 6.5 })).toEqual({
      score: 30,
      label: 'Low',
      factors: [
        { type: 'strongWind', points: -10 },
        { type: 'heavyRain', points: -10 },
      ],
    });
  });

  it('applies no factor for a null reading', () => {
    expect(scoreWeather(NULL_READINGS)).toEqual({ score: 50, label: 'Fair', factors: [] });
  });
});

describe('getActivityLabel', () => {
  it.each([
    [39, 'Low'],
    [40, 'Fair'],
    [69, 'Fair'],
    [70, 'Good'],
  ])('labels %d as %s', (score, expectedLabel) => {
    expect(getActivityLabel(score)).toBe(expectedLabel);
  });
});
