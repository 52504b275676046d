import type { PhotoStore } from '../../src/services/photos';

/** Keeps photo files in the browser's Cache Storage. */
export function getBrowserPhotoStore(storageKey: string): PhotoStore {
  const cacheName = `photos-${storageKey}`;

  async function putResponse(photoId: string, response: Response): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.put(`/${photoId}`, response);
  }

  async function findBlob(photoId: string): Promise<Blob | undefined> {
    const response = await caches.match(`/${photoId}`, { cacheName });
    return response?.blob();
  }

  return {
    copyFile: async (photoId, sourceUri) => putResponse(photoId, await fetch(sourceUri)),
    writeFile: (photoId, bytes) =>
      putResponse(photoId, new Response(new Blob([bytes], { type: 'image/jpeg' }))),
    async findUri(photoId) {
      const blob = await findBlob(photoId);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async appendToForm(form, fieldName, photoId) {
      const blob = await findBlob(photoId);
      if (!blob) throw new Error(`No file is stored for photoId ${photoId}`);
      form.append(fieldName, blob, `${photoId}.jpg`);
    },
    async deleteFile(photoId) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${photoId}`);
    },
    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
  };
}
