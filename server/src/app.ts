import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account/routes.js';
import { createAuthRouter } from './auth/routes.js';
import type { Dependencies } from './dependencies.js';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createPhotoRouter } from './photos/routes.js';
import { createSyncRouter } from './sync/routes.js';
import { createWeatherRouter } from './weather/routes.js';

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: Dependencies): Express {
  const { logger, pool, corsOrigins, trustedProxyCount } = dependencies;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet(), disableCaching);
  if (corsOrigins.length > 0) {
    app.use(cors({ origin: corsOrigins, exposedHeaders: ['Retry-After'] }));
  }

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use('/auth', createAuthRouter(dependencies));
  app.use('/account', createAccountRouter(dependencies));
  app.use('/sync', createSyncRouter(dependencies));
  app.use('/photos', createPhotoRouter(dependencies));
  app.use(createWeatherRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
