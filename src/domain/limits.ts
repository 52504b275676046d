/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_NAME_LENGTH = 60;
export const MAX_SETUP_TEXT_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const MAX_ROD_COUNT = 6;
export const MAX_MARKER_COUNT = 20;
export const MAX_SECTOR_COUNT = 200;
export const MAX_PHOTO_COUNT = 5;

export const TIMER_MINUTES_RANGE: NumberRange = { min: 1, max: 600 };
export const DISTANCE_METRES_RANGE: NumberRange = { min: 0, max: 500 };
export const DEPTH_METRES_RANGE: NumberRange = { min: 0, max: 200 };
export const WEIGHT_KG_RANGE: NumberRange = { min: 0.01, max: 60 };
export const LENGTH_CM_RANGE: NumberRange = { min: 1, max: 300 };
export const RATING_RANGE: NumberRange = { min: 1, max: 5 };

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function assertInRange(parameterName: string, value: number, range: NumberRange): void {
  if (!isInRange(value, range)) {
    throw new RangeError(
      `${parameterName} must be between ${range.min} and ${range.max}, received ${value}`,
    );
  }
}
