import { scaleLinear } from 'd3-scale';
import type { Random } from '../random';
import type { FishDesign } from './fishDesigns';
import { drawGradientStops, drawRepeatedly } from './svg';

const FLANK_START_X = -280;
const FLANK_LENGTH = 600;

/** Returns the distance from the spine to the body's outline at `x`. */
const getHalfDepth = scaleLinear(
  [-300, -230, -150, -60, 30, 110, 180, 235, 300],
  [116, 138, 154, 160, 152, 130, 100, 76, 66],
);

/** Projects the rows onto a cylinder, so that they narrow towards the back and the belly. */
function drawScaleGrid(rowCount: number, random: Random): string {
  const columnCount = rowCount * 3;
  const columnWidth = FLANK_LENGTH / columnCount;
  const rowAngle = Math.PI / rowCount;

  return drawRepeatedly(columnCount, (columnIndex) =>
    drawRepeatedly(rowCount, (rowIndex) => {
      const angle = (rowIndex + 0.25 + (columnIndex % 2) / 2) * rowAngle - Math.PI / 2;
      const x = FLANK_START_X + columnIndex * columnWidth + 14 * Math.cos(angle);
      const y = getHalfDepth(x) * Math.sin(angle);
      const halfHeight = (getHalfDepth(x) * Math.cos(angle) * rowAngle) / 2;
      return `<path d="M0 -1A1 1 0 0 1 0 1A1 1 0 0 0 -1 0A1 1 0 0 0 0 -1Z"
        transform="translate(${x} ${y}) scale(${columnWidth} ${halfHeight})"
        fill-opacity="${random.getFloat(0.55, 1)}"/>`;
    }),
  );
}

function drawMirrorScale(x: number, y: number, size: number, random: Random): string {
  const halfWidth = size * random.getFloat(1, 1.35);
  const halfHeight = size * random.getFloat(0.85, 1.3);
  return `<path d="M-.6 -.85C.2 -1.2 1 -.7 1 0S.2 1.2 -.6 .85Q-.9 0 -.6 -.85Z"
    transform="translate(${x} ${y}) rotate(${random.getFloat(-12, 12)}) scale(${halfWidth} ${halfHeight})"/>`;
}

/** Draws a row along the back, a broken row along the flank and a cluster at the tail root. */
function drawMirrorScales(random: Random): string {
  const backRow = drawRepeatedly(21, (index) => {
    const x = 220 - index * 22;
    return drawMirrorScale(x, 30 - getHalfDepth(x), 12, random);
  });
  const tailCluster = drawRepeatedly(16, (index) =>
    drawMirrorScale(292 - index * 7, random.getFloat(-28, 36), 10 + index / 3, random),
  );
  const flankRow = [128, 96, 14, -22, -60, -150, -182]
    .map((x) => drawMirrorScale(x, random.getFloat(-22, 8), random.getFloat(18, 27), random))
    .join('');
  const bellyRow = [140, 120, 98, -20, -42]
    .map((x) => drawMirrorScale(x, getHalfDepth(x) - 50, 11, random))
    .join('');
  return backRow + tailCluster + flankRow + bellyRow;
}

export function drawScales({ scaleGrid }: FishDesign, random: Random): string {
  if (scaleGrid === null) {
    return `
      <linearGradient id="scale" y1=".6" y2=".4">${drawGradientStops(['#4A3820', '#B08A48', '#F2E0B0'])}</linearGradient>
      <g fill="url(#scale)" stroke="#2A1C0CB0" stroke-width=".1">${drawMirrorScales(random)}</g>`;
  }
  return `
    <linearGradient id="scale">${drawGradientStops(['#140C02F0', '#140C0280', '#FFF0C020', '#FFF6D888'])}</linearGradient>
    <g fill="url(#scale)" stroke="#1E140670" stroke-width=".07" opacity="${scaleGrid.opacity}">
      ${drawScaleGrid(scaleGrid.rowCount, random)}
    </g>`;
}
