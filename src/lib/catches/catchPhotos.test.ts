import { insertCatch, insertEndedSession } from '../../../test/catchFixtures';
import { createTestContext } from '../../../test/createTestContext';
import { findNextUploadId } from '../../db/sync/photoFiles';
import { deleteUnsavedPhotoFiles, importPhotos } from './catchPhotos';

async function setUpSavedPhoto() {
  const context = await createTestContext();
  const { leftRod } = await insertEndedSession(context);
  const photoIds = await importPhotos(context, ['file:///cache/carp.jpg']);
  await insertCatch(context, { rodId: leftRod.id, photoIds });
  return { context, photoId: photoIds[0] };
}

it('queues the upload of a saved photo', async () => {
  const { context, photoId } = await setUpSavedPhoto();

  expect(await findNextUploadId(context.database)).toBe(photoId);
});

it('keeps the file of a saved photo when unsaved files are deleted', async () => {
  const { context, photoId } = await setUpSavedPhoto();

  await deleteUnsavedPhotoFiles(context, [photoId]);

  expect(await context.photoStore.findUri(photoId)).not.toBeNull();
});

it('leaves no file when the second copy of an import fails', async () => {
  const context = await createTestContext();
  const { photoStore, services } = context;
  photoStore.copyFile = jest
    .fn()
    .mockImplementationOnce(photoStore.copyFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  const photoImport = importPhotos(context, ['file:///cache/1.jpg', 'file:///cache/2.jpg']);

  await expect(photoImport).rejects.toThrow('ENOSPC');
  expect(services.photoFiles.size).toBe(0);
});
