import { json, Router } from 'express';

import type { Dependencies } from '../dependencies.js';
import { parseInput } from '../http/validation.js';
import { getBearerToken } from './authentication.js';
import { CodeRateLimiter } from './codeRateLimiter.js';
import { deleteToken } from './queries.js';
import { codeRequestSchema, verifyRequestSchema } from './schemas.js';
import { hashToken } from './secrets.js';
import { sendCode, verifyCode } from './signIn.js';

export function createAuthRouter(dependencies: Dependencies): Router {
  const { pool, codeRateLimits } = dependencies;
  const rateLimiter = new CodeRateLimiter(pool, codeRateLimits);
  const router = Router();
  router.use(json({ limit: '4kb' }));

  router.post('/code', async (request, response) => {
    const codeRequest = parseInput(codeRequestSchema, request.body);
    await rateLimiter.countRequest(codeRequest.email, request.ip ?? 'unknown');
    try {
      await sendCode(dependencies, codeRequest);
    } catch (error) {
      await rateLimiter.refundRequest(codeRequest.email);
      throw error;
    }
    response.sendStatus(204);
  });

  router.post('/verify', async (request, response) => {
    response.json(await verifyCode(pool, parseInput(verifyRequestSchema, request.body)));
  });

  router.post('/sign-out', async (request, response) => {
    await deleteToken(pool, hashToken(getBearerToken(request)));
    response.sendStatus(204);
  });

  return router;
}
