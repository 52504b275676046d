import { Router } from 'express';

import { lockUser } from '../account/queries.js';
import { type AuthenticatedResponse, requireUser } from '../auth/authentication.js';
import { runInTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import { parseInput } from '../http/validation.js';
import { parseUpload } from './parseUpload.js';
import { getPhotoPath, readPhotoFile, writePhotoFile } from './photoFiles.js';
import { isPhotoDeleted } from './queries.js';
import { sanitizeImage } from './sanitizeImage.js';
import { photoParamsSchema, uploadFieldsSchema, type UploadResponse } from './schemas.js';

export function createPhotoRouter(dependencies: Dependencies): Router {
  const { pool, photoDirectory } = dependencies;
  const router = Router();
  router.use(requireUser(pool));

  router.post('/', parseUpload, async (request, response: AuthenticatedResponse) => {
    if (!request.file) {
      throw new ApiError('invalid_request', 'photo must be a file in a multipart/form-data body');
    }
    const { photoId } = parseInput(uploadFieldsSchema, request.body);
    const jpeg = await sanitizeImage(request.file.buffer);
    await storePhoto(dependencies, response.locals.user.id, photoId, jpeg);
    response.json({ remoteKey: photoId } satisfies UploadResponse);
  });

  router.get('/:key', async (request, response: AuthenticatedResponse) => {
    const { key } = parseInput(photoParamsSchema, request.params);
    const jpeg = await readPhotoFile(photoDirectory, getPhotoPath(response.locals.user.id, key));
    response.type('image/jpeg').send(jpeg);
  });

  return router;
}

/** Writes under the user's row lock, so that a concurrent deletion cannot miss the file. */
async function storePhoto(
  { pool, photoDirectory }: Dependencies,
  userId: string,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  await runInTransaction(pool, async (client) => {
    await lockUser(client, userId);
    if (await isPhotoDeleted(client, userId, photoId)) {
      throw new ApiError('photo_deleted', `photoId ${photoId} belongs to a deleted photo`);
    }
    await writePhotoFile(photoDirectory, getPhotoPath(userId, photoId), jpeg);
  });
}
