import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeWeatherProvider } from '../../dev/fakeWeatherProvider.js';
import { ApiError } from '../../src/http/apiError.js';
import { runMaintenance } from '../../src/maintenance.js';
import { forecastResponseSchema, weatherResponseSchema } from '../../src/weather/schemas.js';
import { expectError } from '../support/expectError.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const fetchSeries = vi.fn(fakeWeatherProvider.fetchSeries);
const server = await startTestServer({ weatherProvider: { fetchSeries } });
const { api } = await createAccount(server);
afterAll(server.stop);

const QUERY = { lat: 52.1034, lon: 5.1789, at: new Date().toISOString() };

beforeEach(async () => {
  fetchSeries.mockClear();
  await server.pool.query('DELETE FROM weather_cache');
});

describe('responses', () => {
  it('match the schema for GET /weather', async () => {
    const { body } = await api.get('/weather').query(QUERY);

    expect(weatherResponseSchema.parse(body)).toMatchObject({
      at: QUERY.at,
      tempC: expect.any(Number),
    });
  });

  it('cover seven days by default for GET /forecast', async () => {
    const { body } = await api.get('/forecast?lat=52&lon=5');

    expect(forecastResponseSchema.parse(body).days).toHaveLength(7);
  });

  it.each([
    ['/weather?lat=52&lon=5', 'at'],
    ['/weather?lat=52&lon=5&at=noon', 'at'],
    ['/forecast?lat=91&lon=5', 'lat'],
    ['/forecast?lat=&lon=5', 'lat'],
    ['/forecast?lat=52&lat=53&lon=5', 'lat'],
    ['/forecast?lat=52&lon=east', 'lon'],
    ['/forecast?lat=52&lon=5&days=0', 'days'],
    ['/forecast?lat=52&lon=5&days=8', 'days'],
  ])('name the invalid parameter of %s', async (url, parameterName) => {
    expectError(await api.get(url), 400, 'invalid_request', `${parameterName}:`);
  });

  it.each([
    ['weather_unavailable', 502],
    ['weather_timeout', 504],
  ] as const)('report the provider failure %s as %i', async (code, status) => {
    fetchSeries.mockRejectedValueOnce(new ApiError(code, 'Provider failure'));

    expectError(await api.get('/weather').query(QUERY), status, code);
  });
});

describe('the exact position', () => {
  it('is not sent to the provider', async () => {
    await api.get('/weather').query(QUERY);

    expect(fetchSeries).toHaveBeenCalledWith(expect.objectContaining({ lat: 52.1, lon: 5.2 }));
  });

  it('is not logged', async () => {
    await api.get('/weather').query(QUERY);

    await expect.poll(() => server.logLines.join()).toContain('/weather');
    expect(server.logLines.join()).not.toContain(String(QUERY.lat));
  });
});

describe('the cache', () => {
  it('serves a nearby position', async () => {
    await api.get('/weather').query(QUERY);

    await api.get('/weather').query({ ...QUERY, lat: 52.11 });

    expect(fetchSeries).toHaveBeenCalledTimes(1);
  });

  it('does not serve an expired series', async () => {
    await api.get('/weather').query(QUERY);
    await server.pool.query('UPDATE weather_cache SET expires_at = now()');

    await api.get('/weather').query(QUERY);

    expect(fetchSeries).toHaveBeenCalledTimes(2);
  });

  it('loses only its expired series in maintenance', async () => {
    await api.get('/weather').query(QUERY);
    await server.pool.query('UPDATE weather_cache SET expires_at = now()');
    await api.get('/weather').query({ ...QUERY, lat: 40 });

    await runMaintenance(server.dependencies);

    const { rows } = await server.pool.query('SELECT lat FROM weather_cache');
    expect(rows).toEqual([{ lat: '40.00' }]);
  });
});
