import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import { ApiError } from '../http/apiError.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const parseMultipart = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 1, fieldSize: 100 },
}).single('photo');

/** Reads the multipart body into `request.body` and `request.file`, in memory. */
export const parseUpload: RequestHandler = (request, response, next) => {
  void parseMultipart(request, response, (error: unknown) => {
    next(error instanceof Error ? convertUploadError(error) : error);
  });
};

function convertUploadError(error: Error): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('payload_too_large', `photo must be at most ${MAX_PHOTO_BYTES} bytes`);
  }
  return new ApiError('invalid_request', `Invalid multipart body: ${error.message}`);
}
