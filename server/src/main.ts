import { pino } from 'pino';

import { DEFAULT_CODE_RATE_LIMITS } from './auth/codeRateLimiter.js';
import { createMailer } from './auth/mailer.js';
import { generateRandomCode } from './auth/secrets.js';
import { parseEnvironment, serverConfigSchema } from './config.js';
import { createPool } from './database/pool.js';
import { startServer, stopOnSignal } from './server.js';
import { createOpenMeteoProvider } from './weather/openMeteoProvider.js';

const config = parseEnvironment(serverConfigSchema, process.env);
const logger = pino();

const server = await startServer(config.PORT, {
  logger,
  pool: createPool(config.DATABASE_URL, logger),
  mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
  generateCode: generateRandomCode,
  codeRateLimits: DEFAULT_CODE_RATE_LIMITS,
  photoDirectory: config.PHOTO_DIRECTORY,
  weatherProvider: createOpenMeteoProvider({
    baseUrl: config.WEATHER_API_URL,
    apiKey: config.WEATHER_API_KEY,
  }),
  trustedProxyCount: config.TRUST_PROXY,
  corsOrigins: config.CORS_ORIGINS,
});
stopOnSignal(server.stop, logger);
logger.info({ port: server.port }, 'Server started');
