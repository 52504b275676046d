import type { ImageData } from '@napi-rs/canvas';
import { encode } from 'fast-png';

import { TILE_COLORS } from '../../../src/constants/mapTiles';

type Rgb = number[];

/** The anti-aliasing steps between a colour and the land around it. */
const EDGE_OPACITIES = [1 / 3, 2 / 3];

function parseColour(hexColour: string): Rgb {
  return [...Buffer.from(hexColour.slice(1), 'hex')];
}

function blendWithLand(hexColour: string, opacity: number): Rgb {
  const land = parseColour(TILE_COLORS.land);
  return parseColour(hexColour).map((value, channel) =>
    Math.round(value * opacity + land[channel] * (1 - opacity)),
  );
}

/** At most 16 colours. Every tile has the same ones, so neighbouring tiles match at their edges. */
const PALETTE: Rgb[] = [
  ...Object.values(TILE_COLORS).map(parseColour),
  ...[TILE_COLORS.water, TILE_COLORS.river, TILE_COLORS.road].flatMap((colour) =>
    EDGE_OPACITIES.map((opacity) => blendWithLand(colour, opacity)),
  ),
];

const paletteIndexByPixel = new Map<number, number>();

/** `pixel` is RGBA in little-endian order. */
function findPaletteIndex(pixel: number): number {
  const cachedIndex = paletteIndexByPixel.get(pixel);
  if (cachedIndex !== undefined) return cachedIndex;

  const rgb = [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
  const distances = PALETTE.map((colour) =>
    Math.hypot(...colour.map((value, channel) => value - rgb[channel])),
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  paletteIndexByPixel.set(pixel, nearestIndex);
  return nearestIndex;
}

/** Returns an indexed-colour PNG with two pixels per byte. */
export function encodePng({ data, width, height }: ImageData): Uint8Array {
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const packedIndexes = new Uint8Array(pixels.length / 2);
  for (let index = 0; index < packedIndexes.length; index++) {
    packedIndexes[index] =
      (findPaletteIndex(pixels[2 * index]) << 4) | findPaletteIndex(pixels[2 * index + 1]);
  }
  return encode(
    { width, height, data: packedIndexes, depth: 4, channels: 1, palette: PALETTE },
    { zlib: { level: 9 } },
  );
}
