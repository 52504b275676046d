import { createTestFormatter } from '../../../test/createTestFormatter';
import { buildReadings } from '../../../test/weather/weatherBuilders';
import { createWeatherFormats } from './weatherFormats';

const { formatTemperature, formatWeather } = createWeatherFormats(createTestFormatter());

it('rounds temperature, wind and pressure', () => {
  const readings = buildReadings({ tempC: 13.6, windKph: 12.2, pressureHpa: 1008.7 });

  expect(formatWeather(readings)).toBe('14° · SW 12 km/h · 1009 hPa');
});

it('leaves out null readings', () => {
  const readings = buildReadings({ tempC: null, windDirDeg: null, pressureHpa: null });

  expect(formatWeather(readings)).toBe('3 km/h');
});

it('writes no minus sign for a temperature that rounds to zero', () => {
  expect(formatTemperature(-0.4)).toBe('0°');
});
