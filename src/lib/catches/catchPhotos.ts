import { queuePhotoUploads } from '../../db/sync/photoFiles';
import { listCatchPhotos, listPhotosByIds } from '../../db/tables/photos';
import { assertInRange, MAX_PHOTO_COUNT } from '../../domain/limits';
import type { Catch } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import type { LogWriter } from '../log/writeLog';

interface PhotoSelection {
  initialPhotoIds: readonly string[];
  photoIds: readonly string[];
}

/** Copies the picker's temporary files to the photo store, all or none, and returns their ids. */
export async function importPhotos(
  context: AccountContext,
  sourceUris: readonly string[],
): Promise<string[]> {
  const photoIds: string[] = [];
  try {
    for (const sourceUri of sourceUris) {
      const photoId = context.services.createId();
      photoIds.push(photoId);
      await context.photoStore.copyFile(photoId, sourceUri);
    }
    return photoIds;
  } catch (error) {
    await deleteUnsavedPhotoFiles(context, photoIds);
    throw error;
  }
}

/** Keeps the file of each photo that has a record. */
export async function deleteUnsavedPhotoFiles(
  { database, photoStore }: AccountContext,
  photoIds: readonly string[],
): Promise<void> {
  const savedPhotos = await listPhotosByIds(database, photoIds);
  for (const photoId of photoIds) {
    if (!savedPhotos.some(({ id }) => id === photoId)) await photoStore.deleteFile(photoId);
  }
}

/** Writes only the photos that the form added or removed. Their files must be imported already. */
export async function saveCatchPhotos(
  writer: LogWriter,
  catchRecord: Catch,
  { initialPhotoIds, photoIds }: PhotoSelection,
): Promise<void> {
  const storedPhotos = await listCatchPhotos(writer.transaction, catchRecord.id);
  const knownIds = [...initialPhotoIds, ...storedPhotos.map(({ id }) => id)];
  const addedIds = photoIds.filter((id) => !knownIds.includes(id));
  const removedIds = initialPhotoIds.filter((id) => !photoIds.includes(id));
  await writer.deleteRecords('photo', removedIds);
  if (addedIds.length === 0) return;

  assertInRange('photoIds.length', photoIds.length, { min: 0, max: MAX_PHOTO_COUNT });
  const nextSortIndex = (storedPhotos.at(-1)?.sortIndex ?? -1) + 1;
  const addedPhotos = addedIds.map((id, index) => ({
    id,
    sessionId: catchRecord.sessionId,
    catchId: catchRecord.id,
    sortIndex: nextSortIndex + index,
    remoteKey: null,
  }));
  await writer.saveRecords('photo', addedPhotos);
  await queuePhotoUploads(writer.transaction, addedIds);
}
