import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case, so any other spelling would come back as a new id. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a lower-case UUID');

/** ISO 8601 allows any number of fractional digits, so the length needs a limit of its own. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max('YYYY-MM-DDThh:mm:ss.sssssssss+hh:mm'.length)
  .refine((instant) => instant >= '1900' && instant < '3000', 'year must be between 1900 and 2999');

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain a NUL character or an unpaired surrogate',
    );
}

/** Truncates before validating items, because zod would report every item of a huge array. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess(
    (input) => (Array.isArray(input) ? input.slice(0, maxLength + 1) : input),
    z.array(itemSchema).max(maxLength),
  );
}

/** A push may omit a nullable field. It is stored, and pulled, as null. */
export function makeNullable<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
