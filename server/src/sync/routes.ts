import { json, Router } from 'express';

import { type AuthenticatedResponse, requireUser } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { parseInput } from '../http/validation.js';
import { pullRecords } from './pull.js';
import { pushRecords } from './push.js';
import { pullQuerySchema, pushRequestSchema } from './schemas.js';

/** Admits 1,000 catches whose 2,000-character notes need six bytes per character in JSON. */
const MAX_BODY_SIZE = '16mb';

export function createSyncRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  const router = Router();
  router.use(requireUser(pool), json({ limit: MAX_BODY_SIZE }));

  router.post('/push', async (request, response: AuthenticatedResponse) => {
    const { records } = parseInput(pushRequestSchema, request.body);
    response.json(await pushRecords(dependencies, response.locals.user.id, records));
  });

  router.get('/pull', async (request, response: AuthenticatedResponse) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullRecords(pool, response.locals.user, since));
  });

  return router;
}
