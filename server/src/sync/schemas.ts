import { z } from 'zod';

import { CURSOR_PATTERN } from './cursor.js';
import { idSchema } from './fieldSchemas.js';
import { syncRecordSchema } from './recordSchema.js';

/** The largest number of records in a push or in a pulled page. */
export const MAX_BATCH_SIZE = 1000;

/** Leaves the records unvalidated, so that an invalid one can be rejected alone. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

const recordTypes = syncRecordSchema.options.map((option) => option.shape.type.value);
const keyFields = { type: z.enum(recordTypes).meta({ id: 'RecordType' }), id: idSchema };

const pushResultSchema = z
  .discriminatedUnion('status', [
    z.object({ ...keyFields, status: z.literal('accepted') }).meta({ id: 'AcceptedResult' }),
    z
      .object({ ...keyFields, status: z.literal('superseded'), record: syncRecordSchema })
      .meta({ id: 'SupersededResult', description: 'The stored record won or tied.' }),
    z
      .object({
        type: z.string(),
        id: z.string(),
        status: z.literal('rejected'),
        reason: z.string(),
      })
      .meta({
        id: 'RejectedResult',
        description: 'The record is invalid. type and id are as sent.',
      }),
  ])
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).describe('One result per record, in request order.'),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(CURSOR_PATTERN, 'must be 0 or a cursor from an earlier pull')
    .describe('The cursor of the previous page, or 0 for the first.'),
});

export const pullResponseSchema = z
  .object({ records: z.array(syncRecordSchema), cursor: z.string(), hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
