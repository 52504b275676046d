import { buildReadings } from '../../../test/weather/weatherBuilders';
import { classifySky, getCompassPoint, getPressureTrend } from './weather';

describe('classifySky', () => {
  it.each([
    [{ cloudPct: 24 }, 'clear'],
    [{ cloudPct: 25 }, 'partlyCloudy'],
    [{ cloudPct: 75 }, 'cloudy'],
    [{ precipMm: 0.1 }, 'rain'],
    [{ precipMm: 5.1 }, 'heavyRain'],
    [{ precipMm: 1, tempC: 0 }, 'snow'],
    [{ cloudPct: null }, null],
  ])('classifies %j in daylight as %s', (readings, expectedSky) => {
    expect(classifySky(buildReadings(readings), true)).toBe(expectedSky);
  });

  it('shows no sun at night', () => {
    expect(classifySky(buildReadings({ cloudPct: 0 }), false)).toBe('clearNight');
  });
});

describe('getCompassPoint', () => {
  it.each([
    [0, 'n'],
    [22, 'n'],
    [23, 'ne'],
    [230, 'sw'],
    [337, 'nw'],
    [360, 'n'],
  ])('maps %d° to %s', (directionDeg, expectedPoint) => {
    expect(getCompassPoint(directionDeg)).toBe(expectedPoint);
  });
});

describe('getPressureTrend', () => {
  const buildSeries = (pressures: (number | null)[]) =>
    pressures.map((pressureHpa) => buildReadings({ pressureHpa }));

  it.each([
    [1011, 'rising'],
    [1010.9, 'steady'],
    [1009.1, 'steady'],
    [1009, 'falling'],
    [null, null],
  ])('reads a change from 1010 to %s hPa in 3 hours as %s', (pressureHpa, expectedTrend) => {
    const series = buildSeries([990, 1010, 1010, 1010, pressureHpa]);

    expect(getPressureTrend(series, 4)).toBe(expectedTrend);
  });

  it('looks ahead from the first hour of a series', () => {
    expect(getPressureTrend(buildSeries([1010, 1009, 1008, 1007]), 0)).toBe('falling');
  });
});
