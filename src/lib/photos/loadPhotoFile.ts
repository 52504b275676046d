import { downloadPhoto } from '../../api/photos';
import { findRecord } from '../../db/records';
import { writeUploadState } from '../../db/sync/photoFiles';
import type { AccountContext } from '../account/accountContext';

export type PhotoFile =
  { status: 'available'; uri: string } | { status: 'onOtherDevice' | 'offline' };

/** Returns the photo's local file, after downloading it if necessary. A failed download rejects. */
export async function loadPhotoFile(
  context: AccountContext,
  photoId: string,
  signal?: AbortSignal,
): Promise<PhotoFile> {
  const { api, database, photoStore, services } = context;
  const storedUri = await photoStore.findUri(photoId);
  if (storedUri !== null) return { status: 'available', uri: storedUri };

  const photo = await findRecord(database, 'photo', photoId);
  if (!photo?.remoteKey) return { status: 'onOtherDevice' };
  if (!services.deviceStatus.isOnline()) return { status: 'offline' };

  await photoStore.writeFile(photoId, await downloadPhoto(api, photo.remoteKey, signal));
  await writeUploadState(database, photoId, 'done');
  const uri = await photoStore.findUri(photoId);
  if (uri === null) throw new Error(`The file of photoId ${photoId} is missing after its download`);
  return { status: 'available', uri };
}
