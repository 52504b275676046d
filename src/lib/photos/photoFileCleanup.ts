import { deletePhotoFileRow, listOrphanedFileIds } from '../../db/sync/photoFiles';
import type { AccountContext } from '../account/accountContext';
import { startEventTask, type StopTask } from '../account/startEventTask';

/** Removes a photo's file after this device or another one has deleted its record. */
export function startPhotoFileCleanup(context: AccountContext): StopTask {
  return startEventTask(context, ['recordsWritten', 'recordsPulled'], deleteOrphanedPhotoFiles);
}

export async function deleteOrphanedPhotoFiles({
  database,
  photoStore,
}: AccountContext): Promise<void> {
  for (const photoId of await listOrphanedFileIds(database)) {
    // The row goes last, so an interrupted cleanup is repeated.
    await photoStore.deleteFile(photoId);
    await deletePhotoFileRow(database, photoId);
  }
}
