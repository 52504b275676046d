import path from 'node:path';
import sharp from 'sharp';

interface MarkColors {
  bar: string;
  bobbins: [string, string, string];
}

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's width. */
  markScale: number;
  markColors: MarkColors;
  hasBackground?: boolean;
}

const BRAND_COLORS: MarkColors = { bar: '#DCCBA0', bobbins: ['#FF7366', '#5FD38D', '#66A3FF'] };
const WHITE: MarkColors = { bar: '#FFFFFF', bobbins: ['#FFFFFF', '#FFFFFF', '#FFFFFF'] };

// Android masks an adaptive icon to as little as its central circle, 61% of the image wide.
const ADAPTIVE_MARK_SCALE = 0.42;

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.62,
    markColors: BRAND_COLORS,
    hasBackground: true,
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    markColors: BRAND_COLORS,
  },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    markColors: WHITE,
  },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.62, markColors: BRAND_COLORS },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.88, markColors: WHITE },
];

/** Draws three bobbins hanging from a bar, 100 units wide and centred on the origin. */
function drawMark({ bar, bobbins }: MarkColors): string {
  return `
    <path d="M-30 -42V0M0 -42V-22M30 -42V10" stroke="${bar}" stroke-width="3.8"/>
    <rect x="-50" y="-46" width="100" height="8" rx="4" fill="${bar}"/>
    <rect x="-40.5" y="-1" width="21" height="39" rx="10.5" fill="${bobbins[0]}"/>
    <rect x="-10.5" y="-24" width="21" height="39" rx="10.5" fill="${bobbins[1]}"/>
    <rect x="19.5" y="8" width="21" height="39" rx="10.5" fill="${bobbins[2]}"/>`;
}

/** Draws dark water with depth contours over a 100 by 100 square. */
function drawBackground(): string {
  const contour = 'M0 -1C.5 -1 .6 -.6 1 -.3S1.2 .7 .6 .9S-.2 .8 -.7 .7S-1.3 0 -.9 -.4S-.5 -1 0 -1Z';
  const contours = [9, 19, 30, 42, 55, 69, 84].map(
    (radius) => `
      <path d="${contour}" transform="translate(88 14) rotate(${radius / 4}) scale(${radius})"
        stroke-width="${0.45 / radius}" opacity="${0.3 - radius / 400}"/>`,
  );
  return `
    <radialGradient id="water" cx=".8" cy=".1" r="1.1">
      <stop stop-color="#1F4448"/><stop offset="1" stop-color="#0A1214"/>
    </radialGradient>
    <rect width="100" height="100" fill="url(#water)"/>
    <g fill="none" stroke="#7C989B">${contours.join('')}</g>`;
}

function drawIcon({ sizePx, markScale, markColors, hasBackground }: IconSpecification): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    ${hasBackground ? drawBackground() : ''}
    <g transform="translate(50 50) scale(${markScale})">${drawMark(markColors)}</g>
  </svg>`;
}

export async function renderIcons(outputDirectory: string): Promise<void> {
  for (const icon of ICONS) {
    // The App Store rejects an icon with an alpha channel.
    await sharp(Buffer.from(drawIcon(icon)))
      .flatten(icon.hasBackground ?? false)
      .png({ compressionLevel: 9 })
      .toFile(path.join(outputDirectory, icon.fileName));
  }
}
