import type { TFunction } from 'i18next';
import { z } from 'zod';
import { isInRange, MAX_NAME_LENGTH, type NumberRange } from '../domain/limits';
import { normalizeText } from '../domain/text';
import { parseDecimal } from '../domain/units';

export function createTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, t('setup.validation.tooLong', { maxLength }));
}

export function createNameSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, MAX_NAME_LENGTH).min(1, t('spots.form.nameRequired'));
}

/** Parses blank text as null. */
export function createOptionalNumberSchema(
  range: NumberRange,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : parseNumber(text)))
    .refine((value) => value === null || isInRange(value, range), message);
}

/** Returns NaN for text that is not a number, which then fails its field's range check. */
export function parseNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}
