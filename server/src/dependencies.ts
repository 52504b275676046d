import type { Transporter } from 'nodemailer';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { CodeRateLimits } from './auth/codeRateLimiter.js';
import type { WeatherProvider } from './weather/weatherProvider.js';

/** What an entry point passes to the server. */
export interface Dependencies {
  logger: Logger;
  pool: Pool;
  mailer: Transporter;
  /** Returns the six-digit sign-in code to send to `email`. */
  generateCode: (email: string) => string;
  codeRateLimits: CodeRateLimits;
  photoDirectory: string;
  weatherProvider: WeatherProvider;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  corsOrigins: (string | RegExp)[];
}
