import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Pool } from 'pg';
import { pino } from 'pino';
import supertest from 'supertest';

import { fakeWeatherProvider } from '../../dev/fakeWeatherProvider.js';
import { type ReceivedMail, startSmtpServer } from '../../dev/smtpServer.js';
import { createMailer } from '../../src/auth/mailer.js';
import { generateRandomCode } from '../../src/auth/secrets.js';
import { createPool } from '../../src/database/pool.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase } from './testDatabase.js';

export interface TestServer {
  url: string;
  /** Sends requests without a token. */
  api: supertest.Agent;
  dependencies: Dependencies;
  pool: Pool;
  mails: ReceivedMail[];
  logLines: string[];
  stop: () => Promise<void>;
}

/** Starts the server in this process, with its own database, SMTP server and photo directory. */
export async function startTestServer(overrides: Partial<Dependencies> = {}): Promise<TestServer> {
  const mails: ReceivedMail[] = [];
  const logLines: string[] = [];
  const logger = pino({ base: null, timestamp: false }, { write: (line) => logLines.push(line) });
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  const photoDirectory = await mkdtemp(join(tmpdir(), 'bankstick-photos-'));

  const dependencies: Dependencies = {
    logger,
    pool: createPool(database.url, logger),
    mailer: createMailer(smtpServer.url, 'sign-in@example.test'),
    generateCode: generateRandomCode,
    codeRateLimits: { perEmail: 1000, perIpAddress: 1000 },
    photoDirectory,
    weatherProvider: fakeWeatherProvider,
    trustedProxyCount: 0,
    corsOrigins: [],
    ...overrides,
  };
  const server = await startServer(0, dependencies);
  const url = `http://127.0.0.1:${server.port}`;

  const stopServer = async (): Promise<void> => {
    await server.stop();
    await Promise.all([
      smtpServer.stop(),
      database.drop(),
      rm(photoDirectory, { recursive: true }),
    ]);
  };
  return {
    url,
    api: supertest(url),
    dependencies,
    pool: database.pool,
    mails,
    logLines,
    stop: stopServer,
  };
}
