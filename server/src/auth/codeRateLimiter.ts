import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/apiError.js';

/** The number of code requests allowed in a day for an address, and in an hour for an IP. */
export interface CodeRateLimits {
  perEmail: number;
  perIpAddress: number;
}

export const DEFAULT_CODE_RATE_LIMITS: CodeRateLimits = { perEmail: 10, perIpAddress: 60 };
export const EMAIL_KEY_PREFIX = 'email';

// Each code allows five guesses, so the address's window bounds a long-running guessing attack.
const EMAIL_WINDOW_SECONDS = 24 * 3600;
const IP_WINDOW_SECONDS = 3600;

export class CodeRateLimiter {
  private readonly emailLimiter: RateLimiterPostgres;
  private readonly ipLimiter: RateLimiterPostgres;

  constructor(pool: Pool, limits: CodeRateLimits) {
    this.emailLimiter = createLimiter(
      pool,
      EMAIL_KEY_PREFIX,
      limits.perEmail,
      EMAIL_WINDOW_SECONDS,
    );
    this.ipLimiter = createLimiter(pool, 'ip', limits.perIpAddress, IP_WINDOW_SECONDS);
  }

  /** Counts one request, and throws `rate_limited` when either limit is exceeded. */
  async countRequest(email: string, ipAddress: string): Promise<void> {
    try {
      await this.ipLimiter.consume(getIpKey(ipAddress));
      await this.emailLimiter.consume(email);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError('rate_limited', 'Too many code requests', { retryAfterSeconds });
    }
  }

  /** Refunds a failed request, so that retries during an outage do not lock `email` out. */
  async refundRequest(email: string): Promise<void> {
    await this.emailLimiter.reward(email);
  }
}

/** Reduces an IPv6 address to its /64 prefix, because one host can use every address in that. */
function getIpKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  // process() converts the IPv4-mapped addresses that a dual-stack listener reports to IPv4.
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6'
    ? address.toNormalizedString().split(':', 4).join(':')
    : address.toString();
}

function createLimiter(
  pool: Pool,
  keyPrefix: string,
  points: number,
  windowSeconds: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    duration: windowSeconds,
    keyPrefix,
    points,
  });
}
