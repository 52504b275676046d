import { z } from 'zod';
import { MAX_NAME_LENGTH, WEIGHT_KG_RANGE } from '../../domain/limits';

const commandFields = { commandId: z.string(), rodId: z.string(), sentAt: z.int().positive() };

/** Mirrors `RodCommand` in targets/watch/Model. Only native code reads its `alertAt`. */
const watchCommandSchema = z.discriminatedUnion('type', [
  z.object({ ...commandFields, type: z.enum(['start', 'pause', 'bite']) }),
  z.object({
    ...commandFields,
    type: z.literal('catch'),
    species: z.string().min(1).max(MAX_NAME_LENGTH),
    weightKg: z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max),
  }),
]);

export type WatchCommand = z.infer<typeof watchCommandSchema>;

/** Throws when `json` is malformed or is not a valid command. */
export function parseWatchCommand(json: string): WatchCommand {
  return watchCommandSchema.parse(JSON.parse(json));
}
