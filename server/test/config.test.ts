import { expect, it } from 'vitest';

import { parseEnvironment, serverConfigSchema } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://db.example.test/bankstick',
  PORT: '4000',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'sign-in@example.test',
  PHOTO_DIRECTORY: '/var/lib/bankstick',
  WEATHER_API_URL: 'https://weather.example.test',
};

function parseConfig(overrides: NodeJS.ProcessEnv): object {
  return parseEnvironment(serverConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ [name]: undefined })).toThrow(`${name}: is required`);
});

it('treats an empty variable as missing', () => {
  expect(() => parseConfig({ PORT: '' })).toThrow('PORT: is required');
});

it.each([
  ['PORT', 'http'],
  ['SMTP_URL', 'https://mail.example.test'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});

it('trusts no proxy and allows no origin by default', () => {
  expect(parseConfig({})).toMatchObject({ TRUST_PROXY: 0, CORS_ORIGINS: [] });
});

it('splits CORS_ORIGINS at commas', () => {
  const config = parseConfig({ CORS_ORIGINS: 'https://a.test, https://b.test' });

  expect(config).toMatchObject({ CORS_ORIGINS: ['https://a.test', 'https://b.test'] });
});
