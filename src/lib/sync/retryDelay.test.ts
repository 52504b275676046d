import { NOW } from '../../../test/builders';
import { getBackoffMs, getRetryAfterMs } from './retryDelay';

it.each([
  { failureCount: 1, jitter: 0, expectedMs: 2000 },
  { failureCount: 1, jitter: 1, expectedMs: 4000 },
  { failureCount: 3, jitter: 1, expectedMs: 16_000 },
  { failureCount: 2000, jitter: 1, expectedMs: 300_000 },
])(
  'backs off $expectedMs ms after failure $failureCount with jitter $jitter',
  ({ failureCount, jitter, expectedMs }) => {
    expect(getBackoffMs(failureCount, jitter)).toBe(expectedMs);
  },
);

it.each([
  { header: '30', expectedMs: 30_000 },
  { header: new Date(NOW + 45_000).toUTCString(), expectedMs: 45_000 },
  { header: new Date(NOW - 45_000).toUTCString(), expectedMs: 0 },
  { header: '999999', expectedMs: 3_600_000 },
  { header: 'soon', expectedMs: 0 },
  { header: undefined, expectedMs: 0 },
])('reads Retry-After $header as $expectedMs ms', ({ header, expectedMs }) => {
  const error = { isAxiosError: true, response: { headers: { 'retry-after': header } } };

  expect(getRetryAfterMs(error, NOW)).toBe(expectedMs);
});
