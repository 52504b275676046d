import { deleteExpiredCodes } from './auth/queries.js';
import type { Dependencies } from './dependencies.js';
import { deletePendingFiles } from './photos/fileDeletions.js';
import { deleteExpiredSeries } from './weather/queries.js';

/** Removes expired rows and retries file deletions. Several instances may run it concurrently. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  const { pool, logger } = dependencies;
  try {
    await deleteExpiredCodes(pool);
    await deleteExpiredSeries(pool);
    await deletePendingFiles(dependencies);
  } catch (error) {
    logger.error(error, 'Maintenance failed');
  }
}
