import type { ApiClient } from './client';
import type { components } from './schema.generated';

type UploadResponse = components['schemas']['PhotoUploadResponse'];

/** Long enough to transfer a photo of about 1 MB over a weak mobile connection. */
const PHOTO_TIMEOUT_MS = 120_000;

/** `form` holds the fields `photoId` and `photo`. Returns the photo's `remoteKey`. */
export async function uploadPhoto(
  api: ApiClient,
  form: FormData,
  signal?: AbortSignal,
): Promise<string> {
  const response = await api.postForm<UploadResponse>('/photos', form, {
    timeout: PHOTO_TIMEOUT_MS,
    signal,
  });
  return response.data.remoteKey;
}

export async function downloadPhoto(
  api: ApiClient,
  remoteKey: string,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await api.get<ArrayBuffer>(`/photos/${encodeURIComponent(remoteKey)}`, {
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(response.data);
}
