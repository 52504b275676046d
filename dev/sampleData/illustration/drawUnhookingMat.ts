import type { Random } from '../random';
import type { Lighting } from './lighting';
import {
  drawGradientStops,
  drawRepeatedly,
  fillPicture,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
} from './svg';

const GRASS_COLORS = ['#24401C', '#325426', '#456A2E', '#5E8038', '#87984A'];
const LEAF_COLORS = ['#B8862E', '#96562A', '#C4A646'];
const MAT_SHAPE = 'x="-530" y="-310" width="1060" height="640" rx="130"';

function getRandomPoint(random: Random): string {
  return `${random.getInteger(0, PICTURE_WIDTH)} ${random.getInteger(0, PICTURE_HEIGHT + 40)}`;
}

function drawGrass(random: Random): string {
  const layers = GRASS_COLORS.map((color) => {
    const blades = drawRepeatedly(800, () => {
      const lean = random.getInteger(-30, 30);
      const height = random.getInteger(30, 70);
      return `M${getRandomPoint(random)}q0 ${-height / 2} ${lean} ${-height}q${4 - lean} ${height / 2} ${5 - lean} ${height}Z`;
    });
    return `<path d="${blades}" fill="${color}"/>`;
  });
  const leaves = drawRepeatedly(
    30,
    () => `<path d="M0 0Q30 -20 76 0Q30 20 0 0H66" fill="${random.pickItem(LEAF_COLORS)}" stroke="#3A241080"
      transform="translate(${getRandomPoint(random)}) rotate(${random.getInteger(0, 359)})"/>`,
  );
  return fillPicture('#16260F') + layers.join('') + leaves;
}

function drawDroplets({ sourceColor }: Lighting, random: Random): string {
  return drawRepeatedly(
    90,
    () => `
      <g transform="translate(${random.getInteger(-460, 460)} ${random.getInteger(-250, 270)}) scale(${random.getFloat(1.3, 2.8) ** 2})">
        <ellipse rx="1.1" ry=".9" fill="#00000038" stroke="${sourceColor}28" stroke-width=".2"/>
        <circle cx="-.35" cy="-.3" r=".25" fill="${sourceColor}B0"/>
      </g>`,
  );
}

/** Draws a wet, padded mat on the grass from above, with the shadow of the fish that lies on it. */
export function drawUnhookingMat(lighting: Lighting, random: Random): string {
  return `
    ${drawGrass(random)}
    <linearGradient id="padding" x2=".2" spreadMethod="repeat">
      ${drawGradientStops(['#18241E', '#2E4034', '#33463A', '#2E4034', '#27372D', '#18241E'])}
    </linearGradient>
    <radialGradient id="shadow">${drawGradientStops(['#000000C0', '#000000B0', '#00000090', '#00000000'])}</radialGradient>
    <g transform="translate(600 440) rotate(${random.getFloat(-6, 3)})" fill="none">
      <rect ${MAT_SHAPE} stroke="#000000B0" stroke-width="90" transform="translate(6 14)" filter="url(#wideBlur)"/>
      <rect ${MAT_SHAPE} fill="url(#padding)" stroke="#00000038" stroke-width="76"/>
      <rect ${MAT_SHAPE} stroke="#2A3624" stroke-width="60"/>
      <rect ${MAT_SHAPE} stroke="#4C5C3C" stroke-width="26" transform="translate(-2 -5)" filter="url(#softBlur)"/>
      <rect x="-508" y="-288" width="1016" height="596" rx="108" stroke="#B4B48470" stroke-width="2" stroke-dasharray="9 7"/>
      ${drawDroplets(lighting, random)}
      <ellipse cy="50" rx="450" ry="200" fill="url(#shadow)"/>
    </g>`;
}
