import { buildReadings } from '../../../test/weather/weatherBuilders';
import { createI18n } from '../createI18n';
import { createFormatter } from '../formatter';
import { createWeatherFormats } from './weatherFormats';

const { formatTemperature, formatWeather } = createWeatherFormats(
  createFormatter({ t: createI18n('en').t, locale: 'en', unitWeight: 'kg', unitDistance: 'm' }),
);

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
