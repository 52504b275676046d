import type { Random } from '../random';
import type { Lighting } from './lighting';
import { drawGradientStops, drawRepeatedly, PICTURE_HEIGHT, PICTURE_WIDTH } from './svg';

const HORIZON_Y = 150;
const WATERLINE = 'M0 196C140 170 260 214 420 196S700 168 860 190S1090 208 1200 180';

function drawTreeLine(maxHeight: number, random: Random): string {
  const phase = random.getFloat(0, 6);
  return drawRepeatedly(200, (index) => {
    const x = index * 6;
    const canopyRatio = 0.55 + 0.25 * Math.sin(x / 130 + phase) + 0.2 * Math.sin(x / 31 + phase);
    const height = maxHeight * canopyRatio * random.getFloat(0.8, 1);
    return `<ellipse cx="${x}" cy="${HORIZON_Y}" rx="${random.getFloat(9, 20)}" ry="${height}"/>`;
  });
}

function drawFarBank(lighting: Lighting, random: Random): string {
  const { skyColors, sourceColor, sourceX, shadowColor } = lighting;
  const reflections = drawRepeatedly(26, (index) => {
    const x = sourceX + random.getFloat(-1, 1) * (30 + index * 5);
    return `<ellipse cx="${x}" cy="${HORIZON_Y + 4 + index * 2}" rx="${random.getFloat(14, 50)}" ry="1"/>`;
  });
  return `
    <linearGradient id="sky" x2="0" y2="1">${drawGradientStops(skyColors)}</linearGradient>
    <linearGradient id="surface" x2="0" y1="1" y2="0">${drawGradientStops([...skyColors.slice(0, 2), shadowColor])}</linearGradient>
    <radialGradient id="glow">${drawGradientStops([`${sourceColor}B0`, `${sourceColor}28`, `${sourceColor}00`])}</radialGradient>
    <rect width="${PICTURE_WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    <ellipse cx="${sourceX}" cy="76" rx="260" ry="150" fill="url(#glow)"/>
    <circle cx="${sourceX}" cy="76" r="24" fill="${sourceColor}"/>
    <g fill="${shadowColor}" opacity=".4">${drawTreeLine(84, random)}</g>
    <g fill="${shadowColor}">${drawTreeLine(52, random)}</g>
    <rect y="${HORIZON_Y}" width="${PICTURE_WIDTH}" height="70" fill="url(#surface)"/>
    <g fill="${sourceColor}90">${reflections}</g>`;
}

function drawLightRays({ sourceColor, sourceX }: Lighting, random: Random): string {
  const rays = drawRepeatedly(12, () => {
    const offset = random.getFloat(-380, 380);
    const width = random.getFloat(10, 50);
    return `<path d="M${sourceX + offset} 200h${width}l${offset + width * 2} 640h${-width * 4}Z"/>`;
  });
  return `
    <linearGradient id="ray" x2="0" y2="1">${drawGradientStops([`${sourceColor}30`, `${sourceColor}00`])}</linearGradient>
    <g fill="url(#ray)" filter="url(#softBlur)">${rays}</g>`;
}

/** The weed is tallest at the sides, where it frames the fish. */
function drawWeed(color: string, random: Random): string {
  return drawRepeatedly(70, () => {
    const x = random.getFloat(0, PICTURE_WIDTH);
    const height = random.getFloat(0.4, 1) * (110 + (x - PICTURE_WIDTH / 2) ** 2 / 800);
    const sway = random.getFloat(-0.2, 0.3) * height;
    return `<path fill="${color}" d="M${x} ${PICTURE_HEIGHT}
      c${-sway} ${-height / 2} ${sway} ${-height * 0.7} ${sway} ${-height}
      c8 ${height * 0.3} ${16 - sway * 2} ${height / 2} ${12 - sway} ${height}Z"/>`;
  });
}

function drawBubbles(random: Random): string {
  return drawRepeatedly(
    70,
    () => `<circle cx="${random.getFloat(0, PICTURE_WIDTH)}" cy="${210 + random.getFloat(0, 22) ** 2}"
      r="${random.getFloat(1, 2.4) ** 2}" fill="#FFFFFF14" stroke="#FFFFFF38"/>`,
  );
}

/** Draws the lake as a half-submerged camera sees it when the fish is released. */
export function drawLake(lighting: Lighting, random: Random): string {
  return `
    ${drawFarBank(lighting, random)}
    <linearGradient id="water" x2="0" y2="1">${drawGradientStops(lighting.waterColors)}</linearGradient>
    <path d="${WATERLINE}V${PICTURE_HEIGHT}H0Z" fill="url(#water)"/>
    <path d="${WATERLINE}" fill="none" stroke="${lighting.shadowColor}40" stroke-width="14" transform="translate(0 8)"/>
    <path d="${WATERLINE}" fill="none" stroke="${lighting.sourceColor}B0" stroke-width="3"/>
    ${drawLightRays(lighting, random)}
    <g filter="url(#softBlur)">${drawWeed('#3E7A5260', random)}</g>
    ${drawWeed('#071A18D0', random)}
    ${drawBubbles(random)}`;
}
