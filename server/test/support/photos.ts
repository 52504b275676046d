import { readdir } from 'node:fs/promises';
import { basename, dirname } from 'node:path';

import sharp, { type Sharp } from 'sharp';

export function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

/** Returns the names of the files that `photoDirectory` holds for `userId`. */
export async function listUserFiles(photoDirectory: string, userId: string): Promise<string[]> {
  const paths = await readdir(photoDirectory, { recursive: true });
  return paths.filter((path) => dirname(path).includes(userId)).map((path) => basename(path));
}
