import { z } from 'zod';

import { idSchema } from '../sync/fieldSchemas.js';

export const uploadFieldsSchema = z.object({ photoId: idSchema });

export const uploadResponseSchema = z
  .object({ remoteKey: z.string() })
  .meta({ id: 'PhotoUploadResponse' });

export const photoParamsSchema = z.object({
  key: idSchema.describe('The remoteKey of an upload.'),
});

export type UploadResponse = z.infer<typeof uploadResponseSchema>;
