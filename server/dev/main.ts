import { fileURLToPath } from 'node:url';

import { pino } from 'pino';
import { z } from 'zod';

import { createMailer } from '../src/auth/mailer.js';
import { parseEnvironment, portSchema } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createPool, isDatabaseUnavailable } from '../src/database/pool.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databases.js';
import { fakeWeatherProvider } from './fakeWeatherProvider.js';
import { type ReceivedMail, startSmtpServer } from './smtpServer.js';
import { generateDevCode } from './testLogins.js';

const LOCALHOST_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const devConfigSchema = z.object({
  DATABASE_URL: z.url().default(DEFAULT_DATABASE_URL),
  PORT: portSchema.default(4000),
  PHOTO_DIRECTORY: z.string().default(fileURLToPath(new URL('../.data/photos', import.meta.url))),
});

function printMail({ recipient, subject, text }: ReceivedMail): void {
  console.log(`Mail to ${recipient}: ${subject}. ${text.replaceAll(/\s+/g, ' ').trim()}`);
}

async function createDatabaseOrExit(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host } = new URL(databaseUrl);
    console.error(
      isDatabaseUnavailable(error)
        ? `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL.`
        : `PostgreSQL at ${host} refused the request (${String(error)}). Check DATABASE_URL.`,
    );
    process.exit(1);
  }
}

const config = parseEnvironment(devConfigSchema, process.env);
const logger = pino({ level: 'warn' });

await createDatabaseOrExit(config.DATABASE_URL);
await migrateDatabase(config.DATABASE_URL, logger);

const smtpServer = await startSmtpServer(printMail);
const server = await startServer(config.PORT, {
  logger,
  pool: createPool(config.DATABASE_URL, logger),
  mailer: createMailer(smtpServer.url, 'Bankstick <sign-in@bankstick.test>'),
  generateCode: generateDevCode,
  codeRateLimits: { perEmail: 100_000, perIpAddress: 100_000 },
  photoDirectory: config.PHOTO_DIRECTORY,
  weatherProvider: fakeWeatherProvider,
  trustedProxyCount: 0,
  corsOrigins: [LOCALHOST_ORIGIN],
});
stopOnSignal(() => server.stop().then(smtpServer.stop), logger);
console.log(`Bankstick API listening on http://localhost:${server.port}`);
