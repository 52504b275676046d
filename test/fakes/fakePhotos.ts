import type { PermissionStatus } from '../../src/services/permissions';
import type { PhotoStore } from '../../src/services/photos';

/** Set the URI lists to what the camera, the library or a recovery returns. */
export function createFakePhotoPicker() {
  const picker = {
    cameraPermission: 'granted' as PermissionStatus,
    cameraUris: ['file:///cache/camera.jpg'],
    libraryUris: ['file:///cache/library.jpg'],
    recoveredUris: [] as string[],
    requestCameraPermission: async () => picker.cameraPermission,
    takePhoto: async () => picker.cameraUris,
    pickPhotos: async (maxCount: number) => picker.libraryUris.slice(0, maxCount),
    recoverPhotos: async () => picker.recoveredUris.splice(0),
  };
  return picker;
}

/** `files` holds every account's bytes by URI. A copied file's content is its source URI. */
export function createMemoryPhotoStore(
  files: Map<string, Uint8Array<ArrayBuffer>>,
  storageKey: string,
): PhotoStore {
  const directoryUri = `file:///photos/${storageKey}/`;
  const getUri = (photoId: string) => `${directoryUri}${photoId}.jpg`;
  return {
    copyFile: async (photoId, sourceUri) => void files.set(getUri(photoId), Buffer.from(sourceUri)),
    writeFile: async (photoId, bytes) => void files.set(getUri(photoId), bytes),
    findUri: async (photoId) => (files.has(getUri(photoId)) ? getUri(photoId) : null),
    async appendToForm(form, fieldName, photoId) {
      const bytes = files.get(getUri(photoId));
      if (!bytes) throw new Error(`No file is stored for photoId ${photoId}`);
      form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), `${photoId}.jpg`);
    },
    deleteFile: async (photoId) => void files.delete(getUri(photoId)),
    async deleteAllFiles() {
      for (const uri of files.keys()) if (uri.startsWith(directoryUri)) files.delete(uri);
    },
  };
}
