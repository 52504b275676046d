import type { PoolClient } from 'pg';

import { EMAIL_KEY_PREFIX } from '../auth/codeRateLimiter.js';
import type { User } from '../auth/schemas.js';
import { ApiError } from '../http/apiError.js';

/** Serializes the user's pushes, photo uploads and deletion until the transaction ends. */
export async function lockUser(
  client: PoolClient,
  userId: string,
): Promise<{ changeSequence: number }> {
  const { rows } = await client.query<{ changeSequence: number }>(
    'SELECT change_sequence::float8 AS "changeSequence" FROM users WHERE id = $1 FOR UPDATE',
    [userId],
  );
  const [user] = rows;
  if (!user) {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return user;
}

/** Deletes every row that belongs to `user`. Records and tokens follow through foreign keys. */
export async function deleteUser(client: PoolClient, user: User): Promise<void> {
  await client.query('DELETE FROM sign_in_codes WHERE email = $1', [user.email]);
  await client.query('DELETE FROM rate_limits WHERE key = $1', [
    `${EMAIL_KEY_PREFIX}:${user.email}`,
  ]);
  await client.query('DELETE FROM users WHERE id = $1', [user.id]);
}
