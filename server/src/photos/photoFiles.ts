import { mkdir, open, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { ApiError } from '../http/apiError.js';

/** Returns a path relative to the photo directory. */
export function getUserDirectoryPath(userId: string): string {
  return join('users', userId);
}

/** Returns a path relative to the photo directory. */
export function getPhotoPath(userId: string, photoId: string): string {
  return join(getUserDirectoryPath(userId), `${photoId}.jpg`);
}

/**
 * Replaces the file atomically. The caller must hold the user's row lock, because all of a user's
 * uploads share one temporary file, which keeps crashes from accumulating partial files.
 */
export async function writePhotoFile(
  photoDirectory: string,
  photoPath: string,
  content: Buffer,
): Promise<void> {
  const filePath = join(photoDirectory, photoPath);
  const temporaryPath = join(dirname(filePath), 'upload.tmp');
  try {
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
    await flushDirectory(dirname(filePath));
  } catch (cause) {
    throw new ApiError('storage_unavailable', 'The photo directory is not writable', { cause });
  }
}

/** Makes a rename in the directory survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(directoryPath: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const directory = await open(directoryPath);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

export async function readPhotoFile(photoDirectory: string, photoPath: string): Promise<Buffer> {
  try {
    return await readFile(join(photoDirectory, photoPath));
  } catch (cause) {
    if (cause instanceof Error && 'code' in cause && cause.code === 'ENOENT') {
      throw new ApiError('not_found', 'key matches no photo of this account');
    }
    throw new ApiError('storage_unavailable', 'The photo directory is not readable', { cause });
  }
}
