import { getApiErrorCode, type ApiErrorCode } from '../../api/errors';
import { uploadPhoto } from '../../api/photos';
import { findRecord } from '../../db/records';
import { deletePhotoFileRow, findNextUploadId, writeUploadState } from '../../db/sync/photoFiles';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';
import { canUpload } from '../sync/canUpload';

/** The server would answer a retry in the same way. */
const FINAL_ERROR_CODES: ApiErrorCode[] = ['photo_deleted', 'payload_too_large', 'invalid_image'];

/** Processes one queued photo. Returns false if there is none that may be uploaded now. */
export async function uploadNextPhoto(
  context: AccountContext,
  signal?: AbortSignal,
): Promise<boolean> {
  const { database, photoStore } = context;
  const photoId = await findNextUploadId(database);
  if (photoId === null || !(await canUpload(database))) return false;

  const hasFile = (await photoStore.findUri(photoId)) !== null;
  if (hasFile) await uploadPhotoFile(context, photoId, signal);
  else await deletePhotoFileRow(database, photoId);
  return true;
}

async function uploadPhotoFile(
  context: AccountContext,
  photoId: string,
  signal?: AbortSignal,
): Promise<void> {
  const { api, database, photoStore } = context;
  try {
    const form = new FormData();
    form.append('photoId', photoId);
    await photoStore.appendToForm(form, 'photo', photoId);
    await completeUpload(context, photoId, await uploadPhoto(api, form, signal));
  } catch (error) {
    const errorCode = getApiErrorCode(error);
    const isFinal = errorCode !== null && FINAL_ERROR_CODES.includes(errorCode);
    await writeUploadState(database, photoId, isFinal ? 'rejected' : 'failed');
    if (!isFinal) throw error;
  }
}

/** Saving `remoteKey` tells the account's other devices that they can download the file. */
function completeUpload(
  context: AccountContext,
  photoId: string,
  remoteKey: string,
): Promise<void> {
  return writeLog(context, async ({ transaction, saveRecords }) => {
    await writeUploadState(transaction, photoId, 'done');
    const photo = await findRecord(transaction, 'photo', photoId);
    if (photo !== null && photo.remoteKey !== remoteKey) {
      await saveRecords('photo', [{ ...photo, remoteKey }]);
    }
  });
}
