import type { Test } from 'supertest';
import { afterAll, expect, it } from 'vitest';

import { expectError } from '../support/expectError.js';
import { generateEmail } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  codeRateLimits: { perEmail: 1, perIpAddress: 2 },
  trustedProxyCount: 1,
});
afterAll(server.stop);

function requestCode(email: string, forwardedFor: string): Test {
  return server.api.post('/auth/code').set('X-Forwarded-For', forwardedFor).send({ email });
}

it('limits code requests for one e-mail address across IP addresses', async () => {
  const email = generateEmail();
  await requestCode(email, '192.0.2.1').expect(204);

  expectError(await requestCode(email, '192.0.2.2'), 429, 'rate_limited');
});

it('limits code requests from one IP address across e-mail addresses', async () => {
  await requestCode(generateEmail(), '192.0.2.3').expect(204);
  await requestCode(generateEmail(), '192.0.2.3').expect(204);

  expectError(await requestCode(generateEmail(), '192.0.2.3'), 429, 'rate_limited');
});

it('limits code requests from one IPv6 /64 network', async () => {
  await requestCode(generateEmail(), '2001:db8:0:1::1').expect(204);
  await requestCode(generateEmail(), '2001:db8:0:1::2').expect(204);

  expectError(await requestCode(generateEmail(), '2001:db8:0:1::3'), 429, 'rate_limited');
});

it('counts IPv4-mapped addresses separately', async () => {
  await requestCode(generateEmail(), '::ffff:192.0.2.5').expect(204);
  await requestCode(generateEmail(), '::ffff:192.0.2.5').expect(204);

  await requestCode(generateEmail(), '::ffff:192.0.2.6').expect(204);
});

it('states the rest of the 24-hour window in Retry-After', async () => {
  const email = generateEmail();
  await requestCode(email, '192.0.2.4');

  const response = await requestCode(email, '192.0.2.4');

  expect(Number(response.get('Retry-After')) / 3600).toBeCloseTo(24, 0);
});
