import { z } from 'zod';

import { LOCALES } from '../locales.js';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const codeRequestSchema = z
  .object({
    email: emailSchema,
    locale: z.enum(LOCALES).optional().describe('The language of the mail. Defaults to en.'),
  })
  .meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().regex(/^\d{6}$/, 'must be six digits') })
  .meta({ id: 'VerifyRequest' });

const userSchema = z.object({ id: z.uuid(), email: z.email() }).meta({ id: 'User' });

export const verifyResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'VerifyResponse' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type User = z.infer<typeof userSchema>;
