import { afterAll, describe, expect, it } from 'vitest';

import { expectError } from './support/expectError.js';
import { startTestServer } from './support/testServer.js';

const ALLOWED_ORIGIN = 'https://app.example.test';

const server = await startTestServer({ corsOrigins: [ALLOWED_ORIGIN] });
afterAll(server.stop);

it('reports its health without a token', async () => {
  await server.api.get('/health').expect(200, { status: 'ok' });
});

it('names an unknown route', async () => {
  expectError(await server.api.get('/missing'), 404, 'not_found', 'GET /missing');
});

describe('a request body', () => {
  it.each([
    ['truncated JSON', '{"email":', {}],
    ['a JSON array', '[]', {}],
    ['plain text', 'email', { 'Content-Type': 'text/plain' }],
    ['in an unknown charset', '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
    ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ])('is invalid when it is %s', async (_name, body, headers) => {
    const response = await server.api.post('/auth/code').type('json').set(headers).send(body);

    expectError(response, 400, 'invalid_request');
  });

  it('is limited to 4 KiB before sign-in', async () => {
    const response = await server.api.post('/auth/code').send({ email: 'a'.repeat(4096) });

    expectError(response, 413, 'payload_too_large');
  });
});

describe('CORS', () => {
  it('lets a configured origin read Retry-After', async () => {
    const response = await server.api.get('/health').set('Origin', ALLOWED_ORIGIN);

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-expose-headers': 'Retry-After',
    });
  });

  it('does not allow another origin', async () => {
    const response = await server.api.get('/health').set('Origin', 'https://other.example.test');

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });
});
