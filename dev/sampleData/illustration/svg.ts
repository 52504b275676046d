export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;

export function drawRepeatedly(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Spaces `colours` evenly along a gradient. */
export function drawGradientStops(colors: readonly string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

export function fillPicture(paint: string): string {
  return `<rect width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}" fill="${paint}"/>`;
}
