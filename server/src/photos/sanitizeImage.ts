import sharp from 'sharp';

import { ApiError } from '../http/apiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 88;

/** Re-encodes `content` as an upright JPEG without metadata. Checks the header before decoding. */
export async function sanitizeImage(content: Buffer): Promise<Buffer> {
  try {
    const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
    const { format, width, height } = await image.metadata();
    assertAcceptedFormat(format);
    assertAcceptedSize(width, height);
    return await image.autoOrient().jpeg({ quality: JPEG_QUALITY }).toBuffer();
  } catch (cause) {
    throw cause instanceof ApiError
      ? cause
      : new ApiError('invalid_image', 'photo cannot be decoded as an image', { cause });
  }
}

function assertAcceptedFormat(format: string): void {
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError(
      'invalid_image',
      `photo format must be one of ${ACCEPTED_FORMATS.join(', ')}, received ${format}`,
    );
  }
}

function assertAcceptedSize(width: number, height: number): void {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `photo must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }
}
