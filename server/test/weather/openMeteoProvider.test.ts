import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listenOnPort } from '../../src/http/listenOnPort.js';
import { createOpenMeteoProvider } from '../../src/weather/openMeteoProvider.js';
import { NULL_READINGS } from '../../src/weather/series.js';

const START_TIME = Date.parse('2026-06-01T00:00:00Z');
const REQUEST = {
  lat: 52.1,
  lon: 5.2,
  startTime: START_TIME,
  endTime: Date.parse('2026-06-01T23:00:00Z'),
};

const VALID_BODY = JSON.stringify({
  hourly: {
    time: [START_TIME / 1000, START_TIME / 1000 + 3600],
    temperature_2m: [14, null],
    wind_speed_10m: [12, null],
    wind_direction_10m: [230, null],
    cloud_cover: [60, null],
    precipitation: [9, 0.2],
    pressure_msl: [1012.5, null],
  },
});

async function startUpstream(
  respond: (response: ServerResponse) => void,
): Promise<{ baseUrl: string; requests: IncomingMessage[] }> {
  const requests: IncomingMessage[] = [];
  const upstream = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  onTestFinished(() => upstream.close().closeAllConnections());
  const port = await listenOnPort(upstream, 0, '127.0.0.1');
  return { baseUrl: `http://127.0.0.1:${port}/`, requests };
}

describe('the request', () => {
  it('asks for the hourly variables through the hour after endTime', async () => {
    const { baseUrl, requests } = await startUpstream((response) => response.end(VALID_BODY));

    await createOpenMeteoProvider({ baseUrl }).fetchSeries(REQUEST);

    expect(decodeURIComponent(requests[0]?.url ?? '')).toBe(
      '/v1/forecast?latitude=52.1&longitude=5.2&timeformat=unixtime&timezone=GMT' +
        '&start_date=2026-06-01&end_date=2026-06-02&hourly=temperature_2m,wind_speed_10m,' +
        'wind_direction_10m,cloud_cover,precipitation,pressure_msl',
    );
  });

  it('carries the API key in a header', async () => {
    const { baseUrl, requests } = await startUpstream((response) => response.end(VALID_BODY));

    await createOpenMeteoProvider({ baseUrl, apiKey: 'test-key' }).fetchSeries(REQUEST);

    expect(requests[0]?.headers['x-api-key']).toBe('test-key');
  });
});

describe('a successful response', () => {
  it('gives an hour its own readings and the precipitation of the next row', async () => {
    const { baseUrl } = await startUpstream((response) => response.end(VALID_BODY));

    const { hours } = await createOpenMeteoProvider({ baseUrl }).fetchSeries(REQUEST);

    expect(hours[0]).toEqual({
      time: START_TIME,
      readings: {
        tempC: 14,
        windKph: 12,
        windDirDeg: 230,
        cloudPct: 60,
        precipMm: 0.2,
        pressureHpa: 1012.5,
      },
    });
  });

  it('keeps null values', async () => {
    const { baseUrl } = await startUpstream((response) => response.end(VALID_BODY));

    const { hours } = await createOpenMeteoProvider({ baseUrl }).fetchSeries(REQUEST);

    expect(hours[1]?.readings).toEqual(NULL_READINGS);
  });
});

describe('a failure', () => {
  it.each([
    ['status 400', 400, '{"error":true,"reason":"Latitude must be in range"}'],
    ['status 429', 429, '{"error":true,"reason":"Limit exceeded"}'],
    ['truncated JSON', 200, VALID_BODY.slice(0, 50)],
    ['a missing variable', 200, '{"hourly":{"time":[]}}'],
  ])('is weather_unavailable for %s', async (_name, status, body) => {
    const { baseUrl } = await startUpstream((response) => response.writeHead(status).end(body));

    const series = createOpenMeteoProvider({ baseUrl }).fetchSeries(REQUEST);

    await expect(series).rejects.toMatchObject({ code: 'weather_unavailable' });
  });

  it('passes on Retry-After', async () => {
    const { baseUrl } = await startUpstream((response) =>
      response.writeHead(429, { 'Retry-After': '60' }).end(),
    );

    const series = createOpenMeteoProvider({ baseUrl }).fetchSeries(REQUEST);

    await expect(series).rejects.toMatchObject({ retryAfterSeconds: 60 });
  });

  it.each([
    ['no response', () => undefined],
    ['a body that never ends', (response: ServerResponse) => response.write('{')],
  ])('is weather_timeout for %s', async (_name, respond) => {
    const { baseUrl } = await startUpstream(respond);

    const series = createOpenMeteoProvider({ baseUrl, timeoutMs: 100 }).fetchSeries(REQUEST);

    await expect(series).rejects.toMatchObject({ code: 'weather_timeout' });
  });
});
