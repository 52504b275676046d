import { buildPhoto, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { deleteRecords, saveRecords } from '../records';
import {
  deletePhotoFileRow,
  listOrphanedFileIds,
  queuePhotoUploads,
  writeUploadState,
} from './photoFiles';

async function createStoredPhoto() {
  const { database } = await createTestContext();
  const photo = buildPhoto();
  await saveRecords(database, 'photo', [photo], NOW);
  await queuePhotoUploads(database, [photo.id]);
  return { database, photo };
}

it('lists the file of a deleted photo as orphaned', async () => {
  const { database, photo } = await createStoredPhoto();

  await deleteRecords(database, 'photo', [photo.id], NOW);

  expect(await listOrphanedFileIds(database)).toEqual([photo.id]);
});

it('does not list the file of a photo whose record is replaced', async () => {
  const { database, photo } = await createStoredPhoto();

  await writeUploadState(database, photo.id, 'done');
  await saveRecords(database, 'photo', [{ ...photo, remoteKey: photo.id }], NOW);

  expect(await listOrphanedFileIds(database)).toEqual([]);
});

it('lists a file whose transfer ends after its photo was deleted', async () => {
  const { database, photo } = await createStoredPhoto();
  await deleteRecords(database, 'photo', [photo.id], NOW);
  await deletePhotoFileRow(database, photo.id);

  await writeUploadState(database, photo.id, 'done');

  expect(await listOrphanedFileIds(database)).toEqual([photo.id]);
});
