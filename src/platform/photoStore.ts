import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from '../services/photos';

export function getPhotoStore(storageKey: string): PhotoStore {
  const directory = new Directory(Paths.document, 'photos', storageKey);

  function getFile(photoId: string): File {
    return new File(directory, `${photoId}.jpg`);
  }

  function createDirectory(): void {
    directory.create({ intermediates: true, idempotent: true });
  }

  return {
    async copyFile(photoId, sourceUri) {
      createDirectory();
      await new File(sourceUri).copy(getFile(photoId), { overwrite: true });
    },

    // The file is moved once it is complete, so an interrupted write leaves no partial photo.
    async writeFile(photoId, bytes) {
      createDirectory();
      const temporaryFile = new File(Paths.cache, `${photoId}.download`);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(photoId), { overwrite: true });
    },

    findUri(photoId) {
      const file = getFile(photoId);
      return Promise.resolve(file.exists ? file.uri : null);
    },

    appendToForm(form, fieldName, photoId) {
      const { uri, name } = getFile(photoId);
      // React Native streams the file that this descriptor names. The DOM types do not declare it.
      form.append(fieldName, { uri, name, type: 'image/jpeg' } as unknown as Blob);
      return Promise.resolve();
    },

    deleteFile: (photoId) => deleteIfExists(getFile(photoId)),
    deleteAllFiles: () => deleteIfExists(directory),
  };
}

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}
