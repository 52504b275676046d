import sharp from 'sharp';

import { ApiError } from '../http/apiError.js';

const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 88;

// Otherwise libvips parses an upload in any format that it knows, such as SVG, to read its size.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Re-encodes `content` as an upright JPEG without metadata. Checks the header before decoding. */
export async function sanitizeImage(content: Buffer): Promise<Buffer> {
  try {
    const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await image.metadata();
    assertAcceptedSize(width, height);
    return await image.autoOrient().jpeg({ quality: JPEG_QUALITY }).toBuffer();
  } catch (cause) {
    throw cause instanceof ApiError
      ? cause
      : new ApiError('invalid_image', 'photo must be a valid JPEG, PNG or WebP image', { cause });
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
