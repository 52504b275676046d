import type { Distance, DistanceUnit } from './records';

export interface PoundsOunces {
  pounds: number;
  ounces: number;
}

export const OUNCES_PER_POUND = 16;
const KG_PER_OUNCE = 0.028349523125;

/** One wrap around a pair of distance sticks is 12 ft. */
const METRES_PER_WRAP = 3.6576;

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal point, a decimal comma or a final ¼, ½ or ¾. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const decimalText = text
    .trim()
    .replace(',', '.')
    .replace(/ ?¼$/, '.25')
    .replace(/ ?½$/, '.5')
    .replace(/ ?¾$/, '.75');
  const value = Number(decimalText);
  return DECIMAL_PATTERN.test(decimalText) && Number.isFinite(value) ? value : null;
}

/** Rounds to the nearest whole ounce before splitting, so `ounces` is never 16. */
export function convertKgToPoundsOunces(weightKg: number): PoundsOunces {
  const totalOunces = Math.round(weightKg / KG_PER_OUNCE);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
}

export function convertPoundsOuncesToKg({ pounds, ounces }: PoundsOunces): number {
  return (pounds * OUNCES_PER_POUND + ounces) * KG_PER_OUNCE;
}

export function convertDistance(
  { distance, distanceUnit }: Distance,
  targetUnit: DistanceUnit,
): number {
  if (distanceUnit === targetUnit) return distance;
  return targetUnit === 'm' ? distance * METRES_PER_WRAP : distance / METRES_PER_WRAP;
}

/** Returns the entered value unchanged, or converted to whole metres or quarter wraps. */
export function getDisplayDistance(source: Distance, targetUnit: DistanceUnit): number {
  if (source.distanceUnit === targetUnit) return source.distance;
  const step = targetUnit === 'm' ? 1 : 0.25;
  return Math.round(convertDistance(source, targetUnit) / step) * step;
}
