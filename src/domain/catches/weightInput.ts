import { isInRange, WEIGHT_KG_RANGE, type NumberRange } from '../limits';
import type { WeightUnit } from '../records';
import {
  convertKgToPoundsOunces,
  convertPoundsOuncesToKg,
  OUNCES_PER_POUND,
  parseDecimal,
} from '../units';

export type WeightPart = 'kilograms' | 'pounds' | 'ounces';

/** A weight as typed. `unit` selects the parts that count. */
export type WeightInput = Record<WeightPart, string> & { unit: WeightUnit };

type WeightResult =
  { status: 'valid'; weightKg: number } | { status: 'outOfRange' | 'invalidOunces' };

const GRAMS_PER_KG = 1000;

/** The weights that can be typed in each unit, in kg. */
export const WEIGHT_INPUT_RANGES: Record<WeightUnit, NumberRange> = {
  kg: WEIGHT_KG_RANGE,
  lb: { ...WEIGHT_KG_RANGE, min: convertPoundsOuncesToKg({ pounds: 0, ounces: 1 }) },
};

export function createEmptyWeightInput(unit: WeightUnit): WeightInput {
  return { unit, kilograms: '', pounds: '', ounces: '' };
}

/** Returns the part to focus first. After a fish of under a pound, another is the likeliest. */
export function getInitialWeightPart(unit: WeightUnit, lastWeightKg: number | null): WeightPart {
  if (unit === 'kg') return 'kilograms';
  const wasUnderOnePound =
    lastWeightKg !== null && convertKgToPoundsOunces(lastWeightKg).pounds === 0;
  return wasUnderOnePound ? 'ounces' : 'pounds';
}

/** Rounds to the gram or the ounce, so parsing the result need not return `weightKg`. */
export function createWeightInput(
  weightKg: number,
  unit: WeightUnit,
  formatInputNumber: (value: number) => string,
): WeightInput {
  const { pounds, ounces } = convertKgToPoundsOunces(
    Math.max(weightKg, WEIGHT_INPUT_RANGES.lb.min),
  );
  return {
    unit,
    kilograms: formatInputNumber(Math.round(weightKg * GRAMS_PER_KG) / GRAMS_PER_KG),
    pounds: formatInputNumber(pounds),
    ounces: formatInputNumber(ounces),
  };
}

export function parseWeightInput(input: WeightInput): WeightResult {
  if (input.unit === 'kg') return checkWeightRange(parseDecimal(input.kilograms));

  const pounds = parseOptionalPart(input.pounds);
  const ounces = parseOptionalPart(input.ounces);
  if (pounds === null || ounces === null || pounds < 0) return { status: 'outOfRange' };

  // A fraction of an ounce would not read back as typed.
  const isWholeOunces = Number.isInteger(pounds * OUNCES_PER_POUND + ounces);
  if (!isWholeOunces || ounces < 0 || ounces >= OUNCES_PER_POUND) {
    return { status: 'invalidOunces' };
  }
  return checkWeightRange(convertPoundsOuncesToKg({ pounds, ounces }));
}

function parseOptionalPart(text: string): number | null {
  return text.trim() === '' ? 0 : parseDecimal(text);
}

function checkWeightRange(weightKg: number | null): WeightResult {
  return weightKg !== null && isInRange(weightKg, WEIGHT_KG_RANGE)
    ? { status: 'valid', weightKg }
    : { status: 'outOfRange' };
}
