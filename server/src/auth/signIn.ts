import type { Pool } from 'pg';

import { runInTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import {
  type CodeAttempt,
  deleteCode,
  insertToken,
  recordCodeAttempt,
  replaceCode,
  upsertUser,
} from './queries.js';
import type { CodeRequest, VerifyRequest, VerifyResponse } from './schemas.js';
import { generateToken, hashCode, hashToken } from './secrets.js';
import { buildSignInMail } from './signInMail.js';

const MAX_ATTEMPT_COUNT = 5;

/** Stores the code after the SMTP server accepts the mail, so a failure keeps the previous one. */
export async function sendCode(
  { pool, mailer, generateCode }: Dependencies,
  { email, locale = 'en' }: CodeRequest,
): Promise<void> {
  const code = generateCode(email);
  try {
    await mailer.sendMail({ to: email, ...buildSignInMail(code, locale) });
  } catch (error) {
    // The cause is logged, and an SMTP refusal quotes the address.
    const cause = new Error(String(error).replaceAll(email, 'recipient'));
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail', { cause });
  }
  await replaceCode(pool, email, hashCode(email, code));
}

/** Exchanges a code for a token. The first sign-in of an address creates its user. */
export async function verifyCode(
  pool: Pool,
  { email, code }: VerifyRequest,
): Promise<VerifyResponse> {
  const codeHash = hashCode(email, code);
  assertAttemptSucceeded(await recordCodeAttempt(pool, email, codeHash));

  return runInTransaction(pool, async (client) => {
    if (!(await deleteCode(client, email, codeHash))) {
      throw createExpiredCodeError();
    }
    const user = await upsertUser(client, email);
    const token = generateToken();
    await insertToken(client, user.id, hashToken(token));
    return { token, user };
  });
}

function assertAttemptSucceeded(attempt: CodeAttempt | undefined): void {
  if (!attempt) {
    throw createExpiredCodeError();
  }
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError('code_exhausted', `code allows only ${MAX_ATTEMPT_COUNT} attempts`);
  }
  if (!attempt.isMatch) {
    throw new ApiError('code_incorrect', 'code does not match the last one sent to email');
  }
}

function createExpiredCodeError(): ApiError {
  return new ApiError('code_expired', 'code has expired, was already used or was never requested');
}
