import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Dependencies } from '../dependencies.js';
import { completePendingDeletions, listPendingDeletions } from './queries.js';

/** Deletes the paths in `pending_file_deletions`. A path that fails stays there for a retry. */
export async function deletePendingFiles({
  pool,
  photoDirectory,
  logger,
}: Dependencies): Promise<void> {
  const deletedPaths: string[] = [];
  for (const path of await listPendingDeletions(pool)) {
    try {
      await rm(join(photoDirectory, path), { recursive: true, force: true });
      deletedPaths.push(path);
    } catch (error) {
      logger.error({ err: error, path }, 'File deletion failed and will be retried');
    }
  }
  await completePendingDeletions(pool, deletedPaths);
}
