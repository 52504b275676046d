import sharp from 'sharp';
import type { CatchPicture } from '../catchPictures';
import type { Random } from '../random';
import { drawFish } from './drawFish';
import { drawLake } from './drawLake';
import { drawUnhookingMat } from './drawUnhookingMat';
import { FISH_DESIGNS } from './fishDesigns';
import { LIGHTING_BY_TIME_OF_DAY } from './lighting';
import { drawGradientStops, fillPicture, PICTURE_HEIGHT, PICTURE_WIDTH } from './svg';

function drawCatchPicture(
  { species, timeOfDay, background }: CatchPicture,
  random: Random,
): string {
  const lighting = LIGHTING_BY_TIME_OF_DAY[timeOfDay];
  const drawBackground = background === 'lake' ? drawLake : drawUnhookingMat;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">
    <filter id="softBlur" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="5"/></filter>
    <filter id="wideBlur" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="16"/></filter>
    <radialGradient id="vignette" r=".72">${drawGradientStops(lighting.vignetteColors)}</radialGradient>
    ${drawBackground(lighting, random)}
    <g transform="translate(600 456) scale(${random.pickItem([1, -1])} 1) rotate(${random.getFloat(-3, 8)}) translate(-20)">
      ${drawFish(FISH_DESIGNS[species], random)}
    </g>
    ${fillPicture('url(#vignette)')}
  </svg>`;
}

/** Returns a JPEG in which the whole fish survives a centred square crop. */
export function renderCatchPicture(picture: CatchPicture, random: Random): Promise<Buffer> {
  return sharp(Buffer.from(drawCatchPicture(picture, random)))
    .jpeg({ quality: 80, mozjpeg: true })
    .toBuffer();
}
