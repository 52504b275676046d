import { z } from 'zod';

import {
  biteDataSchema,
  castDataSchema,
  catchDataSchema,
  markerDataSchema,
  photoDataSchema,
  rodDataSchema,
  sessionDataSchema,
  settingsDataSchema,
  setupTemplateDataSchema,
  spotDataSchema,
  weatherSnapshotDataSchema,
} from './dataSchemas.js';
import { idSchema, instantSchema } from './fieldSchemas.js';

/** The version of every tombstone. No edit reaches it, so a deletion wins every conflict. */
export const TOMBSTONE_VERSION = 2 ** 31 - 1;

const metadataFields = {
  id: idSchema,
  version: z.int().min(1).max(TOMBSTONE_VERSION),
  updatedAt: instantSchema,
  deleted: z.boolean(),
};

/** Names the OpenAPI components after `type`: `SpotRecord` and `SpotData` for `spot`. */
function createRecordSchema<Type extends string, Data extends z.ZodObject>(
  type: Type,
  dataSchema: Data,
): z.ZodObject<
  typeof metadataFields & {
    type: z.ZodLiteral<Type>;
    data: z.ZodUnion<readonly [Data, z.ZodNull]>;
  },
  z.core.$strict
> {
  const componentName = type.charAt(0).toUpperCase() + type.slice(1);
  return z
    .strictObject({
      type: z.literal(type),
      ...metadataFields,
      // nullable() would make the named component itself nullable.
      data: z.union([dataSchema.meta({ id: `${componentName}Data` }), z.null()]),
    })
    .meta({ id: `${componentName}Record` });
}

export const syncRecordSchema = z
  .discriminatedUnion('type', [
    createRecordSchema('spot', spotDataSchema),
    createRecordSchema('session', sessionDataSchema),
    createRecordSchema('rod', rodDataSchema),
    createRecordSchema('marker', markerDataSchema),
    createRecordSchema('cast', castDataSchema),
    createRecordSchema('bite', biteDataSchema),
    createRecordSchema('catch', catchDataSchema),
    createRecordSchema('photo', photoDataSchema),
    createRecordSchema('weatherSnapshot', weatherSnapshotDataSchema),
    createRecordSchema('setupTemplate', setupTemplateDataSchema),
    createRecordSchema('settings', settingsDataSchema),
  ])
  .refine((record) => record.deleted === (record.data === null), {
    path: ['data'],
    error: 'must be null if and only if deleted is true',
  })
  .refine((record) => record.deleted || record.version < TOMBSTONE_VERSION, {
    path: ['version'],
    error: `must be less than ${TOMBSTONE_VERSION} unless deleted is true`,
  })
  .meta({ id: 'SyncRecord' });

export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** Identifies a record within one account. */
export type RecordKey = Pick<SyncRecord, 'type' | 'id'>;
