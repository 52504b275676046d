import { Router } from 'express';

import { type AuthenticatedResponse, requireUser } from '../auth/authentication.js';
import { runInTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deletePendingFiles } from '../photos/fileDeletions.js';
import { getUserDirectoryPath } from '../photos/photoFiles.js';
import { insertPendingDeletions } from '../photos/queries.js';
import { deleteUser } from './queries.js';

export function createAccountRouter(dependencies: Dependencies): Router {
  const { pool } = dependencies;
  const router = Router();
  router.use(requireUser(pool));

  router.delete('/', async (_request, response: AuthenticatedResponse) => {
    const { user } = response.locals;
    await runInTransaction(pool, async (client) => {
      await deleteUser(client, user);
      await insertPendingDeletions(client, [getUserDirectoryPath(user.id)]);
    });
    await deletePendingFiles(dependencies);
    response.sendStatus(204);
  });

  return router;
}
